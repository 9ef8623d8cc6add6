import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Settings } from '@/types/settings';

import { createPersistOptions } from './persist-options';

export const useSettingsStore = create<Settings>()(
  persist(
    (): Settings => ({
      locationSource: 'gps',
      defaultLocationId: null,
      targetToleranceDeg: 5,
      clock24h: true,
      distanceUnit: 'km',
    }),
    createPersistOptions('moonvane.settings'),
  ),
);
