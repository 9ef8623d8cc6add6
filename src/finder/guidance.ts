import { getPhaseName, type MoonPosition } from '@/astronomy';
import {
  formatBearing,
  formatCompassPointName,
  formatDegrees,
} from '@/helpers/format-angle';

import { isNearZenith } from './aim';
import type { MoonPath } from './moon-path';
import type { Reading } from './reading';

export interface Guidance {
  title: string;
  /** Null when the title is a whole sentence. */
  detail: string | null;
}

export const getTurnDirection = (azimuthDeltaDeg: number): 'left' | 'right' =>
  azimuthDeltaDeg < 0 ? 'left' : 'right';

export const getTiltDirection = (altitudeDeltaDeg: number): 'down' | 'up' =>
  altitudeDeltaDeg < 0 ? 'down' : 'up';

const describeNextStep = (reading: Reading, isTilting: boolean): string => {
  const tilt = formatDegrees(Math.abs(reading.altitudeDeltaDeg));
  if (isTilting) return `${tilt} to go`;
  if (reading.isAltitudeAligned) return 'and keep this tilt';
  return `then tilt ${getTiltDirection(reading.altitudeDeltaDeg)} ${tilt}`;
};

/** Returns null when the moon is up and not near the zenith. */
const describeUnusualPosition = (
  moon: MoonPosition,
  path: MoonPath,
): string | null => {
  if (isNearZenith(moon.altitudeDeg)) return 'The moon is almost overhead';
  if (moon.isUp || !path.rise) return null;
  return `It will rise at ${formatBearing(path.rise.azimuthDeg)}`;
};

const describeTarget = (moon: MoonPosition): string =>
  moon.isUp
    ? `${getPhaseName(moon.elongationDeg)} · ${Math.round(moon.illuminationPct)}% illuminated`
    : 'The moon is there, out of sight';

/** Gives one instruction at a time: first turn, then tilt. */
export const getGuidance = (
  reading: Reading | null,
  isOnTarget: boolean,
  moon: MoonPosition,
  path: MoonPath,
): Guidance => {
  if (isOnTarget) return { title: 'On target', detail: describeTarget(moon) };
  if (!reading) return { title: 'One moment', detail: 'Starting the compass' };
  if (reading.isScreenDown) {
    return {
      title: 'Point the top edge of your phone at the moon',
      detail: null,
    };
  }

  const isTilting = reading.isAzimuthAligned && !reading.isAltitudeAligned;
  return {
    title: isTilting
      ? `Tilt ${getTiltDirection(reading.altitudeDeltaDeg)}`
      : `Turn ${getTurnDirection(reading.azimuthDeltaDeg)}`,
    detail:
      describeUnusualPosition(moon, path) ??
      describeNextStep(reading, isTilting),
  };
};

/** Directions for a phone without a compass. */
export const getManualDirections = (
  moon: MoonPosition,
  path: MoonPath,
): string => {
  if (!moon.isUp && path.rise) {
    return `It will rise in the ${formatCompassPointName(path.rise.azimuthDeg)}.`;
  }
  if (isNearZenith(moon.altitudeDeg)) return 'Look almost straight up.';
  const direction = formatCompassPointName(moon.azimuthDeg);
  return moon.altitudeDeg < 1
    ? `Face ${direction} and look at the horizon.`
    : `Face ${direction} and look ${formatDegrees(moon.altitudeDeg)} up.`;
};
