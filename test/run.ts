import { readFile } from 'node:fs/promises';
import { inStackFolder, logFileOf } from '../dev/stack/folders';
import { allOrNone, exitWithMessage } from '../dev/stack/launch';
import { packageCommand, type Program } from '../dev/stack/program';
import type { Supervisor } from '../dev/stack/supervisor';
import { testStack } from './support/address';
import { chromiumOptions } from './support/chromium';
import { startTestStack } from './support/stack';
import { formatTally, tallyOf, totalOf, type Tally } from './support/tally';
import { warmComparisons } from './support/warmComparisons';

/** `npm test -- FILTER…` runs only the files whose paths contain one of the filters. */
const PATH_FILTERS = process.argv.slice(2);

const getReportPath = (runnerName: string): string =>
  inStackFolder(testStack, 'logs', `${runnerName}.json`);

const createPlaywrightRunner = (project: 'slow' | 'quick'): Program => {
  const name = `playwright-${project}`;
  const args = [
    `--project=${project}*`,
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

const createVitestRunner = (project: 'unit' | 'stack', workerCount: number): Program => {
  const name = `vitest-${project}`;
  const args = [
    `--project=${project}`,
    '--passWithNoTests',
    `--maxWorkers=${workerCount}`,
    '--no-color',
    '--reporter=default',
    '--reporter=json',
    `--outputFile=${getReportPath(name)}`,
  ];
  return { name, command: packageCommand('vitest', 'run', ...args, ...PATH_FILTERS) };
};

const JEST_RUNNER: Program = {
  name: 'jest',
  command: packageCommand(
    'jest',
    '--ci',
    '--passWithNoTests',
    // A second worker would transform React Native a second time.
    '--runInBand',
    '--json',
    `--outputFile=${getReportPath('jest')}`,
    ...PATH_FILTERS,
  ),
};

/** The queues run concurrently. More load would make quotes exceed the real 8 s timeout. */
const RUNNER_QUEUES = [
  // These tests are idle until their deadlines.
  [createPlaywrightRunner('slow')],
  [JEST_RUNNER],
  // Unit tests are first, so that they do not share the emulators with the slow tests' set-up.
  [createVitestRunner('unit', 1), createVitestRunner('stack', 3), createPlaywrightRunner('quick')],
];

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

const runSequentially = async (supervisor: Supervisor, runners: Program[]): Promise<Tally> => {
  const tallies: Tally[] = [];
  for (const runner of runners) tallies.push(await runTests(supervisor, runner));
  return totalOf(tallies);
};

const main = async (): Promise<void> => {
  // Throws before the stack starts if Chromium is missing.
  chromiumOptions();
  console.log('Starting the test stack and exporting the browser entry…');
  const { supervisor } = await startTestStack({ web: 'export', minify: false });
  void supervisor.crashed.then(console.error);
  await allOrNone(supervisor, [warmComparisons()]);
  console.log(`Ready at ${formatElapsedTime()}. Running Jest, Playwright and Vitest…`);

  const tallies = await Promise.all(
    RUNNER_QUEUES.map(runners => runSequentially(supervisor, runners)),
  );
  await supervisor.stop();

  const total = totalOf(tallies);
  console.log(formatTally(total));
  process.exitCode = total.failed === 0 && total.passed > 0 ? 0 : 1;
};

main().catch(exitWithMessage);
