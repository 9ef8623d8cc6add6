import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Screen } from '@/components/Screen';

export const Welcome = (): ReactElement => (
  <Screen>
    <AppText variant="title">Welcome</AppText>
  </Screen>
);
