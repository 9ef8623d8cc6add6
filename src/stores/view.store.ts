import { create } from 'zustand';

import type { LocationSelection } from '@/types/location';

/** Temporary overrides of what the screens show. They are not stored and never reach the widgets. */
interface ViewState {
  /** Null selects the default source. */
  pickedLocation: LocationSelection | null;
  /** Null selects the current time. Only Moon and Sun read it. */
  previewTimeMs: number | null;
}

export const useViewStore = create<ViewState>(() => ({
  pickedLocation: null,
  previewTimeMs: null,
}));
