import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
import which from 'which';
import type { StackAddress } from './address';

const checkTools = async (): Promise<void> => {
  // Run, not just found: macOS has a `java` on PATH even when none is installed.
  await promisify(execFile)('java', ['-version']).catch(() => {
    throw new Error('Java is missing. The Firestore emulator needs a JDK, version 17 or later.');
  });
  await which('firebase').catch(() => {
    throw new Error('The Firebase CLI is missing. Install it: npm install -g firebase-tools@14');
  });
};

const checkPort = async (host: string, port: number, service: string): Promise<void> => {
  const probe = createServer().listen(port, host);
  await once(probe, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new Error(
      code === 'EADDRINUSE'
        ? `Port ${port} (${service}) is busy. Stop whatever is using it and try again.`
        : `Cannot listen on ${host}:${port} (${code}). Is that an address of this computer?`,
    );
  });
  await once(probe.close(), 'close');
};

/** Throws one plain line about the first thing that would keep the stack from starting. */
export const preflight = async ({ host, ports }: StackAddress): Promise<void> => {
  await checkTools();
  for (const [service, port] of Object.entries(ports)) await checkPort(host, port, service);
};
