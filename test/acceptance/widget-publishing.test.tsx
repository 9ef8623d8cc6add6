import { createFakeServices } from '@test/fakes/create-fake-services';
import { HOME, LOFOTEN_CAMP } from '@test/fakes/sample-locations';
import { NEW_YORK } from '@test/observers';
import { advanceTime, renderApp, setAppState } from '@test/support/render-app';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { pickLocation, setPreviewTime } from '@/actions/view';
import { MINUTE_MS } from '@/helpers/time';
import { useLocationsStore } from '@/stores/locations.store';
import { useSettingsStore } from '@/stores/settings.store';
import { useViewStore } from '@/stores/view.store';
import { WIDGET_LINKS } from '@/widgets/links';

const SAVED_SOURCE = {
  gps: { foreground: 'denied' },
  stored: {
    savedLocations: [HOME, LOFOTEN_CAMP],
    settings: { locationSource: 'saved', defaultLocationId: HOME.id },
  },
};

const getSnapshot = ({ widgetPublisher }) =>
  JSON.parse(widgetPublisher.publishedSnapshots.at(-1));

const changeState = (change) => act(async () => change());

const overrideView = () =>
  changeState(() => {
    pickLocation({ source: 'saved', locationId: LOFOTEN_CAMP.id });
    setPreviewTime(Date.UTC(2027, 5, 21));
  });

describe('the widget snapshot', () => {
  it('is published once at start, after the stored state has loaded', async () => {
    const { services } = await renderApp('/sun', SAVED_SOURCE);

    expect(services.widgetPublisher.publishedSnapshots).toHaveLength(1);
    expect(getSnapshot(services).locationLabel).toBe('Home');
  });

  it('is published again on foreground', async () => {
    const { services } = await renderApp('/sun', SAVED_SOURCE);
    await setAppState('background');
    await advanceTime(5 * MINUTE_MS);

    await setAppState('active');

    expect(getSnapshot(services).generatedAt).toMatch(/T17:45/);
  });

  it('follows a new fix and time zone', async () => {
    const { services } = await renderApp('/sun');
    await setAppState('background');
    services.locationSource.options.coordinates = NEW_YORK;
    services.deviceSettings.options.timezone = NEW_YORK.timezone;

    await setAppState('active');

    expect(getSnapshot(services).observer).toEqual(NEW_YORK);
  });

  it.each([
    [{ clock24h: false }, { clock24h: false }],
    [{ defaultLocationId: LOFOTEN_CAMP.id }, { locationLabel: 'Lofoten camp' }],
    [{ locationSource: 'gps' }, { locationSource: 'gps' }],
  ])('follows the setting %j', async (settings, expected) => {
    const { services } = await renderApp('/sun', SAVED_SOURCE);

    await changeState(() => useSettingsStore.setState(settings));

    expect(getSnapshot(services)).toMatchObject(expected);
  });

  it('ignores the picked location and the preview time', async () => {
    const { services } = await renderApp('/sun', SAVED_SOURCE);

    await overrideView();

    expect(services.widgetPublisher.publishedSnapshots).toHaveLength(1);
  });

  it('is cleared when no location remains', async () => {
    const { services } = await renderApp('/sun', SAVED_SOURCE);

    await changeState(() => useLocationsStore.setState({ savedLocations: [] }));

    expect(getSnapshot(services)).toBeNull();
  });

  it('reports a failed publication', async () => {
    const services = createFakeServices(SAVED_SOURCE);
    services.widgetPublisher.publish = () => Promise.reject(new Error());

    await renderApp('/sun', { services });

    expect(screen.getByText(/Couldn’t update your widgets/)).toBeOnTheScreen();
  });
});

describe.each(Object.entries(WIDGET_LINKS))(
  'the %s widget link',
  (tab, url) => {
    const renderWithLinks = async () => {
      const listeners = new Set();
      jest
        .spyOn(jest.requireMock('expo-linking'), 'addEventListener')
        .mockImplementation((_type, listener) => {
          listeners.add(listener);
          return { remove: () => listeners.delete(listener) };
        });
      const app = await renderApp('/locations', SAVED_SOURCE);
      const openLink = async () => {
        await changeState(() =>
          listeners.forEach((listener) => listener({ url })),
        );
        await advanceTime(0);
      };
      return { ...app, openLink };
    };

    it('opens its tab from a cold start', async () => {
      // Without an initial route, the router reads the launch URL: from expo-linking on iOS.
      jest
        .spyOn(jest.requireMock('expo-linking'), 'getLinkingURL')
        .mockReturnValue(url);
      jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);

      const { getPathname } = await renderApp(null, SAVED_SOURCE);

      expect(getPathname()).toBe(`/${tab}`);
    });

    it('opens its tab from a warm start', async () => {
      const { getPathname, openLink } = await renderWithLinks();

      await openLink();

      expect(getPathname()).toBe(`/${tab}`);
    });

    it('closes a screen that is above the tabs', async () => {
      const { getPathname, openLink } = await renderWithLinks();
      await changeState(() => router.push('/settings'));
      expect(getPathname()).toBe('/settings');

      await openLink();

      expect(getPathname()).toBe(`/${tab}`);
      expect(router.canDismiss()).toBe(false);
    });

    it('clears the picked location and the preview time', async () => {
      const { openLink } = await renderWithLinks();
      await overrideView();

      await openLink();

      expect(useViewStore.getState()).toEqual(useViewStore.getInitialState());
    });
  },
);
