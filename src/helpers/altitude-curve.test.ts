import { assertForAnyTimeAndLocation } from '@test/arbitraries';
import { parseLocalTime, SKY_LOCATIONS } from '@test/fakes/sky-locations';

import { findMoonEvents, findSunEvents } from '@/astronomy';

import {
  buildCurvePaths,
  buildMoonCurve,
  buildSunCurve,
  getCurvePoint,
  getDayFraction,
  splitCurveAtHorizon,
} from './altitude-curve';
import { getLocalDay } from './time';

const { greenwich, singapore, svalbard } = SKY_LOCATIONS;

const getDay = (date, { timezone }) =>
  getLocalDay(parseLocalTime(date, timezone), timezone);

const getYValues = ({ points }) => points.map(({ y }) => y);

const TRIANGLE = {
  day: { startMs: 0, endMs: 1000 },
  points: [
    { x: 0, y: 1 },
    { x: 0.5, y: 0 },
    { x: 1, y: 1 },
  ],
  horizonY: 0.5,
};

describe.each([buildMoonCurve, buildSunCurve])('%p', (buildCurve) => {
  it('keeps every point inside the unit square', () => {
    assertForAnyTimeAndLocation((timeMs, coordinates) => {
      const curve = buildCurve(getLocalDay(timeMs, 'UTC'), coordinates);

      expect(Math.min(...getYValues(curve))).toBeGreaterThanOrEqual(0);
      expect(Math.max(...getYValues(curve))).toBeLessThanOrEqual(1);
    });
  });
});

describe('buildMoonCurve', () => {
  it('crosses the horizon at moonrise and moonset', () => {
    const day = getDay('2027-01-17', greenwich);
    const curve = buildMoonCurve(day, greenwich);

    const yValues = findMoonEvents(day, greenwich).map(
      ({ timeMs }) => getCurvePoint(curve, timeMs).y,
    );

    const horizonY = expect.closeTo(curve.horizonY, 2);
    expect(yValues).toEqual([horizonY, horizonY]);
  });
});

describe('buildSunCurve', () => {
  it('fills the upper two thirds with a winter arc', () => {
    const curve = buildSunCurve(getDay('2026-12-21', greenwich), greenwich);

    expect(curve.horizonY).toBeCloseTo(2 / 3);
    expect(Math.min(...getYValues(curve))).toBeCloseTo(0);
  });

  it('crosses the horizon at sunrise', () => {
    const day = getDay('2027-03-20', greenwich);
    const sunrise = findSunEvents(day, greenwich).find(
      ({ kind }) => kind === 'sunrise',
    );

    const { above } = splitCurveAtHorizon(buildSunCurve(day, greenwich));

    expect(above[0][0].x).toBeCloseTo(getDayFraction(day, sunrise.timeMs), 3);
  });

  it('stays above the horizon in polar day', () => {
    const curve = buildSunCurve(getDay('2027-06-21', svalbard), svalbard);

    expect(Math.max(...getYValues(curve))).toBeLessThan(curve.horizonY);
  });

  it('keeps a visible peak in polar night', () => {
    const yValues = getYValues(
      buildSunCurve(getDay('2026-12-21', svalbard), svalbard),
    );

    expect(Math.max(...yValues) - Math.min(...yValues)).toBeGreaterThan(0.1);
  });

  it('has a round peak when the sun passes through the zenith', () => {
    const yValues = getYValues(
      buildSunCurve(getDay('2027-03-24', singapore), singapore),
    );

    const peakIndex = yValues.indexOf(Math.min(...yValues));
    expect(yValues[peakIndex - 1]).toBeLessThan(0.01);
    expect(yValues[peakIndex + 1]).toBeLessThan(0.01);
  });
});

describe('getCurvePoint', () => {
  it('interpolates between samples', () => {
    expect(getCurvePoint(TRIANGLE, 125)).toEqual({ x: 0.125, y: 0.75 });
  });

  it('clamps a time after the day to the last point', () => {
    expect(getCurvePoint(TRIANGLE, 2000)).toEqual({ x: 1, y: 1 });
  });
});

describe('buildCurvePaths', () => {
  const size = { width: 100, height: 10 };

  it('splits the curve exactly at the horizon', () => {
    expect(buildCurvePaths(TRIANGLE, size)).toMatchObject({
      abovePath: 'M25.0 5.0L50.0 0.0L75.0 5.0',
      belowPath: 'M0.0 10.0L25.0 5.0M75.0 5.0L100.0 10.0',
      horizonY: 5,
    });
  });

  it('closes the area on the horizon when the curve never crosses it', () => {
    expect(buildCurvePaths({ ...TRIANGLE, horizonY: 2 }, size).areaPath).toBe(
      'M0.0 20.0L0.0 10.0L50.0 0.0L100.0 10.0L100.0 20.0Z',
    );
  });

  it('returns empty paths for a side that the curve never reaches', () => {
    expect(buildCurvePaths({ ...TRIANGLE, horizonY: -1 }, size)).toMatchObject({
      abovePath: '',
      areaPath: '',
    });
  });
});
