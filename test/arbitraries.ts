import * as fc from 'fast-check';

import type { Coordinates } from '@/types/geography';

/** fc.double is uniform over bit patterns, which puts almost every value near zero. */
const createDegreesArbitrary = (
  minDeg: number,
  maxDeg: number,
): fc.Arbitrary<number> =>
  fc
    .integer({ min: minDeg * 1e4, max: maxDeg * 1e4 })
    .map((value) => value / 1e4);

/** Any instant from 1900 to 2100, in Unix milliseconds. */
export const timeArbitrary: fc.Arbitrary<number> = fc.integer({
  min: Date.UTC(1900, 0, 1),
  max: Date.UTC(2101, 0, 1) - 1,
});

export const createCoordinatesArbitrary = (
  minLatitude: number,
  maxLatitude: number,
): fc.Arbitrary<Coordinates> =>
  fc.record({
    latitude: createDegreesArbitrary(minLatitude, maxLatitude),
    longitude: createDegreesArbitrary(-180, 180),
  });

/** The whole globe, with extra weight on high latitudes, both poles and the antimeridian. */
export const coordinatesArbitrary: fc.Arbitrary<Coordinates> = fc.oneof(
  createCoordinatesArbitrary(-90, 90),
  createCoordinatesArbitrary(60, 90),
  createCoordinatesArbitrary(-90, -60),
  fc.record({
    latitude: fc.constantFrom(-90, 90),
    longitude: createDegreesArbitrary(-180, 180),
  }),
  fc.record({
    latitude: createDegreesArbitrary(-90, 90),
    longitude: fc.constantFrom(-180, 180),
  }),
);

/** Checks a property of any instant and location, on the same inputs in every run. */
export const assertForAnyTimeAndLocation = (
  checkProperty: (timeMs: number, coordinates: Coordinates) => void,
): void =>
  fc.assert(fc.property(timeArbitrary, coordinatesArbitrary, checkProperty), {
    seed: 1,
    numRuns: 200,
  });
