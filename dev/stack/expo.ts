import { LOOPBACK, urlOf, type StackAddress } from './address';
import { appEnvironment } from './environment';
import { inProject } from './folders';
import { packageCommand, typeScript, type Program } from './program';
import type { Supervisor } from './supervisor';

type Entry = 'browser' | 'phone';

/** Writes the place names that the browser entry's map fetches. */
export const MAP_LABELS: Program = {
  name: 'map-labels',
  command: typeScript('dev/browser/map/writeLabels.ts'),
};

/** Metro bundles on the first request, so ask now, while the emulators are still starting. */
const warmBrowserBundle = async (address: StackAddress): Promise<void> => {
  const origin = urlOf(address, 'web');
  const page = await (await fetch(origin)).text();
  const [, script = '/'] = /<script src="(\/[^"]+)"/.exec(page) ?? [];
  await (await fetch(origin + script)).arrayBuffer();
};

/** Serves one of the Expo entries under dev/, reloading on edits. */
export const startMetro = async (supervisor: Supervisor, entry: Entry): Promise<void> => {
  const { address } = supervisor;
  await supervisor.run({
    name: 'metro',
    command: packageCommand(
      'expo',
      'start',
      entry === 'browser' ? '--web' : '--dev-client',
      address.host === LOOPBACK ? '--localhost' : '--lan',
      `--port=${address.ports.web}`,
    ),
    cwd: inProject('dev', entry),
    env: {
      ...appEnvironment(address),
      BROWSER: 'none',
      REACT_NATIVE_PACKAGER_HOSTNAME: address.host,
    },
    readyLine: /Waiting on/,
  });
  if (entry === 'browser')
    await Promise.all([warmBrowserBundle(address), supervisor.run(MAP_LABELS)]);
};
