import type { Page } from '@playwright/test';

import { createActionItem, createUniqueEmail, getActionItem } from '../dev/api/actionItems';
import { getData } from '../dev/api/client';
import { createReport } from '../dev/api/reports';
import { extractLink } from '../dev/smtp/Inbox';
import { openTab, signIn } from './support/app';
import { getCard } from './support/board';
import { expect, test } from './support/fixtures';
import { getReportCard } from './support/reports';

const ITEM_TITLE = 'Label the bins';
const REPORT_TITLE = 'Fewer picking errors';
const HOUR_MS = 3_600_000;

async function openActionItem(page: Page) {
  await openTab(page, 'Board');
  await getCard(page, ITEM_TITLE).click();
}

function readLinkUrl(page: Page) {
  return page.getByText(/^http.*\/links\//).innerText();
}

async function revokeLink(page: Page, label: string) {
  await page.getByRole('button', { name: label }).click();
  await page.getByRole('button', { name: 'Turn off link' }).click();
  await expect(page.getByText(/^http.*\/links\//)).toBeHidden();
}

test('an assignee answers from the emailed link and the owner acknowledges', async ({
  page,
  account,
  api,
  inbox,
  createDevice,
}) => {
  const email = createUniqueEmail('sara');
  const item = await createActionItem(api, {
    title: ITEM_TITLE,
    assignees: [{ email, name: 'Sara' }],
  });
  const assigneePage = await createDevice();
  await assigneePage.setContent((await inbox.waitForMessage(email)).html);

  await assigneePage.getByRole('link', { name: 'Open action item' }).click();
  await assigneePage.getByRole('button', { name: "I've got it" }).click();
  await expect(assigneePage.getByText("You've got it")).toBeVisible();

  await signIn(page, account);
  await openTab(page, 'Board');
  await expect(page.getByText(/got it” from Sara/)).toBeVisible();
  await openActionItem(page);
  await expect(page.getByText(/Sara said “I.ve got it”/)).toBeVisible();
  await page.getByRole('button', { name: 'Mark acknowledged' }).click();

  await assigneePage.getByRole('button', { name: 'Work finished' }).click();
  await inbox.waitForMessage(account.email, /Sara finished/);
  await expect
    .poll(() => getActionItem(api, item.id))
    .toMatchObject({ status: 'todo', acknowledged: true, workFinished: true });
});

test('a reminder reaches the assignee with a working link, once a day', async ({
  page,
  account,
  api,
  inbox,
  createDevice,
}) => {
  const email = createUniqueEmail('sara');
  await createActionItem(api, { title: ITEM_TITLE, assignees: [{ email }] });
  await signIn(page, account);
  await openActionItem(page);

  await page.getByRole('button', { name: 'Send reminder' }).click();

  await expect(page.getByText(/You can send another reminder/)).toBeVisible();
  const assigneePage = await createDevice();
  await assigneePage.goto(extractLink(await inbox.waitForMessage(email, /^Reminder/)));
  await expect(assigneePage.getByRole('heading', { name: ITEM_TITLE })).toBeVisible();
});

test.describe('in a time zone where it is morning', () => {
  const offsetHours = ((9 - new Date().getUTCHours() + 36) % 24) - 12;
  // The sign in an Etc/GMT name is the opposite of its UTC offset.
  test.use({ timezoneId: `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}` });

  test('the Profile switch reminds assignees of an item that is due tomorrow', async ({
    page,
    account,
    api,
    inbox,
    backend,
  }) => {
    const email = createUniqueEmail('sara');
    const dueDate = new Date(Date.now() + (offsetHours + 24) * HOUR_MS).toISOString().slice(0, 10);
    await createActionItem(api, { title: ITEM_TITLE, dueDate, assignees: [{ email }] });
    await signIn(page, account);
    await openTab(page, 'Profile');

    await page.getByRole('switch', { name: 'Due date reminders' }).click();
    await expect.poll(async () => (await getData(api.GET('/account'))).remindersEnabled).toBe(true);
    // The server looks for due reminders when it starts, and then only once a minute.
    await backend.restartApi();

    expect((await inbox.waitForMessage(email, /^Reminder/)).text).toContain(ITEM_TITLE);
  });
});

test('a shared report is readable until the owner stops sharing', async ({
  page,
  account,
  api,
  createDevice,
}) => {
  await createReport(api, {
    title: REPORT_TITLE,
    participants: { Ana: 'Red' },
    ideas: [['Ana', 'A photo on every bin']],
    isComplete: true,
  });
  await signIn(page, account);
  await getReportCard(page, REPORT_TITLE).click();
  await page.getByRole('button', { name: 'Share a link' }).click();
  await page.getByRole('button', { name: 'Create link' }).click();

  const readerPage = await createDevice();
  await readerPage.goto(await readLinkUrl(page));
  await expect(readerPage.getByText('A photo on every bin')).toBeVisible();
  await expect(readerPage.getByText('A', { exact: true })).toHaveCSS(
    'background-color',
    'rgb(220, 38, 38)',
  );

  await revokeLink(page, 'Stop sharing');
  await readerPage.reload();
  await expect(readerPage.getByRole('heading')).toHaveText("This link isn't available");
});

test('ideas from a phone without JavaScript appear in the editor until the link is turned off', async ({
  page,
  browser,
  account,
  api,
}) => {
  await createReport(api, { title: REPORT_TITLE, participants: { Ana: 'Red', Ben: 'Blue' } });
  await signIn(page, account);
  await getReportCard(page, REPORT_TITLE).click();
  await page.getByRole('tab', { name: /^Ideas/ }).click();
  await page.getByRole('button', { name: /^Ideas from any phone/ }).click();
  await page.getByRole('button', { name: 'Show QR code' }).click();
  await expect(page.getByRole('img', { name: 'QR code for adding ideas' })).toBeVisible();
  const linkUrl = await readLinkUrl(page);
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  const participantPage = await browser.newPage({ javaScriptEnabled: false });
  await participantPage.goto(linkUrl);
  await participantPage.getByRole('link', { name: 'Ben' }).click();
  await participantPage.getByLabel('Your idea').fill('Weigh each box');
  await participantPage.getByRole('button', { name: 'Add idea' }).click();
  await expect(page.getByRole('button', { name: /Weigh each box.*Ben/ }).first()).toBeVisible();

  await page.getByRole('button', { name: /^Ideas from any phone/ }).click();
  await revokeLink(page, 'Stop collecting ideas');
  await participantPage.getByLabel('Your idea').fill('Too late');
  await participantPage.getByRole('button', { name: 'Add idea' }).click();
  await expect(participantPage.getByText("Your idea wasn't added")).toBeVisible();
  await expect(participantPage.getByText('Too late')).toBeVisible();
  await participantPage.close();
});
