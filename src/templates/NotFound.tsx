import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { MessageScreen } from '@/components/MessageScreen';

export const NotFound = (): ReactElement => (
  <MessageScreen
    title="Nothing at this link"
    message="It doesn’t lead to a screen in Moonvane. It may be mistyped or incomplete."
  >
    <Button
      label="Open Finder"
      icon="compass-outline"
      onPress={() => router.dismissTo('/')}
    />
  </MessageScreen>
);
