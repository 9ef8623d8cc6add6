import { Accelerometer, DeviceMotion, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import {
  computeSampleFromRotation,
  computeSampleFromVectors,
  filterGravity,
  isFiniteMeasurement,
  type RotationMeasurement,
  type VectorMeasurement,
} from '@/finder/pointing';
import type { OrientationSample } from '@/types/orientation';

import { watchHeadingAccuracy } from './heading-accuracy.service';
import type { OrientationSource } from './types';

/** Android emits on the first frame after the interval: 33 would give 20 Hz at 60 frames/s. */
const UPDATE_INTERVAL_MS = 30;

/** At alpha = 0, iOS has the phone's x axis on north and Android its y axis. */
const NORTH_ALPHA_RAD = Platform.OS === 'ios' ? -Math.PI / 2 : 0;

/** Starts sensors and returns the function that stops them. */
type SampleWatcher = (
  onSample: (sample: OrientationSample) => void,
) => () => void;

const watchDeviceMotion: SampleWatcher = (onSample) => {
  // Android repeats its latest rotation, even one from the previous subscription,
  // so the first timestamp is only a baseline.
  let previousTimestamp = Infinity;

  DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
  // Android omits rotation from early events, despite the library's type.
  const subscription = DeviceMotion.addListener(
    ({ rotation }: { rotation?: RotationMeasurement }) => {
      if (!rotation) return;
      const isNew = rotation.timestamp > previousTimestamp;
      previousTimestamp = rotation.timestamp;
      if (!isNew) return;

      const sample = computeSampleFromRotation(rotation, NORTH_ALPHA_RAD);
      if (sample) onSample(sample);
    },
  );
  return () => subscription.remove();
};

const watchGravityAndField: SampleWatcher = (onSample) => {
  let gravity: VectorMeasurement | undefined;
  let magneticField: VectorMeasurement | undefined;

  const fieldSubscription = Magnetometer.addListener((measurement) => {
    magneticField = measurement;
  });

  Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
  const accelerationSubscription = Accelerometer.addListener((acceleration) => {
    // One NaN would remain in the filter's state permanently.
    if (!isFiniteMeasurement(acceleration)) return;
    gravity = filterGravity(gravity ?? acceleration, acceleration);

    const sample =
      magneticField && computeSampleFromVectors(gravity, magneticField);
    if (sample) onSample(sample);
  });

  return () => {
    fieldSubscription.remove();
    accelerationSubscription.remove();
  };
};

/** Returns null when the phone has no usable compass. */
const selectSampleWatcher = async (): Promise<SampleWatcher | null> => {
  if (!(await Magnetometer.isAvailableAsync())) return null;
  if (await DeviceMotion.isAvailableAsync()) return watchDeviceMotion;
  // Only Android without a gyroscope gets here: on iOS the two checks are the same.
  return (await Accelerometer.isAvailableAsync()) ? watchGravityAndField : null;
};

export const deviceOrientationSource: OrientationSource = {
  subscribe: (listener) => {
    let isStopped = false;
    let stopFunctions: (() => void)[] = [];

    const startSensors = async () => {
      const watchSamples = await selectSampleWatcher().catch(() => null);
      if (isStopped) return;
      if (!watchSamples) {
        listener.onUnavailable();
        return;
      }

      Magnetometer.setUpdateInterval(UPDATE_INTERVAL_MS);
      stopFunctions = [
        watchSamples((sample) => listener.onSample(sample)),
        watchHeadingAccuracy((accuracyDeg) =>
          listener.onAccuracyChange(accuracyDeg),
        ),
      ];
    };
    void startSensors();

    return () => {
      isStopped = true;
      stopFunctions.forEach((stop) => stop());
    };
  },
};
