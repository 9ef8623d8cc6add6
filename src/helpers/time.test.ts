import dayEvents from '@test/fixtures/day-events.json';

import { getDayOffset, getLocalDay, isValidTimezone } from './time';

describe('getLocalDay', () => {
  it.each([
    ['first', (row) => Date.parse(row.dayStart)],
    ['last', (row) => Date.parse(row.dayEnd) - 1],
  ])('returns each reference day from its %s millisecond', (_, getTimeMs) => {
    expect(
      dayEvents.rows.map((row) => getLocalDay(getTimeMs(row), row.timezone)),
    ).toEqual(
      dayEvents.rows.map((row) => ({
        startMs: Date.parse(row.dayStart),
        endMs: Date.parse(row.dayEnd),
      })),
    );
  });
});

describe('getDayOffset', () => {
  it('counts calendar days in the given time zone', () => {
    const referenceMs = Date.parse('2027-01-17T12:00Z');
    const timeMs = Date.parse('2027-01-17T14:00Z');

    expect(getDayOffset(timeMs, referenceMs, 'Australia/Sydney')).toBe(1);
  });
});

describe('isValidTimezone', () => {
  it('accepts UTC', () => {
    expect(isValidTimezone('UTC')).toBe(true);
  });

  it('rejects an unknown name', () => {
    expect(isValidTimezone('Mars/Olympus')).toBe(false);
  });
});
