import '@test/sensors/install-fakes';

import {
  addHeadingListener,
  emitAccuracyLevel,
  getForegroundPermissionsAsync,
  headingListeners,
  watchHeadingAsync,
} from '@test/sensors/fake-expo-location';
import { Magnetometer } from '@test/sensors/fake-expo-sensors';
import { flushPromises, subscribeAndStart } from '@test/sensors/subscribe';

import { watchHeadingAccuracy } from './heading-accuracy.service';

const emitField = (magnitudeMicrotesla: number) =>
  Magnetometer.emit({ x: 0, y: magnitudeMicrotesla, z: 0, timestamp: 1 });

describe('watchHeadingAccuracy on iOS', () => {
  it('reports 10° before any measurement', async () => {
    const { onAccuracyChange } = await subscribeAndStart();

    expect(onAccuracyChange.mock.calls).toEqual([[10]]);
  });

  it.each([
    [0, 90],
    [1, 50],
    [2, 35],
    [3, 10],
  ])('reports level %d as %d°', async (level, expectedDeg) => {
    const { onAccuracyChange } = await subscribeAndStart();

    emitAccuracyLevel(level);

    expect(onAccuracyChange).toHaveBeenLastCalledWith(expectedDeg);
  });

  it.each([
    [19, 45],
    [20, 10],
    [70, 10],
    [71, 45],
  ])('reports a field of %d µT as %d°', async (magnitude, expectedDeg) => {
    const { onAccuracyChange } = await subscribeAndStart();

    emitField(magnitude);

    expect(onAccuracyChange).toHaveBeenLastCalledWith(expectedDeg);
  });

  it.each([0, NaN])('ignores a field of %d µT', async (magnitude) => {
    const { onAccuracyChange } = await subscribeAndStart();

    emitField(magnitude);

    expect(onAccuracyChange.mock.calls).toEqual([[10]]);
  });

  it('reports the larger of the two errors', async () => {
    const { onAccuracyChange } = await subscribeAndStart();

    emitField(200);
    emitAccuracyLevel(3);

    expect(onAccuracyChange).toHaveBeenLastCalledWith(45);
  });

  it('reports changes only', async () => {
    const { onAccuracyChange } = await subscribeAndStart();

    [48, 200, 210, 49, 50].forEach(emitField);

    expect(onAccuracyChange.mock.calls).toEqual([[10], [45], [10]]);
  });

  it('uses only the field when location permission is denied', async () => {
    getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    const { onAccuracyChange } = await subscribeAndStart();

    emitField(200);

    expect(watchHeadingAsync).not.toHaveBeenCalled();
    expect(onAccuracyChange).toHaveBeenLastCalledWith(45);
  });

  it('uses the field when watchHeadingAsync rejects', async () => {
    watchHeadingAsync.mockRejectedValue(new Error('Heading unavailable'));
    const { onAccuracyChange } = await subscribeAndStart();

    emitField(200);

    expect(onAccuracyChange).toHaveBeenLastCalledWith(45);
  });

  it('starts no heading watch after a stop during the permission check', async () => {
    const stop = watchHeadingAccuracy(jest.fn());

    stop();
    await flushPromises();

    expect(watchHeadingAsync).not.toHaveBeenCalled();
  });

  describe('stopped while watchHeadingAsync is pending', () => {
    let resolveWatch: () => void;

    beforeEach(() => {
      watchHeadingAsync.mockImplementation((listener) => {
        const subscription = addHeadingListener(listener);
        return new Promise((resolve) => {
          resolveWatch = () => resolve(subscription);
        });
      });
    });

    it('removes the watch when it resolves', async () => {
      const { unsubscribe } = await subscribeAndStart();

      unsubscribe();
      resolveWatch();
      await flushPromises();

      expect(headingListeners.size).toBe(0);
    });

    it('reports no further level', async () => {
      const { onAccuracyChange, unsubscribe } = await subscribeAndStart();

      unsubscribe();
      emitAccuracyLevel(1);

      expect(onAccuracyChange.mock.calls).toEqual([[10]]);
    });
  });
});
