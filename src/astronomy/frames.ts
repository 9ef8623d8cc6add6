import { DEG_PER_RAD, normalizeDeg, RAD_PER_DEG } from '@/helpers/angles';
import type { Coordinates } from '@/types/geography';

import type { Epoch } from './epoch';

const WGS84_RADIUS_KM = 6378.137;
const WGS84_ECCENTRICITY_SQUARED = 0.00669437999014;

/** Geocentric and apparent, on the ecliptic and equinox of date. */
export interface EclipticPosition {
  longitudeRad: number;
  latitudeRad: number;
  distanceKm: number;
}

/** Geocentric: x points to the equinox of date and z to the celestial north pole. */
export interface EquatorialVector {
  xKm: number;
  yKm: number;
  zKm: number;
}

/** Topocentric: from the observer to the body. */
export interface HorizonVector {
  eastKm: number;
  northKm: number;
  upKm: number;
}

/** Topocentric, without refraction. Azimuth is clockwise from true north. */
export interface HorizontalPosition {
  altitudeDeg: number;
  azimuthDeg: number;
}

/** The constants of an observer at sea level on the WGS84 ellipsoid. */
export interface ObserverFrame {
  longitudeRad: number;
  sinLatitude: number;
  cosLatitude: number;
  axisDistanceKm: number;
  equatorDistanceKm: number;
}

export type Ephemeris = (epoch: Epoch) => EclipticPosition;

export const createObserverFrame = ({
  latitude,
  longitude,
}: Coordinates): ObserverFrame => {
  const sinLatitude = Math.sin(latitude * RAD_PER_DEG);
  const cosLatitude = Math.cos(latitude * RAD_PER_DEG);
  const primeVerticalRadiusKm =
    WGS84_RADIUS_KM /
    Math.sqrt(1 - WGS84_ECCENTRICITY_SQUARED * sinLatitude ** 2);
  return {
    longitudeRad: longitude * RAD_PER_DEG,
    sinLatitude,
    cosLatitude,
    axisDistanceKm: primeVerticalRadiusKm * cosLatitude,
    equatorDistanceKm:
      primeVerticalRadiusKm * (1 - WGS84_ECCENTRICITY_SQUARED) * sinLatitude,
  };
};

export const toEquatorialVector = (
  { longitudeRad, latitudeRad, distanceKm }: EclipticPosition,
  { obliquityRad }: Epoch,
): EquatorialVector => {
  const inPlaneKm = distanceKm * Math.cos(latitudeRad);
  const eclipticYKm = inPlaneKm * Math.sin(longitudeRad);
  const eclipticZKm = distanceKm * Math.sin(latitudeRad);
  const sinObliquity = Math.sin(obliquityRad);
  const cosObliquity = Math.cos(obliquityRad);
  return {
    xKm: inPlaneKm * Math.cos(longitudeRad),
    yKm: eclipticYKm * cosObliquity - eclipticZKm * sinObliquity,
    zKm: eclipticYKm * sinObliquity + eclipticZKm * cosObliquity,
  };
};

/** Subtracting the observer's position from the vector applies the parallax. */
export const toHorizonVector = (
  { xKm, yKm, zKm }: EquatorialVector,
  siderealTimeRad: number,
  frame: ObserverFrame,
): HorizonVector => {
  const localSiderealTimeRad = siderealTimeRad + frame.longitudeRad;
  const sinRotation = Math.sin(localSiderealTimeRad);
  const cosRotation = Math.cos(localSiderealTimeRad);
  const meridianKm =
    xKm * cosRotation + yKm * sinRotation - frame.axisDistanceKm;
  const polarKm = zKm - frame.equatorDistanceKm;
  return {
    eastKm: yKm * cosRotation - xKm * sinRotation,
    northKm: polarKm * frame.cosLatitude - meridianKm * frame.sinLatitude,
    upKm: polarKm * frame.sinLatitude + meridianKm * frame.cosLatitude,
  };
};

export const computeLengthKm = ({
  eastKm,
  northKm,
  upKm,
}: HorizonVector): number =>
  Math.sqrt(eastKm * eastKm + northKm * northKm + upKm * upKm);

export const computeAltitudeDeg = ({
  eastKm,
  northKm,
  upKm,
}: HorizonVector): number =>
  Math.atan2(upKm, Math.hypot(eastKm, northKm)) * DEG_PER_RAD;

export const toHorizontalPosition = (
  position: EclipticPosition,
  epoch: Epoch,
  frame: ObserverFrame,
): HorizontalPosition => {
  const vector = toHorizonVector(
    toEquatorialVector(position, epoch),
    epoch.siderealTimeRad,
    frame,
  );
  return {
    altitudeDeg: computeAltitudeDeg(vector),
    azimuthDeg: normalizeDeg(
      Math.atan2(vector.eastKm, vector.northKm) * DEG_PER_RAD,
    ),
  };
};
