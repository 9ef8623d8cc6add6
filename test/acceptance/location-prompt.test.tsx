import { createFixFixture, GREENWICH } from '@test/fakes/sample-locations';
import { advanceTime, pressButton, renderApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

import { GPS_TIMEOUT_MS } from '@/actions/gps';

describe('location chip', () => {
  it.each(['/moon', '/sun'])(
    'shows the age of an old fix on %s',
    async (url) => {
      await renderApp(url, {
        gps: { delayMs: Infinity },
        stored: {
          lastFix: createFixFixture(GREENWICH, '2027-01-14T12:00:00Z'),
        },
      });

      expect(screen.getByText('Last fix 3 days ago')).toBeOnTheScreen();
    },
  );
});

describe('location prompt', () => {
  it.each(['/', '/moon', '/sun'])(
    'replaces %s when permission is denied and nothing is saved',
    async (url) => {
      await renderApp(url, { gps: { foreground: 'denied' } });

      expect(screen.getByText('Where are you?')).toBeOnTheScreen();
      expect(screen.queryByText(/\d\d:\d\d|\d°/)).toBeNull();
    },
  );

  it('shows progress while the first fix is pending', async () => {
    await renderApp('/', { gps: { delayMs: Infinity } });

    expect(screen.getByText('Finding your location')).toBeOnTheScreen();
  });

  it('offers a retry after the GPS timeout', async () => {
    await renderApp('/', { gps: { delayMs: Infinity } });

    await advanceTime(GPS_TIMEOUT_MS);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  });

  it('uses a fix that arrives after the timeout', async () => {
    await renderApp('/', { gps: { delayMs: 2 * GPS_TIMEOUT_MS } });

    await advanceTime(2 * GPS_TIMEOUT_MS);

    expect(screen.getByText('Current location')).toBeOnTheScreen();
  });

  it('requests the permission when the system can still ask', async () => {
    await renderApp('/', { gps: { foreground: 'undetermined' } });

    await pressButton('Use my location');

    expect(screen.getByText('Current location')).toBeOnTheScreen();
  });

  it('opens the system settings when the system cannot ask again', async () => {
    const { services } = await renderApp('/', {
      gps: { foreground: 'denied' },
    });

    await pressButton('Use my location');

    expect(services.deviceSettings.openedPages).toEqual(['app']);
  });

  it('opens the location services settings when they are off', async () => {
    const { services } = await renderApp('/', {
      gps: { areServicesEnabled: false },
    });

    await pressButton('Open settings');

    expect(services.deviceSettings.openedPages).toEqual(['locationServices']);
  });
});
