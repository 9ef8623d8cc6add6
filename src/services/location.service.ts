import * as Location from 'expo-location';

import type { LocationFix, LocationPermission } from '@/types/location';

import type { LocationSource } from './types';

const toPermission = ({
  status,
  canAskAgain,
}: Location.PermissionResponse): LocationPermission => ({
  status,
  canAskAgain,
});

const toFix = ({
  coords,
  timestamp,
}: Location.LocationObject): LocationFix => ({
  latitude: coords.latitude,
  longitude: coords.longitude,
  // The type allows null for browsers; iOS and Android always report a number.
  accuracyM: coords.accuracy ?? 0,
  timestamp: new Date(timestamp).toISOString(),
});

export const deviceLocationSource: LocationSource = {
  getPermission: async (scope) =>
    toPermission(
      scope === 'foreground'
        ? await Location.getForegroundPermissionsAsync()
        : await Location.getBackgroundPermissionsAsync(),
    ),

  requestPermission: async (scope) =>
    toPermission(
      scope === 'foreground'
        ? await Location.requestForegroundPermissionsAsync()
        : await Location.requestBackgroundPermissionsAsync(),
    ),

  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),

  getLastKnownFix: async () => {
    const position = await Location.getLastKnownPositionAsync();
    return position && toFix(position);
  },

  getCurrentFix: async () =>
    toFix(
      await Location.getCurrentPositionAsync({
        // On Android, High selects the GPS receiver, which needs no network.
        accuracy: Location.Accuracy.High,
        // Android would otherwise ask to enable network location on every request.
        mayShowUserSettingsDialog: false,
      }),
    ),
};
