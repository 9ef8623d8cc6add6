import { assertForAnyTimeAndLocation } from '@test/arbitraries';
import { parseLocalTime } from '@test/local-time';
import { GREENWICH, NORTH_POLE, SOUTH_POLE, SYDNEY } from '@test/observers';
import { DAY_ROWS, getRowInterval } from '@test/reference-errors';

import { computeAngleDeltaDeg } from '@/helpers/angles';

import { computeMoonPosition, computeSunPosition } from './positions';
import { applyRefraction } from './refraction';

const TIME_MS = Date.parse('2027-01-15T18:00Z');

describe('computeMoonPosition', () => {
  it('is finite everywhere, including both poles and the antimeridian', () => {
    assertForAnyTimeAndLocation((timeMs, coordinates) => {
      const { isUp, ...numbers } = computeMoonPosition(timeMs, coordinates);

      expect(Object.values(numbers).every(Number.isFinite)).toBe(true);
    });
  });

  it('gives the same direction at longitudes 180 and −180', () => {
    const east = computeMoonPosition(TIME_MS, {
      latitude: -16.8,
      longitude: 180,
    });
    const west = computeMoonPosition(TIME_MS, {
      latitude: -16.8,
      longitude: -180,
    });

    expect(east.altitudeDeg).toBeCloseTo(west.altitudeDeg, 9);
    expect(east.azimuthDeg).toBeCloseTo(west.azimuthDeg, 9);
  });

  it('refracts the displayed altitude', () => {
    const moon = computeMoonPosition(TIME_MS, GREENWICH);

    expect(moon.altitudeDeg).toBe(applyRefraction(moon.geometricAltitudeDeg));
  });

  it('matches the reference isUp at the start of every day', () => {
    const rows = DAY_ROWS.filter((row) => !row.isNearDayBoundary);

    const states = rows.map(
      (row) => computeMoonPosition(getRowInterval(row).startMs, row).isUp,
    );

    expect(states).toEqual(rows.map((row) => row.isMoonUpAtStart));
  });

  it('lights the waxing moon on the left in Sydney', () => {
    const { brightLimbAngleDeg } = computeMoonPosition(
      parseLocalTime('2027-01-15T21:00', SYDNEY),
      SYDNEY,
    );

    expect(brightLimbAngleDeg).toBeGreaterThan(45);
    expect(brightLimbAngleDeg).toBeLessThan(135);
  });

  it('lights the same moon on the lower right in Greenwich', () => {
    const { brightLimbAngleDeg } = computeMoonPosition(TIME_MS, GREENWICH);

    expect(brightLimbAngleDeg).toBeGreaterThan(180);
    expect(brightLimbAngleDeg).toBeLessThan(270);
  });

  it.each([GREENWICH, SYDNEY, NORTH_POLE, SOUTH_POLE])(
    'puts the north pole 90° counterclockwise from the bright limb of a first quarter at latitude $latitude',
    (observer) => {
      const moon = computeMoonPosition(TIME_MS, observer);

      const deltaDeg = computeAngleDeltaDeg(
        moon.brightLimbAngleDeg,
        moon.northPoleAngleDeg,
      );

      expect(Math.abs(deltaDeg - 90)).toBeLessThan(2);
    },
  );

  it('is near the zenith in Miami on 2027-01-20 at 03:00 UTC', () => {
    const moon = computeMoonPosition(Date.parse('2027-01-20T03:00Z'), {
      latitude: 25.76,
      longitude: -80.19,
    });

    expect(moon.altitudeDeg).toBeCloseTo(87.7, 1);
  });
});

describe('computeSunPosition', () => {
  it('is finite everywhere, including both poles and the antimeridian', () => {
    assertForAnyTimeAndLocation((timeMs, coordinates) => {
      expect(
        Object.values(computeSunPosition(timeMs, coordinates)).every(
          Number.isFinite,
        ),
      ).toBe(true);
    });
  });

  it('refracts the displayed altitude', () => {
    const sun = computeSunPosition(Date.parse('2027-01-15T16:00Z'), GREENWICH);

    expect(sun.altitudeDeg).toBe(applyRefraction(sun.geometricAltitudeDeg));
  });
});
