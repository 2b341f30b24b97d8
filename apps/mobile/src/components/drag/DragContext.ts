import { createContext, use } from 'react';
import type { GestureTouchEvent, PanGesture } from 'react-native-gesture-handler';

import type { ActiveDrag, DragRegistry, DragValues } from './types';

interface DragContextValue {
  values: DragValues;
  registry: DragRegistry;
  panGesture: PanGesture;
  /** A worklet. */
  liftRow: (listId: string, itemId: string) => void;
  /** A worklet. */
  isMouseDrag: (event: GestureTouchEvent) => boolean;
  activeDrag: ActiveDrag | null;
  /** The number of drops that have changed each list. */
  dropCounts: Record<string, number>;
}

export const DragContext = createContext<DragContextValue | null>(null);

export function useDragContext(): DragContextValue {
  const context = use(DragContext);
  if (context === null) {
    throw new Error('useDragContext requires a DragProvider ancestor');
  }
  return context;
}
