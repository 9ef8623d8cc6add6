import '@test/sensors/install-fakes';

import { devicePoses, matchPoseSample } from '@test/sensors/device-poses';
import {
  Accelerometer,
  DeviceMotion,
  getSensorListenerCount,
  Magnetometer,
} from '@test/sensors/fake-expo-sensors';
import { subscribeAndStart } from '@test/sensors/subscribe';

describe('deviceOrientationSource on Android', () => {
  const emitRotations = (
    timestamps: number[],
    rotation = { alpha: 0, beta: 0, gamma: 0 },
  ) =>
    timestamps.forEach((timestamp) =>
      DeviceMotion.emit({ rotation: { ...rotation, timestamp } }),
    );

  it.each(devicePoses)('converts the rotation of $id', async (pose) => {
    const { onSample } = await subscribeAndStart();

    emitRotations([1, 2], pose.android.deviceMotion.rotation);

    expect(onSample.mock.calls).toEqual([[matchPoseSample(pose, 2000)]]);
  });

  it('ignores an event without rotation', async () => {
    const { onSample } = await subscribeAndStart();

    DeviceMotion.emit({ interval: 30, orientation: 0 });

    expect(onSample).not.toHaveBeenCalled();
  });

  it('drops the rotation replayed from a previous subscription', async () => {
    const { onSample } = await subscribeAndStart();

    emitRotations([5, 5, 5, 90]);

    expect(onSample.mock.calls).toMatchObject([[{ timestampMs: 90_000 }]]);
  });

  it('stops emitting when the sensor stops and its last rotation repeats', async () => {
    const { onSample } = await subscribeAndStart();

    emitRotations([1, 2, 2, 2]);

    expect(onSample).toHaveBeenCalledTimes(1);
  });
});

describe('deviceOrientationSource on Android without a gyroscope', () => {
  const FIELD = { x: 0, y: 20, z: -44, timestamp: 1 };
  const FLAT = { x: 0, y: 0, z: 1, timestamp: 1 };

  beforeEach(() => {
    DeviceMotion.isAvailableAsync.mockResolvedValue(false);
  });

  it.each(devicePoses)('converts the vectors of $id', async (pose) => {
    const { onSample } = await subscribeAndStart();

    Magnetometer.emit({ ...pose.android.magnetometer, timestamp: 1 });
    Accelerometer.emit({ ...pose.android.accelerometer, timestamp: 2 });

    expect(onSample.mock.calls).toEqual([[matchPoseSample(pose, 2000)]]);
  });

  it('requests both vectors every 30 ms', async () => {
    await subscribeAndStart();

    expect(Accelerometer.setUpdateInterval).toHaveBeenCalledWith(30);
    expect(Magnetometer.setUpdateInterval).toHaveBeenCalledWith(30);
  });

  it('emits nothing before the first magnetic field', async () => {
    const { onSample } = await subscribeAndStart();

    Accelerometer.emit(FLAT);

    expect(onSample).not.toHaveBeenCalled();
  });

  it('attenuates a single acceleration spike', async () => {
    const { onSample } = await subscribeAndStart();

    Magnetometer.emit(FIELD);
    Accelerometer.emit(FLAT);
    Accelerometer.emit({ ...FLAT, y: 0.3, timestamp: 1.03 });

    expect(onSample.mock.lastCall?.[0].topEdge.up).toBeLessThan(0.1);
  });

  it('resumes after a non-finite acceleration', async () => {
    const { onSample } = await subscribeAndStart();

    Magnetometer.emit(FIELD);
    Accelerometer.emit({ ...FLAT, x: NaN });
    Accelerometer.emit({ ...FLAT, timestamp: 2 });

    expect(onSample.mock.calls).toMatchObject([[{ timestampMs: 2000 }]]);
  });

  it('calls onUnavailable when the accelerometer is also unavailable', async () => {
    Accelerometer.isAvailableAsync.mockResolvedValue(false);

    const { onUnavailable } = await subscribeAndStart();

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  it('removes every listener on unsubscribe', async () => {
    const { unsubscribe } = await subscribeAndStart();

    unsubscribe();

    expect(getSensorListenerCount()).toBe(0);
  });
});
