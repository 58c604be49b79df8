const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// AsyncStorage stops at 6 MB on Android, which 10,000 plants and their answers would outgrow.
const DATABASE_LIMIT_MB = '256';

module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      DATABASE_LIMIT_MB,
    );
    return gradle;
  });
