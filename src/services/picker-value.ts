import { clamp } from '@/helpers/math';
import { toLocalDateTime } from '@/helpers/time';

import type { DateTimePickerProps } from './types';

/**
 * The native pickers edit the local date and time as if they were UTC, and luxon applies the
 * real time zone. Given a name that it lacks, a native picker would use the device's zone.
 */
const PICKER_TIMEZONE = 'UTC';

type PickerValue = Pick<
  DateTimePickerProps,
  'mode' | 'valueMs' | 'timezone' | 'minimumMs' | 'maximumMs'
>;

interface NativePickerProps {
  mode: DateTimePickerProps['mode'];
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  timeZoneName: string;
}

const toPickerDate = (timeMs: number, timezone: string): Date =>
  toLocalDateTime(timeMs, timezone)
    .setZone(PICKER_TIMEZONE, { keepLocalTime: true })
    .toJSDate();

export const toNativePickerProps = ({
  mode,
  valueMs,
  timezone,
  minimumMs,
  maximumMs,
}: PickerValue): NativePickerProps => ({
  mode,
  value: toPickerDate(valueMs, timezone),
  minimumDate: toPickerDate(minimumMs, timezone),
  maximumDate: toPickerDate(maximumMs, timezone),
  timeZoneName: PICKER_TIMEZONE,
});

/** Returns valueMs with the fields that mode edits taken from pickerDate, within the limits. */
export const applyPickerDate = (
  { mode, valueMs, timezone, minimumMs, maximumMs }: PickerValue,
  pickerDate: Date,
): number => {
  const { year, month, day, hour, minute } = toLocalDateTime(
    pickerDate.getTime(),
    PICKER_TIMEZONE,
  );
  const fields =
    mode === 'date'
      ? { year, month, day }
      : { hour, minute, second: 0, millisecond: 0 };
  const timeMs = toLocalDateTime(valueMs, timezone).set(fields).toMillis();
  return clamp(timeMs, minimumMs, maximumMs);
};
