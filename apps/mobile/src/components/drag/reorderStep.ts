/**
 * Returns the `beforeId` that moves `itemId` by one row: null for the end of the list, and
 * undefined when the item is already first (up) or last (down).
 */
export function getBeforeIdForStep(
  items: readonly { id: string }[],
  itemId: string,
  direction: 'up' | 'down',
): string | null | undefined {
  const index = items.findIndex((item) => item.id === itemId);
  if (index === -1) {
    return undefined;
  }
  if (direction === 'up') {
    return items[index - 1]?.id;
  }
  return index === items.length - 1 ? undefined : (items[index + 2]?.id ?? null);
}
