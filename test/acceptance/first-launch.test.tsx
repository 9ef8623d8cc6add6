import { createFakeServices } from '@test/fakes/create-fake-services';
import { pressButton, renderApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

const createFreshInstall = (promptResult = 'granted') => ({
  gps: { foreground: 'undetermined', promptResult },
  stored: { hasCompletedFirstLaunch: false },
});

describe('first launch', () => {
  it('explains location and motion before any permission request', async () => {
    const { services } = await renderApp('/', createFreshInstall());

    expect(screen.getByText('Your location')).toBeOnTheScreen();
    expect(screen.getByText('Compass and motion sensors')).toBeOnTheScreen();
    expect(services.locationSource.requestedScopes).toEqual([]);
  });

  it.each([
    ['Allow always', ['foreground', 'background']],
    ['Not now', ['foreground']],
  ])(
    'opens Finder after a grant and "%s"',
    async (buttonName, expectedScopes) => {
      const { services, getPathname } = await renderApp(
        '/',
        createFreshInstall(),
      );

      await pressButton('Use my location');
      await pressButton(buttonName);

      expect(getPathname()).toBe('/');
      expect(services.locationSource.requestedScopes).toEqual(expectedScopes);
    },
  );

  it('opens Finder when only "always" is denied', async () => {
    const { services, getPathname } = await renderApp(
      '/',
      createFreshInstall(),
    );
    await pressButton('Use my location');

    services.locationSource.options.promptResult = 'denied';
    await pressButton('Allow always');

    expect(getPathname()).toBe('/');
  });

  it.each(['Use my location', 'Add a place instead'])(
    'opens Locations after "%s" without permission',
    async (buttonName) => {
      const { getPathname } = await renderApp(
        '/',
        createFreshInstall('denied'),
      );

      await pressButton(buttonName);

      expect(getPathname()).toBe('/locations');
    },
  );

  it('leaves no welcome screen in the back stack', async () => {
    await renderApp('/', createFreshInstall());

    await pressButton('Use my location');
    await pressButton('Not now');

    expect(router.canGoBack()).toBe(false);
  });

  it('does not appear after a restart', async () => {
    const { services, unmount } = await renderApp('/', createFreshInstall());
    await pressButton('Add a place instead');
    unmount();

    const { getPathname } = await renderApp('/', { services });

    expect(getPathname()).toBe('/');
  });

  it('renders no screen while storage loads', async () => {
    const services = createFakeServices();
    jest
      .spyOn(services.storage, 'getItem')
      .mockReturnValue(new Promise(() => {}));

    await renderApp('/', { services });

    expect(screen.queryByText(/./)).toBeNull();
  });
});
