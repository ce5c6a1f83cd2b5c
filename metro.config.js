const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);

// `experimentalImportSupport` emits a getter for each export, which increases the bytecode size.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

// Without `module`, @hookform/resolvers resolves to CommonJS and bundles react-hook-form twice.
config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];

module.exports = config;
