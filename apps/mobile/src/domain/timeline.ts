import type { ActionItem, Comment, StatusChange } from '@/types/api';

import { getAssigneeName } from './text';
import { isSendBack, STATUS_LABELS } from './transitions';

export type TimelineEventKind =
  | 'created'
  | 'receiptConfirmed'
  | 'acknowledged'
  | 'moved'
  | 'sentBack'
  | 'workFinished'
  | 'reminded'
  | 'comment';

export interface TimelineEvent {
  id: string;
  kind: TimelineEventKind;
  at: string;
  text: string;
  /** Ends the sentence that `text` starts. */
  statusLabel?: string;
  authorName?: string;
}

function createEvents(
  kind: TimelineEventKind,
  sourceId: string,
  at: string | null,
  text: string,
): TimelineEvent[] {
  return at === null ? [] : [{ id: `${kind}:${sourceId}`, kind, at, text }];
}

function toMoveEvent({ from, to, at, ...change }: StatusChange): TimelineEvent {
  const id = `move:${change.id}`;
  const statusLabel = STATUS_LABELS[to];
  return isSendBack(from, to)
    ? { id, at, statusLabel, kind: 'sentBack', text: 'Sent back to' }
    : { id, at, statusLabel, kind: 'moved', text: 'Moved to' };
}

function toCommentEvent({ id, createdAt, text }: Comment, authorName: string): TimelineEvent {
  return { id: `comment:${id}`, kind: 'comment', at: createdAt, text, authorName };
}

/** Of two events with the same time, the later one in `events` is the newer. */
function sortNewestFirst(events: TimelineEvent[]): TimelineEvent[] {
  return events.sort((first, second) => Date.parse(first.at) - Date.parse(second.at)).reverse();
}

export function buildTimeline(item: ActionItem): TimelineEvent[] {
  const assigneeEvents = item.assignments.flatMap((assignment) => {
    const { id, receiptConfirmedAt, workFinishedAt } = assignment;
    const name = getAssigneeName(assignment);
    return [
      ...createEvents('receiptConfirmed', id, receiptConfirmedAt, `${name} said “I’ve got it”`),
      ...createEvents('workFinished', id, workFinishedAt, `${name} finished the work`),
    ];
  });
  return sortNewestFirst([
    ...createEvents('created', item.id, item.createdAt, 'Created'),
    ...assigneeEvents,
    ...createEvents('acknowledged', item.id, item.acknowledgedAt, 'Marked acknowledged'),
    ...createEvents('reminded', item.id, item.lastReminderAt, 'Reminder sent'),
    ...item.comments.map((comment) => toCommentEvent(comment, 'You')),
    ...item.statusChanges.map(toMoveEvent),
  ]);
}

export function buildCommentTimeline(comments: Comment[], authorName: string): TimelineEvent[] {
  return sortNewestFirst(comments.map((comment) => toCommentEvent(comment, authorName)));
}
