import type { Observer } from '@/types/geography';

const createObserver = (
  latitude: number,
  longitude: number,
  timezone: string,
): Observer => ({ latitude, longitude, timezone });

export const FIJI = createObserver(-16.8, -179.97, 'Pacific/Fiji');
export const GREENWICH = createObserver(51.48, 0, 'Europe/London');
export const KIRITIMATI = createObserver(1.87, -157.4, 'Pacific/Kiritimati');
export const NEW_YORK = createObserver(40.71, -74.01, 'America/New_York');
export const NORTH_POLE = createObserver(90, 0, 'UTC');
export const PAGO_PAGO = createObserver(-14.28, -170.7, 'Pacific/Pago_Pago');
export const REYKJAVIK = createObserver(64.15, -21.94, 'Atlantic/Reykjavik');
export const SOUTH_POLE = createObserver(-90, 0, 'UTC');
export const SVALBARD = createObserver(78, 15.6, 'Arctic/Longyearbyen');
export const SYDNEY = createObserver(-33.87, 151.21, 'Australia/Sydney');
export const TROMSO = createObserver(69.65, 18.96, 'Europe/Oslo');
export const VIENNA = createObserver(48.2026, 16.3684, 'Europe/Vienna');
export const ZURICH = createObserver(47.3978, 8.4476, 'Europe/Zurich');
