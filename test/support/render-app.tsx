import { createFakeServices } from '@test/fakes/create-fake-services';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler } from 'react';
import { AppState } from 'react-native';

import { ServicesContext } from '@/hooks/use-services';

import { resetStores } from './reset-stores';

const appStateListeners = new Set();

export const getAppStateListenerCount = () => appStateListeners.size;

export const advanceTime = (durationMs) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Emits 'active', 'inactive' or 'background'. */
export const setAppState = (state) =>
  act(async () => {
    for (const { type, listener } of [...appStateListeners]) {
      if (type === 'change') listener(state);
    }
  });

/** Presses the button with this accessible name and lets the resulting promises settle. */
export const pressButton = async (name) => {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
};

export const openTab = async (name) => {
  fireEvent.press(screen.getByRole('tab', { name }));
  await advanceTime(0);
};

/** Mounts the real routes on the current stores, as a new Android activity in a running process would. */
export const mountApp = async (url, services, onCommit = () => {}) => {
  const { getPathname, unmount } = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <Profiler id="app" onRender={onCommit}>
        <ServicesContext value={services}>{children}</ServicesContext>
      </Profiler>
    ),
  });
  await advanceTime(0);
  return { services, getPathname, unmount };
};

/**
 * Starts the real routes on fake services, as a new process would.
 * options are FakeServicesOptions; pass services instead to restart on the same storage.
 * options.onCommit is called for each React commit.
 */
export const renderApp = async (url = '/', options = {}) => {
  jest.useFakeTimers();
  resetStores();
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((type, listener) => {
      const entry = { type, listener };
      appStateListeners.add(entry);
      return { remove: () => appStateListeners.delete(entry) };
    });

  const services = options.services ?? createFakeServices(options);
  return mountApp(url, services, options.onCommit);
};
