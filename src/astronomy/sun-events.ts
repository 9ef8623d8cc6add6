import { DEG_PER_RAD } from '@/helpers/angles';
import { DAY_MS } from '@/helpers/time';
import type { Coordinates } from '@/types/geography';
import type { Interval } from '@/types/time';

import {
  createAltitudeSignal,
  createMeridianSignal,
  findCrossings,
  getIntervalAfter,
} from './crossings';
import { computeEpoch } from './epoch';
import { toEquatorialVector } from './frames';
import { computeSunEclipticPosition } from './solar-series';
import { createTrack } from './track';
import type { SunEvent, SunEventKind } from './types';

export const SUNRISE_ALTITUDE_DEG = -0.833;
export const CIVIL_TWILIGHT_ALTITUDE_DEG = -6;

const THRESHOLDS = [
  {
    altitudeDeg: SUNRISE_ALTITUDE_DEG,
    risingKind: 'sunrise',
    settingKind: 'sunset',
  },
  {
    altitudeDeg: CIVIL_TWILIGHT_ALTITUDE_DEG,
    risingKind: 'firstLight',
    settingKind: 'lastLight',
  },
] as const;

/** At the poles each kind except solar noon occurs once a year. */
const MAX_EVENT_GAP_MS = 370 * DAY_MS;

/** The actual maximum is 0.396°; the margin covers the solar parallax. */
const MAX_DECLINATION_DEG_PER_DAY = 0.41;

/** Returns the events in the interval, in time order. */
export const findSunEvents = (
  interval: Interval,
  coordinates: Coordinates,
): SunEvent[] => {
  const track = createTrack(computeSunEclipticPosition, coordinates);
  const solarNoons = findCrossings(createMeridianSignal(track), interval)
    .filter(({ isRising }) => isRising)
    .map(({ timeMs }): SunEvent => ({ kind: 'solarNoon', timeMs }));
  const altitudeEvents = THRESHOLDS.flatMap(
    ({ altitudeDeg, risingKind, settingKind }) =>
      findCrossings(
        createAltitudeSignal(track, coordinates.latitude, altitudeDeg),
        interval,
      ).map(({ isRising, timeMs }): SunEvent => ({
        kind: isRising ? risingKind : settingKind,
        timeMs,
      })),
  );
  return [...solarNoons, ...altitudeEvents].sort(
    (first, second) => first.timeMs - second.timeMs,
  );
};

/** Returns the whole days after timeMs in which the sun's daily altitude range cannot reach thresholdDeg. */
const countDaysOutOfRange = (
  timeMs: number,
  latitude: number,
  thresholdDeg: number,
): number => {
  const epoch = computeEpoch(timeMs);
  const position = computeSunEclipticPosition(epoch);
  const declinationDeg =
    Math.asin(toEquatorialVector(position, epoch).zKm / position.distanceKm) *
    DEG_PER_RAD;
  const maxAltitudeDeg = 90 - Math.abs(latitude - declinationDeg);
  const minAltitudeDeg = Math.abs(latitude + declinationDeg) - 90;
  const gapDeg = Math.max(
    0,
    thresholdDeg - maxAltitudeDeg,
    minAltitudeDeg - thresholdDeg,
  );
  return Math.floor(gapDeg / MAX_DECLINATION_DEG_PER_DAY);
};

const countDaysWithoutKind = (
  timeMs: number,
  latitude: number,
  kind: SunEventKind,
): number => {
  const threshold = THRESHOLDS.find(
    ({ risingKind, settingKind }) =>
      kind === risingKind || kind === settingKind,
  );
  return threshold
    ? countDaysOutOfRange(timeMs, latitude, threshold.altitudeDeg)
    : 0;
};

/** Returns the first event after timeMs that has one of the kinds, or null when kinds is empty. */
export const findNextSunEvent = <Kind extends SunEventKind>(
  timeMs: number,
  coordinates: Coordinates,
  kinds: readonly Kind[],
): SunEvent<Kind> | null => {
  const hasKind = (event: SunEvent): event is SunEvent<Kind> =>
    kinds.some((kind) => kind === event.kind);
  const interval = getIntervalAfter(timeMs, MAX_EVENT_GAP_MS);

  let startMs = interval.startMs;
  while (startMs < interval.endMs) {
    const skippedDayCount = Math.min(
      ...kinds.map((kind) =>
        countDaysWithoutKind(startMs, coordinates.latitude, kind),
      ),
    );
    if (skippedDayCount === 0) {
      const event = findSunEvents(
        { startMs, endMs: startMs + DAY_MS },
        coordinates,
      ).find(hasKind);
      if (event) return event;
    }
    startMs += Math.max(1, skippedDayCount) * DAY_MS;
  }
  return null;
};
