import {
  computeSunDay,
  computeSunPosition,
  findNextSunEvent,
  findSunEvents,
  type SunDay,
  type SunEvent,
  type SunPosition,
} from '@/astronomy';
import type { Coordinates } from '@/types/geography';
import type { Interval } from '@/types/time';

import { type AltitudeCurve, buildSunCurve } from './altitude-curve';
import {
  formatCountdown,
  getRoundedDayInterval,
  isUpcoming,
} from './countdown';
import { formatBearing, formatDegrees } from './format-angle';
import {
  formatClockTime,
  formatDayAndMonth,
  type TimeFormat,
} from './format-time';
import {
  getSunPeriod,
  summarizeSunDay,
  SUN_EVENT_KINDS,
  SUN_EVENT_LABELS,
  type SunEventSummary,
  type SunPeriod,
} from './sun-summary';
import { roundToMinute } from './time';

export interface SunRow extends SunEventSummary {
  /** A bearing, the reason for a missing event, or the date on which it returns. */
  detail: string | null;
}

export interface SunEventView extends SunEvent {
  time: string;
  isTomorrow: boolean;
}

/** Everything that needs a search. It holds for the whole day, and its times are rounded to the minute. */
export interface SunDayView {
  coordinates: Coordinates;
  curve: AltitudeCurve;
  /** The solar day, which can end after midnight. */
  rows: SunRow[];
  dayLength: string;
  polarText: string | null;
  /** The events of the civil day and the first one after it. They can belong to an adjacent solar day. */
  events: SunEventView[];
}

export interface SunView {
  period: SunPeriod;
  /** "Sunset in 2 h 08 m" or "Sun does not set". */
  headline: string;
  /** "13° above the horizon · 210° SSW". */
  summary: string;
  nextEvent: SunEventView;
}

/** Returns the first sunset after a polar day, or the first sunrise after a polar night. */
const findPolarPeriodEnd = (
  sunDay: SunDay,
  coordinates: Coordinates,
): SunEvent | null =>
  sunDay.polar === 'none'
    ? null
    : findNextSunEvent(Date.parse(sunDay.solarNoon), coordinates, [
        sunDay.polar === 'day' ? 'sunset' : 'sunrise',
      ]);

const findCountdownEvents = (
  day: Interval,
  coordinates: Coordinates,
  format: TimeFormat,
): SunEventView[] => {
  const interval = getRoundedDayInterval(day);
  return [
    ...findSunEvents(interval, coordinates),
    // Solar noon occurs every day, so the result is never null.
    findNextSunEvent(interval.endMs - 1, coordinates, SUN_EVENT_KINDS)!,
  ].map((event) => {
    const timeMs = roundToMinute(event.timeMs);
    return {
      kind: event.kind,
      timeMs,
      time: formatClockTime(timeMs, format),
      isTomorrow: timeMs >= day.endMs,
    };
  });
};

export const buildSunDayView = (
  day: Interval,
  coordinates: Coordinates,
  format: TimeFormat,
): SunDayView => {
  const { timezone } = format;
  const sunDay = computeSunDay(day.startMs, { ...coordinates, timezone });
  const { events, dayLength, polarText } = summarizeSunDay(
    sunDay,
    day.startMs,
    format,
  );
  const polarPeriodEnd = findPolarPeriodEnd(sunDay, coordinates);

  const getDetail = (event: SunEventSummary): string | null => {
    if (event.kind === polarPeriodEnd?.kind) {
      const timeMs = roundToMinute(polarPeriodEnd.timeMs);
      return `Next on ${formatDayAndMonth(timeMs, timezone)}`;
    }
    if (event.timeMs === null) return event.missingReason;
    return event.kind === 'sunrise' || event.kind === 'sunset'
      ? formatBearing(computeSunPosition(event.timeMs, coordinates).azimuthDeg)
      : null;
  };

  return {
    coordinates,
    curve: buildSunCurve(day, coordinates),
    rows: SUN_EVENT_KINDS.map((kind) => ({
      ...events[kind],
      detail: getDetail(events[kind]),
    })),
    dayLength,
    polarText,
    events: findCountdownEvents(day, coordinates, format),
  };
};

/**
 * Returns the time of nextEvent when that is another occurrence of the row's kind
 * (tomorrow's first light, or yesterday's sunset after midnight), or else null.
 */
export const formatNextOccurrence = (
  row: SunRow,
  nextEvent: SunEventView,
): string | null => {
  if (row.kind !== nextEvent.kind || row.timeMs === nextEvent.timeMs) {
    return null;
  }
  return `${nextEvent.isTomorrow ? 'Tomorrow' : 'Today'} ${nextEvent.time}`;
};

const describeAltitude = ({ altitudeDeg }: SunPosition): string => {
  if (Math.abs(altitudeDeg) < 0.5) return 'On the horizon';
  const side = altitudeDeg > 0 ? 'above' : 'below';
  return `${formatDegrees(Math.abs(altitudeDeg))} ${side} the horizon`;
};

/** Describes timeMs, which is within dayView's day, without an event search. */
export const buildSunView = (dayView: SunDayView, timeMs: number): SunView => {
  const position = computeSunPosition(timeMs, dayView.coordinates);
  const nextEvent = dayView.events.find((event) =>
    isUpcoming(event.timeMs, timeMs),
  )!;

  return {
    period: getSunPeriod(position),
    headline:
      dayView.polarText ??
      `${SUN_EVENT_LABELS[nextEvent.kind]} ${formatCountdown(nextEvent.timeMs, timeMs)}`,
    summary: `${describeAltitude(position)} · ${formatBearing(position.azimuthDeg)}`,
    nextEvent,
  };
};
