import { randomUUID } from 'node:crypto';

import { STATUSES } from '@/domain/transitions';

import { getData, type ApiClient, type Schemas } from './client';

type ActionItemFields = Partial<Omit<Schemas['ActionItemCreate'], 'id' | 'updatedAt'>>;

export interface ActionItemDefinition extends ActionItemFields {
  /** The item reaches this status through the allowed moves. */
  status?: Schemas['ActionItemStatus'];
  isAcknowledged?: boolean;
  comments?: string[];
  /** The client of a verified assignee who reports the work finished while it is in progress. */
  finishedBy?: ApiClient;
  /** Returns the `updatedAt` of each write in turn. The default is the server's time. */
  getEditTime?: () => string | undefined;
}

export function createUniqueEmail(localPart = 'user'): string {
  return `${localPart}.${randomUUID().slice(0, 8)}@example.com`;
}

export async function createActionItem(
  api: ApiClient,
  {
    status = 'todo',
    isAcknowledged = status !== 'todo',
    comments = [],
    finishedBy,
    getEditTime = () => undefined,
    ...fields
  }: ActionItemDefinition = {},
): Promise<Schemas['ActionItem']> {
  const id = randomUUID();
  const params = { path: { action_item_id: id } };
  const assignees = [{ email: createUniqueEmail('sara'), name: 'Sara Novak' }];
  await api.POST('/action-items', {
    body: { id, title: 'Label the bins', assignees, ...fields, updatedAt: getEditTime() },
  });

  if (isAcknowledged) {
    const body = { updatedAt: getEditTime() };
    await api.POST('/action-items/{action_item_id}/acknowledge', { params, body });
  }
  for (const toStatus of STATUSES.slice(1, STATUSES.indexOf(status) + 1)) {
    const body = { toStatus, updatedAt: getEditTime() };
    await api.POST('/action-items/{action_item_id}/moves', { params, body });
    if (toStatus === 'in_progress' && finishedBy) {
      await finishedBy.POST('/action-items/{action_item_id}/work-finished', { params });
    }
  }
  for (const text of comments) {
    const body = { id: randomUUID(), text, updatedAt: getEditTime() };
    await api.POST('/action-items/{action_item_id}/comments', { params, body });
  }
  return getActionItem(api, id);
}

export function getActionItem(api: ApiClient, id: string): Promise<Schemas['ActionItem']> {
  const params = { path: { action_item_id: id } };
  return getData(api.GET('/action-items/{action_item_id}', { params }));
}
