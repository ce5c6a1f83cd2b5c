import { create } from 'zustand';
import type { SignInProvider } from '../../infrastructure/services';

interface SessionState {
  /** Null for a guest. Undefined until the phone's storage has been read. */
  riderId?: string | null;
  /** Set until the rider's User record exists too. */
  signingInWith?: SignInProvider;
  /** The rider has signed out, and Firebase Auth has not processed that yet. */
  isSignOutPending: boolean;
  setRiderId: (riderId: string | null) => void;
  setSigningInWith: (provider: SignInProvider | undefined) => void;
  setSignOutPending: (isSignOutPending: boolean) => void;
}

export const useSessionStore = create<SessionState>(set => ({
  isSignOutPending: false,
  setRiderId: riderId => set({ riderId }),
  setSigningInWith: signingInWith => set({ signingInWith }),
  setSignOutPending: isSignOutPending => set({ isSignOutPending }),
}));

/** Returns the id of the rider whose screens are showing, if any. */
export const useRiderId = (): string | undefined =>
  useSessionStore(({ riderId, signingInWith }) =>
    riderId && !signingInWith ? riderId : undefined,
  );
