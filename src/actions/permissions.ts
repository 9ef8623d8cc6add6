import type { PermissionScope, Services } from '@/services/types';
import { useGpsStore } from '@/stores/gps.store';

import { refreshGps } from './gps';
import { showToast } from './toast';

const showSettingsError = (): void =>
  showToast({
    message:
      'Couldn’t open your phone’s settings. Open them from the home screen to change location access.',
    isError: true,
  });

/** Shows the system prompt, and resolves with true when the permission is granted. */
export const requestLocationPermission = async (
  services: Services,
  scope: PermissionScope,
): Promise<boolean> => {
  try {
    const { status } = await services.locationSource.requestPermission(scope);
    await refreshGps(services);
    return status === 'granted';
  } catch {
    showToast({
      message: 'Your phone couldn’t ask for location access. Try again.',
      isError: true,
    });
    return false;
  }
};

/** Shows the system prompt when it can still appear, and otherwise opens the system settings. */
export const enableLocationAccess = async (
  services: Services,
  scope: PermissionScope = 'foreground',
): Promise<void> => {
  const { deviceSettings } = services;
  const { areServicesEnabled, foregroundPermission, backgroundPermission } =
    useGpsStore.getState();
  const permission =
    scope === 'foreground' ? foregroundPermission : backgroundPermission;

  if (!areServicesEnabled) {
    await deviceSettings
      .openLocationServicesSettings()
      .catch(showSettingsError);
  } else if (permission.canAskAgain) {
    await requestLocationPermission(services, scope);
  } else {
    await deviceSettings.openSystemSettings().catch(showSettingsError);
  }
};
