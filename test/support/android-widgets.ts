import { createFakeServices } from '@test/fakes/create-fake-services';
import { AppRegistry } from 'react-native';
import { AndroidWidget } from 'react-native-android-widget/lib/commonjs/AndroidWidget';

import { createAndroidWidgets } from '@/services/android-widgets';

/** The library's native module. The test file must replace it with jest.mock. */
export const nativeModule = AndroidWidget;

const flattenTree = (tree) => [
  tree,
  ...(tree.children ?? []).flatMap(flattenTree),
];

/** Returns the parts of the tree that the library last sent to Android. */
export const getDrawnWidget = () => {
  const tree = nativeModule.drawWidgetById.mock.lastCall[0].light;
  const props = flattenTree(tree).map((node) => node.props);
  return {
    rootProps: tree.props,
    texts: props.flatMap(({ text }) => text ?? []),
    svg: props.flatMap(({ svgString }) => svgString ?? []).join(''),
  };
};

/** Registers the real headless task on fake services. options are FakeServicesOptions. */
export const setUpAndroidWidgets = (options = {}) => {
  nativeModule.drawWidgetById = jest.fn();
  nativeModule.getWidgetInfo = jest.fn(async () => []);
  const registerSpy = jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation(() => {});

  const services = createFakeServices(options);
  const { publisher, registerTask } = createAndroidWidgets(services);
  registerTask();
  const task = registerSpy.mock.lastCall[1]();

  const runTask = (widgetName, overrides = {}) =>
    task({
      widgetName,
      widgetId: 1,
      widgetAction: 'WIDGET_UPDATE',
      width: widgetName.endsWith('Medium') ? 338 : 158,
      height: 158,
      ...overrides,
    });
  return { services, publisher, runTask };
};
