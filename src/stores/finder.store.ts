import { create } from 'zustand';

import type { Reading } from '@/finder/reading';

interface FinderState {
  /** Null before the first sample. */
  reading: Reading | null;
  isOnTarget: boolean;
  isCompassUnavailable: boolean;
  needsCalibration: boolean;
}

export const useFinderStore = create<FinderState>(() => ({
  reading: null,
  isOnTarget: false,
  isCompassUnavailable: false,
  needsCalibration: false,
}));
