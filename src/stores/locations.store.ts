import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { SavedLocation } from '@/types/location';

import { createPersistOptions } from './persist-options';

interface LocationsState {
  /** Oldest first. */
  savedLocations: SavedLocation[];
}

export const useLocationsStore = create<LocationsState>()(
  persist(
    (): LocationsState => ({ savedLocations: [] }),
    createPersistOptions('moonvane.locations'),
  ),
);
