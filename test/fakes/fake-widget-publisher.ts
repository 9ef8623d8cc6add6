import type { WidgetPublisher } from '@/services/types';

export class FakeWidgetPublisher implements WidgetPublisher {
  publishedSnapshots: (string | null)[] = [];

  async publish(snapshotJson: string | null): Promise<void> {
    this.publishedSnapshots.push(snapshotJson);
  }
}
