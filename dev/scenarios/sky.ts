import type { FakeServicesOptions } from '@test/fakes/create-fake-services';
import {
  createSavedLocationOptions,
  SKY_LOCATIONS,
} from '@test/fakes/sky-locations';

import type { Scenario } from './types';

const { newYork, reykjavik, singapore, svalbard, sydney, tromso, zurich } =
  SKY_LOCATIONS;

const createScenario =
  (path: string) =>
  (
    id: string,
    expectedText: string,
    options: FakeServicesOptions,
  ): Scenario => ({
    id,
    path,
    expectedText,
    options,
  });

const createMoonScenario = createScenario('/moon');
const createSunScenario = createScenario('/sun');

const PHASES = [
  ['new', 'New Moon', '2027-01-07T15:00Z'],
  ['thin-crescent', '1% illuminated', '2027-01-08T21:00Z'],
  ['waxing-crescent', 'Waxing Crescent', '2027-01-12T17:30Z'],
  ['first-quarter', 'First Quarter', '2027-01-15T18:00Z'],
  ['waxing-gibbous', 'Waxing Gibbous', '2027-01-19T21:00Z'],
  ['full', 'Full Moon', '2027-01-22T23:00Z'],
  ['waning-gibbous', 'Waning Gibbous', '2027-01-26T02:00Z'],
  ['last-quarter', 'Last Quarter', '2027-01-29T06:00Z'],
  ['waning-crescent', 'Waning Crescent', '2027-02-02T07:00Z'],
] as const;

export const MOON_SCENARIOS: Scenario[] = [
  createMoonScenario('moon', 'Waxing Gibbous', {}),
  ...PHASES.map(([id, expectedText, time]) =>
    createMoonScenario(`moon-${id}`, expectedText, { time }),
  ),
  createMoonScenario(
    'moon-southern-hemisphere',
    'First Quarter',
    createSavedLocationOptions(sydney, '2027-01-15T21:00'),
  ),
  createMoonScenario(
    'moon-none-today',
    'none today',
    createSavedLocationOptions(zurich, '2025-10-30T12:00'),
  ),
  createMoonScenario(
    'moon-two-moonsets',
    '23:51',
    createSavedLocationOptions(tromso, '2027-06-13T18:00'),
  ),
  createMoonScenario(
    'moon-down-for-days',
    'rises in 4 days',
    createSavedLocationOptions(tromso, '2027-01-05T12:00'),
  ),
  createMoonScenario('moon-other-timezone', 'New York time', {
    ...createSavedLocationOptions(newYork, '2024-12-28T06:30'),
    device: { timezone: 'Europe/Rome' },
  }),
  createMoonScenario(
    'moon-12-hour-clock',
    '11:51 PM',
    createSavedLocationOptions(tromso, '2027-06-13T22:40', {
      clock24h: false,
      distanceUnit: 'mi',
    }),
  ),
];

export const SUN_SCENARIOS: Scenario[] = [
  createSunScenario('sun', 'Sunset in', { time: '2027-01-17T14:15Z' }),
  createSunScenario('sun-twilight', 'Last light in', {
    time: '2027-01-17T16:40Z',
  }),
  createSunScenario('sun-night', 'First light in', {
    time: '2027-01-17T21:00Z',
  }),
  createSunScenario(
    'sun-tropics',
    'Solar noon in',
    createSavedLocationOptions(singapore, '2027-03-24T10:00'),
  ),
  createSunScenario(
    'sun-polar-day',
    'Sun does not set',
    createSavedLocationOptions(svalbard, '2027-06-21T16:00'),
  ),
  createSunScenario(
    'sun-polar-twilight',
    'Sun does not rise',
    createSavedLocationOptions(tromso, '2026-12-21T10:30'),
  ),
  createSunScenario(
    'sun-polar-night',
    'Dark all day',
    createSavedLocationOptions(svalbard, '2026-12-21T15:00'),
  ),
  createSunScenario(
    'sun-sunset-after-midnight',
    '21 h 09 m',
    createSavedLocationOptions(reykjavik, '2027-06-21T22:30'),
  ),
  createSunScenario(
    'sun-between-midnight-and-sunset',
    'Today 00:04',
    createSavedLocationOptions(reykjavik, '2027-06-22T00:01'),
  ),
  createSunScenario('sun-other-timezone', 'New York time', {
    ...createSavedLocationOptions(newYork, '2024-12-28T10:00'),
    device: { timezone: 'Europe/Rome' },
  }),
  createSunScenario(
    'sun-12-hour-clock',
    '12:04 AM',
    createSavedLocationOptions(reykjavik, '2027-06-21T22:48', {
      clock24h: false,
    }),
  ),
];
