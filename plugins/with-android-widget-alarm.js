const fs = require('node:fs');
const path = require('node:path');
const { withFinalizedMod } = require('expo/config-plugins');

const BASE_CLASS = 'RefreshingWidgetProvider';
const LIBRARY_IMPORT = /import [\w.]+\.RNWidgetProvider;\s+/;

/**
 * Android raises updatePeriodMillis to 30 minutes. This gives the providers that
 * react-native-android-widget has generated a base class with a 15-minute alarm.
 */
module.exports = (config) =>
  withFinalizedMod(config, [
    'android',
    (modConfig) => {
      const packageName = `${modConfig.android.package}.widget`;
      const directory = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/main/java',
        ...packageName.split('.'),
      );

      for (const fileName of fs.readdirSync(directory)) {
        const filePath = path.join(directory, fileName);
        const source = fs
          .readFileSync(filePath, 'utf8')
          .replace(LIBRARY_IMPORT, '')
          .replace('extends RNWidgetProvider', `extends ${BASE_CLASS}`);
        fs.writeFileSync(filePath, source);
      }

      const baseSource = fs.readFileSync(
        path.join(__dirname, 'android', `${BASE_CLASS}.java`),
        'utf8',
      );
      fs.writeFileSync(
        path.join(directory, `${BASE_CLASS}.java`),
        baseSource.replace(/^package .+;/, `package ${packageName};`),
      );
      return modConfig;
    },
  ]);
