const { createMetroConfig } = require('../metroConfig');

const config = createMetroConfig(module.path);
config.transformerPath = require.resolve('./transformWorker');

module.exports = config;
