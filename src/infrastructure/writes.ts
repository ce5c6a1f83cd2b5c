import { SECOND_MS } from '@kitna/core';
import { runTransaction, type Transaction } from 'firebase/firestore';
import pTimeout from 'p-timeout';
import { requireOnline } from './failures';
import { getServices } from './services';

const WRITE_TIMEOUT_MS = 8 * SECOND_MS;

/**
 * Writes now or fails, with words from `getErrorMessage`. It is a transaction because Firestore queues
 * a plain write on a dead line, and would apply it long after the rider was told that it failed.
 */
export const writeNow = async <Result>(
  change: (transaction: Transaction) => Result | Promise<Result>,
): Promise<Result> => {
  requireOnline();
  const written = runTransaction(
    getServices().firestore,
    async transaction => change(transaction),
    {
      maxAttempts: 2,
    },
  );
  return pTimeout(written, { milliseconds: WRITE_TIMEOUT_MS });
};
