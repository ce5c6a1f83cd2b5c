import { parseArgs } from 'node:util';
import { urlOf } from '../../dev/stack/address';
import { exitWithMessage, hold } from '../../dev/stack/launch';
import { testStack } from './address';
import { startTestStack } from './stack';

const flag = { type: 'boolean' } as const;

const main = async (): Promise<void> => {
  const { values } = parseArgs({
    options: { web: flag, export: flag, single: flag, 'no-watch': flag },
  });
  const web = values.export ? 'export' : values.web ? 'metro' : undefined;
  const { supervisor } = await startTestStack({
    functions: values.single ? 'single' : 'emulator',
    web,
    watch: !values['no-watch'],
  });
  console.log(`The test stack is ready from port ${testStack.ports.auth} (pid ${process.pid}).`);
  if (web) console.log(`The app is at ${urlOf(testStack, 'web')}`);
  await hold(supervisor);
};

main().catch(exitWithMessage);
