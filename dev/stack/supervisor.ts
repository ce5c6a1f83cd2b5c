import { spawn, type ChildProcess } from 'node:child_process';
import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import type { StackAddress } from './address';
import { inProject, logFileOf } from './folders';
import type { Program } from './program';

/** The Firebase CLI waits up to a minute for running functions before it stops Firestore. */
const STOP_GRACE_MS = 70_000;

export interface Running {
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

const signalGroup = ({ pid }: ChildProcess, signal: NodeJS.Signals): void => {
  try {
    if (pid) process.kill(-pid, signal);
  } catch {
    // The whole group has already gone.
  }
};

const lineSeen = (child: ChildProcess, pattern: RegExp): Promise<void> =>
  new Promise(resolve => {
    if (!child.stdout) return;
    createInterface(child.stdout).on('line', line => pattern.test(line) && resolve());
  });

/** Owns everything that one stack has started, so that one call ends it all at any moment. */
export class Supervisor {
  /** Resolves, with what to tell the developer, when a server ends without being asked to. */
  readonly crashed: Promise<string>;
  private reportCrash: (message: string) => void = () => {};
  private readonly cleanups: (() => unknown)[] = [];
  private stopping: Promise<unknown> | undefined;

  constructor(readonly address: StackAddress) {
    this.crashed = new Promise(resolve => (this.reportCrash = resolve));
  }

  onStop(cleanup: () => unknown): void {
    if (this.stopping) cleanup();
    else this.cleanups.push(cleanup);
  }

  async stop(): Promise<void> {
    await (this.stopping ??= Promise.allSettled(this.cleanups.map(async cleanup => cleanup())));
  }

  /** Each program leads a process group, so that stopping it also ends whatever it started. */
  async run({ name, command: [file, ...args], env, cwd, readyLine }: Program): Promise<Running> {
    if (this.stopping) throw new Error('The stack was stopped.');
    const logFile = logFileOf(this.address, name);
    const log = createWriteStream(logFile, { flags: 'a' });
    const child = spawn(file, args, {
      cwd: cwd ?? inProject(),
      env: { ...process.env, ...env },
      detached: true,
    });
    child.stdout.pipe(log, { end: false });
    child.stderr.pipe(log, { end: false });
    child.on('close', () => log.end());
    const ended = new Promise(resolve => child.on('exit', resolve).on('error', resolve));

    let stopped: Promise<void> | undefined;
    const end = async (signal: NodeJS.Signals): Promise<void> => {
      child.kill(signal);
      await Promise.race([ended, sleep(STOP_GRACE_MS, undefined, { ref: false })]);
      signalGroup(child, 'SIGKILL');
    };
    const stop: Running['stop'] = (signal = 'SIGTERM') => (stopped ??= end(signal));
    this.onStop(stop);

    const failure = `The ${name} process failed. See ${path.relative(process.cwd(), logFile)}`;
    const succeeded = readyLine
      ? Promise.race([lineSeen(child, readyLine).then(() => true), ended.then(() => false)])
      : ended.then(code => code === 0).finally(stop);
    if (!(await succeeded)) throw new Error(failure);
    void ended.then(() => stopped ?? this.reportCrash(failure));
    return { stop };
  }
}
