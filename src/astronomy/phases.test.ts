import { assertForAnyTimeAndLocation } from '@test/arbitraries';
import moonPhases from '@test/fixtures/moon-phases.json';

import { DAY_MS } from '@/helpers/time';

import { findMoonPhases, findNextMoonPhases, getPhaseName } from './phases';

describe('getPhaseName', () => {
  it.each([
    [0, 'New Moon'],
    [7.49, 'New Moon'],
    [7.5, 'Waxing Crescent'],
    [82.49, 'Waxing Crescent'],
    [82.5, 'First Quarter'],
    [97.5, 'Waxing Gibbous'],
    [172.5, 'Full Moon'],
    [187.5, 'Waning Gibbous'],
    [262.5, 'Last Quarter'],
    [277.5, 'Waning Crescent'],
    [352.49, 'Waning Crescent'],
    [352.5, 'New Moon'],
    [360, 'New Moon'],
  ])('names an elongation of %d° "%s"', (elongationDeg, expectedName) => {
    expect(getPhaseName(elongationDeg)).toBe(expectedName);
  });
});

describe('findMoonPhases', () => {
  it.each(moonPhases.meta.years)(
    'returns the reference sequence of phases in %d',
    (year) => {
      const expectedRows = moonPhases.rows.filter(({ time }) =>
        time.startsWith(String(year)),
      );

      const events = findMoonPhases({
        startMs: Date.UTC(year, 0),
        endMs: Date.UTC(year + 1, 0),
      });

      expect(events.map(({ phase }) => phase)).toEqual(
        expectedRows.map(({ phase }) => phase),
      );
    },
  );

  it('includes startMs and excludes endMs', () => {
    const [first, second] = findNextMoonPhases(Date.UTC(2027, 0, 17), 2);

    expect(
      findMoonPhases({ startMs: first!.timeMs, endMs: second!.timeMs }),
    ).toEqual([first]);
  });
});

describe('findNextMoonPhases', () => {
  it('returns the first count phases that findMoonPhases returns', () => {
    assertForAnyTimeAndLocation((timeMs) => {
      const events = findMoonPhases({
        startMs: timeMs + 1,
        endMs: timeMs + 60 * DAY_MS,
      });

      expect(findNextMoonPhases(timeMs, 4)).toEqual(events.slice(0, 4));
    });
  });

  it('excludes a phase at timeMs', () => {
    const [first, second] = findNextMoonPhases(Date.UTC(2027, 0, 17), 2);

    expect(findNextMoonPhases(first!.timeMs, 1)).toEqual([second]);
  });
});
