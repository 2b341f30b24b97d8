import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { Notice } from '@/components/common/Notice';
import { parseNames } from '@/domain/pastedList';
import {
  getAddParticipantsError,
  getParticipantNames,
  includesName,
  MAX_PARTICIPANT_COUNT,
} from '@/domain/reportRules';
import { useAddParticipants } from '@/hooks/useAddParticipants';
import { useEntryDraft } from '@/hooks/useEntryDraft';
import { useAppSelector } from '@/store/hooks';
import { selectCurrentUser, selectReports } from '@/store/selectors/entities';
import { spacing } from '@/theme/layout';
import type { Report } from '@/types/api';

import { CardHeading } from './CardHeading';
import { ChipRow } from './ChipRow';
import { CopySetupSheet } from './CopySetupSheet';
import { EntryField } from './EntryField';

export function AddPeopleCard({ report }: { report: Report }): ReactElement {
  const user = useAppSelector(selectCurrentUser);
  const sourceReports = useAppSelector(selectReports).filter(
    ({ id, participants, sections }) =>
      id !== report.id && participants.length + sections.length > 0,
  );
  const addParticipants = useAddParticipants(report.id);
  const draft = useEntryDraft(`new-participants:${report.id}`);
  const [isCopySheetVisible, setIsCopySheetVisible] = useState(false);

  function addTypedNames(): void {
    void draft.submit({
      parse: parseNames,
      getError: (names) => getAddParticipantsError(report, names),
      save: (names) => addParticipants(names.map((name) => ({ name }))),
    });
  }

  if (report.participants.length >= MAX_PARTICIPANT_COUNT) {
    return (
      <Notice
        tone="primary"
        icon="people-outline"
        message={`A report holds up to ${MAX_PARTICIPANT_COUNT} people, and this one is full.`}
      />
    );
  }
  return (
    <Card style={styles.card}>
      <CardHeading title="Who’s here?" hint="Type a name, or paste a whole list." />
      <EntryField
        label="Name"
        placeholder="Name"
        buttonLabel="Add person"
        draft={draft}
        onAdd={addTypedNames}
        multiline
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <ChipRow>
        {user && !includesName(getParticipantNames(report), user.displayName) && (
          <Chip
            label="Add me"
            icon="person-add-outline"
            isSelected
            onPress={() =>
              void addParticipants([{ name: user.displayName, color: user.defaultColor }])
            }
          />
        )}
        {sourceReports.length > 0 && (
          <Chip
            label="Copy from a report"
            icon="copy-outline"
            isSelected
            onPress={() => setIsCopySheetVisible(true)}
          />
        )}
      </ChipRow>
      {isCopySheetVisible && (
        <CopySetupSheet
          report={report}
          sourceReports={sourceReports}
          onClose={() => setIsCopySheetVisible(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.sm },
});
