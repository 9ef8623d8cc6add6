import type { Interval } from '@/types/time';

import { getDayFraction } from './altitude-curve';
import {
  formatClockTime,
  formatWeekdayAndDate,
  type TimeFormat,
} from './format-time';
import { formatTimezoneName, formatUtcOffset } from './format-timezone';
import { toLocalDateTime } from './time';

const HOURS_24H = [0, 6, 12, 18, 24].map((hour) => ({
  hour,
  text: String(hour).padStart(2, '0'),
}));

/** "12 AM" at both ends would touch its neighbours on a narrow phone. */
const HOURS_12H = [
  { hour: 6, text: '6 AM' },
  { hour: 12, text: '12 PM' },
  { hour: 18, text: '6 PM' },
];

export interface HourLabel {
  /** From 0 to 1 over the day. */
  x: number;
  text: string;
}

export interface StepperLabels {
  /** "Today", "Mon" or, in another year, "Mon 2031". */
  day: string;
  /** "17 Jan". */
  date: string;
  /** "Sun 17 Jan 2027". */
  fullDate: string;
  time: string;
}

/** Each label is at its clock time, so they are unevenly spaced on a 23- or 25-hour day. */
export const buildHourLabels = (
  day: Interval,
  format: TimeFormat,
): HourLabel[] => {
  const dayStart = toLocalDateTime(day.startMs, format.timezone);
  return (format.clock24h ? HOURS_24H : HOURS_12H).map(({ hour, text }) => ({
    x: getDayFraction(day, dayStart.set({ hour }).toMillis()),
    text,
  }));
};

export const buildStepperLabels = (
  timeMs: number,
  nowMs: number,
  format: TimeFormat,
): StepperLabels => {
  const { year, ordinal } = toLocalDateTime(timeMs, format.timezone);
  const now = toLocalDateTime(nowMs, format.timezone);
  const weekdayAndDate = formatWeekdayAndDate(timeMs, format.timezone);
  const [weekday, ...dateWords] = weekdayAndDate.split(' ');
  const dayInSameYear = ordinal === now.ordinal ? 'Today' : weekday!;
  return {
    day: year === now.year ? dayInSameYear : `${weekday} ${year}`,
    date: dateWords.join(' '),
    fullDate: `${weekdayAndDate} ${year}`,
    time: formatClockTime(timeMs, format),
  };
};

/** "New York time (UTC−5)", or "Times in UTC" for a zone that is named by its offset. */
export const formatTimezoneNote = (
  timeMs: number,
  timezone: string,
): string => {
  const name = formatTimezoneName(timezone);
  const offset = formatUtcOffset(toLocalDateTime(timeMs, timezone).offset);
  return name === offset ? `Times in ${name}` : `${name} time (${offset})`;
};
