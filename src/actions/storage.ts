import type { Mutate, StoreApi } from 'zustand';
import { createJSONStorage } from 'zustand/middleware';

import type { Services } from '@/services/types';
import { useFirstLaunchStore } from '@/stores/first-launch.store';
import { useLastFixStore } from '@/stores/last-fix.store';
import { useLocationsStore } from '@/stores/locations.store';
import { useSettingsStore } from '@/stores/settings.store';

const connectStore = async <State>(
  store: Mutate<StoreApi<State>, [['zustand/persist', State]]>,
  storage: Services['storage'],
): Promise<void> => {
  store.persist.setOptions({ storage: createJSONStorage(() => storage) });
  await store.persist.rehydrate();
};

/** Fills the persistent stores from storage, and makes them write each later change to it. */
export const loadStoredState = async ({
  storage,
  deviceSettings,
}: Pick<Services, 'storage' | 'deviceSettings'>): Promise<void> => {
  useSettingsStore.setState({
    clock24h: deviceSettings.uses24HourClock(),
    distanceUnit: deviceSettings.getDistanceUnit(),
  });
  await Promise.all([
    connectStore(useSettingsStore, storage),
    connectStore(useLocationsStore, storage),
    connectStore(useLastFixStore, storage),
    connectStore(useFirstLaunchStore, storage),
  ]);
};
