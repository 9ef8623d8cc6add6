import { createFakeServices } from '@test/fakes/create-fake-services';
import { HOME, LOFOTEN_CAMP } from '@test/fakes/sample-locations';
import versionOneItems from '@test/fixtures/storage-v1.json';
import { resetStores } from '@test/support/reset-stores';
import {
  flushWrites,
  getLoadedNames,
  getToast,
  listNames,
  LOCATIONS_KEY,
  readStoredLocations,
  readStoredSettings,
  startStores,
} from '@test/support/storage';

import { useFirstLaunchStore } from '@/stores/first-launch.store';
import { useLastFixStore } from '@/stores/last-fix.store';
import { useSettingsStore } from '@/stores/settings.store';

import { deleteLocation } from './locations';
import { setDistanceUnit } from './settings';
import { loadStoredState, STARTUP_TIMEOUT_MS } from './storage';
import { STORAGE_TIMEOUT_MS } from './store-connection';

const stored = { savedLocations: [HOME, LOFOTEN_CAMP] };

/** Starts a load whose reads each take delayMs, and advances to STARTUP_TIMEOUT_MS. */
const startWithSlowReads = async (delayMs) => {
  jest.useFakeTimers();
  resetStores();
  const services = createFakeServices({ stored });
  const { storage } = services;
  storage.getItem = (key) =>
    new Promise((resolve) => {
      setTimeout(() => resolve(storage.items[key] ?? null), delayMs);
    });
  const onLoaded = jest.fn();
  void loadStoredState(services).then(onLoaded);
  await jest.advanceTimersByTimeAsync(STARTUP_TIMEOUT_MS);
  return onLoaded;
};

describe('loadStoredState', () => {
  it('opens format version 1', async () => {
    await startStores(
      {},
      (storage) => (storage.items = { ...versionOneItems }),
    );

    expect(getLoadedNames()).toEqual(['Home', 'Tromsø']);
    expect(useSettingsStore.getState()).toEqual({
      locationSource: 'saved',
      defaultLocationId: '7d1f5c0e-3b7a-4c52-9a41-6f0e2b8d9c13',
      targetToleranceDeg: 7,
      clock24h: false,
      distanceUnit: 'mi',
    });
    expect(useLastFixStore.getState().lastFix.latitude).toBe(55.95);
    expect(useFirstLaunchStore.getState().hasCompletedFirstLaunch).toBe(true);
    expect(getToast()).toBeNull();
  });

  it('writes nothing when the stored data is valid', async () => {
    const { storage } = await startStores({ stored });

    expect(storage.attemptedWriteKeys).toEqual([]);
  });

  it('starts the clock and the unit from the device preferences', async () => {
    await startStores({ device: { clock24h: false, distanceUnit: 'mi' } });

    expect(useSettingsStore.getState()).toMatchObject({
      clock24h: false,
      distanceUnit: 'mi',
    });
  });

  it('prefers stored settings to the device preferences', async () => {
    await startStores({
      device: { distanceUnit: 'mi' },
      stored: { settings: { distanceUnit: 'km' } },
    });

    expect(useSettingsStore.getState().distanceUnit).toBe('km');
  });

  it.each(['deleted', null])(
    'falls back to GPS when the default location id is %s',
    async (defaultLocationId) => {
      const settings = { locationSource: 'saved', defaultLocationId };
      await startStores({ stored: { ...stored, settings } });

      expect(useSettingsStore.getState()).toMatchObject({
        locationSource: 'gps',
        defaultLocationId: null,
      });
    },
  );

  it('keeps the stored default while the locations cannot be read', async () => {
    const settings = { locationSource: 'saved', defaultLocationId: HOME.id };
    const services = await startStores(
      { stored: { ...stored, settings } },
      (storage) => storage.addFault('read', /locations/),
    );
    await flushWrites();

    expect(readStoredSettings(services)).toMatchObject(settings);
  });

  it('skips the first launch when its flag cannot be read', async () => {
    await startStores({}, (storage) => storage.addFault('read'));

    expect(useFirstLaunchStore.getState().hasCompletedFirstLaunch).toBe(true);
  });

  it('resolves at STARTUP_TIMEOUT_MS when reads are slow', async () => {
    const onLoaded = await startWithSlowReads(2 * STARTUP_TIMEOUT_MS);

    expect(onLoaded).toHaveBeenCalled();
  });

  it('applies a read that arrives after startup', async () => {
    await startWithSlowReads(2 * STARTUP_TIMEOUT_MS);

    await jest.advanceTimersByTimeAsync(STARTUP_TIMEOUT_MS);

    expect(getLoadedNames()).toEqual(['Home', 'Lofoten camp']);
  });

  it('reports a read that exceeds STORAGE_TIMEOUT_MS', async () => {
    await startWithSlowReads(2 * STORAGE_TIMEOUT_MS);

    await jest.advanceTimersByTimeAsync(STORAGE_TIMEOUT_MS);

    expect(getToast().message).toMatch(/Couldn’t open/);
  });

  describe('when it runs again in the same process', () => {
    it('keeps a change that could not be written', async () => {
      const services = await startStores({ stored });
      services.storage.addFault('write', new RegExp(LOCATIONS_KEY));
      deleteLocation(HOME.id);

      await loadStoredState(services);

      expect(getLoadedNames()).toEqual(['Lofoten camp']);
      expect(listNames(readStoredLocations(services))).toContain('Home');
    });

    it('does not apply the device preferences again', async () => {
      const services = await startStores();
      setDistanceUnit('mi');

      await loadStoredState(services);

      expect(useSettingsStore.getState().distanceUnit).toBe('mi');
    });
  });
});
