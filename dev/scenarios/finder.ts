import type { FakeServicesOptions } from '@test/fakes/create-fake-services';
import {
  BLUE_MOUNTAINS,
  createFixFixture,
  GREENWICH,
  HOME,
  LONG_NAME_LOCATION,
  TROMSO,
} from '@test/fakes/sample-locations';

import type { Scenario } from './types';

const MOON_DOWN_TIME = '2027-01-17T09:30:00Z';
const OLD_FIX = createFixFixture(GREENWICH, '2027-01-17T06:20:00Z');

const createScenario = (
  id: string,
  expectedText: string,
  options: FakeServicesOptions,
): Scenario => ({ id, path: '/', expectedText, options });

export const FINDER_SCENARIOS: Scenario[] = [
  createScenario('finder', 'Turn right', {}),
  createScenario('finder-tilt', 'Tilt up', { compass: { headingDeg: 134 } }),
  createScenario('finder-on-target', 'On target', {
    compass: { headingDeg: 135, pitchDeg: 56 },
  }),
  createScenario('finder-below-horizon', 'rises at 11:05', {
    time: MOON_DOWN_TIME,
    compass: { headingDeg: 104, pitchDeg: 8 },
  }),
  createScenario('finder-on-target-below-horizon', 'On target', {
    time: MOON_DOWN_TIME,
    compass: { headingDeg: 34, pitchDeg: -10, accuracyDeg: 10 },
    gps: { foreground: 'denied' },
    stored: { lastFix: OLD_FIX },
  }),
  createScenario('finder-moonrise-in-days', 'rises on 9 Jan', {
    time: '2027-01-05T11:00:00Z',
    gps: { coordinates: TROMSO },
    device: { timezone: TROMSO.timezone, clock24h: false },
    compass: { headingDeg: 337, pitchDeg: 20 },
  }),
  createScenario('finder-near-zenith', 'almost overhead', {
    time: '2027-01-20T03:00:00Z',
    gps: { coordinates: { latitude: 25.76, longitude: -80.19 } },
    device: { timezone: 'America/New_York' },
    compass: { pitchDeg: 62 },
  }),
  createScenario('finder-held-like-camera', 'Point the top edge', {
    compass: { headingDeg: 316, pitchDeg: 35, isScreenDown: true },
  }),
  createScenario('finder-calibration', 'Calibrate the compass', {
    compass: { accuracyDeg: 35 },
  }),
  createScenario('finder-magnetic-north', 'Using magnetic north', {
    gps: { coordinates: { latitude: 85, longitude: 140 } },
    device: { timezone: 'UTC' },
  }),
  createScenario('finder-last-fix', 'Last fix 11 h ago', {
    gps: { delayMs: Infinity },
    stored: { lastFix: OLD_FIX },
  }),
  createScenario('finder-saved-place', 'Turn right', {
    gps: { foreground: 'denied' },
    stored: { savedLocations: [LONG_NAME_LOCATION] },
  }),
  createScenario('finder-distant-location', 'Use current location', {
    stored: {
      savedLocations: [BLUE_MOUNTAINS],
      settings: {
        locationSource: 'saved',
        defaultLocationId: BLUE_MOUNTAINS.id,
      },
    },
  }),
  createScenario('finder-permission-revoked', 'Location access is off', {
    gps: { foreground: 'denied' },
    stored: { lastFix: OLD_FIX, savedLocations: [HOME] },
  }),
  createScenario('finder-services-off', 'Location services are off', {
    gps: { areServicesEnabled: false },
    stored: { lastFix: OLD_FIX },
  }),
  createScenario('finder-compass-starting', 'Starting the compass', {
    compass: { status: 'silent' },
  }),
  createScenario('finder-compass-unavailable', 'Compass unavailable', {
    compass: { status: 'missing' },
  }),
  createScenario(
    'finder-compass-unavailable-moon-down',
    'Compass unavailable',
    {
      time: MOON_DOWN_TIME,
      device: { clock24h: false },
      compass: { status: 'missing' },
    },
  ),
  createScenario('finder-locating', 'Finding your location', {
    gps: { delayMs: Infinity },
  }),
  createScenario('finder-no-fix', 'No GPS position yet', {
    gps: { coordinates: null },
  }),
  createScenario('finder-no-location', 'Where are you?', {
    gps: { foreground: 'denied' },
  }),
  createScenario('finder-no-location-services', 'Location services are off', {
    gps: { areServicesEnabled: false },
  }),
];
