import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import express from 'express';
import { appEnvironment } from '../../dev/stack/environment';
import { MAP_LABELS } from '../../dev/stack/expo';
import { inProject, inStackFolder } from '../../dev/stack/folders';
import { packageCommand } from '../../dev/stack/program';
import type { Supervisor } from '../../dev/stack/supervisor';

/** Builds the browser entry in production mode, and serves it on the stack's web port. */
export const serveWebExport = async (
  supervisor: Supervisor,
  { minify = true }: { minify?: boolean },
): Promise<void> => {
  const { address } = supervisor;
  const outputDirectory = inStackFolder(address, 'web');
  // Metro's cache lives in TMPDIR and keeps inlined settings, so each set of ports has its own.
  const cacheDirectory = inStackFolder(address, 'cache');
  await mkdir(cacheDirectory, { recursive: true });
  await supervisor.run(MAP_LABELS);
  await supervisor.run({
    name: 'web-export',
    command: packageCommand(
      'expo',
      'export',
      '--platform=web',
      ...(minify ? [] : ['--no-minify']),
      `--output-dir=${outputDirectory}`,
    ),
    cwd: inProject('dev/browser'),
    env: { ...appEnvironment(address), TMPDIR: cacheDirectory },
  });
  const server = express()
    .use(express.static(outputDirectory))
    .listen(address.ports.web, address.host);
  supervisor.onStop(() => server.close().closeAllConnections());
  await once(server, 'listening');
};
