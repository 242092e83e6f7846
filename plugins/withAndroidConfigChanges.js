const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const ATTRIBUTE_NAME = 'android:configChanges';

/**
 * Adds `names` to the configuration changes that do not recreate the main activity.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ names: string[] }>}
 */
module.exports = function withAndroidConfigChanges(config, { names }) {
  return withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const currentNames = attributes[ATTRIBUTE_NAME]?.split('|') ?? [];
    attributes[ATTRIBUTE_NAME] = [...new Set([...currentNames, ...names])].join('|');
    return manifestConfig;
  });
};
