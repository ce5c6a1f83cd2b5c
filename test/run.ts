import { readFile } from 'node:fs/promises';
import { inStackFolder, logFileOf } from '../dev/stack/folders';
import { exitWithMessage } from '../dev/stack/launch';
import { packageCommand, type Program } from '../dev/stack/program';
import type { Supervisor } from '../dev/stack/supervisor';
import { testStack } from './support/address';
import { chromiumOptions } from './support/chromium';
import { startTestStack } from './support/stack';
import { formatTally, tallyOf, totalOf, type Tally } from './support/tally';

/** `npm test -- FILTER…` runs only the files whose paths contain one of the filters. */
const PATH_FILTERS = process.argv.slice(2);

const getReportPath = (runnerName: string): string =>
  inStackFolder(testStack, 'logs', `${runnerName}.json`);

const createPlaywrightRunner = (project: 'slow' | 'quick'): Program => {
  const name = `playwright-${project}`;
  const args = [
    `--project=${project}`,
    '--forbid-only',
    '--pass-with-no-tests',
    '--reporter=list,json',
    `--output=${inStackFolder(testStack, name)}`,
  ];
  return {
    name,
    command: packageCommand('playwright', 'test', ...PATH_FILTERS, ...args),
    env: { PLAYWRIGHT_JSON_OUTPUT_FILE: getReportPath(name) },
  };
};

const VITEST_RUNNER: Program = {
  name: 'vitest',
  command: packageCommand(
    'vitest',
    'run',
    '--passWithNoTests',
    // More workers than cores, because the tests on the emulators are I/O-bound.
    '--maxWorkers=4',
    '--reporter=default',
    '--reporter=json',
    `--outputFile=${getReportPath('vitest')}`,
    ...PATH_FILTERS,
  ),
};

const JEST_RUNNER: Program = {
  name: 'jest',
  command: packageCommand(
    'jest',
    '--ci',
    '--passWithNoTests',
    '--maxWorkers=2',
    '--json',
    `--outputFile=${getReportPath('jest')}`,
    ...PATH_FILTERS,
  ),
};

const formatElapsedTime = (): string => `${Math.round(process.uptime())} s`;

/** Prints the runner's log only when it exits, so that concurrent runners do not interleave. */
const runTests = async (supervisor: Supervisor, runner: Program): Promise<Tally> => {
  const [{ status }] = await Promise.allSettled([supervisor.run(runner)]);
  const report = await readFile(getReportPath(runner.name), 'utf8').catch(() => 'null');
  const tally = tallyOf(JSON.parse(report), status === 'fulfilled');
  console.log(await readFile(logFileOf(testStack, runner.name), 'utf8').catch(() => ''));
  console.log(
    `${runner.name} ${tally.failed > 0 ? 'FAILED' : 'finished'} at ${formatElapsedTime()}.`,
  );
  return tally;
};

const main = async (): Promise<void> => {
  // Throws before the stack starts if Chromium is missing.
  chromiumOptions();
  console.log('Starting the test stack and exporting the browser entry…');
  const { supervisor } = await startTestStack({ web: 'export', minify: false });
  void supervisor.crashed.then(console.error);
  console.log(`Ready at ${formatElapsedTime()}. Running Jest, Playwright and Vitest…`);

  // The slow tests are idle until their deadlines. The other runners are sequential, because CPU
  // contention makes quotes exceed the real 8 s timeout. Jest is first since it uses no emulator.
  const slowTests = runTests(supervisor, createPlaywrightRunner('slow'));
  const tallies = [
    await runTests(supervisor, JEST_RUNNER),
    await runTests(supervisor, createPlaywrightRunner('quick')),
    await runTests(supervisor, VITEST_RUNNER),
    await slowTests,
  ];
  await supervisor.stop();

  const total = totalOf(tallies);
  console.log(formatTally(total));
  process.exitCode = total.failed === 0 && total.passed > 0 ? 0 : 1;
};

main().catch(exitWithMessage);
