import type { ComponentProps, ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** An EmptyState that fills a screen without the tab bar. */
export const MessageScreen = (
  props: ComponentProps<typeof EmptyState>,
): ReactElement => (
  <Screen hasBottomInset>
    <ScrollView contentContainerClassName="grow" alwaysBounceVertical={false}>
      <EmptyState {...props} />
    </ScrollView>
  </Screen>
);
