import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import { getChromiumLaunchOptions } from '../chromium';

const { executablePath, args = [] } = getChromiumLaunchOptions();

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: 'recordTutorial.ts',
  globalSetup: '../../e2e/support/globalSetup.ts',
  outputDir: '../../test-results/tutorial',
  timeout: 15 * 60_000,
  use: {
    viewport: { width: 390, height: 690 },
    deviceScaleFactor: 2,
    // A screencast ignores the emulated scale factor and uses the browser's own.
    launchOptions: { executablePath, args: [...args, '--force-device-scale-factor=2'] },
  },
});
