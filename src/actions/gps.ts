import { getFixAgeMs } from '@/helpers/active-location';
import { SECOND_MS } from '@/helpers/time';
import { raceWithTimeout } from '@/helpers/timeout';
import type { Services } from '@/services/types';
import {
  selectGpsAccess,
  selectIsLocating,
  useGpsStore,
} from '@/stores/gps.store';
import { useLastFixStore } from '@/stores/last-fix.store';
import type { LocationFix } from '@/types/location';

export const GPS_TIMEOUT_MS = 10 * SECOND_MS;

type GpsServices = Pick<Services, 'locationSource' | 'clock'>;

/** A stored fix that is dated in the future follows a clock change, and any fix replaces it. */
const storeFixIfNewer = (fix: LocationFix, nowMs: number): void => {
  const { lastFix } = useLastFixStore.getState();
  const storedAgeMs = lastFix ? getFixAgeMs(lastFix, nowMs) : Infinity;
  if (storedAgeMs < 0 || getFixAgeMs(fix, nowMs) <= storedAgeMs) {
    useLastFixStore.setState({ lastFix: fix });
  }
};

const addPendingRequests = (count: number): void => {
  useGpsStore.setState(({ pendingRequestCount }) => ({
    pendingRequestCount: pendingRequestCount + count,
  }));
};

/**
 * Resolves with null when the request fails or exceeds GPS_TIMEOUT_MS.
 * A fix that arrives after the timeout is still stored.
 */
export const requestFix = async ({
  locationSource,
  clock,
}: GpsServices): Promise<LocationFix | null> => {
  const request = locationSource.getCurrentFix().then(
    (fix) => {
      storeFixIfNewer(fix, clock.getNowMs());
      return fix;
    },
    () => null,
  );
  addPendingRequests(1);
  const fix = await raceWithTimeout(request, GPS_TIMEOUT_MS);
  addPendingRequests(-1);
  return fix;
};

const storeSystemFix = async ({
  locationSource,
  clock,
}: GpsServices): Promise<void> => {
  const fix = await locationSource.getLastKnownFix().catch(() => null);
  if (fix) storeFixIfNewer(fix, clock.getNowMs());
};

/** Keeps the previous values when the system cannot report them. */
const readGpsAccess = async ({
  locationSource,
}: GpsServices): Promise<void> => {
  const previous = useGpsStore.getState();
  const [foregroundPermission, backgroundPermission, areServicesEnabled] =
    await Promise.all([
      locationSource
        .getPermission('foreground')
        .catch(() => previous.foregroundPermission),
      locationSource
        .getPermission('background')
        .catch(() => previous.backgroundPermission),
      locationSource
        .hasServicesEnabled()
        .catch(() => previous.areServicesEnabled),
    ]);
  useGpsStore.setState({
    foregroundPermission,
    backgroundPermission,
    areServicesEnabled,
  });
};

/** Reads the permissions and, when they allow it, starts a fix request. It does not wait for the fix. */
export const refreshGps = async (services: GpsServices): Promise<void> => {
  await readGpsAccess(services);
  const state = useGpsStore.getState();
  if (selectGpsAccess(state) === 'available' && !selectIsLocating(state)) {
    void storeSystemFix(services);
    void requestFix(services);
  }
};
