import { applyActionItemMutation } from './applyActionItemMutation';
import { applyReportMutation } from './applyReportMutation';
import { appendIfAbsent, assignChanges, updateById } from './collections';
import { isActionItemMutation, isReportMutation, type Mutation } from './mutations';
import type { UserData } from './userData';

/**
 * Predicts the server's result of `mutation`. It is pure, copies only the path to what changes, and
 * is idempotent by id, because `data` may already contain a write whose response was lost.
 */
export function applyMutation(data: UserData, mutation: Mutation): UserData {
  if (isReportMutation(mutation)) return applyReportMutation(data, mutation);
  if (isActionItemMutation(mutation)) return applyActionItemMutation(data, mutation);
  const { updatedAt } = mutation;
  switch (mutation.type) {
    case 'assignedItem/finishWork': {
      const assignedItems = updateById(data.assignedItems, mutation.actionItemId, (item) => ({
        ...item,
        workFinishedAt: item.workFinishedAt ?? updatedAt,
      }));
      return { ...data, assignedItems };
    }
    case 'quizAttempt/create': {
      const { attemptId: id, answers, score } = mutation;
      const attempt = { id, answers, score, takenAt: updatedAt };
      return { ...data, quizAttempts: appendIfAbsent(data.quizAttempts, attempt) };
    }
    case 'account/update': {
      const user = data.user && assignChanges(data.user, { ...mutation.changes, updatedAt });
      return { ...data, user };
    }
  }
}
