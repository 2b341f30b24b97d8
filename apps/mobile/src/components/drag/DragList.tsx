import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import {
  type ReactElement,
  type Ref,
  useCallback,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useDragContext, useDragState } from './DragContext';
import { DragGap } from './DragGap';
import { DragRow } from './DragRow';
import { DragShift } from './DragShift';
import type { LiftedRow } from './types';
import { useDropState } from './useDropState';
import { useListScroller } from './useListScroller';

// Anchoring would scroll the list to follow a reordered first row.
const NO_SCROLL_ANCHORING = { disabled: true };

type ListHandle<Item> = FlashListRef<Item> | null;

type ManagedProp =
  | 'data'
  | 'renderItem'
  | 'keyExtractor'
  | 'ListFooterComponent'
  | 'ItemSeparatorComponent'
  | 'maintainVisibleContentPosition'
  | 'onCommitLayoutEffect';

interface DragListProps<Item> extends Omit<FlashListProps<Item>, ManagedProp> {
  ref?: Ref<ListHandle<Item>>;
  listId: string;
  data: readonly Item[];
  /** Also draws the lifted copy. The list's left and right padding must be equal. */
  renderRow: (item: Item) => ReactElement;
  rowGap: number;
  rowRadius: number;
  footer?: ReactElement;
}

function getItemId(item: { id: string }): string {
  return item.id;
}

export function DragList<Item extends { id: string }>({
  ref,
  listId,
  data,
  renderRow,
  rowGap,
  rowRadius,
  footer,
  onContentSizeChange,
  ...listProps
}: DragListProps<Item>): ReactElement {
  const { registry } = useDragContext();
  const { activeDrag, lastMoves } = useDragState();
  const viewRef = useRef<View>(null);
  const listRef = useRef<FlashListRef<Item>>(null);
  const { scroller, publishRows } = useListScroller(listRef);
  useImperativeHandle<ListHandle<Item>, ListHandle<Item>>(ref, () => listRef.current);

  // The rows stay as they were at the lift, so that a sync cannot move them under the pointer.
  const [items, setItems] = useState(data);
  if (!activeDrag && items !== data) {
    setItems(data);
  }

  useLayoutEffect(() => {
    function getLiftedRow(itemId: string): LiftedRow | null {
      const list = listRef.current;
      const index = items.findIndex((item) => item.id === itemId);
      const item = items[index];
      const layout = list?.getLayout(index);
      if (!list || !item || !layout) {
        return null;
      }
      return {
        source: { listId, index, top: list.getFirstItemOffset() + layout.y, height: layout.height },
        element: renderRow(item),
        width: layout.width,
        height: layout.height - rowGap,
        radius: rowRadius,
      };
    }

    registry.lists.set(listId, { viewRef, scroller, items, getLiftedRow, publishRows });
    return () => {
      registry.lists.delete(listId);
    };
  }, [items, listId, publishRows, registry, renderRow, rowGap, rowRadius, scroller]);

  // No row of a list that refuses the drop can move, so the drag leaves their props as they are.
  const listDrag = useDropState(listId) === 'refused' ? null : activeDrag;
  const source = listDrag?.layout.source;
  const lastMove = lastMoves[listId];
  // FlashList does not render a row again when only its index changes, but does for a new function.
  const renderItem = useCallback<ListRenderItem<Item>>(
    ({ item, index }) => (
      <DragRow
        listId={listId}
        itemId={item.id}
        index={index}
        source={source}
        lastMove={lastMove}
        isLifted={item.id === listDrag?.itemId}
        rowGap={rowGap}
      >
        {renderRow(item)}
      </DragRow>
    ),
    [lastMove, listDrag, listId, renderRow, rowGap, source],
  );

  const incomingRowHeight = source && source.listId !== listId ? source.height : 0;

  return (
    <View ref={viewRef} collapsable={false} style={styles.viewport}>
      {activeDrag && (
        <DragGap listId={listId} row={activeDrag.row} scrollOffset={scroller.scrollOffset} />
      )}
      <FlashList
        {...listProps}
        ref={listRef}
        data={items}
        keyExtractor={getItemId}
        renderItem={renderItem}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        onCommitLayoutEffect={activeDrag ? publishRows : undefined}
        onContentSizeChange={(width, height) => {
          scroller.contentHeight.set(height);
          onContentSizeChange?.(width, height);
        }}
        ListFooterComponent={
          <View style={{ paddingBottom: incomingRowHeight }}>
            <DragShift listId={listId} index={items.length} source={source} lastMove={lastMove}>
              {footer}
            </DragShift>
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
