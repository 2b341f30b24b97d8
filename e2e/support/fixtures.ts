import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import { signUp, verifyEmail, type Account } from '../../dev/api/accounts';
import { createUniqueEmail } from '../../dev/api/actionItems';
import type { ApiClient } from '../../dev/api/client';
import { migrateDatabase } from '../../dev/apiServer';
import { createTemporaryDatabase, dropDatabase } from '../../dev/database';
import { TEST_DATABASE_URL } from '../../dev/settings';
import type { Inbox } from '../../dev/smtp/Inbox';
import { startTemporaryBackend, type Backend } from '../../dev/temporaryBackend';

// Chromium logs each refused or failed request, and tests cause those on purpose.
const FAILED_REQUEST_PATTERN = /^Failed to load resource/;

interface AccountOptions {
  displayName?: string;
  email?: string;
  isVerified?: boolean;
}

interface TestFixtures {
  /** A new account without data. */
  account: Account;
  /** A client that is signed in as `account`. */
  api: ApiClient;
  inbox: Inbox;
  createAccount: (options?: AccountOptions) => Promise<Account>;
  /** Returns a page with its own storage, as on a second phone. */
  createDevice: () => Promise<Page>;
  /** Points a context at the worker's backend and fails the test on its console errors. */
  configureContext: (context: BrowserContext) => Promise<void>;
}

const getPreviewUrl = () => process.env.E2E_PREVIEW_URL!;

export const test = baseTest.extend<TestFixtures, { backend: Backend }>({
  backend: [
    async ({}, provide) => {
      const databaseUrl = await createTemporaryDatabase(TEST_DATABASE_URL);
      try {
        await migrateDatabase(databaseUrl);
        const backend = await startTemporaryBackend(databaseUrl, {
          previewOrigins: [getPreviewUrl()],
        });
        await provide(backend);
        await backend.stop();
      } finally {
        await dropDatabase(databaseUrl);
      }
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  baseURL: ({}, provide) => provide(getPreviewUrl()),

  configureContext: async ({ backend: { apiUrl, standInUrl } }, provide) => {
    const errors: string[] = [];
    await provide(async (context) => {
      await context.addInitScript(
        `window.previewSettings = ${JSON.stringify({ apiUrl, standInUrl })}`,
      );
      context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
      context.on('console', (message) => {
        if (message.type() === 'error' && !FAILED_REQUEST_PATTERN.test(message.text())) {
          errors.push(message.text());
        }
      });
    });
    expect(errors, 'console errors').toEqual([]);
  },

  context: async ({ context, configureContext }, provide) => {
    await configureContext(context);
    await provide(context);
  },

  createDevice: async ({ browser, configureContext }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await configureContext(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  createAccount: ({ backend }, provide) =>
    provide(
      async ({ displayName = 'Maya Ortiz', email = createUniqueEmail(), isVerified } = {}) => {
        const password = 'quiet-lantern-47';
        const account = await signUp(backend.apiUrl, { displayName, email, password });
        if (isVerified) await verifyEmail(account, backend.inbox);
        return account;
      },
    ),

  account: async ({ createAccount }, provide) => provide(await createAccount()),
  api: ({ account }, provide) => provide(account.api),
  inbox: ({ backend }, provide) => provide(backend.inbox),
});

export { expect };
