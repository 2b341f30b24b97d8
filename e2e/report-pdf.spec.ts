import type { Page } from '@playwright/test';

import { createReport, getReport } from '../dev/api/reports';
import { blockApi, downloadPdf, pickDate, signIn } from './support/app';
import { expect, test } from './support/fixtures';
import { getReportCard } from './support/reports';

async function exportPdf(page: Page) {
  await page.getByRole('button', { name: 'Export PDF' }).click();
  return downloadPdf(page);
}

async function setTimeZone(page: Page, timezoneId: string) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setTimezoneOverride', { timezoneId });
}

test('mixed scripts and markup print as text, without the server', async ({
  page,
  account,
  api,
  backend,
}) => {
  const report = await createReport(api, {
    title: 'Line 3/4: why?',
    sessionDate: '2027-03-01',
    participants: { Ana: 'Red' },
    ideas: ['Öl → prüfen', '检查皮带 🔧', 'فحص الحزام 3', 'gap <b>2</b> & 5'].map((text) => [
      'Ana',
      text,
    ]),
    isComplete: true,
  });
  await signIn(page, account);
  await getReportCard(page, report.title).click();
  await blockApi(page, backend.apiUrl);

  const pdf = await exportPdf(page);

  expect(pdf.fileName).toBe('Line 3 4 why 2027-03-01.pdf');
  // Chinese, Arabic and emoji glyphs depend on the machine's fonts, so only their cards are counted.
  for (const text of ['Line 3/4: why?', 'Öl → prüfen', 'gap <b>2</b> & 5']) {
    expect(pdf.text).toContain(text);
  }
  expect(pdf.text.match(/Ana #\d/g)).toHaveLength(4);
});

test('500 ideas of 500 characters all print whole', async ({ page, account, api }) => {
  const texts = Array.from(
    { length: 500 },
    (_, index) => `Start${index} `.padEnd(490, 'move the cart ') + `End${index}`.padStart(10, '-'),
  );
  const report = await createReport(api, {
    participants: { Ana: 'Red' },
    ideas: texts.map((text) => ['Ana', text]),
    isComplete: true,
  });
  await signIn(page, account);
  await getReportCard(page, report.title).click();

  const printedText = (await exportPdf(page)).text.replaceAll(' ', '');

  expect(texts.filter((text) => !printedText.includes(text.replaceAll(' ', '')))).toEqual([]);
});

test('a date picked just after midnight in India prints as that day in California', async ({
  page,
  account,
  api,
  createDevice,
}) => {
  const report = await createReport(api, {
    sessionDate: '2027-01-15',
    participants: { Ana: 'Red' },
    ideas: [['Ana', 'Weigh each box']],
  });
  await setTimeZone(page, 'Asia/Kolkata');
  await page.clock.setSystemTime('2027-03-01T00:30:00+05:30');
  await signIn(page, account);
  await getReportCard(page, report.title).click();
  await page.getByRole('tab', { name: 'Details' }).click();
  await page.getByRole('button', { name: /^Date/ }).click();
  await pickDate(page, '2027-03-01');
  await expect.poll(async () => (await getReport(api, report.id)).sessionDate).toBe('2027-03-01');

  const otherPage = await createDevice();
  await setTimeZone(otherPage, 'America/Los_Angeles');
  await otherPage.clock.setSystemTime('2027-02-28T11:00:00-08:00');
  await signIn(otherPage, account);
  await otherPage.getByRole('button', { name: /, 1 Mar$/ }).click();
  await otherPage.getByRole('button', { name: 'Mark complete' }).click();
  const pdf = await exportPdf(otherPage);

  expect(pdf.text).toContain('1 March 2027');
});

test('a report of one idea prints on one page', async ({ page, account, api }) => {
  const report = await createReport(api, {
    participants: { Ana: 'Red' },
    ideas: [['Ana', 'Weigh each box']],
    isComplete: true,
  });
  await signIn(page, account);
  await getReportCard(page, report.title).click();

  expect((await exportPdf(page)).pageCount).toBe(1);
});
