// Android gives AsyncStorage 6 MB unless the build asks for more, and a few years of meetings outgrow that.
const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      "AsyncStorage_db_size_in_MB",
      String(megabytes),
    );
    return gradle;
  });
