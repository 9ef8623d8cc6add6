import { shallow } from 'zustand/shallow';

import { type Aim, computeAim, type Target } from '@/finder/aim';
import { createReading } from '@/finder/reading';
import { createPointingFilter, type Pointing } from '@/finder/smoothing';
import type { Services } from '@/services/types';
import { useFinderStore } from '@/stores/finder.store';
import type { OrientationSample } from '@/types/orientation';

export const SAMPLE_TIMEOUT_MS = 3000;
export const CALIBRATION_DEBOUNCE_MS = 2000;
const MAX_HEADING_ERROR_DEG = 15;

/** With the moon's update each second, the text renders at most 9 times a second. */
const READING_INTERVAL_MS = 125;

export interface TrackingInputs {
  target: Target;
  declinationDeg: number;
}

interface TrackingCallbacks {
  getInputs(): TrackingInputs;
  /** Called for every valid sample. */
  onPointing(pointing: Pointing): void;
}

const setCompassUnavailable = (): void => {
  useFinderStore.setState({ isCompassUnavailable: true, isOnTarget: false });
};

const storeReading = (pointing: Pointing, aim: Aim): void => {
  const reading = createReading(pointing, aim);
  useFinderStore.setState((state) => ({
    reading: shallow(state.reading, reading) ? state.reading : reading,
    isOnTarget: aim.isOnTarget,
    isCompassUnavailable: false,
  }));
};

/** Follows the compass and writes the finder store. Returns the function that stops it. */
export const startTracking = (
  {
    orientationSource,
    haptics,
  }: Pick<Services, 'orientationSource' | 'haptics'>,
  { getInputs, onPointing }: TrackingCallbacks,
): (() => void) => {
  const filterSample = createPointingFilter();
  let aim: Aim | null = null;
  let readingTimestampMs = -Infinity;
  let isAccuracyLow = false;
  let sampleTimer = setTimeout(setCompassUnavailable, SAMPLE_TIMEOUT_MS);
  let calibrationTimer: ReturnType<typeof setTimeout> | undefined;

  const handleSample = (sample: OrientationSample): void => {
    const { target, declinationDeg } = getInputs();
    const pointing = filterSample(sample, declinationDeg);
    if (!pointing) return;
    clearTimeout(sampleTimer);
    sampleTimer = setTimeout(setCompassUnavailable, SAMPLE_TIMEOUT_MS);
    onPointing(pointing);

    aim = computeAim(pointing, target, aim);
    const hasStateChanged =
      aim.isOnTarget !== useFinderStore.getState().isOnTarget;
    if (hasStateChanged && aim.isOnTarget) void haptics.playImpact();

    const elapsedMs = Math.abs(sample.timestampMs - readingTimestampMs);
    if (hasStateChanged || elapsedMs >= READING_INTERVAL_MS) {
      readingTimestampMs = sample.timestampMs;
      storeReading(pointing, aim);
    }
  };

  const handleAccuracyChange = (headingAccuracyDeg: number): void => {
    const needsCalibration = headingAccuracyDeg > MAX_HEADING_ERROR_DEG;
    if (needsCalibration === isAccuracyLow) return;
    isAccuracyLow = needsCalibration;
    clearTimeout(calibrationTimer);
    calibrationTimer = setTimeout(
      () => useFinderStore.setState({ needsCalibration }),
      CALIBRATION_DEBOUNCE_MS,
    );
  };

  const unsubscribe = orientationSource.subscribe({
    onSample: handleSample,
    onAccuracyChange: handleAccuracyChange,
    onUnavailable: setCompassUnavailable,
  });

  return () => {
    unsubscribe();
    clearTimeout(sampleTimer);
    clearTimeout(calibrationTimer);
    useFinderStore.setState({ isOnTarget: false, needsCalibration: false });
  };
};
