import type { ComponentType } from 'react';

import type { LocationFix, LocationPermission } from '@/types/location';
import type { OrientationSample } from '@/types/orientation';
import type { DistanceUnit } from '@/types/settings';

export interface Clock {
  getNowMs(): number;
}

/** 'foreground' is "when in use"; 'background' is "always". */
export type PermissionScope = 'foreground' | 'background';

export interface LocationSource {
  getPermission(scope: PermissionScope): Promise<LocationPermission>;
  requestPermission(scope: PermissionScope): Promise<LocationPermission>;
  hasServicesEnabled(): Promise<boolean>;
  /** The system's cached fix. Rejects without permission. */
  getLastKnownFix(): Promise<LocationFix | null>;
  /** Has no timeout: it may reject or never settle. */
  getCurrentFix(): Promise<LocationFix>;
}

export interface OrientationListener {
  /** Called at about 30 Hz. */
  onSample(sample: OrientationSample): void;
  /** Called when the estimated heading error changes. Not debounced. */
  onAccuracyChange(headingAccuracyDeg: number): void;
  /** Called when the device reports that it has no compass. */
  onUnavailable(): void;
}

export interface OrientationSource {
  /** Starts the sensors and returns the function that stops them. */
  subscribe(listener: OrientationListener): () => void;
}

export interface Haptics {
  /** Never rejects. */
  playImpact(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface DeviceSettings {
  /** The device's current IANA time zone. */
  getTimezone(): string;
  uses24HourClock(): boolean;
  getDistanceUnit(): DistanceUnit;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
  /** Opens the page that is nearest to the system's location services switch. */
  openLocationServicesSettings(): Promise<void>;
}

export interface WidgetPublisher {
  /** Stores the snapshot for the widgets and refreshes them; null clears it. */
  publish(snapshotJson: string | null): Promise<void>;
}

/** The picker is open while it is mounted, and ends with one of the two callbacks. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  valueMs: number;
  /** The time zone in which valueMs is shown and edited. */
  timezone: string;
  clock24h: boolean;
  minimumMs: number;
  maximumMs: number;
  onConfirm(timeMs: number): void;
  onCancel(): void;
}

export interface Services {
  clock: Clock;
  locationSource: LocationSource;
  orientationSource: OrientationSource;
  haptics: Haptics;
  storage: KeyValueStorage;
  deviceSettings: DeviceSettings;
  widgetPublisher: WidgetPublisher;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
