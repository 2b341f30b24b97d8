import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastClearance } from '@/hooks/useToastClearance';
import { contentColumn, SCREEN_PADDING, spacing } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';

interface BottomBarProps {
  isColumn?: boolean;
  children: ReactNode;
}

export function BottomBar({ isColumn = false, children }: BottomBarProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useToastClearance(height);
  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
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
