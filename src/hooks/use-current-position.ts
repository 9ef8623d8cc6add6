import { useState } from 'react';

import { requestFix } from '@/actions/gps';
import { requestLocationPermission } from '@/actions/permissions';
import { selectGpsAccess, useGpsStore } from '@/stores/gps.store';
import type { LocationFix } from '@/types/location';

import { useServices } from './use-services';

export type PositionStatus =
  'idle' | 'waiting' | 'timedOut' | 'notPermitted' | 'servicesOff';

interface CurrentPosition {
  status: PositionStatus;
  /** Asks for the permission if needed. Resolves with null on failure, and status gives the cause. */
  requestPosition: () => Promise<LocationFix | null>;
}

export const useCurrentPosition = (): CurrentPosition => {
  const services = useServices();
  const access = useGpsStore(selectGpsAccess);
  const [step, setStep] = useState<'idle' | 'waiting' | 'timedOut' | 'refused'>(
    'idle',
  );

  const requestPosition = async (): Promise<LocationFix | null> => {
    setStep('waiting');
    const { canAskAgain } = useGpsStore.getState().foregroundPermission;
    if (access === 'notPermitted' && canAskAgain) {
      await requestLocationPermission(services, 'foreground');
    }
    if (selectGpsAccess(useGpsStore.getState()) !== 'available') {
      setStep('refused');
      return null;
    }
    const fix = await requestFix(services);
    setStep(fix ? 'idle' : 'timedOut');
    return fix;
  };

  // A refusal ends when the user returns from the system settings with access.
  const refusalStatus = access === 'available' ? 'idle' : access;
  return { status: step === 'refused' ? refusalStatus : step, requestPosition };
};
