import type { Page } from '@playwright/test';

import { createUniqueEmail } from '../dev/api/actionItems';
import { getData } from '../dev/api/client';
import { createReport } from '../dev/api/reports';
import { extractCode } from '../dev/smtp/Inbox';
import { blockApi, openTab, signIn } from './support/app';
import { getButton, getField } from './support/controls';
import { expect, test } from './support/fixtures';

const NEW_PASSWORD = 'copper kettle harbor';

const pressButton = (page: Page, name: string) => getButton(page, name).click();
const readStorage = (page: Page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

async function expectSignInScreen(page: Page) {
  await expect(page.getByRole('heading', { name: 'Welcome back' })).toBeVisible();
}

test('signs up after correcting refused input, then verifies the address', async ({
  page,
  account,
  inbox,
}) => {
  const email = createUniqueEmail('lena');
  await page.goto('/');
  await pressButton(page, 'Create an account');
  await getField(page, 'Your name').fill('Lena Koch');
  await getField(page, 'Email').fill(account.email);
  await getField(page, 'Password').fill('Password123');
  await pressButton(page, 'Create account');
  await expect(page.getByRole('alert')).toContainText('too easy to guess');

  await getField(page, 'Password').fill(NEW_PASSWORD);
  await pressButton(page, 'Create account');
  await expect(page.getByRole('alert')).toContainText('already exists');

  await getField(page, 'Email').fill(` ${email.toUpperCase()} `);
  await pressButton(page, 'Create account');
  await openTab(page, 'Profile');
  await pressButton(page, 'Send code');
  const code = extractCode(await inbox.waitForMessage(email, /verification/));
  await getField(page, '8-digit code').fill(`${code.slice(0, 4)} ${code.slice(4)}`);
  await pressButton(page, 'Verify');

  await expect(page.getByText('Verified', { exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Verify your email' })).toBeHidden();
});

test('resets a forgotten password with an emailed code', async ({ page, account, inbox }) => {
  await page.goto('/');
  await getField(page, 'Email').fill(account.email);
  await getField(page, 'Password').fill('incorrect');
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText('don’t match');

  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  const code = extractCode(await inbox.waitForMessage(account.email, /reset/));
  await getField(page, '8-digit code').fill(code === '11111111' ? '22222222' : '11111111');
  await pressButton(page, 'Continue');
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();

  await getField(page, '8-digit code').fill(code);
  await pressButton(page, 'Continue');
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await pressButton(page, 'Save and sign in');

  await expect(page.getByRole('tab', { name: 'Reports' })).toBeVisible();
  await expect(account.api.GET('/account')).rejects.toThrow('invalid_token');
});

test.describe('in Asia/Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('keeps offline profile edits across a restart, then sends them', async ({
    page,
    account,
    api,
    backend,
  }) => {
    await signIn(page, account);
    const unblockApi = await blockApi(page, backend.apiUrl);
    await openTab(page, 'Profile');
    await page.getByRole('tab', { name: 'Dark' }).click();
    await page.getByRole('radio', { name: 'Purple' }).click();
    await page.getByRole('switch', { name: 'Due date reminders' }).click();
    await pressButton(page, 'Edit name');
    await getField(page, 'Your name').fill('Maya Ortiz-Lee');
    await pressButton(page, 'Save');
    await expect(page.getByText('Offline · 3 waiting').last()).toBeVisible();

    await unblockApi();
    await page.reload();
    await openTab(page, 'Profile');

    await expect(page.getByText('Maya Ortiz-Lee')).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Dark', selected: true })).toBeVisible();
    await expect
      .poll(() => getData(api.GET('/account')))
      .toMatchObject({
        displayName: 'Maya Ortiz-Lee',
        defaultColor: '#7C3AED',
        remindersEnabled: true,
        timeZone: 'Asia/Tokyo',
      });
  });
});

test('a password change signs out the other device', async ({ page, account, createDevice }) => {
  const otherDevice = await createDevice();
  await signIn(otherDevice, account);
  await signIn(page, account);
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: /Change password/ }).click();
  await getField(page, 'Current password').fill(account.password);
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await pressButton(page, 'Save password');
  await expect(page.getByText('Password changed')).toBeVisible();

  await otherDevice.reload();

  await expect(otherDevice.getByText(/You were signed out/)).toBeVisible();
  await expect(getField(otherDevice, 'Email')).toHaveValue(account.email);
  await signIn(otherDevice, { email: account.email, password: NEW_PASSWORD });
});

test('sign-out warns of unsent changes, then removes the data from the device', async ({
  page,
  account,
  api,
  backend,
}) => {
  await createReport(api, { title: 'Fewer picking errors' });
  await signIn(page, account);
  await expect.poll(() => readStorage(page)).toContain('Fewer picking errors');
  await blockApi(page, backend.apiUrl);
  await openTab(page, 'Profile');
  await page.getByRole('radio', { name: 'Green' }).click();
  await page.getByRole('radio', { name: 'Teal' }).click();

  await page.getByRole('button', { name: /Sign out/ }).click();
  await expect(page.getByRole('alertdialog')).toContainText('2 unsent changes will be lost');
  await pressButton(page, 'Sign out anyway');

  await expectSignInScreen(page);
  await expect.poll(() => readStorage(page)).not.toMatch(/Fewer picking errors|@example\.com/);
});

test('deletes the account only with its password', async ({ page, account, api }) => {
  await signIn(page, account);
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: /Delete account/ }).click();
  await getField(page, 'Password').fill('incorrect');
  await pressButton(page, 'Delete my account');
  await expect(page.getByRole('alert')).toContainText('That password is incorrect.');

  await getField(page, 'Password').fill(account.password);
  await pressButton(page, 'Delete my account');

  await expectSignInScreen(page);
  await expect(api.GET('/account')).rejects.toThrow('invalid_token');
});
