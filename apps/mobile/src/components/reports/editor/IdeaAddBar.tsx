import { useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { getShortName } from '@/domain/ideaGroups';
import { parseListItems } from '@/domain/pastedList';
import { getAddIdeasError } from '@/domain/reportRules';
import { TEXT_RULES } from '@/domain/reportSchemas';
import { normalizeText } from '@/domain/text';
import { useDraft } from '@/hooks/useDraft';
import { useEntryDraft } from '@/hooks/useEntryDraft';
import { useIdeaActions } from '@/hooks/useIdeaActions';
import { spacing } from '@/theme/layout';
import type { Report } from '@/types/api';

import { EntryField } from './EntryField';
import { ParticipantPicker } from './ParticipantPicker';
import { SectionPicker } from './SectionPicker';

// A longer name would wrap the placeholder and make the bar grow.
const MAX_PLACEHOLDER_NAME_LENGTH = 14;

interface IdeaAddBarProps {
  report: Report;
  onAdded: () => void;
}

export function getNewIdeaDraftKey(reportId: string): string {
  return `new-idea:${reportId}`;
}

export function IdeaAddBar({ report, onAdded }: IdeaAddBarProps): ReactElement | null {
  const { participants, sections } = report;
  const { addIdeas } = useIdeaActions(report.id);
  const draft = useEntryDraft(getNewIdeaDraftKey(report.id));
  // These are drafts too, so that restored text is credited to the person who said it.
  const [participantId, setParticipantId] = useDraft(`new-idea-participant:${report.id}`);
  const [draftSectionLabel, setDraftSectionLabel] = useDraft(`new-idea-section:${report.id}`);
  const [isChoosingSection, setIsChoosingSection] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const selectParticipant = useCallback(
    (selectedId: string) => {
      setParticipantId(selectedId);
      inputRef.current?.focus();
    },
    [setParticipantId],
  );

  const participant = participants.find(({ id }) => id === participantId) ?? participants[0];
  if (participant === undefined) return null;
  const sectionLabel = sections.includes(draftSectionLabel) ? draftSectionLabel : null;
  const listItems = parseListItems(draft.text);
  const shortName = getShortName(participants, participant);

  const submitIdeas = (parse: (text: string) => string[]): void => {
    void draft.submit({
      parse,
      getError: (texts) => getAddIdeasError(report, texts),
      save: async (texts) => {
        const isSaved = await addIdeas(
          texts.map((text) => ({ participantId: participant.id, text, sectionLabel })),
        );
        if (isSaved) onAdded();
        return isSaved;
      },
    });
  };
  const selectSection = (label: string | null): void => {
    setDraftSectionLabel(label ?? '');
    setIsChoosingSection(false);
    inputRef.current?.focus();
  };
  const sectionButtonLabel = `Section: ${sectionLabel ?? 'none'}`;
  const toggleSectionPicker = (): void => setIsChoosingSection(!isChoosingSection);

  return (
    <BottomBar isColumn>
      {isChoosingSection ? (
        <SectionPicker sections={sections} selectedLabel={sectionLabel} onSelect={selectSection} />
      ) : (
        <ParticipantPicker
          participants={participants}
          selectedId={participant.id}
          onSelect={selectParticipant}
        />
      )}
      {listItems.length > 1 && (
        <Button
          label={`Add as ${listItems.length} ideas, one per line`}
          icon="list"
          variant="secondary"
          onPress={() => submitIdeas(parseListItems)}
        />
      )}
      <EntryField
        ref={inputRef}
        label="New idea"
        placeholder={
          shortName.length > MAX_PLACEHOLDER_NAME_LENGTH ? 'New idea…' : `${shortName}’s idea…`
        }
        buttonLabel="Add idea"
        characterLimit={listItems.length > 1 ? undefined : TEXT_RULES.idea.maxLength}
        multiline
        draft={draft}
        onAdd={() => submitIdeas((text) => [normalizeText(text)])}
        trailing={
          sectionLabel === null ? (
            sections.length > 0 && (
              <IconButton
                icon="pricetag-outline"
                size={20}
                color="textSecondary"
                label={sectionButtonLabel}
                onPress={toggleSectionPicker}
              />
            )
          ) : (
            <Chip
              label={sectionLabel}
              aria-label={sectionButtonLabel}
              isSelected
              onPress={toggleSectionPicker}
              style={styles.sectionChip}
            />
          )
        }
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  sectionChip: { maxWidth: '40%', marginRight: spacing.sm },
});
