declare module 'magvar' {
  export function magneticField(
    latitude: number,
    longitude: number,
    altitudeKm: number,
    date: Date,
  ): {
    /** Degrees east of true north. */
    declination: number;
    /** Horizontal intensity in nT. */
    h: number;
  };
}
