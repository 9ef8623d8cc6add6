import * as fc from 'fast-check';

import { createPointingFilter, type Pointing } from '@/finder/smoothing';
import { computeAngleDeltaDeg } from '@/helpers/angles';

import { createOrientationSample } from './fakes/fake-orientation-source';

const SAMPLE_RATE_HZ = 30;

type Pose = Pick<Pointing, 'headingDeg' | 'pitchDeg'>;

export const START_POSES: Pose[] = [
  { headingDeg: 0, pitchDeg: 0 },
  { headingDeg: 135, pitchDeg: 30 },
  { headingDeg: 310, pitchDeg: 60 },
];

/** Holds the start pose for one second, then returns the filter's output for each of poses. */
const filterPoses = (start: Pose, poses: Pose[]): Pointing[] => {
  const filterSample = createPointingFilter();
  return [...Array<Pose>(SAMPLE_RATE_HZ).fill(start), ...poses]
    .map(({ headingDeg, pitchDeg }, index) => {
      const timestampMs = (index * 1000) / SAMPLE_RATE_HZ;
      return filterSample(
        createOrientationSample(headingDeg, pitchDeg, timestampMs),
        0,
      )!;
    })
    .slice(SAMPLE_RATE_HZ);
};

const computeRms = (values: number[]): number =>
  Math.sqrt(values.reduce((sum, value) => sum + value ** 2, 0) / values.length);

const unitIntervalArbitrary = fc
  .integer({ min: 1, max: 1e9 })
  .map((value) => value / 1e9);

/** Two independent standard normal values (Box–Muller transform). */
const noiseArbitrary = fc
  .tuple(unitIntervalArbitrary, unitIntervalArbitrary)
  .map(([first, second]) => {
    const radius = Math.sqrt(-2 * Math.log(first));
    const angleRad = 2 * Math.PI * second;
    return { x: radius * Math.cos(angleRad), y: radius * Math.sin(angleRad) };
  });

/** The larger RMS error of heading and pitch, over 100 s of input with 1° RMS of noise on each. */
export const measureNoiseDeg = (start: Pose): number => {
  const outputs = filterPoses(
    start,
    fc
      .sample(noiseArbitrary, { seed: 1, numRuns: 3000, unbiased: true })
      .map(({ x, y }) => ({
        headingDeg: start.headingDeg + x,
        pitchDeg: start.pitchDeg + y,
      })),
  );
  return Math.max(
    computeRms(
      outputs.map(({ headingDeg }) =>
        computeAngleDeltaDeg(start.headingDeg, headingDeg),
      ),
    ),
    computeRms(outputs.map(({ pitchDeg }) => pitchDeg - start.pitchDeg)),
  );
};

/** The heading error three samples (100 ms) after a 90° step. */
export const measureStepErrorDeg = (start: Pose): number => {
  const end = { ...start, headingDeg: start.headingDeg + 90 };
  const output = filterPoses(start, [end, end, end])[2]!;
  return Math.abs(computeAngleDeltaDeg(output.headingDeg, end.headingDeg));
};

/** The largest heading error during a full turn at 30°/s, after its first half second. */
export const measureSweepLagDeg = (start: Pose): number => {
  const poses = Array.from({ length: 360 }, (_, index) => ({
    ...start,
    headingDeg: start.headingDeg + index + 1,
  }));
  const lagsDeg = filterPoses(start, poses).map(({ headingDeg }, index) =>
    computeAngleDeltaDeg(headingDeg, poses[index]!.headingDeg),
  );
  return Math.max(...lagsDeg.slice(SAMPLE_RATE_HZ / 2));
};
