import { useEffect, useEffectEvent, useMemo } from 'react';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { startTracking, type TrackingInputs } from '@/actions/finder';
import { computeAngleDeltaDeg } from '@/helpers/angles';

import { useIsScreenActive } from './use-is-screen-active';
import { useServices } from './use-services';

/** Fills the display frames between two samples at 30 Hz. */
const INTERPOLATION = { duration: 33, easing: Easing.linear };

export interface AnimatedPointing {
  /** Continuous across north, so it can leave [0, 360). */
  headingDeg: SharedValue<number>;
  pitchDeg: SharedValue<number>;
}

/** Tracks the compass while the screen is active. A sample moves the shared values without a render. */
export const useTracking = (inputs: TrackingInputs): AnimatedPointing => {
  const services = useServices();
  const isScreenActive = useIsScreenActive();
  const headingDeg = useSharedValue(0);
  const pitchDeg = useSharedValue(0);
  const getInputs = useEffectEvent(() => inputs);

  useEffect(() => {
    if (!isScreenActive) return undefined;
    let unwrappedHeadingDeg = headingDeg.get();
    return startTracking(services, {
      getInputs: () => getInputs(),
      onPointing: (pointing) => {
        unwrappedHeadingDeg += computeAngleDeltaDeg(
          unwrappedHeadingDeg,
          pointing.headingDeg,
        );
        headingDeg.set(withTiming(unwrappedHeadingDeg, INTERPOLATION));
        pitchDeg.set(withTiming(pointing.pitchDeg, INTERPOLATION));
      },
    });
  }, [isScreenActive, services, headingDeg, pitchDeg]);

  return useMemo(() => ({ headingDeg, pitchDeg }), [headingDeg, pitchDeg]);
};
