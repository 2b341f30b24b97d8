import { useCallback, useState } from 'react';

import {
  getMoveRefusal,
  isSendBack,
  needsAcknowledgement,
  STATUS_LABELS,
} from '@/domain/transitions';
import { useAppStore } from '@/store/hooks';
import { selectActionItemById } from '@/store/selectors/entities';
import type { ActionItem, ActionItemStatus } from '@/types/api';

import { useEnqueueMutation } from './useEnqueueMutation';
import { useToast } from './useToast';

/** A move that waits for the user's comment or confirmation. */
export interface PendingMove {
  item: ActionItem;
  dialog: 'sendBack' | 'confirmDone';
  confirm: (comment?: string) => Promise<boolean>;
  cancel: () => void;
}

/** Resolves true once the move is saved, and false when it is refused or cancelled. */
export type MoveActionItem = (
  actionItemId: string,
  toStatus: ActionItemStatus,
  beforeId?: string | null,
) => Promise<boolean>;

/** Applies the move rules for drags and buttons alike. Pass `dialogProps` to MoveDialogs. */
export function useMoveActionItem(): {
  moveActionItem: MoveActionItem;
  dialogProps: { pendingMove: PendingMove | null };
} {
  const store = useAppStore();
  const enqueueMutation = useEnqueueMutation();
  const showToast = useToast();
  const [pendingMove, setPendingMove] = useState<PendingMove | null>(null);

  const moveActionItem = useCallback<MoveActionItem>(
    async (actionItemId, toStatus, beforeId = null) => {
      function getMovableItem(): ActionItem | undefined {
        const item = selectActionItemById(store.getState(), actionItemId);
        const refusal = item ? getMoveRefusal(item, toStatus) : 'This action item was deleted.';
        if (refusal === null) return item;
        const canAcknowledge = item && needsAcknowledgement(item) && toStatus === 'in_progress';
        const action = { label: 'Acknowledge', onPress: () => void acknowledgeAndMove() };
        showToast({ message: refusal, tone: 'error', action: canAcknowledge ? action : undefined });
        return undefined;
      }

      async function acknowledgeAndMove(): Promise<void> {
        const isAcknowledged = await enqueueMutation({
          type: 'actionItem/acknowledge',
          actionItemId,
        });
        if (isAcknowledged && (await saveMove())) {
          showToast({
            message: `Acknowledged and moved to ${STATUS_LABELS[toStatus]}`,
            tone: 'success',
          });
        }
      }

      async function saveMove(comment?: string): Promise<boolean> {
        // A sync may have changed the item while a dialog was open.
        if (!getMovableItem()) return false;
        return enqueueMutation({
          type: 'actionItem/move',
          actionItemId,
          toStatus,
          beforeId,
          comment,
        });
      }

      const item = getMovableItem();
      if (!item) return false;
      if (toStatus !== 'done' && !isSendBack(item.status, toStatus)) return saveMove();

      return new Promise((resolve) => {
        setPendingMove({
          item,
          dialog: toStatus === 'done' ? 'confirmDone' : 'sendBack',
          confirm: (comment) => {
            setPendingMove(null);
            const isSaved = saveMove(comment);
            resolve(isSaved);
            return isSaved;
          },
          cancel: () => {
            setPendingMove(null);
            resolve(false);
          },
        });
      });
    },
    [enqueueMutation, showToast, store],
  );

  return { moveActionItem, dialogProps: { pendingMove } };
}
