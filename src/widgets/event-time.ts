import {
  formatDayAndMonth,
  formatDayOffset,
  formatEventTime,
  type TimeFormat,
} from '@/helpers/format-time';
import { getDayOffset, roundToMinute } from '@/helpers/time';

import type { WidgetValue } from './model';

export const RISE_ARROW = '↑';
export const SET_ARROW = '↓';

const SPOKEN_DAYS: Record<number, string> = {
  [-1]: ' yesterday',
  0: '',
  1: ' tomorrow',
};

export interface EventTime {
  /** "16:23", "4:23" or "None". */
  text: string;
  /** The period and the day offset, such as "PM +1". */
  suffix: string;
  /** "9 Jan" for an event that is two or more days away, or else null. */
  date: string | null;
  /** "4:23 PM tomorrow". */
  spokenText: string;
}

export const joinWords = (...words: (string | undefined)[]): string =>
  words.filter(Boolean).join(' ');

export const describeEventTime = (
  eventTimeMs: number | null,
  referenceMs: number,
  format: TimeFormat,
): EventTime => {
  if (eventTimeMs === null) {
    return { text: 'None', suffix: '', date: null, spokenText: 'none' };
  }
  const { timezone } = format;
  const displayedMs = roundToMinute(eventTimeMs);
  const time = formatEventTime(displayedMs, format);
  const [text = time, period = ''] = time.split(' ');
  const dayOffset = getDayOffset(displayedMs, referenceMs, timezone);
  const spokenDay = SPOKEN_DAYS[dayOffset];

  if (spokenDay === undefined) {
    const date = formatDayAndMonth(displayedMs, timezone);
    return { text, suffix: period, date, spokenText: `${time} on ${date}` };
  }
  // formatDayOffset also returns '' for 0, but only after two time zone lookups.
  const dayMarker =
    dayOffset === 0 ? '' : formatDayOffset(displayedMs, referenceMs, timezone);
  return {
    text,
    suffix: joinWords(period, dayMarker),
    date: null,
    spokenText: `${time}${spokenDay}`,
  };
};

/** A distant event shows its date in place of its time. */
export const toShortValue = (
  label: string,
  { text, suffix, date }: EventTime,
): WidgetValue =>
  date === null ? { label, text, suffix } : { label, text: date, suffix: '' };

/** A distant event shows its date in the label, after shortLabel. */
export const toFullValue = (
  label: string,
  { text, suffix, date }: EventTime,
  shortLabel = label,
): WidgetValue => ({
  label: date === null ? label : `${shortLabel} ${date}`,
  text,
  suffix,
});
