import { useEffect } from 'react';

import { renderWithProviders } from '@/testing/renderWithProviders';

import { DragProvider } from './DragProvider';
import { DragShift } from './DragShift';
import type { RowMove } from './types';

const ROW_IDS = ['a', 'b', 'c', 'd', 'e'];
const SOURCE = { listId: 'ideas', index: 0, top: 0, height: 50 };

function Row({ id, onMount }: { id: string; onMount: (id: string) => void }) {
  useEffect(() => onMount(id), [id, onMount]);
  return null;
}

/** Returns a function that renders the rows again, and returns the ids of those that remounted. */
function renderRows() {
  const onMount = jest.fn();
  const buildRows = (ids: string[], lastMove?: RowMove) => (
    <DragProvider onDrop={async () => true}>
      {ids.map((id, index) => (
        <DragShift key={id} listId="ideas" index={index} source={undefined} lastMove={lastMove}>
          <Row id={id} onMount={onMount} />
        </DragShift>
      ))}
    </DragProvider>
  );
  const { rerender } = renderWithProviders(buildRows(ROW_IDS));
  return (ids: string[], lastMove: RowMove) => {
    onMount.mockClear();
    rerender(buildRows(ids, lastMove));
    return onMount.mock.calls.flat();
  };
}

const move = { source: SOURCE, gap: { listId: 'ideas', index: 3, top: 100 } };

it('remounts only the rows that a drop left moved aside', () => {
  const updateRows = renderRows();

  expect(updateRows(['b', 'c', 'a', 'd', 'e'], move)).toEqual(['b', 'c']);
});

it('remounts no row when the order changes after that drop', () => {
  const updateRows = renderRows();
  updateRows(['b', 'c', 'a', 'd', 'e'], move);

  expect(updateRows(['e', 'd', 'a', 'c', 'b'], move)).toEqual([]);
});
