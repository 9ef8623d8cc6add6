import {
  createSavedLocationOptions,
  SKY_LOCATIONS,
} from '@test/fakes/sky-locations';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  setAppState,
} from '@test/support/render-app';
import {
  dragChart,
  getChart,
  getLabeledValue,
  layOutChart,
  renderAtLocation,
} from '@test/support/sky-screens';
import { fireEvent, screen } from '@testing-library/react-native';

import * as altitudeCurve from '@/helpers/altitude-curve';
import * as moonView from '@/helpers/moon-view';
import { MINUTE_MS } from '@/helpers/time';

const { greenwich, newYork } = SKY_LOCATIONS;

const getPicker = () => screen.getByTestId('date-time-picker');

afterEach(() => jest.restoreAllMocks());

describe('time stepper', () => {
  it('starts live, with Now disabled', async () => {
    await renderApp('/moon');

    expect(getLabeledValue('Time')).toBe('17:40, Live');
    expect(screen.getByRole('button', { name: 'Now' })).toBeDisabled();
  });

  it('keeps the clock time when it steps over a DST change', async () => {
    await renderAtLocation('/sun', greenwich, '2026-10-24T15:00');

    await pressButton('Next day');

    expect(getLabeledValue('Date')).toBe('Sun 25 Oct 2026');
    expect(getLabeledValue('Time')).toBe('15:00, Preview');
  });

  it('returns to the current time with Now', async () => {
    await renderApp('/moon');
    await pressButton('Previous day');

    await pressButton('Now');

    expect(getLabeledValue('Date')).toBe('Sun 17 Jan 2027');
    expect(screen.queryByText('Preview')).toBeNull();
  });

  it.each([
    ['Previous day', '1900-01-01T12:00'],
    ['Next day', '2100-12-31T12:00'],
  ])('disables "%s" at %s', async (name, localTime) => {
    await renderAtLocation('/sun', greenwich, localTime);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it.each([
    ['date', /^Date: /],
    ['time', /^Time: /],
  ])('opens the %s picker in the location’s zone', async (mode, name) => {
    await renderApp('/sun', {
      ...createSavedLocationOptions(newYork, '2024-12-28T10:00:30'),
      device: { timezone: 'Europe/Rome' },
    });

    await pressButton(name);

    expect(getPicker().props).toMatchObject({
      mode,
      timezone: 'America/New_York',
      valueMs: Date.parse('2024-12-28T10:00-05:00'),
    });
  });

  it('previews the picked time and closes the picker', async () => {
    await renderApp('/sun');
    await pressButton(/^Date: /);

    fireEvent(getPicker(), 'confirm', Date.parse('2031-03-20T17:40Z'));

    expect(screen.getByText('Thu 2031')).toBeOnTheScreen();
    expect(screen.queryByTestId('date-time-picker')).toBeNull();
  });

  it('stays live when the picker is cancelled', async () => {
    await renderApp('/sun');
    await pressButton(/^Time: /);

    fireEvent(getPicker(), 'cancel');

    expect(getLabeledValue('Time')).toBe('17:40, Live');
    expect(screen.queryByTestId('date-time-picker')).toBeNull();
  });
});

describe('preview time', () => {
  it('reaches a screen that was already mounted', async () => {
    await renderApp('/sun');
    await openTab('Moon');
    await pressButton('Next day');

    await openTab('Sun');

    expect(getLabeledValue('Date')).toBe('Mon 18 Jan 2027');
  });

  it('does not follow the clock', async () => {
    await renderApp('/sun');
    await pressButton('Next day');

    await advanceTime(2 * MINUTE_MS);

    expect(getLabeledValue('Time')).toBe('17:40, Preview');
  });

  it('does not affect the Finder', async () => {
    await renderAtLocation('/moon', greenwich, '2027-01-17T08:00');
    await layOutChart();
    await dragChart('moon', [0.7, 0.75]);

    await openTab('Finder');

    expect(screen.getByText(/rises at 11:05/i)).toBeOnTheScreen();
  });
});

describe('altitude chart', () => {
  it('previews the time under a drag', async () => {
    await renderApp('/sun');
    await layOutChart();

    await dragChart('sun', [0.5, 0.25]);

    expect(getLabeledValue('Time')).toBe('06:00, Preview');
  });

  it('reuses the day’s events and curve during a drag', async () => {
    const buildDayView = jest.spyOn(moonView, 'buildMoonDayView');
    const buildPaths = jest.spyOn(altitudeCurve, 'buildCurvePaths');
    await renderApp('/moon');
    await layOutChart();

    await dragChart('moon', [0.1, 0.2]);
    await dragChart('moon', [0.9, 1.1]);

    expect(buildDayView).toHaveBeenCalledTimes(1);
    expect(buildPaths).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['increment', /^18:00, altitude 57°$/],
    ['decrement', /^17:30, altitude 54°$/],
  ])('speaks the new value after the %s action', async (actionName, text) => {
    await renderApp('/moon');

    fireEvent(getChart(), 'accessibilityAction', {
      nativeEvent: { actionName },
    });

    expect(getChart()).toHaveAccessibilityValue({ text });
  });
});

describe('live time', () => {
  it('follows the clock over midnight into a day with a DST change', async () => {
    await renderAtLocation('/sun', greenwich, '2026-10-24T23:59');
    expect(getLabeledValue('Sunset')).toMatch(/^17:48/);

    await advanceTime(MINUTE_MS);

    expect(getLabeledValue('Sunset')).toMatch(/^16:46/);
  });

  it('shows the current time on return from the background', async () => {
    const { services } = await renderApp('/moon');
    await setAppState('background');
    services.clock.setNowMs(Date.parse('2027-01-22T23:00Z'));

    await setAppState('active');

    expect(
      screen.getByRole('heading', { name: 'Full Moon' }),
    ).toBeOnTheScreen();
  });
});

describe('inactive Moon screen', () => {
  /** Returns a spy with no calls, after leaveScreen has made Moon inactive. */
  const spyAfterLeaving = async (leaveScreen) => {
    const buildView = jest.spyOn(moonView, 'buildMoonView');
    await renderApp('/moon');
    await leaveScreen();
    expect(buildView).toHaveBeenCalled();
    return buildView.mockClear();
  };

  it('computes nothing while another tab is focused', async () => {
    const buildView = await spyAfterLeaving(() => openTab('Sun'));

    await advanceTime(MINUTE_MS);

    expect(buildView).not.toHaveBeenCalled();
  });

  it('computes nothing during a drag on Sun', async () => {
    const buildView = await spyAfterLeaving(() => openTab('Sun'));
    await layOutChart();

    await dragChart('sun', [0.5, 0.25]);

    expect(getLabeledValue('Time')).toBe('06:00, Preview');
    expect(buildView).not.toHaveBeenCalled();
  });

  it('computes nothing in the background', async () => {
    const buildView = await spyAfterLeaving(() => setAppState('background'));

    await advanceTime(MINUTE_MS);

    expect(buildView).not.toHaveBeenCalled();
  });
});
