import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';

import { AppText } from './AppText';

interface OptionListProps<Item> extends Pick<
  FlashListProps<Item>,
  | 'data'
  | 'renderItem'
  | 'keyExtractor'
  | 'ListHeaderComponent'
  | 'onContentSizeChange'
> {
  /** The search that produced data. Each new value returns the list to its top. */
  query: string;
  /** Shown when query matches nothing. */
  noMatchMessage: string;
}

/** The scrolling list of a sheet. */
export const OptionList = <Item,>({
  query,
  noMatchMessage,
  ...listProps
}: OptionListProps<Item>): ReactElement => {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FlashList
      ref={listRef}
      role="radiogroup"
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={
        query === '' ? null : (
          <AppText color="secondary" className="px-8 py-10 text-center">
            {noMatchMessage}
          </AppText>
        )
      }
      {...listProps}
    />
  );
};
