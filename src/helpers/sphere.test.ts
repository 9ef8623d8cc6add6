import { computeSeparationDeg, computeSurfaceDistanceKm } from './sphere';

describe('computeSeparationDeg', () => {
  it('crosses the zenith between opposite azimuths', () => {
    expect(computeSeparationDeg(88, 87, 180)).toBeCloseTo(5);
  });
});

describe('computeSurfaceDistanceKm', () => {
  it('crosses the antimeridian', () => {
    const distanceKm = computeSurfaceDistanceKm(
      { latitude: 0, longitude: 179.5 },
      { latitude: 0, longitude: -179.5 },
    );

    expect(distanceKm).toBeCloseTo(111.2, 1);
  });
});
