import { DateTime } from 'luxon';

import { roundToMinute, toLocalDateTime } from '@/helpers/time';
import type { Observer } from '@/types/geography';

/** Parses an ISO date and time without an offset in the observer's time zone. */
export const parseLocalTime = (text: string, { timezone }: Observer): number =>
  DateTime.fromISO(text, { zone: timezone }).toMillis();

/** Returns "2027-01-09 12:20" in the observer's time zone, rounded to the minute. */
export const formatLocalTime = (
  time: number | string | null | undefined,
  { timezone }: Observer,
): string | null =>
  time == null
    ? null
    : toLocalDateTime(
        roundToMinute(new Date(time).getTime()),
        timezone,
      ).toFormat('yyyy-MM-dd HH:mm');
