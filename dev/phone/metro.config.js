const { metroConfigFor } = require('../metroConfig');

module.exports = metroConfigFor(module.path);
