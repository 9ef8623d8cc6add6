import { useState } from 'react';

import { computeMoonPath, type MoonPath } from '@/finder/moon-path';
import type { Coordinates } from '@/types/geography';

/** Searches for events only when coordinates changes or nowMs leaves the path's validity. */
export const useMoonPath = (
  nowMs: number,
  coordinates: Coordinates,
): MoonPath => {
  const [cache, setCache] = useState(() => ({
    coordinates,
    path: computeMoonPath(nowMs, coordinates),
  }));
  const { startMs, endMs } = cache.path.validity;
  if (cache.coordinates === coordinates && nowMs >= startMs && nowMs < endMs) {
    return cache.path;
  }

  const path = computeMoonPath(nowMs, coordinates);
  setCache({ coordinates, path });
  return path;
};
