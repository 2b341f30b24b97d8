import { expect, type Page } from '@playwright/test';

export const getReportCard = (page: Page, title: string) =>
  page.getByRole('button', { name: `${title}, ` });

export const getIdeaCard = (page: Page, text: string) =>
  page.getByTestId('idea-card').filter({ hasText: text, visible: true });

export async function addIdea(page: Page, participantName: string, text: string) {
  const field = page.getByRole('textbox', { name: 'New idea' });
  await page.getByRole('radio', { name: participantName, exact: true }).click();
  await field.fill(text);
  await page.getByRole('button', { name: 'Add idea' }).click();
  await expect(field).toBeEmpty();
}
