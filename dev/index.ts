import '@expo/metro-runtime';

import { createFakeServices } from '@test/fakes/create-fake-services';
import { registerRootComponent } from 'expo';

import { createRootComponent } from '@/create-root-component';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { openPreviewSession } from './preview-session';
import { createSimulator } from './simulator/create-simulator';
import { WidgetGallery } from './widget-gallery/WidgetGallery';

const { scenario, storage } = openPreviewSession();
const services = createFakeServices(scenario.options);

const App = createRootComponent({
  ...services,
  storage,
  DateTimePicker: BrowserDateTimePicker,
});

registerRootComponent(
  location.pathname === '/widgets'
    ? WidgetGallery
    : createSimulator(App, services, scenario),
);
