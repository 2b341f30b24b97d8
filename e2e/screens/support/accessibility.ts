import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '@/theme/layout';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

// The preview keeps visited tabs, and a sheet under a dialog, in the page. A phone hides both.
const HIDDEN_SELECTOR = '[aria-hidden="true"], [aria-modal="true"]:not([role])';

// A link inside a sentence is exempt, and a switch has the size that the platform gives it.
const CONTROL_SELECTOR = [
  'a:not(p a), button, select, textarea, input:not([role="switch"])',
  '[role="button"], [role="checkbox"], [role="radio"], [role="tab"]',
].join(', ');

function createAxe(page: Page) {
  // Legacy mode opens no second page, which only cross-origin frames need.
  return new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .exclude(HIDDEN_SELECTOR);
}

async function findAxeViolations(axe: AxeBuilder) {
  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function findSmallTargets(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], { hiddenSelector, minSize }) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest(hiddenSelector))
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(
          ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
            `target-size: "${ariaLabel ?? textContent}" is ${offsetWidth}x${offsetHeight}`,
        ),
    { hiddenSelector: HIDDEN_SELECTOR, minSize: MIN_TOUCH_SIZE },
  );
}

/** Only colors differ between the schemes, so the dark one is checked for contrast alone. */
export async function findAccessibilityViolations(page: Page, colorScheme: 'light' | 'dark') {
  if (colorScheme === 'dark') return findAxeViolations(createAxe(page).withRules('color-contrast'));
  return [
    ...(await findAxeViolations(createAxe(page).withTags(WCAG_TAGS))),
    ...(await findSmallTargets(page)),
  ];
}
