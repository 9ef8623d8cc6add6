import {
  CIVIL_TWILIGHT_ALTITUDE_DEG,
  type SunDay,
  type SunEventKind,
  type SunPosition,
  SUNRISE_ALTITUDE_DEG,
} from '@/astronomy';

import {
  formatClockTime,
  formatDayOffset,
  formatDuration,
  type TimeFormat,
} from './format-time';
import { MINUTE_MS, roundToMinute } from './time';

/** In the order of a day. */
export const SUN_EVENT_KINDS: readonly SunEventKind[] = [
  'firstLight',
  'sunrise',
  'solarNoon',
  'sunset',
  'lastLight',
];

export const SUN_EVENT_LABELS: Record<SunEventKind, string> = {
  firstLight: 'First light',
  sunrise: 'Sunrise',
  solarNoon: 'Solar noon',
  sunset: 'Sunset',
  lastLight: 'Last light',
};

const POLAR_TEXTS = {
  none: null,
  day: 'Sun does not set',
  night: 'Sun does not rise',
};

export type SunPeriod = 'day' | 'twilight' | 'night';

export interface SunEventSummary {
  kind: SunEventKind;
  label: string;
  /** Rounded to the minute. Null when the day has no such event. */
  timeMs: number | null;
  /** "16:23", "4:23 PM" or "None". */
  text: string;
  /** "+1" or "−1" when the time is on another date, or else "". */
  dayOffset: string;
  /** Why the event is missing, such as "Light all night". Null when it occurs. */
  missingReason: string | null;
}

export interface SunSummary {
  events: Record<SunEventKind, SunEventSummary>;
  /** "8 h 26 m": the difference of the displayed sunset and sunrise. */
  dayLength: string;
  /** "Sun does not set", "Sun does not rise" or null. */
  polarText: string | null;
}

const getMissingReason = (
  kind: SunEventKind,
  polar: SunDay['polar'],
): string => {
  if (kind === 'firstLight' || kind === 'lastLight') {
    return polar === 'night' ? 'Dark all day' : 'Light all night';
  }
  return polar === 'night' ? 'Sun stays down' : 'Sun stays up';
};

/** Returns sunDay as the app and the widgets display it. referenceMs is any time on its date. */
export const summarizeSunDay = (
  sunDay: SunDay,
  referenceMs: number,
  format: TimeFormat,
): SunSummary => {
  const summarizeEvent = (kind: SunEventKind): SunEventSummary => {
    const isoTime = sunDay[kind];
    const label = SUN_EVENT_LABELS[kind];
    if (isoTime === null) {
      return {
        kind,
        label,
        timeMs: null,
        text: 'None',
        dayOffset: '',
        missingReason: getMissingReason(kind, sunDay.polar),
      };
    }
    const timeMs = roundToMinute(Date.parse(isoTime));
    return {
      kind,
      label,
      timeMs,
      text: formatClockTime(timeMs, format),
      dayOffset: formatDayOffset(timeMs, referenceMs, format.timezone),
      missingReason: null,
    };
  };

  const sunrise = summarizeEvent('sunrise');
  const sunset = summarizeEvent('sunset');
  const dayLengthMs =
    sunrise.timeMs !== null && sunset.timeMs !== null
      ? sunset.timeMs - sunrise.timeMs
      : sunDay.dayLengthMin * MINUTE_MS;

  return {
    events: {
      firstLight: summarizeEvent('firstLight'),
      sunrise,
      solarNoon: summarizeEvent('solarNoon'),
      sunset,
      lastLight: summarizeEvent('lastLight'),
    },
    dayLength: formatDuration(dayLengthMs),
    polarText: POLAR_TEXTS[sunDay.polar],
  };
};

/** Uses the thresholds of the events: day from sunrise to sunset, and night from last light to first light. */
export const getSunPeriod = ({
  geometricAltitudeDeg,
}: Pick<SunPosition, 'geometricAltitudeDeg'>): SunPeriod => {
  if (geometricAltitudeDeg > SUNRISE_ALTITUDE_DEG) return 'day';
  return geometricAltitudeDeg > CIVIL_TWILIGHT_ALTITUDE_DEG
    ? 'twilight'
    : 'night';
};
