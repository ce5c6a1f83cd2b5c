import { rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { context } from 'esbuild';
import { buildBundle, bundleOptions, type Bundle } from '../../functions/buildBundle';
import type { StackAddress } from './address';
import { backendEnvironment, metadataGuards, SECRETS, type Environment } from './environment';
import { inProject, inStackFolder } from './folders';
import type { Supervisor } from './supervisor';

const devBundle = (address: StackAddress): Bundle => ({
  entry: inProject('dev/functions/index.ts'),
  outDir: inStackFolder(address, 'functions'),
  // The CLI lists the functions in a process that inherits none of our environment.
  preamble: `Object.assign(process.env, ${JSON.stringify(metadataGuards(address))});`,
});

const asDotenv = (environment: Environment): string =>
  Object.entries(environment)
    .map(([name, value]) => `${name}=${JSON.stringify(value)}\n`)
    .join('');

/** The bundle lies outside the functions' workspace, where npm may have put their packages. */
const linkPackages = async (address: StackAddress): Promise<void> => {
  const link = inStackFolder(address, 'node_modules');
  await rm(link, { force: true });
  await symlink(inProject('functions/node_modules'), link);
};

export const buildDevFunctions = async (address: StackAddress): Promise<void> => {
  const bundle = devBundle(address);
  await buildBundle(bundle);
  await linkPackages(address);
  await writeFile(path.join(bundle.outDir, '.env.local'), asDotenv(backendEnvironment(address)));
  await writeFile(path.join(bundle.outDir, '.secret.local'), asDotenv(SECRETS));
};

/** The emulator reloads the functions when their bundle changes. */
export const rebuildOnEdits = async (supervisor: Supervisor): Promise<void> => {
  const builder = await context(bundleOptions(devBundle(supervisor.address)));
  supervisor.onStop(() => builder.dispose());
  await builder.watch();
};
