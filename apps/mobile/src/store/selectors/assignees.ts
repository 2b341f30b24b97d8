import { createSelector } from '@reduxjs/toolkit';

import type { Assignee } from '@/domain/assignees';

import { selectActionItems } from './entities';

/** Everyone the user has assigned work to, most recent first, with the latest name given. */
export const selectKnownAssignees = createSelector([selectActionItems], (items): Assignee[] => {
  const newestItems = items
    .map((item) => ({ createdTime: Date.parse(item.createdAt), assignments: item.assignments }))
    .sort((first, second) => second.createdTime - first.createdTime);
  const namesByEmail = new Map<string, string | null>();
  for (const { email, name } of newestItems.flatMap((item) => item.assignments)) {
    namesByEmail.set(email, namesByEmail.get(email) ?? name);
  }
  return Array.from(namesByEmail, ([email, name]) => ({ email, name }));
});
