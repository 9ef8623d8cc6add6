import { GPS_LOCATION_LABEL } from '@/helpers/active-location';
import { isValidTimezone } from '@/helpers/time';
import type { Observer } from '@/types/geography';

import type { WidgetDevice } from './model';
import type { SnapshotInputs } from './snapshot';

/** "Current location" does not fit the corner of a small widget. */
const SHORT_GPS_LABEL = 'Here';

export interface WidgetLocation {
  label: string;
  shortLabel: string;
  observer: Observer;
}

const selectTimezone = (...candidates: (string | undefined)[]): string =>
  candidates.find((timezone) => timezone && isValidTimezone(timezone)) ?? 'UTC';

/** A stored fix that is dated in the future follows a clock change, and any fix replaces it. */
const isStoredFixNewer = (
  { fixTime }: SnapshotInputs,
  refreshFixTime: string,
  nowMs: number,
): boolean => {
  if (fixTime === null) return false;
  const storedMs = Date.parse(fixTime);
  return storedMs > Date.parse(refreshFixTime) && storedMs <= nowMs;
};

/** A GPS position uses the device's time zone, and a saved location uses its own. */
export const resolveWidgetLocation = (
  snapshot: SnapshotInputs,
  nowMs: number,
  device?: WidgetDevice,
): WidgetLocation => {
  const { observer, locationLabel, locationSource, fixTime } = snapshot;
  const fix = device?.fix;

  // With the GPS source and no fix, the app falls back to a saved location.
  if (locationSource === 'saved' || (fixTime === null && !fix)) {
    const timezone = selectTimezone(observer.timezone, device?.timezone);
    return {
      label: locationLabel,
      shortLabel: locationLabel,
      observer: { ...observer, timezone },
    };
  }

  const { latitude, longitude } =
    fix && !isStoredFixNewer(snapshot, fix.timestamp, nowMs) ? fix : observer;
  const timezone = selectTimezone(device?.timezone, observer.timezone);
  return {
    label: GPS_LOCATION_LABEL,
    shortLabel: SHORT_GPS_LABEL,
    observer: { latitude, longitude, timezone },
  };
};
