const { transformSync } = require('esbuild');

// Firebase's bundles need only their imports rewritten, which takes Babel many seconds.
module.exports = {
  process: source => ({ code: transformSync(source, { format: 'cjs' }).code }),
};
