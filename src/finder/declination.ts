import { magneticField } from 'magvar';

import type { Coordinates } from '@/types/geography';

/** The World Magnetic Model's blackout limit: below it a compass direction is unreliable. */
const MIN_HORIZONTAL_FIELD_NT = 2000;

/** Returns the angle of magnetic north east of true north, or null near a magnetic pole. */
export const computeDeclinationDeg = (
  { latitude, longitude }: Coordinates,
  timeMs: number,
): number | null => {
  const field = magneticField(latitude, longitude, 0, new Date(timeMs));
  return field.h >= MIN_HORIZONTAL_FIELD_NT ? field.declination : null;
};
