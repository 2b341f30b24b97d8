import { moveBefore, UNASSIGNED_POSITION } from '@/domain/positions';
import { isSendBack } from '@/domain/transitions';
import type { ActionItem, AssigneeInput, Assignment } from '@/types/api';

import { appendIfAbsent, assignChanges, findById, updateById } from './collections';
import type { ActionItemMutation, MutationOfType } from './mutations';
import type { UserData } from './userData';

const QUEUED_EMAIL = { lastEmailStatus: 'queued', failedEmailJobId: null } as const;

function buildAssignments(
  actionItemId: string,
  assignees: AssigneeInput[],
  currentAssignments: Assignment[],
): Assignment[] {
  return assignees.map(({ email, name = null }) => {
    const assignment = currentAssignments.find((candidate) => candidate.email === email);
    if (assignment) return assignment.name === name ? assignment : { ...assignment, name };
    return {
      id: `${actionItemId}/${email}`,
      actionItemId,
      email,
      name,
      ...QUEUED_EMAIL,
      lastEmailAt: null,
      isEmailDelayed: false,
      receiptConfirmedAt: null,
      workFinishedAt: null,
    };
  });
}

function createActionItem(
  mutation: MutationOfType<'actionItem/create'>,
  ownerId: string,
): ActionItem {
  return {
    id: mutation.actionItemId,
    ownerId,
    reportId: mutation.reportId,
    title: mutation.title,
    description: mutation.description,
    dueDate: mutation.dueDate,
    status: 'todo',
    position: UNASSIGNED_POSITION,
    acknowledged: false,
    acknowledgedAt: null,
    workFinished: false,
    lastReminderAt: null,
    completedAt: null,
    revision: 0,
    createdAt: mutation.updatedAt,
    updatedAt: mutation.updatedAt,
    deletedAt: null,
    assignments: buildAssignments(mutation.actionItemId, mutation.assignees, []),
    comments: [],
    statusChanges: [],
  };
}

function addComment(item: ActionItem, id: string, text: string, createdAt: string): ActionItem {
  const comment = { id, actionItemId: item.id, authorId: item.ownerId, text, createdAt };
  return { ...item, comments: appendIfAbsent(item.comments, comment) };
}

function changeStatus(item: ActionItem, mutation: MutationOfType<'actionItem/move'>): ActionItem {
  const { id, toStatus: to, comment, updatedAt: at } = mutation;
  if (item.status === to) return item;
  const statusChange = {
    // The comment of a send back takes the mutation's own id.
    id: `${id}/statusChange`,
    actionItemId: item.id,
    from: item.status,
    to,
    byId: item.ownerId,
    at,
  };
  const movedItem: ActionItem = {
    ...(comment ? addComment(item, id, comment, at) : item),
    status: to,
    completedAt: to === 'done' ? at : null,
    statusChanges: [...item.statusChanges, statusChange],
    updatedAt: at,
  };
  if (!isSendBack(item.status, to)) return movedItem;
  const assignments = item.assignments.map((assignment) => ({
    ...assignment,
    ...QUEUED_EMAIL,
    workFinishedAt: null,
  }));
  return { ...movedItem, workFinished: false, assignments };
}

function changeActionItem(item: ActionItem, mutation: ActionItemMutation): ActionItem {
  const { updatedAt } = mutation;
  switch (mutation.type) {
    case 'actionItem/create':
      return item;
    case 'actionItem/update': {
      const { assignees, beforeId, ...changes } = mutation.changes;
      const assignments = assignees && buildAssignments(item.id, assignees, item.assignments);
      return assignChanges(item, { ...changes, assignments, updatedAt });
    }
    case 'actionItem/move':
      return changeStatus(item, mutation);
    case 'actionItem/comment':
      return addComment(item, mutation.commentId, mutation.text, updatedAt);
    case 'actionItem/acknowledge': {
      const acknowledgedAt = item.acknowledgedAt ?? updatedAt;
      return { ...item, acknowledged: true, acknowledgedAt, updatedAt };
    }
    case 'actionItem/remind':
      return { ...item, lastReminderAt: updatedAt };
    case 'actionItem/delete':
      return { ...item, deletedAt: updatedAt, updatedAt };
    case 'actionItem/restore':
      return { ...item, deletedAt: null, updatedAt };
    case 'actionItem/resendEmail': {
      const assignments = item.assignments.map((assignment) =>
        assignment.failedEmailJobId === mutation.emailJobId
          ? { ...assignment, ...QUEUED_EMAIL }
          : assignment,
      );
      return { ...item, assignments };
    }
  }
}

/** Returns undefined if `mutation` leaves the order alone. */
function getBeforeId(mutation: ActionItemMutation): string | null | undefined {
  if (mutation.type === 'actionItem/move') return mutation.beforeId;
  return mutation.type === 'actionItem/update' ? mutation.changes.beforeId : undefined;
}

function moveWithinColumn(items: ActionItem[], id: string, beforeId: string | null): ActionItem[] {
  const nextItem = beforeId === null ? undefined : findById(items, beforeId);
  const isInColumn = nextItem?.status === findById(items, id)?.status;
  return moveBefore(items, id, isInColumn ? beforeId : null);
}

export function applyActionItemMutation(data: UserData, mutation: ActionItemMutation): UserData {
  if (mutation.type === 'actionItem/create') {
    const item = createActionItem(mutation, data.user?.id ?? '');
    return { ...data, actionItems: appendIfAbsent(data.actionItems, item) };
  }
  const { actionItemId: id } = mutation;
  const actionItems = updateById(data.actionItems, id, (item) => changeActionItem(item, mutation));
  const beforeId = getBeforeId(mutation);
  if (beforeId === undefined) return { ...data, actionItems };
  return { ...data, actionItems: moveWithinColumn(actionItems, id, beforeId) };
}
