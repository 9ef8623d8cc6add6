export type DistanceUnit = 'km' | 'mi';

export interface Settings {
  locationSource: 'gps' | 'saved';
  defaultLocationId: string | null;
  targetToleranceDeg: number;
  clock24h: boolean;
  distanceUnit: DistanceUnit;
}
