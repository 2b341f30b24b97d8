import type { ReactElement, RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import type { AnimatedRef, SharedValue } from 'react-native-reanimated';

import type { Gap, Point, Rect, RowWindow, SourceRow } from './geometry';

export interface Drop {
  itemId: string;
  toListId: string;
  /** The row that follows the dropped item, or null for the end of the list. */
  beforeId: string | null;
}

/** Where a dropped row came from, and the gap that it filled. */
export interface RowMove {
  source: SourceRow;
  gap: Gap;
}

/** Only `idle` accepts a new lift. A drag returns to it once the drop animation has ended. */
export type TouchPhase = 'idle' | 'held' | 'released' | 'cancelled';

/** The values that change during a drag. Points are relative to the DragProvider's view. */
export interface DragValues {
  phase: SharedValue<TouchPhase>;
  pointer: SharedValue<Point>;
  liftPointer: SharedValue<Point>;
  gap: SharedValue<Gap | null>;
  hoveredTargetId: SharedValue<string | null>;
}

interface Scroller {
  scrollRef: AnimatedRef<ScrollView>;
  scrollOffset: SharedValue<number>;
}

export interface ListScroller extends Scroller {
  contentHeight: SharedValue<number>;
  rows: SharedValue<RowWindow>;
}

export interface PagerScroller extends Scroller {
  pageOffsets: number[];
}

export interface LiftedRow {
  source: SourceRow;
  element: ReactElement;
  width: number;
  /** The visible height, without the spacing below the row. */
  height: number;
  radius: number;
}

interface RegisteredList {
  viewRef: RefObject<View | null>;
  scroller: ListScroller;
  items: readonly { id: string }[];
  getLiftedRow: (itemId: string) => LiftedRow | null;
  /** Copies the current row layout into `scroller.rows`. */
  publishRows: () => void;
}

interface RegisteredPager {
  viewRef: RefObject<View | null>;
  scroller: PagerScroller;
}

export interface DragRegistry {
  lists: Map<string, RegisteredList>;
  targets: Map<string, RefObject<View | null>>;
  pagers: Set<RegisteredPager>;
}

interface DropZone {
  listId: string;
  rect: Rect;
  isAllowed: boolean;
}

/** Measured once at the lift. Worklets capture it, so it holds no React elements or plain refs. */
export interface DragLayout {
  source: SourceRow;
  /** The lifted row's top left corner at the lift. */
  origin: Point;
  /** Each `rect.x` is the list's position at a pager offset of 0. */
  lists: (DropZone & ListScroller & { liftScrollOffset: number })[];
  targets: DropZone[];
  pager: (PagerScroller & { rect: Rect }) | null;
}

export interface ActiveDrag {
  itemId: string;
  row: LiftedRow;
  layout: DragLayout;
  itemsByList: Record<string, readonly { id: string }[]>;
}

/** Where the pointer is: over a list at `gap`, or over that list's drop target when it is null. */
export interface Destination {
  listId: string;
  isAllowed: boolean;
  gap: Gap | null;
}
