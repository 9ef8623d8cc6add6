import { useMemo } from 'react';

import { computeMoonPosition, type MoonPosition } from '@/astronomy';
import type { Target } from '@/finder/aim';
import { computeDeclinationDeg } from '@/finder/declination';
import { type MoonPath } from '@/finder/moon-path';
import { isFixFresh } from '@/helpers/active-location';
import { DAY_MS, SECOND_MS } from '@/helpers/time';
import { useLastFixStore } from '@/stores/last-fix.store';
import { useSettingsStore } from '@/stores/settings.store';
import type { ActiveLocation, LocationFix } from '@/types/location';

import { useMoonPath } from './use-moon-path';
import { useNow } from './use-now';

export interface FinderSky {
  nowMs: number;
  location: ActiveLocation;
  freshFix: LocationFix | null;
  moon: MoonPosition;
  path: MoonPath;
  target: Target;
  /** Null where the compass cannot be corrected to true north. */
  declinationDeg: number | null;
}

/** Everything on the Finder that does not depend on the compass, updated each second. */
export const useFinderSky = (location: ActiveLocation): FinderSky => {
  const nowMs = useNow(SECOND_MS);
  const toleranceDeg = useSettingsStore((state) => state.targetToleranceDeg);
  const lastFix = useLastFixStore((state) => state.lastFix);
  const freshFix = lastFix && isFixFresh(lastFix, nowMs) ? lastFix : null;
  const path = useMoonPath(nowMs, location.observer);

  // The magnetic field depends on where the phone is, whichever sky it shows.
  const phoneCoordinates = freshFix ?? location.observer;
  const utcDayStartMs = nowMs - (nowMs % DAY_MS);
  const declinationDeg = useMemo(
    () => computeDeclinationDeg(phoneCoordinates, utcDayStartMs),
    [phoneCoordinates, utcDayStartMs],
  );

  const moon = computeMoonPosition(nowMs, location.observer);
  const { azimuthDeg, altitudeDeg } = moon;
  const target = { azimuthDeg, altitudeDeg, toleranceDeg };
  return { nowMs, location, freshFix, moon, path, target, declinationDeg };
};
