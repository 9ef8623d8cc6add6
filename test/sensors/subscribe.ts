import { setImmediate } from 'node:timers/promises';

import { deviceOrientationSource } from '@/services/orientation.service';
import type { OrientationListener } from '@/services/types';

type TestSubscription = jest.Mocked<OrientationListener> & {
  unsubscribe(): void;
};

export const flushPromises = (): Promise<void> => setImmediate();

/** Returns while the availability checks are still pending. */
export const subscribe = (): TestSubscription => {
  const listener = {
    onSample: jest.fn(),
    onAccuracyChange: jest.fn(),
    onUnavailable: jest.fn(),
  };
  return {
    ...listener,
    unsubscribe: deviceOrientationSource.subscribe(listener),
  };
};

export const subscribeAndStart = async (): Promise<TestSubscription> => {
  const subscription = subscribe();
  await flushPromises();
  return subscription;
};
