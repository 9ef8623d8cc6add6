import { create } from 'zustand';

interface FinderState {
  isOnTarget: boolean;
}

export const useFinderStore = create<FinderState>(() => ({
  isOnTarget: false,
}));
