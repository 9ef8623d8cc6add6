import {
  computeSunDay,
  computeSunPosition,
  findNextSunEvent,
  type SunDay,
  type SunEventKind,
} from '@/astronomy';
import {
  type AltitudeCurve,
  buildSunCurve,
  getCurvePoint,
} from '@/helpers/altitude-curve';
import {
  getSunPeriod,
  summarizeSunDay,
  SUN_EVENT_LABELS,
  type SunSummary,
} from '@/helpers/sun-summary';

import { cropCurve } from './arc';
import { cacheUntilExpiry } from './cache';
import { buildAccessibilityLabel, buildInlineText } from './caption';
import type { TimelineContext } from './context';
import {
  describeEventTime,
  type EventTime,
  joinWords,
  RISE_ARROW,
  SET_ARROW,
  toFullValue,
  toShortValue,
} from './event-time';
import type { SunContent, WidgetCaption, WidgetValue } from './model';
import { HORIZON_EVENT_KINDS } from './snapshot';

interface LabeledTime extends EventTime {
  label: string;
}

interface SunDayDetails extends Omit<SunSummary, 'events'> {
  polar: SunDay['polar'];
  times: Record<Exclude<SunEventKind, 'solarNoon'>, LabeledTime>;
  curve: AltitudeCurve;
  expiryMs: number;
}

interface NextEvent extends LabeledTime {
  symbolName: string;
  expiryMs: number;
}

const computeDayDetails = (
  timeMs: number,
  { observer, format, getDay }: TimelineContext,
): SunDayDetails => {
  const day = getDay(timeMs);
  const sunDay = computeSunDay(timeMs, observer);
  const { events, ...texts } = summarizeSunDay(sunDay, timeMs, format);
  const describeKind = (kind: SunEventKind): LabeledTime => ({
    label: events[kind].label,
    ...describeEventTime(events[kind].timeMs, timeMs, format),
  });
  return {
    ...texts,
    polar: sunDay.polar,
    times: {
      firstLight: describeKind('firstLight'),
      sunrise: describeKind('sunrise'),
      sunset: describeKind('sunset'),
      lastLight: describeKind('lastLight'),
    },
    curve: cropCurve(buildSunCurve(day, observer)),
    expiryMs: day.endMs,
  };
};

const findNextEvent = (
  timeMs: number,
  { observer, format, getDay }: TimelineContext,
): NextEvent => {
  // The search covers more than a year, in which the sun rises and sets at every latitude.
  const event = findNextSunEvent(timeMs, observer, HORIZON_EVENT_KINDS)!;
  const { endMs } = getDay(timeMs);
  return {
    label: SUN_EVENT_LABELS[event.kind],
    ...describeEventTime(event.timeMs, timeMs, format),
    symbolName: `${event.kind}.fill`,
    expiryMs: Math.min(endMs, event.timeMs),
  };
};

const toValue = (time: LabeledTime): WidgetValue =>
  toFullValue(time.label, time);

const toSentence = ({ label, spokenText }: LabeledTime): string =>
  `${label} ${spokenText}`;

/** Screen readers pronounce the "m" of "8 h 26 m" as metres. */
const toSpokenDuration = (duration: string): string =>
  duration.replace(/(\d+) h 0?(\d+) m/, '$1 hr $2 min');

const buildLabels = (
  { times, polarText, dayLength }: SunDayDetails,
  next: NextEvent,
  caption: WidgetCaption,
) => {
  const status = [polarText ?? '', `Next: ${toSentence(next)}`];
  const light = [times.firstLight, times.lastLight].map(toSentence);
  const horizon = [times.sunrise, times.sunset].map(toSentence);
  const length = `Day length ${toSpokenDuration(dayLength)}`;
  const buildLabel = (...sentences: string[]): string =>
    buildAccessibilityLabel(sentences, caption);
  return {
    accessibilityLabel: buildLabel(
      ...status,
      ...(polarText ? [] : horizon),
      ...light,
      length,
    ),
    nextEventAccessibilityLabel: buildLabel(...status),
    lightAccessibilityLabel: buildLabel(...status, ...light),
    dayLengthAccessibilityLabel: buildLabel(length),
  };
};

const buildValues = (
  { times, polar, polarText }: SunDayDetails,
  next: NextEvent,
) => {
  const { firstLight, sunrise, sunset, lastLight } = times;
  const nextEvent = toShortValue(next.label, next);
  const shared = {
    nextEvent,
    lightValues: [firstLight, lastLight].map(toValue),
  };

  if (polarText) {
    return {
      ...shared,
      headline: { label: `Polar ${polar}`, text: polarText, suffix: '' },
      title: { label: '', text: polarText, suffix: '' },
      dayValues: [firstLight, next, lastLight].map(toValue),
      arrowValues: [nextEvent],
    };
  }
  return {
    ...shared,
    headline: nextEvent,
    title: { ...nextEvent, label: '', text: `${next.label} ${nextEvent.text}` },
    dayValues: [firstLight, sunrise, sunset, lastLight].map(toValue),
    arrowValues: [
      toShortValue(RISE_ARROW, sunrise),
      toShortValue(SET_ARROW, sunset),
    ],
  };
};

/** The returned function must be called in time order. */
export const createSunContentBuilder = (
  context: TimelineContext,
): ((timeMs: number, caption: WidgetCaption) => SunContent) => {
  const getDayDetails = cacheUntilExpiry((timeMs) =>
    computeDayDetails(timeMs, context),
  );
  const getNextEvent = cacheUntilExpiry((timeMs) =>
    findNextEvent(timeMs, context),
  );

  return (timeMs, caption) => {
    const details = getDayDetails(timeMs);
    const next = getNextEvent(timeMs);
    const values = buildValues(details, next);
    const { title } = values;
    return {
      ...buildLabels(details, next, caption),
      ...values,
      isUp:
        getSunPeriod(computeSunPosition(timeMs, context.observer)) === 'day',
      isPolar: details.polar !== 'none',
      subtitle: `${details.dayLength} · ${caption.shortLocationLabel}`,
      inlineText: buildInlineText(
        joinWords(title.text, title.suffix),
        '',
        caption,
      ),
      symbolName: next.symbolName,
      dayLengthText: details.dayLength,
      arc: details.curve,
      marker: getCurvePoint(details.curve, timeMs),
    };
  };
};
