import type { Locator, Page } from '@playwright/test';

import { createActionItem, getActionItem } from '../dev/api/actionItems';
import { createReport, getReport } from '../dev/api/reports';
import { openTab, signIn } from './support/app';
import { getCard, getLiftedRow, getStatusTile } from './support/board';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getReportCard } from './support/reports';

test.use({ isMobile: false, hasTouch: false, viewport: { width: 390, height: 667 } });

/** Presses the button on `source` and moves at once, without releasing it. */
async function startMouseDrag(page: Page, source: Locator, deltaX: number) {
  await source.hover();
  const box = (await source.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + deltaX, box.y + box.height / 2, { steps: 10 });
}

test('a card follows the mouse without a long press', async ({ page, account, api }) => {
  const item = await createActionItem(api, { isAcknowledged: true });
  await signIn(page, account);
  await openTab(page, 'Board');

  await startMouseDrag(page, getCard(page, item.title), 40);
  await expect(getLiftedRow(page)).toBeVisible();
  await getStatusTile(page, 'in_progress').hover({ force: true });
  await page.mouse.up();

  await expect.poll(() => getActionItem(api, item.id)).toMatchObject({ status: 'in_progress' });
});

test('swiping a report does not open it', async ({ page, account, api }) => {
  const report = await createReport(api);
  await signIn(page, account);

  await startMouseDrag(page, getReportCard(page, report.title), -150);
  await page.mouse.up();
  await getButton(page, 'Cancel').click();

  await expect(getReportCard(page, report.title)).toBeVisible();
});

test('typing goes to the idea field after a click on a name', async ({ page, account, api }) => {
  const report = await createReport(api, { participants: { Ana: 'Red', Ben: 'Blue' } });
  await signIn(page, account);
  await getReportCard(page, report.title).click();

  await page.getByRole('radio', { name: 'Ben' }).click();
  await page.keyboard.type('Oil');
  await getButton(page, 'Add idea').click();

  await expect
    .poll(async () => (await getReport(api, report.id)).ideas)
    .toMatchObject([{ text: 'Oil', participantId: report.participants[1]!.id }]);
});
