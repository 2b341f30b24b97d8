import type {
  ActionItem,
  ActionItemCreate,
  ActionItemPage,
  ActionItemUpdate,
  AssignedItem,
  CommentCreate,
  MoveCreate,
  PullQuery,
  QueuedWrite,
} from '@/types/api';

import { sendWrite, type HttpClient, type WriteContext } from './httpClient';

export async function listActionItems(
  client: HttpClient,
  query: PullQuery,
): Promise<ActionItemPage> {
  return (await client.get<ActionItemPage>('/action-items', { params: query })).data;
}

export async function listAssignedItems(client: HttpClient): Promise<AssignedItem[]> {
  return (await client.get<AssignedItem[]>('/action-items/assigned')).data;
}

export function createActionItem(
  context: WriteContext,
  request: ActionItemCreate,
): Promise<ActionItem> {
  return sendWrite(context, 'POST', '/action-items', request);
}

export function updateActionItem(
  context: WriteContext,
  actionItemId: string,
  request: ActionItemUpdate,
): Promise<ActionItem> {
  return sendWrite(context, 'PATCH', `/action-items/${actionItemId}`, request);
}

export function moveActionItem(
  context: WriteContext,
  actionItemId: string,
  request: MoveCreate,
): Promise<ActionItem> {
  return sendWrite(context, 'POST', `/action-items/${actionItemId}/moves`, request);
}

export function addComment(
  context: WriteContext,
  actionItemId: string,
  request: CommentCreate,
): Promise<ActionItem> {
  return sendWrite(context, 'POST', `/action-items/${actionItemId}/comments`, request);
}

export function acknowledgeActionItem(
  context: WriteContext,
  actionItemId: string,
  request: QueuedWrite,
): Promise<ActionItem> {
  return sendWrite(context, 'POST', `/action-items/${actionItemId}/acknowledge`, request);
}

export function sendReminder(
  context: WriteContext,
  actionItemId: string,
  request: QueuedWrite,
): Promise<ActionItem> {
  return sendWrite(context, 'POST', `/action-items/${actionItemId}/reminders`, request);
}

export function deleteActionItem(
  context: WriteContext,
  actionItemId: string,
  request: QueuedWrite,
): Promise<ActionItem> {
  return sendWrite(context, 'DELETE', `/action-items/${actionItemId}`, request);
}

export function restoreActionItem(
  context: WriteContext,
  actionItemId: string,
  request: QueuedWrite,
): Promise<ActionItem> {
  return sendWrite(context, 'POST', `/action-items/${actionItemId}/restore`, request);
}

export function markWorkFinished(
  context: WriteContext,
  actionItemId: string,
  request: QueuedWrite,
): Promise<AssignedItem> {
  return sendWrite(context, 'POST', `/action-items/${actionItemId}/work-finished`, request);
}

export function resendEmail(
  context: WriteContext,
  emailJobId: string,
  request: QueuedWrite,
): Promise<ActionItem> {
  return sendWrite(context, 'POST', `/email-jobs/${emailJobId}/resend`, request);
}
