import {
  emitAccuracyLevel,
  resetHeading,
} from '@test/sensors/fake-expo-location';
import { resetSensors } from '@test/sensors/fake-expo-sensors';
import { subscribeAndStart } from '@test/sensors/subscribe';

jest.mock('expo-location', () =>
  jest.requireActual('@test/sensors/fake-expo-location'),
);
jest.mock('expo-sensors', () =>
  jest.requireActual('@test/sensors/fake-expo-sensors'),
);

beforeEach(() => {
  resetHeading();
  resetSensors();
});

describe('watchHeadingAccuracy on Android', () => {
  it.each([
    [1, 50],
    [2, 15],
    [3, 10],
  ])('reports level %d as %d°', async (level, expectedDeg) => {
    const { onAccuracyChange } = await subscribeAndStart();

    emitAccuracyLevel(level);

    expect(onAccuracyChange).toHaveBeenLastCalledWith(expectedDeg);
  });

  it('ignores level 0 until a sensor has reported a status', async () => {
    const { onAccuracyChange } = await subscribeAndStart();

    emitAccuracyLevel(0);

    expect(onAccuracyChange.mock.calls).toEqual([[10]]);
  });

  it('reports level 0 as 90° after a higher level', async () => {
    const { onAccuracyChange } = await subscribeAndStart();

    emitAccuracyLevel(3);
    emitAccuracyLevel(0);

    expect(onAccuracyChange).toHaveBeenLastCalledWith(90);
  });
});
