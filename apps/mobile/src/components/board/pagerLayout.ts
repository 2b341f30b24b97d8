import { STATUSES } from '@/domain/transitions';
import { SCREEN_PADDING } from '@/theme/layout';

const MIN_PAGE_WIDTH = 280;
/** The padding and the strip of the next column that show that the board scrolls. */
const NEXT_PAGE_STRIP_WIDTH = 44;

export interface PagerLayout {
  /** A column's width plus the padding on its left. */
  pageWidth: number;
  visibleColumnCount: number;
  pageOffsets: number[];
}

export function getPagerLayout(viewportWidth: number): PagerLayout {
  const columnCount = STATUSES.length;
  const fittingCount = Math.floor(viewportWidth / MIN_PAGE_WIDTH);
  const visibleColumnCount = Math.min(Math.max(fittingCount, 1), columnCount);
  const trailingWidth = visibleColumnCount === columnCount ? SCREEN_PADDING : NEXT_PAGE_STRIP_WIDTH;
  const pageWidth = Math.floor((viewportWidth - trailingWidth) / visibleColumnCount);
  const maxOffset = Math.max(pageWidth * columnCount + SCREEN_PADDING - viewportWidth, 0);
  const pageOffsets = Array.from({ length: columnCount - visibleColumnCount + 1 }, (_, index) =>
    Math.min(index * pageWidth, maxOffset),
  );
  return { pageWidth, visibleColumnCount, pageOffsets };
}
