import { assertForAnyTimeAndLocation } from '@test/arbitraries';
import { parseLocalTime, SKY_LOCATIONS } from '@test/fakes/sky-locations';

import {
  buildSunDayView,
  buildSunView,
  formatNextOccurrence,
} from './sun-view';
import { getLocalDay, MINUTE_MS } from './time';

const { greenwich, reykjavik, tromso } = SKY_LOCATIONS;

const buildViews = (timeMs, { timezone = 'UTC', ...coordinates }) => {
  const dayView = buildSunDayView(getLocalDay(timeMs, timezone), coordinates, {
    timezone,
    clock24h: true,
  });
  return { dayView, view: buildSunView(dayView, timeMs) };
};

const buildLocalViews = (location, localTime) =>
  buildViews(parseLocalTime(localTime, location.timezone), location);

describe('buildSunDayView', () => {
  it('names the date of the first sunrise after a polar night', () => {
    const { dayView } = buildLocalViews(tromso, '2026-12-21T12:00');

    expect(dayView.rows[1]).toMatchObject({
      kind: 'sunrise',
      detail: 'Next on 15 Jan',
    });
  });

  it('gives a row and its countdown event the same time', () => {
    assertForAnyTimeAndLocation((timeMs, coordinates) => {
      const { rows, events, curve } = buildViews(timeMs, coordinates).dayView;

      const rowsInDay = rows.filter(
        (row) =>
          row.timeMs !== null &&
          row.timeMs >= curve.day.startMs &&
          row.timeMs < curve.day.endMs,
      );

      expect(events).toEqual(
        expect.arrayContaining(
          rowsInDay.map((row) =>
            expect.objectContaining({ kind: row.kind, timeMs: row.timeMs }),
          ),
        ),
      );
    });
  });
});

describe('buildSunView', () => {
  it.each([
    ['14:15:50', 'Sunset in 2 h 08 m'],
    ['16:23:30', 'Sunset now'],
    ['16:24:00', 'Last light in 37 min'],
    ['21:00:00', 'First light in 10 h 18 m'],
  ])('at %s has the headline "%s"', (time, expected) => {
    expect(buildLocalViews(greenwich, `2027-01-17T${time}`).view.headline).toBe(
      expected,
    );
  });

  it('counts down to the previous day’s sunset after midnight', () => {
    expect(buildLocalViews(reykjavik, '2027-06-22T00:02').view.headline).toBe(
      'Sunset in 2 min',
    );
  });

  it.each([
    ['14:15', '13° above the horizon · 210° SSW'],
    ['16:21', 'On the horizon · 236° SW'],
    ['21:00', '42° below the horizon · 292° WNW'],
  ])('at %s describes the position as "%s"', (time, expected) => {
    expect(buildLocalViews(greenwich, `2027-01-17T${time}`).view.summary).toBe(
      expected,
    );
  });

  it('has a next event and no missing value in the last minute of any day', () => {
    assertForAnyTimeAndLocation((timeMs, coordinates) => {
      const lastMinuteMs = getLocalDay(timeMs, 'UTC').endMs - MINUTE_MS;

      const views = buildViews(lastMinuteMs, coordinates);

      expect(views.view.nextEvent.timeMs).toBeGreaterThanOrEqual(lastMinuteMs);
      expect(JSON.stringify(views)).not.toMatch(/NaN|undefined/);
    });
  });
});

describe('formatNextOccurrence', () => {
  const formatForNextRow = (location, localTime) => {
    const { dayView, view } = buildLocalViews(location, localTime);
    const row = dayView.rows.find(({ kind }) => kind === view.nextEvent.kind);
    return formatNextOccurrence(row, view.nextEvent);
  };

  it('returns null when the row is the next event', () => {
    expect(formatForNextRow(greenwich, '2027-01-17T14:15')).toBeNull();
  });

  it('returns tomorrow’s time after the day’s last event', () => {
    expect(formatForNextRow(greenwich, '2027-01-17T21:00')).toBe(
      'Tomorrow 07:18',
    );
  });

  it('returns the time of the previous day’s sunset after midnight', () => {
    expect(formatForNextRow(reykjavik, '2027-06-22T00:02')).toBe('Today 00:04');
  });
});
