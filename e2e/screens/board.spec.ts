import { ASSIGNEE_LOGIN, FACILITATOR_LOGIN } from '../../dev/testLogins';
import { openTab, signIn } from '../support/app';
import { getCard, getColumn, getStatusTile, showColumn } from '../support/board';
import { dragTo, startDrag } from '../support/touch';
import { test } from './support/fixtures';
import { createLocators } from './support/locators';

test('board', async ({ page, inspectScreen }) => {
  const { getAlert, getButton, getHeading, getText } = createLocators(page);
  await signIn(page, FACILITATOR_LOGIN);
  await openTab(page, 'Board');
  const card = getCard(getColumn(page, 'todo'), 'Put a photo on every bin in aisle 4');
  await inspectScreen('board', card);
  await inspectScreen('board-dragging', card, {
    async startGesture() {
      const drag = await startDrag(page, card);
      await drag.moveTo(getStatusTile(page, 'in_progress'));
      return drag;
    },
  });

  await dragTo(page, card, getStatusTile(page, 'done'));
  await inspectScreen('board-refused-toast', getAlert());
  await getButton('Dismiss').click();

  await showColumn(page, 'in_progress');
  await inspectScreen('board-in-progress', getText('Film one changeover'));
  await showColumn(page, 'done');
  await inspectScreen('board-done', getText('Set up the near-miss box'));

  await getButton(/^Filter:/).click();
  await inspectScreen('board-filter-sheet', getHeading('Filter the board'));
  await page.getByRole('radio', { name: 'A safer loading dock' }).click();
  await showColumn(page, 'todo');
  await inspectScreen('board-empty-column', getButton('Filter: A safer loading dock'));

  await getButton('Search').click();
  await page.getByRole('searchbox').fill('zebra');
  await inspectScreen('board-search-empty', getText('No action items match'));
});

test('action item detail', async ({ page, inspectScreen }) => {
  const { getButton, getDialog, getField } = createLocators(page);
  await signIn(page, FACILITATOR_LOGIN);
  await openTab(page, 'Board');
  await getCard(page, 'Order quick-release clamps').click();
  await inspectScreen('item-email-failed', getButton('Mark acknowledged'));
  await getButton('Delete').click();
  await inspectScreen('item-delete-dialog', getDialog());
  await getButton('Cancel').click();
  await getButton('Back').click();

  await showColumn(page, 'in_review');
  await getCard(page, 'Move look-alike parts two aisles apart').click();
  await inspectScreen('item-in-review', getButton('Send back'));
  await getButton('Move to Done').click();
  await inspectScreen('item-done-dialog', getDialog());
  await getButton('Cancel').click();
  await getButton('Send back').click();
  await inspectScreen('item-send-back-sheet', getField('What needs to change?'));
});

test('action item form', async ({ page, inspectScreen }) => {
  const { getAlert, getButton, getDialog, getField, getHeading } = createLocators(page);
  await signIn(page, FACILITATOR_LOGIN);
  await openTab(page, 'Board');
  await getButton('New action item').click();
  await getButton('Save').click();
  await inspectScreen('item-form-errors', getAlert());

  await getField('Title').fill('Label the bins in aisle 4');
  await getField('Assignees').fill('Jo Park <jo.park@example.com>, qa@example.com,');
  await inspectScreen('item-form', getButton('Remove qa@example.com'));
  await getButton('Add a name for qa@example.com').click();
  await inspectScreen('item-form-name-sheet', getHeading('Assignee’s name'));
  await getButton('Close').click();
  await getButton(/^Linked report/).click();
  await inspectScreen('item-form-report-sheet', getHeading('Linked report'));
  await getButton('Close').click();
  await getButton('Back').click();
  await inspectScreen('item-form-discard-dialog', getDialog());
});

test('assigned to me', async ({ page, inspectScreen }) => {
  const { getButton } = createLocators(page);
  await signIn(page, ASSIGNEE_LOGIN);
  await openTab(page, 'Board');
  await getButton(/^Assigned to me/).click();
  await inspectScreen('assigned', getButton(/^Work finished/));
});
