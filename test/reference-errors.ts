import type { MoonEvent, SunEvent } from '@/astronomy';
import {
  computeMoonPosition,
  computeSunPosition,
  findMoonEvents,
  findMoonPhases,
  findSunEvents,
} from '@/astronomy';
import {
  computeAngleDeltaDeg,
  DEG_PER_RAD,
  RAD_PER_DEG,
} from '@/helpers/angles';
import { DAY_MS, SECOND_MS } from '@/helpers/time';
import type { Interval } from '@/types/time';

import dayEvents from './fixtures/day-events.json';
import moonPhases from './fixtures/moon-phases.json';
import moonPositions from './fixtures/moon-positions.json';

export type PositionRow = (typeof moonPositions.rows)[number];
export type DayRow = (typeof dayEvents.rows)[number];
type SkyEvent = MoonEvent | SunEvent;

interface Direction {
  geometricAltitudeDeg: number;
  azimuthDeg: number;
}

/** One quantity, compared with JPL DE421 on every reference row that applies. */
export interface AccuracyMeasure {
  name: string;
  unit: string;
  limit: number;
  computeErrors: () => number[];
}

const MOON_COLUMNS = { moonrise: 'moonrises', moonset: 'moonsets' } as const;
const SUN_COLUMNS = {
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

const countMismatches = (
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

const computeEventErrorsSec = (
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

const computeNearestErrorSec = (
  expectedMs: number,
  actualMs: number[],
): number =>
  Math.min(...actualMs.map((timeMs) => Math.abs(timeMs - expectedMs))) /
  SECOND_MS;

const computeRowMoon = (row: PositionRow) =>
  computeMoonPosition(Date.parse(row.time), row);

const computeFieldErrors = (
  field: 'distanceKm' | 'illuminationPct',
): number[] =>
  POSITION_ROWS.map((row) => Math.abs(computeRowMoon(row)[field] - row[field]));

const computeAngleErrorsDeg = (
  field: 'eclipticLonDeg' | 'eclipticLatDeg' | 'brightLimbAngleDeg',
  rows = POSITION_ROWS,
): number[] =>
  rows.map((row) =>
    Math.abs(computeAngleDeltaDeg(computeRowMoon(row)[field], row[field])),
  );

export const ACCURACY_MEASURES: AccuracyMeasure[] = [
  {
    name: 'Moon direction',
    unit: '″',
    limit: 20,
    computeErrors: () =>
      POSITION_ROWS.map((row) =>
        computeSeparationArcsec(computeRowMoon(row), row),
      ),
  },
  {
    name: 'Moon ecliptic longitude and latitude',
    unit: '″',
    limit: 20,
    computeErrors: () =>
      [
        ...computeAngleErrorsDeg('eclipticLonDeg'),
        ...computeAngleErrorsDeg('eclipticLatDeg'),
      ].map((errorDeg) => errorDeg * 3600),
  },
  {
    name: 'Sun direction',
    unit: '″',
    limit: 45,
    computeErrors: () =>
      POSITION_ROWS.map((row) =>
        computeSeparationArcsec(computeSunPosition(Date.parse(row.time), row), {
          geometricAltitudeDeg: row.sunGeometricAltitudeDeg,
          azimuthDeg: row.sunAzimuthDeg,
        }),
      ),
  },
  {
    name: 'Moon distance',
    unit: ' km',
    limit: 15,
    computeErrors: () => computeFieldErrors('distanceKm'),
  },
  {
    name: 'Illumination',
    unit: ' points',
    limit: 0.02,
    computeErrors: () => computeFieldErrors('illuminationPct'),
  },
  {
    name: 'Bright limb angle, 1–99% lit',
    unit: '°',
    limit: 0.5,
    computeErrors: () =>
      computeAngleErrorsDeg(
        'brightLimbAngleDeg',
        POSITION_ROWS.filter(
          (row) => row.illuminationPct >= 1 && row.illuminationPct <= 99,
        ),
      ),
  },
  {
    name: 'Moonrise and moonset',
    unit: ' s',
    limit: 5,
    computeErrors: () =>
      computeEventErrorsSec(findMoonEvents, MOON_COLUMNS, false),
  },
  {
    name: 'Sun events',
    unit: ' s',
    limit: 10,
    computeErrors: () =>
      computeEventErrorsSec(findSunEvents, SUN_COLUMNS, false),
  },
  {
    name: 'Moonrise and moonset, grazing days',
    unit: ' s',
    limit: 60,
    computeErrors: () =>
      computeEventErrorsSec(findMoonEvents, MOON_COLUMNS, true),
  },
  {
    name: 'Sun events, grazing days',
    unit: ' s',
    limit: 60,
    computeErrors: () =>
      computeEventErrorsSec(findSunEvents, SUN_COLUMNS, true),
  },
  {
    name: 'Principal phases',
    unit: ' s',
    limit: 120,
    computeErrors: () =>
      moonPhases.rows.map((row) => {
        const expectedMs = Date.parse(row.time);
        const actualMs = findMoonPhases({
          startMs: expectedMs - DAY_MS,
          endMs: expectedMs + DAY_MS,
        })
          .filter(({ phase }) => phase === row.phase)
          .map(({ timeMs }) => timeMs);
        return computeNearestErrorSec(expectedMs, actualMs);
      }),
  },
  {
    name: 'Missed or spurious events in a day',
    unit: '',
    limit: 0,
    computeErrors: () =>
      DAY_ROWS.map(
        (row) =>
          countMoonEventMismatches(
            row,
            findMoonEvents(getRowInterval(row), row),
          ) +
          countMismatches(
            row,
            findSunEvents(getRowInterval(row), row),
            SUN_COLUMNS,
          ),
      ),
  },
];
