import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from './persist-options';

interface FirstLaunchState {
  hasCompletedFirstLaunch: boolean;
}

export const useFirstLaunchStore = create<FirstLaunchState>()(
  persist(
    (): FirstLaunchState => ({ hasCompletedFirstLaunch: false }),
    createPersistOptions('moonvane.firstLaunch'),
  ),
);
