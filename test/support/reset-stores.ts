import { readdirSync } from 'node:fs';
import path from 'node:path';

import { createPersistOptions } from '@/stores/persist-options';

const STORE_DIRECTORY = path.resolve('src/stores');

const stores = readdirSync(STORE_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.store.ts'))
  .flatMap((fileName) =>
    Object.values(jest.requireActual(path.join(STORE_DIRECTORY, fileName))),
  )
  .filter((exported) => exported.getInitialState);

/** Returns every store to the state of a new process, with no storage connected. */
export const resetStores = () => {
  for (const store of stores) {
    store.persist?.setOptions({ storage: createPersistOptions('').storage });
    store.setState(store.getInitialState(), true);
  }
};
