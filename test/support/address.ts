import { LOOPBACK, portsFrom, type StackAddress } from '../../dev/stack/address';

const base = Number(process.env.KITNA_TEST_PORT || 19_100);
if (!Number.isInteger(base) || base < 1024 || base > 65_000) {
  throw new Error('KITNA_TEST_PORT must be a port number from 1024 to 65000.');
}

/** Ten ports from KITNA_TEST_PORT upwards. */
export const testStack: StackAddress = {
  project: 'demo-kitna-test',
  host: LOOPBACK,
  ports: portsFrom(base),
};
