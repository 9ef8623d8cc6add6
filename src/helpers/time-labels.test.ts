import { getDayOfDate } from './preview-time';
import {
  buildHourLabels,
  buildStepperLabels,
  formatTimezoneNote,
} from './time-labels';

const FORMAT = { timezone: 'Europe/London', clock24h: true };
const NOW_MS = Date.parse('2027-01-17T17:40Z');

describe('buildHourLabels', () => {
  it.each([
    ['2027-01-17', [0, 6 / 24, 12 / 24, 18 / 24, 1]],
    ['2026-03-29', [0, 5 / 23, 11 / 23, 17 / 23, 1]],
    ['2026-10-25', [0, 7 / 25, 13 / 25, 19 / 25, 1]],
  ])('positions the labels of %s at their clock times', (date, expected) => {
    const labels = buildHourLabels(getDayOfDate(date, FORMAT.timezone), FORMAT);

    expect(labels.map(({ x }) => x)).toEqual(expected);
  });

  it.each([
    [true, ['00', '06', '12', '18', '24']],
    [false, ['6 AM', '12 PM', '6 PM']],
  ])('names the hours when clock24h is %p', (clock24h, expected) => {
    const day = getDayOfDate('2027-01-17', FORMAT.timezone);

    const labels = buildHourLabels(day, { ...FORMAT, clock24h });

    expect(labels.map(({ text }) => text)).toEqual(expected);
  });
});

describe('buildStepperLabels', () => {
  it('labels the current date as today', () => {
    expect(buildStepperLabels(NOW_MS, NOW_MS, FORMAT)).toEqual({
      day: 'Today',
      date: '17 Jan',
      fullDate: 'Sun 17 Jan 2027',
      time: '17:40',
    });
  });

  it('names the weekday of another date', () => {
    expect(
      buildStepperLabels(Date.parse('2027-01-18T09:00Z'), NOW_MS, FORMAT).day,
    ).toBe('Mon');
  });

  it('adds the year when it is not the current one', () => {
    expect(
      buildStepperLabels(Date.parse('2031-01-17T09:00Z'), NOW_MS, FORMAT).day,
    ).toBe('Fri 2031');
  });
});

describe('formatTimezoneNote', () => {
  it('names the zone with its offset at that time', () => {
    expect(
      formatTimezoneNote(Date.parse('2027-07-01T12:00Z'), 'America/New_York'),
    ).toBe('New York time (UTC−4)');
  });

  it('does not repeat a name that is an offset', () => {
    expect(formatTimezoneNote(NOW_MS, 'UTC')).toBe('Times in UTC');
  });
});
