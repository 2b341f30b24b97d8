import type { ReactElement, Ref } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { SCREEN_PADDING, spacing } from '@/theme/layout';

// Leaves room for the error or the button under the focused field.
const KEYBOARD_CLEARANCE = 88;

interface ScreenScrollViewProps extends ScrollViewProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: SCREEN_PADDING },
});
