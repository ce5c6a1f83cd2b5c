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

const createVitestRunner = (name: string, args: string[]): Program => ({
  name,
  command: packageCommand(
    'vitest',
    'run',
    '--no-color',
    '--reporter=default',
    '--reporter=json',
    `--outputFile=${getReportPath(name)}`,
    ...args,
  ),
});

const createVitestProjectRunner = (project: 'unit' | 'stack', workerCount: number): Program =>
  createVitestRunner(`vitest-${project}`, [
    `--project=${project}`,
    `--maxWorkers=${workerCount}`,
    '--passWithNoTests',
    ...PATH_FILTERS,
  ]);

const createJestRunner = (name: string, projects: string[], maxWorkers: string): Program => ({
  name,
  command: packageCommand(
    'jest',
    ...PATH_FILTERS,
    '--ci',
    '--passWithNoTests',
    `--maxWorkers=${maxWorkers}`,
    '--json',
    `--outputFile=${getReportPath(name)}`,
    '--selectProjects',
    ...projects,
  ),
});

/** These are CPU-bound, so they finish before the tests that run against real timeouts start. */
const IN_MEMORY_QUEUES = [
  [createJestRunner('jest-app', ['ios', 'android'], '75%')],
  [createVitestProjectRunner('unit', 1)],
];

const STACK_QUEUES = [
  // These tests are idle until their deadlines.
  [createPlaywrightRunner('slow')],
  [
    createJestRunner('jest-phone', ['phone-ios', 'phone-android'], '1'),
    createVitestProjectRunner('stack', 3),
    createPlaywrightRunner('quick'),
  ],
];

/** Repeats the main flows on the Functions emulator, where no two functions share a process. */
const EMULATOR_RUNNER = createVitestRunner('vitest-emulator', [
  '--project=stack',
  '--maxWorkers=1',
  '--maxConcurrency=1',
  'rides/wholeRide.stack',
  'ondc/network.stack',
]);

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

const runQueues = async (supervisor: Supervisor, queues: Program[][]): Promise<Tally> =>
  totalOf(await Promise.all(queues.map(runners => runSequentially(supervisor, runners))));

/**
 * Hosts the functions in one process. The Functions emulator forks a process for each concurrent
 * call, and under the tests' load those cold starts exceed the app's timeouts.
 */
const runAllTests = async (): Promise<Tally> => {
  console.log('Starting the test stack and exporting the browser entry…');
  const { supervisor } = await startTestStack({
    functions: 'single',
    web: 'export',
    minify: false,
  });
  void supervisor.crashed.then(console.error);
  console.log(`Ready at ${formatElapsedTime()}. Running Jest, Playwright and Vitest…`);
  const inMemoryTally = await runQueues(supervisor, IN_MEMORY_QUEUES);
  const stackTally = await runQueues(supervisor, STACK_QUEUES);
  await supervisor.stop();
  return totalOf([inMemoryTally, stackTally]);
};

const runEmulatorTests = async (): Promise<Tally> => {
  console.log('Starting the test stack with the Functions emulator…');
  const { supervisor } = await startTestStack({ functions: 'emulator' });
  void supervisor.crashed.then(console.error);
  const tally = await runTests(supervisor, EMULATOR_RUNNER);
  await supervisor.stop();
  return tally;
};

const main = async (): Promise<void> => {
  // Throws before the stack starts if Chromium is missing.
  chromiumOptions();
  const tallies = [await runAllTests()];
  if (PATH_FILTERS.length === 0) tallies.push(await runEmulatorTests());

  const total = totalOf(tallies);
  console.log(formatTally(total));
  process.exitCode = total.failed === 0 && total.passed > 0 ? 0 : 1;
};

main().catch(exitWithMessage);
