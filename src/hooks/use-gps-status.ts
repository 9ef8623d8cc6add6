import { refreshGps } from '@/actions/gps';
import { enableLocationAccess } from '@/actions/permissions';
import { getFixAgeMs, isFixFresh } from '@/helpers/active-location';
import { formatCoordinates } from '@/helpers/coordinates';
import { formatAge } from '@/helpers/format-time';
import { preventLineBreaks } from '@/helpers/line-breaks';
import { MINUTE_MS } from '@/helpers/time';
import {
  selectGpsAccess,
  selectIsLocating,
  useGpsStore,
} from '@/stores/gps.store';
import { useLastFixStore } from '@/stores/last-fix.store';

import { useNow } from './use-now';
import { useServices } from './use-services';

export const GPS_ROW_TITLE = 'Current location (GPS)';

const ACCESS_DESCRIPTIONS = {
  notPermitted: 'Location access is off',
  servicesOff: 'Location services are off',
};

export interface GpsStatus {
  icon: 'crosshairs-gps' | 'crosshairs' | 'crosshairs-off';
  description: string;
  /** What the user can do to get a fresh fix. */
  action?: { label: string; onPress: () => void };
}

export const useGpsStatus = (): GpsStatus => {
  const services = useServices();
  const nowMs = useNow(MINUTE_MS);
  const access = useGpsStore(selectGpsAccess);
  const isLocating = useGpsStore(selectIsLocating);
  const lastFix = useLastFixStore((state) => state.lastFix);

  if (access !== 'available') {
    const onPress = (): void => void enableLocationAccess(services);
    return {
      icon: 'crosshairs-off',
      description: ACCESS_DESCRIPTIONS[access],
      action: { label: 'Turn on location', onPress },
    };
  }

  const fixDescription =
    lastFix &&
    `${formatCoordinates(lastFix)} · ${preventLineBreaks(formatAge(getFixAgeMs(lastFix, nowMs)))}`;
  if (fixDescription && isFixFresh(lastFix, nowMs)) {
    return { icon: 'crosshairs-gps', description: fixDescription };
  }
  if (isLocating) return { icon: 'crosshairs', description: 'Locating…' };
  return {
    icon: 'crosshairs',
    description: fixDescription ?? 'No GPS position yet',
    action: { label: 'Try again', onPress: () => void refreshGps(services) },
  };
};
