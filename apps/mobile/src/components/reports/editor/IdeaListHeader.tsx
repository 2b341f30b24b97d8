import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { Text } from '@/components/common/Text';
import { spacing } from '@/theme/layout';
import type { Report } from '@/types/api';

export function IdeaListHeader({ report }: { report: Report }): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Text variant="bodySmall" color="textSecondary" numberOfLines={4} style={styles.problem}>
        {report.problem}
      </Text>
      {report.status === 'draft' && (
        <Chip
          label="Preview"
          icon="document-text-outline"
          onPress={() => navigation.navigate('ReportView', { reportId: report.id }, { pop: true })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
  problem: { flex: 1, paddingVertical: spacing.xs },
});
