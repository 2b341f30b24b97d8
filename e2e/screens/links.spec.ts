import { createActionItem, createUniqueEmail } from '../../dev/api/actionItems';
import { createReport } from '../../dev/api/reports';
import { extractLink } from '../../dev/smtp/Inbox';
import { signIn } from '../support/app';
import { getReportCard } from '../support/reports';
import { test } from './support/fixtures';
import { createLocators } from './support/locators';

test('link sheets and their public pages', async ({ page, account, api, inspectScreen }) => {
  const { getButton, getDialog, getField, getHeading, getTab, getText } = createLocators(page);
  const getLinkUrl = () => getText(/^http.*\/links\//).innerText();
  const { title } = await createReport(api, {
    problem: 'One order in 40 ships with a wrong item. How could we halve that?',
    sections: ['Layout', 'Checks'],
    participants: { 'Sara Novak': 'Purple', 'Jo Park': 'Teal', 'Dev Rao': 'Amber' },
    ideas: [
      ['Sara Novak', 'Move look-alike parts two aisles apart', 'Layout'],
      ['Jo Park', 'A photo of the part on every bin', 'Layout'],
      ['Dev Rao', 'Scan again at packing', 'Checks'],
    ],
  });
  await signIn(page, account);
  await getReportCard(page, title).click();
  await getButton(/^Ideas from any phone/).click();
  await inspectScreen('contribution-sheet-off', getButton('Show QR code'));
  await getButton('Show QR code').click();
  await inspectScreen('contribution-sheet', getButton('Copy link'));
  const contributionUrl = await getLinkUrl();
  await getButton('Close').click();

  await getTab('Details').click();
  await getButton(/View and export/).click();
  await getButton('Share a link').click();
  await inspectScreen('share-sheet-off', getButton('Create link'));
  await getButton('Create link').click();
  await inspectScreen('share-sheet', getButton('Copy link'));
  const shareUrl = await getLinkUrl();
  await getButton('Stop sharing').click();
  await inspectScreen('share-revoke-dialog', getDialog());

  await page.goto(shareUrl);
  await inspectScreen('page-shared-report', getHeading(title));

  await page.goto(contributionUrl);
  await inspectScreen('page-contribution-names', getText('Pick your name'));
  await page.getByRole('link', { name: 'Jo Park' }).click();
  await getField('Your idea').fill('Weigh each box');
  await getButton('Add idea').click();
  await inspectScreen('page-contribution', getText('Idea added'));

  await page.goto(`${contributionUrl}0`);
  await inspectScreen('page-invalid-link', getHeading());
});

test('emails and the assignee page', async ({ page, account, api, inbox, inspectScreen }) => {
  const { getButton, getText } = createLocators(page);
  const email = createUniqueEmail('sara');
  const item = await createActionItem(api, {
    title: 'Put a photo on every bin in aisle 4',
    description: 'Photograph each part on a white sheet, next to a ruler.',
    dueDate: '2030-03-01',
    assignees: [{ email, name: 'Sara Novak' }],
    isAcknowledged: true,
  });
  const params = { path: { action_item_id: item.id } };

  async function inspectEmail(name: string, recipient: string, subject: RegExp) {
    const message = await inbox.waitForMessage(recipient, subject);
    // The public pages' content security policy would block the email's inline styles.
    await page.goto('about:blank');
    await page.setContent(message.html);
    await inspectScreen(`email-${name}`, page.locator('body'));
    return message;
  }

  const assigneeUrl = extractLink(await inspectEmail('assigned', email, /./));
  await api.POST('/action-items/{action_item_id}/reminders', { params });
  await inspectEmail('reminder', email, /^Reminder/);

  await page.goto(assigneeUrl);
  await inspectScreen('page-assignee', getButton('Work finished'));
  await getButton('Work finished').click();
  await inspectEmail('work-finished', account.email, /finished/);

  for (const body of [
    { toStatus: 'in_progress' },
    { toStatus: 'in_review' },
    { toStatus: 'in_progress', comment: 'Bins 14 and 15 still have no photo.' },
  ] as const) {
    await api.POST('/action-items/{action_item_id}/moves', { params, body });
  }
  await inspectEmail('sent-back', email, /sent back/i);
  await page.goto(assigneeUrl);
  await inspectScreen('page-assignee-sent-back', getText('Sent back to you'));
});
