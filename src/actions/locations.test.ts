import {
  createNumberedLocations,
  HOME,
  LOFOTEN_CAMP,
  TROMSO,
} from '@test/fakes/sample-locations';
import {
  flushWrites,
  getLoadedNames,
  getToast,
  getUndoToast,
  LOCATIONS_KEY,
  startStores,
} from '@test/support/storage';

import { MAX_LOCATION_COUNT } from '@/stores/locations.store';
import { useSettingsStore } from '@/stores/settings.store';
import { useViewStore } from '@/stores/view.store';

import {
  addLocation,
  deleteLocation,
  starGps,
  starLocation,
} from './locations';
import { pickLocation } from './view';

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;
const HOME_PICK = { source: 'saved', locationId: HOME.id };
const details = { name: 'Camp', ...TROMSO };

const startWithLocations = (savedLocations) =>
  startStores({ stored: { savedLocations } });

describe('addLocation', () => {
  it('assigns a UUID', async () => {
    const { clock } = await startStores();

    expect(addLocation(clock, details).id).toMatch(/^[\da-f-]{36}$/);
  });

  it('keeps the stored default while the stored list cannot be read', async () => {
    const { clock } = await startStores(
      {
        gps: { foreground: 'denied' },
        stored: {
          savedLocations: [HOME],
          settings: { defaultLocationId: HOME.id },
        },
      },
      (storage) => storage.addFault('read', /locations/),
    );

    addLocation(clock, details);

    expect(useSettingsStore.getState().defaultLocationId).toBe(HOME.id);
  });

  it('refuses a location beyond the limit', async () => {
    const { clock } = await startWithLocations(
      createNumberedLocations(MAX_LOCATION_COUNT),
    );

    expect(addLocation(clock, details)).toBeNull();
    expect(getToast().message).toMatch(/up to 1,000 places/);
  });

  it('keeps the largest list under a quarter of the Android row limit', async () => {
    const { clock, storage } = await startStores();
    const largestDetails = {
      name: '🌙'.repeat(40),
      latitude: -33.123456789012344,
      longitude: -170.12345678901235,
      timezone: 'America/Argentina/Buenos_Aires',
    };

    for (let count = 0; count < MAX_LOCATION_COUNT; count++) {
      addLocation(clock, largestDetails);
    }
    await flushWrites();

    expect(Buffer.byteLength(storage.items[LOCATIONS_KEY])).toBeLessThan(
      ANDROID_ROW_LIMIT_BYTES / 4,
    );
  });
});

describe('starGps', () => {
  it('does not claim that GPS is in use while location access is off', async () => {
    await startStores({ gps: { foreground: 'denied' } });

    starGps();

    expect(getToast().message).toMatch(/once location is on/);
  });
});

describe('starLocation', () => {
  it('clears the picked location', async () => {
    await startWithLocations([HOME, LOFOTEN_CAMP]);
    pickLocation(HOME_PICK);

    starLocation(LOFOTEN_CAMP);

    expect(useViewStore.getState().pickedLocation).toBeNull();
  });
});

describe('deleteLocation', () => {
  beforeEach(() => startWithLocations([HOME, LOFOTEN_CAMP]));

  it('keeps the star of another location', () => {
    starLocation(LOFOTEN_CAMP);

    deleteLocation(HOME.id);

    expect(useSettingsStore.getState()).toMatchObject({
      locationSource: 'saved',
      defaultLocationId: LOFOTEN_CAMP.id,
    });
  });

  it('clears the pick of the deleted location', () => {
    pickLocation(HOME_PICK);

    deleteLocation(HOME.id);

    expect(useViewStore.getState().pickedLocation).toBeNull();
  });

  it('restores the pick on Undo', () => {
    pickLocation(HOME_PICK);
    deleteLocation(HOME.id);

    getUndoToast().action.onPress();

    expect(useViewStore.getState().pickedLocation).toEqual(HOME_PICK);
  });

  it('restores consecutive deletions in their order with one Undo', () => {
    deleteLocation(HOME.id);
    deleteLocation(LOFOTEN_CAMP.id);

    getUndoToast().action.onPress();

    expect(getLoadedNames()).toEqual(['Home', 'Lofoten camp']);
  });

  it('counts consecutive deletions in the message', () => {
    deleteLocation(HOME.id);
    deleteLocation(LOFOTEN_CAMP.id);

    expect(getUndoToast().message).toBe('Deleted 2 places.');
  });

  it('does not restore a name that was reused after the deletion', async () => {
    const { clock } = await startWithLocations([HOME]);
    deleteLocation(HOME.id);
    addLocation(clock, { ...details, name: 'HOME' });

    getUndoToast().action.onPress();

    expect(getLoadedNames()).toEqual(['HOME']);
  });

  it('does not restore a location beyond the limit', async () => {
    const locations = createNumberedLocations(MAX_LOCATION_COUNT);
    const { clock } = await startWithLocations(locations);
    deleteLocation(locations[0].id);
    addLocation(clock, details);

    getUndoToast().action.onPress();

    expect(getLoadedNames()).toHaveLength(MAX_LOCATION_COUNT);
  });

  it('restores the location once, at its index, when Undo runs twice', () => {
    deleteLocation(HOME.id);
    const undo = getUndoToast().action.onPress;

    undo();
    undo();

    expect(getLoadedNames()).toEqual(['Home', 'Lofoten camp']);
  });
});
