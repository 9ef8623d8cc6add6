import { SAMPLE_INTERVAL_MS } from '@test/fakes/fake-orientation-source';
import { BLUE_MOUNTAINS, HOME, TROMSO } from '@test/fakes/sample-locations';
import {
  advanceFrames,
  MOON_POSE,
  movePhone,
  renderFinder,
} from '@test/support/finder';
import {
  advanceTime,
  getAppStateListenerCount,
  mountApp,
  openTab,
  pressButton,
  setAppState,
} from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

import { SAMPLE_TIMEOUT_MS } from '@/actions/finder';
import { KeepAwake } from '@/components/finder/KeepAwake';
import * as moonPathModule from '@/finder/moon-path';
import { MINUTE_MS } from '@/helpers/time';

const isKeptAwake = () => screen.UNSAFE_queryByType(KeepAwake) !== null;

describe('Finder resources', () => {
  it('runs the sensors and keeps the screen awake while focused', async () => {
    const { services } = await renderFinder();

    expect(services.orientationSource.subscriberCount).toBe(1);
    expect(isKeptAwake()).toBe(true);
  });

  it.each([
    ['on another tab', () => openTab('Locations')],
    ['in the background', () => setAppState('background')],
  ])('releases the sensors and the screen %s', async (_, leaveFinder) => {
    const { services } = await renderFinder();

    await leaveFinder();

    expect(services.orientationSource.subscriberCount).toBe(0);
    expect(isKeptAwake()).toBe(false);
  });

  it('leaves no timer running in the background', async () => {
    await renderFinder();

    await setAppState('background');
    await advanceFrames(1000);

    expect(jest.getTimerCount()).toBe(0);
  });

  it('runs the sensors when the app remounts after leaving for the background', async () => {
    const { services, unmount } = await renderFinder();
    await setAppState('background');
    unmount();

    await mountApp('/', services);

    expect(services.orientationSource.subscriberCount).toBe(1);
  });

  it('has one subscription after fast tab switching', async () => {
    const { services } = await renderFinder();

    for (const name of [
      'Moon',
      'Finder',
      'Sun',
      'Finder',
      'Locations',
      'Finder',
    ]) {
      await openTab(name);
    }

    expect(services.orientationSource.subscriberCount).toBe(1);
  });

  it('has no extra listener or timer after ten minutes', async () => {
    const { services } = await renderFinder();
    // Pausing the samples lets the pending animation frames, which are also timers, finish.
    const countResources = async () => {
      services.orientationSource.update({ status: 'silent' });
      await advanceFrames(1000);
      services.orientationSource.update({ status: 'working' });
      return {
        sensorSubscriptions: services.orientationSource.subscriberCount,
        appStateListeners: getAppStateListenerCount(),
        timers: jest.getTimerCount(),
      };
    };
    const initialCounts = await countResources();

    await advanceFrames(10 * MINUTE_MS, MINUTE_MS / 2);

    expect(await countResources()).toEqual(initialCounts);
  }, 240_000);

  it('commits at most 10 times a second while the phone turns', async () => {
    const onCommit = jest.fn();
    const { services } = await renderFinder({ onCommit });
    onCommit.mockClear();

    for (let sampleIndex = 0; sampleIndex < 150; sampleIndex++) {
      services.orientationSource.update({ headingDeg: 180 + sampleIndex });
      await advanceTime(SAMPLE_INTERVAL_MS);
    }

    const durationS = (150 * SAMPLE_INTERVAL_MS) / 1000;
    expect(onCommit.mock.calls.length / durationS).toBeGreaterThan(5);
    expect(onCommit.mock.calls.length / durationS).toBeLessThanOrEqual(10);
  });

  it('does not search for events as the clock ticks', async () => {
    await renderFinder();
    const computeMoonPath = jest.spyOn(moonPathModule, 'computeMoonPath');

    await advanceFrames(3000, 1000);

    expect(computeMoonPath).not.toHaveBeenCalled();
  });
});

describe('Finder sensor faults', () => {
  it.each([
    ['stop', { status: 'silent' }],
    ['emit NaN', { headingDeg: NaN }],
  ])('shows "Compass unavailable" when the sensors %s', async (_, fault) => {
    const { services } = await renderFinder({ compass: MOON_POSE });

    services.orientationSource.update(fault);
    await advanceTime(SAMPLE_TIMEOUT_MS);

    expect(screen.getByText('Compass unavailable')).toBeOnTheScreen();
  });

  it('recovers when valid samples resume', async () => {
    const { services } = await renderFinder({ compass: { headingDeg: NaN } });
    await advanceTime(SAMPLE_TIMEOUT_MS);

    await movePhone(services, MOON_POSE);

    expect(screen.getByText('On target')).toBeOnTheScreen();
  });
});

describe('changes outside the app', () => {
  const MOON_DOWN = { time: '2027-01-17T09:30:00Z' };

  it('falls back to a saved location when permission is revoked in the background', async () => {
    const { services } = await renderFinder({
      stored: { savedLocations: [HOME] },
    });

    await setAppState('background');
    services.locationSource.options.foreground = 'denied';
    await setAppState('active');

    expect(
      screen.getByText(/Location access is off. Showing Home/),
    ).toBeOnTheScreen();
  });

  it('follows a change of the device time zone', async () => {
    const { services } = await renderFinder(MOON_DOWN);

    await setAppState('background');
    services.deviceSettings.options.timezone = 'Europe/Rome';
    await setAppState('active');

    expect(screen.getByText(/rises at 12:05/)).toBeOnTheScreen();
  });

  it('follows a clock that moves backwards', async () => {
    const { services } = await renderFinder();

    services.clock.setNowMs(Date.parse(MOON_DOWN.time));
    await advanceTime(1000);

    expect(screen.getByText(/rises at 11:05/)).toBeOnTheScreen();
  });

  it('follows a new position on foreground', async () => {
    const { services } = await renderFinder(MOON_DOWN);

    await setAppState('background');
    services.locationSource.options.coordinates = TROMSO;
    await setAppState('active');

    expect(screen.queryByText(/below the horizon/)).toBeNull();
  });

  it('requests a fix every 15 minutes', async () => {
    const { services } = await renderFinder();
    await openTab('Locations');

    await advanceTime(30 * MINUTE_MS);

    expect(services.locationSource.fixRequestCount).toBe(3);
  });

  it.each([
    [14, 'Current location'],
    [15, BLUE_MOUNTAINS.name],
  ])(
    'after %d minutes in the background shows %s',
    async (minuteCount, expectedLabel) => {
      await renderFinder({
        stored: {
          savedLocations: [BLUE_MOUNTAINS],
          settings: {
            locationSource: 'saved',
            defaultLocationId: BLUE_MOUNTAINS.id,
          },
        },
      });
      await pressButton(/Use current location/);

      await setAppState('background');
      await advanceTime(minuteCount * MINUTE_MS);
      await setAppState('active');

      expect(
        screen.getByRole('button', { name: `Location: ${expectedLabel}` }),
      ).toBeOnTheScreen();
    },
  );
});
