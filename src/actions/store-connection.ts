import type { Mutate, StoreApi } from 'zustand';

import { parseEnvelope, type StateParser } from '@/helpers/stored-formats';
import { SECOND_MS } from '@/helpers/time';
import { raceWithTimeout } from '@/helpers/timeout';
import type { KeyValueStorage } from '@/services/types';
import { STORAGE_FORMAT_VERSION } from '@/stores/persist-options';
import type { StorageFault, StoreConnection } from '@/stores/storage.store';

export const STORAGE_TIMEOUT_MS = 10 * SECOND_MS;

export interface ConnectionOptions<State> {
  store: Mutate<StoreApi<State>, [['zustand/persist', State]]>;
  storage: KeyValueStorage;
  parseState: StateParser<State>;
  /** Combines the stored state with changes made before it could be read. The default merges by field. */
  mergeState?: (stored: Partial<State>, current: State) => State;
  /** Called after each synchronization, with null on success. */
  onResult: (fault: StorageFault | null) => void;
  /** Called when the stored value is partly or wholly invalid. */
  onInvalidData: () => void;
}

/** Retries operation once. Rejects when the retry fails or STORAGE_TIMEOUT_MS has elapsed. */
const runWithRetry = async <Value>(
  operation: () => Promise<Value>,
): Promise<Value> => {
  const result = await raceWithTimeout(
    operation()
      .catch(operation)
      .then((value) => ({ value })),
    STORAGE_TIMEOUT_MS,
  );
  if (!result) throw new Error(`Storage exceeded ${STORAGE_TIMEOUT_MS} ms.`);
  return result.value;
};

/** Writes json under the first free backup key, so that earlier backups are kept. */
const writeBackup = async (
  storage: KeyValueStorage,
  key: string,
  json: string,
): Promise<void> => {
  for (let index = 1; ; index++) {
    const backupKey = `${key}.backup.${index}`;
    const existingJson = await runWithRetry(() => storage.getItem(backupKey));
    if (existingJson === json) return;
    if (existingJson === null) {
      return runWithRetry(() => storage.setItem(backupKey, json));
    }
  }
};

const pickChangedFields = <State extends object>(
  initial: State,
  current: State,
): Partial<State> => {
  const changes: Partial<State> = {};
  for (const field in current) {
    if (current[field] !== initial[field]) changes[field] = current[field];
  }
  return changes;
};

/**
 * Makes store write each change to storage. Its key is never written until
 * the stored value has been read and, if invalid, copied to a backup key.
 */
export const connectStore = <State extends object>({
  store,
  storage,
  parseState,
  mergeState,
  onResult,
  onInvalidData,
}: ConnectionOptions<State>): StoreConnection => {
  const key = store.persist.getOptions().name!;
  const initialState = store.getState();
  let status: 'unread' | 'loaded' | 'newerFormat' = 'unread';
  let jsonToBackUp: string | null = null;
  let hasUnsavedChanges = false;
  let queue = Promise.resolve();

  const readState = async (): Promise<Partial<State>> => {
    const json = await runWithRetry(() => storage.getItem(key));
    status = 'loaded';
    if (json === null) return {};

    const envelope = parseEnvelope(json);
    const { state, isComplete } = parseState(envelope?.state);
    if (envelope && envelope.version > STORAGE_FORMAT_VERSION) {
      status = 'newerFormat';
    } else if (!isComplete) {
      jsonToBackUp = json;
      hasUnsavedChanges = true;
      onInvalidData();
    }
    return state;
  };

  const writeState = async (): Promise<void> => {
    if (jsonToBackUp !== null) await writeBackup(storage, key, jsonToBackUp);
    jsonToBackUp = null;
    hasUnsavedChanges = false;
    const json = JSON.stringify({
      state: store.getState(),
      version: STORAGE_FORMAT_VERSION,
    });
    await runWithRetry(() => storage.setItem(key, json));
  };

  const runOutstandingSteps = async (): Promise<StorageFault | null> => {
    // rehydrate resolves even when readState rejects.
    if (status === 'unread') await store.persist.rehydrate();
    if (status === 'unread') return 'readFailed';
    if (status === 'newerFormat') return 'newerFormat';
    try {
      if (hasUnsavedChanges) await writeState();
      return null;
    } catch {
      hasUnsavedChanges = true;
      return 'writeFailed';
    }
  };

  // The queue keeps the retry of an older write from overtaking a newer write.
  const synchronize = (): Promise<void> => {
    queue = queue.then(runOutstandingSteps).then(onResult);
    return queue;
  };

  const mergeByField = (stored: Partial<State>, current: State): State => ({
    ...current,
    ...stored,
    ...pickChangedFields(initialState, current),
  });

  store.persist.setOptions({
    merge: (stored, current) =>
      (mergeState ?? mergeByField)(stored as Partial<State>, current),
    storage: {
      getItem: async () => ({ state: (await readState()) as State }),
      setItem: () => {
        hasUnsavedChanges = true;
        void synchronize();
      },
      removeItem: () => storage.removeItem(key),
    },
  });

  return { synchronize, isLoaded: () => status === 'loaded' };
};
