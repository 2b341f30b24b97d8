import { expect, type Locator, type Page } from '@playwright/test';

import { STATUS_LABELS, type Status } from '@/domain/transitions';

export const getColumn = (page: Page, status: Status) => page.getByTestId(`column-${status}`);

export const getStatusTile = (page: Page, status: Status) =>
  page.getByRole('tab', { name: new RegExp(`^${STATUS_LABELS[status]},`) });

export const getCard = (scope: Page | Locator, title: string) =>
  scope.getByRole('button', { name: new RegExp(`^${title},`) });

export const getLiftedRow = (page: Page) => page.getByTestId('lifted-row');

/** Returns the titles in visual order, which differs from DOM order in a recycling list. */
export function getCardTitles(page: Page, status: Status) {
  return getColumn(page, status)
    .getByRole('button', { name: /, assigned to / })
    .evaluateAll((cards) =>
      cards
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((card) => card.ariaLabel!.split(',')[0]),
    );
}

export async function showColumn(page: Page, status: Status) {
  await getStatusTile(page, status).tap();
  await expect(getColumn(page, status)).toBeInViewport({ ratio: 1 });
}
