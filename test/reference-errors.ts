import type {
  findMoonEvents,
  findSunEvents,
  MoonEvent,
  SunEvent,
} from '@/astronomy';
import { DEG_PER_RAD, RAD_PER_DEG } from '@/helpers/angles';
import { SECOND_MS } from '@/helpers/time';
import type { Interval } from '@/types/time';

import dayEvents from './fixtures/day-events.json';
import moonPositions from './fixtures/moon-positions.json';

export type PositionRow = (typeof moonPositions.rows)[number];
export type DayRow = (typeof dayEvents.rows)[number];
type SkyEvent = MoonEvent | SunEvent;

interface Direction {
  geometricAltitudeDeg: number;
  azimuthDeg: number;
}

export const MOON_COLUMNS = {
  moonrise: 'moonrises',
  moonset: 'moonsets',
} as const;
export const SUN_COLUMNS = {
  firstLight: 'firstLights',
  sunrise: 'sunrises',
  solarNoon: 'solarNoons',
  sunset: 'sunsets',
  lastLight: 'lastLights',
} as const;
type EventColumns = typeof MOON_COLUMNS | typeof SUN_COLUMNS;

export const POSITION_ROWS: PositionRow[] = moonPositions.rows;
export const DAY_ROWS: DayRow[] = dayEvents.rows;

export const getRowInterval = (row: DayRow): Interval => ({
  startMs: Date.parse(row.dayStart),
  endMs: Date.parse(row.dayEnd),
});

/** The haversine formula, which keeps its precision at small angles. */
export const computeSeparationArcsec = (
  first: Direction,
  second: Direction,
): number => {
  const computeHaversine = (angleDeg: number) =>
    Math.sin((angleDeg * RAD_PER_DEG) / 2) ** 2;
  const haversine =
    computeHaversine(first.geometricAltitudeDeg - second.geometricAltitudeDeg) +
    Math.cos(first.geometricAltitudeDeg * RAD_PER_DEG) *
      Math.cos(second.geometricAltitudeDeg * RAD_PER_DEG) *
      computeHaversine(first.azimuthDeg - second.azimuthDeg);
  return 2 * Math.asin(Math.sqrt(haversine)) * DEG_PER_RAD * 3600;
};

const pairEventTimes = (
  row: DayRow,
  events: SkyEvent[],
  columns: EventColumns,
) =>
  Object.entries(columns).map(([kind, column]) => ({
    expectedMs: row[column].map((time) => Date.parse(time)),
    actualMs: events
      .filter((event) => event.kind === kind)
      .map(({ timeMs }) => timeMs),
  }));

export const countMismatches = (
  row: DayRow,
  events: SkyEvent[],
  columns: EventColumns,
): number =>
  // An event within 30 s of midnight can fall on either day.
  row.isNearDayBoundary
    ? 0
    : pairEventTimes(row, events, columns).reduce(
        (count, { expectedMs, actualMs }) =>
          count + Math.abs(expectedMs.length - actualMs.length),
        0,
      );

/** Returns the number of missed and spurious moonrises and moonsets. */
export const countMoonEventMismatches = (
  row: DayRow,
  events: MoonEvent[],
): number => countMismatches(row, events, MOON_COLUMNS);

export const computeEventErrorsSec = (
  findEvents: typeof findMoonEvents | typeof findSunEvents,
  columns: EventColumns,
  isGrazing: boolean,
): number[] =>
  DAY_ROWS.filter((row) => row.isGrazing === isGrazing).flatMap((row) => {
    // The margin includes a reference event that is computed just across midnight.
    const { startMs, endMs } = getRowInterval(row);
    const events = findEvents(
      { startMs: startMs - 60 * SECOND_MS, endMs: endMs + 60 * SECOND_MS },
      row,
    );
    return pairEventTimes(row, events, columns).flatMap(
      ({ expectedMs, actualMs }) =>
        expectedMs.map((timeMs) => computeNearestErrorSec(timeMs, actualMs)),
    );
  });

export const computeNearestErrorSec = (
  expectedMs: number,
  actualMs: number[],
): number =>
  Math.min(...actualMs.map((timeMs) => Math.abs(timeMs - expectedMs))) /
  SECOND_MS;
