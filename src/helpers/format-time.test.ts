import {
  formatAge,
  formatClockTime,
  formatDayOffset,
  formatDuration,
  formatEventTime,
  formatUpcomingEventTime,
  formatWeekdayAndDate,
} from './format-time';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';

const UTC_24H = { timezone: 'UTC', clock24h: true };
const NOON_MS = Date.parse('2027-01-17T12:00Z');

describe('formatClockTime', () => {
  it.each([
    ['00:05:59', true, '00:05'],
    ['00:05:00', false, '12:05 AM'],
    ['12:00:00', false, '12:00 PM'],
    ['17:40:00', false, '5:40 PM'],
  ])('formats %s with clock24h %s as %s', (time, clock24h, expected) => {
    const timeMs = Date.parse(`2027-01-17T${time}Z`);

    expect(formatClockTime(timeMs, { timezone: 'UTC', clock24h })).toBe(
      expected,
    );
  });
});

describe('formatEventTime', () => {
  it('rounds to the nearest minute', () => {
    expect(formatEventTime(NOON_MS + 30_000, UTC_24H)).toBe('12:01');
  });
});

describe('formatDayOffset', () => {
  it.each([
    ['2027-01-17T23:59:00Z', ''],
    ['2027-01-17T23:59:45Z', '+1'],
    ['2027-01-16T22:00:00Z', '−1'],
  ])('marks %s with "%s"', (time, expected) => {
    expect(formatDayOffset(Date.parse(time), NOON_MS, 'UTC')).toBe(expected);
  });
});

describe('formatWeekdayAndDate', () => {
  it('uses the date in the given time zone', () => {
    expect(formatWeekdayAndDate(NOON_MS, 'Pacific/Auckland')).toBe(
      'Mon 18 Jan',
    );
  });
});

describe('formatUpcomingEventTime', () => {
  it.each([
    [HOUR_MS, 'at 13:00'],
    [13 * HOUR_MS, 'tomorrow at 01:00'],
    [4 * DAY_MS, 'on 21 Jan at 12:00'],
  ])('formats an event in %d ms as "%s"', (delayMs, expected) => {
    expect(formatUpcomingEventTime(NOON_MS + delayMs, NOON_MS, UTC_24H)).toBe(
      expected,
    );
  });
});

describe('formatDuration', () => {
  it.each([
    [0, '0 h 00 m'],
    [HOUR_MS - 1000, '1 h 00 m'],
    [DAY_MS, '24 h 00 m'],
  ])('formats %d ms as "%s"', (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected);
  });
});

describe('formatAge', () => {
  it.each([
    [-5000, 'just now'],
    [12 * MINUTE_MS, '12 min ago'],
    [3 * HOUR_MS, '3 h ago'],
    [25 * HOUR_MS, '1 day ago'],
    [3 * DAY_MS, '3 days ago'],
  ])('formats %d ms as "%s"', (ageMs, expected) => {
    expect(formatAge(ageMs)).toBe(expected);
  });
});
