import type { Page } from '@playwright/test';

import { createActionItem, createUniqueEmail, getActionItem } from '../dev/api/actionItems';
import { getData } from '../dev/api/client';
import { createReport, getReport } from '../dev/api/reports';
import { blockApi, openTab, signIn } from './support/app';
import { getCard, getColumn, showColumn } from './support/board';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { addIdea, getReportCard } from './support/reports';

const getOfflineBadge = (page: Page) => page.getByRole('status', { name: /^Offline/ });

async function addIdeaToReport(page: Page, reportTitle: string, text: string) {
  await getReportCard(page, reportTitle).click();
  await page.getByRole('tab', { name: /^Ideas/ }).click();
  await addIdea(page, 'Ana', text);
  await getButton(page, 'Back').click();
}

test('offline changes reach the server after a reconnect, and their emails follow', async ({
  page,
  context,
  account,
  api,
  inbox,
}) => {
  const [reviewedEmail, newEmail] = [createUniqueEmail('sara'), createUniqueEmail('tom')];
  const report = await createReport(api, { title: 'Picking errors', participants: { Ana: 'Red' } });
  const item = await createActionItem(api, {
    title: 'Label the bins',
    status: 'in_review',
    assignees: [{ email: reviewedEmail }],
  });
  await inbox.waitForMessage(reviewedEmail);
  await signIn(page, account);
  await expect(getButton(page, /^Picking errors/)).toBeVisible();

  await context.setOffline(true);
  await expect(getOfflineBadge(page)).toHaveText(/Offline$/);
  await addIdeaToReport(page, 'Picking errors', 'Add a photo to each bin');
  await openTab(page, 'Board');
  await showColumn(page, 'in_review');
  await getCard(page, 'Label the bins').click();
  await getButton(page, 'Send back').click();
  await page.getByRole('textbox', { name: 'What needs to change?' }).fill('Bin 14 has no label');
  await page.getByRole('dialog').getByRole('button', { name: 'Send back' }).click();
  await getButton(page, 'Back').click();
  await getButton(page, 'New action item').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Print the photos');
  await page.getByRole('textbox', { name: 'Assignees' }).fill(newEmail);
  await getButton(page, 'Save').click();
  await expect(getOfflineBadge(page)).toHaveAccessibleName('Offline, 3 changes waiting');
  expect(inbox.getMessages(reviewedEmail)).toHaveLength(1);
  expect(inbox.getMessages(newEmail)).toEqual([]);

  await context.setOffline(false);

  await expect(getOfflineBadge(page)).toBeHidden();
  await inbox.waitForMessage(newEmail, /Print the photos/);
  await expect
    .poll(() => inbox.getMessages(reviewedEmail)[1]?.text)
    .toContain('Bin 14 has no label');
  expect((await getReport(api, report.id)).ideas).toMatchObject([
    { text: 'Add a photo to each bin' },
  ]);
  expect((await getActionItem(api, item.id)).status).toBe('in_progress');
  expect((await getData(api.GET('/action-items'))).items).toHaveLength(2);
});

test('a cold start without the API opens on cached data and keeps the queue', async ({
  page,
  account,
  api,
  backend,
}) => {
  const report = await createReport(api, { title: 'Picking errors', participants: { Ana: 'Red' } });
  await signIn(page, account);
  await expect(getButton(page, /^Picking errors/)).toBeVisible();
  const unblockApi = await blockApi(page, backend.apiUrl);
  await addIdeaToReport(page, 'Picking errors', 'Add a photo to each bin');

  await page.reload();

  await expect(getButton(page, /^Picking errors/)).toContainText('1 idea');
  await expect(getOfflineBadge(page)).toContainText('Offline · 1 waiting');
  await unblockApi();
  await page.reload();
  await expect.poll(async () => (await getReport(api, report.id)).ideas).toHaveLength(1);
});

test('a move that loses to a later edit returns, with a toast that names the card', async ({
  page,
  context,
  account,
  api,
}) => {
  const item = await createActionItem(api, { title: 'Label the bins', status: 'in_progress' });
  await signIn(page, account);
  await openTab(page, 'Board');
  await showColumn(page, 'in_progress');
  await getCard(page, 'Label the bins').click();
  await context.setOffline(true);
  await getButton(page, 'Move to In Review').click();
  await getButton(page, 'Back').click();
  await expect(getOfflineBadge(page)).toContainText('1 waiting');
  await api.PATCH('/action-items/{action_item_id}', {
    params: { path: { action_item_id: item.id } },
    body: { description: 'Aisle 4 as well' },
  });

  await context.setOffline(false);

  await expect(page.getByRole('alert')).toContainText(
    'Couldn’t move “Label the bins”. It was changed more recently on another device.',
  );
  await expect(getCard(getColumn(page, 'in_progress'), 'Label the bins')).toBeVisible();
});

test('a comment on an item that was deleted elsewhere can be copied from Unsaved changes', async ({
  page,
  context,
  account,
  api,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const item = await createActionItem(api, { title: 'Label the bins' });
  await signIn(page, account);
  await openTab(page, 'Board');
  await getCard(page, 'Label the bins').click();
  await context.setOffline(true);
  await page.getByRole('textbox', { name: 'Comment' }).fill('Use the yellow labels');
  await getButton(page, 'Add comment').click();
  await getButton(page, 'Back').click();
  const params = { path: { action_item_id: item.id } };
  await api.DELETE('/action-items/{action_item_id}', { params });

  await context.setOffline(false);
  await expect(getCard(page, 'Label the bins')).toBeHidden();
  await page.reload();
  await openTab(page, 'Profile');
  await getButton(page, /^Unsaved changes/).click();
  await expect(page.getByText('It was deleted on another device.')).toBeVisible();
  await getButton(page, 'Copy').click();

  await expect(page.getByRole('alert')).toContainText('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('Use the yellow labels');
});
