import { createActionItem, getActionItem } from '../dev/api/actionItems';
import { createReport, getReport } from '../dev/api/reports';
import { blockApi, downloadPdf, signIn } from './support/app';
import { expect, test } from './support/fixtures';
import { addIdea, getIdeaCard, getReportCard } from './support/reports';
import { dragTo, swipeElement } from './support/touch';

const RED = 'rgb(220, 38, 38)';
const BLUE = 'rgb(37, 99, 235)';

test('a first report goes from the empty list to a PDF', async ({ page, account }) => {
  const ideas = [
    { name: 'A', text: 'Label the bins', color: RED },
    { name: 'A', text: 'Move the scanner', color: RED },
    { name: 'B', text: 'Weigh each box', color: BLUE },
    { name: 'B', text: 'Pair new pickers', color: BLUE },
  ];
  await signIn(page, account);

  await test.step('a new account sees the empty message and the create button', async () => {
    await expect(page.getByText('No reports yet – start your first brainstorm')).toBeVisible();
    await page.getByRole('button', { name: 'New report' }).click();
  });

  await test.step('the facilitator enters the details, people and ideas', async () => {
    await page.getByRole('textbox', { name: 'Title' }).fill('Fewer picking errors');
    await page.getByRole('textbox', { name: 'Problem statement' }).fill('One order in 40 is off.');
    await page.getByRole('tab', { name: /^People/ }).click();
    await page.getByRole('textbox', { name: 'Name' }).fill('A, B');
    await page.getByRole('button', { name: 'Add person' }).click();
    await page.getByRole('button', { name: 'Next: collect ideas' }).click();
    for (const { name, text } of ideas) await addIdea(page, name, text);
  });

  await test.step('the editor shows the banner and no way to judge an idea', async () => {
    await expect(page.getByText('No idea is criticized')).toBeInViewport();
    await getIdeaCard(page, 'Label the bins').click();
    await expect(page.getByRole('heading', { name: 'Edit idea' })).toBeVisible();
    const name = /\b(rate|rating|vote|like|score|comment|criticize)/i;
    await expect(page.getByLabel(name).or(page.getByRole('button', { name }))).toHaveCount(0);
    await page.getByRole('button', { name: 'Done' }).click();
  });

  await test.step('the view shows each idea in its color, and the legend', async () => {
    await page.getByRole('button', { name: 'Mark complete' }).click();
    const legendEntries = page.getByRole('list', { name: 'Legend' }).getByRole('listitem');
    await expect(legendEntries).toHaveText([/^A/, /^B/]);
    await expect(page.getByRole('textbox', { name: 'New idea' })).toBeHidden();
    for (const { text, color } of ideas) {
      const avatar = getIdeaCard(page, text).locator('[aria-hidden]').first();
      await expect(avatar).toHaveCSS('background-color', color);
    }
  });

  await test.step('the PDF holds the title, the problem and every idea', async () => {
    await page.getByRole('button', { name: 'Export PDF' }).click();
    const pdf = await downloadPdf(page);
    expect(pdf.text).toContain('Fewer picking errors');
    expect(pdf.text).toContain('One order in 40 is off.');
    for (const { name, text } of ideas) expect(pdf.text).toContain(`${text} ${name}`);
  });
});

test('offline ideas and half-typed text survive a restart', async ({
  page,
  account,
  api,
  backend,
}) => {
  const report = await createReport(api, { participants: { Ana: 'Red', Ben: 'Blue' } });
  const field = page.getByRole('textbox', { name: 'New idea' });
  await signIn(page, account);
  await getReportCard(page, report.title).click();
  const unblockApi = await blockApi(page, backend.apiUrl);

  await addIdea(page, 'Ben', 'Weigh each box');
  await field.fill('Half a thou');
  await page.reload();
  await getReportCard(page, report.title).click();

  await expect(getIdeaCard(page, 'Weigh each box')).toBeVisible();
  await expect(field).toHaveValue('Half a thou');
  await expect(page.getByRole('radio', { name: 'Ben' })).toBeChecked();

  await unblockApi();
  await field.fill('Half a thought');
  await field.press('Enter');
  await expect(field).toBeFocused();
  await expect
    .poll(async () => (await getReport(api, report.id)).ideas.map(({ text }) => text))
    .toEqual(['Weigh each box', 'Half a thought']);
});

test('a new idea scrolls into view in a long, virtualized list', async ({ page, account, api }) => {
  const report = await createReport(api, {
    participants: { Ana: 'Red' },
    // Taller rows come last, so the list's estimate of its own height is too low.
    ideas: Array.from({ length: 80 }, (_, index) => [
      'Ana',
      'Earlier idea. '.repeat(1 + index / 4),
    ]),
  });
  await signIn(page, account);
  await getReportCard(page, report.title).click();

  await addIdea(page, 'Ana', 'The newest idea');

  await expect(getIdeaCard(page, 'The newest idea')).toBeInViewport({ ratio: 0.9 });
  expect(await page.getByTestId('idea-card').count()).toBeLessThan(40);
});

test('dragging an idea saves its new order', async ({ page, account, api }) => {
  const report = await createReport(api, {
    participants: { Ana: 'Red' },
    ideas: ['First', 'Second', 'Third'].map((text) => ['Ana', text]),
  });
  await signIn(page, account);
  await getReportCard(page, report.title).click();

  await dragTo(page, getIdeaCard(page, 'Third'), getIdeaCard(page, 'First').first());

  await expect
    .poll(async () => (await getReport(api, report.id)).ideas.map(({ text }) => text))
    .toEqual(['Third', 'First', 'Second']);
  await expect(page.getByRole('heading', { name: 'Edit idea' })).toBeHidden();
});

test('a swiped report is deleted after confirmation, and can be restored', async ({
  page,
  account,
  api,
}) => {
  const report = await createReport(api);
  const item = await createActionItem(api, { reportId: report.id });
  const card = getReportCard(page, report.title);
  await signIn(page, account);

  await swipeElement(page, card, -150);
  await page.getByRole('alertdialog').getByRole('button', { name: 'Cancel' }).click();
  await swipeElement(page, card, -150);
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(card).toBeHidden();
  await expect.poll(async () => (await getActionItem(api, item.id)).reportId).toBeNull();

  await page.getByRole('button', { name: 'Recently deleted' }).click();
  await page.getByRole('button', { name: `Restore ${report.title}` }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(card).toBeVisible();
});

test('an idea found by search becomes an action item', async ({ page, account, api }) => {
  await createReport(api, { title: 'A safer dock' });
  const report = await createReport(api, {
    participants: { Ana: 'Red' },
    ideas: [['Ana', 'Weigh each box']],
    isComplete: true,
  });
  await signIn(page, account);

  await page.getByRole('button', { name: 'Search reports' }).click();
  await page.getByRole('searchbox').fill(' WEIGH ');
  await expect(getReportCard(page, 'A safer dock')).toBeHidden();
  await getReportCard(page, report.title).click();
  await page.getByRole('button', { name: 'Turn into an action item: Weigh each box' }).click();

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Weigh each box');
});
