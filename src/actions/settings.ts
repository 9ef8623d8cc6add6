import { clamp } from '@/helpers/math';
import { findLocation, useLocationsStore } from '@/stores/locations.store';
import { useSettingsStore } from '@/stores/settings.store';
import {
  type DistanceUnit,
  MAX_TOLERANCE_DEG,
  MIN_TOLERANCE_DEG,
  type Settings,
} from '@/types/settings';

import { pickLocation } from './view';

/** Also clears the picked location, which would otherwise mask the change. */
const changeDefault = (
  changes: Partial<Pick<Settings, 'locationSource' | 'defaultLocationId'>>,
): void => {
  useSettingsStore.setState(changes);
  pickLocation(null);
};

/** Keeps defaultLocationId, which is the fallback when there is no fix. */
export const selectGpsSource = (): void =>
  changeDefault({ locationSource: 'gps' });

/** Without locationId, selects the default location, or else the oldest one. */
export const selectSavedSource = (locationId?: string): void => {
  const locations = useLocationsStore.getState();
  const { defaultLocationId } = useSettingsStore.getState();
  const location =
    findLocation(locations, locationId ?? defaultLocationId) ??
    locations.savedLocations[0];
  if (location) {
    changeDefault({ locationSource: 'saved', defaultLocationId: location.id });
  }
};

/** Keeps the source. */
export const setDefaultLocation = (locationId: string): void =>
  changeDefault({ defaultLocationId: locationId });

/** Returns the source to GPS when defaultLocationId names no saved location. */
export const clearMissingDefaultLocation = (): void => {
  const { locationSource, defaultLocationId } = useSettingsStore.getState();
  const needsLocation =
    locationSource === 'saved' || defaultLocationId !== null;
  if (
    needsLocation &&
    !findLocation(useLocationsStore.getState(), defaultLocationId)
  ) {
    useSettingsStore.setState({
      locationSource: 'gps',
      defaultLocationId: null,
    });
  }
};

export const setTargetTolerance = (toleranceDeg: number): void => {
  useSettingsStore.setState({
    targetToleranceDeg: clamp(
      toleranceDeg,
      MIN_TOLERANCE_DEG,
      MAX_TOLERANCE_DEG,
    ),
  });
};

export const setClock24h = (clock24h: boolean): void => {
  useSettingsStore.setState({ clock24h });
};

export const setDistanceUnit = (distanceUnit: DistanceUnit): void => {
  useSettingsStore.setState({ distanceUnit });
};
