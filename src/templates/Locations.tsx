import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { GpsRow } from '@/components/locations/GpsRow';
import { LocationList } from '@/components/locations/LocationList';
import { StorageNotice } from '@/components/locations/StorageNotice';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/SectionTitle';
import { SettingsButton } from '@/components/SettingsButton';
import { TAB_BAR_HEIGHT } from '@/components/TabBar';
import { useStarredLocationId } from '@/hooks/use-default-location';
import { useToastClearance } from '@/hooks/use-toast-clearance';
import { useLocationsStore } from '@/stores/locations.store';
import { useStorageStore } from '@/stores/storage.store';

/** The Add button's height and its margin above the tab bar. */
const ADD_BUTTON_CLEARANCE = 52 + 16;

/** On a shorter screen, a button inside the empty state could be out of view or under the toast. */
const MIN_INLINE_ADD_HEIGHT = 800;

export const Locations = (): ReactElement => {
  const savedLocations = useLocationsStore((state) => state.savedLocations);
  const starredId = useStarredLocationId();
  const fault = useStorageStore((state) => state.faults.locations);
  // With a fault, an empty list does not mean that nothing is stored.
  const isEmpty = savedLocations.length === 0 && !fault;
  const { height, fontScale } = useWindowDimensions();
  const isAddPinned = !isEmpty || height / fontScale < MIN_INLINE_ADD_HEIGHT;
  useToastClearance(TAB_BAR_HEIGHT + (isAddPinned ? ADD_BUTTON_CLEARANCE : 0));

  const header = (
    <View className="px-gutter pt-1">
      {fault && <StorageNotice fault={fault} />}
      <GpsRow isStarred={starredId === null} />
      {savedLocations.length > 0 && <SectionTitle title="Saved places" />}
    </View>
  );

  const addButton = (
    <Button
      label="Add"
      icon="plus"
      onPress={() => router.navigate('/location-form')}
    />
  );

  return (
    <Screen>
      <View className="flex-row items-center justify-between px-gutter py-2">
        <AppText variant="title" role="heading">
          Locations
        </AppText>
        <SettingsButton />
      </View>
      {isEmpty ? (
        <>
          <ScrollView
            contentContainerClassName="grow"
            alwaysBounceVertical={false}
          >
            {header}
            <EmptyState
              title="No saved places yet."
              message={'Add home or a campsite\nto see its moon and sun.'}
            >
              {!isAddPinned && addButton}
            </EmptyState>
          </ScrollView>
          {isAddPinned && (
            <View className="px-gutter pb-4 pt-2">{addButton}</View>
          )}
        </>
      ) : (
        <>
          <LocationList
            locations={savedLocations}
            starredId={starredId}
            header={header}
            bottomPadding={ADD_BUTTON_CLEARANCE + 8}
          />
          <View className="absolute bottom-4 right-gutter">{addButton}</View>
        </>
      )}
    </Screen>
  );
};
