import { computeMoonPosition, findMoonPass } from '@/astronomy';
import { computeAngleDeltaDeg } from '@/helpers/angles';
import { DAY_MS, HOUR_MS } from '@/helpers/time';
import type { Coordinates } from '@/types/geography';
import type { Interval } from '@/types/time';

export interface HorizonCrossing {
  timeMs: number;
  azimuthDeg: number;
}

interface AzimuthRange {
  startAzimuthDeg: number;
  /** Clockwise from startAzimuthDeg; 360 when the moon circles the sky. */
  sweepDeg: number;
}

/** The current pass while the moon is up, and the next pass while it is down. */
export interface MoonPath extends AzimuthRange {
  rise: HorizonCrossing | null;
  set: HorizonCrossing | null;
  /** Ends at the next rise or set. */
  validity: Interval;
}

const FULL_CIRCLE: AzimuthRange = { startAzimuthDeg: 0, sweepDeg: 360 };

/** A longer pass includes a whole circuit of the sky. */
const LUNAR_DAY_MS = 25 * HOUR_MS;

/** Samples the pass, because in the tropics the azimuth can reverse or pass on either side. */
const computeAzimuthRange = (
  riseMs: number,
  setMs: number,
  coordinates: Coordinates,
): AzimuthRange => {
  const stepCount = Math.ceil((setMs - riseMs) / HOUR_MS);
  let unwrappedDeg = computeMoonPosition(riseMs, coordinates).azimuthDeg;
  const azimuthsDeg = [unwrappedDeg];
  for (let step = 1; step <= stepCount; step++) {
    const timeMs = riseMs + ((setMs - riseMs) * step) / stepCount;
    const { azimuthDeg } = computeMoonPosition(timeMs, coordinates);
    unwrappedDeg += computeAngleDeltaDeg(unwrappedDeg, azimuthDeg);
    azimuthsDeg.push(unwrappedDeg);
  }
  const startAzimuthDeg = Math.min(...azimuthsDeg);
  return {
    startAzimuthDeg,
    sweepDeg: Math.min(360, Math.max(...azimuthsDeg) - startAzimuthDeg),
  };
};

export const computeMoonPath = (
  nowMs: number,
  coordinates: Coordinates,
): MoonPath => {
  const { riseMs, setMs } = findMoonPass(nowMs, coordinates);
  const createCrossing = (timeMs: number | null): HorizonCrossing | null =>
    timeMs === null
      ? null
      : {
          timeMs,
          azimuthDeg: computeMoonPosition(timeMs, coordinates).azimuthDeg,
        };
  const nextEventMs = riseMs !== null && riseMs > nowMs ? riseMs : setMs;
  const isPartialCircle =
    riseMs !== null && setMs !== null && setMs - riseMs < LUNAR_DAY_MS;

  return {
    ...(isPartialCircle
      ? computeAzimuthRange(riseMs, setMs, coordinates)
      : FULL_CIRCLE),
    rise: createCrossing(riseMs),
    set: createCrossing(setMs),
    validity: { startMs: nowMs, endMs: nextEventMs ?? nowMs + DAY_MS },
  };
};
