import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { LocationFix } from '@/types/location';

import { createPersistOptions } from './persist-options';

interface LastFixState {
  lastFix: LocationFix | null;
}

export const useLastFixStore = create<LastFixState>()(
  persist(
    (): LastFixState => ({ lastFix: null }),
    createPersistOptions('moonvane.lastFix'),
  ),
);
