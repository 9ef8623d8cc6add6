import { MINUTE_MS } from '@/helpers/time';
import type { Services } from '@/services/types';
import { useDeviceStore } from '@/stores/device.store';

import { refreshGps } from './gps';
import { loadStoredState, synchronizeStorage } from './storage';
import { resetView } from './view';

const VIEW_RESET_TIMEOUT_MS = 15 * MINUTE_MS;

/** Reads what can change outside the app: the time zone, the permissions and the position. */
export const refreshDeviceState = async (services: Services): Promise<void> => {
  useDeviceStore.setState({ timezone: services.deviceSettings.getTimezone() });
  await refreshGps(services);
};

export const enterBackground = ({ clock }: Services): void => {
  useDeviceStore.setState({ backgroundStartMs: clock.getNowMs() });
};

const leaveBackground = ({ clock }: Services): void => {
  const { backgroundStartMs } = useDeviceStore.getState();
  if (
    backgroundStartMs !== null &&
    clock.getNowMs() - backgroundStartMs >= VIEW_RESET_TIMEOUT_MS
  ) {
    resetView();
  }
  useDeviceStore.setState({ backgroundStartMs: null });
};

export const enterForeground = async (services: Services): Promise<void> => {
  leaveBackground(services);
  void synchronizeStorage();
  await refreshDeviceState(services);
};

/** Resolves when the first screen can render. It does not wait for a fix. */
export const startApp = async (services: Services): Promise<void> => {
  // The stores outlive the root layout, which Android unmounts with its activity in the background.
  leaveBackground(services);
  await loadStoredState(services);
  await refreshDeviceState(services);
};
