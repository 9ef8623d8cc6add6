import type { Clock } from '@/services/types';

/** Runs at the rate of Date.now, so Jest's fake timers advance it. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  constructor(timeMs: number) {
    this.setNowMs(timeMs);
  }

  getNowMs(): number {
    return Date.now() + this.offsetMs;
  }

  setNowMs(timeMs: number): void {
    this.offsetMs = timeMs - Date.now();
  }
}
