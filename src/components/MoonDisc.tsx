import largePhotograph from '@assets/images/moon-large.png';
import smallPhotograph from '@assets/images/moon-small.png';
import { memo, type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, Image, Mask, Path } from 'react-native-svg';

import {
  buildLitPath,
  buildMaskLayers,
  DISC_RADIUS,
  DISC_VIEW_BOX,
  type DiscAppearance,
  EARTHSHINE_OPACITY,
  formatDiscRotation,
} from '@/helpers/disc-geometry';
import { colors } from '@/theme';

import { Glow } from './Glow';

/** The small photograph is 192 px wide, which is sharp up to this size at 3x. */
const MAX_SMALL_SIZE = 64;

const DISC_BOUNDS = {
  x: -DISC_RADIUS,
  y: -DISC_RADIUS,
  width: 2 * DISC_RADIUS,
  height: 2 * DISC_RADIUS,
};

interface DiscDrawingProps extends DiscAppearance {
  size: number;
}

const DiscDrawing = memo(function DiscDrawing({
  size,
  illuminationPct,
  brightLimbAngleDeg,
  northPoleAngleDeg,
}: DiscDrawingProps): ReactElement {
  const maskId = useId();
  const isSmall = size <= MAX_SMALL_SIZE;
  const layers = buildMaskLayers(illuminationPct, isSmall ? 4 : 20);
  const photograph = (
    <G transform={formatDiscRotation(northPoleAngleDeg)}>
      <Image
        href={isSmall ? smallPhotograph : largePhotograph}
        {...DISC_BOUNDS}
      />
    </G>
  );

  return (
    <Svg width={size} height={size} viewBox={DISC_VIEW_BOX}>
      <Defs>
        <Mask id={maskId} maskUnits="userSpaceOnUse" {...DISC_BOUNDS}>
          <G transform={formatDiscRotation(brightLimbAngleDeg)}>
            {layers.map(({ terminatorRatio, opacity }, index) => (
              <Path
                key={index}
                d={buildLitPath(terminatorRatio)}
                fill="white"
                fillOpacity={opacity}
              />
            ))}
          </G>
        </Mask>
      </Defs>
      <Circle r={DISC_RADIUS} fill={colors.background} />
      <G opacity={EARTHSHINE_OPACITY}>{photograph}</G>
      <G mask={`url(#${maskId})`}>{photograph}</G>
    </Svg>
  );
});

interface MoonDiscProps {
  size: number;
  appearance: DiscAppearance;
  hasGlow?: boolean;
}

/** Decorative. Values are rounded below the visible threshold, so a running clock rarely redraws the SVG. */
export const MoonDisc = ({
  size,
  appearance,
  hasGlow = false,
}: MoonDiscProps): ReactElement => (
  <View style={{ width: size, height: size }} aria-hidden>
    {hasGlow && (
      <Glow
        size={size * 1.8}
        color="primary"
        opacity={0.1 + appearance.illuminationPct / 400}
      />
    )}
    <View>
      <DiscDrawing
        size={size}
        illuminationPct={Math.round(appearance.illuminationPct * 10) / 10}
        brightLimbAngleDeg={Math.round(appearance.brightLimbAngleDeg)}
        northPoleAngleDeg={Math.round(appearance.northPoleAngleDeg)}
      />
    </View>
  </View>
);
