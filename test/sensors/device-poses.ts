import fixture from '@test/fixtures/device-poses.json';

import { RAD_PER_DEG } from '@/helpers/angles';
import type { OrientationSample } from '@/types/orientation';

export const devicePoses = fixture.rows;

/** Each component within 0.00005, which bounds the direction error to 0.005°. */
const matchComponent = (value: number) => expect.closeTo(value, 4);

/** Returns a matcher for the sample of a pose. The camera axis is opposite the screen normal. */
export const matchPoseSample = (
  { expected: { pointer, camera } }: (typeof devicePoses)[number],
  timestampMs: number,
): OrientationSample => {
  const azimuthRad = pointer.magneticAzimuthDeg * RAD_PER_DEG;
  const altitudeRad = pointer.altitudeDeg * RAD_PER_DEG;
  return {
    topEdge: {
      east: matchComponent(Math.sin(azimuthRad) * Math.cos(altitudeRad)),
      north: matchComponent(Math.cos(azimuthRad) * Math.cos(altitudeRad)),
      up: matchComponent(Math.sin(altitudeRad)),
    },
    screenNormalUp: matchComponent(-Math.sin(camera.altitudeDeg * RAD_PER_DEG)),
    timestampMs,
  };
};
