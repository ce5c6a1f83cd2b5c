import type { User } from '@kitna/core';
import type { LiveResult, LiveStatus } from '../../infrastructure/liveQuery';
import { createPersistedStore } from '../../infrastructure/stores';

interface ProfileState {
  user?: User;
  status: LiveStatus;
  receiveUser: (result: LiveResult<User | undefined>) => void;
  setUser: (user: User) => void;
}

export const useProfileStore = createPersistedStore<ProfileState>(
  set => ({
    status: 'loading',
    receiveUser: ({ data, status }) => set({ user: data, status }),
    setUser: user => set({ user }),
  }),
  { name: 'user', version: 1, partialize: ({ user }) => ({ user }) },
);

export const useUser = (): User | undefined => useProfileStore(state => state.user);

export const useUserStatus = (): LiveStatus => useProfileStore(state => state.status);
