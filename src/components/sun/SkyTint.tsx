import { memo, type ReactElement, useId } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { SunPeriod } from '@/helpers/sun-summary';
import { type ColorName, colors } from '@/theme';

import { FadeLayer } from './FadeLayer';

const TINTS: { period: SunPeriod; color: ColorName }[] = [
  { period: 'day', color: 'sun-tint' },
  { period: 'twilight', color: 'twilight-tint' },
  { period: 'night', color: 'night-tint' },
];

interface SkyTintProps {
  period: SunPeriod;
}

export const SkyTint = memo(function SkyTint({
  period,
}: SkyTintProps): ReactElement {
  const idPrefix = useId();
  return (
    <>
      {TINTS.map(({ period: tintPeriod, color }) => (
        <FadeLayer
          key={tintPeriod}
          testID={`sky-tint-${tintPeriod}`}
          opacity={tintPeriod === period ? 1 : 0}
        >
          <Svg width="100%" height="55%">
            <Defs>
              <LinearGradient id={idPrefix + tintPeriod} x2={0} y2={1}>
                <Stop offset={0} stopColor={colors[color]} />
                <Stop offset={1} stopColor={colors.background} />
              </LinearGradient>
            </Defs>
            <Rect
              width="100%"
              height="100%"
              fill={`url(#${idPrefix}${tintPeriod})`}
            />
          </Svg>
        </FadeLayer>
      ))}
    </>
  );
});
