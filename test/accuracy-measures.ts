import {
  computeMoonPosition,
  computeSunPosition,
  findMoonEvents,
  findMoonPhases,
  findSunEvents,
} from '@/astronomy';
import { computeAngleDeltaDeg } from '@/helpers/angles';
import { DAY_MS } from '@/helpers/time';

import moonPhases from './fixtures/moon-phases.json';
import type { PositionRow } from './reference-errors';
import {
  computeEventErrorsSec,
  computeNearestErrorSec,
  computeSeparationArcsec,
  countMismatches,
  countMoonEventMismatches,
  DAY_ROWS,
  getRowInterval,
  MOON_COLUMNS,
  POSITION_ROWS,
  SUN_COLUMNS,
} from './reference-errors';

/** One quantity, compared with JPL DE421 on every reference row that applies. */
export interface AccuracyMeasure {
  name: string;
  unit: string;
  limit: number;
  computeErrors: () => number[];
}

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
