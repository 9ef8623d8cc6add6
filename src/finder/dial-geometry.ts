import { RAD_PER_DEG } from '@/helpers/angles';

/** Geometry of the compass dial, centered on the origin with azimuth 0 at the top. */

export const DIAL_RADIUS = 140;
export const DIAL_VIEW_BOX = `${-DIAL_RADIUS} ${-DIAL_RADIUS} ${2 * DIAL_RADIUS} ${2 * DIAL_RADIUS}`;
/** Radius of the circle on which the moon and its path lie. */
export const PATH_RADIUS = 83;
/** Diameter of the moon's disc on the dial. */
export const MARKER_SIZE = 38;

export const getDialPoint = (
  azimuthDeg: number,
  radius: number,
): { x: number; y: number } => ({
  x: radius * Math.sin(azimuthDeg * RAD_PER_DEG),
  y: -radius * Math.cos(azimuthDeg * RAD_PER_DEG),
});

const formatPoint = (azimuthDeg: number, radius: number): string => {
  const { x, y } = getDialPoint(azimuthDeg, radius);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
};

/** Returns one SVG path with a radial tick every stepDeg. */
export const buildTickPath = (
  stepDeg: number,
  innerRadius: number,
  outerRadius: number,
): string =>
  Array.from(
    { length: 360 / stepDeg },
    (_, index) =>
      `M${formatPoint(index * stepDeg, innerRadius)}L${formatPoint(index * stepDeg, outerRadius)}`,
  ).join('');

/** Returns a clockwise arc in two halves, since one SVG arc cannot draw a full circle. */
export const buildArcPath = (
  startDeg: number,
  sweepDeg: number,
  radius: number,
): string => {
  const buildSegment = (endDeg: number): string =>
    `A${radius} ${radius} 0 0 1 ${formatPoint(endDeg, radius)}`;
  return `M${formatPoint(startDeg, radius)}${buildSegment(startDeg + sweepDeg / 2)}${buildSegment(startDeg + sweepDeg)}`;
};
