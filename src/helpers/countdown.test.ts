import { formatCountdown, isUpcoming } from './countdown';

const parseTime = (time) => Date.parse(`2027-01-${time}Z`);

describe('formatCountdown', () => {
  it.each([
    ['17T16:23:40', 'now'],
    ['17T16:22:59', 'in 1 min'],
    ['17T15:24:00', 'in 59 min'],
    ['17T15:23:00', 'in 1 h 00 m'],
    ['17T14:15:50', 'in 2 h 08 m'],
    ['15T16:24:00', 'in 47 h 59 m'],
    ['13T12:00:00', 'in 4 days'],
  ])('counts from %s to 16:23 on the 17th as "%s"', (time, expected) => {
    expect(formatCountdown(parseTime('17T16:23'), parseTime(time))).toBe(
      expected,
    );
  });
});

describe('isUpcoming', () => {
  it('returns true throughout the minute of the event', () => {
    expect(isUpcoming(parseTime('17T16:23'), parseTime('17T16:23:59'))).toBe(
      true,
    );
  });

  it('returns false from the following minute', () => {
    expect(isUpcoming(parseTime('17T16:23'), parseTime('17T16:24'))).toBe(
      false,
    );
  });
});
