import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { RETENTION_DAYS } from '@/domain/deletedEntries';
import { useEnqueueMutation } from '@/hooks/useEnqueueMutation';
import { useToast } from '@/hooks/useToast';
import type { Report } from '@/types/api';

interface DeleteReportDialogProps {
  report: Report;
  onClose: () => void;
  /** Runs on confirmation, before the report leaves the store. */
  onConfirm?: () => void;
}

export function DeleteReportDialog({
  report,
  onClose,
  onConfirm,
}: DeleteReportDialogProps): ReactElement {
  const enqueueMutation = useEnqueueMutation();
  const showToast = useToast();

  async function deleteReport(): Promise<void> {
    onClose();
    onConfirm?.();
    if (await enqueueMutation({ type: 'report/delete', reportId: report.id })) {
      showToast({
        message: 'Report deleted',
        action: {
          label: 'Restore',
          onPress: () => void enqueueMutation({ type: 'report/restore', reportId: report.id }),
        },
      });
    }
  }

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title="Delete this report?"
      message={`You can restore “${report.title}” for ${RETENTION_DAYS} days. Its action items stay on the board, no longer linked to it.`}
      confirmLabel="Delete"
      onConfirm={() => void deleteReport()}
      onCancel={onClose}
    />
  );
}
