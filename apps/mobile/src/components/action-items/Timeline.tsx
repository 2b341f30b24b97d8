import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import { formatTimestamp } from '@/domain/dates';
import type { TimelineEvent, TimelineEventKind } from '@/domain/timeline';
import { spacing } from '@/theme/layout';

// The rows are not virtualized, because the timeline is part of a card that scrolls with its screen.
const PAGE_SIZE = 30;

const EVENT_ICONS: Record<TimelineEventKind, IconName> = {
  created: 'add',
  receiptConfirmed: 'mail-open-outline',
  acknowledged: 'checkmark',
  moved: 'arrow-forward',
  sentBack: 'arrow-undo-outline',
  workFinished: 'flag-outline',
  reminded: 'notifications-outline',
  comment: 'chatbubble-outline',
};

interface TimelineProps {
  /** Newest first. */
  events: TimelineEvent[];
  collapsedCount: number;
}

export function Timeline({ events, collapsedCount }: TimelineProps): ReactElement {
  const [pageCount, setPageCount] = useState(0);
  const visibleEvents = events.slice(0, collapsedCount + pageCount * PAGE_SIZE);
  const hiddenCount = events.length - visibleEvents.length;
  return (
    <View style={styles.timeline}>
      {visibleEvents.map((event) => (
        <TimelineRow key={event.id} {...event} />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={`Show ${Math.min(hiddenCount, PAGE_SIZE)} earlier`}
          onPress={() => setPageCount(pageCount + 1)}
          style={styles.expandButton}
        />
      )}
    </View>
  );
}

const TimelineRow = memo(function TimelineRow(event: TimelineEvent): ReactElement {
  const { kind, at, text, statusLabel, authorName } = event;
  const isComment = kind === 'comment';
  return (
    <View accessible style={styles.row}>
      <IconTile
        icon={EVENT_ICONS[kind]}
        tone={isComment ? 'primary' : 'neutral'}
        size={28}
        isRound
      />
      <View style={styles.texts}>
        <Text variant="bodySmall" selectable={isComment}>
          {text}
          {statusLabel && <Text variant="bodySmall" weight="semibold">{` ${statusLabel}`}</Text>}
        </Text>
        <Text variant="caption" color="textSecondary">
          {authorName ? `${authorName} · ${formatTimestamp(at)}` : formatTimestamp(at)}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  timeline: { gap: spacing.md },
  row: { flexDirection: 'row', gap: 10 },
  texts: { flex: 1 },
  expandButton: { marginVertical: -spacing.sm },
});
