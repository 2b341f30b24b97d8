import { defineConfig } from '@playwright/test';
import path from 'node:path';

import type { ScreenOptions } from '../../e2e/screens/support/fixtures';
import baseConfig from '../../playwright.config';
import { ROOT_DIRECTORY } from '../paths';

export default defineConfig<ScreenOptions>(baseConfig, {
  testDir: '../../e2e/screens',
  globalSetup: '../../e2e/support/globalSetup.ts',
  outputDir: '../../test-results/screenshots',
  timeout: 5 * 60_000,
  use: {
    deviceScaleFactor: 2,
    screenshotDirectory: path.join(ROOT_DIRECTORY, 'screenshots'),
    viewports: [
      { width: 390, height: 844 },
      { width: 320, height: 568 },
    ],
  },
});
