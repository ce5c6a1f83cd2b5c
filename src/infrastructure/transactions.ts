import { SECOND_MS } from '@kitna/core';
import isEqual from 'fast-deep-equal';
import { runTransaction, type DocumentReference, type Transaction } from 'firebase/firestore';
import pTimeout from 'p-timeout';
import { NotAppliedError, requireOnline } from './failures';
import { getServices } from './services';

const ATTEMPT_TIMEOUT_MS = 8 * SECOND_MS;

/** Resolves with undefined if the document does not exist. */
export type ReadDocument = <Data>(reference: DocumentReference) => Promise<Data | undefined>;

export interface DocumentChange {
  reference: DocumentReference;
  before: object | undefined;
  /** The whole document. Undefined deletes it. */
  after: object | undefined;
}

/** Reads every document that it changes. It must be idempotent, because it can run twice. */
type PlanChanges<Result> = (
  readDocument: ReadDocument,
) => Promise<{ changes: DocumentChange[]; result: Result }>;

interface Attempt {
  isAborted: boolean;
  isCommitSent: boolean;
}

const createReader =
  (transaction: Transaction): ReadDocument =>
  async <Data>(reference: DocumentReference) =>
    (await transaction.get(reference)).data() as Data | undefined;

const startAttempt = <Result>(plan: PlanChanges<Result>, attempt: Attempt): Promise<Result> =>
  new Promise((resolve, reject) => {
    const applyPlan = async (transaction: Transaction): Promise<Result> => {
      const { changes, result } = await plan(createReader(transaction));
      if (attempt.isAborted) throw new Error('The transaction timed out before its commit.');
      const neededChanges = changes.filter(({ before, after }) => !isEqual(before, after));
      // The SDK also commits a transaction that has no writes, but that response is not needed.
      if (neededChanges.length === 0) resolve(result);
      for (const { reference, after } of neededChanges) {
        if (after) transaction.set(reference, after);
        else transaction.delete(reference);
      }
      attempt.isCommitSent = true;
      return result;
    };
    runTransaction(getServices().firestore, applyPlan, { maxAttempts: 1 }).then(resolve, reject);
  });

const waitOrAbort = <Result>(response: Promise<Result>, attempt: Attempt): Promise<Result> =>
  pTimeout(response, { milliseconds: ATTEMPT_TIMEOUT_MS }).finally(() => {
    attempt.isAborted = true;
  });

const isPermissionDenied = (error: unknown): boolean =>
  (error as { code?: string }).code === 'permission-denied';

/**
 * Applies the changes that `plan` returns in a transaction, because Firestore would queue a plain
 * write and apply it at any later time. If it rejects with a `NotAppliedError`, they never apply.
 */
export const commitChanges = async <Result>(plan: PlanChanges<Result>): Promise<Result> => {
  requireOnline();
  const firstAttempt: Attempt = { isAborted: false, isCommitSent: false };
  const firstResponse = startAttempt(plan, firstAttempt);
  try {
    return await waitOrAbort(firstResponse, firstAttempt);
  } catch (error) {
    if (error instanceof NotAppliedError) throw error;
    if (!firstAttempt.isCommitSent || isPermissionDenied(error))
      throw new NotAppliedError('The transaction was not committed.', { cause: error });
  }

  // The commit conflicted, or its response is late or lost. A second attempt reads what happened.
  const secondAttempt: Attempt = { isAborted: false, isCommitSent: false };
  const secondResponse = startAttempt(plan, secondAttempt);
  const eitherResponse = Promise.race([secondResponse, firstResponse.catch(() => secondResponse)]);
  return waitOrAbort(eitherResponse, secondAttempt);
};
