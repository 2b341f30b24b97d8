import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { parseCalendarDate, toCalendarDate } from '@/domain/dates';
import { useTheme } from '@/theme/useTheme';

import type { DatePickerProps } from './DeviceServices';

/** Confirms with a button, because the calendar also reports a change when the month is turned. */
export function IosDatePicker({
  title,
  initialDate,
  onSelect,
  onCancel,
}: DatePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [selectedDate, setSelectedDate] = useState(() => parseCalendarDate(initialDate));
  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onSelect(toCalendarDate(selectedDate))} />}
    >
      <DateTimePicker
        mode="date"
        display="inline"
        value={selectedDate}
        onValueChange={(_event, date) => setSelectedDate(date)}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.calendar}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
