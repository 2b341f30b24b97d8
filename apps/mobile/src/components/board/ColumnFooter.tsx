import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { spacing } from '@/theme/layout';
import type { ActionItemStatus } from '@/types/api';

const EMPTY_COLUMN_HINTS: Record<ActionItemStatus, string> = {
  todo: 'New action items wait here until the assignee acknowledges them.',
  in_progress: 'Once an item is acknowledged, hold its card and drag it here.',
  in_review: 'When the assignee has finished, drag the card here and check the work.',
  done: 'Drag a card here from In Review when you’re satisfied with the work.',
};

interface ColumnFooterProps {
  status: ActionItemStatus;
  isEmpty: boolean;
  isFiltered: boolean;
  onAddItem: () => void;
}

export function ColumnFooter({
  status,
  isEmpty,
  isFiltered,
  onAddItem,
}: ColumnFooterProps): ReactElement {
  return (
    <>
      {isEmpty && (
        <Text variant="bodySmall" color="textSecondary" align="center" style={styles.hint}>
          {isFiltered ? 'Nothing here matches.' : EMPTY_COLUMN_HINTS[status]}
        </Text>
      )}
      {status === 'todo' && (
        <Button label="Add action item" variant="dashed" icon="add" onPress={onAddItem} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
});
