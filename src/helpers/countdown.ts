import type { Interval } from '@/types/time';

import { formatDuration } from './format-time';
import { DAY_MS, floorToMinute, HOUR_MS, MINUTE_MS } from './time';

const MAX_HOURS_FORMAT_MS = 2 * DAY_MS;

/** Returns the instants whose time, rounded to the minute, is in day. */
export const getRoundedDayInterval = (day: Interval): Interval => ({
  startMs: day.startMs - MINUTE_MS / 2,
  endMs: day.endMs - MINUTE_MS / 2,
});

/** An event, rounded to the minute, stays upcoming while the clock shows that minute. */
export const isUpcoming = (eventTimeMs: number, timeMs: number): boolean =>
  eventTimeMs >= floorToMinute(timeMs);

/**
 * "now", "in 42 min", "in 2 h 08 m" or "in 4 days": the difference between
 * eventTimeMs, which is rounded to the minute, and the clock reading of timeMs.
 */
export const formatCountdown = (
  eventTimeMs: number,
  timeMs: number,
): string => {
  const durationMs = eventTimeMs - floorToMinute(timeMs);
  if (durationMs <= 0) return 'now';
  if (durationMs < HOUR_MS) return `in ${durationMs / MINUTE_MS} min`;
  if (durationMs < MAX_HOURS_FORMAT_MS)
    return `in ${formatDuration(durationMs)}`;
  return `in ${Math.round(durationMs / DAY_MS)} days`;
};
