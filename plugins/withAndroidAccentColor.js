const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

function assignColor(config, value) {
  const color = { name: COLOR_NAME, value };
  return { ...config, modResults: AndroidConfig.Colors.assignColorValue(config.modResults, color) };
}

function assignThemeItem(config) {
  const modResults = AndroidConfig.Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return { ...config, modResults };
}

/**
 * Replaces Android's default teal in the date dialog and the text selection handles. The date
 * picker's own plugin would force its dialog to the light theme.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ light: string, dark: string }>}
 */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, (colorsConfig) => assignColor(colorsConfig, light)],
    [withAndroidColorsNight, (colorsConfig) => assignColor(colorsConfig, dark)],
    [withAndroidStyles, assignThemeItem],
  ]);
};
