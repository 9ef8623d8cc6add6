import { OneEuroFilter } from '1eurofilter';

import { DEG_PER_RAD, normalizeDeg } from '@/helpers/angles';
import { SECOND_MS } from '@/helpers/time';
import type { OrientationSample } from '@/types/orientation';

// One Euro filter (Casiez, Roussel and Vogel, 2012), tuned for the components of a unit vector.
const SAMPLE_RATE_HZ = 30;
const MIN_CUTOFF_HZ = 0.3;
const SPEED_COEFFICIENT = 10;
const DERIVATIVE_CUTOFF_HZ = 0.2;

/** Beyond this pitch the horizontal component is mostly noise, so the heading is held. */
const MAX_HEADING_PITCH_DEG = 88;
const SCREEN_DOWN_NORMAL_UP = -0.3;

export interface Pointing {
  headingDeg: number;
  pitchDeg: number;
  /** True when the phone is held up like a camera, so that its top edge points behind the user. */
  isScreenDown: boolean;
}

/** Returns null for a sample that is not finite. */
export type PointingFilter = (
  sample: OrientationSample,
  declinationDeg: number,
) => Pointing | null;

const createComponentFilter = (): OneEuroFilter =>
  new OneEuroFilter(
    SAMPLE_RATE_HZ,
    MIN_CUTOFF_HZ,
    SPEED_COEFFICIENT,
    DERIVATIVE_CUTOFF_HZ,
  );

/** Smooths the vector, which unlike the heading has no discontinuity at north. */
export const createPointingFilter = (): PointingFilter => {
  const eastFilter = createComponentFilter();
  const northFilter = createComponentFilter();
  const upFilter = createComponentFilter();
  const normalFilter = createComponentFilter();
  let magneticHeadingDeg: number | null = null;

  return ({ topEdge, screenNormalUp, timestampMs }, declinationDeg) => {
    // One NaN would remain in the filters' state permanently.
    const sum = topEdge.east + topEdge.north + topEdge.up + screenNormalUp;
    if (!Number.isFinite(sum + timestampMs)) return null;

    const timestampS = timestampMs / SECOND_MS;
    const east = eastFilter.filter(topEdge.east, timestampS);
    const north = northFilter.filter(topEdge.north, timestampS);
    const up = upFilter.filter(topEdge.up, timestampS);
    const normalUp = normalFilter.filter(screenNormalUp, timestampS);

    const pitchDeg = Math.atan2(up, Math.hypot(east, north)) * DEG_PER_RAD;
    if (
      magneticHeadingDeg === null ||
      Math.abs(pitchDeg) <= MAX_HEADING_PITCH_DEG
    ) {
      magneticHeadingDeg = Math.atan2(east, north) * DEG_PER_RAD;
    }
    return {
      headingDeg: normalizeDeg(magneticHeadingDeg + declinationDeg),
      pitchDeg,
      isScreenDown: normalUp < SCREEN_DOWN_NORMAL_UP,
    };
  };
};
