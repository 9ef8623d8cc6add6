import { useMemo } from 'react';

import { estimateTimezone, haveSameOffsets } from '@/helpers/timezones';
import type { Coordinates } from '@/types/geography';

import { useServices } from './use-services';

/** Returns the time zone at coordinates when its offsets differ from those of timezone, or else null. */
export const useTimezoneSuggestion = (
  coordinates: Coordinates | null,
  timezone: string,
): string | null => {
  const { clock } = useServices();
  const estimate = coordinates && estimateTimezone(coordinates);
  return useMemo(
    () =>
      estimate && !haveSameOffsets(estimate, timezone, clock.getNowMs())
        ? estimate
        : null,
    [clock, estimate, timezone],
  );
};
