import { assertForAnyTimeAndLocation } from '@test/arbitraries';

import { HOUR_MS } from '@/helpers/time';

import { sampleMoonAltitudes, sampleSunAltitudes } from './altitude-samples';
import { computeMoonPosition, computeSunPosition } from './positions';

describe.each([
  {
    name: 'sampleMoonAltitudes',
    sampleAltitudes: sampleMoonAltitudes,
    computePosition: computeMoonPosition,
  },
  {
    name: 'sampleSunAltitudes',
    sampleAltitudes: sampleSunAltitudes,
    computePosition: computeSunPosition,
  },
])('$name', ({ sampleAltitudes, computePosition }) => {
  it('returns the displayed altitudes at even spacing, including both ends', () => {
    assertForAnyTimeAndLocation((startMs, coordinates) => {
      const expectedAltitudes = [0, 6, 12, 18, 24].map((hours) =>
        expect.closeTo(
          computePosition(startMs + hours * HOUR_MS, coordinates).altitudeDeg,
          3,
        ),
      );

      expect(
        sampleAltitudes(
          { startMs, endMs: startMs + 24 * HOUR_MS },
          coordinates,
          5,
        ),
      ).toEqual(expectedAltitudes);
    });
  });
});
