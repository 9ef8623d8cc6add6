/** Replaces expo-location and expo-sensors, and resets them before each test. Import it before any service. */

import { resetHeading } from './fake-expo-location';
import { resetSensors } from './fake-expo-sensors';

jest.mock('expo-location', () => jest.requireActual('./fake-expo-location'));
jest.mock('expo-sensors', () => jest.requireActual('./fake-expo-sensors'));

beforeEach(() => {
  resetHeading();
  resetSensors();
});
