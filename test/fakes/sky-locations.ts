import { DateTime } from 'luxon';

import type { SavedLocation } from '@/types/location';
import type { Settings } from '@/types/settings';

import type { FakeServicesOptions } from './create-fake-services';
import { createLocationFixture, GREENWICH, TROMSO } from './sample-locations';

const createLocation = (
  name: string,
  latitude: number,
  longitude: number,
  timezone: string,
): SavedLocation =>
  createLocationFixture(name, { latitude, longitude, timezone });

export const SKY_LOCATIONS = {
  fiji: createLocation('Taveuni', -16.8, -179.97, 'Pacific/Fiji'),
  greenwich: createLocationFixture('Greenwich', GREENWICH),
  newYork: createLocation('New York', 40.71, -74.01, 'America/New_York'),
  reykjavik: createLocation('Reykjavik', 64.15, -21.94, 'Atlantic/Reykjavik'),
  singapore: createLocation('Singapore', 1.35, 103.82, 'Asia/Singapore'),
  svalbard: createLocation('Svalbard', 78, 15.6, 'Europe/Oslo'),
  sydney: createLocation('Sydney', -33.87, 151.21, 'Australia/Sydney'),
  tromso: createLocationFixture('Tromsø', TROMSO),
  vienna: createLocation('Vienna', 48.2026, 16.3684, 'Europe/Vienna'),
  zurich: createLocation('Zurich', 47.3978, 8.4476, 'Europe/Zurich'),
};

/** localTime is ISO 8601 without an offset. */
export const parseLocalTime = (localTime: string, timezone: string): number =>
  DateTime.fromISO(localTime, { zone: timezone }).toMillis();

/** Describes a phone whose default is location, with its clock at localTime in that location's zone. */
export const createSavedLocationOptions = (
  location: SavedLocation,
  localTime: string,
  settings: Partial<Settings> = {},
): FakeServicesOptions => ({
  time: new Date(parseLocalTime(localTime, location.timezone)).toISOString(),
  device: { timezone: location.timezone },
  stored: {
    savedLocations: [location],
    settings: {
      locationSource: 'saved',
      defaultLocationId: location.id,
      ...settings,
    },
  },
});
