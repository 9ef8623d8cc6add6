import {
  adjustTimeOfDay,
  getDayOfDate,
  getLocalDate,
  getPreviewLimits,
  getTimeAtFraction,
  stepDay,
} from './preview-time';
import { HOUR_MS } from './time';

const LONDON = 'Europe/London';
const DAY = getDayOfDate('2027-01-17', LONDON);

describe('getPreviewLimits', () => {
  it('spans 1900 to 2100 in the time zone', () => {
    expect(getPreviewLimits('America/New_York')).toEqual({
      minimumMs: Date.parse('1900-01-01T00:00-05:00'),
      maximumMs: Date.parse('2100-12-31T23:59-05:00'),
    });
  });
});

describe('getLocalDate', () => {
  it('returns the date in the time zone', () => {
    expect(getLocalDate(Date.parse('2026-08-18T13:00Z'), 'Pacific/Fiji')).toBe(
      '2026-08-19',
    );
  });
});

describe('getDayOfDate', () => {
  it.each([
    ['2026-03-29', LONDON, 23],
    ['2026-10-25', LONDON, 25],
    ['2026-09-06', 'America/Santiago', 23],
  ])('returns %s in %s with %d hours', (date, timezone, expected) => {
    const { startMs, endMs } = getDayOfDate(date, timezone);

    expect((endMs - startMs) / HOUR_MS).toBe(expected);
  });
});

describe('stepDay', () => {
  it('keeps the clock time across a DST change', () => {
    expect(stepDay(Date.parse('2026-10-24T15:00+01:00'), 1, LONDON)).toBe(
      Date.parse('2026-10-25T15:00Z'),
    );
  });

  it('drops the seconds of a live time', () => {
    expect(stepDay(Date.parse('2027-01-17T15:00:45Z'), -1, LONDON)).toBe(
      Date.parse('2027-01-16T15:00Z'),
    );
  });
});

describe('getTimeAtFraction', () => {
  it('rounds to five minutes', () => {
    expect(getTimeAtFraction(DAY, 0.503)).toBe(Date.parse('2027-01-17T12:05Z'));
  });

  it.each([1, 1.2])('stays on the same day at fraction %d', (fraction) => {
    expect(getTimeAtFraction(DAY, fraction)).toBe(
      Date.parse('2027-01-17T23:59Z'),
    );
  });

  it('stays on the same day left of the chart', () => {
    expect(getTimeAtFraction(DAY, -0.2)).toBe(DAY.startMs);
  });
});

describe('adjustTimeOfDay', () => {
  it.each([
    ['17:40', 1, '18:00'],
    ['17:40', -1, '17:30'],
    ['18:00', 1, '18:30'],
    ['18:00:20', -1, '17:30'],
    ['23:30', 1, '23:59'],
    ['23:59', -1, '23:30'],
    ['00:00', -1, '00:00'],
  ])('moves %s in direction %d to %s', (time, direction, expected) => {
    expect(
      adjustTimeOfDay(DAY, Date.parse(`2027-01-17T${time}Z`), direction),
    ).toBe(Date.parse(`2027-01-17T${expected}Z`));
  });
});
