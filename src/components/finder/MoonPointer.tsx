import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import type { MoonPosition } from '@/astronomy';
import { DIAL_RADIUS, MARKER_SIZE, PATH_RADIUS } from '@/finder/dial-geometry';

import { Arrow } from '../Arrow';
import { MoonMarker } from './MoonMarker';

/** In the units of DIAL_RADIUS. */
const ARROW_SIZE = 124;

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

interface MoonPointerProps {
  dialSize: number;
  moon: MoonPosition;
  headingDeg: SharedValue<number>;
}

/** The arrow and the moon's disc, at the moon's azimuth minus the heading. */
export const MoonPointer = ({
  dialSize,
  moon,
  headingDeg,
}: MoonPointerProps): ReactElement => {
  const scale = dialSize / (2 * DIAL_RADIUS);
  const markerOffset = -PATH_RADIUS * scale;
  const { azimuthDeg } = moon;

  const arrowStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${azimuthDeg - headingDeg.get()}deg` }],
  }));
  // The second rotation keeps the disc upright, as it appears in the sky.
  const markerStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${azimuthDeg - headingDeg.get()}deg` },
      { translateY: markerOffset },
      { rotate: `${headingDeg.get() - azimuthDeg}deg` },
    ],
  }));

  return (
    <>
      <Animated.View testID="arrow" style={[styles.layer, arrowStyle]}>
        <Arrow size={Math.round(ARROW_SIZE * scale)} />
      </Animated.View>
      <Animated.View style={[styles.layer, markerStyle]}>
        <MoonMarker size={Math.round(MARKER_SIZE * scale)} moon={moon} />
      </Animated.View>
    </>
  );
};
