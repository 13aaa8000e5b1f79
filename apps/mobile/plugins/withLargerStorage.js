const { AndroidConfig, withGradleProperties } = require('expo/config-plugins')

// Android caps AsyncStorage at 6 MB, which a busy hospital's shared phone would fill.
const STORAGE_MB = 100

module.exports = config =>
  withGradleProperties(config, gradle => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_MB),
    )
    return gradle
  })
