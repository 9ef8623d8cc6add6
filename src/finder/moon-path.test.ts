import { GREENWICH, TROMSO } from '@test/fakes/sample-locations';

import { normalizeDeg } from '@/helpers/angles';

import { computeMoonPath } from './moon-path';

const EVENING_MS = Date.parse('2027-01-17T17:40Z');
const MORNING_MS = Date.parse('2027-01-17T09:30Z');

const includesAzimuth = (path, azimuthDeg) =>
  normalizeDeg(azimuthDeg - path.startAzimuthDeg) <= path.sweepDeg;

describe('computeMoonPath', () => {
  it('spans the azimuths from rise to set', () => {
    const { startAzimuthDeg, sweepDeg, rise, set } = computeMoonPath(
      EVENING_MS,
      GREENWICH,
    );

    expect(startAzimuthDeg).toBeCloseTo(rise.azimuthDeg);
    expect(startAzimuthDeg + sweepDeg).toBeCloseTo(set.azimuthDeg);
  });

  it('passes through north in the southern hemisphere', () => {
    const path = computeMoonPath(EVENING_MS, {
      latitude: -33.87,
      longitude: 151.21,
    });

    expect([includesAzimuth(path, 0), includesAzimuth(path, 180)]).toEqual([
      true,
      false,
    ]);
  });

  it('is a full circle while the moon stays up for days', () => {
    expect(computeMoonPath(EVENING_MS, TROMSO).sweepDeg).toBe(360);
  });

  it('is valid until the moonset while the moon is up', () => {
    const path = computeMoonPath(EVENING_MS, GREENWICH);

    expect(path.validity.endMs).toBe(path.set.timeMs);
  });

  it('is valid until the moonrise while the moon is down', () => {
    const path = computeMoonPath(MORNING_MS, GREENWICH);

    expect(path.validity.endMs).toBe(path.rise.timeMs);
  });
});
