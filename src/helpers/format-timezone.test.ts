import { formatTimezoneName, formatUtcOffset } from './format-timezone';

describe('formatTimezoneName', () => {
  it.each([
    ['America/New_York', 'New York'],
    ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
    ['UTC', 'UTC'],
    ['Etc/GMT', 'UTC'],
    ['Etc/GMT+5', 'UTC−5'],
    ['Etc/GMT-12', 'UTC+12'],
  ])('formats %s as %s', (timezone, expected) => {
    expect(formatTimezoneName(timezone)).toBe(expected);
  });
});

describe('formatUtcOffset', () => {
  it.each([
    [0, 'UTC'],
    [330, 'UTC+5:30'],
    [-210, 'UTC−3:30'],
    [-480, 'UTC−8'],
  ])('formats %d minutes as %s', (offsetMin, expected) => {
    expect(formatUtcOffset(offsetMin)).toBe(expected);
  });
});
