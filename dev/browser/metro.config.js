const { version: esbuildVersion } = require('esbuild');
const { readFileSync } = require('node:fs');
const { createMetroConfig } = require('../metroConfig');

const config = createMetroConfig(module.path);
config.transformerPath = require.resolve('./transformWorker');
// Expo leaves a custom worker out of the cache key.
config.cacheVersion = esbuildVersion + readFileSync(config.transformerPath, 'utf8');

module.exports = config;
