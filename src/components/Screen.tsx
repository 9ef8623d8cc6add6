import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  children: ReactNode;
  /** Drawn behind the content and the status bar. */
  backdrop?: ReactNode;
  /** Set on screens without the tab bar, which otherwise clears the home indicator. */
  hasBottomInset?: boolean;
}

export const Screen = ({
  children,
  backdrop,
  hasBottomInset = false,
}: ScreenProps): ReactElement => {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 overflow-hidden bg-background">
      <View className="pointer-events-none absolute inset-0" aria-hidden>
        {backdrop}
      </View>
      <View
        className="flex-1"
        style={{
          paddingTop: insets.top,
          paddingBottom: hasBottomInset ? insets.bottom : 0,
        }}
      >
        {children}
      </View>
    </View>
  );
};
