import { DEG_PER_RAD, normalizeDeg, RAD_PER_DEG } from '@/helpers/angles';
import type { Coordinates } from '@/types/geography';

import { computeEpoch } from './epoch';
import type { EclipticPosition, HorizontalPosition } from './frames';
import { createObserverFrame, toHorizontalPosition } from './frames';
import { computeMoonEclipticPosition } from './lunar-series';
import { isMoonUp } from './moon-events';
import { computeElongationDeg } from './phases';
import { applyRefraction } from './refraction';
import { computeSunEclipticPosition } from './solar-series';
import type { MoonPosition, SunPosition } from './types';

/** The distance is large enough to make the parallax negligible. */
const ECLIPTIC_NORTH_POLE: EclipticPosition = {
  longitudeRad: 0,
  latitudeRad: Math.PI / 2,
  distanceKm: 1e12,
};

/** The moon's centre is near −0.83° at rise and set, so beyond ±1° the sign of the altitude decides isUp. */
const HORIZON_BAND_DEG = 1;

/** Meeus, formulas 48.2 and 48.3. */
const computePhaseAngleRad = (
  moon: EclipticPosition,
  sun: EclipticPosition,
): number => {
  const separationRad = Math.acos(
    Math.cos(moon.latitudeRad) * Math.cos(moon.longitudeRad - sun.longitudeRad),
  );
  return Math.atan2(
    sun.distanceKm * Math.sin(separationRad),
    moon.distanceKm - sun.distanceKm * Math.cos(separationRad),
  );
};

/** Returns the direction from origin to target, counterclockwise from the zenith (Meeus, formula 48.5). */
const computePositionAngleDeg = (
  origin: HorizontalPosition,
  target: HorizontalPosition,
): number => {
  const originAltitudeRad = origin.altitudeDeg * RAD_PER_DEG;
  const targetAltitudeRad = target.altitudeDeg * RAD_PER_DEG;
  const azimuthDeltaRad = (origin.azimuthDeg - target.azimuthDeg) * RAD_PER_DEG;
  const left = Math.cos(targetAltitudeRad) * Math.sin(azimuthDeltaRad);
  const up =
    Math.sin(targetAltitudeRad) * Math.cos(originAltitudeRad) -
    Math.cos(targetAltitudeRad) *
      Math.sin(originAltitudeRad) *
      Math.cos(azimuthDeltaRad);
  return normalizeDeg(Math.atan2(left, up) * DEG_PER_RAD);
};

export const computeSunPosition = (
  timeMs: number,
  coordinates: Coordinates,
): SunPosition => {
  const epoch = computeEpoch(timeMs);
  const { altitudeDeg, azimuthDeg } = toHorizontalPosition(
    computeSunEclipticPosition(epoch),
    epoch,
    createObserverFrame(coordinates),
  );
  return {
    geometricAltitudeDeg: altitudeDeg,
    altitudeDeg: applyRefraction(altitudeDeg),
    azimuthDeg,
  };
};

export const computeMoonPosition = (
  timeMs: number,
  coordinates: Coordinates,
): MoonPosition => {
  const epoch = computeEpoch(timeMs);
  const frame = createObserverFrame(coordinates);
  const moon = computeMoonEclipticPosition(epoch);
  const sun = computeSunEclipticPosition(epoch);
  const horizontal = toHorizontalPosition(moon, epoch, frame);
  const { altitudeDeg, azimuthDeg } = horizontal;
  const phaseAngleRad = computePhaseAngleRad(moon, sun);

  return {
    geometricAltitudeDeg: altitudeDeg,
    altitudeDeg: applyRefraction(altitudeDeg),
    azimuthDeg,
    distanceKm: moon.distanceKm,
    eclipticLonDeg: normalizeDeg(moon.longitudeRad * DEG_PER_RAD),
    eclipticLatDeg: moon.latitudeRad * DEG_PER_RAD,
    illuminationPct: ((1 + Math.cos(phaseAngleRad)) / 2) * 100,
    phaseAngleDeg: phaseAngleRad * DEG_PER_RAD,
    elongationDeg: computeElongationDeg(moon, sun),
    brightLimbAngleDeg: computePositionAngleDeg(
      horizontal,
      toHorizontalPosition(sun, epoch, frame),
    ),
    northPoleAngleDeg: computePositionAngleDeg(
      horizontal,
      toHorizontalPosition(ECLIPTIC_NORTH_POLE, epoch, frame),
    ),
    isUp:
      Math.abs(altitudeDeg) > HORIZON_BAND_DEG
        ? altitudeDeg > 0
        : isMoonUp(timeMs, coordinates),
  };
};
