import { create } from 'zustand';

export type StorageFault = 'readFailed' | 'writeFailed' | 'newerFormat';

export type StoredItemName =
  'settings' | 'locations' | 'lastFix' | 'firstLaunch';

/** The link between one persistent store and its storage key. */
export interface StoreConnection {
  /** Performs the read, backup and write that are outstanding. Never rejects. */
  synchronize(): Promise<void>;
  /** True once the store holds everything readable that was stored. */
  isLoaded(): boolean;
}

interface StorageState {
  /** Null until loadStoredState first runs in this process. */
  connections: Record<StoredItemName, StoreConnection> | null;
  /** The outcome of each item's latest synchronization. */
  faults: Partial<Record<StoredItemName, StorageFault | null>>;
}

export const useStorageStore = create<StorageState>(() => ({
  connections: null,
  faults: {},
}));
