import {
  computeMoonPosition,
  findMoonEvents,
  findNextMoonEvent,
  findNextMoonPhases,
  getPhaseName,
  type MoonEvent,
  type MoonEventKind,
  type MoonPhaseEvent,
  type MoonPosition,
  type PhaseName,
} from '@/astronomy';
import type { Coordinates } from '@/types/geography';
import type { Interval } from '@/types/time';

import { type AltitudeCurve, buildMoonCurve } from './altitude-curve';
import {
  formatCountdown,
  getRoundedDayInterval,
  isUpcoming,
} from './countdown';
import { formatBearing } from './format-angle';
import {
  formatClockTime,
  formatDayAndMonth,
  type TimeFormat,
} from './format-time';
import { roundToMinute } from './time';

const PHASE_COUNT = 4;
const EVENT_KINDS: MoonEventKind[] = ['moonrise', 'moonset'];
const EVENT_VERBS = { moonrise: 'rises', moonset: 'sets' };

export interface MoonEventView extends MoonEvent {
  time: string;
  bearing: string;
}

export interface MoonPhaseView extends MoonPhaseEvent {
  date: string;
}

/** Everything that needs a search. It holds for the whole day, and its times are rounded to the minute. */
export interface MoonDayView {
  coordinates: Coordinates;
  curve: AltitudeCurve;
  /** In time order. */
  events: MoonEventView[];
  missingKinds: MoonEventKind[];
  eventAfterDay: MoonEvent | null;
  /** One more than is shown, since the first can pass during the day. */
  phases: MoonPhaseView[];
}

export type HorizonRelation = 'Above' | 'On' | 'Below';

export interface MoonView {
  position: MoonPosition;
  phaseName: PhaseName;
  /** "70% illuminated · sets in 10 h 25 m". */
  summary: string;
  horizonRelation: HorizonRelation;
  /** The day's first events that are no longer upcoming. */
  pastEventCount: number;
  nextPhases: MoonPhaseView[];
}

export const buildMoonDayView = (
  day: Interval,
  coordinates: Coordinates,
  format: TimeFormat,
): MoonDayView => {
  const interval = getRoundedDayInterval(day);
  const events = findMoonEvents(interval, coordinates).map((event) => {
    const timeMs = roundToMinute(event.timeMs);
    const { azimuthDeg } = computeMoonPosition(event.timeMs, coordinates);
    return {
      kind: event.kind,
      timeMs,
      time: formatClockTime(timeMs, format),
      bearing: formatBearing(azimuthDeg),
    };
  });
  const eventAfterDay = findNextMoonEvent(interval.endMs - 1, coordinates);
  const phases = findNextMoonPhases(day.startMs, PHASE_COUNT + 1).map(
    (event) => {
      const timeMs = roundToMinute(event.timeMs);
      const date = formatDayAndMonth(timeMs, format.timezone);
      return { phase: event.phase, timeMs, date };
    },
  );

  return {
    coordinates,
    curve: buildMoonCurve(day, coordinates),
    events,
    missingKinds: EVENT_KINDS.filter((kind) =>
      events.every((event) => event.kind !== kind),
    ),
    eventAfterDay: eventAfterDay && {
      kind: eventAfterDay.kind,
      timeMs: roundToMinute(eventAfterDay.timeMs),
    },
    phases,
  };
};

/** The moon rises with its center below 0°, so near an event isUp and the sign of altitudeDeg disagree. */
const getHorizonRelation = (
  isUp: boolean,
  altitudeDeg: number,
): HorizonRelation => {
  if (isUp && altitudeDeg > 0) return 'Above';
  if (!isUp && altitudeDeg < 0) return 'Below';
  return 'On';
};

/** Describes timeMs, which is within dayView's day, without an event search. */
export const buildMoonView = (
  dayView: MoonDayView,
  timeMs: number,
): MoonView => {
  const position = computeMoonPosition(timeMs, dayView.coordinates);
  const pastEventCount = dayView.events.filter(
    (event) => !isUpcoming(event.timeMs, timeMs),
  ).length;
  const nextEvent = dayView.events[pastEventCount] ?? dayView.eventAfterDay;
  // It follows the rounded event times, so it never contradicts the countdown.
  const isUp = nextEvent ? nextEvent.kind === 'moonset' : position.isUp;
  const illumination = `${Math.round(position.illuminationPct)}% illuminated`;

  return {
    position,
    phaseName: getPhaseName(position.elongationDeg),
    summary: nextEvent
      ? `${illumination} · ${EVENT_VERBS[nextEvent.kind]} ${formatCountdown(nextEvent.timeMs, timeMs)}`
      : illumination,
    horizonRelation: getHorizonRelation(isUp, position.altitudeDeg),
    pastEventCount,
    nextPhases: dayView.phases
      .filter((phase) => phase.timeMs > timeMs)
      .slice(0, PHASE_COUNT),
  };
};
