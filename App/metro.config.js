const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { UNLOCK_SERVER_URL = '' } = process.env;
const defaultConfig = getDefaultConfig(__dirname);

function assertHttpsUnlockServerUrl() {
  if (URL.parse(UNLOCK_SERVER_URL)?.protocol !== 'https:') {
    throw new Error(
      `UNLOCK_SERVER_URL must be an https:// URL in a release bundle; received "${UNLOCK_SERVER_URL}". See docs/building.md.`,
    );
  }
}

module.exports = mergeConfig(defaultConfig, {
  // npm hoists the dependencies to the workspace root.
  watchFolders: ['../node_modules', '../Data'].map(directory =>
    path.resolve(__dirname, directory),
  ),
  // Babel inlines the URL, and Metro's cache key ignores the environment.
  cacheVersion: UNLOCK_SERVER_URL,
  transformer: {
    // Metro calls this for every bundle, cached or not, whether the caller is
    // Gradle, Xcode or the CLI.
    async getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev) {
        assertHttpsUnlockServerUrl();
      }
      return defaultConfig.transformer.getTransformOptions(
        entryFiles,
        options,
        getDependencies,
      );
    },
  },
});
