import type { DistanceUnit } from '@/types/settings';

const KM_PER_UNIT: Record<DistanceUnit, number> = { km: 1, mi: 1.609344 };

/** "371,386 km" or "230,769 mi". toLocaleString would construct an Intl.NumberFormat per call. */
export const formatDistance = (
  distanceKm: number,
  unit: DistanceUnit,
): string => {
  const digits = String(Math.round(distanceKm / KM_PER_UNIT[unit]));
  return `${digits.replace(/\B(?=(\d{3})+$)/g, ',')} ${unit}`;
};
