import type { ReactElement } from 'react';

import { Badge } from '@/components/common/Badge';
import { formatCalendarDate, getDueLabel } from '@/domain/dates';

const URGENCY_TONES = { overdue: 'danger', today: 'warning', upcoming: 'neutral' } as const;

interface DueBadgeProps {
  dueDate: string;
  isDone: boolean;
}

export function DueBadge({ dueDate, isDone }: DueBadgeProps): ReactElement {
  const { text, urgency } = getDueLabel(dueDate);
  const dateLabel = `Due ${formatCalendarDate(dueDate)}`;
  const openLabel = urgency === 'overdue' ? `${dateLabel} · ${text}` : `Due ${text}`;
  return (
    <Badge
      icon="calendar-clear-outline"
      label={isDone ? dateLabel : openLabel}
      tone={isDone ? 'neutral' : URGENCY_TONES[urgency]}
    />
  );
}
