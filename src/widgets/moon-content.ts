import {
  computeMoonPosition,
  findMoonPass,
  getPhaseName,
  type MoonPosition,
  type PhaseName,
} from '@/astronomy';
import { normalizeDeg } from '@/helpers/angles';
import {
  buildMaskLayers,
  computeTerminatorRatio,
  EARTHSHINE_OPACITY,
} from '@/helpers/disc-geometry';
import {
  formatAzimuth,
  formatBearing,
  formatCompassPointName,
  formatDegrees,
} from '@/helpers/format-angle';

import { cacheUntilExpiry } from './cache';
import { buildAccessibilityLabel, buildInlineText } from './caption';
import type { TimelineContext } from './context';
import {
  describeEventTime,
  type EventTime,
  RISE_ARROW,
  SET_ARROW,
  toFullValue,
  toShortValue,
} from './event-time';
import type { MoonContent, WidgetCaption, WidgetDisc } from './model';

const DISC_LAYER_COUNT = 10;

/** SF Symbols for a disc that is lit on the right and on the left. */
const PHASE_SYMBOLS: Record<PhaseName, [right: string, left: string]> = {
  'New Moon': ['new.moon', 'new.moon'],
  'Waxing Crescent': ['waxing.crescent', 'waning.crescent'],
  'First Quarter': ['first.quarter', 'last.quarter'],
  'Waxing Gibbous': ['waxing.gibbous', 'waning.gibbous'],
  'Full Moon': ['full.moon', 'full.moon'],
  'Waning Gibbous': ['waxing.gibbous', 'waning.gibbous'],
  'Last Quarter': ['first.quarter', 'last.quarter'],
  'Waning Crescent': ['waxing.crescent', 'waning.crescent'],
};

interface PassTimes {
  rise: EventTime;
  set: EventTime;
  expiryMs: number;
}

const findPassTimes = (
  timeMs: number,
  { observer, format, getDay }: TimelineContext,
): PassTimes => {
  const { riseMs, setMs } = findMoonPass(timeMs, observer);
  const { endMs } = getDay(timeMs);
  return {
    rise: describeEventTime(riseMs, timeMs, format),
    set: describeEventTime(setMs, timeMs, format),
    expiryMs: Math.min(endMs, setMs ?? endMs),
  };
};

const getSymbolName = (
  phaseName: PhaseName,
  brightLimbAngleDeg: number,
): string => {
  const [right, left] = PHASE_SYMBOLS[phaseName];
  return `moonphase.${normalizeDeg(brightLimbAngleDeg) < 180 ? left : right}`;
};

const buildDisc = (position: MoonPosition): WidgetDisc => ({
  terminatorRatio: computeTerminatorRatio(position.illuminationPct),
  limbRotationDeg: normalizeDeg(-position.brightLimbAngleDeg),
  photographRotationDeg: normalizeDeg(-position.northPoleAngleDeg),
  litLayers: buildMaskLayers(position.illuminationPct, DISC_LAYER_COUNT),
  earthshineOpacity: EARTHSHINE_OPACITY,
});

const buildMoonContent = (
  position: MoonPosition,
  { rise, set }: PassTimes,
  caption: WidgetCaption,
): MoonContent => {
  const { isUp, altitudeDeg, azimuthDeg } = position;
  const phaseName = getPhaseName(position.elongationDeg);
  const illuminationText = `${Math.round(position.illuminationPct)}%`;
  const litText = `${illuminationText} lit`;
  const horizonAngle = formatDegrees(Math.abs(altitudeDeg));
  const heightText = `${horizonAngle} ${isUp ? 'up' : 'below'}`;
  const bearing = formatBearing(azimuthDeg);

  return {
    accessibilityLabel: buildAccessibilityLabel(
      [
        `${phaseName}, ${litText}`,
        `${horizonAngle} ${isUp ? 'above' : 'below'} the horizon, at ${formatAzimuth(azimuthDeg)} ${formatCompassPointName(Math.round(azimuthDeg))}`,
        `Moonrise ${rise.spokenText}`,
        `Moonset ${set.spokenText}`,
      ],
      caption,
    ),
    phaseName,
    illuminationText,
    litText,
    subtitle: `${litText} · ${caption.shortLocationLabel}`,
    positionText: `${heightText} · ${bearing}`,
    altitudeText: `${isUp ? RISE_ARROW : SET_ARROW}${horizonAngle}`,
    azimuthText: formatAzimuth(azimuthDeg),
    inlineText: buildInlineText(
      `${illuminationText} · ${heightText}`,
      bearing,
      caption,
    ),
    symbolName: getSymbolName(phaseName, position.brightLimbAngleDeg),
    disc: buildDisc(position),
    positionValues: [
      {
        label: 'Altitude',
        text: horizonAngle,
        suffix: isUp ? '' : 'below',
      },
      { label: 'Azimuth', text: bearing, suffix: '' },
    ],
    passValues: [
      toFullValue('Moonrise', rise, 'Rise'),
      toFullValue('Moonset', set, 'Set'),
    ],
    arrowValues: [toShortValue(RISE_ARROW, rise), toShortValue(SET_ARROW, set)],
    shortValues: [toShortValue('Rise', rise), toShortValue('Set', set)],
  };
};

/** The returned function must be called in time order. */
export const createMoonContentBuilder = (
  context: TimelineContext,
): ((timeMs: number, caption: WidgetCaption) => MoonContent) => {
  const getPassTimes = cacheUntilExpiry((timeMs) =>
    findPassTimes(timeMs, context),
  );
  return (timeMs, caption) =>
    buildMoonContent(
      computeMoonPosition(timeMs, context.observer),
      getPassTimes(timeMs),
      caption,
    );
};
