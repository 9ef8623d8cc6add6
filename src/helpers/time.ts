import { DateTime, IANAZone } from 'luxon';

import type { Interval } from '@/types/time';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** IANAZone.create caches by name, so each name constructs one Intl.DateTimeFormat. */
export const isValidTimezone = (timezone: string): boolean =>
  IANAZone.create(timezone).isValid;

/** Read only the numeric fields of the result: Hermes formats names unreliably. */
export const toLocalDateTime = (timeMs: number, timezone: string): DateTime =>
  DateTime.fromMillis(timeMs, { zone: timezone });

export const roundToMinute = (timeMs: number): number =>
  Math.round(timeMs / MINUTE_MS) * MINUTE_MS;

export const floorToMinute = (timeMs: number): number =>
  Math.floor(timeMs / MINUTE_MS) * MINUTE_MS;

/** Returns the earlier midnight where the end of DST repeats it. */
const getDayStartMs = (dateTime: DateTime): number =>
  Math.min(
    ...dateTime
      .startOf('day')
      .getPossibleOffsets()
      .map((candidate) => candidate.toMillis()),
  );

/** Returns the civil day in timezone that contains timeMs. It lasts 23 to 25 hours. */
export const getLocalDay = (timeMs: number, timezone: string): Interval => {
  const dateTime = toLocalDateTime(timeMs, timezone);
  return {
    startMs: getDayStartMs(dateTime),
    endMs: getDayStartMs(dateTime.set({ hour: 12 }).plus({ days: 1 })),
  };
};

const getLocalDayNumber = (timeMs: number, timezone: string): number => {
  const { offset } = toLocalDateTime(timeMs, timezone);
  return Math.floor((timeMs + offset * MINUTE_MS) / DAY_MS);
};

/** Returns the calendar days from the date of referenceMs to the date of timeMs. */
export const getDayOffset = (
  timeMs: number,
  referenceMs: number,
  timezone: string,
): number =>
  getLocalDayNumber(timeMs, timezone) -
  getLocalDayNumber(referenceMs, timezone);
