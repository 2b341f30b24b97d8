import type { ReactElement } from 'react';

import { Badge } from '@/components/common/Badge';
import { STATUS_LABELS } from '@/domain/transitions';
import type { Tone } from '@/theme/colors';
import type { ActionItemStatus } from '@/types/api';

const STATUS_TONES: Record<ActionItemStatus, Tone> = {
  todo: 'neutral',
  in_progress: 'primary',
  in_review: 'warning',
  done: 'success',
};

export function StatusBadge({ status }: { status: ActionItemStatus }): ReactElement {
  return <Badge label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
