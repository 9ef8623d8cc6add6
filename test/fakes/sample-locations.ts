import type { Coordinates, Observer } from '@/types/geography';
import type { LocationFix, SavedLocation } from '@/types/location';

export const GREENWICH: Observer = {
  latitude: 51.48,
  longitude: 0,
  timezone: 'Europe/London',
};

export const TROMSO: Observer = {
  latitude: 69.65,
  longitude: 18.96,
  timezone: 'Europe/Oslo',
};

export const createLocationFixture = (
  name: string,
  observer: Observer,
): SavedLocation => ({
  id: name.toLowerCase().replace(/\W+/g, '-'),
  name,
  ...observer,
  createdAt: '2027-01-01T12:00:00.000Z',
  updatedAt: '2027-01-01T12:00:00.000Z',
});

export const createFixFixture = (
  { latitude, longitude }: Coordinates,
  timestamp: string,
): LocationFix => ({ latitude, longitude, accuracyM: 8, timestamp });

export const HOME = createLocationFixture('Home', GREENWICH);

export const LOFOTEN_CAMP = createLocationFixture('Lofoten camp', {
  latitude: 68.09,
  longitude: 13.23,
  timezone: 'Europe/Oslo',
});

export const BLUE_MOUNTAINS = createLocationFixture('Blue Mountains', {
  latitude: -33.73,
  longitude: 150.31,
  timezone: 'Australia/Sydney',
});

/** Its name has the maximum length of 40 characters. */
export const LONG_NAME_LOCATION = createLocationFixture(
  'Upper Wharfedale Wilderness Campground 2',
  { latitude: 54.19, longitude: -2.09, timezone: 'Europe/London' },
);

/** Returns "Site 1" to "Site <count>", spread over both hemispheres and three time zones. */
export const createNumberedLocations = (count: number): SavedLocation[] =>
  Array.from({ length: count }, (_, index) =>
    createLocationFixture(`Site ${index + 1}`, {
      latitude: ((index * 7.31) % 140) - 70,
      longitude: ((index * 17.57) % 360) - 180,
      timezone: [HOME, LOFOTEN_CAMP, BLUE_MOUNTAINS][index % 3]!.timezone,
    }),
  );
