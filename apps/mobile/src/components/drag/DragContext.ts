import { type Context, createContext, use } from 'react';
import type { GestureTouchEvent, PanGesture } from 'react-native-gesture-handler';

import type { ActiveDrag, DragRegistry, DragValues, RowMove } from './types';

/** Keeps its identity through a drag, so that rows can read it without rendering again. */
interface DragContextValue {
  values: DragValues;
  registry: DragRegistry;
  panGesture: PanGesture;
  /** A worklet. */
  liftRow: (listId: string, itemId: string) => void;
  /** A worklet. */
  isMouseDrag: (event: GestureTouchEvent) => boolean;
}

interface DragState {
  activeDrag: ActiveDrag | null;
  /** The latest drop that changed each list. */
  lastMoves: Record<string, RowMove>;
}

export const DragContext = createContext<DragContextValue | null>(null);
export const DragStateContext = createContext<DragState | null>(null);

function useProvidedValue<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) {
    throw new Error('A drag component requires a DragProvider ancestor');
  }
  return value;
}

export function useDragContext(): DragContextValue {
  return useProvidedValue(DragContext);
}

export function useDragState(): DragState {
  return useProvidedValue(DragStateContext);
}
