import { randomUUID } from 'node:crypto';
import { mock } from 'node:test';

import { selectActionItemById, selectActionItems } from '@/store/selectors/entities';
import type { MutationInput } from '@/sync/mutations';
import type { ActionItemStatus } from '@/types/api';

import { createActionItem, createUniqueEmail, getActionItem } from '../../dev/api/actionItems';
import { getData, type ApiClient } from '../../dev/api/client';
import { createReport, getReport } from '../../dev/api/reports';
import { queryDatabase } from '../../dev/database';
import { expect, test } from '../support/fixtures';
import { createSignedInDevice } from './FaultyDevice';

const HOUR_MS = 3_600_000;

function buildCreate(actionItemId: string): MutationInput {
  const assignees = [{ email: createUniqueEmail() }, { email: createUniqueEmail() }];
  const fields = { title: 'Label the bins', description: '', dueDate: null, reportId: null };
  return { type: 'actionItem/create', actionItemId, assignees, ...fields };
}

function buildMove(actionItemId: string, toStatus: ActionItemStatus): MutationInput {
  return { type: 'actionItem/move', actionItemId, toStatus, beforeId: null };
}

function buildRename(actionItemId: string, title: string): MutationInput {
  return { type: 'actionItem/update', actionItemId, changes: { title } };
}

async function listActionItems(api: ApiClient) {
  return (await getData(api.GET('/action-items'))).items;
}

async function runWithClockSkew(skewMs: number, task: () => Promise<void>) {
  const getRealTime = Date.now;
  const dateNow = mock.method(Date, 'now', () => getRealTime() + skewMs);
  await task().finally(() => dateNow.mock.restore());
}

test('a replay after a lost response creates 1 item and 2 email jobs', async ({
  backend,
  account,
}) => {
  const device = await createSignedInDevice(backend.apiUrl, account);
  const id = randomUUID();
  device.faults = ['loseResponse', 'dropRequest'];
  await device.enqueueMutations(buildCreate(id));
  expect(device.committedIds).toEqual(new Set(device.state.data.mutations.map(({ id }) => id)));

  device.clearFaults();
  await device.launch();
  await device.worker.synchronize();

  expect(device.state.data.mutations).toEqual([]);
  expect(await listActionItems(account.api)).toMatchObject([{ id }]);
  const sql = 'SELECT id FROM email_jobs WHERE action_item_id = $1';
  expect(await queryDatabase(backend.databaseUrl, sql, [id])).toHaveLength(2);
});

test('a create, an acknowledgement and two moves apply an hour later', async ({
  backend,
  account,
}) => {
  const device = await createSignedInDevice(backend.apiUrl, account);
  const id = randomUUID();
  device.isOnline = false;
  await runWithClockSkew(-HOUR_MS, () =>
    device.enqueueMutations(
      buildCreate(id),
      { type: 'actionItem/acknowledge', actionItemId: id },
      buildMove(id, 'in_progress'),
      buildMove(id, 'in_review'),
    ),
  );

  device.isOnline = true;
  await device.worker.synchronize();

  expect(await getActionItem(account.api, id)).toMatchObject({
    status: 'in_review',
    acknowledged: true,
    statusChanges: [{ to: 'in_progress' }, { to: 'in_review' }],
  });
});

test('a batch of dependent writes that is sent again after a crash applies once', async ({
  backend,
  account,
}) => {
  const { id } = await createActionItem(account.api, { isAcknowledged: true });
  const device = await createSignedInDevice(backend.apiUrl, account);
  device.isOnline = false;
  await device.enqueueMutations(
    buildRename(id, 'First'),
    buildMove(id, 'in_progress'),
    buildRename(id, 'Second'),
    buildMove(id, 'in_review'),
    { type: 'actionItem/delete', actionItemId: id },
    { type: 'actionItem/restore', actionItemId: id },
  );
  device.isOnline = true;
  // The first write is cached and removed. The other five are cached, and stay in the stored queue.
  device.storage.remainingWriteCount = 3;
  await device.worker.pushQueue();
  device.clearFaults();
  await device.launch();
  expect(device.state.data.mutations).toHaveLength(5);

  await device.worker.synchronize();

  const item = await getActionItem(account.api, id);
  expect(item.statusChanges).toMatchObject([{ to: 'in_progress' }, { to: 'in_review' }]);
  expect(selectActionItems(device.state)).toMatchObject([
    { title: 'Second', statusChanges: item.statusChanges },
  ]);
  expect(device.state.toast.current).toBeNull();
});

test('a batch that is sent again after a crash does not restore a deleted idea', async ({
  backend,
  account,
}) => {
  const { id: reportId, participants } = await createReport(account.api, {
    participants: { Sara: 'Red' },
  });
  const [firstId, deletedId, movedId] = [randomUUID(), randomUUID(), randomUUID()];
  const fields = { reportId, participantId: participants[0]!.id, sectionLabel: null };
  const device = await createSignedInDevice(backend.apiUrl, account);
  device.isOnline = false;
  await device.enqueueMutations(
    { type: 'idea/create', ideaId: firstId, text: 'First', ...fields },
    { type: 'idea/create', ideaId: deletedId, text: 'Deleted', ...fields },
    { type: 'idea/create', ideaId: movedId, text: 'Moved', ...fields },
    { type: 'idea/update', reportId, ideaId: movedId, changes: { beforeId: firstId } },
    { type: 'idea/delete', reportId, ideaId: deletedId },
  );
  device.isOnline = true;
  // The first write is cached and removed. The server commits the other four, which stay queued.
  device.storage.remainingWriteCount = 2;
  await device.worker.pushQueue();
  device.clearFaults();
  await device.launch();
  expect(device.state.data.mutations).toHaveLength(4);

  await device.worker.synchronize();

  const expectedIdeas = [{ text: 'Moved' }, { text: 'First' }];
  expect((await getReport(account.api, reportId)).ideas).toMatchObject(expectedIdeas);
  expect(device.state.data.view.reports).toMatchObject([{ ideas: expectedIdeas }]);
  expect(device.state.unsavedChanges).toEqual([]);
});

