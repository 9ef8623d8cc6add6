import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';

import {
  enterBackground,
  enterForeground,
  refreshDeviceState,
  startApp,
} from '@/actions/lifecycle';
import { FIX_FRESHNESS_MS } from '@/helpers/active-location';
import { selectIsForeground, useDeviceStore } from '@/stores/device.store';

import { useServices } from './use-services';

/** Starts the app and follows its foreground state. Returns true once the stored state has loaded. */
export const useAppLifecycle = (): boolean => {
  const services = useServices();
  const isForeground = useDeviceStore(selectIsForeground);
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    void startApp(services).then(() => setIsStarted(true));
  }, [services]);

  useEffect(() => {
    if (!isStarted) return undefined;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void enterForeground(services);
      if (state === 'background') enterBackground(services);
    });
    return () => subscription.remove();
  }, [isStarted, services]);

  // Android's quick settings can switch location services without a change of app state.
  useEffect(() => {
    if (!isStarted || Platform.OS !== 'android') return undefined;
    const subscription = AppState.addEventListener('focus', () => {
      void refreshDeviceState(services);
    });
    return () => subscription.remove();
  }, [isStarted, services]);

  useEffect(() => {
    if (!isStarted || !isForeground) return undefined;
    const timer = setInterval(
      () => void refreshDeviceState(services),
      FIX_FRESHNESS_MS,
    );
    return () => clearInterval(timer);
  }, [isStarted, isForeground, services]);

  return isStarted;
};
