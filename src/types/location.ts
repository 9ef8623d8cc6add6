import type { Coordinates, Observer } from './geography';

export interface SavedLocation extends Observer {
  id: string;
  name: string;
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