test('an offline move applies although the assignee finished the work after it', async ({
  backend,
  account,
  createAccount,
}) => {
  const assignee = await createAccount({ isVerified: true });
  const assignees = [{ email: assignee.email }];
  const { id } = await createActionItem(account.api, { status: 'in_progress', assignees });
  const device = await createSignedInDevice(backend.apiUrl, account);
  const assigneeDevice = await createSignedInDevice(backend.apiUrl, assignee);
  device.isOnline = false;
  await device.enqueueMutations(buildMove(id, 'in_review'));
  await assigneeDevice.enqueueMutations({ type: 'assignedItem/finishWork', actionItemId: id });

  device.isOnline = true;
  await device.worker.synchronize();

  const expectedFields = { status: 'in_review', workFinished: true };
  expect(await getActionItem(account.api, id)).toMatchObject(expectedFields);
});

test('an edit to an item that another device deleted goes to Unsaved changes', async ({
  backend,
  account,
}) => {
  const { id } = await createActionItem(account.api);
  const deletingDevice = await createSignedInDevice(backend.apiUrl, account);
  const editingDevice = await createSignedInDevice(backend.apiUrl, account);
  await deletingDevice.enqueueMutations({ type: 'actionItem/delete', actionItemId: id });

  await editingDevice.enqueueMutations(buildRename(id, 'Label the top shelf too'));
  await editingDevice.worker.synchronize();

  expect(selectActionItemById(editingDevice.state, id)).toBeUndefined();
  expect(editingDevice.state.unsavedChanges).toMatchObject([{ text: 'Label the top shelf too' }]);
});

test('40 mutations outlive an expired token and reach only their own user', async ({
  backend,
  account,
  createAccount,
}) => {
  const otherAccount = await createAccount();
  const device = await createSignedInDevice(backend.apiUrl, account);
  await device.revokeToken();
  await device.enqueueMutations(...Array.from({ length: 40 }, () => buildCreate(randomUUID())));
  expect(device.isSignedIn).toBe(false);

  await device.signIn(otherAccount);
  await device.worker.synchronize();
  expect(selectActionItems(device.state)).toEqual([]);
  expect(device.committedIds.size).toBe(0);
  await device.signIn(account);
  await device.worker.synchronize();

  expect(await listActionItems(account.api)).toHaveLength(40);
  expect(await listActionItems(otherAccount.api)).toEqual([]);
});

for (const [description, skewMs] of [
  ['fast', 24 * HOUR_MS],
  ['slow', -24 * HOUR_MS],
] as const) {
  test(`a clock that is a day ${description} neither loses an edit nor blocks a later one`, async ({
    backend,
    account,
  }) => {
    const { id } = await createActionItem(account.api);
    const skewedDevice = await createSignedInDevice(backend.apiUrl, account);
    const otherDevice = await createSignedInDevice(backend.apiUrl, account);

    await runWithClockSkew(skewMs, () => skewedDevice.enqueueMutations(buildRename(id, 'First')));
    expect((await getActionItem(account.api, id)).title).toBe('First');
    await otherDevice.enqueueMutations(buildRename(id, 'Second'));

    expect((await getActionItem(account.api, id)).title).toBe('Second');
  });
}

test('a replayed idea that another device has deleted does not come back', async ({
  backend,
  account,
}) => {
  const report = await createReport(account.api, { participants: { Ana: 'Red' } });
  const device = await createSignedInDevice(backend.apiUrl, account);
  const otherDevice = await createSignedInDevice(backend.apiUrl, account);
  const target = { reportId: report.id, ideaId: randomUUID() };
  const fields = { participantId: report.participants[0]!.id, text: 'Mirror', sectionLabel: null };
  device.faults = ['loseResponse', 'dropRequest'];
  await device.enqueueMutations({ type: 'idea/create', ...target, ...fields });
  await otherDevice.enqueueMutations({ type: 'idea/delete', ...target });
  // After a server error the worker pulls while the idea is still queued.
  device.faults = ['serverError'];
  await device.worker.synchronize();

  await device.worker.synchronize();

  expect(device.state.data.view.reports).toMatchObject([{ ideas: [] }]);
});

test('a participant whose color was taken meanwhile is saved with their ideas', async ({
  backend,
  account,
}) => {
  const { id: reportId } = await createReport(account.api);
  const device = await createSignedInDevice(backend.apiUrl, account);
  const otherDevice = await createSignedInDevice(backend.apiUrl, account);
  const person = { type: 'participant/create', reportId, color: '#DC2626' } as const;
  const participantId = randomUUID();
  const idea = { ideaId: randomUUID(), participantId, text: 'Mirror', sectionLabel: null };
  await otherDevice.enqueueMutations({ ...person, participantId: randomUUID(), name: 'Ana' });

  await device.enqueueMutations(
    { ...person, participantId, name: 'Ben' },
    { type: 'idea/create', reportId, ...idea },
  );

  expect(await getReport(account.api, reportId)).toMatchObject({
    participants: [{ name: 'Ana' }, { name: 'Ben' }],
    ideas: [{ participantId, text: 'Mirror' }],
  });
});
