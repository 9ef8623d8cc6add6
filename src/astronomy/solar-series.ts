import { RAD_PER_DEG } from '@/helpers/angles';

import type { Ephemeris } from './frames';

const ASTRONOMICAL_UNIT_KM = 149597870.7;
const ABERRATION_DEG = 0.00569;

/** Meeus, chapter 25, accurate to 0.01°. */
export const computeSunEclipticPosition: Ephemeris = ({
  centuries,
  longitudeNutationRad,
}) => {
  const meanLongitudeDeg =
    280.46646 + (36000.76983 + 0.0003032 * centuries) * centuries;
  const meanAnomalyRad =
    (357.52911 + (35999.05029 - 0.0001537 * centuries) * centuries) *
    RAD_PER_DEG;
  const eccentricity = 0.016708634 - 0.000042037 * centuries;
  const equationOfCentreDeg =
    (1.914602 - 0.004817 * centuries) * Math.sin(meanAnomalyRad) +
    (0.019993 - 0.000101 * centuries) * Math.sin(2 * meanAnomalyRad) +
    0.000289 * Math.sin(3 * meanAnomalyRad);
  const trueAnomalyRad = meanAnomalyRad + equationOfCentreDeg * RAD_PER_DEG;
  const distanceAu =
    (1.000001018 * (1 - eccentricity * eccentricity)) /
    (1 + eccentricity * Math.cos(trueAnomalyRad));

  return {
    longitudeRad:
      (meanLongitudeDeg + equationOfCentreDeg - ABERRATION_DEG) * RAD_PER_DEG +
      longitudeNutationRad,
    latitudeRad: 0,
    distanceKm: distanceAu * ASTRONOMICAL_UNIT_KM,
  };
};
