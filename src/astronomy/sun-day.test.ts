import { assertForAnyTimeAndLocation } from '@test/arbitraries';
import { formatLocalTime, parseLocalTime } from '@test/local-time';
import {
  FIJI,
  GREENWICH,
  KIRITIMATI,
  NEW_YORK,
  NORTH_POLE,
  PAGO_PAGO,
  REYKJAVIK,
  SVALBARD,
  TROMSO,
} from '@test/observers';

import { DAY_MS, MINUTE_MS } from '@/helpers/time';
import type { Observer } from '@/types/geography';

import { computeSunPosition } from './positions';
import { computeSunDay } from './sun-day';

const computeLocalSunDay = (localTime: string, observer: Observer) =>
  computeSunDay(parseLocalTime(localTime, observer), observer);

const computeMinutesBetween = (
  startTime: string | null,
  endTime: string | null,
): number => (Date.parse(endTime!) - Date.parse(startTime!)) / MINUTE_MS;

describe('computeSunDay', () => {
  it.each([
    { observer: FIJI, date: '2026-08-19', sunrise: '06:16', sunset: '17:51' },
    {
      observer: NEW_YORK,
      date: '2024-12-28',
      sunrise: '07:19',
      sunset: '16:36',
    },
  ])(
    'rises at $sunrise and sets at $sunset on $date in $observer.timezone',
    ({ observer, date, sunrise, sunset }) => {
      const day = computeLocalSunDay(date, observer);

      expect(formatLocalTime(day.sunrise, observer)).toBe(`${date} ${sunrise}`);
      expect(formatLocalTime(day.sunset, observer)).toBe(`${date} ${sunset}`);
    },
  );

  it.each([
    ['2026-10-24T23:59', '2026-10-24 17:48'],
    ['2026-10-25T00:00', '2026-10-25 16:46'],
    ['2026-10-25T23:59', '2026-10-25 16:46'],
  ])(
    'follows the local date across the end of DST: at %s, sunset is %s',
    (localTime, expectedSunset) => {
      expect(
        formatLocalTime(
          computeLocalSunDay(localTime, GREENWICH).sunset,
          GREENWICH,
        ),
      ).toBe(expectedSunset);
    },
  );

  describe.each([KIRITIMATI, PAGO_PAGO, FIJI])(
    'beside the date line in $timezone',
    (observer) => {
      it.each(['00:00', '23:59'])(
        'keeps solar noon on the local date at %s',
        (time) => {
          const day = computeLocalSunDay(`2027-03-01T${time}`, observer);

          expect(day.date).toBe('2027-03-01');
          expect(formatLocalTime(day.solarNoon, observer)).toMatch(
            /^2027-03-01 12:/,
          );
        },
      );
    },
  );

  it('has a day length of sunset minus sunrise', () => {
    const day = computeLocalSunDay('2027-03-20', GREENWICH);

    expect(day.dayLengthMin).toBe(
      computeMinutesBetween(day.sunrise, day.sunset),
    );
  });

  it('holds the displayed altitude at timeMs', () => {
    const timeMs = Date.parse('2027-01-17T15:00Z');

    expect(computeSunDay(timeMs, GREENWICH).sunAltitudeNowDeg).toBe(
      computeSunPosition(timeMs, GREENWICH).altitudeDeg,
    );
  });

  it('keeps a sunset after midnight with the preceding sunrise', () => {
    const day = computeLocalSunDay('2027-06-21', REYKJAVIK);

    expect(formatLocalTime(day.sunrise, REYKJAVIK)).toBe('2027-06-21 02:55');
    expect(formatLocalTime(day.sunset, REYKJAVIK)).toBe('2027-06-22 00:04');
    expect(Math.round(day.dayLengthMin)).toBe(21 * 60 + 9);
  });

  it('has no first or last light when twilight lasts all night', () => {
    expect(computeLocalSunDay('2027-06-21', REYKJAVIK)).toMatchObject({
      firstLight: null,
      lastLight: null,
      polar: 'none',
    });
  });

  it('lasts 1440 minutes in polar day', () => {
    expect(computeLocalSunDay('2027-06-21', SVALBARD)).toMatchObject({
      polar: 'day',
      dayLengthMin: 1440,
      sunrise: null,
      sunset: null,
    });
  });

  it('lasts 0 minutes in polar night', () => {
    expect(computeLocalSunDay('2026-12-21', TROMSO)).toMatchObject({
      polar: 'night',
      dayLengthMin: 0,
      sunrise: null,
      sunset: null,
    });
  });

  it('has first and last light in polar night', () => {
    const day = computeLocalSunDay('2026-12-21', TROMSO);

    expect(formatLocalTime(day.firstLight, TROMSO)).toBe('2026-12-21 09:31');
    expect(formatLocalTime(day.lastLight, TROMSO)).toBe('2026-12-21 13:53');
  });

  it('counts from sunrise to solar midnight on the day that polar day begins', () => {
    const day = computeLocalSunDay('2029-05-17', TROMSO);

    expect(day).toMatchObject({ polar: 'none', sunset: null });
    expect(day.dayLengthMin).toBeCloseTo(
      computeMinutesBetween(day.sunrise, day.solarNoon) + 720,
      0,
    );
  });

  it('counts from solar midnight to sunset on the day that polar day ends', () => {
    const day = computeLocalSunDay('2029-07-25', TROMSO);

    expect(day).toMatchObject({ polar: 'none', sunrise: null });
    expect(day.dayLengthMin).toBeCloseTo(
      720 + computeMinutesBetween(day.solarNoon, day.sunset),
      0,
    );
  });

  it('goes from polar night to polar day in one day at the pole', () => {
    const states = [17, 18, 19].map(
      (day) => computeSunDay(Date.UTC(2027, 2, day), NORTH_POLE).polar,
    );

    expect(states).toEqual(['night', 'none', 'day']);
  });

  // Expected times are from astronomy-engine.
  it.each([
    { date: '1900-01-01', sunrise: '08:06' },
    { date: '2100-12-31', sunrise: '08:05' },
  ])('supports $date', ({ date, sunrise }) => {
    expect(
      formatLocalTime(computeLocalSunDay(date, GREENWICH).sunrise, GREENWICH),
    ).toBe(`${date} ${sunrise}`);
  });

  it('has a day length from 0 to 1440 minutes everywhere', () => {
    assertForAnyTimeAndLocation((timeMs, coordinates) => {
      const { dayLengthMin } = computeSunDay(timeMs, {
        ...coordinates,
        timezone: 'UTC',
      });

      expect(dayLengthMin).toBeGreaterThanOrEqual(0);
      expect(dayLengthMin).toBeLessThanOrEqual(1440);
    });
  });

  it('takes the solar noon nearest to 12:00 when the time zone is far from the longitude', () => {
    assertForAnyTimeAndLocation((timeMs, coordinates) => {
      const { date, solarNoon } = computeSunDay(timeMs, {
        ...coordinates,
        timezone: 'UTC',
      });

      expect(
        Math.abs(Date.parse(solarNoon) - Date.parse(`${date}T12:00Z`)),
      ).toBeLessThan(DAY_MS / 2 + MINUTE_MS);
    });
  });
});
