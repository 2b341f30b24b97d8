import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { StatusBadge } from '@/components/action-items/StatusBadge';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { formatCalendarDate } from '@/domain/dates';
import { getAssigneeName } from '@/domain/text';
import type { ActionItem } from '@/types/api';

export function LinkedActionItemRow({ item }: { item: ActionItem }): ReactElement {
  const navigation = useNavigation();
  const assigneeNames = item.assignments.map(getAssigneeName).join(', ');
  const dueText = item.dueDate ? ` · Due ${formatCalendarDate(item.dueDate)}` : '';
  return (
    <Card isPadded={false}>
      <ListRow
        title={item.title}
        subtitle={assigneeNames + dueText}
        trailing={<StatusBadge status={item.status} />}
        onPress={() => navigation.navigate('ActionItemDetail', { actionItemId: item.id })}
      />
    </Card>
  );
}
