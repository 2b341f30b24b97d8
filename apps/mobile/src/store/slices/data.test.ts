import { createTestStore } from '@/testing/createTestStore';
import { buildActionItem, buildIdea, buildParticipant, buildReport } from '@/testing/factories';
import * as applyReportMutationModule from '@/sync/applyReportMutation';
import type { MutationInput } from '@/sync/mutations';

import { selectActionItems, selectReportById } from '../selectors/entities';
import { enqueueMutation } from '../thunks/sync';
import { acknowledgeMutations, storePull } from './data';

const participant = buildParticipant();
const report = buildReport({ participants: [participant], ideas: [buildIdea(), buildIdea()] });
const actionItems = [buildActionItem(), buildActionItem()];

async function createStoreWithPendingIdeas(ideaIds: string[]) {
  const store = createTestStore({ reports: [report], actionItems });
  const addIdea = (ideaId: string) => {
    const ids = { reportId: report.id, participantId: participant.id, ideaId };
    const input: MutationInput = { type: 'idea/create', ...ids, text: ideaId, sectionLabel: null };
    return store.dispatch(enqueueMutation(input));
  };
  await Promise.all(ideaIds.map(addIdea));
  const getIdeas = () => selectReportById(store.getState(), report.id)!.ideas;
  return { store, addIdea, getIdeas };
}

/** Returns the ids of the entities of `next` that are not the same objects as in `previous`. */
function getReplacedIds<Entity extends { id: string }>(previous: Entity[], next: Entity[]) {
  return next.filter((entity) => !previous.includes(entity)).map(({ id }) => id);
}

it('applies only the new mutation on enqueue, however long the queue is', async () => {
  const ideaIds = Array.from({ length: 497 }, (_, index) => `pending-${index}`);
  const { addIdea } = await createStoreWithPendingIdeas(ideaIds);
  const applyReportMutation = jest.spyOn(applyReportMutationModule, 'applyReportMutation');

  await addIdea('last');

  expect(applyReportMutation).toHaveBeenCalledTimes(1);
});

it('keeps the identity of every other entity on enqueue', async () => {
  const { store, addIdea, getIdeas } = await createStoreWithPendingIdeas(['a']);
  const [ideas, items] = [getIdeas(), selectActionItems(store.getState())];

  await addIdea('b');

  expect(getReplacedIds(ideas, getIdeas())).toEqual(['b']);
  expect(selectActionItems(store.getState())).toBe(items);
});

it('keeps the identity of the other ideas, pending ones too, on acknowledgement', async () => {
  const { store, getIdeas } = await createStoreWithPendingIdeas(['a', 'b', 'c']);
  const ideas = getIdeas();
  const mutation = store.getState().data.mutations[0]!;
  const idea = { ...ideas[2]!, position: 2 ** 24 };

  store.dispatch(acknowledgeMutations([{ mutation, result: { idea } }]));

  expect(getReplacedIds(ideas, getIdeas())).toEqual(['a']);
});

it('keeps the identity of unchanged ideas when a pull inserts one before them', async () => {
  const { store, getIdeas } = await createStoreWithPendingIdeas(['a']);
  const ideas = getIdeas();
  const pulledReport = JSON.parse(JSON.stringify(report));
  pulledReport.ideas.push(buildIdea({ id: 'inserted', position: -1 }));

  store.dispatch(
    storePull({
      reports: { entities: [pulledReport], isComplete: false },
      actionItems: { entities: [], isComplete: false },
      account: null,
      serverTimeMs: 0,
      cursors: { reports: 2, actionItems: 2 },
    }),
  );

  expect(getIdeas()[0]?.id).toBe('inserted');
  expect(getReplacedIds(ideas, getIdeas())).toEqual(['inserted']);
});
