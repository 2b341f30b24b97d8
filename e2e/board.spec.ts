import type { Page } from '@playwright/test';

import type { Account } from '../dev/api/accounts';
import { createActionItem, createUniqueEmail, getActionItem } from '../dev/api/actionItems';
import { getData, type ApiClient } from '../dev/api/client';
import { createReport } from '../dev/api/reports';

import { openTab, signIn } from './support/app';
import {
  getCard,
  getCardTitles,
  getColumn,
  getLiftedRow,
  getStatusTile,
  showColumn,
} from './support/board';
import { expect, test } from './support/fixtures';
import { dragTo, startDrag } from './support/touch';

const TITLE = 'Label the bins';
const RIGHT_EDGE = { x: 382, y: 400 };

async function openBoard(page: Page, account: Account) {
  await signIn(page, account);
  await openTab(page, 'Board');
}

async function getServerTitles(api: ApiClient) {
  const { items } = await getData(api.GET('/action-items'));
  return items.sort((a, b) => a.position - b.position).map((item) => item.title);
}

test('an item leaves To Do only after it is acknowledged', async ({ page, account, api }) => {
  const { id } = await createActionItem(api);
  await openBoard(page, account);

  await dragTo(page, getCard(page, TITLE), getStatusTile(page, 'in_progress'));
  await expect(page.getByText('Not acknowledged yet.')).toBeVisible();
  await getCard(getColumn(page, 'todo'), TITLE).tap();
  await page.getByRole('button', { name: 'Mark acknowledged' }).tap();
  await page.getByRole('button', { name: 'Back', exact: true }).tap();
  await expect(getCard(page, TITLE)).toContainText('Acknowledged');
  await dragTo(page, getCard(page, TITLE), getStatusTile(page, 'in_progress'));

  await expect(getCard(getColumn(page, 'in_progress'), TITLE)).toBeAttached();
  await expect.poll(() => getActionItem(api, id)).toMatchObject({ status: 'in_progress' });
});

test('an item in progress cannot skip In Review', async ({ page, account, api }) => {
  const { id } = await createActionItem(api, { status: 'in_progress' });
  await openBoard(page, account);
  await showColumn(page, 'in_progress');

  await dragTo(page, getCard(page, TITLE), getStatusTile(page, 'done'));
  await expect(page.getByText('Move it to In Review first.')).toBeVisible();
  await dragTo(page, getCard(getColumn(page, 'in_progress'), TITLE), RIGHT_EDGE);

  await expect(getCard(getColumn(page, 'in_review'), TITLE)).toBeInViewport();
  await expect.poll(() => getActionItem(api, id)).toMatchObject({ status: 'in_review' });
});

test('a drop from In Review on In Progress needs a comment, and cancelling returns the card', async ({
  page,
  account,
  api,
}) => {
  const { id } = await createActionItem(api, { status: 'in_review' });
  await openBoard(page, account);
  await showColumn(page, 'in_review');
  const card = getCard(getColumn(page, 'in_review'), TITLE);

  await dragTo(page, card, getStatusTile(page, 'in_progress'));
  await page.getByRole('button', { name: 'Send back' }).tap();
  await expect(page.getByText('Write a comment first.')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).tap();
  await expect(card).toBeInViewport();

  await dragTo(page, card, getStatusTile(page, 'in_progress'));
  await page.getByRole('textbox', { name: 'What needs to change?' }).fill('Bin 14 has no label');
  await page.getByRole('button', { name: 'Send back' }).tap();

  await expect(getCard(getColumn(page, 'in_progress'), TITLE)).toContainText('Sent back');
  await expect
    .poll(() => getActionItem(api, id))
    .toMatchObject({ status: 'in_progress', comments: [{ text: 'Bin 14 has no label' }] });
});

test('reordering a filtered column keeps the order of the hidden cards', async ({
  page,
  account,
  api,
}) => {
  const reportA = await createReport(api, { title: 'Report A' });
  const reportB = await createReport(api, { title: 'Report B' });
  for (const title of ['A1', 'B1', 'A2', 'B2']) {
    await createActionItem(api, {
      title,
      reportId: (title.startsWith('A') ? reportA : reportB).id,
    });
  }
  await openBoard(page, account);
  await page.getByRole('button', { name: 'Filter: All reports' }).tap();
  await page.getByRole('radio', { name: 'Report A' }).tap();
  await expect.poll(() => getCardTitles(page, 'todo')).toEqual(['A1', 'A2']);

  await dragTo(page, getCard(page, 'A2'), getCard(page, 'A1'));
  await page.getByRole('button', { name: 'Filter: Report A' }).tap();
  await page.getByRole('radio', { name: 'All reports' }).tap();

  await expect.poll(() => getCardTitles(page, 'todo')).toEqual(['A2', 'A1', 'B1', 'B2']);
  await expect.poll(() => getServerTitles(api)).toEqual(['A2', 'A1', 'B1', 'B2']);
});

test('the filter scrolls to the last of 150 reports', async ({ page, account, api }) => {
  const oldestReport = await createReport(api, { title: 'Oldest', sessionDate: '2020-01-01' });
  await createActionItem(api, { title: TITLE, reportId: oldestReport.id });
  await Promise.all(Array.from({ length: 149 }, () => createReport(api)));
  await openBoard(page, account);
  await page.getByRole('button', { name: 'Filter: All reports' }).tap();
  await page.getByRole('radiogroup').hover();

  const lastRow = page.getByRole('radio', { name: 'Oldest' });
  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    await expect(lastRow).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await lastRow.tap();

  await expect(page.getByRole('button', { name: 'Filter: Oldest' })).toBeVisible();
});

