import * as v from 'valibot';

export const createRangeSchema = (
  minimum: number,
  maximum: number,
): v.GenericSchema<number> =>
  v.pipe(v.number(), v.minValue(minimum), v.maxValue(maximum));

export const TIMESTAMP_SCHEMA = v.pipe(v.string(), v.isoTimestamp());

export const COORDINATE_ENTRIES = {
  latitude: createRangeSchema(-90, 90),
  longitude: createRangeSchema(-180, 180),
};
