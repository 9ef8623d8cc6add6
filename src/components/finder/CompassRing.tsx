import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { computeAxisTolerances } from '@/finder/aim';
import type { FinderSky } from '@/hooks/use-finder-sky';
import { useFinderStore } from '@/stores/finder.store';

import { Glow } from '../Glow';
import { Icon } from '../Icon';
import { DialFace } from './DialFace';
import { MoonPointer } from './MoonPointer';
import { ToleranceWedge } from './ToleranceWedge';

const MAX_WEDGE_HALF_ANGLE_DEG = 180;

interface CompassRingProps {
  size: number;
  sky: FinderSky;
  headingDeg: SharedValue<number>;
}

export const CompassRing = ({
  size,
  sky,
  headingDeg,
}: CompassRingProps): ReactElement => {
  const isOnTarget = useFinderStore((state) => state.isOnTarget);
  const hasReading = useFinderStore((state) => state.reading !== null);
  const dialStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-headingDeg.get()}deg` }],
  }));
  const wedgeHalfAngleDeg = Math.min(
    MAX_WEDGE_HALF_ANGLE_DEG,
    Math.round(computeAxisTolerances(sky.target).azimuthDeg),
  );

  return (
    <View style={{ width: size, height: size }}>
      <Animated.View testID="compass-dial" style={dialStyle}>
        <DialFace size={size} path={sky.path} isOnTarget={isOnTarget} />
      </Animated.View>
      <View className="absolute inset-0">
        <ToleranceWedge size={size} halfAngleDeg={wedgeHalfAngleDeg} />
      </View>
      <Glow
        size={size * 0.62}
        color="accent"
        opacity={isOnTarget ? 0.4 : 0.16}
      />
      {hasReading && (
        <MoonPointer dialSize={size} moon={sky.moon} headingDeg={headingDeg} />
      )}
      <View className="absolute inset-x-0 -top-[25px] items-center">
        <Icon
          name="menu-down"
          size={34}
          color={isOnTarget ? 'accent' : 'primary'}
        />
      </View>
    </View>
  );
};
