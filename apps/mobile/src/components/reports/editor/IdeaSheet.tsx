import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Field } from '@/components/forms/Field';
import { getDeleteIdeaRefusal } from '@/domain/reportRules';
import { TEXT_RULES } from '@/domain/reportSchemas';
import { useDraftStore } from '@/hooks/useDraft';
import { useIdeaActions } from '@/hooks/useIdeaActions';
import { spacing } from '@/theme/layout';
import type { Idea, Report } from '@/types/api';

import { AutosavedTextField } from './AutosavedTextField';
import { EditSheetFooter } from './EditSheetFooter';
import { ParticipantPicker } from './ParticipantPicker';
import { SectionPicker } from './SectionPicker';

interface IdeaSheetProps {
  report: Report;
  idea: Idea;
  onMove: (ideaId: string, direction: 'up' | 'down') => void;
  onClose: () => void;
}

export function IdeaSheet({ report, idea, onMove, onClose }: IdeaSheetProps): ReactElement {
  const { updateIdea, deleteIdea } = useIdeaActions(report.id);
  const draftStore = useDraftStore();
  const draftKey = `idea-text:${idea.id}`;
  const index = report.ideas.indexOf(idea);
  const deleteRefusal = getDeleteIdeaRefusal(report);

  function deleteAndClose(): void {
    draftStore.setDraft(draftKey, '');
    onClose();
    void deleteIdea(idea.id);
  }

  return (
    <BottomSheet
      isVisible
      title="Edit idea"
      onClose={onClose}
      footer={
        <EditSheetFooter
          deleteLabel="Delete"
          entityName="idea"
          isDeleteDisabled={deleteRefusal !== undefined}
          onDelete={deleteAndClose}
          onDone={onClose}
        />
      }
    >
      <AutosavedTextField
        label="Idea"
        draftKey={draftKey}
        savedValue={idea.text}
        rule={TEXT_RULES.idea}
        onSave={(text) => updateIdea(idea.id, { text })}
        multiline
        minLineCount={3}
      />
      <Field label="Whose idea">
        <ParticipantPicker
          participants={report.participants}
          selectedId={idea.participantId}
          onSelect={(participantId) => void updateIdea(idea.id, { participantId })}
        />
      </Field>
      {report.sections.length > 0 && (
        <Field label="Section">
          <SectionPicker
            sections={report.sections}
            selectedLabel={idea.sectionLabel}
            onSelect={(sectionLabel) => void updateIdea(idea.id, { sectionLabel })}
          />
        </Field>
      )}
      <Field label={`Position ${index + 1} of ${report.ideas.length}`}>
        <View style={styles.row}>
          <Button
            label="Move up"
            variant="secondary"
            isDisabled={index === 0}
            onPress={() => onMove(idea.id, 'up')}
            style={styles.fill}
          />
          <Button
            label="Move down"
            variant="secondary"
            isDisabled={index === report.ideas.length - 1}
            onPress={() => onMove(idea.id, 'down')}
            style={styles.fill}
          />
        </View>
      </Field>
      {deleteRefusal && (
        <Notice tone="neutral" icon="information-circle-outline" message={deleteRefusal} />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
