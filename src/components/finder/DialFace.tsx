import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path, Text } from 'react-native-svg';

import {
  buildArcPath,
  buildTickPath,
  DIAL_RADIUS,
  DIAL_VIEW_BOX,
  getDialPoint,
  PATH_RADIUS,
} from '@/finder/dial-geometry';
import type { MoonPath } from '@/finder/moon-path';
import { formatCompassPoint } from '@/helpers/format-angle';
import { colors, fontFamilies } from '@/theme';

const LABEL_RADIUS = 109;
const LABEL_AZIMUTHS_DEG = Array.from({ length: 12 }, (_, index) => index * 30);
/** On a smaller dial the numerals would be illegible. */
const MIN_NUMERAL_DIAL_SIZE = 215;

const TICKS = [
  { path: buildTickPath(2.5, 130, 135), width: 0.8, opacity: 0.3 },
  { path: buildTickPath(10, 127, 135), width: 1, opacity: 0.55 },
  { path: buildTickPath(30, 123, 135), width: 2, opacity: 1 },
];

const PALETTES = {
  normal: {
    face: colors.bar,
    faceOpacity: 1,
    rim: colors.border,
    marks: colors.primary,
    numerals: colors.secondary,
    north: colors.error,
  },
  onTarget: {
    face: colors['target-edge'],
    faceOpacity: 0.35,
    rim: colors.accent,
    marks: colors['target-text'],
    numerals: colors['target-text'],
    north: colors['error-light'],
  },
};

interface DialLabelProps {
  azimuthDeg: number;
  palette: (typeof PALETTES)[keyof typeof PALETTES];
  isUpright: boolean;
}

const DialLabel = ({
  azimuthDeg,
  palette,
  isUpright,
}: DialLabelProps): ReactElement => {
  const { x, y } = getDialPoint(azimuthDeg, LABEL_RADIUS);
  const isCardinal = azimuthDeg % 90 === 0;
  const fontSize = isCardinal ? 18 : 11.5;
  const cardinalColor = azimuthDeg === 0 ? palette.north : palette.marks;
  return (
    <Text
      transform={`translate(${x.toFixed(2)} ${y.toFixed(2)}) rotate(${isUpright ? 0 : azimuthDeg})`}
      // Half of Inter's capital height centers the glyphs vertically.
      y={fontSize * 0.364}
      textAnchor="middle"
      fontSize={fontSize}
      fontFamily={isCardinal ? fontFamilies.semibold : fontFamilies.regular}
      fill={isCardinal ? cardinalColor : palette.numerals}
    >
      {isCardinal ? formatCompassPoint(azimuthDeg) : String(azimuthDeg)}
    </Text>
  );
};

interface DialFaceProps {
  size: number;
  path: MoonPath;
  isOnTarget?: boolean;
  /** Set on a dial that does not rotate. */
  hasUprightLabels?: boolean;
}

/** The scale and the moon's rise-to-set path, with north at the top. */
export const DialFace = memo(function DialFace({
  size,
  path,
  isOnTarget = false,
  hasUprightLabels = false,
}: DialFaceProps): ReactElement {
  const palette = isOnTarget ? PALETTES.onTarget : PALETTES.normal;
  const labelAzimuthsDeg = LABEL_AZIMUTHS_DEG.filter(
    (azimuthDeg) => size >= MIN_NUMERAL_DIAL_SIZE || azimuthDeg % 90 === 0,
  );
  const pathEnds = [path.rise, path.set]
    .filter((crossing) => crossing !== null)
    .map(({ azimuthDeg }) => getDialPoint(azimuthDeg, PATH_RADIUS));

  return (
    <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX}>
      <Circle
        r={DIAL_RADIUS - 1}
        fill={palette.face}
        fillOpacity={palette.faceOpacity}
        stroke={palette.rim}
        strokeWidth={isOnTarget ? 2 : 1}
      />
      {TICKS.map((tick) => (
        <Path
          key={tick.width}
          d={tick.path}
          stroke={palette.marks}
          strokeWidth={tick.width}
          strokeOpacity={tick.opacity}
          strokeLinecap="round"
        />
      ))}
      {labelAzimuthsDeg.map((azimuthDeg) => (
        <DialLabel
          key={azimuthDeg}
          azimuthDeg={azimuthDeg}
          palette={palette}
          isUpright={hasUprightLabels}
        />
      ))}
      <Circle
        r={PATH_RADIUS}
        fill="none"
        stroke={palette.marks}
        strokeOpacity={0.09}
      />
      <Path
        d={buildArcPath(path.startAzimuthDeg, path.sweepDeg, PATH_RADIUS)}
        fill="none"
        stroke={palette.numerals}
        strokeWidth={1.6}
        strokeDasharray={[0.1, 5.5]}
        strokeLinecap="round"
      />
      {pathEnds.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={3} fill={palette.numerals} />
      ))}
    </Svg>
  );
});
