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
  const pause = (): Promise<void> => page.waitForTimeout(READING_PAUSE_MS);
  const getTab = (name: string): Locator => page.getByRole('tab', { name });

  async function tap(target: Locator): Promise<void> {
    await target.tap();
    await page.waitForTimeout(TAP_PAUSE_MS);
  }

  const tapButton = (name: string): Promise<void> =>
    tap(page.getByRole('button', { name, exact: true }));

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
    await tap(getStatusTile(page, toStatus));
  }

  return {
    async createReport() {
      await pause();
      await tapButton('New report');
      await typeText('Title', 'Fewer picking errors');
      await typeText(
        'Problem statement',
        'One order in 40 ships with a wrong item. How could we halve that?',
      );
      await pause();
    },
    async addPeople() {
      await tap(getTab('People'));
      for (const name of Object.keys(IDEAS_BY_NAME)) {
        await typeText('Name', name);
        await tapButton('Add person');
      }
      await pause();
    },
    async addIdeas() {
      await tap(getTab('Ideas'));
      for (const [name, idea] of Object.entries(IDEAS_BY_NAME)) {
        await tap(page.getByRole('radio', { name }));
        await typeText('New idea', idea);
        await tapButton('Add idea');
      }
      await pause();
    },
    async viewReport() {
      await pause();
      await tapButton('Mark complete');
      await pause();
      await pause();
      await tap(getTab('By person'));
      await pause();
    },
    async addActionItem() {
      await tapButton(`Turn into an action item: ${CHOSEN_IDEA}`);
      await pause();
      await typeText('Assignees', 'Jo Park <jo@example.com>,');
      await pause();
      await tapButton('Save');
      await pause();
    },
    async startWork() {
      await tapButton('Back');
      await tap(getTab('Board'));
      await tap(getCard(getColumn(page, 'todo'), CHOSEN_IDEA));
      await tapButton('Mark acknowledged');
      await tapButton('Back');
      await dragCard('todo', 'in_progress');
    },
    async reviewWork() {
      await pause();
      await dragCard('in_progress', 'in_review');
      await tap(getCard(getColumn(page, 'in_review'), CHOSEN_IDEA));
      await pause();
    },
    async finishWork() {
      await tapButton('Move to Done');
      await tap(page.getByRole('alertdialog').getByRole('button', { name: 'Move to Done' }));
      await expect(page.getByText('Award earned')).toBeVisible();
      await pause();
      await tapButton('Back');
      await tap(getTab('Awards'));
      await pause();
    },
  };
}
