export interface SunPosition {
  /** Topocentric, without refraction. */
  geometricAltitudeDeg: number;
  /** Refracted: the value to display. */
  altitudeDeg: number;
  /** Clockwise from true north, in [0, 360). */
  azimuthDeg: number;
}

export interface MoonPosition extends SunPosition {
  /** From the centre of the Earth. */
  distanceKm: number;
  eclipticLonDeg: number;
  eclipticLatDeg: number;
  illuminationPct: number;
  /** 0 at full moon, 180 at new moon. */
  phaseAngleDeg: number;
  /** The moon's ecliptic longitude minus the sun's, in [0, 360). */
  elongationDeg: number;
  /** Counterclockwise from the zenith direction as the observer sees it: 0 up, 90 left. */
  brightLimbAngleDeg: number;
  /** Direction of the ecliptic north pole, measured like brightLimbAngleDeg. */
  northPoleAngleDeg: number;
  /** True from a moonrise, inclusive, to the next moonset, exclusive. */
  isUp: boolean;
}

export type MoonEventKind = 'moonrise' | 'moonset';

export interface MoonEvent {
  kind: MoonEventKind;
  timeMs: number;
}

/** One period above the horizon. A time is null when it is beyond the search limit. */
export interface MoonPass {
  riseMs: number | null;
  setMs: number | null;
}

export type SunEventKind =
  'firstLight' | 'sunrise' | 'solarNoon' | 'sunset' | 'lastLight';

export interface SunEvent<Kind extends SunEventKind = SunEventKind> {
  kind: Kind;
  timeMs: number;
}

export type PrincipalPhase = 'new' | 'firstQuarter' | 'full' | 'lastQuarter';

export interface MoonPhaseEvent {
  phase: PrincipalPhase;
  timeMs: number;
}

export type PhaseName =
  | 'New Moon'
  | 'Waxing Crescent'
  | 'First Quarter'
  | 'Waxing Gibbous'
  | 'Full Moon'
  | 'Waning Gibbous'
  | 'Last Quarter'
  | 'Waning Crescent';

/** Times are ISO 8601 in UTC. */
export interface MoonState {
  time: string;
  altitudeDeg: number;
  azimuthDeg: number;
  distanceKm: number;
  eclipticLonDeg: number;
  eclipticLatDeg: number;
  illuminationPct: number;
  phaseAngleDeg: number;
  phaseName: PhaseName;
  isUp: boolean;
  /** The first moonrise of the local day. */
  riseTime: string | null;
  /** The first moonset of the local day. */
  setTime: string | null;
}

/** The events between two solar midnights. Times are ISO 8601 in UTC. */
export interface SunDay {
  /** The local date, as YYYY-MM-DD. */
  date: string;
  firstLight: string | null;
  sunrise: string | null;
  solarNoon: string;
  sunset: string | null;
  lastLight: string | null;
  /** Not rounded. 1440 in polar day and 0 in polar night. */
  dayLengthMin: number;
  polar: 'none' | 'day' | 'night';
  sunAltitudeNowDeg: number;
}
