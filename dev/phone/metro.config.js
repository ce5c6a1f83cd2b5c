const { createMetroConfig } = require('../metroConfig');

module.exports = createMetroConfig(module.path);
