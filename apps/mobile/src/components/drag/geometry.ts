// Worklets are not hoisted, so each function here is declared before its first use.

export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point {
  width: number;
  height: number;
}

/** The layout of the rows around the viewport, in the list's content coordinates. */
export interface RowWindow {
  startIndex: number;
  /** The top of each row from `startIndex` on, then the bottom of the last one. */
  edges: number[];
}

/** The lifted row in its own list. `height` includes the spacing below it. */
export interface SourceRow {
  listId: string;
  index: number;
  top: number;
  height: number;
}

/** The drop position: before the row at `index`, counted with the source row still present. */
export interface Gap {
  listId: string;
  index: number;
  top: number;
}

const TARGET_HIT_SLOP = 12;
const VERTICAL_EDGE_SIZE = 64;
const HORIZONTAL_EDGE_SIZE = 40;
const BASE_SCROLL_POINTS_PER_MS = 0.6;
const MAX_ACCELERATION = 4;
const ACCELERATION_INTERVAL_MS = 1000;

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Returns the index of the value nearest to `target`; the first one wins a tie. */
export function findNearestIndex(values: readonly number[], target: number): number {
  'worklet';
  const distances = values.map((value) => Math.abs(value - target));
  return distances.indexOf(Math.min(...distances));
}

export function findNearestZone<Zone extends { rect: Rect }>(
  zones: readonly Zone[],
  x: number,
): Zone | undefined {
  'worklet';
  const centers = zones.map(({ rect }) => rect.x + rect.width / 2);
  return zones[findNearestIndex(centers, x)];
}

/** Returns the vertical range in which the pointer selects a drop target; empty without targets. */
export function getTargetArea(rects: readonly Rect[]): { top: number; bottom: number } {
  'worklet';
  return {
    top: Math.min(...rects.map((rect) => rect.y)) - TARGET_HIT_SLOP,
    bottom: Math.max(...rects.map((rect) => rect.y + rect.height)) + TARGET_HIT_SLOP,
  };
}

/**
 * Returns the gap whose top is nearest to the lifted row's top. It reads the layout without the
 * gap, so rows of differing heights cannot make the result oscillate.
 */
export function findGap(listId: string, rows: RowWindow, source: SourceRow, rowTop: number): Gap {
  'worklet';
  const gapTops = rows.edges.map((edge, offset) =>
    listId === source.listId && rows.startIndex + offset > source.index
      ? edge - source.height
      : edge,
  );
  const nearestOffset = findNearestIndex(gapTops, rowTop);
  return { listId, index: rows.startIndex + nearestOffset, top: gapTops[nearestOffset] ?? 0 };
}

export function getSourceGap({ listId, index, top }: SourceRow): Gap {
  'worklet';
  return { listId, index, top };
}

/** A gap after the last row of `listId`, which closes the source row and moves no row of that list. */
export function getEndGap(listId: string): Gap {
  return { listId, index: Infinity, top: 0 };
}

export function isSourceGap(gap: Gap, source: SourceRow): boolean {
  'worklet';
  return (
    gap.listId === source.listId && (gap.index === source.index || gap.index === source.index + 1)
  );
}

/** Returns the translation of the row at `index` that closes the source row and opens `gap`. */
export function getRowShift(listId: string, index: number, source: SourceRow, gap: Gap): number {
  'worklet';
  const isAfterGap = listId === gap.listId && index >= gap.index;
  const isAfterSource = listId === source.listId && index > source.index;
  return (Number(isAfterGap) - Number(isAfterSource)) * source.height;
}

/** Returns -1 at the top edge of `viewport` or above, 1 at the bottom or below, 0 in between. */
export function getVerticalEdgeDepth(viewport: Rect, y: number): number {
  'worklet';
  const edgeSize = Math.min(VERTICAL_EDGE_SIZE, viewport.height / 4);
  const topDepth = (viewport.y + edgeSize - y) / edgeSize;
  const bottomDepth = (y - (viewport.y + viewport.height - edgeSize)) / edgeSize;
  return clampValue(bottomDepth, 0, 1) - clampValue(topDepth, 0, 1);
}

/** Returns points per millisecond. The speed grows with `holdMs`, for lists of hundreds of rows. */
export function getScrollVelocity(edgeDepth: number, holdMs: number): number {
  'worklet';
  const acceleration = clampValue(holdMs / ACCELERATION_INTERVAL_MS, 1, MAX_ACCELERATION);
  return edgeDepth * BASE_SCROLL_POINTS_PER_MS * acceleration;
}

export function getHorizontalEdgeDirection(viewport: Rect, x: number): -1 | 0 | 1 {
  'worklet';
  if (x < viewport.x + HORIZONTAL_EDGE_SIZE) {
    return -1;
  }
  return x > viewport.x + viewport.width - HORIZONTAL_EDGE_SIZE ? 1 : 0;
}

export function getAdjacentPageOffset(
  pageOffsets: readonly number[],
  scrollOffset: number,
  direction: number,
): number {
  'worklet';
  return pageOffsets[findNearestIndex(pageOffsets, scrollOffset) + direction] ?? scrollOffset;
}

/** Returns the pager offset that shows all of `list`, which is `scrollOffset` if it already does. */
export function getRevealingPageOffset(
  pageOffsets: readonly number[],
  viewport: Rect,
  scrollOffset: number,
  list: Rect,
): number {
  'worklet';
  const left = list.x - viewport.x;
  if (left >= scrollOffset && left + list.width <= scrollOffset + viewport.width) {
    return scrollOffset;
  }
  return pageOffsets[findNearestIndex(pageOffsets, left)] ?? scrollOffset;
}
