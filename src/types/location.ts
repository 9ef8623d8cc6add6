import type { Coordinates, Observer } from './geography';

/** The part of a saved location that the user enters. */
export interface LocationDetails extends Observer {
  name: string;
}

export interface SavedLocation extends LocationDetails {
  id: string;
  /** ISO 8601. */
  createdAt: string;
  /** ISO 8601. */
  updatedAt: string;
}

export interface LocationFix extends Coordinates {
  accuracyM: number;
  /** ISO 8601. */
  timestamp: string;
}

export interface LocationPermission {
  status: 'undetermined' | 'granted' | 'denied';
  /** False when only the system settings can change the status. */
  canAskAgain: boolean;
}

export type LocationSelection =
  { source: 'gps' } | { source: 'saved'; locationId: string };

/** The location whose sky is shown. */
export type ActiveLocation = { label: string; observer: Observer } & (
  { source: 'gps'; fix: LocationFix } | { source: 'saved'; locationId: string }
);

/** What a new location is used for once it is saved: the `purpose` parameter of the form's route. */
export type AddPurpose = 'pick' | 'default';
