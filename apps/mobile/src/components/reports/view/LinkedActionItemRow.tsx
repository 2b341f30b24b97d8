import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { formatCalendarDate } from '@/domain/dates';
import { getAssigneeName } from '@/domain/text';
import { STATUS_LABELS } from '@/domain/transitions';
import type { Tone } from '@/theme/colors';
import type { ActionItem } from '@/types/api';

const STATUS_TONES: Record<ActionItem['status'], Tone> = {
  todo: 'neutral',
  in_progress: 'primary',
  in_review: 'warning',
  done: 'success',
};

export function LinkedActionItemRow({ item }: { item: ActionItem }): ReactElement {
  const navigation = useNavigation();
  const assigneeNames = item.assignments.map(getAssigneeName).join(', ');
  const dueText = item.dueDate ? ` · Due ${formatCalendarDate(item.dueDate)}` : '';
  return (
    <Card isPadded={false}>
      <ListRow
        title={item.title}
        subtitle={assigneeNames + dueText}
        trailing={<Badge label={STATUS_LABELS[item.status]} tone={STATUS_TONES[item.status]} />}
        onPress={() => navigation.navigate('ActionItemDetail', { actionItemId: item.id })}
      />
    </Card>
  );
}
