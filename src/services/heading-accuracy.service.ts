import * as Location from 'expo-location';
import { Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { computeMagnitude } from '@/finder/pointing';

/** Reported while no source indicates a larger error. */
const NOMINAL_ERROR_DEG = 10;
const DISTURBED_FIELD_ERROR_DEG = 45;

/** The Earth's field is within this range everywhere on its surface. */
const MINIMUM_FIELD_MICROTESLA = 20;
const MAXIMUM_FIELD_MICROTESLA = 70;

/**
 * Indexed by the accuracy level of watchHeadingAsync. iOS: invalid or over 50°, at most
 * 50°, at most 35°, at most 20°. Android: unreliable, low, medium, high, where only the
 * first two mean that calibration is required.
 */
const ERROR_DEG_BY_LEVEL =
  Platform.OS === 'ios'
    ? [90, 50, 35, NOMINAL_ERROR_DEG]
    : [90, 50, 15, NOMINAL_ERROR_DEG];

type ErrorListener = (errorDeg: number) => void;

const watchFieldError = (onError: ErrorListener): (() => void) => {
  const subscription = Magnetometer.addListener((field) => {
    const magnitude = computeMagnitude(field);
    // iOS reports a zero vector while it has no calibrated measurement.
    if (magnitude === 0 || !Number.isFinite(magnitude)) return;

    const isEarthField =
      magnitude >= MINIMUM_FIELD_MICROTESLA &&
      magnitude <= MAXIMUM_FIELD_MICROTESLA;
    onError(isEarthField ? NOMINAL_ERROR_DEG : DISTURBED_FIELD_ERROR_DEG);
  });
  return () => subscription.remove();
};

const watchLevelError = (onError: ErrorListener): (() => void) => {
  let isStopped = false;
  let subscription: Location.LocationSubscription | undefined;
  // Android reports level 0 until a sensor reports a status, which some never do.
  let isLevelKnown = Platform.OS === 'ios';

  const handleHeading = ({
    accuracy: level,
  }: Location.LocationHeadingObject) => {
    isLevelKnown ||= level > 0;
    const errorDeg = ERROR_DEG_BY_LEVEL[level];
    if (!isStopped && isLevelKnown && errorDeg !== undefined) onError(errorDeg);
  };

  const startWatch = async () => {
    // A rejected watchHeadingAsync leaves its callback registered, so check first.
    const { granted } = await Location.getForegroundPermissionsAsync();
    if (!granted || isStopped) return;

    subscription = await Location.watchHeadingAsync(handleHeading);
    if (isStopped) subscription.remove();
  };

  // Without the level, the field magnitude still provides an estimate.
  startWatch().catch(() => {});

  return () => {
    isStopped = true;
    subscription?.remove();
  };
};

/**
 * Reports the larger of the two error estimates, at once and then on each change.
 * Returns the function that stops both.
 */
export const watchHeadingAccuracy = (
  onAccuracyChange: (headingAccuracyDeg: number) => void,
): (() => void) => {
  const errorsDeg = { field: NOMINAL_ERROR_DEG, level: NOMINAL_ERROR_DEG };
  const getAccuracyDeg = () => Math.max(errorsDeg.field, errorsDeg.level);

  const setError = (source: keyof typeof errorsDeg, errorDeg: number) => {
    const previousDeg = getAccuracyDeg();
    errorsDeg[source] = errorDeg;
    if (getAccuracyDeg() !== previousDeg) onAccuracyChange(getAccuracyDeg());
  };

  onAccuracyChange(getAccuracyDeg());
  const stopFieldWatch = watchFieldError((errorDeg) =>
    setError('field', errorDeg),
  );
  const stopLevelWatch = watchLevelError((errorDeg) =>
    setError('level', errorDeg),
  );

  return () => {
    stopFieldWatch();
    stopLevelWatch();
  };
};
