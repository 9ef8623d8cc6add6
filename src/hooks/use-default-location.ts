import { findLocation, useLocationsStore } from '@/stores/locations.store';
import { useSettingsStore } from '@/stores/settings.store';
import type { SavedLocation } from '@/types/location';

export const useDefaultLocation = (): SavedLocation | undefined => {
  const locationId = useSettingsStore((state) => state.defaultLocationId);
  return useLocationsStore((state) => findLocation(state, locationId));
};

/** Returns the id of the saved location that has the star, or null when GPS has it. */
export const useStarredLocationId = (): string | null => {
  const locationSource = useSettingsStore((state) => state.locationSource);
  const location = useDefaultLocation();
  return locationSource === 'saved' && location ? location.id : null;
};
