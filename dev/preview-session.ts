import { createStorageItems } from '@test/fakes/fake-storage';

import type { KeyValueStorage } from '@/services/types';

import { hasPreviewParameters, parsePreviewQuery } from './preview-query';
import type { Scenario } from './scenarios/types';

const QUERY_KEY = 'preview.query';

const browserStorage: KeyValueStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};

const isReload = (): boolean =>
  performance
    .getEntriesByType('navigation')
    .some((entry) => (entry as PerformanceNavigationTiming).type === 'reload');

/**
 * A URL with preview parameters starts a new installation. A reload, or a URL
 * without them, restarts the app on the browser tab's existing storage.
 */
export const openPreviewSession = (): {
  scenario: Scenario;
  storage: KeyValueStorage;
} => {
  const previousQuery = sessionStorage.getItem(QUERY_KEY);
  const isRestart = isReload() || !hasPreviewParameters(location.search);
  if (previousQuery !== null && isRestart) {
    return {
      scenario: parsePreviewQuery(previousQuery),
      storage: browserStorage,
    };
  }

  const scenario = parsePreviewQuery(location.search);
  const items = createStorageItems(scenario.options.stored ?? {});
  sessionStorage.clear();
  sessionStorage.setItem(QUERY_KEY, location.search);
  for (const [key, value] of Object.entries(items)) {
    sessionStorage.setItem(key, value);
  }
  return { scenario, storage: browserStorage };
};
