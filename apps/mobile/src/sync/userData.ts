import type { ActionItem, AssignedItem, Award, QuizAttempt, Report, User } from '@/types/api';

/**
 * Everything that the app holds for one user. `actionItems` and each report's `ideas` are in display
 * order: a pending move changes the index of an entity and leaves its `position` to the server.
 */
export interface UserData {
  user: User | null;
  reports: Report[];
  actionItems: ActionItem[];
  assignedItems: AssignedItem[];
  awards: Award[];
  quizAttempts: QuizAttempt[];
}

export const EMPTY_USER_DATA: UserData = {
  user: null,
  reports: [],
  actionItems: [],
  assignedItems: [],
  awards: [],
  quizAttempts: [],
};

/** The revision up to which each list has been pulled. */
export interface Cursors {
  reports: number;
  actionItems: number;
}
