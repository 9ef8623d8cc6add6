import { assertForAnyTimeAndLocation } from '@test/arbitraries';
import { parseLocalTime, SKY_LOCATIONS } from '@test/fakes/sky-locations';

import { findMoonEvents } from '@/astronomy';

import { buildMoonDayView, buildMoonView } from './moon-view';
import { getLocalDay, MINUTE_MS } from './time';

const { greenwich } = SKY_LOCATIONS;

const buildDayView = (timeMs, { timezone = 'UTC', ...coordinates }) =>
  buildMoonDayView(getLocalDay(timeMs, timezone), coordinates, {
    timezone,
    clock24h: true,
  });

const buildGreenwichView = (localTime) => {
  const timeMs = parseLocalTime(localTime, greenwich.timezone);
  return buildMoonView(buildDayView(timeMs, greenwich), timeMs);
};

describe('buildMoonDayView', () => {
  it('lists the day’s events in time order with their bearings', () => {
    expect(
      buildDayView(Date.parse('2027-01-17'), greenwich).events,
    ).toMatchObject([
      { kind: 'moonset', time: '02:39', bearing: '304° NW' },
      { kind: 'moonrise', time: '11:05', bearing: '53° NE' },
    ]);
  });

  it('lists an event that rounds up to midnight on the following day', () => {
    const [moonset] = findMoonEvents(
      getLocalDay(Date.parse('2027-01-17'), 'UTC'),
      greenwich,
    );
    const format = { timezone: 'UTC', clock24h: true };
    const midnightMs = Math.round(moonset.timeMs / MINUTE_MS) * MINUTE_MS;
    const dayBefore = {
      startMs: midnightMs - 60 * MINUTE_MS,
      endMs: midnightMs,
    };

    expect(buildMoonDayView(dayBefore, greenwich, format)).toMatchObject({
      events: [],
      eventAfterDay: { kind: 'moonset', timeMs: midnightMs },
    });
  });
});

describe('buildMoonView', () => {
  it.each([
    ['11:04:59', 'rises in 1 min'],
    ['11:05:30', 'rises now'],
    ['11:06:00', 'sets in 16 h 59 m'],
  ])('at %s counts down with "%s"', (time, expected) => {
    expect(buildGreenwichView(`2027-01-17T${time}`).summary).toContain(
      expected,
    );
  });

  it.each([
    ['11:05:30', 'Below'],
    ['11:06:00', 'On'],
    ['11:10:00', 'Above'],
  ])('at %s has the horizon relation "%s"', (time, expected) => {
    expect(buildGreenwichView(`2027-01-17T${time}`).horizonRelation).toBe(
      expected,
    );
  });

  it('drops a phase from the list at its own time', () => {
    const [fullMoon] = buildGreenwichView('2027-01-22T00:00').nextPhases;

    const { nextPhases } = buildMoonView(
      buildDayView(fullMoon.timeMs, greenwich),
      fullMoon.timeMs,
    );

    expect(nextPhases.map(({ phase }) => phase)).toEqual([
      'lastQuarter',
      'new',
      'firstQuarter',
      'full',
    ]);
  });

  it('has a countdown and four phases at any time and location', () => {
    assertForAnyTimeAndLocation((timeMs, coordinates) => {
      const view = buildMoonView(buildDayView(timeMs, coordinates), timeMs);

      expect(view.summary).toMatch(
        /^\d+% illuminated · (rises|sets) (now|in \d)/,
      );
      expect(view.nextPhases).toHaveLength(4);
    });
  });
});
