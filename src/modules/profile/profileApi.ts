import { MINUTE_MS, refusalWords, withoutUndefined, type User } from '@kitna/core';
import { callFunction } from '../../infrastructure/callables';
import { ValidationError } from '../../infrastructure/failures';
import { subscribeToDocument, type LiveObserver } from '../../infrastructure/liveQuery';
import type { Unsubscribe } from '../../infrastructure/subscriptions';
import { commitChanges } from '../../infrastructure/transactions';
import { getRiderDocument } from '../auth';

export type ProfileFields = Pick<User, 'name' | 'phone'>;

export const subscribeToUser = (observer: LiveObserver<User | undefined>): Unsubscribe =>
  subscribeToDocument(getRiderDocument(), observer);

/** Changes only the keys of `fields`. An undefined `phone` removes the number. */
export const updateUser = (fields: Partial<ProfileFields>): Promise<User> => {
  const reference = getRiderDocument();
  return commitChanges(async readDocument => {
    const before = await readDocument<User>(reference);
    if (!before) throw new ValidationError(refusalWords('account_missing'));
    const after = withoutUndefined({ ...before, ...fields });
    return { changes: [{ reference, before, after }], result: after };
  });
};

export const deleteUser = async (): Promise<void> => {
  await callFunction('deleteAccount', {}, MINUTE_MS);
};
