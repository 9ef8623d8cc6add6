import {
  createFixFixture,
  HOME,
  LOFOTEN_CAMP,
} from '@test/fakes/sample-locations';

import { GPS_LOCATION_LABEL, resolveActiveLocation } from './active-location';

const resolveWith = (overrides) =>
  resolveActiveLocation({
    locationSource: 'gps',
    defaultLocationId: LOFOTEN_CAMP.id,
    pickedLocation: null,
    savedLocations: [HOME, LOFOTEN_CAMP],
    lastFix: createFixFixture(
      { latitude: 41.9, longitude: 12.5 },
      '2027-01-17T12:00:00Z',
    ),
    isGpsAvailable: true,
    deviceTimezone: 'Europe/Rome',
    ...overrides,
  });

describe('resolveActiveLocation', () => {
  it.each([
    ['the fix for the gps source', {}, GPS_LOCATION_LABEL],
    [
      'the default location for the saved source',
      { locationSource: 'saved' },
      LOFOTEN_CAMP.name,
    ],
    [
      'the default location without a fix',
      { lastFix: null },
      LOFOTEN_CAMP.name,
    ],
    [
      'the oldest location without a fix or a default',
      { lastFix: null, defaultLocationId: null },
      HOME.name,
    ],
    [
      'a saved location before the fix when access is revoked',
      { isGpsAvailable: false },
      LOFOTEN_CAMP.name,
    ],
    [
      'the fix when access is revoked and nothing is saved',
      { isGpsAvailable: false, savedLocations: [] },
      GPS_LOCATION_LABEL,
    ],
    [
      'the fix when the default location is missing',
      { locationSource: 'saved', defaultLocationId: 'missing' },
      GPS_LOCATION_LABEL,
    ],
    [
      'a picked location before the default source',
      { pickedLocation: { source: 'saved', locationId: HOME.id } },
      HOME.name,
    ],
    [
      'the fix when gps is picked over the saved source',
      { locationSource: 'saved', pickedLocation: { source: 'gps' } },
      GPS_LOCATION_LABEL,
    ],
  ])('returns %s', (_, overrides, expectedLabel) => {
    expect(resolveWith(overrides).label).toBe(expectedLabel);
  });

  it('returns null when there is neither a fix nor a saved location', () => {
    expect(resolveWith({ lastFix: null, savedLocations: [] })).toBeNull();
  });

  it('gives a fix the device time zone', () => {
    expect(resolveWith({}).observer.timezone).toBe('Europe/Rome');
  });

  it('replaces an invalid time zone with the device time zone', () => {
    const location = resolveWith({
      lastFix: null,
      savedLocations: [{ ...HOME, timezone: 'Mars/Olympus' }],
    });

    expect(location.observer.timezone).toBe('Europe/Rome');
  });
});
