import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Screen } from '@/components/Screen';

export const Locations = (): ReactElement => (
  <Screen>
    <AppText variant="title">Locations</AppText>
  </Screen>
);
