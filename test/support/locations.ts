import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { advanceTime } from './render-app';

/** Sets the whole text of each field, as a paste does. The keys are the fields' labels. */
export const fillForm = async (fields) => {
  for (const [label, text] of Object.entries(fields)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await advanceTime(0);
  }
};

export const getLocationRow = (name) =>
  screen.getByRole('button', { name: new RegExp(`^${name},`) });

export const deleteWithScreenReader = async (name) => {
  fireEvent(getLocationRow(name), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await advanceTime(0);
};

export const pressOption = async (name) => {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime(0);
};

/** Dispatches the action that Android's back button dispatches. */
export const goBack = () => act(async () => router.back());

const getSegmentedControl = (label) =>
  screen.UNSAFE_getAllByProps({ accessibilityLabel: label })[0];

/** The control is a native view on iOS, and a row of buttons on Android. */
export const selectSegment = async (label, segment) => {
  const control = getSegmentedControl(label);
  const index = control.props.values.indexOf(segment);
  if (Platform.OS === 'android') {
    fireEvent.press(screen.getByLabelText(control.props.testIDS[index]));
  } else {
    fireEvent(screen.getByLabelText(label), 'change', {
      nativeEvent: { selectedSegmentIndex: index, value: segment },
    });
  }
  await advanceTime(0);
};

export const getSelectedSegment = (label) => {
  const { values, selectedIndex } = getSegmentedControl(label).props;
  return values[selectedIndex];
};
