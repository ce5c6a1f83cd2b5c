import { readFile } from 'node:fs/promises';
import { inStackFolder, logFileOf } from '../dev/stack/folders';
import { exitWithMessage } from '../dev/stack/launch';
import { packageCommand, type Program } from '../dev/stack/program';
import type { Supervisor } from '../dev/stack/supervisor';
import { testStack } from './support/address';
import { chromiumOptions } from './support/chromium';
import { startTestStack } from './support/stack';
import { formatTally, tallyOf, totalOf, type Tally } from './support/tally';

const reportFile = (runner: string): string => inStackFolder(testStack, 'logs', `${runner}.json`);

/** `npm test -- WORD…` runs only the files whose paths hold one of the words. */
const FILTERS = process.argv.slice(2);

const runner = (name: string, ...args: string[]): Program => ({
  name,
  command: packageCommand(name, ...args, ...FILTERS),
});

const PLAYWRIGHT: Program = {
  ...runner('playwright', 'test', '--forbid-only', '--pass-with-no-tests', '--reporter=list,json'),
  env: { PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile('playwright') },
};
const VITEST = runner(
  'vitest',
  'run',
  '--passWithNoTests',
  // More than the cores, because tests on the stack mostly wait.
  '--maxWorkers=4',
  '--reporter=default',
  '--reporter=json',
  `--outputFile=${reportFile('vitest')}`,
);
const JEST = runner(
  'jest',
  '--ci',
  '--passWithNoTests',
  '--maxWorkers=2',
  '--json',
  `--outputFile=${reportFile('jest')}`,
);

const elapsed = (): string => `${Math.round(process.uptime())} s`;

/** Prints the runner's output in one piece when it ends, since runners work side by side. */
const run = async (supervisor: Supervisor, program: Program): Promise<Tally> => {
  const [{ status }] = await Promise.allSettled([supervisor.run(program)]);
  const report = await readFile(reportFile(program.name), 'utf8').catch(() => 'null');
  const tally = tallyOf(JSON.parse(report), status === 'fulfilled');
  console.log(await readFile(logFileOf(testStack, program.name), 'utf8').catch(() => ''));
  console.log(`${program.name} ${tally.failed > 0 ? 'FAILED' : 'finished'} at ${elapsed()}.`);
  return tally;
};

const main = async (): Promise<void> => {
  // Throws now, not after the stack's start, if there is no browser.
  chromiumOptions();
  console.log('Starting the test stack and exporting the browser entry…');
  const { supervisor } = await startTestStack({ web: 'export' });
  void supervisor.crashed.then(console.error);
  console.log(`Ready at ${elapsed()}. Running Playwright, and beside it Vitest and then Jest…`);

  const browserTests = run(supervisor, PLAYWRIGHT);
  const tallies = [await run(supervisor, VITEST), await run(supervisor, JEST), await browserTests];
  await supervisor.stop();

  const total = totalOf(tallies);
  console.log(formatTally(total));
  process.exitCode = total.failed === 0 && total.passed > 0 ? 0 : 1;
};

main().catch(exitWithMessage);
