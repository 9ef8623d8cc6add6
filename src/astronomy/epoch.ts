import { normalizeDeg, RAD_PER_DEG } from '@/helpers/angles';
import { DAY_MS, SECOND_MS } from '@/helpers/time';

const J2000_MS = Date.UTC(2000, 0, 1, 12);
const JULIAN_CENTURY_MS = 36525 * DAY_MS;
const RAD_PER_ARCSEC = RAD_PER_DEG / 3600;
const SIDEREAL_DEG_PER_DAY = 360.98564736629;

/** Terrestrial Time minus UTC. */
export const DELTA_T_MS = 69 * SECOND_MS;
export const SIDEREAL_RAD_PER_MS =
  (SIDEREAL_DEG_PER_DAY * RAD_PER_DEG) / DAY_MS;

/** The time argument of the series and the orientation of the Earth at one instant. */
export interface Epoch {
  /** Julian centuries of Terrestrial Time since J2000.0. */
  centuries: number;
  longitudeNutationRad: number;
  /** True obliquity of the ecliptic. */
  obliquityRad: number;
  /** Apparent sidereal time at Greenwich. */
  siderealTimeRad: number;
}

/** Meeus, formula 12.4, with UTC in place of UT1. */
const computeMeanSiderealTimeRad = (
  timeMs: number,
  centuries: number,
): number =>
  normalizeDeg(
    280.46061837 +
      (SIDEREAL_DEG_PER_DAY * (timeMs - J2000_MS)) / DAY_MS +
      0.000387933 * centuries * centuries,
  ) * RAD_PER_DEG;

/** Meeus, chapter 22: the four-term nutation, accurate to 0.5″. */
export const computeEpoch = (timeMs: number): Epoch => {
  const centuries = (timeMs + DELTA_T_MS - J2000_MS) / JULIAN_CENTURY_MS;
  const nodeRad = (125.04452 - 1934.136261 * centuries) * RAD_PER_DEG;
  const sunLongitudeRad = (280.4665 + 36000.7698 * centuries) * RAD_PER_DEG;
  const moonLongitudeRad = (218.3165 + 481267.8813 * centuries) * RAD_PER_DEG;

  const longitudeNutationArcsec =
    -17.2 * Math.sin(nodeRad) -
    1.32 * Math.sin(2 * sunLongitudeRad) -
    0.23 * Math.sin(2 * moonLongitudeRad) +
    0.21 * Math.sin(2 * nodeRad);
  const obliquityNutationArcsec =
    9.2 * Math.cos(nodeRad) +
    0.57 * Math.cos(2 * sunLongitudeRad) +
    0.1 * Math.cos(2 * moonLongitudeRad) -
    0.09 * Math.cos(2 * nodeRad);
  const meanObliquityArcsec = 84381.448 - 46.815 * centuries;

  const longitudeNutationRad = longitudeNutationArcsec * RAD_PER_ARCSEC;
  const obliquityRad =
    (meanObliquityArcsec + obliquityNutationArcsec) * RAD_PER_ARCSEC;
  return {
    centuries,
    longitudeNutationRad,
    obliquityRad,
    siderealTimeRad:
      computeMeanSiderealTimeRad(timeMs, centuries) +
      longitudeNutationRad * Math.cos(obliquityRad),
  };
};
