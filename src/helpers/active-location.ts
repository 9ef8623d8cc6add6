import type {
  ActiveLocation,
  LocationFix,
  LocationSelection,
  SavedLocation,
} from '@/types/location';
import type { Settings } from '@/types/settings';

import { isValidTimezone, MINUTE_MS } from './time';

export const GPS_LOCATION_LABEL = 'Current location';
export const FIX_FRESHNESS_MS = 15 * MINUTE_MS;

export interface LocationInputs extends Pick<
  Settings,
  'locationSource' | 'defaultLocationId'
> {
  /** Overrides locationSource and defaultLocationId when it is not null. */
  pickedLocation: LocationSelection | null;
  savedLocations: SavedLocation[];
  lastFix: LocationFix | null;
  isGpsAvailable: boolean;
  deviceTimezone: string;
}

export const getFixAgeMs = (fix: LocationFix, nowMs: number): number =>
  nowMs - Date.parse(fix.timestamp);

export const isFixFresh = (fix: LocationFix, nowMs: number): boolean =>
  getFixAgeMs(fix, nowMs) <= FIX_FRESHNESS_MS;

const findSavedLocation = (
  { savedLocations, deviceTimezone }: LocationInputs,
  locationId: string | null | undefined,
): ActiveLocation | null => {
  const location = savedLocations.find(({ id }) => id === locationId);
  if (!location) return null;
  const { id, name, latitude, longitude, timezone } = location;
  return {
    source: 'saved',
    locationId: id,
    label: name,
    observer: {
      latitude,
      longitude,
      timezone: isValidTimezone(timezone) ? timezone : deviceTimezone,
    },
  };
};

const resolveGpsSource = (inputs: LocationInputs): ActiveLocation | null => {
  const { lastFix, deviceTimezone } = inputs;
  const gpsLocation: ActiveLocation | null = lastFix && {
    source: 'gps',
    fix: lastFix,
    label: GPS_LOCATION_LABEL,
    observer: {
      latitude: lastFix.latitude,
      longitude: lastFix.longitude,
      timezone: deviceTimezone,
    },
  };
  const savedLocation =
    findSavedLocation(inputs, inputs.defaultLocationId) ??
    findSavedLocation(inputs, inputs.savedLocations[0]?.id);

  return inputs.isGpsAvailable
    ? (gpsLocation ?? savedLocation)
    : (savedLocation ?? gpsLocation);
};

/** Returns the picked location, or else the selection that the settings make. */
export const getLocationSelection = ({
  pickedLocation,
  locationSource,
  defaultLocationId,
}: Pick<
  LocationInputs,
  'pickedLocation' | 'locationSource' | 'defaultLocationId'
>): LocationSelection =>
  pickedLocation ??
  (locationSource === 'saved' && defaultLocationId !== null
    ? { source: 'saved', locationId: defaultLocationId }
    : { source: 'gps' });

/** Returns null when there is neither a fix nor a saved location. */
export const resolveActiveLocation = (
  inputs: LocationInputs,
): ActiveLocation | null => {
  const selection = getLocationSelection(inputs);
  const selectedLocation =
    selection.source === 'saved'
      ? findSavedLocation(inputs, selection.locationId)
      : null;
  return selectedLocation ?? resolveGpsSource(inputs);
};
