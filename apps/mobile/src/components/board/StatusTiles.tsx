import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BoardColumns } from '@/domain/boardColumns';
import { STATUSES } from '@/domain/transitions';

import { StatusTile } from './StatusTile';
import { type ColumnPager, useVisibleStatuses } from './useColumnPager';

export function StatusTiles({
  columns,
  pager,
}: {
  columns: BoardColumns;
  pager: ColumnPager;
}): ReactElement {
  const visibleStatuses = useVisibleStatuses(pager);
  return (
    <View role="tablist" aria-label="Columns" style={styles.row}>
      {STATUSES.map((status) => (
        <StatusTile
          key={status}
          status={status}
          itemCount={columns[status].length}
          isSelected={visibleStatuses.includes(status)}
          onPress={() => pager.showColumn(status)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
});
