import { expect } from '@playwright/test';

import { STATUSES } from '@/domain/transitions';
import type { Mutation } from '@/sync/mutations';
import type { UserData } from '@/sync/userData';

import { queryDatabase } from '../../dev/database';
import type { FaultyDevice } from './FaultyDevice';

function pickFields<Entity, Key extends keyof Entity>(entity: Entity, ...keys: Key[]) {
  return Object.fromEntries(keys.map((key) => [key, entity[key]]));
}

function sortById<Entity extends { id: string }>(entities: Entity[]) {
  return entities.toSorted((a, b) => a.id.localeCompare(b.id));
}

/** What the screens show, without the fields that only the server can know, such as email status. */
export function getVisibleData({ user, reports, actionItems, quizAttempts }: UserData) {
  const visibleItems = actionItems.map((item) => ({
    ...pickFields(item, 'id', 'title', 'reportId', 'acknowledged'),
    status: item.status,
    isDeleted: item.deletedAt !== null,
    assignees: item.assignments.map(({ email }) => email),
    comments: item.comments.map((comment) => pickFields(comment, 'id', 'text')),
    statusChanges: item.statusChanges.map((change) => pickFields(change, 'from', 'to')),
  }));
  return {
    displayName: user?.displayName,
    quizAttempts: sortById(quizAttempts).map((attempt) => pickFields(attempt, 'id', 'score')),
    reports: sortById(reports).map((report) => ({
      ...pickFields(report, 'id', 'title', 'sections', 'status'),
      isDeleted: report.deletedAt !== null,
      participants: report.participants.map((entity) => pickFields(entity, 'id', 'name', 'color')),
      ideas: report.ideas.map((idea) =>
        pickFields(idea, 'id', 'text', 'participantId', 'sectionLabel'),
      ),
    })),
    columns: STATUSES.map((status) => visibleItems.filter((item) => item.status === status)),
  };
}

/** Names the text field that `mutation` sets or deletes. */
function getTextField(mutation: Mutation): string {
  switch (mutation.type) {
    case 'idea/create':
    case 'idea/update':
    case 'idea/delete':
      return mutation.ideaId;
    case 'participant/create':
    case 'participant/update':
    case 'participant/delete':
      return mutation.participantId;
    case 'report/create':
      return `${mutation.reportId}/title`;
    case 'report/update':
      return `${mutation.reportId}/${mutation.changes.title ? 'title' : 'sections'}`;
    case 'actionItem/create':
    case 'actionItem/update':
      return mutation.actionItemId;
    case 'account/update':
      return 'displayName';
    default:
      return mutation.id;
  }
}

function getTypedText(mutation: Mutation) {
  // The other keys, such as sectionLabel, only refer to a text that was typed earlier.
  const textKeys = ['changes', 'title', 'text', 'name', 'comment', 'displayName', 'sections'];
  return /text-[0-9a-f-]{13}/.exec(JSON.stringify(mutation, textKeys))?.[0];
}

/** Each text is on the server once, or in "Unsaved changes", or was replaced by a later edit. */
export function expectTextToBeAccountedFor(devices: FaultyDevice[], serverData: UserData) {
  const committedMutations = devices.flatMap(({ storage, committedIds }) =>
    storage.mutationLog.filter(({ id }) => committedIds.has(id)),
  );
  const serverJson = JSON.stringify(serverData, (key, value) =>
    key === 'sectionLabel' ? undefined : value,
  );
  for (const device of devices) {
    for (const mutation of device.storage.mutationLog) {
      const text = getTypedText(mutation);
      if (!text) continue;
      const serverCount = serverJson.split(text).length - 1;
      const isUnsaved = device.state.unsavedChanges.some((change) => change.text.includes(text));
      const isReplaced = committedMutations.some(
        (other) =>
          other !== mutation &&
          getTextField(other) === getTextField(mutation) &&
          (getTypedText(other) !== undefined || other.type.endsWith('/delete')) &&
          other.updatedAt >= mutation.updatedAt,
      );
      const outcome = { serverCount, isUnsaved };
      const expectedOutcomes = device.committedIds.has(mutation.id)
        ? [1, ...(isReplaced ? [0] : [])].map((count) => ({ serverCount: count, isUnsaved: false }))
        : [{ serverCount: 0, isUnsaved: true }];
      expect(expectedOutcomes, JSON.stringify(mutation)).toContainEqual(outcome);
    }
  }
}

/** `initialData` is what the server held before the devices made any edit. */
export function expectOneStatusChangePerMove(
  devices: FaultyDevice[],
  initialData: UserData,
  serverData: UserData,
) {
  const countStatusChanges = ({ actionItems }: UserData) =>
    actionItems.flatMap(({ statusChanges }) => statusChanges).length;
  const committedMoves = devices.flatMap(({ storage, committedIds }) =>
    storage.mutationLog.filter(
      ({ id, type }) => type === 'actionItem/move' && committedIds.has(id),
    ),
  );
  expect(countStatusChanges(serverData) - countStatusChanges(initialData)).toBe(
    committedMoves.length,
  );
}

/** Each assignee has one job per assignment or send back, and at least one unless it is deleted. */
export async function expectOneEmailJobPerEvent(databaseUrl: string, ownerId: string) {
  const rows = await queryDatabase(
    databaseUrl,
    `SELECT assignment.id, job.kind, count(job.id)
     FROM assignments assignment
     JOIN action_items item ON item.id = assignment.action_item_id
     LEFT JOIN email_jobs job ON job.assignment_id = assignment.id
     WHERE item.owner_id = $1 AND item.deleted_at IS NULL
     GROUP BY assignment.id, job.kind, job.comment_id
     HAVING count(job.id) <> 1`,
    [ownerId],
  );
  expect(rows).toEqual([]);
}
