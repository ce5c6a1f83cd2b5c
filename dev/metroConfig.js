const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');
const releaseConfig = require('../metro.config');

/** Returns the Metro config for `entryDirectory`, with the release's transform and main fields. */
exports.createMetroConfig = entryDirectory => {
  const config = getDefaultConfig(entryDirectory);
  config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;
  config.resolver.resolverMainFields = releaseConfig.resolver.resolverMainFields;
  // Expo watches only the workspaces, and the app that these entries import is at the root.
  config.watchFolders.push(path.join(entryDirectory, '../..'));
  // A running stack writes logs and bundles to .local, which must not trigger a rebuild.
  config.resolver.blockList.push(/\.local[\\/](stack-\d+|release)[\\/]/);
  return config;
};
