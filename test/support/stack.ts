import { startBackend } from '../../dev/stack/backend';
import { startMetro } from '../../dev/stack/expo';
import { warmFunctions } from '../../dev/stack/functionCalls';
import { allOrNone, prepareStack } from '../../dev/stack/launch';
import type { Supervisor } from '../../dev/stack/supervisor';
import { testStack } from './address';
import { createSingleProcess, type SingleProcess } from './singleProcess';
import { serveWebExport } from './webExport';

export interface TestStackOptions {
  functions?: 'emulator' | 'single';
  /** The browser entry, as a production export or under Metro. */
  web?: 'export' | 'metro';
  /** `false` shortens the export. */
  minify?: boolean;
  watch?: boolean;
}

export interface TestStack {
  supervisor: Supervisor;
  /** Of use only with `functions: 'single'`. */
  singleProcess: SingleProcess;
  stop: () => Promise<void>;
}

export const startTestStack = async (options: TestStackOptions = {}): Promise<TestStack> => {
  const supervisor = await prepareStack(testStack);
  const singleProcess = createSingleProcess(supervisor);
  const hostFunctions = options.functions === 'single' ? singleProcess.restart : undefined;
  await allOrNone(supervisor, [
    options.web === 'export' && serveWebExport(supervisor, options),
    options.web === 'metro' && startMetro(supervisor, 'browser'),
    startBackend(supervisor, { watch: options.watch, hostFunctions }).then(() =>
      warmFunctions(testStack),
    ),
  ]);
  return { supervisor, singleProcess, stop: () => supervisor.stop() };
};
