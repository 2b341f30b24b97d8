import fc from 'fast-check';
import { randomUUID } from 'node:crypto';

import { findFreeColor } from '@/domain/colors';
import { getNextStatus, isMoveAllowed } from '@/domain/transitions';
import * as selectors from '@/store/selectors/entities';
import type { RootState } from '@/store/types';
import type { MutationInput } from '@/sync/mutations';

const ASSIGNEES = ['ana', 'ben', 'cho'].map((name) => ({ email: `${name}@example.com`, name }));

/** Picks from lists by the indexes that fast-check generated, so a run is repeatable. */
function createPicker(indexes: number[]) {
  let pickCount = 0;
  return <Value>(values: Value[]): Value | undefined =>
    values[indexes[pickCount++ % indexes.length]! % values.length];
}

/** Returns every write that the screens would offer for the picked report and action item. */
function listAvailableEdits(state: RootState, indexes: number[]) {
  const pick = createPicker(indexes);
  const id = randomUUID();
  const text = `text-${id.slice(0, 13)}`;
  const items = selectors.selectActionItems(state);
  const report = pick(selectors.selectReports(state));
  const item = pick(items);
  const idea = pick(report?.ideas ?? []);
  const participant = pick(report?.participants ?? []);
  const deletedReport = pick(selectors.selectDeletedReports(state));
  const deletedItem = pick(selectors.selectDeletedActionItems(state));
  const assignees = ASSIGNEES.slice(pick([0, 1, 2]));
  const edits: [weight: number, MutationInput][] = [];
  const addEdit = (weight: number, input: MutationInput) => edits.push([weight, input]);

  const reportFields = { problem: '', sessionDate: '2027-03-01', facilitatorName: '' };
  addEdit(1, { type: 'report/create', reportId: id, title: text, sections: [], ...reportFields });
  const itemFields = { description: '', dueDate: null, reportId: report?.id ?? null, assignees };
  addEdit(2, { type: 'actionItem/create', actionItemId: id, title: text, ...itemFields });
  addEdit(1, { type: 'account/update', changes: { displayName: text } });
  addEdit(1, { type: 'quizAttempt/create', attemptId: id, answers: Array(10).fill(0), score: 3 });
  if (deletedReport) addEdit(2, { type: 'report/restore', reportId: deletedReport.id });
  if (deletedItem) addEdit(2, { type: 'actionItem/restore', actionItemId: deletedItem.id });

  if (report) {
    const { id: reportId, ideas, participants, sections, status } = report;
    const beforeId = pick([...ideas, null])?.id ?? null;
    const color = findFreeColor(participants.map((candidate) => candidate.color));
    const sectionLabel = pick(sections) ?? null;
    const sectionRenames = sectionLabel ? [{ from: sectionLabel, to: text }] : [];
    addEdit(2, { type: 'report/update', reportId, changes: { title: text } });
    addEdit(1, { type: 'report/update', reportId, changes: { sections: [text], sectionRenames } });
    addEdit(1, { type: 'report/delete', reportId });
    if (color) {
      addEdit(2, { type: 'participant/create', reportId, participantId: id, name: text, color });
    }
    if (participant) {
      const target = { reportId, participantId: participant.id };
      addEdit(5, { type: 'idea/create', ...target, ideaId: id, text, sectionLabel, beforeId });
      addEdit(1, { type: 'participant/update', ...target, changes: { name: text } });
      if (!ideas.some(({ participantId }) => participantId === participant.id)) {
        addEdit(2, { type: 'participant/delete', ...target });
      }
    }
    if (idea) {
      const target = { reportId, ideaId: idea.id };
      const changes = { text, participantId: participant?.id };
      addEdit(3, { type: 'idea/update', ...target, changes });
      addEdit(2, { type: 'idea/update', ...target, changes: { beforeId } });
      if (status === 'draft') addEdit(1, { type: 'report/complete', reportId });
      if (status === 'draft' || ideas.length > 1) addEdit(2, { type: 'idea/delete', ...target });
    }
  }

  if (item) {
    const actionItemId = item.id;
    const beforeId = pick([...items, null])?.id ?? null;
    const toStatus = getNextStatus(item.status);
    addEdit(2, { type: 'actionItem/update', actionItemId, changes: { title: text } });
    addEdit(1, { type: 'actionItem/update', actionItemId, changes: { assignees } });
    addEdit(2, { type: 'actionItem/update', actionItemId, changes: { beforeId } });
    addEdit(2, { type: 'actionItem/comment', actionItemId, commentId: id, text });
    addEdit(1, { type: 'actionItem/delete', actionItemId });
    if (!item.acknowledged) addEdit(4, { type: 'actionItem/acknowledge', actionItemId });
    if (toStatus && isMoveAllowed(item, toStatus)) {
      addEdit(5, { type: 'actionItem/move', actionItemId, toStatus, beforeId });
    }
    if (item.status === 'in_review') {
      const sendBack = { toStatus: 'in_progress', beforeId, comment: text } as const;
      addEdit(6, { type: 'actionItem/move', actionItemId, ...sendBack });
    }
  }
  return edits.flatMap(([weight, input]) => Array<MutationInput>(weight).fill(input));
}

const indexArbitrary = fc.noBias(fc.nat(9_999));

export const editArbitrary = fc.record({
  editIndex: indexArbitrary,
  targetIndexes: fc.array(indexArbitrary, { minLength: 5, maxLength: 5 }),
});

export type Edit = typeof editArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Turns a generated edit into a write that is valid on the device's own screen. */
export function buildMutationInput(state: RootState, { editIndex, targetIndexes }: Edit) {
  const inputs = listAvailableEdits(state, targetIndexes);
  return inputs[editIndex % inputs.length]!;
}
