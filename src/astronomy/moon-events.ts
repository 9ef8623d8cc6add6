import { DAY_MS } from '@/helpers/time';
import type { Coordinates } from '@/types/geography';
import type { Interval } from '@/types/time';

import type { Crossing, Signal } from './crossings';
import {
  createAltitudeSignal,
  findCrossings,
  getIntervalAfter,
  isSignalPositive,
} from './crossings';
import { computeMoonEclipticPosition } from './lunar-series';
import { createTrack } from './track';
import type { MoonEvent, MoonPass } from './types';

const MOON_RADIUS_KM = 1737.4;
const UPPER_LIMB_THRESHOLD_DEG = -34 / 60;

/** At the poles the moon stays up, or down, for up to 15 days. */
const MAX_EVENT_GAP_DAYS = 20;

const createHorizonSignal = (coordinates: Coordinates): Signal =>
  createAltitudeSignal(
    createTrack(computeMoonEclipticPosition, coordinates),
    coordinates.latitude,
    UPPER_LIMB_THRESHOLD_DEG,
    MOON_RADIUS_KM,
  );

const toMoonEvent = ({ isRising, timeMs }: Crossing): MoonEvent => ({
  kind: isRising ? 'moonrise' : 'moonset',
  timeMs,
});

const findNextCrossing = (
  signal: Signal,
  timeMs: number,
): Crossing | undefined =>
  findCrossings(
    signal,
    getIntervalAfter(timeMs, MAX_EVENT_GAP_DAYS * DAY_MS),
    1,
  )[0];

/** Returns the last crossing at or before timeMs. */
const findPreviousCrossing = (
  signal: Signal,
  timeMs: number,
): Crossing | undefined => {
  for (let dayCount = 0; dayCount < MAX_EVENT_GAP_DAYS; dayCount++) {
    const endMs = Math.floor(timeMs) + 1 - dayCount * DAY_MS;
    const crossing = findCrossings(signal, {
      startMs: endMs - DAY_MS,
      endMs,
    }).pop();
    if (crossing) return crossing;
  }
  return undefined;
};

export const isMoonUp = (timeMs: number, coordinates: Coordinates): boolean =>
  isSignalPositive(createHorizonSignal(coordinates), timeMs);

/** Returns every moonrise and moonset in the interval, in time order. */
export const findMoonEvents = (
  interval: Interval,
  coordinates: Coordinates,
): MoonEvent[] =>
  findCrossings(createHorizonSignal(coordinates), interval).map(toMoonEvent);

/** Returns the first event after timeMs: a moonset while the moon is up, otherwise a moonrise. */
export const findNextMoonEvent = (
  timeMs: number,
  coordinates: Coordinates,
): MoonEvent | null => {
  const crossing = findNextCrossing(createHorizonSignal(coordinates), timeMs);
  return crossing ? toMoonEvent(crossing) : null;
};

/** Returns the current pass while the moon is up, and the next pass while it is down. */
export const findMoonPass = (
  timeMs: number,
  coordinates: Coordinates,
): MoonPass => {
  const signal = createHorizonSignal(coordinates);
  const rise = isSignalPositive(signal, timeMs)
    ? findPreviousCrossing(signal, timeMs)
    : findNextCrossing(signal, timeMs);
  const set = findNextCrossing(
    signal,
    Math.max(timeMs, rise?.timeMs ?? timeMs),
  );
  return { riseMs: rise?.timeMs ?? null, setMs: set?.timeMs ?? null };
};
