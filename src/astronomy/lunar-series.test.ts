import { DEG_PER_RAD, normalizeDeg } from '@/helpers/angles';

import { computeEpoch, DELTA_T_MS } from './epoch';
import { computeMoonEclipticPosition } from './lunar-series';
import { LATITUDE_TERMS, LONGITUDE_DISTANCE_TERMS } from './lunar-terms';

describe('computeMoonEclipticPosition', () => {
  it('has 120 periodic terms', () => {
    expect(LONGITUDE_DISTANCE_TERMS.length + LATITUDE_TERMS.length).toBe(120);
  });

  it('reproduces example 47.a of Meeus to its last printed digit', () => {
    const epoch = computeEpoch(Date.UTC(1992, 3, 12) - DELTA_T_MS);

    const moon = computeMoonEclipticPosition({
      ...epoch,
      longitudeNutationRad: 0,
    });

    expect(normalizeDeg(moon.longitudeRad * DEG_PER_RAD)).toBeCloseTo(
      133.162655,
      6,
    );
    expect(moon.latitudeRad * DEG_PER_RAD).toBeCloseTo(-3.229126, 6);
    expect(moon.distanceKm).toBeCloseTo(368409.7, 1);
  });
});
