import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { spacing } from '@/theme/layout';

interface LinkFactProps {
  icon: IconName;
  text: string;
}

export function LinkFact({ icon, text }: LinkFactProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={22} color="primary" />
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.xs },
  text: { flex: 1 },
});
