import { assertForAnyTimeAndLocation } from '@test/arbitraries';
import {
  GREENWICH,
  NORTH_POLE,
  SOUTH_POLE,
  SVALBARD,
  TROMSO,
} from '@test/observers';

import { DAY_MS } from '@/helpers/time';

import { findNextSunEvent, findSunEvents } from './sun-events';

const DAY_START_MS = Date.UTC(2027, 0, 17);
const DAY = { startMs: DAY_START_MS, endMs: DAY_START_MS + DAY_MS };

describe('findSunEvents', () => {
  it('returns the five events of an ordinary day in time order', () => {
    expect(findSunEvents(DAY, GREENWICH).map(({ kind }) => kind)).toEqual([
      'firstLight',
      'sunrise',
      'solarNoon',
      'sunset',
      'lastLight',
    ]);
  });

  it.each([NORTH_POLE, SOUTH_POLE])(
    'returns only solar noon at latitude $latitude in January',
    (observer) => {
      expect(findSunEvents(DAY, observer).map(({ kind }) => kind)).toEqual([
        'solarNoon',
      ]);
    },
  );

  it('alternates sunrises and sunsets', () => {
    assertForAnyTimeAndLocation((startMs, coordinates) => {
      const events = findSunEvents(
        { startMs, endMs: startMs + 10 * DAY_MS },
        coordinates,
      ).filter(({ kind }) => kind === 'sunrise' || kind === 'sunset');

      expect(
        events.filter(({ kind }, index) => kind === events[index + 1]?.kind),
      ).toEqual([]);
    });
  });
});

describe('findNextSunEvent', () => {
  const [, sunrise, solarNoon, sunset] = findSunEvents(DAY, GREENWICH);

  it('returns the earliest event among the kinds', () => {
    expect(
      findNextSunEvent(DAY_START_MS, GREENWICH, ['sunset', 'sunrise']),
    ).toEqual(sunrise);
  });

  it('excludes an event at timeMs', () => {
    expect(
      findNextSunEvent(sunrise!.timeMs, GREENWICH, ['sunrise', 'sunset']),
    ).toEqual(sunset);
  });

  it('finds solar noon during polar night', () => {
    expect(
      findNextSunEvent(DAY_START_MS, NORTH_POLE, ['sunrise', 'solarNoon']),
    ).toEqual(solarNoon);
  });

  it('returns null when kinds is empty', () => {
    expect(findNextSunEvent(DAY_START_MS, GREENWICH, [])).toBeNull();
  });

  describe.each([TROMSO, SVALBARD, NORTH_POLE, SOUTH_POLE])(
    'at latitude $latitude',
    (observer) => {
      it.each(['firstLight', 'sunrise', 'sunset', 'lastLight'] as const)(
        'skips no %s in a year',
        (kind) => {
          const events = findSunEvents(
            { startMs: DAY_START_MS, endMs: DAY_START_MS + 366 * DAY_MS },
            observer,
          ).filter((event) => event.kind === kind);
          const startTimesMs = [
            DAY_START_MS,
            ...events.slice(0, -1).map(({ timeMs }) => timeMs),
          ];

          expect(
            startTimesMs.map((timeMs) =>
              findNextSunEvent(timeMs, observer, [kind]),
            ),
          ).toEqual(events);
        },
      );
    },
  );

  it('finds a later sunrise everywhere, including both poles', () => {
    assertForAnyTimeAndLocation((timeMs, coordinates) => {
      expect(
        findNextSunEvent(timeMs, coordinates, ['sunrise'])?.timeMs,
      ).toBeGreaterThan(timeMs);
    });
  });
});
