import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import type { PendingMove } from '@/hooks/useMoveActionItem';

import { SendBackSheet } from './SendBackSheet';

export function MoveDialogs({
  pendingMove,
}: {
  pendingMove: PendingMove | null;
}): ReactElement | null {
  if (!pendingMove) return null;
  const { item, dialog, confirm, cancel } = pendingMove;
  if (dialog === 'sendBack') {
    return <SendBackSheet item={item} onSubmit={confirm} onClose={cancel} />;
  }
  return (
    <ConfirmDialog
      isVisible
      title="Move to Done?"
      message={`Done is final. You won’t be able to move “${item.title}” back.`}
      confirmLabel="Move to Done"
      onConfirm={() => void confirm()}
      onCancel={cancel}
    />
  );
}
