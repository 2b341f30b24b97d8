import { findById } from './collections';
import type { MutationInput } from './mutations';
import type { UserData } from './userData';

function getDisplayedUpdatedAt(view: UserData, input: MutationInput): string | undefined {
  if ('actionItemId' in input) return findById(view.actionItems, input.actionItemId)?.updatedAt;
  if (input.type === 'account/update') return view.user?.updatedAt;
  if (!('reportId' in input)) return undefined;
  const report = findById(view.reports, input.reportId);
  if (!report) return undefined;
  if ('ideaId' in input) return findById(report.ideas, input.ideaId)?.updatedAt;
  if ('participantId' in input)
    return findById(report.participants, input.participantId)?.updatedAt;
  return report.updatedAt;
}

/**
 * Returns the `updatedAt` of a new write. It is later than that of the entity on screen, so an edit
 * never loses to the version that the user was looking at, however wrong the device's clock is.
 */
export function getEditTime(view: UserData, input: MutationInput, serverTimeMs: number): string {
  const displayedUpdatedAt = getDisplayedUpdatedAt(view, input);
  const minimumTimeMs = displayedUpdatedAt ? Date.parse(displayedUpdatedAt) + 1 : 0;
  return new Date(Math.max(serverTimeMs, minimumTimeMs)).toISOString();
}
