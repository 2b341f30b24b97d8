import { expect, type Locator, type Page } from '@playwright/test';

import type { ChapterId } from '@/content/tutorial';
import type { ActionItemStatus } from '@/types/api';

import { getCard, getColumn, getStatusTile } from '../../e2e/support/board';
import { startDrag } from '../../e2e/support/touch';

const TAP_PAUSE_MS = 650;
const READING_PAUSE_MS = 2000;
const KEY_DELAY_MS = 35;

const CHOSEN_IDEA = 'Put a photo on every bin';
const IDEAS_BY_NAME = {
  'Sara Novak': 'Move look-alike parts apart',
  'Jo Park': CHOSEN_IDEA,
  'Dev Rao': 'Scan again at packing',
};

/** The taps of each chapter, paced for a viewer. */
export function buildChapterActions(page: Page): Record<ChapterId, () => Promise<void>> {
  const pauseForReading = (): Promise<void> => page.waitForTimeout(READING_PAUSE_MS);
  const getTab = (name: string): Locator => page.getByRole('tab', { name });

  async function tapControl(target: Locator): Promise<void> {
    await target.tap();
    await page.waitForTimeout(TAP_PAUSE_MS);
  }

  const tapButton = (name: string): Promise<void> =>
    tapControl(page.getByRole('button', { name, exact: true }));

  async function typeText(fieldName: string, text: string): Promise<void> {
    const field = page.getByRole('textbox', { name: fieldName, exact: true });
    await field.clear();
    await field.pressSequentially(text, { delay: KEY_DELAY_MS });
  }

  async function dragCard(fromStatus: ActionItemStatus, toStatus: ActionItemStatus): Promise<void> {
    const drag = await startDrag(page, getCard(getColumn(page, fromStatus), CHOSEN_IDEA));
    await drag.moveTo(getStatusTile(page, toStatus));
    await page.waitForTimeout(TAP_PAUSE_MS);
    await drag.release();
    await page.waitForTimeout(TAP_PAUSE_MS);
    await tapControl(getStatusTile(page, toStatus));
  }

  return {
    async createReport() {
      await pauseForReading();
      await tapButton('New report');
      await typeText('Title', 'Fewer picking errors');
      await typeText(
        'Problem statement',
        'One order in 40 ships with a wrong item. How could we halve that?',
      );
      await pauseForReading();
    },
    async addPeople() {
      await tapControl(getTab('People'));
      for (const name of Object.keys(IDEAS_BY_NAME)) {
        await typeText('Name', name);
        await tapButton('Add person');
      }
      await pauseForReading();
    },
    async addIdeas() {
      await tapControl(getTab('Ideas'));
      for (const [name, idea] of Object.entries(IDEAS_BY_NAME)) {
        await tapControl(page.getByRole('radio', { name }));
        await typeText('New idea', idea);
        await tapButton('Add idea');
      }
      await pauseForReading();
    },
    async viewReport() {
      await pauseForReading();
      await tapButton('Mark complete');
      await pauseForReading();
      await pauseForReading();
      await tapControl(getTab('By person'));
      await pauseForReading();
    },
    async addActionItem() {
      await tapButton(`Turn into an action item: ${CHOSEN_IDEA}`);
      await pauseForReading();
      await typeText('Assignees', 'Jo Park <jo@example.com>');
      await pauseForReading();
      await tapButton('Save');
      await pauseForReading();
    },
    async startWork() {
      await tapButton('Back');
      await tapControl(getTab('Board'));
      await tapControl(getCard(getColumn(page, 'todo'), CHOSEN_IDEA));
      await tapButton('Mark acknowledged');
      await tapButton('Back');
      await dragCard('todo', 'in_progress');
    },
    async reviewWork() {
      await pauseForReading();
      await dragCard('in_progress', 'in_review');
      await tapControl(getCard(getColumn(page, 'in_review'), CHOSEN_IDEA));
      await pauseForReading();
    },
    async finishWork() {
      await tapButton('Move to Done');
      await tapControl(page.getByRole('alertdialog').getByRole('button', { name: 'Move to Done' }));
      await expect(page.getByText('Award earned')).toBeVisible();
      await pauseForReading();
      await tapButton('Back');
      await tapControl(getTab('Awards'));
      await pauseForReading();
    },
  };
}
