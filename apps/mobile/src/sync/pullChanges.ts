import { getAccount } from '@/services/account';
import { listActionItems, listAssignedItems } from '@/services/actionItems';
import { hasErrorCode } from '@/services/apiError';
import { listAwards } from '@/services/awards';
import type { HttpClient } from '@/services/httpClient';
import { listQuizAttempts } from '@/services/quizAttempts';
import { listReports } from '@/services/reports';
import { getServerTimeMs } from '@/store/slices/clock';
import { storePull } from '@/store/slices/data';
import type { PullQuery, Report, ReportPage } from '@/types/api';

import type { AccountData, Changes } from './mergePull';
import type { UserSession } from './UserSession';

/** `revisions` pulls only reports and action items, which cost nothing while they are unchanged. */
export type PullScope = 'all' | 'revisions';

type Page<Entity> = Omit<ReportPage, 'items'> & { items: Entity[] };

async function fetchChanges<Entity>(
  fetchPage: (query: PullQuery) => Promise<Page<Entity>>,
  sinceRevision: number,
): Promise<Changes<Entity> & { revision: number }> {
  try {
    let page = await fetchPage({ sinceRevision });
    let entities = page.items;
    while (page.nextPageToken !== null) {
      page = await fetchPage({ sinceRevision, pageToken: page.nextPageToken });
      entities = entities.concat(page.items);
    }
    return { entities, revision: page.revision, isComplete: sinceRevision === 0 };
  } catch (error) {
    if (hasErrorCode(error, 'cursor_expired') && sinceRevision > 0)
      return fetchChanges(fetchPage, 0);
    throw error;
  }
}

async function fetchAccountData(client: HttpClient): Promise<AccountData> {
  const [user, awards, quizAttempts] = await Promise.all([
    getAccount(client),
    listAwards(client),
    listQuizAttempts(client),
  ]);
  const assignedItems = user.emailVerifiedAt === null ? [] : await listAssignedItems(client);
  return { user, awards, quizAttempts, assignedItems };
}

function showFirstReports(session: UserSession, reports: Changes<Report>): void {
  const actionItems = { entities: [], isComplete: false };
  const serverTimeMs = getServerTimeMs(session.getState().clock);
  session.dispatch(storePull({ reports, actionItems, account: null, cursors: null, serverTimeMs }));
}

/**
 * Fetches what changed on the server and stores all of it at once, or none of it. Only the first
 * pull shows its reports earlier, because the app opens on them and a large board takes many pages.
 */
export async function pullChanges(session: UserSession, scope: PullScope): Promise<void> {
  const { client } = session;
  const { data } = session.getState();
  const cursors = data.cursors ?? { reports: 0, actionItems: 0 };
  const reportRequest = fetchChanges((query) => listReports(client, query), cursors.reports);
  const requests = Promise.all([
    reportRequest,
    fetchChanges((query) => listActionItems(client, query), cursors.actionItems),
    scope === 'all' ? fetchAccountData(client) : null,
  ]);
  if (data.cursors === null) {
    // Another request's failure ends the pull without waiting for the reports.
    await Promise.race([reportRequest, requests]);
    showFirstReports(session, await reportRequest);
  }
  const [reports, actionItems, account] = await requests;
  // A queued write may already be committed. Its acknowledgement will apply it on top of this newer
  // data, so the cursors stay behind and the pull after it corrects the result.
  const nextCursors =
    data.mutations.length > 0
      ? cursors
      : { reports: reports.revision, actionItems: actionItems.revision };
  const serverTimeMs = getServerTimeMs(session.getState().clock);
  session.dispatch(
    storePull({ reports, actionItems, account, cursors: nextCursors, serverTimeMs }),
  );
  await session.saveCache();
}
