import { mkdir, rm } from 'node:fs/promises';
import { constants } from 'node:os';
import path from 'node:path';
import type { StackAddress } from './address';
import { inStackFolder } from './folders';
import { preflight } from './preflight';
import { Supervisor } from './supervisor';

/** A benchmark run starts several stacks, one after another. */
const supervisors: Supervisor[] = [];

const exitWith = (code: number): void =>
  void Promise.all(supervisors.map(stack => stack.stop())).then(() => process.exit(code));

/** Whatever ends this process, short of SIGKILL, first ends everything that it started. */
const stopBeforeExit = (supervisor: Supervisor): void => {
  if (supervisors.push(supervisor) > 1) return;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => exitWith(128 + constants.signals[signal]));
  }
  process.on('uncaughtException', error => {
    console.error(error);
    exitWith(1);
  });
};

/** Checks the machine and clears the logs, ready for a stack's parts to start. */
export const prepareStack = async (address: StackAddress): Promise<Supervisor> => {
  await preflight(address);
  await rm(inStackFolder(address, 'logs'), { recursive: true, force: true });
  await mkdir(inStackFolder(address, 'logs'), { recursive: true });
  const supervisor = new Supervisor(address);
  stopBeforeExit(supervisor);
  return supervisor;
};

/** Waits for parts that are starting. If one fails, none is left running. */
export const allOrNone = async (supervisor: Supervisor, parts: unknown[]): Promise<void> => {
  try {
    await Promise.all(parts);
  } catch (error) {
    await supervisor.stop();
    throw error;
  }
};

/** Keeps a stack up until it is interrupted, or until one of its servers fails. */
export const hold = async (supervisor: Supervisor): Promise<never> => {
  const logs = path.relative('', inStackFolder(supervisor.address, 'logs'));
  console.log(`Logs are in ${logs}. Ctrl-C stops everything.`);
  const failure = await supervisor.crashed;
  await supervisor.stop();
  throw new Error(failure);
};

/** Ends a command with the error's one line, and no stack trace. */
export const exitWithMessage = (error: Error): never => {
  console.error(error.message);
  process.exit(1);
};
