import {
  createFakeServices,
  DEFAULT_TIME,
} from '@test/fakes/create-fake-services';
import {
  createFixFixture,
  GREENWICH,
  TROMSO,
} from '@test/fakes/sample-locations';
import { resetStores } from '@test/support/reset-stores';

import { useGpsStore } from '@/stores/gps.store';
import { useLastFixStore } from '@/stores/last-fix.store';

import { GPS_TIMEOUT_MS, refreshGps, requestFix } from './gps';

const getStoredLatitude = () => useLastFixStore.getState().lastFix?.latitude;

beforeEach(() => {
  jest.useFakeTimers();
  resetStores();
});

describe('requestFix', () => {
  it('resolves with null after the timeout', async () => {
    const request = requestFix(
      createFakeServices({ gps: { delayMs: Infinity } }),
    );

    await jest.advanceTimersByTimeAsync(GPS_TIMEOUT_MS);

    expect(await request).toBeNull();
  });

  it('resolves with null when the source rejects', async () => {
    expect(
      await requestFix(createFakeServices({ gps: { coordinates: null } })),
    ).toBeNull();
  });

  it('replaces a stored fix that is dated in the future', async () => {
    useLastFixStore.setState({
      lastFix: createFixFixture(TROMSO, '2030-01-01T00:00:00Z'),
    });

    await requestFix(createFakeServices());

    expect(getStoredLatitude()).toBe(GREENWICH.latitude);
  });
});

describe('refreshGps', () => {
  const SYSTEM_FIX = createFixFixture(TROMSO, '2027-01-17T12:00:00Z');

  it('stores the system fix while the request is pending', async () => {
    await refreshGps(
      createFakeServices({
        gps: { delayMs: Infinity, lastKnownFix: SYSTEM_FIX },
      }),
    );
    await jest.advanceTimersByTimeAsync(0);

    expect(getStoredLatitude()).toBe(TROMSO.latitude);
  });

  it('keeps a stored fix that is newer than the system fix', async () => {
    useLastFixStore.setState({
      lastFix: createFixFixture(GREENWICH, DEFAULT_TIME),
    });

    await refreshGps(
      createFakeServices({
        gps: { delayMs: Infinity, lastKnownFix: SYSTEM_FIX },
      }),
    );
    await jest.advanceTimersByTimeAsync(0);

    expect(getStoredLatitude()).toBe(GREENWICH.latitude);
  });

  it('requests no fix without permission', async () => {
    const services = createFakeServices({ gps: { foreground: 'denied' } });

    await refreshGps(services);

    expect(services.locationSource.fixRequestCount).toBe(0);
  });

  it('requests no second fix while one is pending', async () => {
    const services = createFakeServices({ gps: { delayMs: Infinity } });

    await refreshGps(services);
    await refreshGps(services);

    expect(services.locationSource.fixRequestCount).toBe(1);
  });

  it('keeps the previous permission when reading it fails', async () => {
    const services = createFakeServices();
    await refreshGps(services);
    jest
      .spyOn(services.locationSource, 'getPermission')
      .mockRejectedValue(new Error('Read failed.'));

    await refreshGps(services);

    expect(useGpsStore.getState().foregroundPermission.status).toBe('granted');
  });
});
