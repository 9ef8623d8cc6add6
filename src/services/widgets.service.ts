import { ExtensionStorage } from '@bacons/apple-targets';

import { SNAPSHOT_STORAGE_KEY } from '@/widgets/snapshot';

import type { WidgetPublisher } from './types';

/** Also in app.json and SnapshotStore.swift. */
const APP_GROUP = 'group.app.moonvane';

const sharedStorage = new ExtensionStorage(APP_GROUP);

/** The iOS publisher. Android resolves the .android file of the same name. */
export const deviceWidgetPublisher: WidgetPublisher = {
  publish: async (snapshotJson) => {
    // A value of undefined removes the key.
    sharedStorage.set(SNAPSHOT_STORAGE_KEY, snapshotJson ?? undefined);
    // ExtensionStorage reports no failure, so only a read can detect one.
    if ((sharedStorage.get(SNAPSHOT_STORAGE_KEY) ?? null) !== snapshotJson) {
      throw new Error(`${APP_GROUP} did not store ${SNAPSHOT_STORAGE_KEY}.`);
    }
    ExtensionStorage.reloadWidget();
  },
};

/** The iOS extension refreshes in its own process, so the app has no task to register. */
export const registerWidgetTask = (): void => {};
