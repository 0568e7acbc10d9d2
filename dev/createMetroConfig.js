const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const SOURCE_DIRECTORIES = ['app', 'src', 'assets', 'modules', 'dev'];

/** Expo watches only the workspaces, and the app's source is outside them, so Fast Refresh needs it added. */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.watchFolders.push(...SOURCE_DIRECTORIES.map((name) => join(projectDirectory, '../..', name)));
  return config;
};
