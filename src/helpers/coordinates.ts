import type { Coordinates } from '@/types/geography';

import { normalizeCoordinateText } from './coordinate-text';

export type Axis = keyof Coordinates;

export const AXES = {
  latitude: { positive: 'N', negative: 'S', limitDeg: 90 },
  longitude: { positive: 'E', negative: 'W', limitDeg: 180 },
} as const;

/** Bounds the search for the boundary of a pair. */
const MAX_PAIR_LENGTH = 100;

/** Seven decimals are about 1 cm, and hide the binary noise of a division by 60. */
const SEXAGESIMAL_FRACTION_DIGITS = 7;

const DECIMAL = String.raw`(?:\d+(?:[.,]\d+|\.)?|[.,]\d+)`;
const AFTER_DEGREES = '(?: ?[°:] ?| )';
const AFTER_MINUTES = "(?: ?[':] ?| )";

/** Only the last of degrees, minutes and seconds may have a fraction. */
const MAGNITUDE = [
  `${DECIMAL}(?: ?°)?`,
  `\\d+${AFTER_DEGREES}${DECIMAL}(?: ?')?`,
  `\\d+${AFTER_DEGREES}\\d+${AFTER_MINUTES}${DECIMAL}(?: ?")?`,
].join('|');

/** Captures the leading letter, the sign, the magnitude and the trailing letter. */
const COORDINATE_PATTERN = new RegExp(
  `^([NSEW]?) ?([+-]?) ?(${MAGNITUDE}) ?([NSEW]?)$`,
);

const trimSeparators = (text: string): string => text.replace(/[ ,;]+$/, '');

const parseMagnitude = (magnitude: string): number | null => {
  const [degrees = 0, minutes, seconds = 0] = magnitude
    .replace(',', '.')
    .split(/[^\d.]+/)
    .filter(Boolean)
    .map(Number);
  if (minutes === undefined) return degrees;
  if (minutes >= 60 || seconds >= 60) return null;
  const totalDeg = degrees + minutes / 60 + seconds / 3600;
  return Number(totalDeg.toFixed(SEXAGESIMAL_FRACTION_DIGITS));
};

/** Returns magnitudeDeg with the sign applied, and never negative zero. */
export const applySign = (magnitudeDeg: number, isNegative: boolean): number =>
  isNegative && magnitudeDeg !== 0 ? -magnitudeDeg : magnitudeDeg;

const parseNormalized = (text: string, axis: Axis): number | null => {
  const match = COORDINATE_PATTERN.exec(text);
  if (!match) return null;
  const [, leadingLetter = '', sign, magnitude = '', trailingLetter] = match;
  const letter = leadingLetter + trailingLetter;
  const { positive, negative } = AXES[axis];

  if (!['', positive, negative].includes(letter)) return null;
  // "-12 N" is a contradiction, and "-12 S" may or may not be a double negative.
  if (letter && sign && !(sign === '+' && letter === positive)) return null;
  // "29 56" may be degrees and minutes, or a latitude and a longitude.
  if (!letter && /^\d+ [\d.,]+$/.test(magnitude)) return null;

  const magnitudeDeg = parseMagnitude(magnitude);
  if (magnitudeDeg === null) return null;
  return applySign(magnitudeDeg, sign === '-' || letter === negative);
};

/** Returns signed degrees, or null when text is unparseable or ambiguous. The range is not checked. */
export const parseCoordinate = (text: string, axis: Axis): number | null =>
  parseNormalized(trimSeparators(normalizeCoordinateText(text)), axis);

const hasLetter = (text: string): boolean => /[NSEW]/.test(text);

const parseHalves = (first: string, second: string): Coordinates | null => {
  if (hasLetter(first) !== hasLetter(second)) return null;
  const isLongitudeFirst = /[EW]/.test(first);
  const latitude = parseNormalized(
    isLongitudeFirst ? second : first,
    'latitude',
  );
  const longitude = parseNormalized(
    isLongitudeFirst ? first : second,
    'longitude',
  );
  return latitude === null || longitude === null
    ? null
    : { latitude, longitude };
};

/** Returns every way to cut text in two at a separator or beside a hemisphere letter. */
const listHalves = (text: string): [string, string][] => [
  ...[...text.matchAll(/ ?[,;/] ?| /g)].map(
    ({ index, 0: separator }): [string, string] => [
      text.slice(0, index),
      text.slice(index + separator.length),
    ],
  ),
  ...[...text.matchAll(/[NSEW](?=\d)/g)].flatMap(({ index }) =>
    [index, index + 1].map((boundary): [string, string] => [
      text.slice(0, boundary),
      text.slice(boundary),
    ]),
  ),
];

/** Returns null unless text has exactly one reading as a pair. The ranges are not checked. */
export const parseCoordinatePair = (text: string): Coordinates | null => {
  const pairText = trimSeparators(normalizeCoordinateText(text)).replace(
    /^[([] ?(.*?) ?[)\]]$/,
    '$1',
  );
  if (pairText.length > MAX_PAIR_LENGTH || COORDINATE_PATTERN.test(pairText)) {
    return null;
  }

  const [reading, ...otherReadings] = listHalves(pairText).flatMap(
    ([first, second]) => parseHalves(first, second) ?? [],
  );
  const isUnique = otherReadings.every(
    ({ latitude, longitude }) =>
      latitude === reading?.latitude && longitude === reading.longitude,
  );
  return reading && isUnique ? reading : null;
};

/** Returns the sign that text states with "+", "-" or a hemisphere letter. text may be incomplete. */
export const readStatedSign = (
  text: string,
  axis: Axis,
): 'positive' | 'negative' | null => {
  const tokens: string[] =
    normalizeCoordinateText(text).match(/^[+-]|[A-Z]+/g) ?? [];
  const { positive, negative } = AXES[axis];
  if (tokens.includes('-') || tokens.includes(negative)) return 'negative';
  if (tokens.includes('+') || tokens.includes(positive)) return 'positive';
  return null;
};

export const removeStatedSign = (text: string): string =>
  normalizeCoordinateText(text)
    .replace(/^[+-]|[NSEW]/g, '')
    .trim();

const formatCoordinate = (valueDeg: number, axis: Axis): string => {
  const digits = Math.abs(valueDeg).toFixed(2);
  const isNegative = valueDeg < 0 && Number(digits) > 0;
  return `${digits}°\u00a0${AXES[axis][isNegative ? 'negative' : 'positive']}`;
};

/** "51.48° N, 0.12° W". */
export const formatCoordinates = ({
  latitude,
  longitude,
}: Coordinates): string =>
  `${formatCoordinate(latitude, 'latitude')}, ${formatCoordinate(longitude, 'longitude')}`;
