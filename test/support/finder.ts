import { fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { advanceTime, renderApp } from './render-app';

/** The moon from Greenwich at DEFAULT_TIME. */
export const MOON_POSE = { headingDeg: 136, pitchDeg: 55 };

/** The instruments are hidden from screen readers, which get the readout. */
export const getInstrument = (testId) =>
  screen.getByTestId(testId, { includeHiddenElements: true });

export const getRotationDeg = (testId) =>
  parseFloat(getAnimatedStyle(getInstrument(testId)).transform[0].rotate);

export const getBackdropOpacity = () =>
  getAnimatedStyle(getInstrument('target-backdrop')).opacity;

/** Advances in short steps, so that React commits and animations start between them. */
export const advanceFrames = async (durationMs, stepMs = 100) => {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
    await advanceTime(stepMs);
  }
};

/** Opens the Finder, lays out its instruments and lets the first samples arrive. */
export const renderFinder = async (options = {}) => {
  const app = await renderApp('/', options);
  fireEvent(getInstrument('instruments'), 'layout', {
    nativeEvent: { layout: { width: 350, height: 342 } },
  });
  await advanceFrames(300);
  return app;
};

/** Moves the phone and waits until the filter has settled. */
export const movePhone = async (services, pose) => {
  services.orientationSource.update(pose);
  await advanceFrames(1500);
};
