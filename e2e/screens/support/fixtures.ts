import type { Locator, Page } from '@playwright/test';
import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';

import { seedAccounts } from '../../../dev/seed/seed';
import { test as baseTest, expect } from '../../support/fixtures';
import { findAccessibilityViolations } from './accessibility';
import { suppressLongTimers, waitForStableLayout } from './stability';

const COLOR_SCHEMES = ['light', 'dark'] as const;

interface Viewport {
  width: number;
  height: number;
}

export interface ScreenOptions {
  viewports: Viewport[];
  /** When set, each state is saved there as pictures instead of being checked for accessibility. */
  screenshotDirectory: string | undefined;
}

interface InspectOptions {
  /** Scrolled into view at each viewport size. */
  scrollTarget?: Locator;
  /** Starts a gesture at each viewport size, because a resize would invalidate its coordinates. */
  startGesture?: () => Promise<{ cancel: () => Promise<void> }>;
}

interface ScreenFixtures {
  /** Waits for `expectedElement`, then inspects its page in each viewport and color scheme. */
  inspectScreen: (
    name: string,
    expectedElement: Locator,
    options?: InspectOptions,
  ) => Promise<void>;
  /** Copies a file next to the screenshots. */
  saveDocument: (fileName: string, sourcePath: string) => Promise<void>;
}

export const test = baseTest.extend<ScreenOptions & ScreenFixtures, { seedData: void }>({
  viewports: [[{ width: 390, height: 844 }], { option: true }],
  screenshotDirectory: [undefined, { option: true }],
  contextOptions: { reducedMotion: 'reduce' },

  // The tests of a worker share the test logins, so they must not change that data on the server.
  seedData: [
    async ({ backend }, provide) => {
      await seedAccounts(backend);
      await provide();
    },
    { scope: 'worker', auto: true, timeout: 180_000 },
  ],

  page: async ({ page }, provide) => {
    await suppressLongTimers(page);
    await provide(page);
  },

  inspectScreen: async ({ viewports, screenshotDirectory }, provide) => {
    async function inspectColorSchemes(page: Page, name: string, width: number) {
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await waitForStableLayout(page);
        if (screenshotDirectory) {
          const variant = `${width}-${colorScheme}`;
          await page.screenshot({ path: path.join(screenshotDirectory, variant, `${name}.png`) });
        } else {
          const violations = await findAccessibilityViolations(page, colorScheme);
          expect.soft(violations, `${name} in ${colorScheme}`).toEqual([]);
        }
      }
    }

    await provide(async (name, expectedElement, { scrollTarget, startGesture } = {}) => {
      const page = expectedElement.page();
      const initialViewport = page.viewportSize()!;
      await expect(expectedElement, name).toBeVisible();
      for (const viewport of viewports) {
        await page.setViewportSize(viewport);
        await waitForStableLayout(page);
        await scrollTarget?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
        const gesture = await startGesture?.();
        await inspectColorSchemes(page, name, viewport.width);
        await gesture?.cancel();
      }
      await page.setViewportSize(initialViewport);
      await waitForStableLayout(page);
    });
  },

  saveDocument: ({ screenshotDirectory }, provide) =>
    provide(async (fileName, sourcePath) => {
      if (!screenshotDirectory) return;
      await mkdir(screenshotDirectory, { recursive: true });
      await copyFile(sourcePath, path.join(screenshotDirectory, fileName));
    }),
});

export { expect };
