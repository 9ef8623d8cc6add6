/** A replacement for the heading API of the expo-location module. */

type HeadingListener = (heading: { accuracy: number }) => void;

export const headingListeners = new Set<HeadingListener>();

export const getForegroundPermissionsAsync = jest.fn();
export const watchHeadingAsync = jest.fn();

export const addHeadingListener = (
  listener: HeadingListener,
): { remove(): void } => {
  headingListeners.add(listener);
  return { remove: () => headingListeners.delete(listener) };
};

export const emitAccuracyLevel = (accuracy: number): void =>
  headingListeners.forEach((listener) => listener({ accuracy }));

export const resetHeading = (): void => {
  headingListeners.clear();
  getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  watchHeadingAsync
    .mockReset()
    .mockImplementation(async (listener) => addHeadingListener(listener));
};
