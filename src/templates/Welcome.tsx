import { Redirect } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { completeFirstLaunch } from '@/actions/first-launch';
import { requestLocationPermission } from '@/actions/permissions';
import { IntroductionStep } from '@/components/welcome/IntroductionStep';
import { WidgetPermissionStep } from '@/components/welcome/WidgetPermissionStep';
import { useServices } from '@/hooks/use-services';
import type { PermissionScope } from '@/services/types';
import { useFirstLaunchStore } from '@/stores/first-launch.store';
import { useGpsStore } from '@/stores/gps.store';

export const Welcome = (): ReactElement => {
  const services = useServices();
  const isCompleted = useFirstLaunchStore(
    (state) => state.hasCompletedFirstLaunch,
  );
  const isPermitted = useGpsStore(
    (state) => state.foregroundPermission.status === 'granted',
  );
  const [scope, setScope] = useState<PermissionScope>('foreground');
  const [isRequesting, setIsRequesting] = useState(false);

  const requestPermission = async (): Promise<void> => {
    setIsRequesting(true);
    const isGranted = await requestLocationPermission(services, scope);
    setIsRequesting(false);
    if (isGranted && scope === 'foreground') setScope('background');
    else completeFirstLaunch();
  };

  if (isCompleted) return <Redirect href={isPermitted ? '/' : '/locations'} />;
  return scope === 'foreground' ? (
    <IntroductionStep
      isBusy={isRequesting}
      onUseLocation={() => void requestPermission()}
      onAddPlace={completeFirstLaunch}
    />
  ) : (
    <WidgetPermissionStep
      isBusy={isRequesting}
      onAllow={() => void requestPermission()}
      onSkip={completeFirstLaunch}
    />
  );
};
