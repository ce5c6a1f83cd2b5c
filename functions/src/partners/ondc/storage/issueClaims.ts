import { DAY_MS } from '@kitna/core';
import { collectionAt } from '../../../platform/firestore';
import { createRiderRecord } from './records';

/** One document for each complaint, by its id. It names the only seller that may answer. */
export const ISSUE_CLAIMS = 'ondcIssues';

/** Counted from the last request, and longer than a complaint can stay idle. */
const CLAIM_LIFETIME_MS = 60 * DAY_MS;

interface IssueClaim {
  userId: string;
  partnerId: string;
  sellerId: string;
  transactionId: string;
}

export const writeIssueClaim = (issueId: string, claim: IssueClaim): Promise<void> =>
  createRiderRecord(collectionAt(ISSUE_CLAIMS).doc(issueId), claim, Date.now() + CLAIM_LIFETIME_MS);

export const readIssueClaim = async (issueId: string): Promise<IssueClaim | undefined> =>
  (await collectionAt<IssueClaim>(ISSUE_CLAIMS).doc(issueId).get()).data();
