import { MAX_NAME_LENGTH, normalizeLine, toIso, withoutUndefined, type User } from '@kitna/core';
import type { UserRecord } from 'firebase-admin/auth';
import { GrpcStatus } from 'firebase-admin/firestore';
import type { HttpsFunction } from 'firebase-functions/https';
import type { Backend } from '../backend';
import { callable } from '../platform/callable';
import { userDoc } from '../platform/firestore';
import { ignoreCode } from '../platform/ignoreCode';
import { refusal } from '../platform/refusal';
import { findAuthUser, isLeaving } from './authUser';
import { eraseRider } from './eraseRider';

/** A provider's name may be missing, or longer than the rider could save themselves. */
const nameFrom = (displayName = ''): string =>
  [...normalizeLine(displayName)].slice(0, MAX_NAME_LENGTH).join('').trim() || 'Rider';

const newUser = ({ uid, displayName, email, photoURL }: UserRecord): User =>
  withoutUndefined({
    authId: uid,
    name: nameFrom(displayName),
    email,
    photoUrl: photoURL,
    createdAt: toIso(Date.now()),
  });

const createUser = async (riderId: string, { adapters }: Backend): Promise<void> => {
  // A token outlives its account by up to an hour, so the account itself is asked.
  const authUser = await findAuthUser(riderId);
  if (!authUser) throw refusal('account_missing');
  if (isLeaving(authUser)) {
    // A deletion was cut short. Once it is finished, signing in again starts afresh.
    await eraseRider(riderId, adapters);
    throw refusal('account_missing');
  }
  await userDoc(riderId).create(newUser(authUser)).catch(ignoreCode(GrpcStatus.ALREADY_EXISTS));
};

export const ensureUser = (backend: Backend): HttpsFunction =>
  callable('ensureUser', {}, async (_request, { riderId }) => {
    const { exists } = await userDoc(riderId).get();
    if (!exists) await createUser(riderId, backend);
    return { serverTime: toIso(Date.now()) };
  });
