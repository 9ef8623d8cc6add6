import { RAD_PER_DEG } from '@/helpers/angles';

import type { Ephemeris } from './frames';
import { LATITUDE_TERMS, LONGITUDE_DISTANCE_TERMS } from './lunar-terms';

const MEAN_DISTANCE_KM = 385000.56;
const RAD_PER_MICRODEG = RAD_PER_DEG / 1e6;

/**
 * Meeus, chapter 47. The arguments omit their T³ and T⁴ terms, which stay under
 * 0.06″ from 1900 to 2100. The loops are indexed because `for…of` with
 * destructuring is three times slower on an interpreter and allocates per term.
 */
export const computeMoonEclipticPosition: Ephemeris = ({
  centuries,
  longitudeNutationRad,
}) => {
  const computeArgumentRad = (
    constantDeg: number,
    linearDeg: number,
    quadraticDeg = 0,
  ) =>
    (constantDeg + (linearDeg + quadraticDeg * centuries) * centuries) *
    RAD_PER_DEG;

  const meanLongitudeRad = computeArgumentRad(
    218.3164477,
    481267.88123421,
    -0.0015786,
  );
  const elongationRad = computeArgumentRad(
    297.8501921,
    445267.1114034,
    -0.0018819,
  );
  const sunAnomalyRad = computeArgumentRad(
    357.5291092,
    35999.0502909,
    -0.0001536,
  );
  const moonAnomalyRad = computeArgumentRad(
    134.9633964,
    477198.8675055,
    0.0087414,
  );
  const nodeDistanceRad = computeArgumentRad(
    93.272095,
    483202.0175233,
    -0.0036539,
  );
  const venusArgumentRad = computeArgumentRad(119.75, 131.849);
  const jupiterArgumentRad = computeArgumentRad(53.09, 479264.29);
  const latitudeArgumentRad = computeArgumentRad(313.45, 481266.484);

  // The eccentricity of the Earth's orbit scales a term once per multiple of M.
  const eccentricityFactor = 1 - (0.002516 + 0.0000074 * centuries) * centuries;

  let longitudeMicrodeg =
    3958 * Math.sin(venusArgumentRad) +
    1962 * Math.sin(meanLongitudeRad - nodeDistanceRad) +
    318 * Math.sin(jupiterArgumentRad);
  let distanceM = 0;
  for (let index = 0; index < LONGITUDE_DISTANCE_TERMS.length; index++) {
    const term = LONGITUDE_DISTANCE_TERMS[index]!;
    const angleRad =
      term[0] * elongationRad +
      term[1] * sunAnomalyRad +
      term[2] * moonAnomalyRad +
      term[3] * nodeDistanceRad;
    const scale = term[1] === 0 ? 1 : eccentricityFactor ** Math.abs(term[1]);
    longitudeMicrodeg += scale * term[4] * Math.sin(angleRad);
    distanceM += scale * term[5] * Math.cos(angleRad);
  }

  let latitudeMicrodeg =
    -2235 * Math.sin(meanLongitudeRad) +
    382 * Math.sin(latitudeArgumentRad) +
    175 * Math.sin(venusArgumentRad - nodeDistanceRad) +
    175 * Math.sin(venusArgumentRad + nodeDistanceRad) +
    127 * Math.sin(meanLongitudeRad - moonAnomalyRad) -
    115 * Math.sin(meanLongitudeRad + moonAnomalyRad);
  for (let index = 0; index < LATITUDE_TERMS.length; index++) {
    const term = LATITUDE_TERMS[index]!;
    const angleRad =
      term[0] * elongationRad +
      term[1] * sunAnomalyRad +
      term[2] * moonAnomalyRad +
      term[3] * nodeDistanceRad;
    const scale = term[1] === 0 ? 1 : eccentricityFactor ** Math.abs(term[1]);
    latitudeMicrodeg += scale * term[4] * Math.sin(angleRad);
  }

  return {
    longitudeRad:
      meanLongitudeRad +
      longitudeMicrodeg * RAD_PER_MICRODEG +
      longitudeNutationRad,
    latitudeRad: latitudeMicrodeg * RAD_PER_MICRODEG,
    distanceKm: MEAN_DISTANCE_KM + distanceM / 1000,
  };
};
