import { createActionItem, createUniqueEmail, getActionItem } from '../dev/api/actionItems';
import { migrateDatabase } from '../dev/apiServer';
import { createTemporaryDatabase, dropDatabase, queryDatabase } from '../dev/database';
import { ASSIGNEE_ITEMS, FACILITATOR_ITEMS } from '../dev/seed/actionItems';
import { seedIfEmpty } from '../dev/seed/seed';
import { expect, test } from './support/fixtures';

test('seeds a database only once', async ({ backend }) => {
  const databaseUrl = await createTemporaryDatabase(backend.databaseUrl);
  try {
    await migrateDatabase(databaseUrl);

    await seedIfEmpty(databaseUrl);
    await seedIfEmpty(databaseUrl);

    const rows = await queryDatabase(databaseUrl, 'SELECT id FROM action_items');
    expect(rows).toHaveLength(FACILITATOR_ITEMS.length + ASSIGNEE_ITEMS.length);
  } finally {
    await dropDatabase(databaseUrl);
  }
});

test.describe('inbox page', () => {
  test.afterEach(({ inbox }) => inbox.setFailureMode('never'));

  test('shows a delivered message', async ({ page, api, backend }) => {
    await page.goto(backend.standInUrl);

    await createActionItem(api, { title: 'Check the <b>guard</b>' });

    await expect(page.getByRole('heading', { name: 'Check the <b>guard</b>' })).toBeVisible();
  });

  test('refuses mail while the failure switch is on', async ({ page, api, inbox, backend }) => {
    const email = createUniqueEmail();
    await page.goto(backend.standInUrl);
    await page.getByRole('radio', { name: 'Fail until switched off' }).click();
    await expect.poll(() => inbox.failureMode).toBe('always');

    const { id } = await createActionItem(api, { assignees: [{ email }] });

    await expect
      .poll(async () => (await getActionItem(api, id)).assignments)
      .toMatchObject([{ lastEmailStatus: 'failed' }]);
    await expect(page.getByRole('status')).toContainText(`Refused ${email} 4×`);
  });
});

test.describe('on a desktop window', () => {
  test.use({ viewport: { width: 1280, height: 900 }, isMobile: false, hasTouch: false });

  test('the preview shows the app in a phone frame', async ({ page }) => {
    await page.goto('/');

    const app = page.getByTitle('Teian').contentFrame();
    await expect(app.getByRole('button', { name: 'Sign in' })).toBeVisible();
  });
});
