import { build } from 'esbuild';
import { expect, it } from 'vitest';
import { bundleOptions, PRODUCTION_BUNDLE } from '../../../functions/buildBundle';

it('loads the search code and its libraries only when a search arrives', async () => {
  const options = bundleOptions(PRODUCTION_BUNDLE);
  const { inputs } = (await build({ ...options, plugins: [], metafile: true })).metafile;
  const loadedAtStart = new Set(['functions/src/index.ts']);
  for (const file of loadedAtStart) {
    for (const { path, kind } of inputs[file]?.imports ?? []) {
      if (kind !== 'dynamic-import') loadedAtStart.add(path);
    }
  }
  const isForSearch = (file: string): boolean => /gazetteer|any-ascii|digitalpin/.test(file);

  expect(loadedAtStart).toContain('functions/src/places/placeSearch.ts');
  expect(Object.keys(inputs).some(isForSearch)).toBe(true);
  expect([...loadedAtStart].filter(isForSearch)).toEqual([]);
});
