import { createFakeServices } from '@test/fakes/create-fake-services';

import { loadStoredState } from '@/actions/storage';
import { useLocationsStore } from '@/stores/locations.store';
import { useToastStore } from '@/stores/toast.store';

import { resetStores } from './reset-stores';

export const LOCATIONS_KEY = 'moonvane.locations';
export const SETTINGS_KEY = 'moonvane.settings';

export const readStoredLocations = ({ storage }) =>
  JSON.parse(storage.items[LOCATIONS_KEY] ?? 'null')?.state.savedLocations ??
  [];

export const readStoredSettings = ({ storage }) =>
  JSON.parse(storage.items[SETTINGS_KEY]).state;

export const listNames = (locations) => locations.map(({ name }) => name);

export const getLoadedNames = () =>
  listNames(useLocationsStore.getState().savedLocations);

export const getToast = () => useToastStore.getState().toast;

export const getUndoToast = () => useToastStore.getState().undoToast;

/** Loads the stores as a new process would. prepareStorage may first alter the items or add faults. */
export const startStores = async (options = {}, prepareStorage = () => {}) => {
  jest.useFakeTimers();
  resetStores();
  const services = createFakeServices(options);
  prepareStorage(services.storage);
  await loadStoredState(services);
  return services;
};

export const flushWrites = () => jest.advanceTimersByTimeAsync(0);
