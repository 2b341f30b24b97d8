import { createActionItem, createUniqueEmail, getActionItem } from '../dev/api/actionItems';
import { getData } from '../dev/api/client';
import { createReport } from '../dev/api/reports';
import { extractCode } from '../dev/smtp/Inbox';
import { openTab, pickDate, signIn } from './support/app';
import { getCard } from './support/board';
import { getButton, getField } from './support/controls';
import { expect, test } from './support/fixtures';

const TITLE = 'Label the bins';

test('a new item appears in To Do and both assignees get an email', async ({
  page,
  account,
  api,
  inbox,
}) => {
  const [leadEmail, qaEmail] = [createUniqueEmail('lead'), createUniqueEmail('qa')];
  const report = await createReport(api, { title: 'Fewer picking errors' });
  await signIn(page, account);
  await openTab(page, 'Board');
  await getButton(page, 'Add action item').last().click();

  await getField(page, 'Title').fill(TITLE);
  await getField(page, 'Assignees').fill(
    `Line Lead <${leadEmail}>; ${qaEmail}, ${qaEmail.toUpperCase()}`,
  );
  await getButton(page, /^Due date/).click();
  await pickDate(page, '2031-03-01');
  await getButton(page, /^Linked report/).click();
  await page.getByRole('radio', { name: report.title }).click();
  await getButton(page, 'Save').click();

  await expect(page.getByTestId('column-todo')).toContainText(TITLE);
  await getCard(page, TITLE).click();
  await expect(page.getByText(/^Email sent/)).toHaveCount(2);
  const { items } = await getData(api.GET('/action-items'));
  expect(items).toMatchObject([{ dueDate: '2031-03-01', reportId: report.id }]);
  expect(items[0]!.assignments).toMatchObject([
    { email: leadEmail, name: 'Line Lead', lastEmailStatus: 'sent' },
    { email: qaEmail, name: null, lastEmailStatus: 'sent' },
  ]);
  expect(inbox.getMessages(leadEmail)).toHaveLength(1);
  expect(inbox.getMessages(qaEmail)).toHaveLength(1);
});

test('editing an item emails only the added assignee', async ({ page, account, api, inbox }) => {
  const [firstEmail, addedEmail] = [createUniqueEmail('first'), createUniqueEmail('added')];
  await createActionItem(api, { title: TITLE, assignees: [{ email: firstEmail }] });
  await signIn(page, account);
  await openTab(page, 'Board');
  await getCard(page, TITLE).click();

  await getButton(page, 'Edit').click();
  await getField(page, 'Assignees').fill(addedEmail);
  await getButton(page, 'Save').click();

  await expect(page.getByText(/^Email sent/)).toHaveCount(2);
  expect(inbox.getMessages(firstEmail)).toHaveLength(1);
  expect(inbox.getMessages(addedEmail)).toHaveLength(1);
});

test('Send back requires a comment, then emails it to the assignee', async ({
  page,
  account,
  api,
  inbox,
}) => {
  const email = createUniqueEmail('sara');
  const comment = 'Bins 14 and 15 still need labels.';
  const item = await createActionItem(api, {
    title: TITLE,
    status: 'in_review',
    assignees: [{ email }],
  });
  await signIn(page, account);
  await openTab(page, 'Board');
  await page.getByRole('tab', { name: /^In Review/ }).click();
  await getCard(page, TITLE).click();
  await expect(page.getByRole('img', { name: 'Status: In Review' })).toBeVisible();

  await getButton(page, 'Send back').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', { name: 'Send back' }).click();
  await expect(sheet.getByText('Write a comment first.')).toBeVisible();
  expect((await getActionItem(api, item.id)).status).toBe('in_review');

  await sheet.getByRole('textbox').fill(comment);
  await sheet.getByRole('button', { name: 'Send back' }).click();

  await expect(page.getByText('Sent back to In Progress')).toBeVisible();
  const message = await inbox.waitForMessage(email, /sent back/i);
  expect(message.text).toContain(comment);
  expect((await getActionItem(api, item.id)).status).toBe('in_progress');
});

test('an email that fails four times is flagged on the card and can be resent', async ({
  page,
  account,
  api,
  inbox,
}) => {
  const email = createUniqueEmail('tom');
  inbox.setFailureMode('four-times', email);
  await createActionItem(api, { title: TITLE, assignees: [{ email }] });
  await signIn(page, account);
  await openTab(page, 'Board');

  await expect(page.getByTestId('column-todo')).toContainText('Email not delivered – resend');
  expect(inbox.getMessages(email)).toHaveLength(0);

  await page.getByText(TITLE).click();
  await getButton(page, `Email not delivered – resend to ${email}`).click();

  await expect(page.getByText(/^Email sent/)).toBeVisible();
  expect(inbox.getMessages(email)).toHaveLength(1);
});

test('a verified assignee reports work finished without moving the card', async ({
  page,
  account,
  api,
  inbox,
  createAccount,
}) => {
  const assignee = await createAccount({ isVerified: false });
  const item = await createActionItem(api, {
    title: TITLE,
    status: 'in_progress',
    comments: ['Start with aisle 4.'],
    assignees: [{ email: assignee.email.toUpperCase() }],
  });
  await signIn(page, assignee);
  await openTab(page, 'Board');
  await getButton(page, /^Assigned to me/).click();

  await getButton(page, 'Send code').click();
  await expect(page.getByText(TITLE)).toHaveCount(0);
  const codeMessage = await inbox.waitForMessage(assignee.email, /verification code/);
  await page.getByRole('textbox', { name: /code/i }).fill(extractCode(codeMessage));
  await getButton(page, 'Verify').click();
  await expect(page.getByText('Start with aisle 4.')).toBeVisible();

  await getButton(page, /^Work finished/).click();

  await expect(page.getByText(/^You marked this finished/)).toBeVisible();
  await inbox.waitForMessage(account.email, /finished/i);
  expect(await getActionItem(api, item.id)).toMatchObject({
    status: 'in_progress',
    workFinished: true,
  });
});
