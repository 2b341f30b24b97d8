import { useState, type ReactElement } from 'react';

import { useDeviceServices } from '@/device/DeviceServices';
import { formatLongCalendarDate, getToday } from '@/domain/dates';

import { SelectField } from './SelectField';

interface DateFieldProps {
  label: string;
  /** A `YYYY-MM-DD` date. */
  value: string | null;
  onChange: (date: string) => void;
  /** Makes the date optional. */
  onClear?: () => void;
  placeholder?: string;
}

export function DateField({
  label,
  value,
  onChange,
  onClear,
  placeholder = 'Choose a date',
}: DateFieldProps): ReactElement {
  const { DatePicker } = useDeviceServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <SelectField
        label={label}
        icon="calendar-clear-outline"
        valueText={value === null ? null : formatLongCalendarDate(value)}
        placeholder={placeholder}
        onPress={() => setIsPickerOpen(true)}
        onClear={onClear}
      />
      {isPickerOpen && (
        <DatePicker
          title={label}
          initialDate={value ?? getToday()}
          onSelect={(date) => {
            setIsPickerOpen(false);
            onChange(date);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
