import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import {
  DIAL_RADIUS,
  DIAL_VIEW_BOX,
  getDialPoint,
  MARKER_SIZE,
  PATH_RADIUS,
} from '@/finder/dial-geometry';
import type { FinderSky } from '@/hooks/use-finder-sky';
import { colors } from '@/theme';

import { DialFace } from './DialFace';
import { MoonMarker } from './MoonMarker';

interface BearingChartProps {
  size: number;
  sky: FinderSky;
}

/** A north-up dial. It has a needle, since the green arrow would suggest that it follows the phone. */
export const BearingChart = ({
  size,
  sky,
}: BearingChartProps): ReactElement => {
  const scale = size / (2 * DIAL_RADIUS);
  const { x, y } = getDialPoint(Math.round(sky.moon.azimuthDeg), PATH_RADIUS);
  return (
    <View className="items-center justify-center self-center" aria-hidden>
      <DialFace size={size} path={sky.path} hasUprightLabels />
      <View className="absolute inset-0">
        <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX}>
          <Line x2={x} y2={y} stroke={colors.accent} strokeWidth={3} />
          <Circle r={6} fill={colors.accent} />
        </Svg>
      </View>
      <View
        className="absolute"
        style={{
          transform: [{ translateX: x * scale }, { translateY: y * scale }],
        }}
      >
        <MoonMarker size={Math.round(MARKER_SIZE * scale)} moon={sky.moon} />
      </View>
    </View>
  );
};
