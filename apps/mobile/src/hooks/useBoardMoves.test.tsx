import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { selectActionItems } from '@/store/selectors/entities';
import { selectCurrentToast } from '@/store/slices/toast';
import { createTestStore } from '@/testing/createTestStore';
import { buildActionItem } from '@/testing/factories';
import type { ActionItem } from '@/types/api';

import { useBoardMoves } from './useBoardMoves';

function renderBoardMoves(actionItems: ActionItem[]) {
  const store = createTestStore({ actionItems });
  const { result } = renderHook(useBoardMoves, {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  return { store, dropCard: result.current.dropCard };
}

it('keeps the exact order when 60 cards are dropped in turn at the same index', async () => {
  const first = buildActionItem({ status: 'in_progress' });
  const last = buildActionItem({ status: 'in_progress' });
  const droppedItems = Array.from({ length: 60 }, () => buildActionItem({ acknowledged: true }));
  const { store, dropCard } = renderBoardMoves([first, last, ...droppedItems]);

  let beforeId = last.id;
  for (const { id: itemId } of droppedItems) {
    await act(() => dropCard({ itemId, toListId: 'in_progress', beforeId }));
    beforeId = itemId;
  }

  const expectedIds = [first, ...droppedItems.reverse(), last].map((item) => item.id);
  expect(selectActionItems(store.getState()).map((item) => item.id)).toEqual(expectedIds);
});

it('refuses the drop of an item that was deleted during the drag', async () => {
  const item = buildActionItem({ acknowledged: true, deletedAt: '2027-01-05T09:00:00Z' });
  const { store, dropCard } = renderBoardMoves([item]);

  expect(await dropCard({ itemId: item.id, toListId: 'todo', beforeId: null })).toBe(false);
  expect(selectCurrentToast(store.getState())?.message).toBe('This action item was deleted.');
});

it('offers to acknowledge and move an item whose drop on In Progress was refused', async () => {
  const item = buildActionItem();
  const { store, dropCard } = renderBoardMoves([item]);
  await act(() => dropCard({ itemId: item.id, toListId: 'in_progress', beforeId: null }));

  await act(async () => selectCurrentToast(store.getState())?.action?.onPress());

  await waitFor(() =>
    expect(selectActionItems(store.getState())).toMatchObject([
      { acknowledged: true, status: 'in_progress' },
    ]),
  );
});
