import {
  parseFirstLaunchState,
  parseLastFixState,
  parseLocationsState,
  parseSettingsState,
} from '@/helpers/stored-formats';
import { SECOND_MS } from '@/helpers/time';
import { raceWithTimeout } from '@/helpers/timeout';
import type { KeyValueStorage, Services } from '@/services/types';
import { useFirstLaunchStore } from '@/stores/first-launch.store';
import { useLastFixStore } from '@/stores/last-fix.store';
import { useLocationsStore } from '@/stores/locations.store';
import { useSettingsStore } from '@/stores/settings.store';
import {
  type StorageFault,
  type StoreConnection,
  type StoredItemName,
  useStorageStore,
} from '@/stores/storage.store';
import { useToastStore } from '@/stores/toast.store';

import { completeFirstLaunch } from './first-launch';
import { clearMissingDefaultLocation } from './settings';
import { type ConnectionOptions, connectStore } from './store-connection';
import { hideToast, showToast } from './toast';

/** A read that takes longer is applied when it arrives. */
export const STARTUP_TIMEOUT_MS = 3 * SECOND_MS;

const FAULT_MESSAGES: Record<StorageFault, string> = {
  readFailed: 'Couldn’t open your saved data, so changes can’t be saved yet.',
  writeFailed: 'Couldn’t save your changes. Check this phone’s free space.',
  newerFormat:
    'Your data is from a newer Moonvane. Update the app to save changes.',
};

const hideResolvedFaultToast = (): void => {
  const message = useToastStore.getState().toast?.message ?? '';
  const hasFault = Object.values(useStorageStore.getState().faults).some(
    Boolean,
  );
  if (!hasFault && Object.values(FAULT_MESSAGES).includes(message)) hideToast();
};

const reportResult = (
  itemName: StoredItemName,
  fault: StorageFault | null,
): void => {
  useStorageStore.setState(({ faults }) => ({
    faults: { ...faults, [itemName]: fault },
  }));
  if (!fault) {
    hideResolvedFaultToast();
    return;
  }
  const retry = { label: 'Retry', onPress: () => void synchronizeStorage() };
  showToast({
    message: FAULT_MESSAGES[fault],
    isError: true,
    action: fault === 'newerFormat' ? undefined : retry,
  });
};

const reportInvalidData = (): void =>
  showToast({
    message: 'Some saved data was damaged. Check your places and settings.',
    isError: true,
  });

const connectStores = (
  storage: KeyValueStorage,
): Record<StoredItemName, StoreConnection> => {
  const connectItem = <State extends object>(
    itemName: StoredItemName,
    options: Pick<
      ConnectionOptions<State>,
      'store' | 'parseState' | 'mergeState'
    >,
  ): StoreConnection =>
    connectStore({
      ...options,
      storage,
      onResult: (fault) => reportResult(itemName, fault),
      onInvalidData: reportInvalidData,
    });

  return {
    settings: connectItem('settings', {
      store: useSettingsStore,
      parseState: parseSettingsState,
    }),
    locations: connectItem('locations', {
      store: useLocationsStore,
      parseState: parseLocationsState,
      // Until the first read, the store holds only locations that were added since launch.
      mergeState: ({ savedLocations = [] }, current) => ({
        savedLocations: [...savedLocations, ...current.savedLocations],
      }),
    }),
    lastFix: connectItem('lastFix', {
      store: useLastFixStore,
      parseState: parseLastFixState,
    }),
    firstLaunch: connectItem('firstLaunch', {
      store: useFirstLaunchStore,
      parseState: parseFirstLaunchState,
    }),
  };
};

/** Repeats every read and write that is outstanding. Never rejects. */
export const synchronizeStorage = async (): Promise<void> => {
  const { connections } = useStorageStore.getState();
  if (!connections) return;
  await Promise.all(
    Object.values(connections).map(({ synchronize }) => synchronize()),
  );
  if (connections.locations.isLoaded()) clearMissingDefaultLocation();
};

/**
 * Fills the persistent stores from storage, and makes them write each later change to it.
 * Resolves within STARTUP_TIMEOUT_MS and never rejects. A later call in the same
 * process, such as after Android recreates the activity, keeps the state in memory.
 */
export const loadStoredState = async ({
  storage,
  deviceSettings,
}: Pick<Services, 'storage' | 'deviceSettings'>): Promise<void> => {
  let { connections } = useStorageStore.getState();
  if (!connections) {
    useSettingsStore.setState({
      clock24h: deviceSettings.uses24HourClock(),
      distanceUnit: deviceSettings.getDistanceUnit(),
    });
    connections = connectStores(storage);
    useStorageStore.setState({ connections });
  }
  await raceWithTimeout(synchronizeStorage(), STARTUP_TIMEOUT_MS);

  // An unreadable flag must not greet an existing user as new. The tabs can also ask for the permission.
  if (!connections.firstLaunch.isLoaded()) completeFirstLaunch();
};
