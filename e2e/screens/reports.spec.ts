import { createReport } from '../../dev/api/reports';
import { CHANGEOVER_REPORT, PICKING_REPORT } from '../../dev/seed/reports';
import { FACILITATOR_LOGIN } from '../../dev/testLogins';
import { downloadPdf, signIn } from '../support/app';
import { getIdeaCard, getReportCard } from '../support/reports';
import { startDrag, swipeElement } from '../support/touch';
import { test } from './support/fixtures';
import { createLocators } from './support/locators';

test('report list and view', async ({ page, inspectScreen, saveDocument }) => {
  const { getButton, getTab, getText } = createLocators(page);
  await signIn(page, FACILITATOR_LOGIN);
  await inspectScreen('reports', getReportCard(page, PICKING_REPORT.title!));

  await getButton('Search reports').click();
  await page.getByRole('searchbox').fill('zebra');
  await inspectScreen('reports-search-empty', getText('No reports match'));
  await page.getByRole('searchbox').fill('bolts');
  await inspectScreen('reports-search', getReportCard(page, PICKING_REPORT.title!));

  await getReportCard(page, PICKING_REPORT.title!).click();
  await getTab('By section').click();
  await inspectScreen('report-view', getButton('Export PDF'));

  await getButton('Export PDF').click();
  await saveDocument('report.pdf', (await downloadPdf(page)).filePath);
});

test('report editor', async ({ page, inspectScreen }) => {
  const { getButton, getField, getHeading, getTab, getText } = createLocators(page);
  await signIn(page, FACILITATOR_LOGIN);
  await getReportCard(page, CHANGEOVER_REPORT.title!).click();
  const ideaCard = getIdeaCard(page, 'Stage the next die').first();
  await inspectScreen('editor-ideas', getField('New idea'));
  await inspectScreen('editor-dragging', getField('New idea'), {
    startGesture: () => startDrag(page, ideaCard),
  });

  await ideaCard.click();
  await inspectScreen('editor-idea-sheet', getHeading('Edit idea'));
  await getButton('Close').click();

  await getButton('Set a timer').click();
  await inspectScreen('editor-timer-sheet', getHeading('Timer'));
  await getButton('5 min').click();
  await getButton(/^Timer,/).click();
  await inspectScreen('editor-timer-running', getButton('Pause'));
  await getButton('Close').click();

  await getField('New idea').fill('- Label the hoses\n- Number the bolts\n- Swap the cart');
  await inspectScreen('editor-pasted-list', getButton(/^Add as 3 ideas/));

  await getTab(/^People/).click();
  await inspectScreen('editor-people', getField('Name'));
  await getText('Dev Rao').click();
  await inspectScreen('editor-person-sheet', getHeading('Edit person'));
  await getButton('Close').click();

  await getTab('Details').click();
  await inspectScreen('editor-details', getField('Title'));
  const deleteRow = getButton(/Delete report/);
  await inspectScreen('editor-details-end', deleteRow, { scrollTarget: deleteRow });
});

test('a new report, deletion and restoration', async ({ page, account, api, inspectScreen }) => {
  const { getAlert, getButton, getDialog, getField, getHeading, getTab, getText } =
    createLocators(page);
  const { title } = await createReport(api, { participants: { Ana: 'Red' }, sections: ['Layout'] });
  await signIn(page, account);
  await getButton('New report').click();
  await inspectScreen('editor-new', getField('Title'));
  await getTab(/^Ideas/).click();
  await inspectScreen('editor-no-people', getButton('Add people'));
  await getButton('Add people').click();
  await getButton('Copy from a report').click();
  await inspectScreen('editor-copy-sheet', getHeading('Copy people and sections'));
  await page.getByRole('dialog').getByText(title).click();
  await getTab('Details').click();
  await getButton('Edit section Layout').click();
  await inspectScreen('editor-section-sheet', getHeading('Edit section'));
  await getButton('Close').click();
  await getTab(/^Ideas/).click();
  await getButton('Mark complete').click();
  await inspectScreen('editor-no-ideas-toast', getAlert());
  await getButton('Back').click();

  await page.reload();
  await swipeElement(page, getReportCard(page, title), -150);
  await inspectScreen('reports-delete-dialog', getDialog());
  await getButton('Delete').click();
  await getButton('Recently deleted').click();
  await inspectScreen('recently-deleted', getText('30 days left'));
});
