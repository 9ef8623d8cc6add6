import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { SavedLocation } from '@/types/location';

import { createPersistOptions } from './persist-options';

export const MAX_LOCATION_COUNT = 1000;

export interface LocationsState {
  /** Oldest first. */
  savedLocations: SavedLocation[];
}

export const useLocationsStore = create<LocationsState>()(
  persist(
    (): LocationsState => ({ savedLocations: [] }),
    createPersistOptions('moonvane.locations'),
  ),
);

export const findLocation = (
  { savedLocations }: LocationsState,
  locationId: string | null | undefined,
): SavedLocation | undefined =>
  savedLocations.find(({ id }) => id === locationId);

export const selectIsAtLimit = ({ savedLocations }: LocationsState): boolean =>
  savedLocations.length >= MAX_LOCATION_COUNT;
