import quizScoring from '../../test-cases/quiz-scoring.json';
import { FACILITATOR_LOGIN } from '../../dev/testLogins';
import { openTab, signIn } from '../support/app';
import { expect, test } from './support/fixtures';
import { createLocators } from './support/locators';

const PASSING_ANSWERS = quizScoring.cases.find((row) => row.expectedScore === 7)!.answers;

test('articles, tips, video and awards', async ({ page, inspectScreen }) => {
  const { getButton, getHeading, getText } = createLocators(page);
  await signIn(page, FACILITATOR_LOGIN);
  await openTab(page, 'Learn');
  await inspectScreen('learn', getText('Best score'));

  await getButton(/All tips/).click();
  await inspectScreen('tips', getHeading('Sensei tips'));
  await getButton('Back').click();

  await getButton(/What brainstorming is/).click();
  await inspectScreen('article', getHeading('What brainstorming is'));
  const nextHeading = getHeading(/^Next$/i);
  await inspectScreen('article-end', nextHeading, { scrollTarget: nextHeading });
  await getButton('Back').click();

  await page.route(/\.mp4/, (route) => route.abort());
  await getButton(/Video tutorial/).click();
  await inspectScreen('video-error', getText('Video unavailable offline'));
  await page.unroute(/\.mp4/);
  await getButton('Try again').click();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await inspectScreen('video', page.locator('video'));
  await getButton('Back').click();

  await openTab(page, 'Awards');
  await inspectScreen('awards', getText('Perfect quiz'));
});

test('quiz and award celebration', async ({ page, account, inspectScreen }) => {
  const { getButton, getText } = createLocators(page);
  await signIn(page, account);
  await openTab(page, 'Awards');
  await inspectScreen('awards-locked', getText('0 of 6'));

  await openTab(page, 'Learn');
  await getButton(/^Quiz/).click();
  for (const [questionIndex, optionIndex] of PASSING_ANSWERS.entries()) {
    await page.getByRole('radio').nth(optionIndex).click();
    if (questionIndex === 1) await inspectScreen('quiz', getText('Question 2 of 10'));
    await getButton(/^(Next|See results)$/).click();
  }
  await inspectScreen('quiz-result-celebration', getText('Award earned'));
  const wrongAnswer = getText('You chose');
  await inspectScreen('quiz-result-answers', wrongAnswer, { scrollTarget: wrongAnswer });
});
