import { useViewStore } from '@/stores/view.store';
import type { LocationSelection } from '@/types/location';

export const pickLocation = (selection: LocationSelection | null): void => {
  useViewStore.setState({ pickedLocation: selection });
};

export const setPreviewTime = (timeMs: number | null): void => {
  useViewStore.setState({ previewTimeMs: timeMs });
};

/** Returns every screen to the default location and the current time. */
export const resetView = (): void => {
  useViewStore.setState(useViewStore.getInitialState());
};
