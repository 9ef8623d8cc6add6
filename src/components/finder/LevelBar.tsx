import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import type { FinderSky } from '@/hooks/use-finder-sky';
import { useFinderStore } from '@/stores/finder.store';

import { AppText } from '../AppText';
import { MoonMarker } from './MoonMarker';

export const LEVEL_BAR_WIDTH = 38;
const TRACK_WIDTH = 26;
const MARKER_SIZE = 24;
const TICK_ALTITUDES_DEG = [-75, -60, -45, -30, -15, 15, 30, 45, 60, 75];

interface LevelTicksProps {
  pointsPerDeg: number;
}

const LevelTicks = memo(function LevelTicks({ pointsPerDeg }: LevelTicksProps) {
  return TICK_ALTITUDES_DEG.map((altitudeDeg) => (
    <View
      key={altitudeDeg}
      className={`absolute h-px bg-white/30 ${altitudeDeg % 30 === 0 ? 'w-3' : 'w-1.5'}`}
      style={{ transform: [{ translateY: -altitudeDeg * pointsPerDeg }] }}
    />
  ));
});

interface LevelBarProps {
  height: number;
  sky: FinderSky;
  pitchDeg: SharedValue<number>;
}

/** Shows the moon's altitude as a disc and the phone's pitch as a line, from −90° to 90°. */
export const LevelBar = ({
  height,
  sky: { moon },
  pitchDeg,
}: LevelBarProps): ReactElement => {
  const isOnTarget = useFinderStore((state) => state.isOnTarget);
  const isAligned = useFinderStore((state) => state.reading?.isAltitudeAligned);
  const pointsPerDeg = (height - TRACK_WIDTH) / 180;
  const pitchStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -pitchDeg.get() * pointsPerDeg }],
  }));
  const labelProps = {
    variant: 'chip',
    color: isOnTarget ? 'target-text' : 'secondary',
    maxFontSizeMultiplier: 1,
  } as const;

  return (
    <View
      className="items-center justify-center"
      style={{ width: LEVEL_BAR_WIDTH, height }}
    >
      <AppText {...labelProps} className="absolute -top-5">
        90°
      </AppText>
      <View
        className={`h-full justify-end overflow-hidden rounded-full border ${isOnTarget ? 'border-accent bg-target-edge/30' : 'border-border bg-surface'}`}
        style={{ width: TRACK_WIDTH }}
      >
        <View className="h-1/2 border-t border-white/60 bg-black/30" />
      </View>
      <AppText {...labelProps} className="absolute -bottom-5">
        −90°
      </AppText>
      <LevelTicks pointsPerDeg={pointsPerDeg} />
      <Animated.View
        testID="level-pitch"
        style={[{ position: 'absolute' }, pitchStyle]}
      >
        <View
          className={`h-[3px] rounded-full ${isAligned ? 'bg-accent' : 'bg-primary'}`}
          style={{ width: LEVEL_BAR_WIDTH + 2 }}
        />
      </Animated.View>
      <View
        testID="level-moon"
        className="absolute"
        style={{
          transform: [{ translateY: -moon.altitudeDeg * pointsPerDeg }],
        }}
      >
        <MoonMarker size={MARKER_SIZE} moon={moon} />
      </View>
    </View>
  );
};
