import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';

interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  isFullWidth?: boolean;
  /** Shrinks the body so that the footer sits on the keyboard. */
  avoidsKeyboard?: boolean;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  isFullWidth = false,
  avoidsKeyboard = false,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  // A header, footer or tab bar pads its own edge, so that its color reaches under the system bars.
  const safeAreaMargins = {
    marginTop: header ? 0 : insets.top,
    marginBottom: footer || hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={avoidsKeyboard}
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {header}
      <View style={[styles.fill, !isFullWidth && contentColumn, safeAreaMargins]}>{children}</View>
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
