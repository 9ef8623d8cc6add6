import { createSavedLocationOptions } from '@test/fakes/sky-locations';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { advanceTime, renderApp } from './render-app';

const CHART_WIDTH = 240;

/** Opens url for a saved location, with the clock at localTime in its zone. */
export const renderAtLocation = (url, location, localTime, settings) =>
  renderApp(url, createSavedLocationOptions(location, localTime, settings));

/** Returns what follows "name: " in the accessibility label of a row, tile or field. */
export const getLabeledValue = (name) => {
  const { props } = screen.getByLabelText(new RegExp(`^${name}: `));
  return (props['aria-label'] ?? props.accessibilityLabel).slice(
    name.length + 2,
  );
};

export const getChart = () => screen.getByRole('adjustable');

export const layOutChart = async () => {
  fireEvent(getChart(), 'layout', {
    nativeEvent: { layout: { width: CHART_WIDTH, height: 100 } },
  });
  await advanceTime(0);
};

/** Drags through fractions of the width of body's chart, which must be laid out. */
export const dragChart = (body, fractions) =>
  act(async () => {
    fireGestureHandler(
      getByGestureTestId(`${body}-chart-drag`),
      fractions.map((fraction) => ({
        state: State.ACTIVE,
        x: fraction * CHART_WIDTH,
      })),
    );
  });
