import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Skeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { AWARD_DESCRIPTIONS } from '@/content/awards';
import { formatTimestampDate } from '@/domain/dates';
import { spacing } from '@/theme/layout';
import type { Award } from '@/types/api';

import { AwardBadge } from './AwardBadge';

/** Fits the longest word at a font scale of 1. */
const MIN_CARD_WIDTH = 80;

const BADGE_SIZE = 68;

export function AwardCard({ award }: { award: Award }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { title, criterion } = AWARD_DESCRIPTIONS[award.code];
  const { earnedAt, progress, threshold } = award;
  const status = earnedAt
    ? `Earned ${formatTimestampDate(earnedAt)}`
    : `Locked, ${progress} of ${threshold}`;
  return (
    <Card
      accessible
      role="group"
      aria-label={`${title}. ${criterion}. ${status}`}
      style={[styles.card, { minWidth: MIN_CARD_WIDTH * fontScale }]}
    >
      <AwardBadge award={award} size={BADGE_SIZE} />
      <Text variant="bodySmall" weight="semibold" align="center" style={styles.title}>
        {title}
      </Text>
      <Text variant="caption" color="textSecondary" align="center" style={styles.criterion}>
        {criterion}
      </Text>
      <View style={styles.status}>
        {earnedAt ? (
          <Badge tone="success" label={status} />
        ) : (
          <>
            <ProgressBar label={title} value={progress} max={threshold} style={styles.bar} />
            <Text variant="caption" color="textSecondary">
              {progress}/{threshold}
            </Text>
          </>
        )}
      </View>
    </Card>
  );
}

export function AwardCardSkeleton(): ReactElement {
  return (
    <Card style={[styles.card, styles.skeleton]}>
      <Skeleton height={BADGE_SIZE} width={BADGE_SIZE} />
      <Skeleton height={16} width="60%" />
      <Skeleton height={24} width="85%" />
    </Card>
  );
}

const styles = StyleSheet.create({
  // A basis above one third fits exactly two cards in a row.
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  skeleton: { gap: spacing.lg },
  title: { marginTop: spacing.xs },
  criterion: { flexGrow: 1 },
  status: {
    minHeight: 24,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  bar: { flex: 1 },
});
