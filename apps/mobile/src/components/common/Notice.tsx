import type { ReactElement } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { tones, type Tone } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';
import { MAX_FONT_SCALE, typography } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  message: string;
  style?: StyleProp<ViewStyle>;
}

export function Notice({ tone, icon, message, style }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const { fontScale } = useWindowDimensions();
  const lineHeight = typography.bodySmall.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  const isError = tone === 'danger';
  useAnnouncement(isError ? message : undefined);
  return (
    <View
      accessible
      role={isError ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon name={icon} color={foreground} />
      </View>
      <Text variant="bodySmall" color={foreground} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  icon: { justifyContent: 'center' },
  message: { flex: 1 },
});
