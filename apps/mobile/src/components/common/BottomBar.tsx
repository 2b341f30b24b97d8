import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, SCREEN_PADDING, spacing } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';

interface BottomBarProps {
  isColumn?: boolean;
  children: ReactNode;
}

export function BottomBar({ isColumn = false, children }: BottomBarProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.border },
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={[styles.content, !isColumn && styles.row]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  content: {
    ...contentColumn,
    gap: spacing.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: spacing.md,
  },
  row: { flexDirection: 'row' },
});
