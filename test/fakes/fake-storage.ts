import type { KeyValueStorage } from '@/services/types';
import type { LocationFix, SavedLocation } from '@/types/location';
import type { Settings } from '@/types/settings';

export interface StoredState {
  settings?: Partial<Settings>;
  savedLocations?: SavedLocation[];
  lastFix?: LocationFix;
  hasCompletedFirstLaunch?: boolean;
}

const DEFAULT_SETTINGS: Settings = {
  locationSource: 'gps',
  defaultLocationId: null,
  targetToleranceDeg: 5,
  clock24h: true,
  distanceUnit: 'km',
};

const serialize = (state: object): string =>
  JSON.stringify({ state, version: 1 });

/** Returns the storage items of an installation in the given state, at format version 1. */
export const createStorageItems = ({
  settings,
  savedLocations,
  lastFix,
  hasCompletedFirstLaunch = true,
}: StoredState): Record<string, string> => ({
  ...(settings && {
    'moonvane.settings': serialize({ ...DEFAULT_SETTINGS, ...settings }),
  }),
  ...(savedLocations && {
    'moonvane.locations': serialize({ savedLocations }),
  }),
  ...(lastFix && { 'moonvane.lastFix': serialize({ lastFix }) }),
  ...(hasCompletedFirstLaunch && {
    'moonvane.firstLaunch': serialize({ hasCompletedFirstLaunch }),
  }),
});

type Operation = 'read' | 'write';

interface Fault {
  operation: Operation;
  keyPattern: RegExp;
  remainingCount: number;
}

export class FakeStorage implements KeyValueStorage {
  items: Record<string, string>;
  /** The key of each setItem call, failed ones included. */
  attemptedWriteKeys: string[] = [];
  private faults: Fault[] = [];

  constructor(items: Record<string, string> = {}) {
    this.items = { ...items };
  }

  /** Rejects the next failureCount calls of operation whose key matches keyPattern. */
  addFault(
    operation: Operation,
    keyPattern = /./,
    failureCount = Infinity,
  ): void {
    this.faults.push({ operation, keyPattern, remainingCount: failureCount });
  }

  clearFaults(): void {
    this.faults = [];
  }

  async getItem(key: string): Promise<string | null> {
    this.throwOnFault('read', key);
    return this.items[key] ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.attemptedWriteKeys.push(key);
    this.throwOnFault('write', key);
    this.items[key] = value;
  }

  async removeItem(key: string): Promise<void> {
    delete this.items[key];
  }

  private throwOnFault(operation: Operation, key: string): void {
    const fault = this.faults.find(
      (candidate) =>
        candidate.operation === operation &&
        candidate.keyPattern.test(key) &&
        candidate.remainingCount > 0,
    );
    if (!fault) return;
    fault.remainingCount -= 1;
    throw new Error(`Simulated ${operation} failure for key "${key}".`);
  }
}
