import type { Page } from '@playwright/test';
import { format } from 'date-fns/format';

import { createActionItem } from '../dev/api/actionItems';
import { getData } from '../dev/api/client';
import quizScoring from '../test-cases/quiz-scoring.json';
import { blockApi, openTab, signIn } from './support/app';
import { expect, test } from './support/fixtures';

const SEVEN_CORRECT_ANSWERS = quizScoring.cases.find((row) => row.expectedScore === 7)!.answers;

const getAwardCard = (page: Page, title: string) =>
  page.getByRole('group', { name: new RegExp(`^${title}\\.`) });

async function takeQuiz(page: Page, answers: number[]) {
  await page.getByRole('button', { name: /^Quiz/ }).click();
  for (const optionIndex of answers) {
    await page.getByRole('radio').nth(optionIndex).click();
    await page.getByRole('button', { name: /^(Next|See results)$/ }).click();
  }
}

test('the first item in Done earns its award with today’s date', async ({ page, account, api }) => {
  await createActionItem(api, { title: 'Label the bins', status: 'in_review' });
  await signIn(page, account);
  await openTab(page, 'Board');
  await page.getByRole('tab', { name: /In Review/ }).click();
  await page.getByRole('button', { name: /^Label the bins/ }).click();

  await page.getByRole('button', { name: 'Move to Done' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Move to Done' }).click();

  await expect(page.getByRole('status', { name: 'Award earned: First done' })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await openTab(page, 'Awards');
  await expect(getAwardCard(page, 'First done')).toContainText(
    `Earned ${format(new Date(), 'd MMM')}`,
  );
  await expect(getAwardCard(page, 'Ten done')).toContainText('1/10');
});

test('a score of 7 earns the pass award and not the perfect one', async ({ page, account }) => {
  await signIn(page, account);
  await openTab(page, 'Learn');

  await takeQuiz(page, SEVEN_CORRECT_ANSWERS);

  await expect(page.getByRole('img', { name: 'Score 7 of 10' })).toBeVisible();
  await expect(page.getByText('Correct answer: Aim for quantity')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await openTab(page, 'Awards');
  await expect(getAwardCard(page, 'Quiz passed')).toContainText('Earned');
  await expect(getAwardCard(page, 'Perfect quiz')).toHaveAccessibleName(/Locked, 7 of 10/);
});

test('a quiz taken offline is scored at once and saved later', async ({
  page,
  account,
  api,
  backend,
}) => {
  await signIn(page, account);
  await openTab(page, 'Learn');
  const unblockApi = await blockApi(page, backend.apiUrl);

  await takeQuiz(page, quizScoring.answerKey);
  await expect(page.getByRole('img', { name: 'Score 10 of 10' })).toBeVisible();
  await unblockApi();
  await page.reload();

  await expect.poll(() => getData(api.GET('/quiz-attempts'))).toMatchObject([{ score: 10 }]);
});

test('an article that was read to its end is marked as finished', async ({ page, account }) => {
  await signIn(page, account);
  await openTab(page, 'Learn');
  await page.getByRole('button', { name: /What brainstorming is/ }).click();

  await page.getByRole('button', { name: /No idea is criticized/ }).click();
  await expect(page.getByRole('heading', { name: 'Criticism in disguise' })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('button', { name: /What brainstorming is/ })).toContainText(
    'Finished',
  );
});

test('an article is marked as finished on opening only if it fits the screen', async ({
  page,
  account,
}) => {
  const getArticleRow = (title: string) => page.getByRole('button', { name: title });
  await signIn(page, account);
  await openTab(page, 'Learn');

  await getArticleRow('Grouping ideas').click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.setViewportSize({ width: 390, height: 3000 });
  await getArticleRow('Framing the problem').click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(getArticleRow('Framing the problem')).toContainText('Finished');
  await expect(getArticleRow('Grouping ideas')).toContainText('min read');
});

test('the video plays after a failed load is retried', async ({ page, account }) => {
  await signIn(page, account);
  await openTab(page, 'Learn');
  await page.route(/\.mp4/, (route) => route.abort());
  await page.getByRole('button', { name: /Video tutorial/ }).click();
  await expect(page.getByText('Video unavailable offline')).toBeVisible();

  await page.unroute(/\.mp4/);
  await page.getByRole('button', { name: /Retry|Try again/ }).click();
  await page.getByRole('button', { name: /3\. Record every idea/ }).click();

  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(20);
});
