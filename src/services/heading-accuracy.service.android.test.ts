import '@test/sensors/install-fakes';

import { emitAccuracyLevel } from '@test/sensors/fake-expo-location';
import { subscribeAndStart } from '@test/sensors/subscribe';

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
