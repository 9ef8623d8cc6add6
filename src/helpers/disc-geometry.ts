import type { PrincipalPhase } from '@/astronomy';

import { RAD_PER_DEG } from './angles';

/** Geometry of the moon's disc, centered on the origin with the bright limb at the top. */

export const DISC_RADIUS = 100;
export const DISC_VIEW_BOX = `${-DISC_RADIUS} ${-DISC_RADIUS} ${2 * DISC_RADIUS} ${2 * DISC_RADIUS}`;
/** Opacity of the photograph on the unlit side. */
export const EARTHSHINE_OPACITY = 0.15;

/** The width of the soft terminator, as an angle on the moon's surface. */
const TERMINATOR_WIDTH_RAD = 32 * RAD_PER_DEG;

/** The eye puts the edge of a gradient nearer its dark end, so at one half a quarter moon looks gibbous. */
const TERMINATOR_BRIGHTNESS = 0.3;

/** One hour of the moon's orbit, which moves the terminator by under 1% of the radius. */
const PHASE_ANGLE_STEP_RAD = 0.5 * RAD_PER_DEG;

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

/** Rounds the phase angle, not the percentage, so a thin crescent keeps its width. */
export const roundIllumination = (illuminationPct: number): number => {
  const phaseAngleRad = Math.acos(computeTerminatorRatio(illuminationPct));
  const stepCount = Math.round(phaseAngleRad / PHASE_ANGLE_STEP_RAD);
  return (1 + Math.cos(stepCount * PHASE_ANGLE_STEP_RAD)) * 50;
};

/** Returns the SVG path of the lit region: the upper semicircle, closed by a half ellipse. */
export const buildLitPath = (terminatorRatio: number): string => {
  const radius = DISC_RADIUS;
  const semiMinorAxis = (radius * Math.abs(terminatorRatio)).toFixed(2);
  const sweepFlag = terminatorRatio > 0 ? 1 : 0;
  return `M${-radius} 0A${radius} ${radius} 0 0 1 ${radius} 0A${radius} ${semiMinorAxis} 0 0 ${sweepFlag} ${-radius} 0Z`;
};

/** Maps a brightness from 0 to 1 to its position across the soft terminator: a quick rise, then a long tail into the lit side. */
const getGradientPosition = (brightness: number): number =>
  0.4 * brightness + 0.6 * brightness ** 4;

/**
 * Returns lit regions, largest first, whose stacked opacity rises in equal steps from
 * 0 to 1 across the terminator. This softens it without an SVG filter.
 */
export const buildMaskLayers = (
  illuminationPct: number,
  layerCount: number,
): MaskLayer[] => {
  const phaseAngleRad = Math.acos(computeTerminatorRatio(illuminationPct));
  // The gradient narrows near full and new moon, so that it stays on the disc.
  const widthRad = Math.min(
    TERMINATOR_WIDTH_RAD,
    2 * phaseAngleRad,
    (Math.PI - phaseAngleRad) / 2,
  );
  return Array.from({ length: layerCount }, (_, index) => {
    const position = getGradientPosition((index + 0.5) / layerCount);
    const offsetRad =
      widthRad * (position - getGradientPosition(TERMINATOR_BRIGHTNESS));
    return {
      terminatorRatio: Math.cos(phaseAngleRad + offsetRad),
      opacity: 1 / (layerCount - index),
    };
  });
};

/** Returns the SVG transform for a counterclockwise angle; SVG rotates clockwise. */
export const formatDiscRotation = (angleDeg: number): string =>
  `rotate(${(-angleDeg).toFixed(1)})`;

/** As seen with north up, where a waxing moon is lit on the right. */
const PRINCIPAL_PHASES = {
  new: { illuminationPct: 0, brightLimbAngleDeg: 270 },
  firstQuarter: { illuminationPct: 50, brightLimbAngleDeg: 270 },
  full: { illuminationPct: 100, brightLimbAngleDeg: 90 },
  lastQuarter: { illuminationPct: 50, brightLimbAngleDeg: 90 },
};

/** Returns the upright symbol of phase, which is inverted south of the equator. */
export const getPrincipalPhaseAppearance = (
  phase: PrincipalPhase,
  latitude: number,
): DiscAppearance => {
  const { illuminationPct, brightLimbAngleDeg } = PRINCIPAL_PHASES[phase];
  const northPoleAngleDeg = latitude < 0 ? 180 : 0;
  return {
    illuminationPct,
    brightLimbAngleDeg: (brightLimbAngleDeg + northPoleAngleDeg) % 360,
    northPoleAngleDeg,
  };
};