test('holding a card at the edge scrolls to an empty off-screen column', async ({
  page,
  account,
  api,
}) => {
  const { id } = await createActionItem(api, { status: 'in_review' });
  await openBoard(page, account);
  await showColumn(page, 'in_review');

  const drag = await startDrag(page, getCard(page, TITLE));
  await drag.moveTo(RIGHT_EDGE);
  await expect(getColumn(page, 'done')).toBeInViewport({ ratio: 1 });
  await drag.release();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Move to Done' }).tap();

  await expect(getCard(getColumn(page, 'done'), TITLE)).toBeInViewport();
  await expect.poll(() => getActionItem(api, id)).toMatchObject({ status: 'done' });
});

test('a drag survives the recycling of its row while the column scrolls', async ({
  page,
  account,
  api,
}) => {
  const titles = Array.from({ length: 30 }, (_, index) => `Card ${index + 1}`);
  for (const title of titles) await createActionItem(api, { title });
  await openBoard(page, account);

  const drag = await startDrag(page, getCard(page, 'Card 1'));
  await drag.moveTo({ x: 180, y: 780 });
  await expect(page.getByRole('button', { name: 'Add action item' })).toBeInViewport({ ratio: 1 });
  await drag.release();

  await expect.poll(() => getServerTitles(api)).toEqual([...titles.slice(1), 'Card 1']);
});

test('a long column shows a newly added item without mounting every card', async ({
  page,
  account,
  api,
}) => {
  const cardCount = 30;
  for (let index = 0; index < cardCount; index += 1) await createActionItem(api);
  await openBoard(page, account);

  await page.getByRole('button', { name: 'New action item' }).tap();
  await page.getByRole('textbox', { name: 'Title' }).fill('Order clamps');
  await page.getByRole('textbox', { name: 'Assignees' }).fill(createUniqueEmail());
  await page.getByRole('button', { name: 'Save' }).tap();

  await expect(getCard(page, 'Order clamps')).toBeInViewport();
  expect(await getCard(page, TITLE).count()).toBeLessThan(cardCount);
});

test('a column keeps its scroll offset when an item arrives behind another screen', async ({
  page,
  account,
  api,
  context,
}) => {
  await createActionItem(api, { title: 'First' });
  for (let index = 0; index < 10; index += 1) await createActionItem(api);
  await openBoard(page, account);
  await getCard(page, 'First').tap();

  await context.setOffline(true);
  await createActionItem(api);
  await context.setOffline(false);
  await expect(page.getByLabel('To Do, 12 items')).toBeAttached({ timeout: 45_000 });
  await page.getByRole('button', { name: 'Back', exact: true }).tap();

  await getStatusTile(page, 'todo').tap({ trial: true });
  await expect(getCard(page, 'First')).toBeInViewport();
});

test('a drag that the system cancels changes nothing', async ({ page, account, api }) => {
  await createActionItem(api, { isAcknowledged: true });
  await openBoard(page, account);

  const drag = await startDrag(page, getCard(page, TITLE));
  await drag.moveTo(getStatusTile(page, 'in_progress'));
  await expect(getLiftedRow(page)).toBeVisible();
  await drag.cancel();

  await expect(getLiftedRow(page)).toBeHidden();
  await expect(getCard(getColumn(page, 'todo'), TITLE)).toBeInViewport();
});

test('a drag continues when a sync arrives', async ({ page, account, api, context }) => {
  for (const title of ['First', 'Second']) await createActionItem(api, { title });
  await openBoard(page, account);

  const drag = await startDrag(page, getCard(page, 'Second'));
  await context.setOffline(true);
  await createActionItem(api, { title: 'Third' });
  await context.setOffline(false);
  await expect(getStatusTile(page, 'todo')).toHaveAccessibleName('To Do, 3 items', {
    timeout: 45_000,
  });
  await drag.moveTo(getCard(page, 'First'));
  await drag.release();

  await expect.poll(() => getCardTitles(page, 'todo')).toEqual(['Second', 'First', 'Third']);
});

test('a card offers to resend an email that failed four times', async ({
  page,
  account,
  api,
  inbox,
}) => {
  const email = createUniqueEmail('tom');
  inbox.setFailureMode('four-times', email);
  await createActionItem(api, { assignees: [{ email }] });
  await openBoard(page, account);
  const resendButton = page.getByRole('button', { name: 'Email not delivered – resend' });
  await expect(resendButton).toBeVisible({ timeout: 45_000 });

  await resendButton.tap();

  expect((await inbox.waitForMessage(email)).subject).toContain(TITLE);
  await expect(resendButton).toBeHidden();
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('an item is not overdue in the evening of its due date', async ({ page, account, api }) => {
    await createActionItem(api, { dueDate: '2027-03-01' });
    await createActionItem(api, { title: 'Order clamps', dueDate: '2027-02-28' });
    await page.clock.setSystemTime('2027-03-01T17:00:00-08:00');
    await openBoard(page, account);

    await expect(getCard(page, TITLE)).toContainText('Today');
    await page.getByRole('checkbox', { name: '1 overdue' }).tap();
    await expect.poll(() => getCardTitles(page, 'todo')).toEqual(['Order clamps']);
  });
});
