import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { Rect } from './geometry';
import type { ActiveDrag, DragLayout, DragRegistry } from './types';

function measureInWindow(viewRef: RefObject<View | null>): Promise<Rect> {
  return new Promise((resolve) => {
    viewRef.current?.measureInWindow((x, y, width, height) => resolve({ x, y, width, height }));
  });
}

interface MeasureOptions {
  containerRef: RefObject<View | null>;
  registry: DragRegistry;
  listId: string;
  itemId: string;
  canDrop: (itemId: string, toListId: string) => boolean;
}

/** Measures everything that a drag needs. Resolves null if the row no longer exists. */
export async function measureDrag(options: MeasureOptions): Promise<ActiveDrag | null> {
  const { containerRef, registry, listId: sourceListId, itemId, canDrop } = options;

  async function measureRect(viewRef: RefObject<View | null>, offsetX = 0): Promise<Rect> {
    const [container, rect] = await Promise.all([
      measureInWindow(containerRef),
      measureInWindow(viewRef),
    ]);
    return { ...rect, x: rect.x - container.x + offsetX, y: rect.y - container.y };
  }

  function isAllowed(listId: string): boolean {
    return listId === sourceListId || canDrop(itemId, listId);
  }

  const [pager] = registry.pagers;
  const pagerOffset = pager?.scroller.scrollOffset.get() ?? 0;
  const [lists, targets, pagerRect] = await Promise.all([
    Promise.all(
      [...registry.lists].map(async ([listId, { viewRef, scroller }]) => ({
        ...scroller,
        listId,
        isAllowed: isAllowed(listId),
        liftScrollOffset: scroller.scrollOffset.get(),
        rect: await measureRect(viewRef, pagerOffset),
      })),
    ),
    Promise.all(
      [...registry.targets].map(async ([listId, viewRef]) => ({
        listId,
        isAllowed: isAllowed(listId),
        rect: await measureRect(viewRef),
      })),
    ),
    pager && measureRect(pager.viewRef),
  ]);

  const row = registry.lists.get(sourceListId)?.getLiftedRow(itemId);
  const sourceList = lists.find((list) => list.listId === sourceListId);
  if (!row || !sourceList) {
    return null;
  }
  registry.lists.forEach((list) => list.publishRows());
  const layout: DragLayout = {
    source: row.source,
    origin: {
      x: sourceList.rect.x - pagerOffset + (sourceList.rect.width - row.width) / 2,
      y: sourceList.rect.y + row.source.top - sourceList.liftScrollOffset,
    },
    lists,
    targets,
    pager: pager && pagerRect ? { ...pager.scroller, rect: pagerRect } : null,
  };
  const itemsByList = Object.fromEntries(
    [...registry.lists].map(([listId, list]) => [listId, list.items]),
  );
  return { itemId, row, layout, itemsByList };
}
