// renderRouter replaces Reanimated with this mock; the actual module keeps animated styles testable.
jest.mock('react-native-reanimated/mock', () =>
  jest.requireActual('react-native-reanimated'),
);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// The preset's mock of randomUUID returns undefined.
jest.mock('expo-crypto', () => ({
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));

// FlashList renders no rows until it has measured itself, and Jest has no layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureList = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: measureList,
    measureFirstChildLayout: measureList,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
  };
});
