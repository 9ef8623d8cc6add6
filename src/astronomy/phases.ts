import {
  computeAngleDeltaDeg,
  DEG_PER_RAD,
  normalizeDeg,
} from '@/helpers/angles';
import { DAY_MS, SECOND_MS } from '@/helpers/time';
import type { Interval } from '@/types/time';

import { getIntervalAfter } from './crossings';
import { computeEpoch } from './epoch';
import type { EclipticPosition } from './frames';
import { computeMoonEclipticPosition } from './lunar-series';
import { computeSunEclipticPosition } from './solar-series';
import type { MoonPhaseEvent, PhaseName } from './types';

/** In order of elongation: 0°, 90°, 180° and 270°. */
const QUARTERS = [
  { phase: 'new', name: 'New Moon', followingName: 'Waxing Crescent' },
  {
    phase: 'firstQuarter',
    name: 'First Quarter',
    followingName: 'Waxing Gibbous',
  },
  { phase: 'full', name: 'Full Moon', followingName: 'Waning Gibbous' },
  {
    phase: 'lastQuarter',
    name: 'Last Quarter',
    followingName: 'Waning Crescent',
  },
] as const;

const PRINCIPAL_BIN_WIDTH_DEG = 15;

// Meeus, formula 49.1. A true phase is less than a day from its mean time.
const MEAN_NEW_MOON_MS = Date.UTC(2000, 0, 6, 14, 20);
const MEAN_QUARTER_MS = (29.530588861 / 4) * DAY_MS;

/** Each iteration divides the error by at least 5. */
const MAX_ITERATION_COUNT = 10;

const getQuarter = (elongationDeg: number) =>
  QUARTERS[Math.floor(normalizeDeg(elongationDeg) / 90)]!;

export const computeElongationDeg = (
  moon: EclipticPosition,
  sun: EclipticPosition,
): number => normalizeDeg((moon.longitudeRad - sun.longitudeRad) * DEG_PER_RAD);

/** The four principal phases have 15° bins; equal bins would call a 31% crescent "First Quarter". */
export const getPhaseName = (elongationDeg: number): PhaseName => {
  const shiftedDeg = normalizeDeg(elongationDeg + PRINCIPAL_BIN_WIDTH_DEG / 2);
  const { name, followingName } = getQuarter(shiftedDeg);
  return shiftedDeg % 90 < PRINCIPAL_BIN_WIDTH_DEG ? name : followingName;
};

/** quarterIndex counts principal phases from the first new moon of 2000. */
const computePhaseEvent = (quarterIndex: number): MoonPhaseEvent => {
  const targetDeg = quarterIndex * 90;
  let timeMs = MEAN_NEW_MOON_MS + quarterIndex * MEAN_QUARTER_MS;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const epoch = computeEpoch(timeMs);
    const elongationDeg = computeElongationDeg(
      computeMoonEclipticPosition(epoch),
      computeSunEclipticPosition(epoch),
    );
    const correctionMs =
      (computeAngleDeltaDeg(elongationDeg, targetDeg) / 90) * MEAN_QUARTER_MS;
    timeMs += correctionMs;
    if (Math.abs(correctionMs) < SECOND_MS) break;
  }
  return {
    phase: getQuarter(targetDeg).phase,
    timeMs: Math.round(timeMs / SECOND_MS) * SECOND_MS,
  };
};

const findPhaseEvents = (
  { startMs, endMs }: Interval,
  maxCount: number,
): MoonPhaseEvent[] => {
  const events: MoonPhaseEvent[] = [];
  const lastIndex = (endMs + DAY_MS - MEAN_NEW_MOON_MS) / MEAN_QUARTER_MS;
  let index = Math.ceil(
    (startMs - DAY_MS - MEAN_NEW_MOON_MS) / MEAN_QUARTER_MS,
  );
  for (; index <= lastIndex && events.length < maxCount; index++) {
    const event = computePhaseEvent(index);
    if (event.timeMs >= startMs && event.timeMs < endMs) events.push(event);
  }
  return events;
};

/** Returns the principal phases in the interval, in time order. */
export const findMoonPhases = (interval: Interval): MoonPhaseEvent[] =>
  findPhaseEvents(interval, Infinity);

/** Returns the first count principal phases after timeMs. */
export const findNextMoonPhases = (
  timeMs: number,
  count: number,
): MoonPhaseEvent[] =>
  findPhaseEvents(
    getIntervalAfter(timeMs, (count + 1) * MEAN_QUARTER_MS),
    count,
  );
