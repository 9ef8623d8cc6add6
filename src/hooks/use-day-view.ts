import { useMemo } from 'react';

import type { TimeFormat } from '@/helpers/format-time';
import type { Coordinates } from '@/types/geography';
import type { Interval } from '@/types/time';

import type { DisplayedTime } from './use-displayed-time';

/** Calls buildDayView once per day, location and time format, so a drag reuses its result. */
export const useDayView = <DayView>(
  buildDayView: (
    day: Interval,
    coordinates: Coordinates,
    format: TimeFormat,
  ) => DayView,
  { latitude, longitude }: Coordinates,
  { day, format }: DisplayedTime,
): DayView =>
  useMemo(
    () => buildDayView(day, { latitude, longitude }, format),
    [buildDayView, day, latitude, longitude, format],
  );
