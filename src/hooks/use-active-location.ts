import { useMemo } from 'react';

import { resolveActiveLocation } from '@/helpers/active-location';
import { useDeviceStore } from '@/stores/device.store';
import { selectGpsAccess, useGpsStore } from '@/stores/gps.store';
import { useLastFixStore } from '@/stores/last-fix.store';
import { useLocationsStore } from '@/stores/locations.store';
import { useSettingsStore } from '@/stores/settings.store';
import { useViewStore } from '@/stores/view.store';
import type { ActiveLocation, LocationSelection } from '@/types/location';

/** Resolves pickedLocation, or the default source when it is null. The result is memoized. */
export const useResolvedLocation = (
  pickedLocation: LocationSelection | null,
): ActiveLocation | null => {
  const locationSource = useSettingsStore((state) => state.locationSource);
  const defaultLocationId = useSettingsStore(
    (state) => state.defaultLocationId,
  );
  const savedLocations = useLocationsStore((state) => state.savedLocations);
  const lastFix = useLastFixStore((state) => state.lastFix);
  const isGpsAvailable = useGpsStore(selectGpsAccess) === 'available';
  const deviceTimezone = useDeviceStore((state) => state.timezone);

  return useMemo(
    () =>
      resolveActiveLocation({
        pickedLocation,
        locationSource,
        defaultLocationId,
        savedLocations,
        lastFix,
        isGpsAvailable,
        deviceTimezone,
      }),
    [
      pickedLocation,
      locationSource,
      defaultLocationId,
      savedLocations,
      lastFix,
      isGpsAvailable,
      deviceTimezone,
    ],
  );
};

/** The location that Finder, Moon and Sun show. */
export const useActiveLocation = (): ActiveLocation | null =>
  useResolvedLocation(useViewStore((state) => state.pickedLocation));
