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
  const day = text === 'Today' || text === 'Tomorrow' ? text.toLowerCase() : text;
  const openLabel = urgency === 'overdue' ? `${dateLabel} · ${text}` : `Due ${day}`;
  return (
    <Badge
      icon="calendar-clear-outline"
      label={isDone ? dateLabel : openLabel}
      tone={isDone ? 'neutral' : URGENCY_TONES[urgency]}
    />
  );
}
