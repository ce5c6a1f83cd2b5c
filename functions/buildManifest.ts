import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Everything else is bundled: a workspace package named here would break the deploy. */
export const EXTERNAL_PACKAGES = [
  'firebase-admin',
  'firebase-functions',
  // Serves the functions. Cloud Build chooses a version itself if the manifest has none.
  '@google-cloud/functions-framework',
];

const WORKSPACE_LOCATION = 'functions';
const ROOT_LOCK_FILE = path.join(__dirname, '../package-lock.json');

interface LockEntry {
  version: string;
  dependencies?: Record<string, string>;
  optionalDependencies?: Record<string, string>;
  peerDependencies?: Record<string, string>;
  peerDependenciesMeta?: Record<string, { optional?: boolean }>;
  dev?: boolean;
  devOptional?: boolean;
}

/** A lock file's `packages`. A key is a location such as `node_modules/a/node_modules/b`. */
type LockEntries = Record<string, LockEntry>;

/** Finds the copy of `name` that Node loads for the package at `parentLocation`. */
const resolvePackage = (
  entries: LockEntries,
  name: string,
  parentLocation: string,
): { location: string; entry: LockEntry } => {
  const location = path.posix.join(parentLocation, 'node_modules', name);
  const entry = entries[location];
  if (entry) return { location, entry };
  if (parentLocation === '.') throw new Error(`package-lock.json has no entry for ${name}.`);
  return resolvePackage(entries, name, path.posix.dirname(parentLocation));
};

const listDependencyNames = (entry: LockEntry): string[] => [
  ...Object.keys({ ...entry.dependencies, ...entry.optionalDependencies }),
  ...Object.keys(entry.peerDependencies ?? {}).filter(
    name => !entry.peerDependenciesMeta?.[name]?.optional,
  ),
];

/** Selects `EXTERNAL_PACKAGES` and their transitive dependencies, in one `node_modules` tree. */
const selectDeployedEntries = (rootEntries: LockEntries): LockEntries => {
  const deployedEntries: LockEntries = {};
  const visitedLocations = new Set<string>();

  const addPackage = (name: string, parentLocation: string): void => {
    const { location, entry } = resolvePackage(rootEntries, name, parentLocation);
    if (visitedLocations.has(location)) return;
    visitedLocations.add(location);

    const deployedLocation = location.slice(location.indexOf('node_modules/'));
    if (deployedLocation in deployedEntries) {
      throw new Error(`The functions need two versions at ${deployedLocation}. Run npm dedupe.`);
    }
    deployedEntries[deployedLocation] = { ...entry, dev: undefined, devOptional: undefined };
    for (const dependencyName of listDependencyNames(entry)) addPackage(dependencyName, location);
  };

  for (const name of EXTERNAL_PACKAGES) addPackage(name, WORKSPACE_LOCATION);
  return deployedEntries;
};

const writeJson = (filePath: string, content: object): Promise<void> =>
  writeFile(filePath, JSON.stringify(content, null, 2));

/** Writes a package.json and a lock file with the versions that the tests run against. */
export const buildManifest = async (outputDirectory: string): Promise<void> => {
  const rootLock = JSON.parse(await readFile(ROOT_LOCK_FILE, 'utf8')) as { packages: LockEntries };
  const dependencies = Object.fromEntries(
    EXTERNAL_PACKAGES.map(name => [
      name,
      resolvePackage(rootLock.packages, name, WORKSPACE_LOCATION).entry.version,
    ]),
  );
  const manifest = {
    name: 'kitna-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies,
  };
  await writeJson(path.join(outputDirectory, 'package.json'), manifest);
  await writeJson(path.join(outputDirectory, 'package-lock.json'), {
    name: manifest.name,
    lockfileVersion: 3,
    packages: { '': manifest, ...selectDeployedEntries(rootLock.packages) },
  });
};
