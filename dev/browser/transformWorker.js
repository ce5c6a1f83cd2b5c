// Metro's transform worker for the browser entry. Libraries are most of the bundle, and esbuild
// compiles them many times faster than Babel. The app's code and the phone's bundles use Expo's worker.
const { build } = require('esbuild');
const { unstable_transformerPath: expoWorkerPath } = require('expo/metro-config');
const path = require('node:path');

const expoWorker = require(expoWorkerPath);

/** Libraries that need Babel: for Expo's plugins, for Flow, or because they define worklets. */
const BABEL_PACKAGES = [
  '@?expo[^/]*',
  '@?react-native',
  'metro-runtime',
  '@gorhom/bottom-sheet',
  'react-native-drawer-layout',
];
const BABEL_PATH_PATTERN = new RegExp(`node_modules/(${BABEL_PACKAGES.join('|')})/`);
const LOADERS = { '.js': 'jsx', '.cjs': 'js', '.mjs': 'js', '.ts': 'ts', '.tsx': 'tsx' };

/** Compiles one file to CommonJS. Every import stays external, so Metro still resolves it. */
const compileFile = async (contents, loader, { dev }) => {
  const { outputFiles, metafile } = await build({
    stdin: { contents, loader },
    bundle: true,
    external: ['*'],
    format: 'cjs',
    jsx: 'automatic',
    define: { __DEV__: `${dev}`, 'process.env.NODE_ENV': dev ? '"development"' : '"production"' },
    supported: { 'dynamic-import': false },
    // Also under `--no-minify`: it costs esbuild almost nothing, and each page load parses less.
    minify: !dev,
    metafile: true,
    write: false,
    logLevel: 'silent',
  });
  const [{ imports }] = Object.values(metafile.outputs);
  return { code: outputFiles[0].text, imports };
};

const toDependency = ({ path: name, kind }) => ({
  name,
  data: { key: name, asyncType: null, isESMImport: kind !== 'require-call', locs: [] },
});

/** Metro passes a module the IDs of its dependencies, in the order of `dependencyNames`. */
const wrapModule = (code, dependencyNames) =>
  `__d(function (global, requireById, _importDefault, _importAll, module, exports, dependencyIds) {
const require = name => requireById(dependencyIds[${JSON.stringify(dependencyNames)}.indexOf(name)]);
(function () {
${code}
}).call(exports);
});`;

exports.transform = async (config, projectRoot, filePath, contents, options) => {
  const loader = LOADERS[path.extname(filePath)];
  if (!loader || !filePath.includes('node_modules/') || BABEL_PATH_PATTERN.test(filePath)) {
    return expoWorker.transform(config, projectRoot, filePath, contents, options);
  }
  const compiled = await compileFile(contents, loader, options);
  const dependencies = new Map(compiled.imports.map(entry => [entry.path, toDependency(entry)]));
  const code = wrapModule(compiled.code, [...dependencies.keys()]);
  const data = { code, lineCount: code.split('\n').length, map: [], functionMap: null };
  return { dependencies: [...dependencies.values()], output: [{ type: 'js/module', data }] };
};
