import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { selectGpsSource, selectSavedSource } from '@/actions/settings';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { RowCard } from '@/components/RowCard';
import { SegmentedChoice } from '@/components/SegmentedChoice';
import { TextButton } from '@/components/TextButton';
import { Touchable } from '@/components/Touchable';
import {
  useDefaultLocation,
  useStarredLocationId,
} from '@/hooks/use-default-location';
import { useLocationsStore } from '@/stores/locations.store';

import { SettingRow } from './SettingRow';
import { WidgetPermissionRow } from './WidgetPermissionRow';

const SOURCES = [
  { value: 'gps', label: 'GPS' },
  { value: 'saved', label: 'Saved place' },
];

const openForm = (): void =>
  router.navigate({
    pathname: '/location-form',
    params: { purpose: 'default' },
  });

export const LocationSettings = (): ReactElement => {
  const hasLocations = useLocationsStore(
    (state) => state.savedLocations.length > 0,
  );
  const defaultName = useDefaultLocation()?.name ?? 'None';
  const source = useStarredLocationId() === null ? 'gps' : 'saved';

  return (
    <RowCard>
      <SettingRow label="Default source">
        {hasLocations ? (
          <SegmentedChoice
            label="Default source"
            segments={SOURCES}
            value={source}
            onChange={(value) =>
              value === 'gps' ? selectGpsSource() : selectSavedSource()
            }
            minWidth={196}
            canGrow
          />
        ) : (
          <AppText color="secondary">GPS</AppText>
        )}
      </SettingRow>
      {hasLocations ? (
        <Touchable
          aria-label={`Default place: ${defaultName}`}
          onPress={() => router.navigate('/default-location')}
          className="min-h-[60px] flex-row items-center gap-3"
        >
          <AppText>Default place</AppText>
          <View className="-mr-1.5 flex-1 flex-row items-center justify-end">
            <AppText color="secondary" numberOfLines={1} className="shrink">
              {defaultName}
            </AppText>
            <Icon name="chevron-right" size={22} />
          </View>
        </Touchable>
      ) : (
        <SettingRow label="Default place" hint="Nothing saved yet">
          <TextButton label="Add a place" onPress={openForm} />
        </SettingRow>
      )}
      {source === 'gps' && <WidgetPermissionRow />}
    </RowCard>
  );
};
