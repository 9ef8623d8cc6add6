import { RAD_PER_DEG } from '@/helpers/angles';
import type { OrientationListener, OrientationSource } from '@/services/types';
import type { OrientationSample } from '@/types/orientation';

export const SAMPLE_INTERVAL_MS = 33;

export interface FakeCompassOptions {
  /** From true north. */
  headingDeg: number;
  pitchDeg: number;
  isScreenDown: boolean;
  accuracyDeg: number;
  /** 'silent' reports neither samples nor a missing sensor. */
  status: 'working' | 'silent' | 'missing';
}

export const createOrientationSample = (
  magneticHeadingDeg: number,
  pitchDeg: number,
  timestampMs: number,
): OrientationSample => {
  const horizontal = Math.cos(pitchDeg * RAD_PER_DEG);
  return {
    topEdge: {
      east: horizontal * Math.sin(magneticHeadingDeg * RAD_PER_DEG),
      north: horizontal * Math.cos(magneticHeadingDeg * RAD_PER_DEG),
      up: Math.sin(pitchDeg * RAD_PER_DEG),
    },
    screenNormalUp: horizontal,
    timestampMs,
  };
};

/** Emits its current options at 30 Hz to each subscriber. */
export class FakeOrientationSource implements OrientationSource {
  options: FakeCompassOptions;
  subscriberCount = 0;
  private readonly getDeclinationDeg: () => number;

  constructor(
    getDeclinationDeg: () => number,
    options: Partial<FakeCompassOptions> = {},
  ) {
    this.getDeclinationDeg = getDeclinationDeg;
    this.options = {
      headingDeg: 94,
      pitchDeg: 31,
      isScreenDown: false,
      accuracyDeg: 10,
      status: 'working',
      ...options,
    };
  }

  update(options: Partial<FakeCompassOptions>): void {
    this.options = { ...this.options, ...options };
  }

  subscribe(listener: OrientationListener): () => void {
    const declinationDeg = this.getDeclinationDeg();
    let reportedAccuracyDeg: number | null = null;
    const timer = setInterval(() => {
      const { status, accuracyDeg } = this.options;
      if (status === 'missing') {
        clearInterval(timer);
        listener.onUnavailable();
      }
      if (status !== 'working') return;
      if (accuracyDeg !== reportedAccuracyDeg) {
        reportedAccuracyDeg = accuracyDeg;
        listener.onAccuracyChange(accuracyDeg);
      }
      listener.onSample(this.createSample(declinationDeg));
    }, SAMPLE_INTERVAL_MS);

    this.subscriberCount += 1;
    return () => {
      clearInterval(timer);
      this.subscriberCount -= 1;
    };
  }

  private createSample(declinationDeg: number): OrientationSample {
    const { headingDeg, pitchDeg, isScreenDown } = this.options;
    const sample = createOrientationSample(
      headingDeg - declinationDeg,
      pitchDeg,
      Date.now(),
    );
    return isScreenDown
      ? { ...sample, screenNormalUp: -sample.screenNormalUp }
      : sample;
  }
}
