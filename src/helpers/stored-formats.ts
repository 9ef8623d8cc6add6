import * as v from 'valibot';

import type { LocationFix, SavedLocation } from '@/types/location';
import {
  MAX_TOLERANCE_DEG,
  MIN_TOLERANCE_DEG,
  type Settings,
} from '@/types/settings';

import {
  COORDINATE_ENTRIES,
  createRangeSchema,
  TIMESTAMP_SCHEMA,
} from './schemas';

export interface ParsedState<State> {
  /** The valid part of the stored state. */
  state: Partial<State>;
  /** False when a field or a record was left out of state. */
  isComplete: boolean;
}

export type StateParser<State> = (state: unknown) => ParsedState<State>;

/** The time zone is not looked up: a name that this device lacks is no reason to drop the record. */
const SAVED_LOCATION_SCHEMA = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  name: v.pipe(v.string(), v.nonEmpty()),
  ...COORDINATE_ENTRIES,
  timezone: v.string(),
  createdAt: TIMESTAMP_SCHEMA,
  updatedAt: TIMESTAMP_SCHEMA,
});

const ENVELOPE_SCHEMA = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    state: v.unknown(),
    version: v.pipe(v.number(), v.integer(), v.minValue(1)),
  }),
);

/** Returns null when json is not a `{ state, version }` object. */
export const parseEnvelope = (
  json: string,
): { state: unknown; version: number } | null => {
  const result = v.safeParse(ENVELOPE_SCHEMA, json);
  return result.success ? result.output : null;
};

/** Validates each field separately, so that an invalid one does not discard the others. */
const createFieldParser =
  <State>(schemas: {
    [Field in keyof State]: v.GenericSchema<unknown, State[Field]>;
  }): StateParser<State> =>
  (storedState) => {
    const fields = v.is(v.looseObject({}), storedState) ? storedState : {};
    const state: Partial<State> = {};
    let isComplete = true;
    for (const field in schemas) {
      const result = v.safeParse(schemas[field], fields[field]);
      if (result.success) state[field] = result.output;
      else isComplete = false;
    }
    return { state, isComplete };
  };

export const parseSettingsState = createFieldParser<Settings>({
  locationSource: v.picklist(['gps', 'saved']),
  defaultLocationId: v.nullable(v.string()),
  targetToleranceDeg: createRangeSchema(MIN_TOLERANCE_DEG, MAX_TOLERANCE_DEG),
  clock24h: v.boolean(),
  distanceUnit: v.picklist(['km', 'mi']),
});

export const parseLastFixState = createFieldParser<{
  lastFix: LocationFix | null;
}>({
  lastFix: v.nullable(
    v.object({
      ...COORDINATE_ENTRIES,
      accuracyM: v.number(),
      timestamp: TIMESTAMP_SCHEMA,
    }),
  ),
});

export const parseFirstLaunchState = createFieldParser<{
  hasCompletedFirstLaunch: boolean;
}>({ hasCompletedFirstLaunch: v.boolean() });

const LOCATION_RECORDS_SCHEMA = v.object({
  savedLocations: v.array(v.unknown()),
});

/** Keeps the first valid record of each id. */
export const parseLocationsState: StateParser<{
  savedLocations: SavedLocation[];
}> = (storedState) => {
  if (!v.is(LOCATION_RECORDS_SCHEMA, storedState)) {
    return { state: {}, isComplete: false };
  }
  const locationsById = new Map<string, SavedLocation>();
  for (const record of storedState.savedLocations) {
    const { success, output } = v.safeParse(SAVED_LOCATION_SCHEMA, record);
    if (success && !locationsById.has(output.id)) {
      locationsById.set(output.id, output);
    }
  }
  return {
    state: { savedLocations: [...locationsById.values()] },
    isComplete: locationsById.size === storedState.savedLocations.length,
  };
};
