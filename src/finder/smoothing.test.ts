import { createOrientationSample } from '@test/fakes/fake-orientation-source';
import {
  measureNoiseDeg,
  measureStepErrorDeg,
  measureSweepLagDeg,
  START_POSES,
} from '@test/filter-measures';

import { createPointingFilter } from './smoothing';

describe('createPointingFilter', () => {
  describe.each(START_POSES)(
    'at heading $headingDeg° and pitch $pitchDeg°',
    (pose) => {
      it('reduces 1° RMS of noise to at most 0.35°', () => {
        expect(measureNoiseDeg(pose)).toBeLessThanOrEqual(0.35);
      });

      it('follows a 90° step to within 5° in 100 ms', () => {
        expect(measureStepErrorDeg(pose)).toBeLessThanOrEqual(5);
      });

      it('lags a 30°/s sweep by at most 2°', () => {
        expect(measureSweepLagDeg(pose)).toBeLessThanOrEqual(2);
      });
    },
  );

  it('adds the declination to the magnetic heading', () => {
    const pointing = createPointingFilter()(
      createOrientationSample(355, 0, 0),
      12,
    );

    expect(pointing.headingDeg).toBeCloseTo(7);
  });

  it('holds the heading while the pitch exceeds 88°', () => {
    const filterSample = createPointingFilter();
    filterSample(createOrientationSample(40, 89, 0), 0);

    const pointing = filterSample(createOrientationSample(200, 89, 5000), 0);

    expect(pointing.headingDeg).toBeCloseTo(40);
  });

  it('continues after a sample that is not finite', () => {
    const filterSample = createPointingFilter();
    filterSample(createOrientationSample(NaN, 10, 0), 0);

    const pointing = filterSample(createOrientationSample(40, 10, 33), 0);

    expect(pointing.headingDeg).toBeCloseTo(40);
  });

  it.each([
    [-0.29, false],
    [-0.31, true],
  ])(
    'reports screenNormalUp %d as isScreenDown %s',
    (screenNormalUp, expected) => {
      const sample = { ...createOrientationSample(0, 70, 0), screenNormalUp };

      expect(createPointingFilter()(sample, 0).isScreenDown).toBe(expected);
    },
  );
});
