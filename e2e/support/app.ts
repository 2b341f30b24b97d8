import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { extractText } from 'unpdf';

type TabName = 'Reports' | 'Board' | 'Learn' | 'Awards' | 'Profile';

interface Credentials {
  email: string;
  password: string;
}

/** Opens the app and fills in its sign-in form. */
export async function fillSignInForm(page: Page, { email, password }: Credentials) {
  await page.goto('/');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
}

export async function signIn(page: Page, credentials: Credentials) {
  await fillSignInForm(page, credentials);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('tablist')).toBeVisible();
}

export async function openTab(page: Page, name: TabName) {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Sets the date in the open date picker. `date` is `YYYY-MM-DD`. */
export async function pickDate(page: Page, date: string) {
  const picker = page.locator('dialog');
  await picker.getByLabel('Date', { exact: true }).fill(date);
  await picker.getByRole('button', { name: 'Done' }).click();
}

/** Downloads the PDF from the open share sheet, then closes the sheet. */
export async function downloadPdf(page: Page) {
  const sheet = page.getByRole('dialog', { name: 'Share PDF' });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    sheet.getByRole('link', { name: 'Download PDF' }).click(),
  ]);
  const filePath = await download.path();
  const { totalPages, text } = await extractText(new Uint8Array(await readFile(filePath)));
  await sheet.getByRole('button', { name: 'Close' }).click();
  return {
    filePath,
    fileName: download.suggestedFilename(),
    pageCount: totalPages,
    text: text.join(' ').replace(/\s+/g, ' '),
  };
}

/** Fails every request to the API while the page itself can still load. Returns the undo. */
export async function blockApi(page: Page, apiUrl: string) {
  const pattern = `${apiUrl}/**`;
  await page.route(pattern, (route) => route.abort('connectionrefused'));
  return () => page.unroute(pattern);
}
