import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { randomUUID } from 'node:crypto';

import { toCalendarDate } from '@/domain/dates';

import { signUp, verifyEmail, type Account } from '../api/accounts';
import { createActionItem } from '../api/actionItems';
import { createReport } from '../api/reports';
import { queryDatabase } from '../database';
import { startTemporaryBackend, type Backend } from '../temporaryBackend';
import { ASSIGNEE_LOGIN, FACILITATOR_LOGIN } from '../testLogins';
import { waitUntil } from '../waitUntil';
import { ASSIGNEE_ITEMS, FACILITATOR_ITEMS, type SeedActionItem } from './actionItems';
import { UNREACHABLE_ASSIGNEE } from './people';
import { SEED_REPORTS, type SeedReport } from './reports';

// Eight of these ten are correct.
const QUIZ_ANSWERS = [2, 0, 3, 1, 0, 3, 0, 2, 1, 0];
const MAX_WRITES_PER_ITEM = 7;
const HOURS_PER_DAY = 24;

// The server sets these two times from its own clock, so the API cannot backdate them.
const BACKDATE_ASSIGNMENTS_SQL = `
  WITH cleared_cache AS (UPDATE action_items SET cached_json_revision = NULL)
  UPDATE assignments SET
    last_email_at = CASE WHEN last_email_at IS NOT NULL THEN item.created_at END,
    work_finished_at = CASE WHEN work_finished_at IS NOT NULL THEN (
      SELECT min(at) + interval '3 hours' FROM status_changes WHERE action_item_id = item.id
    ) END
  FROM action_items AS item WHERE item.id = assignments.action_item_id`;

const getDateInDays = (dayCount: number): Date => addDays(new Date(), dayCount);

/** Returns a function that spreads an item's writes over the last `ageDays` days. */
function createEditClock(ageDays: number): () => string {
  const stepHours = (ageDays * HOURS_PER_DAY) / MAX_WRITES_PER_ITEM;
  let writeCount = 0;
  return () => addHours(getDateInDays(-ageDays), stepHours * writeCount++).toISOString();
}

async function seedReport(owner: Account, { ageDays, ...definition }: SeedReport): Promise<string> {
  const sessionDate = toCalendarDate(getDateInDays(-ageDays));
  const facilitatorName = owner.displayName;
  return (await createReport(owner.api, { ...definition, sessionDate, facilitatorName })).id;
}

async function seedActionItem(
  owner: Account,
  assignee: Account,
  reportIds: Map<SeedReport, string>,
  { ageDays, dueInDays, report, isWorkFinished, sendBackComment, ...definition }: SeedActionItem,
): Promise<void> {
  const getEditTime = createEditClock(ageDays);
  const { id } = await createActionItem(owner.api, {
    ...definition,
    reportId: report && reportIds.get(report),
    dueDate: dueInDays === undefined ? null : toCalendarDate(getDateInDays(dueInDays)),
    finishedBy: isWorkFinished ? assignee.api : undefined,
    getEditTime,
  });
  if (sendBackComment) {
    await owner.api.POST('/action-items/{action_item_id}/moves', {
      params: { path: { action_item_id: id } },
      body: { toStatus: 'in_progress', comment: sendBackComment, updatedAt: getEditTime() },
    });
  }
}

export async function seedAccounts({ apiUrl, databaseUrl, inbox }: Backend): Promise<void> {
  const facilitator = await signUp(apiUrl, FACILITATOR_LOGIN);
  const assignee = await signUp(apiUrl, ASSIGNEE_LOGIN);
  await Promise.all([verifyEmail(facilitator, inbox), verifyEmail(assignee, inbox)]);
  inbox.setFailureMode('always', UNREACHABLE_ASSIGNEE.email);

  const reportIds = new Map<SeedReport, string>();
  for (const report of SEED_REPORTS) reportIds.set(report, await seedReport(facilitator, report));
  for (const item of FACILITATOR_ITEMS)
    await seedActionItem(facilitator, assignee, reportIds, item);
  for (const item of ASSIGNEE_ITEMS) await seedActionItem(assignee, facilitator, reportIds, item);
  await facilitator.api.POST('/quiz-attempts', {
    body: { id: randomUUID(), answers: QUIZ_ANSWERS },
  });

  const queuedJobsSql = "SELECT 1 FROM email_jobs WHERE status = 'queued'";
  await waitUntil(
    'the email queue to drain',
    async () => (await queryDatabase(databaseUrl, queuedJobsSql)).length === 0,
  );
  await queryDatabase(databaseUrl, BACKDATE_ASSIGNMENTS_SQL);
}

/** Seeds through an API process of its own, so that the seed's emails stay out of the inbox. */
export async function seedIfEmpty(databaseUrl: string): Promise<void> {
  if ((await queryDatabase(databaseUrl, 'SELECT 1 FROM users LIMIT 1')).length > 0) return;

  console.log('Seeding the database…');
  const backend = await startTemporaryBackend(databaseUrl, { stdio: 'ignore' });
  await seedAccounts(backend);
  await backend.stop();
}
