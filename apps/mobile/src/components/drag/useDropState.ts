import { useDragState } from './DragContext';

export type DropState = 'idle' | 'source' | 'allowed' | 'refused';

/** Returns what the list `listId` is to the row being dragged. */
export function useDropState(listId: string): DropState {
  const layout = useDragState().activeDrag?.layout;
  if (!layout) {
    return 'idle';
  }
  if (layout.source.listId === listId) {
    return 'source';
  }
  return layout.lists.some((list) => list.listId === listId && list.isAllowed)
    ? 'allowed'
    : 'refused';
}
