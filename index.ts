// Expo Router requires this import before any other.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createRootComponent } from '@/create-root-component';
import { deviceServices } from '@/services/device-services';
import { registerWidgetTask } from '@/services/widgets.service';

registerRootComponent(createRootComponent(deviceServices));
registerWidgetTask();
