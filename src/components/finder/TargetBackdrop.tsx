import { memo, type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useFinderStore } from '@/stores/finder.store';
import { colors } from '@/theme';

const FADE = { duration: 140 };

const GreenGradient = memo(function GreenGradient(): ReactElement {
  const gradientId = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="none"
    >
      <Defs>
        <RadialGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          cx={50}
          cy={54}
          r={78}
        >
          <Stop offset={0} stopColor={colors['target-center']} />
          <Stop offset={1} stopColor={colors['target-edge']} />
        </RadialGradient>
      </Defs>
      <Rect width={100} height={100} fill={`url(#${gradientId})`} />
    </Svg>
  );
});

/** Turns the whole screen green while the phone is on target. */
export const TargetBackdrop = (): ReactElement => {
  const isOnTarget = useFinderStore((state) => state.isOnTarget);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOnTarget ? 1 : 0, FADE),
  }));
  return (
    <Animated.View
      testID="target-backdrop"
      style={[StyleSheet.absoluteFill, fadeStyle]}
    >
      <GreenGradient />
    </Animated.View>
  );
};
