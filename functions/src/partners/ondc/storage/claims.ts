import { DAY_MS, HOUR_MS, withoutUndefined } from '@kitna/core';
import { FieldValue, GrpcStatus, type DocumentReference } from 'firebase-admin/firestore';
import { LRUCache } from 'lru-cache';
import * as z from 'zod';
import { db } from '../../../platform/firestore';
import { ignoreCode } from '../../../platform/ignoreCode';
import { statedFareSchema } from '../protocol';
import { createRiderRecord } from './records';

/** One document for each transaction that a ride uses. It names the ride and its seller. */
export const CLAIMS = 'ondcRides';

/** Counted from the ride's start. */
const CLAIM_LIFETIME_MS = 3 * DAY_MS;

const claimSchema = z.object({
  userId: z.string(),
  rideId: z.string(),
  partnerId: z.string(),
  sellerId: z.string(),
  quotedFare: statedFareSchema.optional(),
  /** Fingerprints of the callbacks that have been applied to the ride. */
  applied: z.array(z.string()).default([]),
  /** True once the seller has sent a status without being asked. */
  hasPushedStatus: z.boolean().default(false),
});
export type Claim = z.infer<typeof claimSchema>;

const getClaimReference = (transactionId: string): DocumentReference =>
  db().collection(CLAIMS).doc(transactionId);

export const createClaim = (
  transactionId: string,
  claim: z.input<typeof claimSchema>,
  rideStartTime = Date.now(),
): Promise<void> =>
  createRiderRecord(
    getClaimReference(transactionId),
    withoutUndefined(claim),
    rideStartTime + CLAIM_LIFETIME_MS,
  );

export const readClaim = async (transactionId: string): Promise<Claim | undefined> =>
  claimSchema.optional().parse((await getClaimReference(transactionId).get()).data());

const claimCache = new LRUCache<string, Claim>({
  max: 10_000,
  ttl: HOUR_MS,
  fetchMethod: readClaim,
});

/** For the fields that never change: the rider, the ride and the seller. */
export const getCachedClaim = (transactionId: string): Promise<Claim | undefined> =>
  claimCache.fetch(transactionId);

export const markApplied = async (
  transactionId: string,
  { fingerprint, isStatusPush }: { fingerprint: string; isStatusPush: boolean },
): Promise<void> => {
  await getClaimReference(transactionId)
    .update({
      applied: FieldValue.arrayUnion(fingerprint),
      ...(isStatusPush && { hasPushedStatus: true }),
    })
    .catch(ignoreCode(GrpcStatus.NOT_FOUND));
};
