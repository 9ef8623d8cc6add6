import type { KeyValueStorage } from '@/services/types';
import type { LocationFix, SavedLocation } from '@/types/location';
import type { Settings } from '@/types/settings';

export interface StoredState {
  settings?: Partial<Settings>;
  savedLocations?: SavedLocation[];
  lastFix?: LocationFix;
  hasCompletedFirstLaunch?: boolean;
}

const DEFAULT_SETTINGS: Settings = {
  locationSource: 'gps',
  defaultLocationId: null,
  targetToleranceDeg: 5,
  clock24h: true,
  distanceUnit: 'km',
};

const serialize = (state: object): string =>
  JSON.stringify({ state, version: 1 });

/** Returns the storage items of an installation in the given state, at format version 1. */
export const createStorageItems = ({
  settings,
  savedLocations,
  lastFix,
  hasCompletedFirstLaunch = true,
}: StoredState): Record<string, string> => ({
  ...(settings && {
    'moonvane.settings': serialize({ ...DEFAULT_SETTINGS, ...settings }),
  }),
  ...(savedLocations && {
    'moonvane.locations': serialize({ savedLocations }),
  }),
  ...(lastFix && { 'moonvane.lastFix': serialize({ lastFix }) }),
  ...(hasCompletedFirstLaunch && {
    'moonvane.firstLaunch': serialize({ hasCompletedFirstLaunch }),
  }),
});

export class FakeStorage implements KeyValueStorage {
  items: Record<string, string>;

  constructor(items: Record<string, string> = {}) {
    this.items = { ...items };
  }

  async getItem(key: string): Promise<string | null> {
    return this.items[key] ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.items[key] = value;
  }

  async removeItem(key: string): Promise<void> {
    delete this.items[key];
  }
}
