import type { Scenario } from './types';

export const APP_SCENARIOS: Scenario[] = [
  {
    id: 'first-launch',
    path: '/',
    expectedText: 'Find the moon, even with no signal.',
    options: {
      gps: { foreground: 'undetermined' },
      stored: { hasCompletedFirstLaunch: false },
    },
  },
  {
    id: 'first-launch-denied',
    path: '/',
    expectedText: 'Find the moon, even with no signal.',
    options: {
      gps: { foreground: 'undetermined', promptResult: 'denied' },
      stored: { hasCompletedFirstLaunch: false },
    },
  },
  {
    id: 'not-found',
    path: '/eclipse',
    expectedText: 'Nothing at this link',
    options: {},
  },
];
