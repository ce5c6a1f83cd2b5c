import { onAuthStateChanged } from 'firebase/auth';
import {
  collection,
  doc,
  type CollectionReference,
  type DocumentReference,
} from 'firebase/firestore';
import { create } from 'zustand';
import { handStoresTo, storedRiderId } from '../../infrastructure/riderStores';
import { getServices, type SignInProvider } from '../../infrastructure/services';

interface Session {
  /** Null for a guest; undefined until the phone's storage has been read. */
  riderId?: string | null;
  /** Set until the rider's User record exists too. */
  signingInWith?: SignInProvider;
}

export const useSession = create<Session>(() => ({}));

/** The rider whose screens are showing, if any. */
export const useRiderId = (): string | undefined =>
  useSession(({ riderId, signingInWith }) => (riderId && !signingInWith ? riderId : undefined));

export const riderDocument = (): DocumentReference => {
  const { riderId } = useSession.getState();
  if (!riderId) throw new Error('Nobody is signed in.');
  return doc(getServices().firestore, 'users', riderId);
};

export const riderCollection = (
  name: 'places' | 'contacts' | 'rides' | 'ridePositions' | 'partnerLinks',
): CollectionReference => collection(riderDocument(), name);

let switches: Promise<void> = Promise.resolve();

export const sessionSettled = (): Promise<void> => switches;

const switchRider = async (riderId: string | null): Promise<void> => {
  const previous = useSession.getState().riderId;
  if (riderId === previous) return;
  // The last rider's screens and listeners go before their data does.
  if (previous) useSession.setState({ riderId: null });
  // Storage that is full or broken costs the offline copies, not the session.
  await handStoresTo(riderId).catch(console.warn);
  useSession.setState({ riderId });
};

/**
 * Opens as the last rider at once. Firebase asks its server before it names the user, which on a
 * dead line takes up to a minute; its answer then has the last word.
 */
export const watchSession = (): (() => void) => {
  switches = storedRiderId().then(
    riderId => (riderId ? switchRider(riderId) : undefined),
    console.warn,
  );
  return onAuthStateChanged(getServices().auth, user => {
    switches = switches.then(() => switchRider(user?.uid ?? null));
  });
};
