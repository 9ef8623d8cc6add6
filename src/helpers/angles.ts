export const RAD_PER_DEG = Math.PI / 180;
export const DEG_PER_RAD = 180 / Math.PI;

/** Returns the equivalent angle in [0, 360). */
export const normalizeDeg = (angleDeg: number): number =>
  ((angleDeg % 360) + 360) % 360;

/** Returns the shortest rotation from fromDeg to toDeg, in [−180, 180). */
export const computeAngleDeltaDeg = (fromDeg: number, toDeg: number): number =>
  normalizeDeg(toDeg - fromDeg + 180) - 180;
