import { useState, type ReactElement } from 'react';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { TextField } from '@/components/forms/TextField';
import { TEXT_RULES } from '@/domain/reportFields';
import { getSectionLabelError } from '@/domain/reportRules';
import { normalizeLine } from '@/domain/text';
import { useUpdateReport } from '@/hooks/useUpdateReport';
import type { Report } from '@/types/api';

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

  function saveAndClose(): void {
    onClose();
    if (error !== undefined || newLabel === label) return;
    void updateReport({
      sections: report.sections.map((section) => (section === label ? newLabel : section)),
      sectionRenames: [{ from: label, to: newLabel }],
    });
  }

  function removeSection(): void {
    onClose();
    void updateReport({ sections: otherLabels });
  }

  return (
    <BottomSheet isVisible title="Edit section" onClose={saveAndClose}>
      <TextField
        label="Section name"
        value={text}
        error={error}
        hint="Its ideas follow a new name. If you remove it, they stay without a section."
        characterLimit={TEXT_RULES.sectionLabel.maxLength}
        onChangeText={setText}
        returnKeyType="done"
      />
      <Button label="Done" isDisabled={error !== undefined} onPress={saveAndClose} />
      <Button label="Remove section" variant="dangerSecondary" onPress={removeSection} />
    </BottomSheet>
  );
}
