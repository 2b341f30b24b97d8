import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { type AccessibilityActionInfo, StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { getCardDueLabel } from '@/domain/cardSummary';
import type { DueLabel } from '@/domain/dates';
import { formatCount, getAssigneeName } from '@/domain/text';
import { getMoveRefusal, isSendBack, STATUS_LABELS, STATUSES } from '@/domain/transitions';
import { useAppSelector } from '@/store/hooks';
import { selectIsOffline, selectIsPending } from '@/store/selectors/sync';
import { radii, shadows, spacing } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';
import type { ActionItem } from '@/types/api';

import { type CardBadge, getCardBadges } from './cardBadges';
import { CardDetails } from './CardDetails';
import { CardShortcuts } from './CardShortcuts';

interface BoardCardProps {
  item: ActionItem;
  today: string;
  canMoveUp: boolean;
  canMoveDown: boolean;
  /** `actionName` is `up`, `down` or a status. */
  onMoveAction: (item: ActionItem, actionName: string) => void;
}

function buildMoveActions({
  item,
  canMoveUp,
  canMoveDown,
}: BoardCardProps): AccessibilityActionInfo[] {
  const actions: AccessibilityActionInfo[] = STATUSES.filter(
    (status) => getMoveRefusal(item, status) === null,
  ).map((status) => ({
    name: status,
    label: isSendBack(item.status, status) ? 'Send back' : `Move to ${STATUS_LABELS[status]}`,
  }));
  if (canMoveUp) actions.push({ name: 'up', label: 'Move up' });
  if (canMoveDown) actions.push({ name: 'down', label: 'Move down' });
  return actions;
}

function buildCardLabel(item: ActionItem, badges: CardBadge[], dueLabel: DueLabel | null): string {
  return [
    item.title,
    ...badges.map((badge) => badge.label),
    `assigned to ${item.assignments.map(getAssigneeName).join(', ')}`,
    dueLabel && (dueLabel.urgency === 'overdue' ? dueLabel.text : `due ${dueLabel.text}`),
    item.comments.length > 0 && formatCount(item.comments.length, 'comment'),
  ]
    .filter(Boolean)
    .join(', ');
}

export const BoardCard = memo(function BoardCard(props: BoardCardProps): ReactElement {
  const { item, today, onMoveAction } = props;
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isUnsynced = useAppSelector(
    (state) => selectIsOffline(state) && selectIsPending(state, item.id),
  );
  const badges = getCardBadges(item, isUnsynced);
  const dueLabel = getCardDueLabel(item, today);

  return (
    <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <Touchable
        aria-label={buildCardLabel(item, badges, dueLabel)}
        accessibilityActions={buildMoveActions(props)}
        onAccessibilityAction={(event) => onMoveAction(item, event.nativeEvent.actionName)}
        onPress={() => navigation.navigate('ActionItemDetail', { actionItemId: item.id })}
        style={styles.body}
      >
        <Text variant="bodySmall" weight="semibold" numberOfLines={3}>
          {item.title}
        </Text>
        {badges.length > 0 && (
          <View style={styles.badges}>
            {badges.map((badge, index) => (
              // An index key lets a recycled card reuse the view.
              <Badge key={index} {...badge} />
            ))}
          </View>
        )}
        <CardDetails item={item} dueLabel={dueLabel} />
      </Touchable>
      <CardShortcuts item={item} />
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderRadius: radii.control,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
  body: { gap: spacing.sm, padding: spacing.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
