const fs = require('node:fs');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const { bundleWidgetEngine } = require('./bundle-widget-engine');

const ASSETS_DIRECTORY = 'targets/widget/assets';

/** The same files as UIAppFonts in targets/widget/Info.plist. */
const FONT_WEIGHTS = ['400Regular', '500Medium', '600SemiBold'];

const writeAsset = (projectRoot, relativePath, contents) => {
  const filePath = path.join(projectRoot, ASSETS_DIRECTORY, relativePath);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, contents);
};

/** Writes the extension's script and fonts. @bacons/apple-targets then adds each subdirectory to its bundle. */
module.exports = (config) =>
  withDangerousMod(config, [
    'ios',
    (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const script = bundleWidgetEngine(projectRoot);
      writeAsset(projectRoot, 'engine/widget-engine.js', script);
      for (const weight of FONT_WEIGHTS) {
        const fileName = `Inter_${weight}.ttf`;
        const font = fs.readFileSync(
          require.resolve(`@expo-google-fonts/inter/${weight}/${fileName}`),
        );
        writeAsset(projectRoot, `fonts/${fileName}`, font);
      }
      return modConfig;
    },
  ]);
