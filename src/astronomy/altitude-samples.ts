import type { Coordinates } from '@/types/geography';
import type { Interval } from '@/types/time';

import { computeAltitudeDeg } from './frames';
import { computeMoonEclipticPosition } from './lunar-series';
import { applyRefraction } from './refraction';
import { computeSunEclipticPosition } from './solar-series';
import type { Track } from './track';
import { createTrack } from './track';

const sampleAltitudes = (
  track: Track,
  { startMs, endMs }: Interval,
  sampleCount: number,
): number[] => {
  const spacingMs = (endMs - startMs) / Math.max(1, sampleCount - 1);
  return Array.from({ length: sampleCount }, (_, index) =>
    applyRefraction(computeAltitudeDeg(track(startMs + index * spacingMs))),
  );
};

/** Returns evenly spaced refracted altitudes in degrees, from startMs to endMs inclusive. */
export const sampleMoonAltitudes = (
  interval: Interval,
  coordinates: Coordinates,
  sampleCount: number,
): number[] =>
  sampleAltitudes(
    createTrack(computeMoonEclipticPosition, coordinates),
    interval,
    sampleCount,
  );

/** Returns evenly spaced refracted altitudes in degrees, from startMs to endMs inclusive. */
export const sampleSunAltitudes = (
  interval: Interval,
  coordinates: Coordinates,
  sampleCount: number,
): number[] =>
  sampleAltitudes(
    createTrack(computeSunEclipticPosition, coordinates),
    interval,
    sampleCount,
  );
