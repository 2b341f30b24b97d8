import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { getSectionLabelError, MAX_SECTION_COUNT, SECTION_SETS } from '@/domain/reportRules';
import { TEXT_RULES } from '@/domain/reportSchemas';
import { normalizeLine } from '@/domain/text';
import { useEntryDraft } from '@/hooks/useEntryDraft';
import { useUpdateReport } from '@/hooks/useUpdateReport';
import { spacing } from '@/theme/layout';
import type { Report } from '@/types/api';

import { CardHeading } from './CardHeading';
import { ChipRow } from './ChipRow';
import { EntryField } from './EntryField';
import { SectionSheet } from './SectionSheet';

export function SectionsCard({ report }: { report: Report }): ReactElement {
  const { sections } = report;
  const updateReport = useUpdateReport(report.id);
  const draft = useEntryDraft(`new-section:${report.id}`);
  const [editedLabel, setEditedLabel] = useState<string>();

  function addSection(): void {
    void draft.submit({
      parse: normalizeLine,
      getError: (label) => getSectionLabelError(sections, label),
      save: (label) => updateReport({ sections: [...sections, label] }),
    });
  }

  return (
    <Card style={styles.card}>
      <CardHeading
        title="Sections"
        hint={
          sections.length === 0
            ? `Optional. Sort ideas under a ready set, or up to ${MAX_SECTION_COUNT} labels of your own.`
            : `${sections.length} of ${MAX_SECTION_COUNT}. Tap one to rename or remove it.`
        }
      />
      <ChipRow>
        {sections.map((label) => (
          <Chip
            key={label}
            label={label}
            aria-label={`Edit section ${label}`}
            trailingIcon="pencil"
            isSelected
            onPress={() => setEditedLabel(label)}
          />
        ))}
        {sections.length === 0 &&
          SECTION_SETS.map((labels) => (
            <Chip
              key={labels.join()}
              label={labels.join(', ')}
              icon="add"
              onPress={() => void updateReport({ sections: [...labels] })}
            />
          ))}
      </ChipRow>
      {sections.length < MAX_SECTION_COUNT && (
        <EntryField
          label="New section"
          placeholder="New section"
          buttonLabel="Add section"
          characterLimit={TEXT_RULES.sectionLabel.maxLength}
          draft={draft}
          onAdd={addSection}
        />
      )}
      {editedLabel !== undefined && sections.includes(editedLabel) && (
        <SectionSheet
          report={report}
          label={editedLabel}
          onClose={() => setEditedLabel(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
