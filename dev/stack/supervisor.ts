import type { StackAddress } from './address';
import { startChild, type Child } from './child';
import { logFileOf } from './folders';
import type { Program } from './program';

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

  /** Resolves once a server is ready, or any other program has ended well. */
  async run(program: Program): Promise<Child> {
    if (this.stopping) throw new Error('The stack was stopped.');
    const logFile = logFileOf(this.address, program.name);
    const failure = `The ${program.name} process failed. See ${logFile}`;
    const child = startChild(program, logFile);
    this.onStop(child.stop);
    void child.ended.then(wasAsked => {
      if (program.readyLine && !wasAsked) this.reportCrash(failure);
      return child.stop();
    });
    if (!(await child.succeeded)) throw new Error(failure);
    return child;
  }
}
