import {
  createNumberedLocations,
  HOME,
  LOFOTEN_CAMP,
} from '@test/fakes/sample-locations';
import { fillForm, goBack, pressOption } from '@test/support/locations';
import { openTab, pressButton, renderApp } from '@test/support/render-app';
import { readStoredSettings } from '@test/support/storage';
import { screen } from '@testing-library/react-native';

const settings = { locationSource: 'saved', defaultLocationId: HOME.id };
const stored = { savedLocations: [HOME, LOFOTEN_CAMP], settings };

const openPicker = async (options = { stored }) => {
  const app = await renderApp('/moon', options);
  await pressButton(/^Location: /);
  return app;
};

describe('the location picker', () => {
  it('checks the active location', async () => {
    await openPicker();

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
      /^Home,/,
    );
  });

  it('applies the pick to the other tabs', async () => {
    await openPicker();

    await pressOption(/^Lofoten camp,/);
    await openTab('Sun');

    expect(screen.getByLabelText('Location: Lofoten camp')).toBeOnTheScreen();
  });

  it('leaves the default as it is', async () => {
    const { services } = await openPicker();

    await pressOption(/^Lofoten camp,/);

    expect(readStoredSettings(services)).toMatchObject(settings);
  });

  it('asks for the permission when GPS is picked without it', async () => {
    await openPicker({ stored, gps: { foreground: 'undetermined' } });

    await pressOption(/^Current location/);

    expect(
      screen.getByLabelText('Location: Current location'),
    ).toBeOnTheScreen();
  });

  it('picks a location that is added from it', async () => {
    const { getPathname } = await openPicker();
    await pressButton('Add a place');
    await fillForm({ Name: 'Camp', Latitude: '54.19, -2.09' });

    await pressButton('Save');

    expect(getPathname()).toBe('/moon');
    expect(screen.getByLabelText('Location: Camp')).toBeOnTheScreen();
  });

  it('finds one of 1,000 locations by name', async () => {
    const savedLocations = createNumberedLocations(1000);
    await openPicker({ stored: { savedLocations } });

    await fillForm({ 'Search places': 'site 987' });

    expect(screen.getByRole('radio')).toHaveAccessibleName(/^Site 987,/);
  });

  it('closes to the Finder after a cold link', async () => {
    const { getPathname } = await renderApp('/location-picker');

    await goBack();

    expect(getPathname()).toBe('/');
  });
});
