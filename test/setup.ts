// renderRouter replaces Reanimated with this mock; the actual module keeps animated styles testable.
jest.mock('react-native-reanimated/mock', () =>
  jest.requireActual('react-native-reanimated'),
);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
