import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { statusColors } from '@/theme/colors';
import type { ActionItemStatus } from '@/types/api';

export function StatusDot({ status }: { status: ActionItemStatus }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: statusColors[status] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4 },
});
