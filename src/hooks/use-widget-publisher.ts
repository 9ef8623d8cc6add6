import { useEffect } from 'react';

import { publishWidgetSnapshot } from '@/actions/widgets';
import { selectIsForeground, useDeviceStore } from '@/stores/device.store';
import { useSettingsStore } from '@/stores/settings.store';

import { useResolvedLocation } from './use-active-location';
import { useServices } from './use-services';

/**
 * Publishes the snapshot on each foreground and whenever one of its inputs changes.
 * Before isStarted the stores are empty, and publishing would clear it.
 */
export const useWidgetPublisher = (isStarted: boolean): void => {
  const services = useServices();
  const location = useResolvedLocation(null);
  const locationSource = useSettingsStore((state) => state.locationSource);
  const clock24h = useSettingsStore((state) => state.clock24h);
  const isForeground = useDeviceStore(selectIsForeground);

  useEffect(() => {
    if (!isStarted || !isForeground) return;
    void publishWidgetSnapshot(services, location, {
      locationSource,
      clock24h,
    });
  }, [services, isStarted, isForeground, location, locationSource, clock24h]);
};
