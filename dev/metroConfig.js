const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

/** Expo watches only the workspaces, and the app that these entries import is at the root. */
exports.metroConfigFor = entryFolder => {
  const config = getDefaultConfig(entryFolder);
  config.watchFolders.push(path.join(entryFolder, '../..'));
  // A running stack keeps writing its logs and bundles there.
  config.resolver.blockList.push(/\.local[\\/](stack-\d+|release)[\\/]/);
  return config;
};
