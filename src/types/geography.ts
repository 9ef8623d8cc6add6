/** Degrees; north and east are positive. */
export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface Observer extends Coordinates {
  /** IANA name. It defines the local day and never changes an instant. */
  timezone: string;
}
