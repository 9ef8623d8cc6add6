import { HOME, LOFOTEN_CAMP, TROMSO } from '@test/fakes/sample-locations';
import {
  flushWrites,
  getLoadedNames,
  getToast,
  listNames,
  LOCATIONS_KEY,
  readStoredLocations,
  readStoredSettings,
  SETTINGS_KEY,
  startStores,
} from '@test/support/storage';

import { useSettingsStore } from '@/stores/settings.store';

import { addLocation } from './locations';
import { setDistanceUnit } from './settings';
import { synchronizeStorage } from './storage';

const BACKUP_KEY = `${LOCATIONS_KEY}.backup.1`;
const options = { stored: { savedLocations: [HOME] } };

const serializeLocations = (savedLocations, version = 1) =>
  JSON.stringify({ state: { savedLocations }, version });

const startWithLocationsJson = (json, prepareStorage = () => {}) =>
  startStores({}, (storage) => {
    storage.items[LOCATIONS_KEY] = json;
    prepareStorage(storage);
  });

const addAndFlush = async ({ clock }, name = 'Camp') => {
  addLocation(clock, { name, ...TROMSO });
  await flushWrites();
};

const getStoredNames = (services) => listNames(readStoredLocations(services));

describe('a failed write', () => {
  it('is retried without a message', async () => {
    const services = await startStores(options);
    services.storage.addFault('write', /locations/, 1);

    await addAndFlush(services);

    expect(getStoredNames(services)).toEqual(['Home', 'Camp']);
    expect(getToast().isError).toBeUndefined();
  });

  it('is retried only once', async () => {
    const services = await startStores(options);
    services.storage.addFault('write');

    await addAndFlush(services);

    expect(services.storage.attemptedWriteKeys).toHaveLength(2);
  });

  it('keeps the change in memory and tells the user', async () => {
    const services = await startStores(options);
    services.storage.addFault('write');

    await addAndFlush(services);

    expect(getLoadedNames()).toEqual(['Home', 'Camp']);
    expect(getToast().message).toMatch(/Couldn’t save/);
  });

  it('is repeated by the Retry action', async () => {
    const services = await startStores(options);
    services.storage.addFault('write', /locations/, 2);
    await addAndFlush(services);

    getToast().action.onPress();
    await flushWrites();

    expect(getStoredNames(services)).toEqual(['Home', 'Camp']);
  });

  it('does not overwrite a later change with its retry', async () => {
    const services = await startStores(options);
    jest
      .spyOn(services.storage, 'setItem')
      .mockImplementationOnce(
        () => new Promise((_, reject) => setTimeout(reject, 100)),
      );

    await addAndFlush(services, 'First');
    await addAndFlush(services, 'Second');
    await jest.advanceTimersByTimeAsync(100);

    expect(getStoredNames(services)).toEqual(['Home', 'First', 'Second']);
  });
});

describe('a failed read', () => {
  const failReads = (storage) => storage.addFault('read');

  it('is retried without a message', async () => {
    await startStores(options, (storage) =>
      storage.addFault('read', /locations/, 1),
    );

    expect(getLoadedNames()).toEqual(['Home']);
    expect(getToast()).toBeNull();
  });

  it('blocks writes to the key and tells the user', async () => {
    const services = await startStores(options, failReads);

    await addAndFlush(services);

    expect(services.storage.attemptedWriteKeys).toEqual([]);
    expect(getToast().message).toMatch(/Couldn’t open/);
  });

  it('merges added locations with the stored ones once it succeeds', async () => {
    const services = await startStores(options, failReads);
    await addAndFlush(services);

    services.storage.clearFaults();
    await synchronizeStorage();

    expect(getStoredNames(services)).toEqual(['Home', 'Camp']);
  });

  it('merges a changed setting with the stored ones once it succeeds', async () => {
    const stored = { settings: { targetToleranceDeg: 8 } };
    const services = await startStores({ stored }, failReads);
    services.storage.clearFaults();

    setDistanceUnit('mi');
    await flushWrites();

    expect(readStoredSettings(services)).toMatchObject({
      targetToleranceDeg: 8,
      distanceUnit: 'mi',
    });
  });
});

describe('invalid data', () => {
  it.each([
    ['a latitude out of range', { ...TROMSO, ...HOME, id: 'a', latitude: 95 }],
    ['a missing field', { id: 'a', name: 'Camp' }],
    ['a duplicate id', { ...HOME, name: 'Copy' }],
    ['a null record', null],
  ])('with %s does not discard the other records', async (_, record) => {
    await startWithLocationsJson(
      serializeLocations([HOME, record, LOFOTEN_CAMP]),
    );

    expect(getLoadedNames()).toEqual(['Home', 'Lofoten camp']);
  });

  it('in one setting does not discard the others', async () => {
    const settings = { targetToleranceDeg: 99, distanceUnit: 'mi' };
    await startStores({ stored: { settings } });

    expect(useSettingsStore.getState()).toMatchObject({
      targetToleranceDeg: 5,
      distanceUnit: 'mi',
    });
  });

  it.each([
    '{"state":{"savedLoc',
    '',
    'null',
    '{"state":{"savedLocations":{}},"version":1}',
    serializeLocations([HOME, null]),
  ])('is kept under a backup key and reported: %s', async (json) => {
    const { storage } = await startWithLocationsJson(json);

    expect(storage.items[BACKUP_KEY]).toBe(json);
    expect(getToast().message).toMatch(/damaged/);
  });

  it('is replaced by its valid part after the backup', async () => {
    const services = await startWithLocationsJson(
      serializeLocations([HOME, null]),
    );

    expect(readStoredLocations(services)).toEqual([HOME]);
  });

  it('does not overwrite an earlier backup', async () => {
    const { storage } = await startWithLocationsJson('second', ({ items }) => {
      items[BACKUP_KEY] = 'first';
    });

    expect(storage.items).toMatchObject({
      [BACKUP_KEY]: 'first',
      [`${LOCATIONS_KEY}.backup.2`]: 'second',
    });
  });

  it('stays in place while its backup cannot be written', async () => {
    const services = await startWithLocationsJson('damaged', (storage) =>
      storage.addFault('write', /backup/),
    );

    await addAndFlush(services);

    expect(services.storage.items[LOCATIONS_KEY]).toBe('damaged');
    expect(getToast().message).toMatch(/Couldn’t save/);
  });

  it('does not affect the other keys', async () => {
    await startStores(options, ({ items }) => (items[SETTINGS_KEY] = '{'));

    expect(getLoadedNames()).toEqual(['Home']);
  });
});

describe('a newer format version', () => {
  const json = serializeLocations([{ ...HOME, elevationM: 46 }], 2);

  it('is shown as far as it is valid', async () => {
    await startWithLocationsJson(json);

    expect(getLoadedNames()).toEqual(['Home']);
  });

  it('is never overwritten, and the user is told', async () => {
    const services = await startWithLocationsJson(json);

    await addAndFlush(services);

    expect(services.storage.items[LOCATIONS_KEY]).toBe(json);
    expect(getToast().message).toMatch(/Update the app/);
  });
});
