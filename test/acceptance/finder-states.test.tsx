import {
  BLUE_MOUNTAINS,
  createFixFixture,
  GREENWICH,
  HOME,
  TROMSO,
} from '@test/fakes/sample-locations';
import { renderFinder } from '@test/support/finder';
import { advanceTime, pressButton } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

import { CALIBRATION_DEBOUNCE_MS } from '@/actions/finder';

const MOON_DOWN_TIME = '2027-01-17T09:30:00Z';
const OLD_FIX = createFixFixture(GREENWICH, '2027-01-17T06:20:00Z');
const CALIBRATION_HINT = /figure 8.*Magnets and metal/;

const REVOKED = {
  gps: { foreground: 'denied' },
  stored: { lastFix: OLD_FIX, savedLocations: [HOME] },
};

const DISTANT = {
  stored: {
    savedLocations: [BLUE_MOUNTAINS],
    settings: { locationSource: 'saved', defaultLocationId: BLUE_MOUNTAINS.id },
  },
};

describe('Finder below the horizon', () => {
  it('acceptance check 7: Moon below the horizon', async () => {
    await renderFinder({ time: MOON_DOWN_TIME });

    expect(
      screen.getByText('Moon is below the horizon — rises at 11:05'),
    ).toBeOnTheScreen();
  });

  it('names the day of a moonrise that is days away', async () => {
    await renderFinder({
      time: '2027-01-05T12:00:00+01:00',
      gps: { coordinates: TROMSO },
      device: { timezone: TROMSO.timezone },
    });

    expect(screen.getByText(/rises on 9 Jan at 12:20/)).toBeOnTheScreen();
  });

  it('removes the banner when the moon rises', async () => {
    const { services } = await renderFinder({ time: MOON_DOWN_TIME });

    services.clock.setNowMs(Date.parse('2027-01-17T11:06:00Z'));
    await advanceTime(1000);

    expect(screen.queryByText(/below the horizon/)).toBeNull();
  });

  it('keeps the banner beside a warning', async () => {
    await renderFinder({ ...REVOKED, time: MOON_DOWN_TIME });

    expect(screen.getByText(/Location access is off/)).toBeOnTheScreen();
    expect(screen.getByText(/below the horizon/)).toBeOnTheScreen();
  });
});

describe('Finder without a compass', () => {
  it('acceptance check 11: Device with no magnetometer (simulated)', async () => {
    await renderFinder({ compass: { status: 'missing' } });

    expect(screen.getByText('Compass unavailable')).toBeOnTheScreen();
    for (const cell of ['Now', '136° SE', '55°', '18:00', '143° SE', '57°']) {
      expect(screen.getByText(cell)).toBeOnTheScreen();
    }
  });

  it.each([
    ['2027-01-17T17:40:00Z', 'Face southeast and look 55° up.'],
    [MOON_DOWN_TIME, 'It will rise in the northeast.'],
  ])('gives directions in words at %s', async (time, expected) => {
    await renderFinder({ time, compass: { status: 'missing' } });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('Finder calibration hint', () => {
  it('appears after 2 s of accuracy worse than 15°', async () => {
    await renderFinder({ compass: { accuracyDeg: 16 } });

    await advanceTime(CALIBRATION_DEBOUNCE_MS);

    expect(screen.getByText(CALIBRATION_HINT)).toBeOnTheScreen();
  });

  it('does not appear for a brief disturbance', async () => {
    const { services } = await renderFinder({ compass: { accuracyDeg: 45 } });

    services.orientationSource.update({ accuracyDeg: 15 });
    await advanceTime(CALIBRATION_DEBOUNCE_MS - 100);

    expect(screen.queryByText(CALIBRATION_HINT)).toBeNull();
  });

  it('disappears after 2 s of good accuracy', async () => {
    const { services } = await renderFinder({ compass: { accuracyDeg: 45 } });
    await advanceTime(CALIBRATION_DEBOUNCE_MS);

    services.orientationSource.update({ accuracyDeg: 10 });
    await advanceTime(CALIBRATION_DEBOUNCE_MS + 100);

    expect(screen.queryByText(CALIBRATION_HINT)).toBeNull();
  });

  it.each([
    ['revoked permission', REVOKED],
    ['distant location', DISTANT],
  ])('has a lower priority than the %s banner', async (_, options) => {
    await renderFinder({ ...options, compass: { accuracyDeg: 45 } });

    await advanceTime(CALIBRATION_DEBOUNCE_MS);

    expect(screen.queryByText(CALIBRATION_HINT)).toBeNull();
  });
});

describe('Finder location states', () => {
  it('shows the last fix with its age while a request is pending', async () => {
    await renderFinder({
      gps: { delayMs: Infinity },
      stored: { lastFix: OLD_FIX },
    });

    expect(screen.getByText('Last fix 11 h ago')).toBeOnTheScreen();
  });

  it('notes magnetic north near the magnetic pole', async () => {
    await renderFinder({
      gps: { coordinates: { latitude: 85, longitude: 140 } },
    });

    expect(screen.getByText(/Using magnetic north/)).toBeOnTheScreen();
  });

  it('switches from a distant location to the current one', async () => {
    await renderFinder(DISTANT);

    await pressButton(/sky at Blue Mountains.*Use current location/);

    expect(screen.getByText('Current location')).toBeOnTheScreen();
  });

  it('links to the system settings when permission is revoked', async () => {
    const { services } = await renderFinder(REVOKED);

    await pressButton('Location access is off. Showing Home. Open settings');

    expect(services.deviceSettings.openedPages).toEqual(['app']);
  });

  it('links to the location services when they are off', async () => {
    const { services } = await renderFinder({
      gps: { areServicesEnabled: false },
      stored: { lastFix: OLD_FIX },
    });

    await pressButton(/Location services are off/);

    expect(services.deviceSettings.openedPages).toEqual(['locationServices']);
  });

  it('shows no warning to a user who never permitted location', async () => {
    await renderFinder({
      gps: { foreground: 'denied' },
      stored: { savedLocations: [HOME] },
    });

    expect(screen.queryByText(/Location access is off/)).toBeNull();
  });
});
