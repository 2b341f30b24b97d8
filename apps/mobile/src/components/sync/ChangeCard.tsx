import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { formatTimestamp } from '@/domain/dates';
import type { UnsavedChange } from '@/sync/unsavedChange';
import { getMutationSummary } from '@/sync/unsavedChangeMessages';
import { radii, spacing } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';

interface ChangeCardProps {
  change: UnsavedChange;
  reason: string;
  /** The buttons under the text. */
  children: ReactNode;
}

export function ChangeCard({ change, reason, children }: ChangeCardProps): ReactElement {
  const { colors } = useTheme();
  const summary = getMutationSummary(change.mutationType);
  const editTime = formatTimestamp(change.editedAt);
  return (
    <Card style={styles.card}>
      <View>
        <Text variant="subheading" numberOfLines={2}>
          {change.subjectTitle ?? summary}
        </Text>
        <Text variant="caption" color="textSecondary">
          {change.subjectTitle === null ? editTime : `${summary} · ${editTime}`}
        </Text>
      </View>
      {change.text !== '' && (
        <View style={[styles.typedText, { backgroundColor: colors.muted }]}>
          <Text selectable>{change.text}</Text>
        </View>
      )}
      <View style={styles.reason}>
        <Icon name="alert-circle-outline" size={18} color="warning" />
        <Text variant="bodySmall" color="warning" style={styles.reasonText}>
          {reason}
        </Text>
      </View>
      <View style={styles.buttons}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  typedText: { padding: spacing.md, borderRadius: radii.control },
  reason: { flexDirection: 'row', gap: 6 },
  reasonText: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
