import { DAY_MS } from '@/helpers/time';
import type { Coordinates } from '@/types/geography';

import { computeEpoch, SIDEREAL_RAD_PER_MS } from './epoch';
import type { Ephemeris, EquatorialVector, HorizonVector } from './frames';
import {
  createObserverFrame,
  toEquatorialVector,
  toHorizonVector,
} from './frames';

const NODE_SPACING_MS = DAY_MS / 3;

/** The interpolated position of one body for one observer. */
export type Track = (timeMs: number) => HorizonVector;

/** Returns Newton's forward cubic through the values at x = 0, 1, 2 and 3. */
const fitCubic = (
  y0: number,
  y1: number,
  y2: number,
  y3: number,
): ((x: number) => number) => {
  const linear = y1 - y0;
  const quadratic = (y2 - 2 * y1 + y0) / 2;
  const cubic = (y3 - 3 * y2 + 3 * y1 - y0) / 6;
  return (x) => y0 + x * (linear + (x - 1) * (quadratic + (x - 2) * cubic));
};

const createDayTrack = (
  ephemeris: Ephemeris,
  coordinates: Coordinates,
  dayStartMs: number,
): Track => {
  const computeNode = (index: number): EquatorialVector => {
    const epoch = computeEpoch(dayStartMs + index * NODE_SPACING_MS);
    return toEquatorialVector(ephemeris(epoch), epoch);
  };
  const node0 = computeNode(0);
  const node1 = computeNode(1);
  const node2 = computeNode(2);
  const node3 = computeNode(3);
  const interpolateX = fitCubic(node0.xKm, node1.xKm, node2.xKm, node3.xKm);
  const interpolateY = fitCubic(node0.yKm, node1.yKm, node2.yKm, node3.yKm);
  const interpolateZ = fitCubic(node0.zKm, node1.zKm, node2.zKm, node3.zKm);
  const { siderealTimeRad } = computeEpoch(dayStartMs);
  const frame = createObserverFrame(coordinates);

  return (timeMs) => {
    const elapsedMs = timeMs - dayStartMs;
    const x = elapsedMs / NODE_SPACING_MS;
    return toHorizonVector(
      { xKm: interpolateX(x), yKm: interpolateY(x), zKm: interpolateZ(x) },
      siderealTimeRad + elapsedMs * SIDEREAL_RAD_PER_MS,
      frame,
    );
  };
};

/**
 * Evaluates the ephemeris at four instants of each UTC day, on first use, and
 * interpolates between them. The nodes do not depend on the caller's interval,
 * so every track returns the same vector for the same timeMs.
 */
export const createTrack = (
  ephemeris: Ephemeris,
  coordinates: Coordinates,
): Track => {
  const dayTracks = new Map<number, Track>();
  return (timeMs) => {
    const dayIndex = Math.floor(timeMs / DAY_MS);
    let dayTrack = dayTracks.get(dayIndex);
    if (!dayTrack) {
      dayTrack = createDayTrack(ephemeris, coordinates, dayIndex * DAY_MS);
      dayTracks.set(dayIndex, dayTrack);
    }
    return dayTrack(timeMs);
  };
};
