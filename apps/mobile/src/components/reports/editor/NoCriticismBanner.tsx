import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { contentColumn, MIN_TOUCH_SIZE, SCREEN_PADDING, spacing } from '@/theme/layout';
import { COMPACT_FONT_SCALE } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

export function NoCriticismBanner({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={{ backgroundColor: colors.successTint }}>
      <View style={styles.row}>
        <Icon name="heart" size={16} color="success" />
        <Text
          variant="bodySmall"
          weight="semibold"
          color="success"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.rule}
        >
          No idea is criticized
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...contentColumn,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_PADDING,
    paddingRight: spacing.sm,
  },
  rule: { flex: 1, marginLeft: spacing.sm },
});
