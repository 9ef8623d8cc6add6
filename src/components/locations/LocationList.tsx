import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  type ReactElement,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';

import { MINUTE_MS } from '@/helpers/time';
import { useNow } from '@/hooks/use-now';
import type { SavedLocation } from '@/types/location';

import { SavedLocationRow } from './SavedLocationRow';

interface LocationListProps {
  locations: SavedLocation[];
  starredId: string | null;
  header: ReactElement;
  /** Space after the last row, which lets it scroll clear of the floating button. */
  bottomPadding: number;
}

export const LocationList = ({
  locations,
  starredId,
  header,
  bottomPadding,
}: LocationListProps): ReactElement => {
  const nowMs = useNow(MINUTE_MS);
  const listRef = useRef<FlashListRef<SavedLocation>>(null);
  const [swipedId, setSwipedId] = useState<string | null>(null);

  const handleSwipeChange = useCallback((id: string, isSwiped: boolean) => {
    setSwipedId((currentId) => {
      if (isSwiped) return id;
      return currentId === id ? null : currentId;
    });
  }, []);

  // A new location is appended, which can be below the visible rows.
  const lastId = locations.at(-1)?.id;
  const previousRef = useRef({ lastId, count: locations.length });
  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { lastId, count: locations.length };
    if (lastId !== previous.lastId && locations.length > previous.count) {
      listRef.current?.scrollToEnd();
    }
  }, [lastId, locations.length]);

  return (
    <FlashList
      ref={listRef}
      data={locations}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <SavedLocationRow
          location={item}
          nowMs={nowMs}
          isStarred={item.id === starredId}
          isSwiped={item.id === swipedId}
          onSwipeChange={handleSwipeChange}
        />
      )}
      ListHeaderComponent={header}
      contentContainerStyle={{ paddingBottom: bottomPadding }}
      maintainVisibleContentPosition={{ disabled: true }}
      onScrollBeginDrag={() => setSwipedId(null)}
      indicatorStyle="white"
    />
  );
};
