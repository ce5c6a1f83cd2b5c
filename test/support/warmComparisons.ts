import { COMMUTE } from '../functions/support/samples';
import { setScenario } from './partners';
import { signUpRider } from './rider';

const runComparison = async (): Promise<void> => {
  const rider = await signUpRider();
  await setScenario(rider.uid, { all: { delayMs: 0 } });
  await rider.call('getQuotes', COMMUTE);
  await rider.close();
};

/**
 * Starts the emulator processes for two concurrent comparisons. Once the test runners load the CPU,
 * those cold starts would exceed the app's quote timeout.
 */
export const warmComparisons = (): Promise<unknown> =>
  Promise.all([runComparison(), runComparison()]);
