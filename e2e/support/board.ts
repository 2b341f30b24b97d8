import { expect, type Locator, type Page } from '@playwright/test';

import { STATUS_LABELS } from '@/domain/transitions';
import type { ActionItemStatus } from '@/types/api';

export const getColumn = (page: Page, status: ActionItemStatus) =>
  page.getByTestId(`column-${status}`);

export const getStatusTile = (page: Page, status: ActionItemStatus) =>
  page.getByRole('tab', { name: new RegExp(`^${STATUS_LABELS[status]},`) });

export const getCard = (scope: Page | Locator, title: string) =>
  scope.getByRole('button', { name: new RegExp(`^${title},`) });

export const getLiftedRow = (page: Page) => page.getByTestId('lifted-row');

/** Returns the titles in visual order, which differs from DOM order in a recycling list. */
export function getCardTitles(page: Page, status: ActionItemStatus) {
  return getColumn(page, status)
    .getByRole('button', { name: /, assigned to / })
    .evaluateAll((cards) =>
      cards
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((card) => card.ariaLabel!.split(',')[0]),
    );
}

export async function showColumn(page: Page, status: ActionItemStatus) {
  await getStatusTile(page, status).tap();
  await expect(getColumn(page, status)).toBeInViewport({ ratio: 1 });
}
