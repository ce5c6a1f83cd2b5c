import { spawn } from 'node:child_process';
import { createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { inProject } from './folders';
import type { Program } from './program';

/** The Firebase CLI waits up to a minute for running functions before it stops Firestore. */
const STOP_GRACE_MS = 70_000;

export interface Child {
  /** Whether a server became ready, or any other program ended well. */
  succeeded: Promise<boolean>;
  /** Resolves when it ends, with whether it had been asked to. */
  ended: Promise<boolean>;
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

const killGroup = (pid: number | undefined): void => {
  try {
    if (pid) process.kill(-pid, 'SIGKILL');
  } catch {
    // The whole group has already gone.
  }
};

const lineSeen = (output: Readable, pattern: RegExp): Promise<true> =>
  new Promise(resolve => {
    createInterface(output).on('line', line => pattern.test(line) && resolve(true));
  });

/** The program leads a process group, so that stopping it also ends whatever it started. */
export const startChild = ({ command, env, cwd, readyLine }: Program, logFile: string): Child => {
  const child = spawn(command[0], command.slice(1), {
    cwd: cwd ?? inProject(),
    env: { ...process.env, ...env },
    detached: true,
  });
  const log = createWriteStream(logFile, { flags: 'a' });
  for (const output of [child.stdout, child.stderr]) output.pipe(log, { end: false });
  child.on('close', () => log.end());

  // A bare `process.exit` leaves no time to wait, but the program can still be told to go.
  const tellToGo = (): unknown => child.kill();
  process.on('exit', tellToGo);
  const exited = new Promise(resolve => child.on('exit', resolve).on('error', resolve));
  const ended = exited.then(() => child.killed).finally(() => process.off('exit', tellToGo));

  let stopped: Promise<void> | undefined;
  const end = async (signal: NodeJS.Signals): Promise<void> => {
    child.kill(signal);
    await Promise.race([exited, sleep(STOP_GRACE_MS, undefined, { ref: false })]);
    killGroup(child.pid);
  };
  const succeeded = readyLine
    ? Promise.race([lineSeen(child.stdout, readyLine), exited.then(() => false)])
    : exited.then(code => code === 0);
  return { succeeded, ended, stop: (signal = 'SIGTERM') => (stopped ??= end(signal)) };
};
