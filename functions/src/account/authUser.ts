import { getAuth, type UserRecord } from 'firebase-admin/auth';
import { ignoreCode } from '../platform/ignoreCode';

const ignoreMissing = ignoreCode('auth/user-not-found');

export const findAuthUser = (riderId: string): Promise<UserRecord | undefined> =>
  getAuth().getUser(riderId).catch(ignoreMissing);

export const deleteAuthUser = (riderId: string): Promise<void> =>
  getAuth().deleteUser(riderId).catch(ignoreMissing);

/**
 * Stops a second phone from creating the User record again in the middle of a deletion. The mark
 * is on the auth user, so it lasts exactly as long as it is needed and leaves no trace.
 */
export const markLeaving = (riderId: string): Promise<void> =>
  getAuth().setCustomUserClaims(riderId, { leaving: true }).catch(ignoreMissing);

export const isLeaving = ({ customClaims }: UserRecord): boolean => customClaims?.leaving === true;
