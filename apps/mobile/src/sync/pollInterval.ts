import type { ActionItem, Report } from '@/types/api';

import type { UserData } from './userData';

export const POLL_INTERVAL_MS = 30_000;
const FAST_POLL_INTERVAL_MS = 2_000;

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

/** Polls quickly while the user is likely to be watching for a change made on the server. */
export function getPollIntervalMs(snapshot: UserData, serverTimeMs: number): number {
  const isChangeExpected =
    snapshot.actionItems.some(hasOutgoingEmail) ||
    snapshot.reports.some((report) => hasOpenContributionLink(report, serverTimeMs));
  return isChangeExpected ? FAST_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
}
