import '../global.css';

import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { ServicesContext } from '@/hooks/use-services';
import type { Services } from '@/services/types';

const routeContext = require.context('../app');

/** Returns the whole app, running on the given services. */
export const createRootComponent = (services: Services): ComponentType => {
  const Root = (): ReactElement => (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
  return Root;
};
