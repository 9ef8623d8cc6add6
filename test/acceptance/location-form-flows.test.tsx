import { fillForm, goBack } from '@test/support/locations';
import {
  advanceTime,
  pressButton,
  renderApp,
  setAppState,
} from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

import { GPS_TIMEOUT_MS } from '@/actions/gps';

const pressUseCurrentPosition = async (gps) => {
  const app = await renderApp('/location-form', { gps });
  await pressButton('Use current position');
  return app;
};

describe('"Use current position"', () => {
  it('asks for the permission and fills both fields', async () => {
    await pressUseCurrentPosition({
      foreground: 'undetermined',
      coordinates: { latitude: 51.4779281234, longitude: -0.12 },
    });

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('51.47793');
    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('0.12');
  });

  it('shows that it is waiting', async () => {
    await pressUseCurrentPosition({ delayMs: Infinity });

    expect(screen.getByRole('button', { name: 'Locating…' })).toBeBusy();
  });

  it('reports a timeout', async () => {
    await pressUseCurrentPosition({ delayMs: Infinity });

    await advanceTime(GPS_TIMEOUT_MS);

    expect(screen.getByText(/Try again under open sky/)).toBeOnTheScreen();
  });

  it('keeps coordinates that were typed during the wait', async () => {
    await pressUseCurrentPosition({ delayMs: 5000 });
    await fillForm({ Latitude: '12' });

    await advanceTime(5000);

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('12');
  });

  it('leads to the system settings after a denial', async () => {
    const { services } = await pressUseCurrentPosition({
      foreground: 'denied',
    });

    await pressButton('Turn on location');

    expect(services.deviceSettings.openedPages).toEqual(['app']);
  });

  it('drops the denial once access is granted in the system settings', async () => {
    const { services } = await pressUseCurrentPosition({
      foreground: 'denied',
    });
    expect(screen.getByText(/Location access is off/)).toBeOnTheScreen();

    services.locationSource.options.foreground = 'granted';
    await setAppState('active');

    expect(screen.queryByText(/Location access is off/)).toBeNull();
  });
});

describe('leaving the location form', () => {
  const renderChangedForm = async () => {
    const app = await renderApp('/location-form');
    await fillForm({ Name: 'Camp' });
    return app;
  };

  it('asks nothing when nothing was typed', async () => {
    const { getPathname } = await renderApp('/location-form');

    await pressButton('Cancel');

    expect(getPathname()).toBe('/');
  });

  it('asks on back', async () => {
    await renderChangedForm();

    await goBack();

    expect(screen.getByText('Discard this place?')).toBeOnTheScreen();
  });

  it('keeps the text on "Keep editing"', async () => {
    await renderChangedForm();
    await pressButton('Cancel');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Camp');
  });

  it('keeps the text on a second back', async () => {
    await renderChangedForm();
    await goBack();

    await goBack();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Camp');
  });

  it('closes on "Discard"', async () => {
    const { getPathname } = await renderChangedForm();
    await pressButton('Cancel');

    await pressButton('Discard');

    expect(getPathname()).toBe('/');
  });
});
