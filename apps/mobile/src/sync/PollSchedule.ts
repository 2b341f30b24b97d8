import type { ActionItem, Report } from '@/types/api';

import type { PullScope } from './pullChanges';
import type { UserData } from './userData';

const POLL_INTERVAL_MS = 30_000;
const FAST_POLL_INTERVAL_MS = 2_000;
// An email that is still queued after this long is waiting for a retry, which can take 20 minutes.
const EMAIL_FAST_POLL_DURATION_MS = 60_000;

function hasOutgoingEmail({ assignments, deletedAt }: ActionItem): boolean {
  return (
    deletedAt === null &&
    assignments.some(
      ({ lastEmailStatus, isEmailDelayed }) => lastEmailStatus === 'queued' && !isEmailDelayed,
    )
  );
}

function hasOpenContributionLink({ contributionLink }: Report, serverTimeMs: number): boolean {
  return contributionLink !== null && Date.parse(contributionLink.expiresAt) > serverTimeMs;
}

/** Decides when the next timed pull runs and what it fetches. */
export class PollSchedule {
  private lastFullPullTimeMs = 0;
  private lastActionItems: ActionItem[] | null = null;
  private lastActionItemChangeTimeMs = 0;

  recordPull(scope: PullScope, { actionItems }: UserData): void {
    if (scope === 'all') this.lastFullPullTimeMs = performance.now();
    if (actionItems !== this.lastActionItems) this.lastActionItemChangeTimeMs = performance.now();
    this.lastActionItems = actionItems;
  }

  /** Polls quickly while the user is likely to be watching for a change made on the server. */
  getNextPoll(snapshot: UserData, serverTimeMs: number): { delayMs: number; scope: PullScope } {
    const nowMs = performance.now();
    const hasRecentChange = nowMs - this.lastActionItemChangeTimeMs < EMAIL_FAST_POLL_DURATION_MS;
    const isChangeExpected =
      (hasRecentChange && snapshot.actionItems.some(hasOutgoingEmail)) ||
      snapshot.reports.some((report) => hasOpenContributionLink(report, serverTimeMs));
    const delayMs = isChangeExpected ? FAST_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
    const isFullPullDue = nowMs + delayMs >= this.lastFullPullTimeMs + POLL_INTERVAL_MS;
    return { delayMs, scope: isFullPullDue ? 'all' : 'revisions' };
  }
}
