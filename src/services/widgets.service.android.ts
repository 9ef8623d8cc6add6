import { createAndroidWidgets } from './android-widgets';
import { deviceClock } from './clock.service';
import { deviceLocationSource } from './location.service';
import { deviceSettings } from './settings.service';
import { deviceStorage } from './storage.service';

export const {
  publisher: deviceWidgetPublisher,
  registerTask: registerWidgetTask,
} = createAndroidWidgets({
  clock: deviceClock,
  locationSource: deviceLocationSource,
  storage: deviceStorage,
  deviceSettings,
});
