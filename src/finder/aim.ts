import { computeAngleDeltaDeg, RAD_PER_DEG } from '@/helpers/angles';
import { computeSeparationDeg } from '@/helpers/sphere';

import type { Pointing } from './smoothing';

const HYSTERESIS_DEG = 1;

/** Above this altitude, 5° of azimuth spans about 1° of sky. */
const NEAR_ZENITH_ALTITUDE_DEG = 75;

export interface Target {
  azimuthDeg: number;
  altitudeDeg: number;
  toleranceDeg: number;
}

export interface Aim {
  /** Positive when the target is to the right. */
  azimuthDeltaDeg: number;
  /** Positive when the target is higher. */
  altitudeDeltaDeg: number;
  isAzimuthAligned: boolean;
  isAltitudeAligned: boolean;
  isOnTarget: boolean;
}

export const isNearZenith = (altitudeDeg: number): boolean =>
  altitudeDeg > NEAR_ZENITH_ALTITUDE_DEG;

/** Near the zenith the tolerance is a circle on the sky, and each axis gets the inscribed square. */
export const computeAxisTolerances = ({
  altitudeDeg,
  toleranceDeg,
}: Target): { azimuthDeg: number; altitudeDeg: number } => {
  if (!isNearZenith(altitudeDeg)) {
    return { azimuthDeg: toleranceDeg, altitudeDeg: toleranceDeg };
  }
  const halfSideDeg = toleranceDeg * Math.SQRT1_2;
  return {
    azimuthDeg: halfSideDeg / Math.cos(altitudeDeg * RAD_PER_DEG),
    altitudeDeg: halfSideDeg,
  };
};

/** The on-target state begins within the tolerance and ends beyond the tolerance plus HYSTERESIS_DEG. */
export const computeAim = (
  pointing: Pointing,
  target: Target,
  previousAim: Aim | null,
): Aim => {
  const azimuthDeltaDeg = computeAngleDeltaDeg(
    pointing.headingDeg,
    target.azimuthDeg,
  );
  const altitudeDeltaDeg = target.altitudeDeg - pointing.pitchDeg;

  const errorDeg = isNearZenith(target.altitudeDeg)
    ? computeSeparationDeg(
        pointing.pitchDeg,
        target.altitudeDeg,
        azimuthDeltaDeg,
      )
    : Math.max(Math.abs(azimuthDeltaDeg), Math.abs(altitudeDeltaDeg));
  const limitDeg =
    target.toleranceDeg + (previousAim?.isOnTarget ? HYSTERESIS_DEG : 0);
  const isOnTarget = !pointing.isScreenDown && errorDeg <= limitDeg;

  const tolerances = computeAxisTolerances(target);
  const isAltitudeAligned =
    isOnTarget || Math.abs(altitudeDeltaDeg) <= tolerances.altitudeDeg;
  // The margin keeps the guidance from alternating between turning and tilting.
  const azimuthMarginDeg =
    previousAim?.isAzimuthAligned && !isAltitudeAligned ? HYSTERESIS_DEG : 0;
  const isAzimuthAligned =
    isOnTarget ||
    Math.abs(azimuthDeltaDeg) <= tolerances.azimuthDeg + azimuthMarginDeg;

  return {
    azimuthDeltaDeg,
    altitudeDeltaDeg,
    isAzimuthAligned,
    isAltitudeAligned,
    isOnTarget,
  };
};
