import { isIPv4 } from 'node:net';
import { parseArgs } from 'node:util';
import { DEV_STACK, LOOPBACK, urlOf, type StackAddress } from './stack/address';
import { startBackend } from './stack/backend';
import { startMetro } from './stack/expo';
import { logFileOf } from './stack/folders';
import { warmFunctions } from './stack/functionCalls';
import { allOrNone, exitWithMessage, hold, prepareStack } from './stack/launch';

const phoneSteps = (address: StackAddress): string => {
  const { auth, firestore, functions, partners, web } = address.ports;
  const open = `Kitna is ready for the debug build of dev/phone. Metro is at ${urlOf(address, 'web')}`;
  if (address.host !== LOOPBACK) return `${open}\nAnyone on this network can reach the stack.`;
  const ports = [auth, firestore, functions, partners, web].join(' ');
  return `${open}\nOn Android, first: for p in ${ports}; do adb reverse tcp:$p tcp:$p; done`;
};

const main = async (): Promise<void> => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { host: { type: 'string', default: LOOPBACK } },
  });
  const entry = positionals[0] === 'phone' ? 'phone' : 'browser';
  if (entry === 'browser' && values.host !== LOOPBACK) {
    throw new Error('Only npm run dev:phone takes --host.');
  }
  if (!isIPv4(values.host)) throw new Error("--host takes this computer's IPv4 address.");
  const address = { ...DEV_STACK, host: values.host };

  const stack = await prepareStack(address);
  console.log('Starting the emulators, the partners and the app…');
  await allOrNone(stack, [startMetro(stack, entry), startBackend(stack, { watch: true })]);
  console.log(entry === 'phone' ? phoneSteps(address) : `Kitna is ready: ${urlOf(address, 'web')}`);
  // Not awaited, because the app is usable meanwhile.
  warmFunctions(address).catch(() =>
    console.warn(
      `The functions did not warm up, so first calls will be slower. See ${logFileOf(address, 'emulators')}`,
    ),
  );
  await hold(stack);
};

main().catch(exitWithMessage);
