import {
  BLUE_MOUNTAINS,
  createFixFixture,
  createNumberedLocations,
  GREENWICH,
  HOME,
  LOFOTEN_CAMP,
  LONG_NAME_LOCATION,
} from '@test/fakes/sample-locations';

import type { Scenario } from './types';

const savedLocations = [HOME, LOFOTEN_CAMP, BLUE_MOUNTAINS];

const STARRED_HOME: Scenario['options'] = {
  stored: {
    savedLocations,
    settings: { locationSource: 'saved', defaultLocationId: HOME.id },
  },
};

const STARRED_LONG_NAME: Scenario['options'] = {
  gps: { coordinates: null },
  stored: {
    savedLocations: [LONG_NAME_LOCATION, BLUE_MOUNTAINS],
    lastFix: createFixFixture(GREENWICH, '2027-01-17T14:10:00Z'),
    settings: {
      locationSource: 'saved',
      defaultLocationId: LONG_NAME_LOCATION.id,
      clock24h: false,
    },
  },
};

const FULL_LIST: Scenario['options'] = {
  stored: { savedLocations: createNumberedLocations(1000) },
};

const DENIED: Scenario['options'] = { gps: { foreground: 'denied' } };
const NO_FIX: Scenario['options'] = { gps: { delayMs: Infinity } };

const createScenarios = (
  path: string,
  rows: [id: string, options: Scenario['options'], expectedText: string][],
): Scenario[] =>
  rows.map(([id, options, expectedText]) => ({
    id,
    path,
    options,
    expectedText,
  }));

export const LOCATION_SCENARIOS: Scenario[] = [
  ...createScenarios('/locations', [
    ['locations', STARRED_HOME, 'Blue Mountains'],
    ['locations-empty', {}, 'No saved places yet.'],
    ['locations-denied', DENIED, 'Location access is off'],
    ['locations-locating', NO_FIX, 'Locating…'],
    ['locations-stale-fix', STARRED_LONG_NAME, 'Try again'],
    ['locations-full', FULL_LIST, 'Site 1'],
  ]),
  ...createScenarios('/location-form', [
    ['form', {}, 'Add a place'],
    ['form-denied', DENIED, 'Add a place'],
    ['form-no-fix', NO_FIX, 'Add a place'],
    ['form-full', FULL_LIST, 'Your list is full'],
  ]),
  ...createScenarios(`/location-form?id=${BLUE_MOUNTAINS.id}`, [
    ['form-edit', STARRED_HOME, 'Edit place'],
    ['form-not-found', {}, 'Place not found'],
  ]),
];

export const SETTINGS_SCENARIOS = createScenarios('/settings', [
  [
    'settings',
    { stored: { savedLocations, settings: { defaultLocationId: HOME.id } } },
    'Let widgets follow you',
  ],
  ['settings-nothing-saved', DENIED, 'Add a place'],
  ['settings-saved-source', STARRED_LONG_NAME, 'Default place'],
  ['settings-always', { gps: { background: 'granted' } }, 'Default place'],
]);
