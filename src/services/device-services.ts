import { deviceClock } from './clock.service';
import { DeviceDateTimePicker } from './date-time-picker.service';
import { deviceHaptics } from './haptics.service';
import { deviceLocationSource } from './location.service';
import { deviceOrientationSource } from './orientation.service';
import { deviceSettings } from './settings.service';
import { deviceStorage } from './storage.service';
import type { Services } from './types';
import { deviceWidgetPublisher } from './widgets.service';

export const deviceServices: Services = {
  clock: deviceClock,
  locationSource: deviceLocationSource,
  orientationSource: deviceOrientationSource,
  haptics: deviceHaptics,
  storage: deviceStorage,
  deviceSettings,
  widgetPublisher: deviceWidgetPublisher,
  DateTimePicker: DeviceDateTimePicker,
};
