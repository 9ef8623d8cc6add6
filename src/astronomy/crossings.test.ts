import { assertForAnyTimeAndLocation } from '@test/arbitraries';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/helpers/time';

import type { Signal } from './crossings';
import { createAltitudeSignal, findCrossings } from './crossings';
import { computeMoonEclipticPosition } from './lunar-series';
import { createTrack } from './track';

const RAD_PER_MS = (2 * Math.PI) / DAY_MS;
const FIRST_DAY = { startMs: 0, endMs: DAY_MS };

/** A daily cosine that is positive from 900 ms after riseMs to 900 ms after setMs. */
const createDailySignal = (riseMs: number, setMs: number): Signal => ({
  evaluate: (timeMs) =>
    Math.cos((timeMs - 900 - (riseMs + setMs) / 2) * RAD_PER_MS) -
    Math.cos(((setMs - riseMs) / 2) * RAD_PER_MS),
  maxSlopePerMs: RAD_PER_MS,
});

describe('findCrossings', () => {
  const rise = { timeMs: 6 * HOUR_MS + 7 * SECOND_MS, isRising: true };
  const set = { timeMs: 18 * HOUR_MS + 41 * SECOND_MS, isRising: false };
  const signal = createDailySignal(rise.timeMs, set.timeMs);

  it('returns each sign change, truncated to the second', () => {
    expect(findCrossings(signal, FIRST_DAY)).toEqual([rise, set]);
  });

  it('includes startMs and excludes endMs', () => {
    expect(
      findCrossings(signal, { startMs: rise.timeMs, endMs: set.timeMs }),
    ).toEqual([rise]);
  });

  it('stops at maxCount', () => {
    expect(findCrossings(signal, FIRST_DAY, 1)).toEqual([rise]);
  });

  it('returns nothing for an empty interval', () => {
    expect(
      findCrossings(signal, { startMs: rise.timeMs, endMs: rise.timeMs }),
    ).toEqual([]);
  });

  it('finds two crossings within one 10-minute step', () => {
    const riseMs = 12 * HOUR_MS + MINUTE_MS;
    const setMs = riseMs + 20 * SECOND_MS;

    expect(findCrossings(createDailySignal(riseMs, setMs), FIRST_DAY)).toEqual([
      { timeMs: riseMs, isRising: true },
      { timeMs: setMs, isRising: false },
    ]);
  });
});

describe('createAltitudeSignal', () => {
  it('never changes faster than its maxSlopePerMs', () => {
    assertForAnyTimeAndLocation((timeMs, coordinates) => {
      const track = createTrack(computeMoonEclipticPosition, coordinates);
      const { evaluate, maxSlopePerMs } = createAltitudeSignal(
        track,
        coordinates.latitude,
        0,
      );

      const slopePerMs =
        Math.abs(evaluate(timeMs + MINUTE_MS) - evaluate(timeMs)) / MINUTE_MS;

      expect(slopePerMs).toBeLessThan(maxSlopePerMs);
    });
  });
});
