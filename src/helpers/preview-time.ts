import { DateTime } from 'luxon';

import type { Interval } from '@/types/time';

import { clamp } from './math';
import { floorToMinute, getLocalDay, MINUTE_MS, toLocalDateTime } from './time';

const FIRST_YEAR = 1900;
const LAST_YEAR = 2100;

/** About one point of the chart's width. */
const DRAG_STEP_MS = 5 * MINUTE_MS;
const ADJUST_STEP_MS = 30 * MINUTE_MS;

export type StepDirection = -1 | 1;

/** Both are inclusive. */
export interface PreviewLimits {
  minimumMs: number;
  maximumMs: number;
}

export const getPreviewLimits = (timezone: string): PreviewLimits => {
  const getYearStartMs = (year: number): number =>
    DateTime.fromObject({ year }, { zone: timezone }).toMillis();
  return {
    minimumMs: getYearStartMs(FIRST_YEAR),
    maximumMs: getYearStartMs(LAST_YEAR + 1) - MINUTE_MS,
  };
};

/** Returns YYYY-MM-DD, the cache key of a day's data. */
export const getLocalDate = (timeMs: number, timezone: string): string =>
  toLocalDateTime(timeMs, timezone).toISODate()!;

/** date is YYYY-MM-DD. */
export const getDayOfDate = (date: string, timezone: string): Interval =>
  getLocalDay(
    DateTime.fromISO(`${date}T12:00`, { zone: timezone }).toMillis(),
    timezone,
  );

/** Returns the same clock time on the adjacent day, also across a DST change. */
export const stepDay = (
  timeMs: number,
  direction: StepDirection,
  timezone: string,
): number =>
  toLocalDateTime(floorToMinute(timeMs), timezone)
    .plus({ days: direction })
    .toMillis();

/** The last result is 23:59, so the end of the chart stays on the same day. */
const getTimeAtOffset = (day: Interval, offsetMs: number): number =>
  clamp(day.startMs + offsetMs, day.startMs, day.endMs - MINUTE_MS);

/** Returns the time under a drag, where fraction runs from 0 to 1 across the chart. */
export const getTimeAtFraction = (day: Interval, fraction: number): number => {
  const stepCount = (fraction * (day.endMs - day.startMs)) / DRAG_STEP_MS;
  return getTimeAtOffset(day, Math.round(stepCount) * DRAG_STEP_MS);
};

/** Returns the adjacent half hour of day, for a screen reader's increment or decrement. */
export const adjustTimeOfDay = (
  day: Interval,
  timeMs: number,
  direction: StepDirection,
): number => {
  const stepCount = (floorToMinute(timeMs) - day.startMs) / ADJUST_STEP_MS;
  const nextStepCount =
    direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return getTimeAtOffset(day, nextStepCount * ADJUST_STEP_MS);
};
