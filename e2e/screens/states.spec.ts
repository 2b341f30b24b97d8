import type { Page, Route } from '@playwright/test';

import { createActionItem } from '../../dev/api/actionItems';
import { createReport } from '../../dev/api/reports';
import { downloadPdf, openTab, signIn } from '../support/app';
import { getCard } from '../support/board';
import { getReportCard } from '../support/reports';
import { expect, test } from './support/fixtures';
import { createLocators } from './support/locators';
import { createLongActionItem, LONG_REPORT } from './support/longContent';

/** Leaves the GET requests to `urlPattern` pending. Returns a function that fails them from then on. */
async function delayRequests(page: Page, urlPattern: string) {
  const pendingRoutes: Route[] = [];
  let isFailing = false;
  // Without a timeout, a request stays pending for as long as the inspections take.
  await page.addInitScript(
    `Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} })`,
  );
  await page.route(urlPattern, async (route) => {
    if (route.request().method() !== 'GET') await route.continue();
    else if (isFailing) await route.abort();
    else pendingRoutes.push(route);
  });
  return async () => {
    isFailing = true;
    await Promise.all(pendingRoutes.map((route) => route.abort()));
  };
}

test('empty', async ({ page, createAccount, inspectScreen }) => {
  const { getButton, getText } = createLocators(page);
  await signIn(page, await createAccount({ isVerified: true }));
  await inspectScreen('reports-empty', getText('No reports yet'));

  await openTab(page, 'Board');
  await inspectScreen('board-empty', getText('No action items yet'));
  await getButton('Assigned to me').click();
  await inspectScreen('assigned-empty', getText('Nothing is assigned to you'));
  await getButton('Back').click();

  await openTab(page, 'Profile');
  await getButton(/Unsaved changes/).click();
  await inspectScreen('unsaved-changes-empty', getText('No unsaved changes'));
  await getButton('Back').click();
  await getButton(/Recently deleted/).click();
  await inspectScreen('recently-deleted-empty', getText('Nothing to restore'));
});

test('loading and failed to load', async ({ page, account, backend, inspectScreen }) => {
  const { getButton } = createLocators(page);
  const tabNames = ['Reports', 'Board', 'Awards'] as const;
  const failRequests = await delayRequests(page, `${backend.apiUrl}/**`);
  await signIn(page, account);
  for (const tabName of tabNames) {
    await openTab(page, tabName);
    const skeleton = page.getByRole('progressbar', { name: 'Loading' });
    await inspectScreen(`${tabName.toLowerCase()}-loading`, skeleton);
  }

  await failRequests();
  for (const tabName of tabNames) {
    await openTab(page, tabName);
    await inspectScreen(`${tabName.toLowerCase()}-error`, getButton('Try again'));
  }
});

test('a report whose action items are loading or failed to load', async ({
  page,
  account,
  api,
  backend,
  inspectScreen,
}) => {
  const { getButton, getText } = createLocators(page);
  const { title } = await createReport(api, {
    participants: { Sara: 'Red' },
    ideas: [['Sara', 'Oil the rails']],
  });
  const failRequests = await delayRequests(page, `${backend.apiUrl}/action-items?*`);
  await signIn(page, account);
  await getReportCard(page, title).click();
  await getButton('Preview').click();
  await inspectScreen('report-view-items-loading', getText('Action items are still loading'));

  await failRequests();
  await inspectScreen('report-view-items-error', getText('Couldn’t load action items'));
});

test('offline, then refused changes', async ({ page, context, account, api, inspectScreen }) => {
  const { getAlert, getButton, getDialog, getField, getText } = createLocators(page);
  const item = await createActionItem(api);
  await signIn(page, account);
  await openTab(page, 'Board');
  await getCard(page, item.title).click();
  await context.setOffline(true);
  for (const comment of ['Use the yellow labels', 'The printer in bay 2 is out of ribbon']) {
    await getField('Comment').fill(comment);
    await getButton('Add comment').click();
    await expect(getField('Comment')).toBeEmpty();
  }
  await inspectScreen('item-offline', getText(/^Offline · 2/));
  await getButton('Back').click();
  await inspectScreen('board-offline', getText('Waiting to sync'));

  await getCard(page, item.title).click();
  const params = { path: { action_item_id: item.id } };
  await api.DELETE('/action-items/{action_item_id}', { params });
  await context.setOffline(false);
  await expect(getAlert()).toBeVisible();
  await inspectScreen('item-deleted-toast', getText('This action item is no longer here'));

  await page.reload();
  await openTab(page, 'Profile');
  await getButton(/Unsaved changes/).click();
  await inspectScreen('unsaved-changes', getButton('Copy all'));
  await getButton('Discard all').click();
  await inspectScreen('unsaved-changes-dialog', getDialog());
});

test('a change that the server keeps failing', async ({
  page,
  account,
  backend,
  inspectScreen,
}) => {
  const { getButton } = createLocators(page);
  await signIn(page, account);
  await page.route(`${backend.apiUrl}/reports`, (route) =>
    route.fulfill({ status: 500, json: {} }),
  );
  await getButton('New report').click();

  // Each return to the foreground retries without the backoff delay.
  await expect
    .poll(
      async () => {
        await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
        return getButton('Not syncing').isVisible();
      },
      { intervals: [100] },
    )
    .toBe(true);
  await getButton('Not syncing').click();
  await inspectScreen('unsaved-changes-blocked', getButton('Skip'));
});

test('long text and many items', async ({ page, account, api, inspectScreen, saveDocument }) => {
  const { getButton, getField, getText } = createLocators(page);
  const report = await createReport(api, LONG_REPORT);
  const item = await createActionItem(api, createLongActionItem(report.id));
  await signIn(page, account);
  await inspectScreen('reports-long', getReportCard(page, report.title));

  await getReportCard(page, report.title).click();
  await inspectScreen('editor-long', getField('New idea'));
  await page.getByRole('tab', { name: 'Details' }).click();
  await getButton(/View and export/).click();
  await inspectScreen('report-view-long', getButton('Export PDF'));
  await getButton('Export PDF').click();
  await saveDocument('report-long.pdf', (await downloadPdf(page)).filePath);

  await page.reload();
  await openTab(page, 'Board');
  await inspectScreen('board-long', getCard(page, item.title));
  await getCard(page, item.title).click();
  await inspectScreen('item-long', getButton('Mark acknowledged'));
  const comment = getField('Comment');
  await inspectScreen('item-long-end', getText(/^Show \d+ earlier/), { scrollTarget: comment });
  await getButton('Edit').click();
  const assignees = getButton(/^Remove /);
  await inspectScreen('item-form-long', assignees, { scrollTarget: assignees });
});
