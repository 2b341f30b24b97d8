const MIN_TILE_WIDTH = 54;
const TILE_HEIGHT = 49;
// The rest of the height above the keyboard belongs to the header, the idea list and the field.
const MAX_HEIGHT_RATIO = 0.2;
// A partly visible tile shows that the rows scroll.
const PARTIAL_TILE_RATIO = 0.25;

interface TileLayout {
  columnCount: number;
  visibleColumnCount: number;
  tileWidth: number;
}

/** Wraps tiles into as many rows as `area` can spare. Further columns scroll sideways. */
export function getTileLayout(
  tileCount: number,
  area: { width: number; height: number },
): TileLayout {
  const visibleColumnCount = Math.floor(area.width / MIN_TILE_WIDTH);
  const maxRowCount = Math.max(Math.floor((area.height * MAX_HEIGHT_RATIO) / TILE_HEIGHT), 1);
  const columnCount = Math.max(visibleColumnCount, Math.ceil(tileCount / maxRowCount));
  const partialCount = columnCount > visibleColumnCount ? PARTIAL_TILE_RATIO : 0;
  const tileWidth = Math.floor(area.width / (visibleColumnCount + partialCount));
  return { columnCount, visibleColumnCount, tileWidth };
}
