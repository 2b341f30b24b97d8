import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { formatCount } from '@/domain/text';
import { useAppSelector } from '@/store/hooks';
import { selectActionItems, selectReports } from '@/store/selectors/entities';
import { selectLoadStatus } from '@/store/selectors/sync';
import { radii, spacing } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';

export function DeletionSummary(): ReactElement {
  const { colors } = useTheme();
  const reportCount = useAppSelector((state) => selectReports(state).length);
  const actionItemCount = useAppSelector((state) => selectActionItems(state).length);
  const isLoaded = useAppSelector(selectLoadStatus) === 'loaded';
  const rows: { icon: IconName; text: string }[] = [
    {
      icon: 'bulb-outline',
      text: isLoaded ? formatCount(reportCount, 'report') : 'All your reports',
    },
    {
      icon: 'albums-outline',
      text: isLoaded ? formatCount(actionItemCount, 'action item') : 'All your action items',
    },
    { icon: 'trophy-outline', text: 'Your awards and quiz results' },
    { icon: 'link-outline', text: 'Every link you’ve shared' },
  ];

  return (
    <View style={[styles.summary, { backgroundColor: colors.dangerTint }]}>
      {rows.map(({ icon, text }) => (
        <View key={icon} style={styles.row}>
          <Icon name={icon} size={18} color="danger" />
          <Text variant="bodySmall" style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.control },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
