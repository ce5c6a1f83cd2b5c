const { transformSync } = require('esbuild');
const path = require('node:path');

const LOADERS = { '.js': 'jsx', '.mjs': 'js', '.ts': 'ts', '.tsx': 'tsx' };

module.exports = {
  process: (source, filePath) => {
    const loader = LOADERS[path.extname(filePath)];
    const { code } = transformSync(source, { format: 'cjs', jsx: 'automatic', loader });
    return { code };
  },
};
