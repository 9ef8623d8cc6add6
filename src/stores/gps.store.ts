import { create } from 'zustand';

import type { LocationPermission } from '@/types/location';

interface GpsState {
  foregroundPermission: LocationPermission;
  backgroundPermission: LocationPermission;
  areServicesEnabled: boolean;
  /** Fix requests that have neither settled nor timed out. */
  pendingRequestCount: number;
}

export const useGpsStore = create<GpsState>(() => ({
  foregroundPermission: { status: 'undetermined', canAskAgain: true },
  backgroundPermission: { status: 'undetermined', canAskAgain: true },
  areServicesEnabled: true,
  pendingRequestCount: 0,
}));

export type GpsAccess = 'available' | 'notPermitted' | 'servicesOff';

/** Services come first: iOS reports the permission as denied while they are off. */
export const selectGpsAccess = (state: GpsState): GpsAccess => {
  if (!state.areServicesEnabled) return 'servicesOff';
  return state.foregroundPermission.status === 'granted'
    ? 'available'
    : 'notPermitted';
};

export const selectIsLocating = (state: GpsState): boolean =>
  state.pendingRequestCount > 0;
