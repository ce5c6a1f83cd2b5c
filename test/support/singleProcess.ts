import type { Child } from '../../dev/stack/child';
import { adminEnvironment, backendEnvironment, SECRETS } from '../../dev/stack/environment';
import { typeScript, type Program } from '../../dev/stack/program';
import type { Supervisor } from '../../dev/stack/supervisor';
import { testStack } from './address';

/** Measured after a garbage collection. */
export interface Usage {
  /** The maximum resident set size since the process started. */
  peakRssMb: number;
  heapMb: number;
  /** Open TCP connections in either direction, idle ones included. */
  sockets: number;
}

export interface SingleProcess {
  /** Sends SIGKILL to the process if it is running, and starts a new one. */
  restart: () => Promise<void>;
  usage: () => Promise<Usage>;
}

const HOST: Program = {
  name: 'functions',
  command: typeScript('test/support/functionsHost.ts'),
  env: {
    ...adminEnvironment(testStack),
    ...backendEnvironment(testStack),
    ...SECRETS,
    NODE_OPTIONS: `--expose-gc ${process.env.NODE_OPTIONS ?? ''}`,
    // The rest is what the Functions emulator sets for its own workers.
    TZ: 'UTC',
    FUNCTIONS_EMULATOR: 'true',
    FIREBASE_CONFIG: JSON.stringify({ projectId: testStack.project }),
    // Otherwise each ID token costs a request to the Auth emulator, which production does not make.
    FIREBASE_DEBUG_MODE: 'true',
    FIREBASE_DEBUG_FEATURES: JSON.stringify({ skipTokenVerification: true }),
  },
  readyLine: /Functions listening/,
};

/**
 * The dev functions in one process, as one busy instance runs them in production. The Functions
 * emulator forks a process for each concurrent call, so it cannot be put under load.
 */
export const createSingleProcess = (
  supervisor: Supervisor,
  port = testStack.ports.functions,
): SingleProcess => {
  let running: Child | undefined;
  return {
    restart: async () => {
      await running?.stop('SIGKILL');
      running = await supervisor.run({ ...HOST, command: [...HOST.command, String(port)] });
    },
    usage: async () => {
      const response = await fetch(`http://${testStack.host}:${port}/usage`);
      return (await response.json()) as Usage;
    },
  };
};
