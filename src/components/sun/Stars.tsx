import { memo, type ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

import type { SunPeriod } from '@/helpers/sun-summary';
import { colors } from '@/theme';

import { FadeLayer } from './FadeLayer';

const OPACITIES: Record<SunPeriod, number> = {
  day: 0,
  twilight: 0.35,
  night: 0.8,
};

/** Percentages of the plot, all above the horizon, and a radius in points. */
const STARS = [
  { x: 3, y: 24, radius: 0.8 },
  { x: 8, y: 5, radius: 1.2 },
  { x: 11, y: 47, radius: 0.6 },
  { x: 17, y: 29, radius: 1 },
  { x: 24, y: 11, radius: 0.6 },
  { x: 27, y: 42, radius: 0.7 },
  { x: 34, y: 3, radius: 0.9 },
  { x: 64, y: 2, radius: 0.6 },
  { x: 72, y: 17, radius: 1.2 },
  { x: 77, y: 45, radius: 0.6 },
  { x: 83, y: 6, radius: 0.7 },
  { x: 87, y: 32, radius: 1 },
  { x: 94, y: 14, radius: 0.6 },
  { x: 97, y: 49, radius: 0.8 },
];

interface StarsProps {
  period: SunPeriod;
}

/** Decorative: they appear behind the sun's curve after sunset. */
export const Stars = memo(function Stars({ period }: StarsProps): ReactElement {
  return (
    <FadeLayer opacity={OPACITIES[period]}>
      <Svg width="100%" height="100%">
        {STARS.map(({ x, y, radius }) => (
          <Circle
            key={x}
            cx={`${x}%`}
            cy={`${y}%`}
            r={radius}
            fill={colors.primary}
            fillOpacity={radius / 1.2}
          />
        ))}
      </Svg>
    </FadeLayer>
  );
});
