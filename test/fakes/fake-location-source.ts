import type { Clock, LocationSource, PermissionScope } from '@/services/types';
import type { Coordinates } from '@/types/geography';
import type { LocationFix, LocationPermission } from '@/types/location';

import { createFixFixture, GREENWICH } from './sample-locations';

type PermissionStatus = LocationPermission['status'];

export interface FakeGpsOptions {
  foreground: PermissionStatus;
  background: PermissionStatus;
  /** The user's answer to a permission prompt. */
  promptResult: PermissionStatus;
  areServicesEnabled: boolean;
  /** Null rejects each request. */
  coordinates: Coordinates | null;
  /** Infinity never answers. */
  delayMs: number;
  lastKnownFix: LocationFix | null;
}

export class FakeLocationSource implements LocationSource {
  options: FakeGpsOptions;
  fixRequestCount = 0;
  requestedScopes: PermissionScope[] = [];
  private readonly clock: Clock;

  constructor(clock: Clock, options: Partial<FakeGpsOptions> = {}) {
    this.clock = clock;
    this.options = {
      foreground: 'granted',
      background: 'undetermined',
      promptResult: 'granted',
      areServicesEnabled: true,
      coordinates: GREENWICH,
      delayMs: 0,
      lastKnownFix: null,
      ...options,
    };
  }

  async getPermission(scope: PermissionScope): Promise<LocationPermission> {
    const status = this.options[scope];
    return { status, canAskAgain: status !== 'denied' };
  }

  async requestPermission(scope: PermissionScope): Promise<LocationPermission> {
    this.requestedScopes.push(scope);
    if (this.options[scope] === 'undetermined') {
      this.options[scope] = this.options.promptResult;
    }
    return this.getPermission(scope);
  }

  async hasServicesEnabled(): Promise<boolean> {
    return this.options.areServicesEnabled;
  }

  async getLastKnownFix(): Promise<LocationFix | null> {
    this.assertAccess();
    return this.options.lastKnownFix;
  }

  async getCurrentFix(): Promise<LocationFix> {
    this.fixRequestCount += 1;
    this.assertAccess();
    const { coordinates, delayMs } = this.options;
    if (delayMs > 0) {
      await new Promise((resolve) => {
        if (delayMs < Infinity) setTimeout(resolve, delayMs);
      });
    }
    if (!coordinates) throw new Error('options.coordinates is null.');
    const timestamp = new Date(this.clock.getNowMs()).toISOString();
    return createFixFixture(coordinates, timestamp);
  }

  private assertAccess(): void {
    const { foreground, areServicesEnabled } = this.options;
    if (foreground !== 'granted' || !areServicesEnabled) {
      throw new Error(
        `No location access: foreground is ${foreground}, areServicesEnabled is ${areServicesEnabled}.`,
      );
    }
  }
}
