import largePhotograph from '@assets/images/moon-large.png';
import smallPhotograph from '@assets/images/moon-small.png';
import { memo, type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, Image, Mask, Path } from 'react-native-svg';

import { normalizeDeg } from '@/helpers/angles';
import {
  buildLitPath,
  buildMaskLayers,
  DISC_RADIUS,
  DISC_VIEW_BOX,
  type DiscAppearance,
  EARTHSHINE_OPACITY,
  formatDiscRotation,
  roundIllumination,
} from '@/helpers/disc-geometry';
import { colors } from '@/theme';

import { Glow } from './Glow';

/** The small photograph is 192 px wide, which is sharp up to this size at 3x. */
const MAX_SMALL_SIZE = 64;

/** As a fraction of the diameter, reached at new moon. */
const MAX_GLOW_OFFSET = 0.17;

const DISC_BOUNDS = {
  x: -DISC_RADIUS,
  y: -DISC_RADIUS,
  width: 2 * DISC_RADIUS,
  height: 2 * DISC_RADIUS,
};

interface DiscDrawingProps {
  size: number;
  illuminationPct: number;
  /** Counterclockwise from the bright limb. */
  relativePoleAngleDeg: number;
  hasGlow: boolean;
}

/** Draws the disc with its bright limb at the top. */
const DiscDrawing = memo(function DiscDrawing({
  size,
  illuminationPct,
  relativePoleAngleDeg,
  hasGlow,
}: DiscDrawingProps): ReactElement {
  const maskId = useId();
  const isSmall = size <= MAX_SMALL_SIZE;
  const litFraction = illuminationPct / 100;
  const layers = buildMaskLayers(illuminationPct, isSmall ? 8 : 32);
  const photograph = (
    <G transform={formatDiscRotation(relativePoleAngleDeg)}>
      <Image
        href={isSmall ? smallPhotograph : largePhotograph}
        {...DISC_BOUNDS}
      />
    </G>
  );

  return (
    <>
      {hasGlow && (
        // The glow centers on the lit region; around the dark limb it would look like an eclipse.
        <View
          className="absolute size-full"
          style={{ top: -size * MAX_GLOW_OFFSET * (1 - litFraction) }}
        >
          <Glow
            size={size * (1.2 + 0.55 * litFraction)}
            color="primary"
            opacity={0.27 * litFraction ** 0.3}
          />
        </View>
      )}
      <View>
        <Svg width={size} height={size} viewBox={DISC_VIEW_BOX}>
          <Defs>
            <Mask id={maskId} maskUnits="userSpaceOnUse" {...DISC_BOUNDS}>
              {layers.map(({ terminatorRatio, opacity }, index) => (
                <Path
                  key={index}
                  d={buildLitPath(terminatorRatio)}
                  fill="white"
                  fillOpacity={opacity}
                />
              ))}
            </Mask>
          </Defs>
          <Circle r={DISC_RADIUS} fill={colors.background} />
          <G opacity={EARTHSHINE_OPACITY}>{photograph}</G>
          <G mask={`url(#${maskId})`}>
            {photograph}
            {/* The photograph's limb is too dark for a thin crescent to show. */}
            <Circle
              r={DISC_RADIUS}
              fill={colors.primary}
              fillOpacity={0.8 * (1 - litFraction) ** 12}
            />
          </G>
        </Svg>
      </View>
    </>
  );
});

interface MoonDiscProps {
  size: number;
  appearance: DiscAppearance;
  hasGlow?: boolean;
}

/**
 * Decorative. The disc's turn through the night is a view transform and its phase is
 * rounded below the visible threshold, so a running clock or a drag rarely redraws the SVG.
 */
export const MoonDisc = ({
  size,
  appearance: { illuminationPct, brightLimbAngleDeg, northPoleAngleDeg },
  hasGlow = false,
}: MoonDiscProps): ReactElement => (
  <View
    testID="moon-disc"
    className="pointer-events-none"
    style={{
      width: size,
      height: size,
      transform: [{ rotate: `${(-brightLimbAngleDeg).toFixed(1)}deg` }],
    }}
    aria-hidden
  >
    <DiscDrawing
      size={size}
      illuminationPct={roundIllumination(illuminationPct)}
      relativePoleAngleDeg={Math.round(
        normalizeDeg(northPoleAngleDeg - brightLimbAngleDeg),
      )}
      hasGlow={hasGlow}
    />
  </View>
);
