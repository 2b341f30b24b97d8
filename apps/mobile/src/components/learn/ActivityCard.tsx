import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/layout';

/** Fits the longest word at a font scale of 1. */
const MIN_CARD_WIDTH = 80;

interface ActivityCardProps {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

export function ActivityCard({
  title,
  subtitle,
  icon,
  tone,
  onPress,
}: ActivityCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Card onPress={onPress} style={[styles.card, { minWidth: MIN_CARD_WIDTH * fontScale }]}>
      <IconTile icon={icon} tone={tone} isRound />
      <Text variant="subheading" style={styles.title}>
        {title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {subtitle}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.xs },
  // Keeps the subtitles of a row aligned when only one title wraps.
  title: { flexGrow: 1, marginTop: spacing.xs },
});
