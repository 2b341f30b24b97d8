import type { ReactElement } from 'react';

import { Chip } from '@/components/common/Chip';

import { ChipRow } from './ChipRow';

interface SectionPickerProps {
  sections: readonly string[];
  selectedLabel: string | null;
  onSelect: (label: string | null) => void;
}

export function SectionPicker({
  sections,
  selectedLabel,
  onSelect,
}: SectionPickerProps): ReactElement {
  return (
    <ChipRow role="radiogroup" aria-label="Section">
      {[...sections, null].map((label) => (
        <Chip
          key={label ?? ''}
          role="radio"
          label={label ?? 'No section'}
          icon={label === selectedLabel ? 'checkmark' : undefined}
          isSelected={label === selectedLabel}
          onPress={() => onSelect(label)}
        />
      ))}
    </ChipRow>
  );
}
