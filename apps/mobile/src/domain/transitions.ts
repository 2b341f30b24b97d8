import type { ActionItemStatus } from '@/types/api';

export const STATUSES = ['todo', 'in_progress', 'in_review', 'done'] as const;

export const STATUS_LABELS: Record<ActionItemStatus, string> = {
  todo: 'To Do',
  in_progress: 'In Progress',
  in_review: 'In Review',
  done: 'Done',
};

interface MoveSource {
  status: ActionItemStatus;
  acknowledged: boolean;
}

export function getNextStatus(status: ActionItemStatus): ActionItemStatus | null {
  return STATUSES[STATUSES.indexOf(status) + 1] ?? null;
}

export function needsAcknowledgement(item: MoveSource): boolean {
  return item.status === 'todo' && !item.acknowledged;
}

/** Tells whether the assignees, rather than the assignor, have the next step. */
export function isWithAssignees(status: ActionItemStatus): boolean {
  return status === 'todo' || status === 'in_progress';
}

export function isSendBack(fromStatus: ActionItemStatus, toStatus: ActionItemStatus): boolean {
  return fromStatus === 'in_review' && toStatus === 'in_progress';
}

/**
 * Returns the user-facing reason why `item` cannot move to `toStatus`, or null when it can.
 * A send back returns null, because the caller collects its comment afterwards.
 */
export function getMoveRefusal(item: MoveSource, toStatus: ActionItemStatus): string | null {
  const nextStatus = getNextStatus(item.status);
  if (toStatus === item.status) {
    return `It is already in ${STATUS_LABELS[toStatus]}.`;
  }
  if (nextStatus === null) {
    return 'Done is final. Add a new action item for any further work.';
  }
  if (toStatus === 'todo') {
    return 'Work has started, so it can’t go back to To Do.';
  }
  if (needsAcknowledgement(item)) {
    return 'Not acknowledged yet. Acknowledge it once an assignee replies.';
  }
  if (toStatus === nextStatus || isSendBack(item.status, toStatus)) {
    return null;
  }
  return `Move it to ${STATUS_LABELS[nextStatus]} first.`;
}

/** Mirrors the server's transition rules, including the comment that a send back requires. */
export function isMoveAllowed(
  item: MoveSource,
  toStatus: ActionItemStatus,
  comment?: string | null,
): boolean {
  if (isSendBack(item.status, toStatus)) {
    return Boolean(comment?.trim());
  }
  return getMoveRefusal(item, toStatus) === null;
}
