import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface NavigationHeaderProps {
  title: string;
  /** The control that leaves the screen. */
  children: ReactNode;
}

export const NavigationHeader = ({
  title,
  children,
}: NavigationHeaderProps): ReactElement => (
  <View className="flex-row items-center px-gutter py-2">
    <View className="flex-1 items-start">{children}</View>
    <AppText variant="heading" role="heading" maxFontSizeMultiplier={1.3}>
      {title}
    </AppText>
    <View className="flex-1" />
  </View>
);
