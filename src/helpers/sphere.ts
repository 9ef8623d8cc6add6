import type { Coordinates } from '@/types/geography';

import { DEG_PER_RAD, RAD_PER_DEG } from './angles';

const EARTH_MEAN_RADIUS_KM = 6371;

const computeHaversine = (angleDeg: number): number =>
  Math.sin((angleDeg * RAD_PER_DEG) / 2) ** 2;

/** Returns the great-circle angle between two points, given their latitudes or altitudes (haversine formula). */
export const computeSeparationDeg = (
  firstElevationDeg: number,
  secondElevationDeg: number,
  azimuthDeltaDeg: number,
): number => {
  const haversine =
    computeHaversine(secondElevationDeg - firstElevationDeg) +
    Math.cos(firstElevationDeg * RAD_PER_DEG) *
      Math.cos(secondElevationDeg * RAD_PER_DEG) *
      computeHaversine(azimuthDeltaDeg);
  return 2 * Math.asin(Math.sqrt(Math.min(1, haversine))) * DEG_PER_RAD;
};

export const computeSurfaceDistanceKm = (
  from: Coordinates,
  to: Coordinates,
): number =>
  computeSeparationDeg(
    from.latitude,
    to.latitude,
    to.longitude - from.longitude,
  ) *
  RAD_PER_DEG *
  EARTH_MEAN_RADIUS_KM;
