// @ts-check
const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * Raises AsyncStorage's total size on Android, which is 6 MB by default.
 * @type {import('expo/config-plugins').ConfigPlugin<{ sizeMb: number }>}
 */
const withStorageLimit = (config, { sizeMb }) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb),
    );
    return gradleConfig;
  });

module.exports = withStorageLimit;
