import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Status } from '@/domain/transitions';
import { statusColors } from '@/theme/colors';

export function StatusDot({ status }: { status: Status }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: statusColors[status] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4 },
});
