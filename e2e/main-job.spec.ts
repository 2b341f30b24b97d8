import type { Page } from '@playwright/test';

import { createUniqueEmail } from '../dev/api/actionItems';
import { queryDatabase } from '../dev/database';
import { downloadPdf, openTab, signIn } from './support/app';
import { getCard, getColumn, getStatusTile, showColumn } from './support/board';
import { getButton, getField } from './support/controls';
import { expect, test } from './support/fixtures';
import { dragTo } from './support/touch';

const REPORT_TITLE = 'Shorter changeovers on line 3';
const PROBLEM = 'Why does a changeover take 48 minutes?';
const ITEM_TITLE = 'Order quick-release clamps';
const PARTICIPANTS = [
  { name: 'Lena', color: 'Red', ideas: ['Stage the next die early', 'One checklist each'] },
  { name: 'Dev', color: 'Blue', ideas: ['Film one changeover', 'Swap bolts for clamps'] },
];
const IDEAS = PARTICIPANTS.flatMap(({ ideas }) => ideas);

async function submitField(page: Page, fieldName: string, text: string, buttonName: string) {
  await getField(page, fieldName).fill(text);
  await getButton(page, buttonName).tap();
  await expect(getField(page, fieldName)).toHaveValue('');
}

async function expectReportView(page: Page) {
  const legend = page.getByRole('list', { name: 'Legend' });
  for (const { name, color } of PARTICIPANTS) {
    await expect(legend.getByLabel(`${name}, ${color}, 2 ideas`)).toBeVisible();
  }
  for (const idea of IDEAS) {
    await expect(
      page.getByRole('button', { name: `Turn into an action item: ${idea}` }),
    ).toBeVisible();
  }
}

async function expectSavedWork(page: Page) {
  await openTab(page, 'Board');
  await showColumn(page, 'done');
  await expect(getCard(getColumn(page, 'done'), ITEM_TITLE)).toBeVisible();
  await openTab(page, 'Reports');
  await page.getByRole('button', { name: REPORT_TITLE }).tap();
  await expectReportView(page);
}

test('goes from sign-up to a finished action item', async ({
  page,
  inbox,
  backend,
  createDevice,
}) => {
  test.slow();
  const login = { email: createUniqueEmail('maya'), password: 'quiet-lantern-47' };
  const assigneeEmails = [createUniqueEmail('tom'), createUniqueEmail('sara')];

  await test.step('sign up', async () => {
    await page.goto('/');
    await getButton(page, 'Create an account').tap();
    await getField(page, 'Your name').fill('Maya Ortiz');
    await getField(page, 'Email').fill(login.email);
    await getField(page, 'Password').fill(login.password);
    await getButton(page, 'Create account').tap();
    await expect(page.getByText('No reports yet – start your first brainstorm')).toBeVisible();
  });

  await test.step('create a report', async () => {
    await getButton(page, 'New report').tap();
    await getField(page, 'Title').fill(REPORT_TITLE);
    await getField(page, 'Problem statement').fill(PROBLEM);
  });

  await test.step('add participants, who take the palette colors in order', async () => {
    await page.getByRole('tab', { name: /^People/ }).tap();
    for (const { name } of PARTICIPANTS) await submitField(page, 'Name', name, 'Add person');
  });

  await test.step('add their ideas', async () => {
    await page.getByRole('tab', { name: /^Ideas/ }).tap();
    for (const { name, ideas } of PARTICIPANTS) {
      await page.getByRole('radio', { name }).tap();
      for (const idea of ideas) await submitField(page, 'New idea', idea, 'Add idea');
    }
  });

  await test.step('open Report view', async () => {
    await getButton(page, 'Mark complete').tap();
    await expectReportView(page);
  });

  await test.step('export the PDF', async () => {
    await getButton(page, 'Export PDF').tap();
    const { text } = await downloadPdf(page);
    for (const expectedText of [REPORT_TITLE, PROBLEM, ...IDEAS])
      expect(text).toContain(expectedText);
  });

  await test.step('add an action item, which emails both assignees', async () => {
    await getButton(page, 'Add action item').tap();
    await getField(page, 'Title').fill(ITEM_TITLE);
    await getField(page, 'Assignees').fill(assigneeEmails.join(', '));
    await getButton(page, 'Save').tap();
    for (const email of assigneeEmails) {
      expect((await inbox.waitForMessage(email)).subject).toContain(ITEM_TITLE);
    }
  });

  await test.step('mark it acknowledged', async () => {
    await getButton(page, 'Back').tap();
    await openTab(page, 'Board');
    await getCard(getColumn(page, 'todo'), ITEM_TITLE).tap();
    await getButton(page, 'Mark acknowledged').tap();
    await expect(page.getByRole('button', { name: 'Move to In Progress' })).toBeVisible();
    await getButton(page, 'Back').tap();
  });

  await test.step('drag it through In Progress and In Review to Done', async () => {
    for (const [fromStatus, toStatus] of [
      ['todo', 'in_progress'],
      ['in_progress', 'in_review'],
      ['in_review', 'done'],
    ] as const) {
      const card = getCard(getColumn(page, fromStatus), ITEM_TITLE);
      await expect(card).toBeAttached();
      await showColumn(page, fromStatus);
      await dragTo(page, card, getStatusTile(page, toStatus));
    }
    await getButton(page, 'Move to Done').tap();
    const statusSql = `SELECT status FROM action_items
      JOIN users ON users.id = owner_id WHERE users.email = $1`;
    await expect
      .poll(() => queryDatabase(backend.databaseUrl, statusSql, [login.email]))
      .toEqual([{ status: 'done' }]);
  });

  await test.step('restart the server and the app', async () => {
    await backend.restartApi();
    await page.reload();
    await expectSavedWork(page);
  });

  await test.step('find the same data on a phone that has no cache', async () => {
    const secondPhone = await createDevice();
    await signIn(secondPhone, login);
    await expectSavedWork(secondPhone);
    for (const email of assigneeEmails) expect(inbox.getMessages(email)).toHaveLength(1);
  });
});
