import { normalizeDeg } from './angles';

const COMPASS_POINTS =
  'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

const COMPASS_POINT_NAMES = [
  'north',
  'north-northeast',
  'northeast',
  'east-northeast',
  'east',
  'east-southeast',
  'southeast',
  'south-southeast',
  'south',
  'south-southwest',
  'southwest',
  'west-southwest',
  'west',
  'west-northwest',
  'northwest',
  'north-northwest',
];

const getCompassPointIndex = (azimuthDeg: number): number =>
  Math.round(normalizeDeg(azimuthDeg) / 22.5) % 16;

/** "SE". */
export const formatCompassPoint = (azimuthDeg: number): string =>
  COMPASS_POINTS[getCompassPointIndex(azimuthDeg)]!;

/** "southeast". */
export const formatCompassPointName = (azimuthDeg: number): string =>
  COMPASS_POINT_NAMES[getCompassPointIndex(azimuthDeg)]!;

/** "−10°", with a typographic minus and no negative zero. */
export const formatDegrees = (angleDeg: number, fractionDigits = 0): string => {
  const digits = Math.abs(angleDeg).toFixed(fractionDigits);
  return `${angleDeg < 0 && Number(digits) > 0 ? '−' : ''}${digits}°`;
};

/** "136°". A value that rounds to 360° reads 0°. */
export const formatAzimuth = (azimuthDeg: number, fractionDigits = 0): string =>
  formatDegrees(
    Number(normalizeDeg(azimuthDeg).toFixed(fractionDigits)) % 360,
    fractionDigits,
  );

/** "136° SE". The compass point follows the rounded value, so each number has one name. */
export const formatBearing = (azimuthDeg: number): string =>
  `${formatAzimuth(azimuthDeg)} ${formatCompassPoint(Math.round(azimuthDeg))}`;
