import { sortByPosition } from '@/domain/positions';
import type {
  ActionItem,
  AssignedItem,
  Idea,
  Participant,
  QuizAttempt,
  Report,
  User,
} from '@/types/api';

import { updateById, upsertById } from './collections';
import type { UserData } from './userData';

/** The entity that the server returned for a write, if any. */
export interface ServerResult {
  user?: User;
  report?: Report;
  participant?: Participant;
  idea?: Idea;
  actionItem?: ActionItem;
  assignedItem?: AssignedItem;
  quizAttempt?: QuizAttempt;
}

export function sortIdeas(report: Report): Report {
  return { ...report, ideas: sortByPosition(report.ideas) };
}

/**
 * Replaces the entity at its current index. The write may have renumbered its siblings, so their
 * positions are not comparable with its own until the next pull.
 */
export function mergeServerResult(snapshot: UserData, result: ServerResult): UserData {
  const { user, report, participant, idea, actionItem, assignedItem, quizAttempt } = result;
  const merged = { ...snapshot };
  if (user) merged.user = user;
  if (report) merged.reports = upsertById(merged.reports, sortIdeas(report));
  if (participant) {
    merged.reports = updateById(merged.reports, participant.reportId, (parent) => ({
      ...parent,
      participants: upsertById(parent.participants, participant),
    }));
  }
  if (idea) {
    merged.reports = updateById(merged.reports, idea.reportId, (parent) => ({
      ...parent,
      ideas: upsertById(parent.ideas, idea),
    }));
  }
  if (actionItem) merged.actionItems = upsertById(merged.actionItems, actionItem);
  if (assignedItem) merged.assignedItems = upsertById(merged.assignedItems, assignedItem);
  if (quizAttempt) merged.quizAttempts = upsertById(merged.quizAttempts, quizAttempt);
  return merged;
}
