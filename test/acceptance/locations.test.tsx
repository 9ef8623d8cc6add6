import { createFakeServices } from '@test/fakes/create-fake-services';
import {
  createFixFixture,
  createNumberedLocations,
  GREENWICH,
  HOME,
  LOFOTEN_CAMP,
} from '@test/fakes/sample-locations';
import {
  deleteWithScreenReader,
  fillForm,
  getLocationRow,
} from '@test/support/locations';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  setAppState,
} from '@test/support/render-app';
import { readStoredLocations, readStoredSettings } from '@test/support/storage';
import { screen } from '@testing-library/react-native';

const stored = { savedLocations: [HOME, LOFOTEN_CAMP] };
const CAMP_FIELDS = { Name: 'Camp', Latitude: '54.19', Longitude: '-2.09' };

const addCamp = async () => {
  await pressButton('Add');
  await fillForm(CAMP_FIELDS);
  await pressButton('Save');
};

describe('Locations', () => {
  it('acceptance check 1: Fresh install, no saved places, permission denied.', async () => {
    const { getPathname } = await renderApp('/', {
      gps: { foreground: 'undetermined', promptResult: 'denied' },
      stored: { hasCompletedFirstLaunch: false },
    });

    await pressButton('Use my location');

    expect(getPathname()).toBe('/locations');
    expect(screen.getByText('No saved places yet.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add' })).toBeOnTheScreen();
  });

  it('acceptance check 8: Two saved places.', async () => {
    const { services } = await renderApp('/locations', { stored });
    await pressButton('Make Lofoten camp the default');
    expect(readStoredSettings(services).locationSource).toBe('saved');

    await pressButton(/^Lofoten camp,/);
    await pressButton('Delete place');

    expect(readStoredSettings(services).locationSource).toBe('gps');
    expect(screen.getByLabelText('GPS is the default')).toBeOnTheScreen();
    expect(screen.getAllByHintText('Edits this place')).toEqual([
      getLocationRow('Home'),
    ]);
  });

  it('shows the local time of each location', async () => {
    await renderApp('/locations', { stored });

    expect(getLocationRow('Lofoten camp')).toHaveTextContent(/Oslo · 18:40/);
  });

  it('uses the device time zone for a location whose zone is unknown', async () => {
    const savedLocations = [{ ...HOME, timezone: 'Mars/Olympus' }];
    await renderApp('/locations', { stored: { savedLocations } });

    expect(getLocationRow('Home')).toHaveTextContent(/London · 17:40/);
  });

  it('gives the star to exactly one row', async () => {
    await renderApp('/locations', { stored });

    await pressButton('Make Home the default');

    expect(screen.getByLabelText(/is the default$/)).toHaveAccessibleName(
      'Home is the default',
    );
  });

  it('restores a deleted location and its star on Undo', async () => {
    const { services } = await renderApp('/locations', { stored });
    await pressButton('Make Home the default');
    await deleteWithScreenReader('Home');

    await pressButton('Undo');

    expect(screen.getByLabelText('Home is the default')).toBeOnTheScreen();
    expect(readStoredLocations(services)).toEqual(stored.savedLocations);
  });

  it('keeps Undo when a later message appears', async () => {
    await renderApp('/locations', { stored });
    await deleteWithScreenReader('Home');
    await pressButton('Make Lofoten camp the default');

    await pressButton('Undo');

    expect(getLocationRow('Home')).toBeOnTheScreen();
  });

  it('hides the Delete button of a closed row from screen readers', async () => {
    await renderApp('/locations', { stored });

    expect(screen.queryByRole('button', { name: 'Delete Home' })).toBeNull();
  });

  it('puts the first location to use when location access is off', async () => {
    await renderApp('/locations', { gps: { foreground: 'denied' } });

    await addCamp();

    expect(screen.getByText(/widgets now use Camp/)).toBeOnTheScreen();
    await openTab('Finder');
    expect(screen.getByLabelText('Location: Camp')).toBeOnTheScreen();
  });

  it('leaves the star on GPS when location access is on', async () => {
    await renderApp('/locations');

    await addCamp();

    expect(screen.getByLabelText('GPS is the default')).toBeOnTheScreen();
  });

  it('shows an added location after a restart', async () => {
    const { services, unmount } = await renderApp('/locations');
    await addCamp();
    unmount();

    await renderApp('/locations', { services });

    expect(getLocationRow('Camp')).toBeOnTheScreen();
  });

  it('renders only a window of 1,000 locations', async () => {
    const savedLocations = createNumberedLocations(1000);
    await renderApp('/locations', { stored: { savedLocations } });

    expect(screen.getAllByText(/^Site \d+$/).length).toBeLessThan(30);
  });

  it('explains the limit before anything is typed', async () => {
    const savedLocations = createNumberedLocations(1000);
    await renderApp('/locations', { stored: { savedLocations } });

    await pressButton('Add');

    expect(screen.getByText(/up to 1,000 places/)).toBeOnTheScreen();
  });
});

describe('the GPS row', () => {
  const lastFix = createFixFixture(GREENWICH, '2027-01-17T14:10:00Z');

  it.each([
    ['51.48° N, 0.00° E · just now', {}],
    ['Locating…', { gps: { delayMs: Infinity } }],
    ['No GPS position yet', { gps: { coordinates: null } }],
    [/3 h ago/, { gps: { coordinates: null }, stored: { lastFix } }],
    ['Location access is off', { gps: { foreground: 'denied' } }],
    ['Location services are off', { gps: { areServicesEnabled: false } }],
  ])('reads %s', async (expectedText, options) => {
    await renderApp('/locations', options);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('turns location access on', async () => {
    await renderApp('/locations', { gps: { foreground: 'undetermined' } });

    await pressButton('Turn on location');

    expect(screen.getByText(/just now/)).toBeOnTheScreen();
  });
});

describe('Locations after a failed read', () => {
  const renderWithFailedRead = () => {
    jest.useFakeTimers();
    const services = createFakeServices({ stored });
    services.storage.addFault('read', /locations/);
    return renderApp('/locations', { services });
  };

  it('does not claim that nothing is saved', async () => {
    await renderWithFailedRead();

    expect(screen.queryByText('No saved places yet.')).toBeNull();
    expect(screen.getByText(/couldn’t be opened/)).toBeOnTheScreen();
  });

  it('reads again on the next foreground', async () => {
    const { services } = await renderWithFailedRead();
    services.storage.clearFaults();

    await setAppState('active');
    await advanceTime(0);

    expect(getLocationRow('Home')).toBeOnTheScreen();
    expect(screen.queryByText(/couldn’t (be )?open/i)).toBeNull();
  });
});
