import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';

import { MINUTE_MS } from '@/helpers/time';
import { useIsCollapsed } from '@/hooks/use-is-collapsed';
import { useListScroll } from '@/hooks/use-list-scroll';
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
  const [swipedId, setSwipedId] = useState<string | null>(null);

  const handleSwipeChange = useCallback((id: string, isSwiped: boolean) => {
    setSwipedId((currentId) => {
      if (isSwiped) return id;
      return currentId === id ? null : currentId;
    });
  }, []);

  // In a collapsed screen FlashList measures each row as 0 high and mounts all of them, so it is unmounted there.
  const [isCollapsed, containerRef] = useIsCollapsed();
  const scrollProps = useListScroll(locations);

  return (
    <View ref={containerRef} className="flex-1">
      {!isCollapsed && (
        <FlashList
          {...scrollProps}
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
      )}
    </View>
  );
};
