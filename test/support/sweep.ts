import { runSweep } from '../../dev/stack/functionCalls';
import { testStack } from './address';

/** Runs `sweepRides` without waiting for the stack's timer. */
export const sweepNow = (): Promise<void> => runSweep(testStack);
