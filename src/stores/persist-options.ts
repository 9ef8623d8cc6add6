import type { PersistOptions } from 'zustand/middleware';

export const STORAGE_FORMAT_VERSION = 1;

/** The store neither reads nor writes until loadStoredState connects the storage service. */
export const createPersistOptions = <State>(
  key: string,
): PersistOptions<State> => ({
  name: key,
  version: STORAGE_FORMAT_VERSION,
  skipHydration: true,
  storage: { getItem: () => null, setItem: () => {}, removeItem: () => {} },
});
