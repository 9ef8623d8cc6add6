import { sampleMoonAltitudes, sampleSunAltitudes } from '@/astronomy';
import type { Coordinates } from '@/types/geography';
import type { Interval } from '@/types/time';

import { clamp } from './math';

/** One sample every 15 minutes on a 24-hour day. */
const SAMPLE_COUNT = 97;

/** The refracted altitude of either disc's centre at rise and set, so the curve crosses the horizon at the listed times. */
const HORIZON_ALTITUDE_DEG = -0.22;

/** The moon's chart spans at least this altitude on each side of the horizon. */
const MIN_MOON_EXTENT_DEG = 15;

/** The sun's chart spans at least this altitude above the horizon, so a 1° arc does not fill it. */
const MIN_SUN_EXTENT_DEG = 8;

/** In polar night the extent is this multiple of the depth at noon, which keeps the curve from flattening into a line. */
const POLAR_NIGHT_EXTENT_RATIO = 6;

/** Beyond this altitude the scale eases, because a pass through the zenith is a cusp on a linear one. */
const MAX_LINEAR_ALTITUDE_DEG = 60;

const SUN_HORIZON_Y = 2 / 3;

/** Both axes run from 0 to 1: x over the day, and y downwards. */
export interface CurvePoint {
  x: number;
  y: number;
}

export interface AltitudeCurve {
  day: Interval;
  /** Evenly spaced in x, from 0 to 1 inclusive. */
  points: CurvePoint[];
  horizonY: number;
}

/** Polylines that end exactly on the horizon where the curve crosses it. */
export interface CurveSegments {
  above: CurvePoint[][];
  below: CurvePoint[][];
}

/** SVG path data in pixels. A path is "" when the curve has no such part. */
export interface CurvePaths {
  abovePath: string;
  belowPath: string;
  /** The region between abovePath and the horizon. */
  areaPath: string;
  horizonY: number;
}

/** The slope falls from 1 at MAX_LINEAR_ALTITUDE_DEG to 0 at the zenith and the nadir. */
const easeAltitude = (altitudeDeg: number): number => {
  const excessDeg = Math.max(
    0,
    Math.abs(altitudeDeg) - MAX_LINEAR_ALTITUDE_DEG,
  );
  const reductionDeg = excessDeg ** 2 / (2 * (90 - MAX_LINEAR_ALTITUDE_DEG));
  return altitudeDeg - Math.sign(altitudeDeg) * reductionDeg;
};

const toHorizonOffsets = (altitudesDeg: number[]): number[] =>
  altitudesDeg.map(
    (altitudeDeg) => easeAltitude(altitudeDeg) - HORIZON_ALTITUDE_DEG,
  );

const toPoints = (yValues: number[]): CurvePoint[] =>
  yValues.map((y, index) => ({ x: index / (yValues.length - 1), y }));

/** The scale is linear, and the horizon moves to fit the day's range. */
export const buildMoonCurve = (
  day: Interval,
  coordinates: Coordinates,
): AltitudeCurve => {
  const offsetsDeg = toHorizonOffsets(
    sampleMoonAltitudes(day, coordinates, SAMPLE_COUNT),
  );
  const topDeg = Math.max(MIN_MOON_EXTENT_DEG, ...offsetsDeg);
  const bottomDeg = Math.min(-MIN_MOON_EXTENT_DEG, ...offsetsDeg);
  const toY = (offsetDeg: number): number =>
    (topDeg - offsetDeg) / (topDeg - bottomDeg);
  return { day, points: toPoints(offsetsDeg.map(toY)), horizonY: toY(0) };
};

/** The scale is linear above the horizon. Below it, tanh keeps the slope and flattens into the last third. */
export const buildSunCurve = (
  day: Interval,
  coordinates: Coordinates,
): AltitudeCurve => {
  const offsetsDeg = toHorizonOffsets(
    sampleSunAltitudes(day, coordinates, SAMPLE_COUNT),
  );
  const peakDeg = Math.max(...offsetsDeg);
  const extentDeg = Math.max(
    MIN_SUN_EXTENT_DEG,
    peakDeg,
    -peakDeg * POLAR_NIGHT_EXTENT_RATIO,
  );
  const nightHeight = 1 - SUN_HORIZON_Y;
  const toY = (offsetDeg: number): number => {
    const depth = (-offsetDeg / extentDeg) * SUN_HORIZON_Y;
    return depth <= 0
      ? SUN_HORIZON_Y + depth
      : SUN_HORIZON_Y + nightHeight * Math.tanh(depth / nightHeight);
  };
  return { day, points: toPoints(offsetsDeg.map(toY)), horizonY: toY(0) };
};

/** Returns the x of timeMs, clamped to the day. */
export const getDayFraction = (day: Interval, timeMs: number): number =>
  clamp((timeMs - day.startMs) / (day.endMs - day.startMs), 0, 1);

/** Returns the marker's position on the curve, without evaluating a series. */
export const getCurvePoint = (
  { day, points }: AltitudeCurve,
  timeMs: number,
): CurvePoint => {
  const x = getDayFraction(day, timeMs);
  const position = x * (points.length - 1);
  const index = Math.min(Math.floor(position), points.length - 2);
  const startY = points[index]!.y;
  const endY = points[index + 1]!.y;
  return { x, y: startY + (endY - startY) * (position - index) };
};

export const splitCurveAtHorizon = ({
  points,
  horizonY,
}: AltitudeCurve): CurveSegments => {
  const segments: CurveSegments = { above: [], below: [] };
  const isAbove = ({ y }: CurvePoint): boolean => y < horizonY;
  let segment: CurvePoint[] = [];

  points.forEach((point, index) => {
    const previous = points[index - 1];
    const side = isAbove(point) ? segments.above : segments.below;
    if (!previous) {
      side.push(segment);
    } else if (isAbove(previous) !== isAbove(point)) {
      const ratio = (horizonY - previous.y) / (point.y - previous.y);
      const x = previous.x + (point.x - previous.x) * ratio;
      segment.push({ x, y: horizonY });
      segment = [{ x, y: horizonY }];
      side.push(segment);
    }
    segment.push(point);
  });
  return segments;
};

/** The paths fill size exactly, so the caller leaves a margin for strokes and the marker. */
export const buildCurvePaths = (
  curve: AltitudeCurve,
  { width, height }: { width: number; height: number },
): CurvePaths => {
  const { horizonY } = curve;
  const { above, below } = splitCurveAtHorizon(curve);
  const formatPoint = ({ x, y }: CurvePoint): string =>
    `${(x * width).toFixed(1)} ${(y * height).toFixed(1)}`;
  const formatLine = (segment: CurvePoint[]): string =>
    `M${segment.map(formatPoint).join('L')}`;
  const formatArea = (segment: CurvePoint[]): string =>
    `${formatLine([
      { x: segment[0]!.x, y: horizonY },
      ...segment,
      { x: segment[segment.length - 1]!.x, y: horizonY },
    ])}Z`;

  return {
    abovePath: above.map(formatLine).join(''),
    belowPath: below.map(formatLine).join(''),
    areaPath: above.map(formatArea).join(''),
    horizonY: horizonY * height,
  };
};
