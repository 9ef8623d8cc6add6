import '@test/sensors/install-fakes';

import { devicePoses, matchPoseSample } from '@test/sensors/device-poses';
import {
  getForegroundPermissionsAsync,
  headingListeners,
} from '@test/sensors/fake-expo-location';
import {
  DeviceMotion,
  getSensorListenerCount,
  Magnetometer,
} from '@test/sensors/fake-expo-sensors';
import {
  flushPromises,
  subscribe,
  subscribeAndStart,
} from '@test/sensors/subscribe';

const FLAT = { alpha: 0, beta: 0, gamma: 0 };

/** Emits the rotation twice, since the first timestamp is only a baseline. */
const emitRotation = (rotation: object) =>
  [1, 2].forEach((timestamp) =>
    DeviceMotion.emit({ rotation: { ...rotation, timestamp } }),
  );

describe('deviceOrientationSource on iOS', () => {
  it.each(devicePoses)('converts the rotation of $id', async (pose) => {
    const { onSample } = await subscribeAndStart();

    emitRotation(pose.ios.deviceMotion.rotation);

    expect(onSample.mock.calls).toEqual([[matchPoseSample(pose, 2000)]]);
  });

  it('requests a sample every 30 ms', async () => {
    await subscribeAndStart();

    expect(DeviceMotion.setUpdateInterval).toHaveBeenCalledWith(30);
  });

  it('emits samples when location permission is denied', async () => {
    getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    const { onSample } = await subscribeAndStart();

    emitRotation(FLAT);

    expect(onSample).toHaveBeenCalledTimes(1);
  });

  it('drops a non-finite rotation', async () => {
    const { onSample } = await subscribeAndStart();

    emitRotation({ ...FLAT, alpha: NaN });

    expect(onSample).not.toHaveBeenCalled();
  });

  it('resumes after a non-finite timestamp', async () => {
    const { onSample } = await subscribeAndStart();

    DeviceMotion.emit({ rotation: { ...FLAT, timestamp: NaN } });
    emitRotation(FLAT);

    expect(onSample).toHaveBeenCalledTimes(1);
  });

  it('calls onUnavailable when the magnetometer is unavailable', async () => {
    Magnetometer.isAvailableAsync.mockResolvedValue(false);

    const { onUnavailable } = await subscribeAndStart();

    expect(onUnavailable).toHaveBeenCalledTimes(1);
    expect(getSensorListenerCount()).toBe(0);
  });

  it('calls onUnavailable when an availability check rejects', async () => {
    DeviceMotion.isAvailableAsync.mockRejectedValue(
      new Error('Sensor service failed'),
    );

    const { onUnavailable } = await subscribeAndStart();

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  it('removes every listener on unsubscribe', async () => {
    const { unsubscribe } = await subscribeAndStart();

    unsubscribe();

    expect(getSensorListenerCount()).toBe(0);
    expect(headingListeners.size).toBe(0);
  });

  it('adds no listener after an unsubscribe during the availability checks', async () => {
    subscribe().unsubscribe();
    await flushPromises();

    expect(getSensorListenerCount()).toBe(0);
    expect(headingListeners.size).toBe(0);
  });

  it('does not call onUnavailable after unsubscribe', async () => {
    Magnetometer.isAvailableAsync.mockResolvedValue(false);
    const { onUnavailable, unsubscribe } = subscribe();

    unsubscribe();
    await flushPromises();

    expect(onUnavailable).not.toHaveBeenCalled();
  });
});
