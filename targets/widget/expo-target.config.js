const createLoader = require('jiti');

const { colors } = createLoader(__dirname)('../../src/theme.ts');

const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** The prefix avoids the names that SwiftUI's Color already has, such as primary. */
const themeColors = Object.fromEntries(
  Object.entries(colors).map(([name, color]) => [`theme-${name}`, color]),
);

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'MoonvaneWidgets',
  displayName: config.name,
  deploymentTarget: '17.0',
  frameworks: ['JavaScriptCore', 'CoreLocation'],
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
  colors: {
    $accent: colors.accent,
    $widgetBackground: colors.background,
    ...themeColors,
  },
  images: { moon: '../../assets/images/moon-medium.png' },
});
