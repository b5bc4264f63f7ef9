const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Raises Android's limit on AsyncStorage, which is 6 MB unless this property says otherwise. */
module.exports = function withStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((line) => line.key !== KEY),
      { type: 'property', key: KEY, value: String(megabytes) },
    ];
    return gradle;
  });
};
