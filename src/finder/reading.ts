import type { Aim } from './aim';
import type { Pointing } from './smoothing';

/** What the Finder's text shows. Angles are whole degrees, so a steady phone causes no render. */
export interface Reading
  extends Omit<Aim, 'isOnTarget'>, Omit<Pointing, 'pitchDeg'> {}

export const createReading = (pointing: Pointing, aim: Aim): Reading => ({
  headingDeg: Math.round(pointing.headingDeg),
  isScreenDown: pointing.isScreenDown,
  azimuthDeltaDeg: Math.round(aim.azimuthDeltaDeg),
  altitudeDeltaDeg: Math.round(aim.altitudeDeltaDeg),
  isAzimuthAligned: aim.isAzimuthAligned,
  isAltitudeAligned: aim.isAltitudeAligned,
});
