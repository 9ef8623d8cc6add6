import { computeAim } from './aim';

const TARGET = { azimuthDeg: 136, altitudeDeg: 55, toleranceDeg: 5 };
const ZENITH_TARGET = { ...TARGET, altitudeDeg: 87.7 };

/** Returns the aim after the phone has passed through each [headingDeg, pitchDeg]. */
const computeLastAim = (poses, target = TARGET) =>
  poses.reduce(
    (previousAim, [headingDeg, pitchDeg]) =>
      computeAim(
        { headingDeg, pitchDeg, isScreenDown: false },
        target,
        previousAim,
      ),
    null,
  );

describe('computeAim', () => {
  it('returns positive deltas for a target to the right and higher', () => {
    expect(computeLastAim([[94, 31]])).toMatchObject({
      azimuthDeltaDeg: 42,
      altitudeDeltaDeg: 24,
    });
  });

  it('takes the shortest turn across north', () => {
    const aim = computeLastAim([[10, 55]], { ...TARGET, azimuthDeg: 350 });

    expect(aim.azimuthDeltaDeg).toBe(-20);
  });

  it.each([
    [141, 50, true],
    [141.1, 55, false],
    [136, 49.9, false],
  ])(
    'gives heading %d and pitch %d isOnTarget %s on entry',
    (headingDeg, pitchDeg, expected) => {
      expect(computeLastAim([[headingDeg, pitchDeg]]).isOnTarget).toBe(
        expected,
      );
    },
  );

  it.each([
    [142, 49, true],
    [142.1, 55, false],
    [136, 61.1, false],
  ])(
    'gives heading %d and pitch %d isOnTarget %s after entry',
    (headingDeg, pitchDeg, expected) => {
      expect(
        computeLastAim([
          [136, 55],
          [headingDeg, pitchDeg],
        ]).isOnTarget,
      ).toBe(expected);
    },
  );

  it('is not on target while the screen faces the ground', () => {
    const pointing = { headingDeg: 136, pitchDeg: 55, isScreenDown: true };

    expect(computeAim(pointing, TARGET, null).isOnTarget).toBe(false);
  });

  it('uses the angular separation near the zenith', () => {
    expect(computeLastAim([[166, 87.7]], ZENITH_TARGET).isOnTarget).toBe(true);
  });

  it('is not on target near the zenith when the separation exceeds the tolerance', () => {
    expect(computeLastAim([[136, 82]], ZENITH_TARGET).isOnTarget).toBe(false);
  });

  it('keeps the azimuth aligned within the hysteresis while tilting', () => {
    expect(
      computeLastAim([
        [140, 20],
        [141.5, 20],
      ]).isAzimuthAligned,
    ).toBe(true);
  });

  it('requires a turn when only the azimuth prevents entry', () => {
    expect(
      computeLastAim([
        [140, 20],
        [141.5, 55],
      ]).isAzimuthAligned,
    ).toBe(false);
  });
});
