import { DAY_MS, HOUR_MS, MINUTE_MS, toLocalDateTime } from '@/helpers/time';
import type { Coordinates, Observer } from '@/types/geography';
import type { Interval } from '@/types/time';

import { createMeridianSignal, findCrossings } from './crossings';
import { toEventIsoTime, toIsoTime } from './iso-time';
import { computeSunPosition } from './positions';
import { computeSunEclipticPosition } from './solar-series';
import { findSunEvents, SUNRISE_ALTITUDE_DEG } from './sun-events';
import { createTrack } from './track';
import type { SunDay, SunEvent, SunEventKind } from './types';

/** The nearest solar noon is within 12 h 1 min, and its midnights within another 12 h 1 min. */
const TRANSIT_SEARCH_RADIUS_MS = 25 * HOUR_MS;

/** From one solar midnight to the next. */
interface SolarDay extends Interval {
  noonMs: number;
}

const findNearestSolarDay = (
  timeMs: number,
  coordinates: Coordinates,
): SolarDay => {
  const transits = findCrossings(
    createMeridianSignal(createTrack(computeSunEclipticPosition, coordinates)),
    {
      startMs: timeMs - TRANSIT_SEARCH_RADIUS_MS,
      endMs: timeMs + TRANSIT_SEARCH_RADIUS_MS,
    },
  );
  const noon = transits
    .filter(({ isRising }) => isRising)
    .reduce((nearest, transit) =>
      Math.abs(transit.timeMs - timeMs) < Math.abs(nearest.timeMs - timeMs)
        ? transit
        : nearest,
    );
  const noonIndex = transits.indexOf(noon);
  return {
    startMs: transits[noonIndex - 1]!.timeMs,
    noonMs: noon.timeMs,
    endMs: transits[noonIndex + 1]!.timeMs,
  };
};

const computeDaylight = (
  solarDay: SolarDay,
  sunrise: SunEvent | undefined,
  sunset: SunEvent | undefined,
  coordinates: Coordinates,
): Pick<SunDay, 'dayLengthMin' | 'polar'> => {
  if (sunrise || sunset) {
    const daylightMs =
      (sunset?.timeMs ?? solarDay.endMs) -
      (sunrise?.timeMs ?? solarDay.startMs);
    // A solar day can last 30 s longer than 24 hours.
    return {
      dayLengthMin: Math.min(daylightMs, DAY_MS) / MINUTE_MS,
      polar: 'none',
    };
  }
  return computeSunPosition(solarDay.noonMs, coordinates).geometricAltitudeDeg >
    SUNRISE_ALTITUDE_DEG
    ? { dayLengthMin: DAY_MS / MINUTE_MS, polar: 'day' }
    : { dayLengthMin: 0, polar: 'night' };
};

/**
 * Describes the solar day whose noon is nearest to 12:00 on the local date of timeMs,
 * so its sunset can fall after midnight. observer.timezone must be a valid IANA name.
 */
export const computeSunDay = (timeMs: number, observer: Observer): SunDay => {
  const clockNoon = toLocalDateTime(timeMs, observer.timezone).set({
    hour: 12,
    minute: 0,
    second: 0,
    millisecond: 0,
  });
  const solarDay = findNearestSolarDay(clockNoon.toMillis(), observer);
  const events = findSunEvents(solarDay, observer);
  const filterEvents = (kind: SunEventKind) =>
    events.filter((event) => event.kind === kind);
  const sunrise = filterEvents('sunrise')[0];
  const sunset = filterEvents('sunset').pop();

  return {
    date: clockNoon.toISODate()!,
    firstLight: toEventIsoTime(filterEvents('firstLight')[0]),
    sunrise: toEventIsoTime(sunrise),
    solarNoon: toIsoTime(solarDay.noonMs),
    sunset: toEventIsoTime(sunset),
    lastLight: toEventIsoTime(filterEvents('lastLight').pop()),
    ...computeDaylight(solarDay, sunrise, sunset, observer),
    sunAltitudeNowDeg: computeSunPosition(timeMs, observer).altitudeDeg,
  };
};
