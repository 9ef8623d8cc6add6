const path = require('node:path');
const { buildSync } = require('esbuild');

/** Returns a script that needs no host API and defines the global MoonvaneWidgets. */
const bundleWidgetEngine = (projectRoot) =>
  buildSync({
    absWorkingDir: projectRoot,
    entryPoints: [path.join(projectRoot, 'src/widgets/ios-engine.ts')],
    bundle: true,
    minify: true,
    format: 'iife',
    globalName: 'MoonvaneWidgets',
    target: 'safari16',
    write: false,
  }).outputFiles[0].text;

module.exports = { bundleWidgetEngine };
