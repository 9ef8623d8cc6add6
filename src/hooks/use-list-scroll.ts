import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback, useEffect, useRef } from 'react';

type ScrollProps<Item> = Pick<FlashListProps<Item>, 'onLoad' | 'onScroll'> & {
  ref: RefObject<FlashListRef<Item> | null>;
};

/** Returns the props that make a FlashList scroll to an appended item, and keep its offset across a remount. */
export const useListScroll = <Item extends { id: string }>(
  items: Item[],
): ScrollProps<Item> => {
  const ref = useRef<FlashListRef<Item>>(null);
  const offsetRef = useRef(0);
  const shownItemsRef = useRef(items);

  /** Returns false when no item was appended since the list last showed its items. */
  const scrollToAppendedItem = useCallback((): boolean => {
    const shownItems = shownItemsRef.current;
    shownItemsRef.current = items;
    const isAppended =
      items.length > shownItems.length &&
      items.at(-1)?.id !== shownItems.at(-1)?.id;
    if (isAppended)
      void ref.current?.scrollToIndex({ index: items.length - 1 });
    return isAppended;
  }, [items]);

  useEffect(() => {
    if (ref.current) scrollToAppendedItem();
  }, [scrollToAppendedItem]);

  return {
    ref,
    onLoad: () => {
      if (scrollToAppendedItem()) return;
      ref.current?.scrollToOffset({
        offset: offsetRef.current,
        animated: false,
      });
    },
    onScroll: ({ nativeEvent }) => {
      // The last event of a scroll can arrive after the list has collapsed, and then reports an offset of 0.
      if (nativeEvent.layoutMeasurement.height === 0) return;
      offsetRef.current = nativeEvent.contentOffset.y;
    },
  };
};
