import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { OptionList } from '@/components/OptionList';
import { OPTION_ROW_HEIGHT, OptionRow } from '@/components/OptionRow';
import { SearchInput } from '@/components/SearchInput';
import { Sheet } from '@/components/Sheet';
import { formatCoordinates } from '@/helpers/coordinates';
import { filterByQuery, foldForSearch } from '@/helpers/normalize-text';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useStarredLocationId } from '@/hooks/use-default-location';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useToastClearance } from '@/hooks/use-toast-clearance';
import { useLocationsStore } from '@/stores/locations.store';
import type { AddPurpose } from '@/types/location';

const MIN_SEARCHABLE_COUNT = 8;

interface LocationSheetProps {
  title: string;
  hint: string;
  /** A row above the saved locations. */
  header?: ReactElement;
  selectedId: string | null;
  onSelect: (locationId: string) => void;
  addPurpose: AddPurpose;
}

/** A whole route: a sheet that chooses one of the saved locations, or adds one. */
export const LocationSheet = ({
  title,
  hint,
  header,
  selectedId,
  onSelect,
  addPurpose,
}: LocationSheetProps): ReactElement => {
  const closeScreen = useCloseScreen();
  const savedLocations = useLocationsStore((state) => state.savedLocations);
  const starredId = useStarredLocationId();
  const [query, setQuery] = useState('');
  const [footerSize, handleFooterLayout] = useLayoutSize();
  useToastClearance(footerSize?.height ?? 0);

  const isSearchable = savedLocations.length >= MIN_SEARCHABLE_COUNT;
  const options = useMemo(
    () =>
      savedLocations.map((location) => ({
        location,
        searchText: foldForSearch(location.name),
      })),
    [savedLocations],
  );

  // FlashList has no height of its own, so the sheet follows the height of the list's content.
  const [contentHeight, setContentHeight] = useState(0);
  const minHeight = (options.length + (header ? 1 : 0)) * OPTION_ROW_HEIGHT;
  const listStyle = isSearchable
    ? { flex: 1 }
    : { flexShrink: 1, height: Math.max(minHeight, contentHeight) };

  const openForm = (): void =>
    router.replace({
      pathname: '/location-form',
      params: { purpose: addPurpose },
    });

  return (
    <Sheet title={title} onClose={closeScreen} isFullHeight={isSearchable}>
      {isSearchable ? (
        <SearchInput
          label="Search places"
          placeholder="Search places"
          query={query}
          onChange={setQuery}
        />
      ) : (
        <AppText
          variant="caption"
          color="secondary"
          className="-mt-2 px-gutter pb-3"
        >
          {hint}
        </AppText>
      )}
      <View style={listStyle}>
        <OptionList
          query={query}
          noMatchMessage="No saved place has that name."
          data={filterByQuery(options, query)}
          keyExtractor={({ location }) => location.id}
          ListHeaderComponent={query === '' ? header : null}
          onContentSizeChange={(_, height) => setContentHeight(height)}
          renderItem={({ item: { location } }) => (
            <OptionRow
              icon={location.id === starredId ? 'star' : 'map-marker'}
              title={location.name}
              description={formatCoordinates(location)}
              isSelected={location.id === selectedId}
              onPress={() => {
                onSelect(location.id);
                closeScreen();
              }}
            />
          )}
        />
      </View>
      <View onLayout={handleFooterLayout} className="px-gutter py-3">
        <Button
          label="Add a place"
          icon="plus"
          variant="secondary"
          onPress={openForm}
          className="border border-muted"
        />
      </View>
    </Sheet>
  );
};
