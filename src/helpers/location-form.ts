import * as v from 'valibot';

import type { Coordinates } from '@/types/geography';
import type { LocationDetails } from '@/types/location';

import {
  applySign,
  AXES,
  type Axis,
  parseCoordinate,
  parseCoordinatePair,
  readStatedSign,
  removeStatedSign,
} from './coordinates';
import { cleanText, foldCase } from './normalize-text';

export const MAX_NAME_LENGTH = 40;

/** The text of a coordinate field, and the state of its hemisphere control. */
export interface CoordinateInput {
  text: string;
  isNegative: boolean;
}

export interface LocationFormValues extends Record<Axis, CoordinateInput> {
  name: string;
  timezone: string;
}

export const AXIS_LABELS = { latitude: 'Latitude', longitude: 'Longitude' };

const AXIS_EXAMPLES = {
  latitude: 'a latitude like 51.48 or 51°28′48″\u00a0N',
  longitude: 'a longitude like 13.23 or 13°13′48″\u00a0E',
};

/** Keeps every digit of valueDeg. */
export const toCoordinateInput = (valueDeg: number): CoordinateInput => {
  const magnitudeDeg = Math.abs(valueDeg);
  // String uses exponent notation below 1e-6, which the field does not accept.
  const [mantissa = '', exponent] = String(magnitudeDeg).split('e-');
  const text = exponent
    ? `0.${'0'.repeat(Number(exponent) - 1)}${mantissa.replace('.', '')}`
    : mantissa;
  return { text, isNegative: valueDeg < 0 };
};

/** The hemisphere follows a pair, or a sign that is typed or deleted, and otherwise keeps its value. */
export const changeCoordinateText = (
  previous: CoordinateInput,
  text: string,
  axis: Axis,
): CoordinateInput => {
  const pair = parseCoordinatePair(text);
  if (pair) return { text, isNegative: pair[axis] < 0 };
  const sign = readStatedSign(text, axis);
  const followsText = sign ?? readStatedSign(previous.text, axis);
  return {
    text,
    isNegative: followsText ? sign === 'negative' : previous.isNegative,
  };
};

/** Removes a typed sign, which could otherwise contradict the control. */
export const changeHemisphere = (
  { text }: CoordinateInput,
  isNegative: boolean,
  axis: Axis,
): CoordinateInput => ({
  text: readStatedSign(text, axis) ? removeStatedSign(text) : text,
  isNegative,
});

const createCoordinateSchema = (
  axis: Axis,
): v.GenericSchema<CoordinateInput, number> => {
  const { limitDeg } = AXES[axis];
  return v.pipe(
    v.object({ text: v.string(), isNegative: v.boolean() }),
    v.transform(({ text, isNegative }) => {
      const valueDeg = parseCoordinate(text, axis);
      return valueDeg === null
        ? null
        : applySign(Math.abs(valueDeg), isNegative);
    }),
    v.number(`Enter ${AXIS_EXAMPLES[axis]}.`),
    v.check(
      (valueDeg) => Math.abs(valueDeg) <= limitDeg,
      `${AXIS_LABELS[axis]} must be between −${limitDeg} and ${limitDeg}.`,
    ),
  );
};

const COORDINATES_SCHEMA = v.object({
  latitude: createCoordinateSchema('latitude'),
  longitude: createCoordinateSchema('longitude'),
});

/** Returns null unless both fields are valid, or one holds a valid pair. */
export const readCoordinates = (
  inputs: Record<Axis, CoordinateInput>,
): Coordinates | null => {
  const pair =
    parseCoordinatePair(inputs.latitude.text) ??
    parseCoordinatePair(inputs.longitude.text);
  const result = v.safeParse(
    COORDINATES_SCHEMA,
    pair
      ? {
          latitude: toCoordinateInput(pair.latitude),
          longitude: toCoordinateInput(pair.longitude),
        }
      : inputs,
  );
  return result.success ? result.output : null;
};

/** otherNames are the names of the saved locations, except the one that is being edited. */
export const createLocationFormSchema = (
  otherNames: string[],
): v.GenericSchema<LocationFormValues, LocationDetails> => {
  const foldedNames = new Set(otherNames.map(foldCase));
  return v.object({
    name: v.pipe(
      v.string(),
      v.transform((name) => cleanText(name).normalize()),
      v.regex(/[^ \u200c\u200d\ufe0f]/, 'Enter a name for this place.'),
      // Counts code points: Hermes has no Intl.Segmenter for graphemes.
      v.check(
        (name) => [...name].length <= MAX_NAME_LENGTH,
        `Use ${MAX_NAME_LENGTH} characters or fewer.`,
      ),
      v.check(
        (name) => !foldedNames.has(foldCase(name)),
        'You already have a place with this name.',
      ),
    ),
    ...COORDINATES_SCHEMA.entries,
    timezone: v.string(),
  });
};

export const createLocationFormValues = (
  location: LocationDetails | null,
  deviceTimezone: string,
): LocationFormValues =>
  location
    ? {
        name: location.name,
        latitude: toCoordinateInput(location.latitude),
        longitude: toCoordinateInput(location.longitude),
        timezone: location.timezone,
      }
    : {
        name: '',
        latitude: { text: '', isNegative: false },
        longitude: { text: '', isNegative: false },
        timezone: deviceTimezone,
      };
