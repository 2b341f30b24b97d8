import {
  findGap,
  findNearestZone,
  getAdjacentPageOffset,
  getHorizontalEdgeDirection,
  getRevealingPageOffset,
  getRowShift,
  getScrollVelocity,
  getTargetArea,
  getVerticalEdgeDepth,
  isSourceGap,
} from './geometry';

// Rows of heights 100, 40, 200 and 60. The second one is lifted.
const rows = { startIndex: 0, edges: [0, 100, 140, 340, 400] };
const source = { listId: 'a', index: 1, top: 100, height: 40 };
const viewport = { x: 0, y: 200, width: 390, height: 500 };
const pageOffsets = [0, 340, 680, 982];

describe('findGap', () => {
  it.each([
    [-500, 0, 0],
    [49, 0, 0],
    [100, 1, 100],
    [199, 1, 100],
    [201, 3, 300],
    [5000, 4, 360],
  ])('maps rowTop=%d in the source list to index=%d and top=%d', (rowTop, index, top) => {
    expect(findGap('a', rows, source, rowTop)).toEqual({ listId: 'a', index, top });
  });

  it('does not subtract the source height in another list', () => {
    expect(findGap('b', rows, source, 330)).toEqual({ listId: 'b', index: 3, top: 340 });
  });

  it('returns index 0 in an empty list', () => {
    expect(findGap('b', { startIndex: 0, edges: [8] }, source, 300)).toEqual({
      listId: 'b',
      index: 0,
      top: 8,
    });
  });

  it('counts from startIndex when the source row is outside the window', () => {
    const distantRows = { startIndex: 400, edges: [40_000, 40_100, 40_200] };

    expect(findGap('a', distantRows, source, 40_070)).toEqual({
      listId: 'a',
      index: 401,
      top: 40_060,
    });
  });
});

describe('isSourceGap', () => {
  it.each([
    ['a', 0, false],
    ['a', 1, true],
    ['a', 2, true],
    ['a', 3, false],
    ['b', 1, false],
  ])('for listId=%s and index=%d returns %s', (listId, index, expected) => {
    expect(isSourceGap({ listId, index, top: 0 }, source)).toBe(expected);
  });
});

describe('getRowShift', () => {
  function getShifts(listId: string, gapListId: string, gapIndex: number) {
    const gap = { listId: gapListId, index: gapIndex, top: 0 };
    return [0, 2, 3].map((index) => getRowShift(listId, index, source, gap));
  }

  it('moves no row while the gap is at the source', () => {
    expect(getShifts('a', 'a', 1)).toEqual([0, 0, 0]);
  });

  it('moves the passed rows down for a gap above the source', () => {
    expect(getShifts('a', 'a', 0)).toEqual([40, 0, 0]);
  });

  it('moves the passed rows up for a gap below the source', () => {
    expect(getShifts('a', 'a', 3)).toEqual([0, -40, 0]);
  });

  it('closes the source row for a gap in another list', () => {
    expect(getShifts('a', 'b', 2)).toEqual([0, -40, -40]);
  });

  it('opens the gap in the other list', () => {
    expect(getShifts('b', 'b', 2)).toEqual([0, 40, 40]);
  });
});

describe('drop targets', () => {
  const zones = [16, 108, 200].map((x) => ({ rect: { x, y: 100, width: 86, height: 54 } }));

  it('selects the nearest zone for a pointer between two zones', () => {
    expect(findNearestZone(zones, 107)).toBe(zones[1]);
  });

  it('extends the target area by the hit slop', () => {
    expect(getTargetArea(zones.map((zone) => zone.rect))).toEqual({ top: 88, bottom: 166 });
  });

  it('has no target area without targets', () => {
    expect(getTargetArea([]).bottom).toBe(-Infinity);
  });
});

describe('edge scrolling', () => {
  it.each([
    [0, -1],
    [232, -0.5],
    [450, 0],
    [668, 0.5],
    [900, 1],
  ])('maps y=%d to edgeDepth=%d', (y, expected) => {
    expect(getVerticalEdgeDepth(viewport, y)).toBe(expected);
  });

  it('accelerates with holdMs up to four times the initial velocity', () => {
    const initialVelocity = getScrollVelocity(1, 0);

    expect(getScrollVelocity(1, 2000)).toBe(2 * initialVelocity);
    expect(getScrollVelocity(1, 60_000)).toBe(4 * initialVelocity);
  });

  it.each([
    [10, -1],
    [195, 0],
    [380, 1],
  ])('maps x=%d to direction=%d', (x, expected) => {
    expect(getHorizontalEdgeDirection(viewport, x)).toBe(expected);
  });

  it.each([
    [0, 1, 340],
    [350, -1, 0],
    [0, -1, 0],
    [982, 1, 982],
  ])('turns from offset=%d in direction=%d to offset=%d', (offset, direction, expected) => {
    expect(getAdjacentPageOffset(pageOffsets, offset, direction)).toBe(expected);
  });
});

describe('getRevealingPageOffset', () => {
  const secondList = { x: 352, y: 200, width: 328, height: 500 };

  it('returns the page of a partly visible list', () => {
    expect(getRevealingPageOffset(pageOffsets, viewport, 0, secondList)).toBe(340);
  });

  it('keeps the offset when the list is fully visible', () => {
    expect(getRevealingPageOffset(pageOffsets, { ...viewport, width: 800 }, 0, secondList)).toBe(0);
  });
});
