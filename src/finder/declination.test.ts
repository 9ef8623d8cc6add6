import { computeDeclinationDeg } from './declination';

const TIME_MS = Date.parse('2027-01-17T00:00Z');

describe('computeDeclinationDeg', () => {
  it.each([
    ['Seattle', 47.61, -122.33, 15],
    ['Cape Town', -33.92, 18.42, -27],
  ])(
    'returns the approximate declination at %s, positive to the east',
    (_, latitude, longitude, expectedDeg) => {
      const declinationDeg = computeDeclinationDeg(
        { latitude, longitude },
        TIME_MS,
      );

      expect(Math.abs(declinationDeg - expectedDeg)).toBeLessThan(1);
    },
  );

  it('returns null near the magnetic pole', () => {
    expect(
      computeDeclinationDeg({ latitude: 85, longitude: 140 }, TIME_MS),
    ).toBeNull();
  });
});
