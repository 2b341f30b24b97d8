import type { ReactElement } from 'react';

import { Badge } from '@/components/common/Badge';
import type { Report } from '@/types/api';

export const REPORT_STATUS_LABELS: Record<Report['status'], string> = {
  draft: 'Draft',
  complete: 'Complete',
};

export function ReportStatusBadge({ status }: Pick<Report, 'status'>): ReactElement {
  return (
    <Badge
      label={REPORT_STATUS_LABELS[status]}
      tone={status === 'complete' ? 'success' : 'warning'}
    />
  );
}
