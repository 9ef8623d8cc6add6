import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

const FADE_DURATION_MS = 350;

interface FadeLayerProps {
  opacity: number;
  testID?: string;
  children: ReactNode;
}

/** Fills its parent and animates changes of opacity. */
export const FadeLayer = ({
  opacity,
  testID,
  children,
}: FadeLayerProps): ReactElement => {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: withTiming(opacity, { duration: FADE_DURATION_MS }),
  }));
  return (
    <Animated.View
      testID={testID}
      style={[StyleSheet.absoluteFill, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
};
