import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { seedCatalog } from '../seed/seedCatalog';
import type { StackAddress } from './address';
import { copyRulesOnEdits, startEmulators } from './emulators';
import { adminEnvironment, backendEnvironment, SECRETS } from './environment';
import { checkFunctionsLoaded, sweepOnTimer } from './functionCalls';
import { buildDevFunctions, rebuildOnEdits } from './functionsBundle';
import { typeScript } from './program';
import type { Supervisor } from './supervisor';

interface BackendOptions {
  /** Reload the functions and the rules on edits. */
  watch?: boolean;
  /** Serves the functions' bundle in place of the Functions emulator. */
  hostFunctions?: () => Promise<unknown>;
}

const startPartners = async (supervisor: Supervisor): Promise<void> => {
  const { address } = supervisor;
  await supervisor.run({
    name: 'partners',
    command: typeScript('dev/partners/main.ts', address.host, String(address.ports.partners)),
    env: { ...adminEnvironment(address), ...backendEnvironment(address), ...SECRETS },
    readyLine: /Partners listening/,
  });
};

const seed = async (address: StackAddress): Promise<void> => {
  Object.assign(process.env, adminEnvironment(address));
  const app = initializeApp({ projectId: address.project }, 'seed');
  await seedCatalog(getFirestore(app)).finally(() => deleteApp(app));
};

const startFirebase = async (
  supervisor: Supervisor,
  { watch, hostFunctions }: BackendOptions,
): Promise<void> => {
  await buildDevFunctions(supervisor.address);
  // Before the emulators, so that the watcher's first build does not set off a reload.
  if (watch) await rebuildOnEdits(supervisor);
  await (hostFunctions
    ? Promise.all([startEmulators(supervisor, ['auth', 'firestore']), hostFunctions()])
    : startEmulators(supervisor, ['auth', 'firestore', 'functions']));
  if (watch) copyRulesOnEdits(supervisor);
};

/** All that the app talks to: the emulators with the functions, the partners and their data. */
export const startBackend = async (
  supervisor: Supervisor,
  options: BackendOptions,
): Promise<void> => {
  await Promise.all([startPartners(supervisor), startFirebase(supervisor, options)]);
  await Promise.all([seed(supervisor.address), checkFunctionsLoaded(supervisor.address)]);
  sweepOnTimer(supervisor);
};
