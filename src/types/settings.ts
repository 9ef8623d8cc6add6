export type DistanceUnit = 'km' | 'mi';

export const MIN_TOLERANCE_DEG = 3;
export const MAX_TOLERANCE_DEG = 10;

export interface Settings {
  locationSource: 'gps' | 'saved';
  defaultLocationId: string | null;
  targetToleranceDeg: number;
  clock24h: boolean;
  distanceUnit: DistanceUnit;
}
