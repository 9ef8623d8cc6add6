import {
  DAY_MS,
  getDayOffset,
  HOUR_MS,
  MINUTE_MS,
  roundToMinute,
  toLocalDateTime,
} from './time';

export interface TimeFormat {
  timezone: string;
  clock24h: boolean;
}

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(
  ' ',
);
const WEEKDAY_NAMES = 'Mon Tue Wed Thu Fri Sat Sun'.split(' ');

const padTwoDigits = (value: number): string => String(value).padStart(2, '0');

/** Formats a clock reading, with seconds truncated: "17:40" or "5:40 PM". */
export const formatClockTime = (timeMs: number, format: TimeFormat): string => {
  const { hour, minute } = toLocalDateTime(timeMs, format.timezone);
  if (format.clock24h) {
    return `${padTwoDigits(hour)}:${padTwoDigits(minute)}`;
  }
  return `${hour % 12 || 12}:${padTwoDigits(minute)} ${hour < 12 ? 'AM' : 'PM'}`;
};

/** Formats the time of an event, rounded to the nearest minute. */
export const formatEventTime = (timeMs: number, format: TimeFormat): string =>
  formatClockTime(roundToMinute(timeMs), format);

/** Returns "+1" or "−1" when the displayed event time is not on the date of referenceMs, or else "". */
export const formatDayOffset = (
  eventTimeMs: number,
  referenceMs: number,
  timezone: string,
): string => {
  const offset = getDayOffset(
    roundToMinute(eventTimeMs),
    referenceMs,
    timezone,
  );
  if (offset === 0) return '';
  return offset > 0 ? `+${offset}` : `−${-offset}`;
};

/** "17 Jan". */
export const formatDayAndMonth = (timeMs: number, timezone: string): string => {
  const { day, month } = toLocalDateTime(timeMs, timezone);
  return `${day} ${MONTH_NAMES[month - 1]}`;
};

/** "Sun 17 Jan". */
export const formatWeekdayAndDate = (
  timeMs: number,
  timezone: string,
): string => {
  const { weekday } = toLocalDateTime(timeMs, timezone);
  return `${WEEKDAY_NAMES[weekday - 1]} ${formatDayAndMonth(timeMs, timezone)}`;
};

/** "at 11:05", "tomorrow at 11:05" or "on 9 Jan at 12:20". */
export const formatUpcomingEventTime = (
  eventTimeMs: number,
  nowMs: number,
  format: TimeFormat,
): string => {
  const displayedMs = roundToMinute(eventTimeMs);
  const time = `at ${formatClockTime(displayedMs, format)}`;
  const dayOffset = getDayOffset(displayedMs, nowMs, format.timezone);
  if (dayOffset <= 0) return time;
  if (dayOffset === 1) return `tomorrow ${time}`;
  return `on ${formatDayAndMonth(displayedMs, format.timezone)} ${time}`;
};

/** "8 h 26 m", rounded to the nearest minute. */
export const formatDuration = (durationMs: number): string => {
  const minuteCount = Math.round(durationMs / MINUTE_MS);
  return `${Math.floor(minuteCount / 60)} h ${padTwoDigits(minuteCount % 60)} m`;
};

/** "just now", "12 min ago", "3 h ago" or "2 days ago". */
export const formatAge = (ageMs: number): string => {
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  const dayCount = Math.floor(ageMs / DAY_MS);
  return dayCount === 1 ? '1 day ago' : `${dayCount} days ago`;
};
