import { assertForAnyTimeAndLocation } from '@test/arbitraries';
import { formatLocalTime, parseLocalTime } from '@test/local-time';
import { GREENWICH, TROMSO } from '@test/observers';

import { DAY_MS, getLocalDay, SECOND_MS } from '@/helpers/time';

import { findMoonEvents, findMoonPass, findNextMoonEvent } from './moon-events';
import { computeMoonPosition } from './positions';

describe('findMoonEvents', () => {
  it('returns both moonsets of a day that has two', () => {
    const day = getLocalDay(
      parseLocalTime('2027-06-13', TROMSO),
      TROMSO.timezone,
    );

    const moonsets = findMoonEvents(day, TROMSO).filter(
      ({ kind }) => kind === 'moonset',
    );

    expect(
      moonsets.map(({ timeMs }) => formatLocalTime(timeMs, TROMSO)),
    ).toEqual(['2027-06-13 00:20', '2027-06-13 23:51']);
  });

  it('alternates moonrises and moonsets', () => {
    assertForAnyTimeAndLocation((startMs, coordinates) => {
      const events = findMoonEvents(
        { startMs, endMs: startMs + 30 * DAY_MS },
        coordinates,
      );

      expect(events.length).toBeGreaterThan(1);
      expect(
        events.filter(({ kind }, index) => kind === events[index + 1]?.kind),
      ).toEqual([]);
    });
  });

  it('returns the same events when the interval is split', () => {
    assertForAnyTimeAndLocation((splitMs, coordinates) => {
      const startMs = splitMs - 1.3 * DAY_MS;
      const endMs = splitMs + DAY_MS;

      expect([
        ...findMoonEvents({ startMs, endMs: splitMs }, coordinates),
        ...findMoonEvents({ startMs: splitMs, endMs }, coordinates),
      ]).toEqual(findMoonEvents({ startMs, endMs }, coordinates));
    });
  });
});

describe('findNextMoonEvent', () => {
  it('finds a moonrise that is days away', () => {
    const event = findNextMoonEvent(
      parseLocalTime('2027-01-05T12:00', TROMSO),
      TROMSO,
    );

    expect(event?.kind).toBe('moonrise');
    expect(formatLocalTime(event?.timeMs, TROMSO)).toBe('2027-01-09 12:20');
  });

  it('returns a moonset while isUp and a moonrise otherwise', () => {
    assertForAnyTimeAndLocation((timeMs, coordinates) => {
      const { isUp } = computeMoonPosition(timeMs, coordinates);

      expect(findNextMoonEvent(timeMs, coordinates)?.kind).toBe(
        isUp ? 'moonset' : 'moonrise',
      );
    });
  });

  it.each([-SECOND_MS, -1, 0, 1, SECOND_MS])(
    'agrees with isUp at %d ms from an event',
    (offsetMs) => {
      assertForAnyTimeAndLocation((startMs, coordinates) => {
        const timeMs =
          findNextMoonEvent(startMs, coordinates)!.timeMs + offsetMs;
        const { isUp } = computeMoonPosition(timeMs, coordinates);

        expect(findNextMoonEvent(timeMs, coordinates)?.kind).toBe(
          isUp ? 'moonset' : 'moonrise',
        );
      });
    },
  );

  it('returns the time that findMoonEvents returns for that local day', () => {
    assertForAnyTimeAndLocation((timeMs, coordinates) => {
      const event = findNextMoonEvent(timeMs, coordinates)!;

      expect(
        findMoonEvents(
          getLocalDay(event.timeMs, 'Asia/Kathmandu'),
          coordinates,
        ),
      ).toContainEqual(event);
    });
  });
});

describe('findMoonPass', () => {
  const dayStartMs = Date.parse('2027-01-17T06:00Z');
  const [rise, set] = findMoonEvents(
    { startMs: dayStartMs, endMs: dayStartMs + DAY_MS },
    GREENWICH,
  );
  const pass = { riseMs: rise!.timeMs, setMs: set!.timeMs };

  it('returns the next pass while the moon is down', () => {
    expect(findMoonPass(dayStartMs, GREENWICH)).toEqual(pass);
  });

  it('returns the current pass from the instant of moonrise', () => {
    expect(findMoonPass(pass.riseMs, GREENWICH)).toEqual(pass);
  });

  it('returns the current pass until the last millisecond before moonset', () => {
    expect(findMoonPass(pass.setMs - 1, GREENWICH)).toEqual(pass);
  });

  it('returns the following pass from the instant of moonset', () => {
    expect(findMoonPass(pass.setMs, GREENWICH).riseMs).toBeGreaterThan(
      pass.setMs,
    );
  });

  it('returns a consecutive moonrise and moonset everywhere, including both poles', () => {
    assertForAnyTimeAndLocation((timeMs, coordinates) => {
      const { riseMs, setMs } = findMoonPass(timeMs, coordinates);

      expect(
        findMoonEvents({ startMs: riseMs!, endMs: setMs! + 1 }, coordinates),
      ).toEqual([
        { kind: 'moonrise', timeMs: riseMs },
        { kind: 'moonset', timeMs: setMs },
      ]);
    });
  });
});
