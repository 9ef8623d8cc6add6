import type { TimeFormat } from '@/helpers/format-time';
import { getLocalDay } from '@/helpers/time';
import type { Observer } from '@/types/geography';
import type { Interval } from '@/types/time';

import { cacheUntilExpiry } from './cache';

/** What the entries of one timeline share. */
export interface TimelineContext {
  observer: Observer;
  format: TimeFormat;
  /** Returns the local day. Calls must be in time order. */
  getDay(timeMs: number): Interval;
}

export const createTimelineContext = (
  observer: Observer,
  clock24h: boolean,
): TimelineContext => {
  const { timezone } = observer;
  const getCachedDay = cacheUntilExpiry((timeMs) => {
    const day = getLocalDay(timeMs, timezone);
    return { day, expiryMs: day.endMs };
  });
  return {
    observer,
    format: { timezone, clock24h },
    getDay: (timeMs) => getCachedDay(timeMs).day,
  };
};
