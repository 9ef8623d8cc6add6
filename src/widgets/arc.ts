import type { AltitudeCurve } from '@/helpers/altitude-curve';

const MAX_MAGNIFICATION = 1.6;

/** Three decimals are within 0.3 dp on the widest widget, and halve the timeline's JSON. */
const roundCoordinate = (value: number): number => Number(value.toFixed(3));

/** Centres and enlarges the part of the chart that the curve and the horizon use: polar night leaves two thirds of it empty. */
export const cropCurve = ({
  day,
  points,
  horizonY,
}: AltitudeCurve): AltitudeCurve => {
  const yValues = [horizonY, ...points.map(({ y }) => y)];
  const topY = Math.min(...yValues);
  const bottomY = Math.max(...yValues);
  const magnification = Math.min(MAX_MAGNIFICATION, 1 / (bottomY - topY));
  const toY = (y: number): number =>
    roundCoordinate(0.5 + (y - (topY + bottomY) / 2) * magnification);
  return {
    day,
    points: points.map(({ x, y }) => ({ x: roundCoordinate(x), y: toY(y) })),
    horizonY: toY(horizonY),
  };
};
