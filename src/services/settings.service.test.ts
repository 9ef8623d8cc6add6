import {
  type Calendar,
  getCalendars,
  getLocales,
  type Locale,
} from 'expo-localization';
import { Linking } from 'react-native';

import { deviceSettings } from './settings.service';

jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

const setCalendar = (calendar: Partial<Calendar>) =>
  jest.mocked(getCalendars).mockReturnValue([calendar as Calendar]);

beforeEach(() => jest.clearAllMocks());

describe('deviceSettings', () => {
  it('returns the new time zone after a change', () => {
    setCalendar({ timeZone: 'Europe/London' });
    deviceSettings.getTimezone();
    setCalendar({ timeZone: 'America/New_York' });

    expect(deviceSettings.getTimezone()).toBe('America/New_York');
  });

  it.each([null, 'Invalid/Zone'])(
    'returns UTC for the time zone %s',
    (timeZone) => {
      setCalendar({ timeZone });

      expect(deviceSettings.getTimezone()).toBe('UTC');
    },
  );

  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])('maps uses24hourClock %s to %s', (uses24hourClock, expected) => {
    setCalendar({ uses24hourClock });

    expect(deviceSettings.uses24HourClock()).toBe(expected);
  });

  it.each([
    ['metric', 'km'],
    ['us', 'mi'],
    ['uk', 'mi'],
    [null, 'km'],
  ])('maps the measurement system %s to %s', (measurementSystem, expected) => {
    jest.mocked(getLocales).mockReturnValue([{ measurementSystem } as Locale]);

    expect(deviceSettings.getDistanceUnit()).toBe(expected);
  });

  it.each(['openSystemSettings', 'openLocationServicesSettings'] as const)(
    "%s opens the app's settings page on iOS",
    async (method) => {
      await deviceSettings[method]();

      expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    },
  );
});
