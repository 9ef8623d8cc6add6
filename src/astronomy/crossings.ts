import { RAD_PER_DEG } from '@/helpers/angles';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/helpers/time';
import type { Interval } from '@/types/time';

import { computeLengthKm } from './frames';
import type { Track } from './track';

const STEP_MS = 10 * MINUTE_MS;

// Upper bounds with a margin: the actual maxima are 15.04°/h and, for the moon, 0.31°/h.
const MAX_HOUR_ANGLE_RAD_PER_MS = (16 * RAD_PER_DEG) / HOUR_MS;
const MAX_DECLINATION_RAD_PER_MS = (0.4 * RAD_PER_DEG) / HOUR_MS;

/** A function of time that follows the Earth's rotation and changes sign at each event. */
export interface Signal {
  evaluate: (timeMs: number) => number;
  /** Upper bound of the magnitude of the derivative. */
  maxSlopePerMs: number;
}

export interface Crossing {
  /** Truncated to the second, which preserves its date and its nearest minute. */
  timeMs: number;
  isRising: boolean;
}

/** Positive while the point limbRadiusKm above the body's centre is higher than thresholdDeg. */
export const createAltitudeSignal = (
  track: Track,
  latitude: number,
  thresholdDeg: number,
  limbRadiusKm = 0,
): Signal => {
  const sinThreshold = Math.sin(thresholdDeg * RAD_PER_DEG);
  return {
    evaluate: (timeMs) => {
      const vector = track(timeMs);
      return (
        (vector.upKm + limbRadiusKm) / computeLengthKm(vector) - sinThreshold
      );
    },
    maxSlopePerMs:
      MAX_HOUR_ANGLE_RAD_PER_MS * Math.cos(latitude * RAD_PER_DEG) +
      MAX_DECLINATION_RAD_PER_MS,
  };
};

/** Positive while the body is west of the meridian: from the upper transit to the lower one. */
export const createMeridianSignal = (track: Track): Signal => ({
  evaluate: (timeMs) => {
    const vector = track(timeMs);
    return -vector.eastKm / computeLengthKm(vector);
  },
  maxSlopePerMs: MAX_HOUR_ANGLE_RAD_PER_MS,
});

const roundUpToSecond = (timeMs: number): number =>
  Math.ceil(timeMs / SECOND_MS) * SECOND_MS;

/** Reads the sign at the end of the second that contains timeMs, so it changes exactly at Crossing.timeMs. */
export const isSignalPositive = (signal: Signal, timeMs: number): boolean =>
  signal.evaluate(roundUpToSecond(Math.floor(timeMs) + 1)) > 0;

/**
 * Returns the first maxCount sign changes in the interval, in time order. It scans in
 * 10-minute steps and bisects to 1 s. It skips only spans that cannot contain a
 * sign change, so a crossing has the same time whichever interval contains it.
 */
export const findCrossings = (
  { evaluate, maxSlopePerMs }: Signal,
  interval: Interval,
  maxCount = Infinity,
): Crossing[] => {
  const crossings: Crossing[] = [];
  const maxCurvaturePerMs2 = maxSlopePerMs * MAX_HOUR_ANGLE_RAD_PER_MS;

  const bisectSpan = (
    startMs: number,
    startValue: number,
    endMs: number,
    endValue: number,
  ): void => {
    const spanMs = endMs - startMs;
    const hasSignChange = startValue > 0 !== endValue > 0;
    if (spanMs <= SECOND_MS) {
      if (hasSignChange)
        crossings.push({ timeMs: startMs, isRising: endValue > 0 });
      return;
    }
    // A grazing body crosses twice within one span, if the curve can deviate that far from its chord.
    const maxDeviation = (maxCurvaturePerMs2 * spanMs * spanMs) / 8;
    if (
      hasSignChange ||
      Math.min(Math.abs(startValue), Math.abs(endValue)) <= maxDeviation
    ) {
      const middleMs = startMs + Math.floor(spanMs / 2 / SECOND_MS) * SECOND_MS;
      const middleValue = evaluate(middleMs);
      bisectSpan(startMs, startValue, middleMs, middleValue);
      bisectSpan(middleMs, middleValue, endMs, endValue);
    }
  };

  const lastMs = roundUpToSecond(interval.endMs);
  let timeMs = roundUpToSecond(interval.startMs);
  let value = evaluate(timeMs);
  while (timeMs < lastMs && crossings.length < maxCount) {
    const stepsToZero = Math.floor(Math.abs(value) / (maxSlopePerMs * STEP_MS));
    const nextMs = Math.min(
      timeMs + Math.max(1, stepsToZero) * STEP_MS,
      lastMs,
    );
    const nextValue = evaluate(nextMs);
    if (stepsToZero === 0) bisectSpan(timeMs, value, nextMs, nextValue);
    timeMs = nextMs;
    value = nextValue;
  }
  return crossings.slice(0, maxCount);
};

/** Returns the interval of durationMs that follows timeMs and excludes it. */
export const getIntervalAfter = (
  timeMs: number,
  durationMs: number,
): Interval => ({
  startMs: Math.floor(timeMs) + 1,
  endMs: timeMs + durationMs,
});
