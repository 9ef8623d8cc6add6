const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

/** Tints the date and time dialogs and the text cursor with primaryColor; AppCompat's default is teal. */
module.exports = (config) =>
  withAndroidStyles(config, (stylesConfig) => {
    stylesConfig.modResults = assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return stylesConfig;
  });
