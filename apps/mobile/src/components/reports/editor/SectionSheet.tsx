import { useState, type ReactElement } from 'react';

import { BottomSheet } from '@/components/common/BottomSheet';
import { TextField } from '@/components/forms/TextField';
import { getSectionLabelError } from '@/domain/reportRules';
import { TEXT_RULES } from '@/domain/reportSchemas';
import { normalizeLine } from '@/domain/text';
import { useUpdateReport } from '@/hooks/useUpdateReport';
import type { Report } from '@/types/api';

import { EditSheetFooter } from './EditSheetFooter';

interface SectionSheetProps {
  report: Report;
  label: string;
  onClose: () => void;
}

/** Saves on close, not on each edit, because the label is also the section's identity. */
export function SectionSheet({ report, label, onClose }: SectionSheetProps): ReactElement {
  const updateReport = useUpdateReport(report.id);
  const [text, setText] = useState(label);
  const newLabel = normalizeLine(text);
  const otherLabels = report.sections.filter((section) => section !== label);
  const error = getSectionLabelError(otherLabels, newLabel);

  async function saveAndClose(): Promise<void> {
    const isRenamed = error === undefined && newLabel !== label;
    const changes = {
      sections: report.sections.map((section) => (section === label ? newLabel : section)),
      sectionRenames: [{ from: label, to: newLabel }],
    };
    if (!isRenamed || (await updateReport(changes))) onClose();
  }

  function removeSection(): void {
    onClose();
    void updateReport({ sections: otherLabels });
  }

  return (
    <BottomSheet
      isVisible
      title="Edit section"
      onClose={() => void saveAndClose()}
      footer={
        <EditSheetFooter
          deleteLabel="Remove"
          entityName="section"
          isDoneDisabled={error !== undefined}
          onDelete={removeSection}
          onDone={() => void saveAndClose()}
        />
      }
    >
      <TextField
        label="Section name"
        value={text}
        error={error}
        hint="Renaming keeps its ideas. Removing it leaves them without a section."
        characterLimit={TEXT_RULES.sectionLabel.maxLength}
        onChangeText={setText}
        returnKeyType="done"
      />
    </BottomSheet>
  );
}
