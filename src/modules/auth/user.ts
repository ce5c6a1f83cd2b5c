import type { User } from '@kitna/core';
import { isClockSynced } from '../../infrastructure/clock';
import { watchDocument } from '../../infrastructure/listeners';
import { createRiderCopy } from '../../infrastructure/riderStores';
import { riderDocument } from './session';
import { ensureUser, signOut } from './signIn';

const useUserCopy = createRiderCopy<{ user?: User }>('user', {});

export const useUser = (): User | undefined => useUserCopy(copy => copy.user);

export const watchUser = (): (() => void) =>
  watchDocument<User>(riderDocument(), {
    onValue: user => {
      // The account was deleted, perhaps from another phone, or its first sign-in was cut short.
      if (!user) return void signOut();
      useUserCopy.setState({ user });
      // A restored session has yet to learn the time. A failure is retried on the next snapshot.
      if (!isClockSynced()) ensureUser().catch(() => undefined);
    },
  });
