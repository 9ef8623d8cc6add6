import {
  formatBearing,
  formatCompassPointName,
  formatDegrees,
} from './format-angle';

describe('formatDegrees', () => {
  it('uses a typographic minus', () => {
    expect(formatDegrees(-10.26, 1)).toBe('−10.3°');
  });

  it('omits the sign of a value that rounds to zero', () => {
    expect(formatDegrees(-0.2)).toBe('0°');
  });
});

describe('formatBearing', () => {
  it.each([
    [136, '136° SE'],
    [104, '104° ESE'],
    [33.6, '34° NE'],
    [359.7, '0° N'],
    [-90, '270° W'],
  ])('formats %d as "%s"', (azimuthDeg, expected) => {
    expect(formatBearing(azimuthDeg)).toBe(expected);
  });
});

describe('formatCompassPointName', () => {
  it('spells out the nearest of 16 points', () => {
    expect(formatCompassPointName(200)).toBe('south-southwest');
  });
});
