import { rmSync, unwatchFile, watchFile } from 'node:fs';
import { copyFile, mkdir, mkdtemp, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { LOOPBACK, type StackAddress } from './address';
import { metadataGuards } from './environment';
import { inProject, inStackFolder } from './folders';
import type { Supervisor } from './supervisor';

type Emulator = 'auth' | 'firestore' | 'functions';

const RULES = 'firestore.rules';
/** Each concurrent call costs a 135 MB process, and too few would starve partners' callbacks. */
const MAX_PARALLEL_CALLS = 40;

/** In the Firestore emulator, Java's optimising compiler costs more CPU time than it saves. */
const DEFAULT_JAVA_OPTIONS = '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

const firebaseConfig = ({ host, ports }: StackAddress): object => ({
  firestore: { rules: RULES },
  functions: { source: 'functions' },
  emulators: {
    auth: { host, port: ports.auth },
    firestore: { host, port: ports.firestore, websocketPort: ports.websocket },
    functions: { host, port: ports.functions },
    hub: { host: LOOPBACK, port: ports.hub },
    logging: { host: LOOPBACK, port: ports.logging },
    tasks: { host: LOOPBACK, port: ports.tasks },
    eventarc: { host: LOOPBACK, port: ports.eventarc },
    ui: { enabled: false },
    singleProjectMode: false,
  },
});

/** The CLI takes rules only from inside its config's own folder. */
const copyRules = (address: StackAddress): Promise<void> =>
  copyFile(inProject(RULES), inStackFolder(address, RULES));

/**
 * Gives the CLI its own temporary and settings folder: a hub locator that no other stack shares,
 * no Google login, and today's notices marked as fetched, so that it calls nobody. It lies outside
 * the project because the workers' sockets go in it, and a socket's path must be short.
 */
const createCliHome = async (address: StackAddress): Promise<string> => {
  const home = await mkdtemp(path.join(tmpdir(), 'kitna-'));
  process.on('exit', () => rmSync(home, { recursive: true, force: true }));
  await mkdir(path.join(home, 'configstore'));
  const settings = JSON.stringify({ motd: { fetched: Date.now() } });
  await writeFile(path.join(home, 'configstore/firebase-tools.json'), settings);
  return home;
};

/** The CLI ignores edits under a folder whose name starts with a dot, so it gets another way in. */
const linkConfig = async (address: StackAddress, home: string): Promise<string> => {
  await symlink(inStackFolder(address), path.join(home, 'stack'));
  await symlink(inProject('node_modules'), path.join(home, 'node_modules'));
  return path.join(home, 'stack/firebase.json');
};

export const startEmulators = async (supervisor: Supervisor, only: Emulator[]): Promise<void> => {
  const { address } = supervisor;
  const config = JSON.stringify(firebaseConfig(address), null, 2);
  await writeFile(inStackFolder(address, 'firebase.json'), config);
  await copyRules(address);
  const home = await createCliHome(address);
  await supervisor.run({
    name: 'emulators',
    command: [
      'firebase',
      'emulators:start',
      '--only',
      only.join(),
      '--project',
      address.project,
      '--config',
      await linkConfig(address, home),
    ],
    cwd: inStackFolder(address),
    env: {
      ...metadataGuards(address),
      TMPDIR: home,
      XDG_CONFIG_HOME: home,
      NO_UPDATE_NOTIFIER: '1',
      JAVA_TOOL_OPTIONS: process.env.JAVA_TOOL_OPTIONS ?? DEFAULT_JAVA_OPTIONS,
      FUNCTIONS_EMULATOR_PARALLEL: String(MAX_PARALLEL_CALLS),
      // Lists the functions through a file, where the default opens a port on every interface.
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    },
    readyLine: /All emulators ready/,
  });
};

/** The emulator reloads the rules when its copy changes. */
export const copyRulesOnEdits = (supervisor: Supervisor): void => {
  watchFile(inProject(RULES), { interval: 500 }, () => {
    copyRules(supervisor.address).catch(console.error);
  });
  supervisor.onStop(() => unwatchFile(inProject(RULES)));
};
