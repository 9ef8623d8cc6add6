import { formatLocalTime, parseLocalTime } from '@test/local-time';
import { GREENWICH, TROMSO, VIENNA, ZURICH } from '@test/observers';

import { computeMoonState } from './moon-state';
import { computeMoonPosition } from './positions';

describe('computeMoonState', () => {
  it.each(['00:00', '23:59'])(
    "searches the observer's local day at %s",
    (time) => {
      const state = computeMoonState(
        parseLocalTime(`2020-05-13T${time}`, VIENNA),
        VIENNA,
      );

      expect(formatLocalTime(state.riseTime, VIENNA)).toBe('2020-05-13 01:48');
      expect(formatLocalTime(state.setTime, VIENNA)).toBe('2020-05-13 10:34');
    },
  );

  it('has a null setTime on a day without a moonset', () => {
    const state = computeMoonState(
      parseLocalTime('2025-10-30', ZURICH),
      ZURICH,
    );

    expect(formatLocalTime(state.riseTime, ZURICH)).toBe('2025-10-30 14:37');
    expect(state.setTime).toBeNull();
  });

  it('holds the first of two moonsets', () => {
    const state = computeMoonState(
      parseLocalTime('2027-06-13T12:00', TROMSO),
      TROMSO,
    );

    expect(formatLocalTime(state.setTime, TROMSO)).toBe('2027-06-13 00:20');
  });

  it.each([
    {
      time: '2022-05-14T19:00Z',
      illuminationPct: 97,
      phaseName: 'Waxing Gibbous',
    },
    {
      time: '2019-12-24T19:55Z',
      illuminationPct: 2,
      phaseName: 'Waning Crescent',
    },
  ])(
    'is a $phaseName, $illuminationPct percent lit, at $time',
    ({ time, illuminationPct, phaseName }) => {
      const state = computeMoonState(Date.parse(time), GREENWICH);

      expect(Math.round(state.illuminationPct)).toBe(illuminationPct);
      expect(state.phaseName).toBe(phaseName);
    },
  );

  it('holds the displayed position at the given time', () => {
    const time = '2027-01-17T18:00:00.000Z';
    const { altitudeDeg, azimuthDeg, distanceKm, isUp } = computeMoonPosition(
      Date.parse(time),
      GREENWICH,
    );

    expect(computeMoonState(Date.parse(time), GREENWICH)).toMatchObject({
      time,
      altitudeDeg,
      azimuthDeg,
      distanceKm,
      isUp,
    });
  });
});
