import { RAD_PER_DEG } from '@/helpers/angles';
import { SECOND_MS } from '@/helpers/time';
import type { OrientationSample } from '@/types/orientation';

/** A vector in the phone's frame: x to the right, y to the top edge, z out of the screen. */
export interface DeviceVector {
  x: number;
  y: number;
  z: number;
}

export interface VectorMeasurement extends DeviceVector {
  /** Seconds. */
  timestamp: number;
}

/** Intrinsic Z-X'-Y'' Euler angles in radians. */
export interface RotationMeasurement {
  alpha: number;
  beta: number;
  gamma: number;
  /** Seconds. */
  timestamp: number;
}

/** Beyond this pitch alpha and gamma are indeterminate (gimbal lock). */
const MAXIMUM_BETA_RAD = 89.99 * RAD_PER_DEG;

/** Attenuates hand tremor; a longer constant makes the heading swing during a tilt. */
const GRAVITY_TIME_CONSTANT_S = 0.08;

export const computeMagnitude = ({ x, y, z }: DeviceVector): number =>
  Math.hypot(x, y, z);

/** A zero vector gives NaN components. */
const normalizeVector = (vector: DeviceVector): DeviceVector => {
  const magnitude = computeMagnitude(vector);
  return {
    x: vector.x / magnitude,
    y: vector.y / magnitude,
    z: vector.z / magnitude,
  };
};

const computeCrossProduct = (
  a: DeviceVector,
  b: DeviceVector,
): DeviceVector => ({
  x: a.y * b.z - a.z * b.y,
  y: a.z * b.x - a.x * b.z,
  z: a.x * b.y - a.y * b.x,
});

const isFiniteSample = ({
  topEdge,
  screenNormalUp,
  timestampMs,
}: OrientationSample): boolean =>
  Number.isFinite(
    topEdge.east + topEdge.north + topEdge.up + screenNormalUp + timestampMs,
  );

/**
 * Converts DeviceMotion's rotation. northAlphaRad is the alpha at which the top edge points
 * to magnetic north. Returns null at gimbal lock and for non-finite input.
 */
export const computeSampleFromRotation = (
  { alpha, beta, gamma, timestamp }: RotationMeasurement,
  northAlphaRad: number,
): OrientationSample | null => {
  const yawRad = alpha - northAlphaRad;
  const sample = {
    topEdge: {
      east: -Math.sin(yawRad) * Math.cos(beta),
      north: Math.cos(yawRad) * Math.cos(beta),
      up: Math.sin(beta),
    },
    screenNormalUp: Math.cos(beta) * Math.cos(gamma),
    timestampMs: timestamp * SECOND_MS,
  };
  return Math.abs(beta) <= MAXIMUM_BETA_RAD && isFiniteSample(sample)
    ? sample
    : null;
};

/**
 * The construction of Android's SensorManager.getRotationMatrix; gravity points up, as
 * Android's accelerometer reports it. Returns null for zero, parallel or non-finite vectors.
 */
export const computeSampleFromVectors = (
  gravity: VectorMeasurement,
  magneticField: DeviceVector,
): OrientationSample | null => {
  const up = normalizeVector(gravity);
  const east = normalizeVector(computeCrossProduct(magneticField, up));
  const north = computeCrossProduct(up, east);
  const sample = {
    topEdge: { east: east.y, north: north.y, up: up.y },
    screenNormalUp: up.z,
    timestampMs: gravity.timestamp * SECOND_MS,
  };
  return isFiniteSample(sample) ? sample : null;
};

export const isFiniteMeasurement = ({
  x,
  y,
  z,
  timestamp,
}: VectorMeasurement): boolean => Number.isFinite(x + y + z + timestamp);

/** One step of a first-order low-pass filter over the accelerometer. */
export const filterGravity = (
  previous: VectorMeasurement,
  acceleration: VectorMeasurement,
): VectorMeasurement => {
  const elapsedS = Math.max(0, acceleration.timestamp - previous.timestamp);
  const weight = 1 - Math.exp(-elapsedS / GRAVITY_TIME_CONSTANT_S);
  return {
    x: previous.x + weight * (acceleration.x - previous.x),
    y: previous.y + weight * (acceleration.y - previous.y),
    z: previous.z + weight * (acceleration.z - previous.z),
    timestamp: acceleration.timestamp,
  };
};
