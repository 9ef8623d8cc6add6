import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { buildTickPath, DIAL_VIEW_BOX } from '@/finder/dial-geometry';
import { colors } from '@/theme';

import { Arrow } from '../Arrow';
import { MoonDisc } from '../MoonDisc';

const CRESCENT = {
  illuminationPct: 36,
  brightLimbAngleDeg: 242,
  northPoleAngleDeg: 332,
};

const MINOR_TICKS = buildTickPath(5, 130, 136);
const MAJOR_TICKS = buildTickPath(30, 123, 136);

interface WelcomeEmblemProps {
  size: number;
}

/** The moon inside a compass ring, with the green arrow on the rim. */
export const WelcomeEmblem = ({ size }: WelcomeEmblemProps): ReactElement => (
  <View
    aria-hidden
    className="items-center justify-center"
    style={{ width: size, height: size }}
  >
    <MoonDisc size={Math.round(size * 0.68)} appearance={CRESCENT} hasGlow />
    <View className="absolute inset-0">
      <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX}>
        <Path d={MINOR_TICKS} stroke={colors.muted} strokeLinecap="round" />
        <Path
          d={MAJOR_TICKS}
          stroke={colors.secondary}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
    <View
      className="absolute"
      style={{ transform: [{ rotate: '45deg' }, { translateY: -size * 0.48 }] }}
    >
      <Arrow size={Math.round(size * 0.17)} />
    </View>
  </View>
);
