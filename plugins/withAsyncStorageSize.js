const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * Raises the 6 MB limit of AsyncStorage's Android database, which holds the outbox.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ sizeMegabytes: number }>}
 */
module.exports = function withAsyncStorageSize(config, { sizeMegabytes }) {
  return withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMegabytes),
    ),
  }));
};
