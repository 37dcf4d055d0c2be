const { withGradleProperties } = require("expo/config-plugins");

const PROPERTY = {
  type: "property",
  key: "AsyncStorage_db_size_in_MB",
  value: "200",
};

/** Raises AsyncStorage's 6 MB Android limit, which the cached rosters of large classes exceed. */
module.exports = function withAsyncStorageSize(appConfig) {
  return withGradleProperties(appConfig, (config) => {
    config.modResults = [
      ...config.modResults.filter(({ key }) => key !== PROPERTY.key),
      PROPERTY,
    ];
    return config;
  });
};
