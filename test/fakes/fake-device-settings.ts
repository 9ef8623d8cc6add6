import type { DeviceSettings } from '@/services/types';
import type { DistanceUnit } from '@/types/settings';

export interface FakeDeviceOptions {
  timezone: string;
  clock24h: boolean;
  distanceUnit: DistanceUnit;
}

export class FakeDeviceSettings implements DeviceSettings {
  options: FakeDeviceOptions;
  openedPages: ('app' | 'locationServices')[] = [];

  constructor(options: Partial<FakeDeviceOptions> = {}) {
    this.options = {
      timezone: 'Europe/London',
      clock24h: true,
      distanceUnit: 'km',
      ...options,
    };
  }

  getTimezone(): string {
    return this.options.timezone;
  }

  uses24HourClock(): boolean {
    return this.options.clock24h;
  }

  getDistanceUnit(): DistanceUnit {
    return this.options.distanceUnit;
  }

  async openSystemSettings(): Promise<void> {
    this.openedPages.push('app');
  }

  async openLocationServicesSettings(): Promise<void> {
    this.openedPages.push('locationServices');
  }
}
