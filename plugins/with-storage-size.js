const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';
const DATABASE_SIZE_MB = '256';

/** Raises AsyncStorage's database limit on Android, which is 6 MB by default. */
module.exports = function withStorageSize(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = [
      ...modConfig.modResults.filter((item) => item.key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: DATABASE_SIZE_MB },
    ];
    return modConfig;
  });
};
