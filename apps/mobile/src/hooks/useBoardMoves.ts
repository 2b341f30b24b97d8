import { useCallback } from 'react';

import { getMoveRefusal, isSendBack, STATUS_LABELS, STATUSES } from '@/domain/transitions';
import { useAppStore } from '@/store/hooks';
import { selectActionItemById } from '@/store/selectors/entities';

import { useEnqueueMutation } from './useEnqueueMutation';
import { type PendingMove, useMoveActionItem } from './useMoveActionItem';
import { useToast } from './useToast';

export interface CardDrop {
  itemId: string;
  /** A status: the board uses each one as the id of its column. */
  toListId: string;
  beforeId: string | null;
}

interface BoardMoves {
  canDropCard: (itemId: string, toListId: string) => boolean;
  dropCard: (drop: CardDrop) => Promise<boolean>;
  dialogProps: { pendingMove: PendingMove | null };
}

/** Turns a drop into a reorder within its column or a move to another one. */
export function useBoardMoves(): BoardMoves {
  const store = useAppStore();
  const enqueueMutation = useEnqueueMutation();
  const showToast = useToast();
  const { moveActionItem, dialogProps } = useMoveActionItem();

  const canDropCard = useCallback(
    (itemId: string, toListId: string) => {
      const item = selectActionItemById(store.getState(), itemId);
      const toStatus = STATUSES.find((status) => status === toListId);
      return Boolean(item && toStatus && getMoveRefusal(item, toStatus) === null);
    },
    [store],
  );

  const dropCard = useCallback(
    async ({ itemId, toListId, beforeId }: CardDrop) => {
      const toStatus = STATUSES.find((status) => status === toListId);
      if (!toStatus) return false;
      const fromStatus = selectActionItemById(store.getState(), itemId)?.status;
      if (fromStatus === toStatus) {
        return enqueueMutation({
          type: 'actionItem/update',
          actionItemId: itemId,
          changes: { beforeId },
        });
      }
      const isMoved = await moveActionItem(itemId, toStatus, beforeId);
      const verb = fromStatus && isSendBack(fromStatus, toStatus) ? 'Sent back' : 'Moved';
      if (isMoved) showToast({ message: `${verb} to ${STATUS_LABELS[toStatus]}`, tone: 'success' });
      return isMoved;
    },
    [enqueueMutation, moveActionItem, showToast, store],
  );

  return { canDropCard, dropCard, dialogProps };
}
