import vm from 'node:vm';

import { bundleWidgetEngine } from '../../plugins/bundle-widget-engine';

/** Runs the script that prebuild bundles in a context with only the language's own globals. */
export const loadIosEngine = () => {
  const context = vm.createContext({});
  vm.runInContext('delete globalThis.console', context);
  vm.runInContext(bundleWidgetEngine(process.cwd()), context);
  return context.MoonvaneWidgets;
};
