import * as ExpoLocation from 'expo-location';

import { deviceLocationSource } from './location.service';

jest.mock('expo-location');

const Location = jest.mocked(ExpoLocation);

const POSITION = {
  coords: {
    latitude: 51.48,
    longitude: -0.12,
    accuracy: 12,
    altitude: 40,
    altitudeAccuracy: 3,
    heading: -1,
    speed: -1,
  },
  // iOS reports fractional milliseconds.
  timestamp: Date.parse('2027-01-17T17:40:00Z') + 0.25,
};

const FIX = {
  latitude: 51.48,
  longitude: -0.12,
  accuracyM: 12,
  timestamp: '2027-01-17T17:40:00.000Z',
};

beforeEach(() => jest.resetAllMocks());

describe('deviceLocationSource', () => {
  it.each([
    ['getPermission', 'foreground', 'getForegroundPermissionsAsync'],
    ['getPermission', 'background', 'getBackgroundPermissionsAsync'],
    ['requestPermission', 'foreground', 'requestForegroundPermissionsAsync'],
    ['requestPermission', 'background', 'requestBackgroundPermissionsAsync'],
  ] as const)(
    '%s(%s) returns the result of %s',
    async (method, scope, libraryFunction) => {
      Location[libraryFunction].mockResolvedValue({
        status: ExpoLocation.PermissionStatus.DENIED,
        canAskAgain: false,
        granted: false,
        expires: 'never',
      });

      await expect(deviceLocationSource[method](scope)).resolves.toEqual({
        status: 'denied',
        canAskAgain: false,
      });
    },
  );

  it('reports disabled location services', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    await expect(deviceLocationSource.hasServicesEnabled()).resolves.toBe(
      false,
    );
  });

  it('converts the last known position', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(POSITION);

    await expect(deviceLocationSource.getLastKnownFix()).resolves.toEqual(FIX);
  });

  it('returns null when the system has no cached position', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(null);

    await expect(deviceLocationSource.getLastKnownFix()).resolves.toBeNull();
  });

  it('converts the current position', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(POSITION);

    await expect(deviceLocationSource.getCurrentFix()).resolves.toEqual(FIX);
  });

  it('requests high accuracy without the settings dialog', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(POSITION);

    await deviceLocationSource.getCurrentFix();

    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
      accuracy: ExpoLocation.Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
  });

  it('rejects when the position request rejects', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(
      new Error('Location unavailable'),
    );

    await expect(deviceLocationSource.getCurrentFix()).rejects.toThrow(
      'Location unavailable',
    );
  });
});
