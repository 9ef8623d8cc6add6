import { getSunPeriod, summarizeSunDay } from './sun-summary';

const SUN_DAY = {
  date: '2027-01-17',
  firstLight: '2027-01-17T07:19:00Z',
  sunrise: '2027-01-17T07:57:29Z',
  solarNoon: '2027-01-17T12:10:00Z',
  sunset: '2027-01-17T16:22:31Z',
  lastLight: '2027-01-17T17:01:00Z',
  dayLengthMin: 505.03,
  polar: 'none',
  sunAltitudeNowDeg: 13,
};

const summarizeWith = (overrides) =>
  summarizeSunDay({ ...SUN_DAY, ...overrides }, Date.parse(SUN_DAY.solarNoon), {
    timezone: 'UTC',
    clock24h: true,
  });

describe('summarizeSunDay', () => {
  it('rounds event times to the nearest minute', () => {
    expect(summarizeWith({}).events).toMatchObject({
      sunrise: { text: '07:57' },
      sunset: { text: '16:23', timeMs: Date.parse('2027-01-17T16:23Z') },
    });
  });

  it('takes the day length from the rounded times', () => {
    expect(summarizeWith({}).dayLength).toBe('8 h 26 m');
  });

  it('takes the day length from dayLengthMin when there is only a sunrise', () => {
    expect(summarizeWith({ sunset: null, dayLengthMin: 1420 }).dayLength).toBe(
      '23 h 40 m',
    );
  });

  it('marks a time that rounds up to the next date', () => {
    expect(
      summarizeWith({ sunset: '2027-01-17T23:59:45Z' }).events.sunset,
    ).toMatchObject({ text: '00:00', dayOffset: '+1' });
  });

  it.each([
    ['lastLight', 'none', 'Light all night'],
    ['firstLight', 'night', 'Dark all day'],
    ['sunset', 'day', 'Sun stays up'],
    ['sunrise', 'night', 'Sun stays down'],
  ])('explains a missing %s when polar is %s', (kind, polar, missingReason) => {
    expect(summarizeWith({ [kind]: null, polar }).events[kind]).toMatchObject({
      timeMs: null,
      text: 'None',
      missingReason,
    });
  });
});

describe('getSunPeriod', () => {
  it.each([
    [-0.8, 'day'],
    [-0.9, 'twilight'],
    [-5.9, 'twilight'],
    [-6.1, 'night'],
  ])('classifies %d° as %s', (geometricAltitudeDeg, expected) => {
    expect(getSunPeriod({ geometricAltitudeDeg })).toBe(expected);
  });
});
