import { RAD_PER_DEG } from './angles';

/** Geometry of the moon's disc, centered on the origin with the bright limb at the top. */

export const DISC_RADIUS = 100;
export const DISC_VIEW_BOX = `${-DISC_RADIUS} ${-DISC_RADIUS} ${2 * DISC_RADIUS} ${2 * DISC_RADIUS}`;
/** Opacity of the photograph on the unlit side. */
export const EARTHSHINE_OPACITY = 0.15;

/** Half the width of the soft terminator, as an angle on the moon's surface. */
const TERMINATOR_HALF_WIDTH_RAD = 5 * RAD_PER_DEG;

export interface DiscAppearance {
  illuminationPct: number;
  /** Counterclockwise from up, as the observer sees it. */
  brightLimbAngleDeg: number;
  /** Counterclockwise from up, as the observer sees it. */
  northPoleAngleDeg: number;
}

export interface MaskLayer {
  terminatorRatio: number;
  opacity: number;
}

/** Returns the terminator's semi-minor axis in radii: −1 at new moon, 0 at the quarters, 1 at full moon. */
export const computeTerminatorRatio = (illuminationPct: number): number =>
  illuminationPct / 50 - 1;

/** Returns the SVG path of the lit region: the upper semicircle, closed by a half ellipse. */
export const buildLitPath = (terminatorRatio: number): string => {
  const radius = DISC_RADIUS;
  const semiMinorAxis = (radius * Math.abs(terminatorRatio)).toFixed(2);
  const sweepFlag = terminatorRatio > 0 ? 1 : 0;
  return `M${-radius} 0A${radius} ${radius} 0 0 1 ${radius} 0A${radius} ${semiMinorAxis} 0 0 ${sweepFlag} ${-radius} 0Z`;
};

/**
 * Returns lit regions, largest first, whose stacked opacity rises linearly from
 * 0 to 1 across the terminator. This softens it without an SVG filter.
 */
export const buildMaskLayers = (
  illuminationPct: number,
  layerCount: number,
): MaskLayer[] => {
  const phaseAngleRad = Math.acos(computeTerminatorRatio(illuminationPct));
  const halfWidthRad = Math.min(
    TERMINATOR_HALF_WIDTH_RAD,
    phaseAngleRad,
    Math.PI - phaseAngleRad,
  );
  return Array.from({ length: layerCount }, (_, index) => {
    const offsetRad = halfWidthRad * ((2 * index + 1) / layerCount - 1);
    return {
      terminatorRatio: Math.cos(phaseAngleRad + offsetRad),
      opacity: 1 / (layerCount - index),
    };
  });
};

/** Returns the SVG transform for a counterclockwise angle; SVG rotates clockwise. */
export const formatDiscRotation = (angleDeg: number): string =>
  `rotate(${(-angleDeg).toFixed(1)})`;
