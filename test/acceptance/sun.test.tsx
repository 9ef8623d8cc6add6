import { createLocationFixture } from '@test/fakes/sample-locations';
import {
  createSavedLocationOptions,
  SKY_LOCATIONS,
} from '@test/fakes/sky-locations';
import { advanceTime, renderApp } from '@test/support/render-app';
import { getLabeledValue, renderAtLocation } from '@test/support/sky-screens';
import { act, screen } from '@testing-library/react-native';
import { Body, Observer, SearchRiseSet } from 'astronomy-engine';
import { getAnimatedStyle } from 'react-native-reanimated';

import { setPreviewTime } from '@/actions/view';
import { formatDuration } from '@/helpers/format-time';
import { MINUTE_MS, SECOND_MS } from '@/helpers/time';

const { fiji, greenwich, newYork, reykjavik, svalbard, tromso } = SKY_LOCATIONS;
const TEST_LOCATION = createLocationFixture('Test', {
  latitude: 51.48,
  longitude: 0,
  timezone: 'UTC',
});

const getEventTime = (name) => getLabeledValue(name).split(',')[0];

describe('Sun screen', () => {
  it('acceptance check 4: Same place.', async () => {
    const date = '2027-03-20';
    const observer = new Observer(51.48, 0, 0);
    const findReferenceMs = (direction) =>
      SearchRiseSet(
        Body.Sun,
        observer,
        direction,
        new Date(date),
        1,
      ).date.getTime();

    await renderAtLocation('/sun', TEST_LOCATION, `${date}T12:00`);

    const sunriseMs = Date.parse(`${date}T${getEventTime('Sunrise')}Z`);
    const sunsetMs = Date.parse(`${date}T${getEventTime('Sunset')}Z`);
    expect(Math.abs(sunriseMs - findReferenceMs(1))).toBeLessThan(MINUTE_MS);
    expect(Math.abs(sunsetMs - findReferenceMs(-1))).toBeLessThan(MINUTE_MS);
    expect(getLabeledValue('Day length')).toBe(
      formatDuration(sunsetMs - sunriseMs),
    );
  });

  it('acceptance check 5: Place at latitude 78, date 21 June.', async () => {
    await renderAtLocation('/sun', svalbard, '2027-06-21T12:00');

    expect(screen.getByText('Sun does not set')).toBeOnTheScreen();
    expect(screen.getByText('24 h 00 m')).toBeOnTheScreen();
  });

  it('counts down to the next event and marks its row', async () => {
    await renderAtLocation('/sun', greenwich, '2027-01-17T14:15');

    expect(
      screen.getByRole('heading', { name: 'Sunset in 2 h 08 m' }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(/next event$/)).toHaveTextContent(
      /Sunset.*16:23/,
    );
  });

  it('shows twilight in polar night', async () => {
    await renderAtLocation('/sun', tromso, '2026-12-21T12:00');

    expect(screen.getByText('Sun does not rise')).toBeOnTheScreen();
    expect(getEventTime('First light')).toBe('09:31');
    expect(getEventTime('Last light')).toBe('13:53');
    expect(getLabeledValue('Day length')).toBe('0 h 00 m');
  });

  it('shows a sunset after midnight with +1', async () => {
    await renderAtLocation('/sun', reykjavik, '2027-06-21T12:00');

    expect(getEventTime('Sunrise')).toBe('02:55');
    expect(screen.getByLabelText(/^Sunset: /)).toHaveTextContent(/00:04\+1$/);
    expect(getLabeledValue('Day length')).toBe('21 h 09 m');
  });

  it('explains a missing event in words', async () => {
    await renderAtLocation('/sun', reykjavik, '2027-06-21T12:00');

    expect(getLabeledValue('Last light')).toBe('None, Light all night');
  });

  it('shows the events of the local date at the antimeridian', async () => {
    await renderAtLocation('/sun', fiji, '2026-08-19T12:00');

    expect(getLabeledValue('Sunrise')).toMatch(/^06:16, \d+° /);
    expect(getLabeledValue('Sunset')).toMatch(/^17:51, \d+° /);
  });

  it('shows times in the location’s zone and names it', async () => {
    await renderApp('/sun', {
      ...createSavedLocationOptions(newYork, '2024-12-28T10:00'),
      device: { timezone: 'Europe/Rome' },
    });

    expect(getEventTime('Sunrise')).toBe('07:19');
    expect(getEventTime('Sunset')).toBe('16:36');
    expect(screen.getByText('New York time (UTC−5)')).toBeOnTheScreen();
  });

  it('does not name the device’s own zone', async () => {
    await renderApp('/sun');

    expect(screen.queryByText(/UTC/)).toBeNull();
  });

  it('follows the 12-hour clock setting', async () => {
    await renderAtLocation('/sun', greenwich, '2027-01-17T14:15', {
      clock24h: false,
    });

    expect(screen.getByText('4:23 PM')).toBeOnTheScreen();
  });

  it.each([
    ['day', '14:15'],
    ['twilight', '16:40'],
    ['night', '21:00'],
  ])('fades to the %s tint at %s', async (period, time) => {
    await renderAtLocation('/sun', greenwich, '2027-01-17T07:30');

    act(() => setPreviewTime(Date.parse(`2027-01-17T${time}Z`)));
    await advanceTime(SECOND_MS);

    const tint = screen.getByTestId(`sky-tint-${period}`, {
      includeHiddenElements: true,
    });
    expect(getAnimatedStyle(tint).opacity).toBe(1);
  });
});
