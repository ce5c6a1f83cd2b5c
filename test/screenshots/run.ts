import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { logFileOf } from '../../dev/stack/folders';
import { exitWithMessage } from '../../dev/stack/launch';
import { packageCommand } from '../../dev/stack/program';
import { testStack } from '../support/address';
import { startTestStack } from '../support/stack';
import { OUTPUT_DIRECTORY } from './support/paths';
import { writeReadmeImages } from './support/readmeImages';

const PROGRAM_NAME = 'screenshots';

/**
 * Usage: `npm run screenshots -- [--readme] [--project=NAME…] [FILTER…]`.
 * A filter selects spec files by path, and `--project` a screen setup in playwright.config.ts.
 * `--readme` also regenerates the images in docs/images.
 */
const main = async (): Promise<void> => {
  const { values: options, positionals: fileFilters } = parseArgs({
    options: {
      readme: { type: 'boolean' },
      project: { type: 'string', multiple: true, default: [] },
    },
    allowPositionals: true,
  });
  console.log('Starting the test stack and exporting the browser entry…');
  const stack = await startTestStack({ functions: 'single', web: 'export' });
  const isFullRun = fileFilters.length === 0 && options.project.length === 0;
  if (isFullRun) await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });

  console.log(`Writing screenshots to ${path.relative(process.cwd(), OUTPUT_DIRECTORY)}…`);
  const logPath = logFileOf(testStack, PROGRAM_NAME);
  console.log(`Progress is logged to ${path.relative(process.cwd(), logPath)}.`);
  const projectOptions = options.project.map(projectName => `--project=${projectName}`);
  const command = packageCommand(
    'playwright',
    'test',
    `--config=${__dirname}`,
    ...fileFilters,
    ...projectOptions,
  );
  try {
    await stack.supervisor.run({ name: PROGRAM_NAME, command });
  } finally {
    await stack.stop();
    console.log(await readFile(logPath, 'utf8'));
  }
  if (options.readme) await writeReadmeImages();
};

main().catch(exitWithMessage);
