import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { SCREEN_PADDING } from '@/theme/layout';

import { RadioRow } from './RadioRow';

// In heights of the list: the visible rows, and one height above and below them.
const WINDOW_SIZE = 3;
// Fills the tallest phone, so that the sheet opens at its final height.
const INITIAL_ROW_COUNT = 18;

export interface RadioOption<Value> {
  value: Value;
  title: string;
  detail?: string;
}

interface RadioListProps<Value> {
  label: string;
  options: RadioOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A virtualized radio group for a BottomSheet's `list`. A FlashList cannot size itself to its rows. */
export function RadioList<Value extends string | null>({
  label,
  options,
  selectedValue,
  onSelect,
}: RadioListProps<Value>): ReactElement {
  return (
    <FlatList
      role="radiogroup"
      aria-label={label}
      data={options}
      keyExtractor={({ value }) => String(value)}
      renderItem={({ item: { value, title, detail } }) => (
        <RadioRow
          title={title}
          detail={detail}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      )}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING },
});
