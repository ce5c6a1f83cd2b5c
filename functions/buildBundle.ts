import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build, type BuildOptions, type Metafile, type Plugin } from 'esbuild';
import { buildManifest, EXTERNAL_PACKAGES } from './buildManifest';
import { buildPlaceData, listExtraPlaceFiles } from './tools/places/buildPlaceData';

export interface Bundle {
  entry: string;
  outDir: string;
  /** Code that runs before any module loads. */
  preamble?: string;
}

export const PRODUCTION_BUNDLE: Bundle = {
  entry: path.join(__dirname, 'src/index.ts'),
  outDir: path.join(__dirname, 'dist'),
};

/** Left to write for itself, esbuild deletes the last good bundle when a rebuild fails. */
const writeOnSuccess: Plugin = {
  name: 'write-on-success',
  setup: ({ onEnd }) =>
    onEnd(async ({ outputFiles = [] }) => {
      await Promise.all(outputFiles.map(file => writeFile(file.path, file.contents)));
    }),
};

/** Most of the code. Each is imported lazily and gets its own file, which a cold start skips. */
const LAZY_PACKAGES = ['undici', 'any-ascii'];

/** esbuild's own `splitting` option does not support CommonJS output. */
const splitLazyPackages: Plugin = {
  name: 'split-lazy-packages',
  setup: ({ onResolve }) => {
    const filter = new RegExp(`^(${LAZY_PACKAGES.join('|')})$`);
    onResolve({ filter }, ({ kind, path: packageName }) =>
      kind === 'entry-point' ? undefined : { path: `./${packageName}.js`, external: true },
    );
  },
};

export const bundleOptions = ({ entry, outDir, preamble = '' }: Bundle): BuildOptions => ({
  absWorkingDir: path.dirname(__dirname),
  entryPoints: [
    { in: entry, out: 'index' },
    ...LAZY_PACKAGES.map(name => ({ in: name, out: name })),
  ],
  outdir: outDir,
  bundle: true,
  platform: 'node',
  format: 'cjs',
  target: 'node20',
  // Compiles `import()` to `require()`: Node cannot detect the named exports of a bundled package.
  supported: { 'dynamic-import': false },
  external: EXTERNAL_PACKAGES,
  banner: { js: preamble },
  write: false,
  plugins: [splitLazyPackages, writeOnSuccess],
});

/** Fills `outDir` with all that Cloud Functions needs: the code, its manifest and the places. */
export const buildBundle = async (bundle: Bundle): Promise<Metafile> => {
  await mkdir(bundle.outDir, { recursive: true });
  const [{ metafile }] = await Promise.all([
    build({ ...bundleOptions(bundle), metafile: true }),
    buildManifest(bundle.outDir),
    copyFile(path.join(__dirname, 'data/std-areas.csv'), path.join(bundle.outDir, 'std-areas.csv')),
    buildPlaceData(bundle.outDir, listExtraPlaceFiles(process.env)),
  ]);
  return metafile;
};
