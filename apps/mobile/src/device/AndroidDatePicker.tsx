import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { parseCalendarDate, toCalendarDate } from '@/domain/dates';

import type { DatePickerProps } from './DeviceServices';

/** Uses the imperative API: the library's component reopens its dialog whenever a prop changes. */
export function AndroidDatePicker({ initialDate, onSelect, onCancel }: DatePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseCalendarDate(initialDate),
      onValueChange: (_event, date) => onSelect(toCalendarDate(date)),
      onDismiss: onCancel,
      onError: onCancel,
    });
  });
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}
