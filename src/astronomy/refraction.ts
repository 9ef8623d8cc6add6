import { RAD_PER_DEG } from '@/helpers/angles';
import { clamp } from '@/helpers/math';

const FULL_REFRACTION_ALTITUDE_DEG = -1;
const ZERO_REFRACTION_ALTITUDE_DEG = -4;

/** Sæmundsson's formula (Meeus, formula 16.4), offset so that it is zero at the zenith. */
const computeRefractionDeg = (altitudeDeg: number): number =>
  (1.02 / Math.tan((altitudeDeg + 10.3 / (altitudeDeg + 5.11)) * RAD_PER_DEG) +
    0.0019279) /
  60;

/** Returns the displayed altitude. Refraction fades out below the horizon, where a cutoff would be a 0.65° jump. */
export const applyRefraction = (geometricAltitudeDeg: number): number => {
  const weight = clamp(
    (geometricAltitudeDeg - ZERO_REFRACTION_ALTITUDE_DEG) /
      (FULL_REFRACTION_ALTITUDE_DEG - ZERO_REFRACTION_ALTITUDE_DEG),
    0,
    1,
  );
  const refractionDeg = computeRefractionDeg(
    Math.max(geometricAltitudeDeg, FULL_REFRACTION_ALTITUDE_DEG),
  );
  return Math.min(90, geometricAltitudeDeg + weight * refractionDeg);
};
