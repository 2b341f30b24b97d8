import { createUniqueEmail } from '../../dev/api/actionItems';
import { extractCode } from '../../dev/smtp/Inbox';
import { FACILITATOR_LOGIN } from '../../dev/testLogins';
import { openTab, signIn } from '../support/app';
import { test } from './support/fixtures';
import { createLocators } from './support/locators';
import { LONG_NAME } from './support/longContent';

test('sign-in, sign-up and password reset', async ({ page, account, inbox, inspectScreen }) => {
  const { getAlert, getButton, getField, getHeading, getText } = createLocators(page);
  await page.goto('/');
  await inspectScreen('sign-in', getHeading('Welcome back'));

  await getButton('Create an account').click();
  await getButton('Create account').click();
  await inspectScreen('sign-up-errors', getAlert());
  await getButton('Sign in').click();

  await getField('Email').fill(account.email);
  await getField('Password').fill('incorrect');
  await getButton('Sign in').click();
  await inspectScreen('sign-in-error', getAlert(), { scrollTarget: getAlert() });

  await getButton('Forgot password?').click();
  await inspectScreen('reset-email', getText('Step 1 of 3'));
  await getButton('Send code').click();
  await inspectScreen('reset-code', getText('Step 2 of 3'));
  const message = await inbox.waitForMessage(account.email, /reset/);
  await getField('8-digit code').fill(extractCode(message));
  await getButton('Continue').click();
  await inspectScreen('reset-password', getText('Step 3 of 3'));

  await page.setContent(message.html);
  await inspectScreen('email-code', page.locator('body'));
});

test('profile', async ({ page, inspectScreen }) => {
  const { getButton, getDialog, getField, getHeading } = createLocators(page);
  await signIn(page, FACILITATOR_LOGIN);
  await openTab(page, 'Profile');
  await inspectScreen('profile', getHeading('Profile'));

  await getButton('Edit name').click();
  await inspectScreen('profile-name-sheet', getHeading('Edit name'));
  await getButton('Close').click();

  const signOutRow = getButton(/Sign out/);
  await inspectScreen('profile-end', signOutRow, { scrollTarget: signOutRow });
  await signOutRow.click();
  await inspectScreen('profile-sign-out-dialog', getDialog());
  await getButton('Cancel').click();

  await getButton(/Change password/).click();
  await inspectScreen('change-password', getField('Current password'));
  await getButton('Back').click();

  await getButton(/Delete account/).click();
  await inspectScreen('delete-account', getButton('Delete my account'));
});

test('an unverified address and an expired session', async ({
  page,
  createAccount,
  inspectScreen,
}) => {
  const { getButton, getField, getHeading, getText } = createLocators(page);
  const email = createUniqueEmail('maximiliana.wolfeschlegelsteinhausen');
  const account = await createAccount({ displayName: LONG_NAME, email });
  await signIn(page, account);
  await openTab(page, 'Profile');
  await inspectScreen('profile-unverified-long', getHeading('Verify your email'));

  await openTab(page, 'Board');
  await getButton('Assigned to me').click();
  await inspectScreen('assigned-unverified', getHeading('Assigned to me'));
  await getButton('Send code').click();
  await inspectScreen('assigned-code', getField('8-digit code'));

  const body = { currentPassword: account.password, newPassword: 'copper kettle harbor' };
  await account.api.POST('/account/password', { body });
  await page.reload();
  await inspectScreen('sign-in-expired', getText('You were signed out'));
});
