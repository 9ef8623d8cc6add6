import type { Haptics } from '@/services/types';

export class FakeHaptics implements Haptics {
  impactCount = 0;

  async playImpact(): Promise<void> {
    this.impactCount += 1;
  }
}
