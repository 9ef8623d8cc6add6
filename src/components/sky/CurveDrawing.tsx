import { memo, type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, {
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';

import { type AltitudeCurve, buildCurvePaths } from '@/helpers/altitude-curve';
import { type ColorName, colors } from '@/theme';

/** An Svg clips its content, so it extends this far beyond the plot to hold the strokes. */
const STROKE_MARGIN = 2;

interface CurveDrawingProps {
  curve: AltitudeCurve;
  width: number;
  height: number;
  color: ColorName;
}

/** Memoized: a drag moves only the marker. */
export const CurveDrawing = memo(function CurveDrawing({
  curve,
  width,
  height,
  color,
}: CurveDrawingProps): ReactElement {
  const gradientId = useId();
  const paths = buildCurvePaths(curve, { width, height });
  return (
    <View
      className="absolute"
      style={{ left: -STROKE_MARGIN, top: -STROKE_MARGIN }}
    >
      <Svg
        width={width + 2 * STROKE_MARGIN}
        height={height + 2 * STROKE_MARGIN}
      >
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors[color]} stopOpacity={0.32} />
            <Stop offset={1} stopColor={colors[color]} stopOpacity={0.04} />
          </LinearGradient>
        </Defs>
        <G
          transform={`translate(${STROKE_MARGIN} ${STROKE_MARGIN})`}
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {/* An empty path has no bounding box for the gradient. */}
          {paths.areaPath !== '' && (
            <Path d={paths.areaPath} fill={`url(#${gradientId})`} />
          )}
          <Line
            x2={width}
            y1={paths.horizonY}
            y2={paths.horizonY}
            stroke={colors.muted}
          />
          <Path
            d={paths.belowPath}
            stroke={colors.secondary}
            strokeOpacity={0.75}
            strokeWidth={1.75}
            strokeDasharray={[0.1, 5.5]}
          />
          <Path d={paths.abovePath} stroke={colors[color]} strokeWidth={2.5} />
        </G>
      </Svg>
    </View>
  );
});
