import type { Scenario } from './types';

export const FINDER_SCENARIOS: Scenario[] = [
  { id: 'finder', path: '/', options: {}, expectedText: 'Current location' },
  {
    id: 'no-location',
    path: '/',
    options: { gps: { foreground: 'denied' } },
    expectedText: 'Where are you?',
  },
];
