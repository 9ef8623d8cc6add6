import { computeDeclinationDeg } from '@/finder/declination';
import type { Services } from '@/services/types';

import { FakeClock } from './fake-clock';
import {
  type FakeDeviceOptions,
  FakeDeviceSettings,
} from './fake-device-settings';
import { FakeHaptics } from './fake-haptics';
import {
  type FakeGpsOptions,
  FakeLocationSource,
} from './fake-location-source';
import {
  type FakeCompassOptions,
  FakeOrientationSource,
} from './fake-orientation-source';
import {
  createStorageItems,
  FakeStorage,
  type StoredState,
} from './fake-storage';
import { FakeWidgetPublisher } from './fake-widget-publisher';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { GREENWICH } from './sample-locations';

/** From Greenwich the moon is then 70% lit, at azimuth 136° and altitude 55°. */
export const DEFAULT_TIME = '2027-01-17T17:40:00Z';

/** The defaults describe a phone at Greenwich that has completed the first launch and permits location. */
export interface FakeServicesOptions {
  /** ISO 8601. */
  time?: string;
  gps?: Partial<FakeGpsOptions>;
  compass?: Partial<FakeCompassOptions>;
  device?: Partial<FakeDeviceOptions>;
  stored?: StoredState;
}

export interface FakeServices extends Services {
  clock: FakeClock;
  locationSource: FakeLocationSource;
  orientationSource: FakeOrientationSource;
  haptics: FakeHaptics;
  storage: FakeStorage;
  deviceSettings: FakeDeviceSettings;
  widgetPublisher: FakeWidgetPublisher;
}

export const createFakeServices = ({
  time = DEFAULT_TIME,
  gps,
  compass,
  device,
  stored = {},
}: FakeServicesOptions = {}): FakeServices => {
  const clock = new FakeClock(Date.parse(time));
  const getDeclinationDeg = (): number =>
    computeDeclinationDeg(gps?.coordinates ?? GREENWICH, clock.getNowMs()) ?? 0;
  return {
    clock,
    locationSource: new FakeLocationSource(clock, gps),
    orientationSource: new FakeOrientationSource(getDeclinationDeg, compass),
    haptics: new FakeHaptics(),
    storage: new FakeStorage(createStorageItems(stored)),
    deviceSettings: new FakeDeviceSettings(device),
    widgetPublisher: new FakeWidgetPublisher(),
    DateTimePicker: FakeDateTimePicker,
  };
};
