import { memo, type ReactElement, useId } from 'react';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import {
  buildArcPath,
  DIAL_RADIUS,
  DIAL_VIEW_BOX,
} from '@/finder/dial-geometry';
import { colors } from '@/theme';

interface ToleranceWedgeProps {
  size: number;
  halfAngleDeg: number;
}

export const ToleranceWedge = memo(function ToleranceWedge({
  size,
  halfAngleDeg,
}: ToleranceWedgeProps): ReactElement {
  const gradientId = useId();
  const radius = DIAL_RADIUS - 2;
  return (
    <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX}>
      <Defs>
        <RadialGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          cx={0}
          cy={0}
          r={radius}
        >
          <Stop offset={0.15} stopColor={colors.accent} stopOpacity={0} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0.26} />
        </RadialGradient>
      </Defs>
      <Path
        d={`${buildArcPath(-halfAngleDeg, 2 * halfAngleDeg, radius)}L0 0Z`}
        fill={`url(#${gradientId})`}
      />
    </Svg>
  );
});
