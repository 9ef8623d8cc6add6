import { HOME, LOFOTEN_CAMP } from '@test/fakes/sample-locations';
import {
  fillForm,
  getLocationRow,
  getSelectedSegment,
  pressOption,
  selectSegment,
} from '@test/support/locations';
import { pressButton, renderApp } from '@test/support/render-app';
import { readStoredSettings } from '@test/support/storage';
import { screen } from '@testing-library/react-native';

import appConfig from '../../app.json';

const stored = { savedLocations: [HOME, LOFOTEN_CAMP] };

describe('Settings', () => {
  it('uses the oldest location when the saved source has no default yet', async () => {
    const { services } = await renderApp('/settings', { stored });

    await selectSegment('Default source', 'Saved place');

    expect(readStoredSettings(services)).toMatchObject({
      locationSource: 'saved',
      defaultLocationId: HOME.id,
    });
  });

  it('changes the default location and keeps the source', async () => {
    const { services } = await renderApp('/settings', { stored });
    await pressButton('Default place: None');

    await pressOption(/^Lofoten camp,/);

    expect(screen.getByLabelText('Default place: Lofoten camp')).toBeVisible();
    expect(readStoredSettings(services).locationSource).toBe('gps');
  });

  it('names GPS as the source when nothing is saved', async () => {
    await renderApp('/settings');

    expect(screen.getByText('GPS')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Default source')).toBeNull();
  });

  it('offers to add a default location when nothing is saved', async () => {
    await renderApp('/settings');
    await pressButton('Add a place');
    await fillForm({ Name: 'Camp', Latitude: '54.19, -2.09' });

    await pressButton('Save');

    expect(getSelectedSegment('Default source')).toBe('Saved place');
  });

  it('requests the "always" permission', async () => {
    const { services } = await renderApp('/settings');

    await pressButton('Allow widgets to follow you');

    expect(services.locationSource.requestedScopes).toEqual(['background']);
    expect(screen.getByText('On')).toBeOnTheScreen();
  });

  it('requests the "when in use" permission first', async () => {
    const { services } = await renderApp('/settings', {
      gps: { foreground: 'undetermined' },
    });

    await pressButton('Turn on location');

    expect(services.locationSource.requestedScopes).toEqual(['foreground']);
  });

  it('hides the "always" permission for the saved source', async () => {
    await renderApp('/settings', { stored });

    await selectSegment('Default source', 'Saved place');

    expect(screen.queryByText('Let widgets follow you')).toBeNull();
  });

  it.each([
    ['Decrease tolerance', 4, 3],
    ['Increase tolerance', 9, 10],
  ])('disables "%s" after a step from %d° to %d°', async (name, from, to) => {
    const { services } = await renderApp('/settings', {
      stored: { settings: { targetToleranceDeg: from } },
    });

    await pressButton(name);

    expect(readStoredSettings(services).targetToleranceDeg).toBe(to);
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('applies the clock format at once', async () => {
    await renderApp('/locations', { stored });
    await pressButton('Settings');

    await selectSegment('Time format', '12-hour');
    await pressButton('Back');

    expect(getLocationRow('Home')).toHaveTextContent(/5:40 PM/);
  });

  it('keeps the distance unit after a restart', async () => {
    const { services, unmount } = await renderApp('/settings');
    await selectSegment('Distance unit', 'mi');
    unmount();

    await renderApp('/settings', { services });

    expect(getSelectedSegment('Distance unit')).toBe('mi');
  });

  it('shows the version of the app config', async () => {
    await renderApp('/settings');

    expect(screen.getByText(`Version ${appConfig.expo.version}`)).toBeVisible();
  });

  it('goes back to the Finder after a cold link', async () => {
    const { getPathname } = await renderApp('/settings');

    await pressButton('Back');

    expect(getPathname()).toBe('/');
  });
});
