import { countRemainingDays } from '@/domain/deletedEntries';
import { sortByPosition } from '@/domain/positions';
import type { ActionItem, Report } from '@/types/api';

import { indexById, type Identified } from './collections';
import { sortIdeas } from './serverResult';
import type { Cursors, UserData } from './userData';

export interface Changes<Entity> {
  entities: Entity[];
  /** True if `entities` is the whole list, so that any other entity has been purged. */
  isComplete: boolean;
}

/** The parts of `UserData` that have no revisions and are replaced whole. */
export type AccountData = Omit<UserData, 'reports' | 'actionItems'>;

export interface Pull {
  reports: Changes<Report>;
  actionItems: Changes<ActionItem>;
  account: AccountData | null;
  /** Null while the rest of the first pull is still loading. */
  cursors: Cursors | null;
  serverTimeMs: number;
}

function mergeChanges<Entity extends Identified>(
  current: Entity[],
  { entities, isComplete }: Changes<Entity>,
): Entity[] {
  if (!isComplete && entities.length === 0) return current;
  // An entity that changes during a pull appears on two pages, and its later version wins.
  return [...indexById(isComplete ? entities : [...current, ...entities]).values()];
}

/** The server purges these without telling a device that has already pulled their deletion. */
function removeExpired<Entity extends Report | ActionItem>(
  entities: Entity[],
  serverTimeMs: number,
): Entity[] {
  const keptEntities = entities.filter(
    ({ deletedAt }) => deletedAt === null || countRemainingDays(deletedAt, serverTimeMs) > 0,
  );
  return keptEntities.length === entities.length ? entities : keptEntities;
}

export function mergePull(snapshot: UserData, pull: Pull): UserData {
  const reportChanges = { ...pull.reports, entities: pull.reports.entities.map(sortIdeas) };
  const actionItems = removeExpired(
    mergeChanges(snapshot.actionItems, pull.actionItems),
    pull.serverTimeMs,
  );
  return {
    ...snapshot,
    ...pull.account,
    reports: removeExpired(mergeChanges(snapshot.reports, reportChanges), pull.serverTimeMs),
    actionItems: actionItems === snapshot.actionItems ? actionItems : sortByPosition(actionItems),
  };
}
