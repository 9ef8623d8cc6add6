import { getCalendars, getLocales } from 'expo-localization';
import { Linking, Platform } from 'react-native';

import { isValidTimezone } from '@/helpers/time';

import type { DeviceSettings } from './types';

export const deviceSettings: DeviceSettings = {
  // Date and Intl keep the previous time zone after the device's changes.
  getTimezone: () => {
    const { timeZone } = getCalendars()[0];
    return timeZone !== null && isValidTimezone(timeZone) ? timeZone : 'UTC';
  },

  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,

  getDistanceUnit: () => {
    const { measurementSystem } = getLocales()[0];
    return measurementSystem === 'us' || measurementSystem === 'uk'
      ? 'mi'
      : 'km';
  },

  openSystemSettings: () => Linking.openSettings(),

  // iOS has no public URL for the Location Services page.
  openLocationServicesSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
