import { createLocationFixture } from '@test/fakes/sample-locations';
import { SKY_LOCATIONS } from '@test/fakes/sky-locations';
import { advanceTime, pressButton, renderApp } from '@test/support/render-app';
import { getLabeledValue, renderAtLocation } from '@test/support/sky-screens';
import { act, screen } from '@testing-library/react-native';
import {
  Body,
  Equator,
  GeoMoon,
  Horizon,
  KM_PER_AU,
  Observer,
} from 'astronomy-engine';

import { computeMoonState } from '@/astronomy';
import { normalizeDeg } from '@/helpers/angles';
import { useSettingsStore } from '@/stores/settings.store';
import { colors } from '@/theme';

const { greenwich, sydney, tromso, vienna, zurich } = SKY_LOCATIONS;
const TEST_LOCATION = createLocationFixture('Test', {
  latitude: 51.48,
  longitude: 0,
  timezone: 'UTC',
});
const TEST_TIME = '2027-01-17T17:40';
const TEST_DATE = new Date(`${TEST_TIME}Z`);

const getDisplayedNumber = (name) =>
  parseFloat(getLabeledValue(name).replace(/,(?=\d)/, ''));

const getEventLabels = () =>
  screen
    .getAllByLabelText(/^Moon(rise|set): /)
    .map(({ props }) => props['aria-label']);

/** Returns the direction of the large disc's bright limb, clockwise from up. */
const getBrightLimbDirectionDeg = () => {
  const [disc] = screen.getAllByTestId('moon-disc', {
    includeHiddenElements: true,
  });
  return normalizeDeg(parseFloat(disc.props.style.transform[0].rotate));
};

describe('Moon screen', () => {
  it('acceptance check 3: Saved place "Test" at 51.48, 0.0, in UTC, airplane mode.', async () => {
    const fetchSpy = jest
      .spyOn(globalThis, 'fetch')
      .mockRejectedValue(new Error('Offline.'));
    const observer = new Observer(51.48, 0, 0);
    const { ra, dec } = Equator(Body.Moon, TEST_DATE, observer, true, true);
    const expected = Horizon(TEST_DATE, observer, ra, dec, 'normal');

    await renderAtLocation('/moon', TEST_LOCATION, TEST_TIME);

    expect(
      Math.abs(getDisplayedNumber('Altitude') - expected.altitude),
    ).toBeLessThan(0.3);
    expect(
      Math.abs(getDisplayedNumber('Azimuth') - expected.azimuth),
    ).toBeLessThan(0.3);
    expect(screen.queryByText(/network|offline|error/i)).toBeNull();
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  it('acceptance check 10: Settings unit = mi.', async () => {
    const expectedKm = GeoMoon(TEST_DATE).Length() * KM_PER_AU;

    await renderAtLocation('/moon', TEST_LOCATION, TEST_TIME, {
      distanceUnit: 'mi',
    });

    const { distanceKm } = computeMoonState(TEST_DATE.getTime(), TEST_LOCATION);
    expect(getLabeledValue('Distance')).toMatch(/ mi$/);
    expect(getDisplayedNumber('Distance')).toBe(
      Math.round(distanceKm / 1.609344),
    );
    expect(Math.abs(distanceKm - expectedKm)).toBeLessThan(30);
  });

  it('changes the distance unit when the setting changes', async () => {
    await renderApp('/moon');
    expect(getLabeledValue('Distance')).toMatch(/^371,\d{3} km$/);

    act(() => useSettingsStore.setState({ distanceUnit: 'mi' }));
    await advanceTime(0);

    expect(getLabeledValue('Distance')).toMatch(/^230,\d{3} mi$/);
  });

  it('shows the phase, the illumination and the time until the next event', async () => {
    await renderApp('/moon');

    expect(
      screen.getByRole('heading', { name: 'Waxing Gibbous' }),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('70% illuminated · sets in 10 h 25 m'),
    ).toBeOnTheScreen();
  });

  it('shows the position in horizontal and ecliptic coordinates', async () => {
    await renderApp('/moon');

    expect(getLabeledValue('Altitude')).toBe('55.0°, Above the horizon');
    expect(getLabeledValue('Azimuth')).toBe('135.9°, Southeast');
    expect(getLabeledValue('Ecliptic longitude')).toBe('51.17°');
    expect(getLabeledValue('Ecliptic latitude')).toBe('+5.25°');
  });

  it('dims only the events that have passed', async () => {
    await renderAtLocation('/moon', greenwich, '2027-01-17T08:00');

    expect(screen.getByText('02:39')).toHaveStyle({ color: colors.dimmed });
    expect(screen.getByText('11:05')).toHaveStyle({ color: colors.primary });
  });

  it.each(
    [
      [vienna, '2020-05-13', ['Moonrise: 01:48', 'Moonset: 10:34']],
      [zurich, '2025-10-30', ['Moonrise: 14:37', 'Moonset: none today']],
      [
        tromso,
        '2027-06-13',
        ['Moonset: 00:20', 'Moonrise: 16:42', 'Moonset: 23:51'],
      ],
      [tromso, '2027-01-05', ['Moonrise: none today', 'Moonset: none today']],
    ].map(([location, date, expected]) => ({ location, date, expected })),
  )(
    'lists the events of $date in $location.name',
    async ({ location, date, expected }) => {
      await renderAtLocation('/moon', location, `${date}T12:00`);

      expect(getEventLabels().map((label) => label.split(',')[0])).toEqual(
        expected,
      );
    },
  );

  it('counts the days until a moonrise that is days away', async () => {
    await renderAtLocation('/moon', tromso, '2027-01-05T12:00');

    expect(screen.getByText(/rises in 4 days$/)).toBeOnTheScreen();
  });

  it('does not call a 97% moon full', async () => {
    await renderApp('/moon', { time: '2022-05-14T19:00Z' });

    expect(screen.getByText('Waxing Gibbous')).toBeOnTheScreen();
    expect(screen.getByText(/^97% illuminated/)).toBeOnTheScreen();
  });

  it('rounds the illumination of a thin crescent', async () => {
    await renderApp('/moon', { time: '2019-12-24T19:55Z' });

    expect(screen.getByText(/^2% illuminated/)).toBeOnTheScreen();
  });

  it('lights the first quarter on the left in Sydney', async () => {
    await renderAtLocation('/moon', sydney, '2027-01-15T21:00');

    expect(Math.abs(getBrightLimbDirectionDeg() - 270)).toBeLessThan(45);
  });

  it('lights the first quarter on the lower right at Greenwich', async () => {
    await renderAtLocation('/moon', greenwich, '2027-01-15T18:00');

    expect(Math.abs(getBrightLimbDirectionDeg() - 135)).toBeLessThan(45);
  });

  it('previews the moment of a phase when it is pressed', async () => {
    await renderApp('/moon');

    await pressButton('Full, 22 Jan');

    expect(
      screen.getByRole('heading', { name: 'Full Moon' }),
    ).toBeOnTheScreen();
    expect(getLabeledValue('Time')).toMatch(/^12:1[78], Preview$/);
  });

  it('disables the phases after 2100', async () => {
    await renderApp('/moon', { time: '2100-12-31T12:00Z' });

    expect(screen.getByRole('button', { name: /^Full, / })).toBeDisabled();
  });

  it('opens the location picker from the chip', async () => {
    const { getPathname } = await renderApp('/moon');

    await pressButton('Location: Current location');

    expect(getPathname()).toBe('/location-picker');
  });
});
