import { memo, type ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { colors } from '@/theme';

const HALVES = [
  { path: 'M0 -56L31 44L0 28Z', color: colors['accent-dark'] },
  { path: 'M0 -56L-31 44L0 28Z', color: colors['accent-light'] },
];

interface ArrowProps {
  size: number;
}

/** The two-tone green arrow. It points up and turns about its center. */
export const Arrow = memo(function Arrow({ size }: ArrowProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="-60 -60 120 120">
      <G strokeWidth={4} strokeLinejoin="round">
        {HALVES.map(({ path, color }) => (
          <Path key={path} d={path} fill={color} stroke={color} />
        ))}
        {/* Covers the left half's stroke, which would otherwise shift the ridge off center. */}
        <Path d="M0 -58L2 -56.5L31 44L0 30Z" fill={colors['accent-dark']} />
      </G>
    </Svg>
  );
});
