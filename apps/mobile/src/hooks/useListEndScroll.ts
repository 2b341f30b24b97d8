import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type RefObject } from 'react';

const MAX_REVEAL_FRAME_COUNT = 30;

export interface ListEndScroll<Item> {
  /** Keeps appended items in view while the list is scrolled to its end. */
  listProps: { ref: RefObject<FlashListRef<Item> | null>; onContentSizeChange: () => void };
  /** Shows a just-appended item from any scroll position. */
  revealLastItem: () => Promise<void>;
}

function waitForFrame(): Promise<unknown> {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

/** Returns the number of items after the last visible one. */
function countItemsBelow<Item>(list: FlashListRef<Item> | null): number {
  if (!list?.props.data) return 0;
  return list.props.data.length - 1 - list.computeVisibleIndices().endIndex;
}

// FlashList's own scrollToEnd is avoided: its timer throws if the list unmounts first.
export function useListEndScroll<Item>(itemCount: number): ListEndScroll<Item> {
  const listRef = useRef<FlashListRef<Item>>(null);
  const previousCountRef = useRef(itemCount);

  function scrollToEnd(animated: boolean): void {
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated });
  }

  function followEnd(): void {
    const addedCount = itemCount - previousCountRef.current;
    previousCountRef.current = itemCount;
    if (addedCount > 0 && countItemsBelow(listRef.current) <= addedCount) scrollToEnd(true);
  }

  async function revealLastItem(): Promise<void> {
    // The list receives the new item with the next frame's render.
    await waitForFrame();
    // A long jump aims at estimated row heights, so it repeats as the real ones are measured.
    for (let frame = 0; frame < MAX_REVEAL_FRAME_COUNT; frame += 1) {
      if (countItemsBelow(listRef.current) <= 1) break;
      scrollToEnd(false);
      await waitForFrame();
    }
    await waitForFrame();
    scrollToEnd(true);
  }

  return { listProps: { ref: listRef, onContentSizeChange: followEnd }, revealLastItem };
}
