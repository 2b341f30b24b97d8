import { useState, type ReactElement } from 'react';

import type { DatePickerProps } from '@/device/DeviceServices';

import { SystemSheet } from './SystemSheet';

export function DatePicker({
  title,
  initialDate,
  onSelect,
  onCancel,
}: DatePickerProps): ReactElement {
  const [date, setDate] = useState(initialDate);

  return (
    <SystemSheet title={title} onClose={onCancel}>
      <form action={() => onSelect(date)}>
        <input
          type="date"
          aria-label="Date"
          required
          min="1900-01-01"
          max="2100-12-31"
          value={date}
          onChange={(event) => setDate(event.target.value)}
        />
        <div className="button-row">
          <button type="button" onClick={onCancel}>
            Cancel
          </button>
          <button className="primary">Done</button>
        </div>
      </form>
    </SystemSheet>
  );
}
