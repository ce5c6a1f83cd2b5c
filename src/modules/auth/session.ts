import AsyncStorage from '@react-native-async-storage/async-storage';
import { getServices } from '../../infrastructure/services';
import { readStoredOwnerId, switchStoreOwner } from '../../infrastructure/stores';
import type { Unsubscribe } from '../../infrastructure/subscriptions';
import { endAuthSession, subscribeToAuthUser } from './authApi';
import { useSessionStore } from './useSessionStore';

/** Exists while `isSignOutPending` is true, so that a restart cannot undo the sign-out. */
const PENDING_SIGN_OUT_KEY = 'kitna/pendingSignOut';

const { setRiderId, setSignOutPending } = useSessionStore.getState();

let taskQueue: Promise<void> = Promise.resolve();

/** Runs `task` after every earlier session change. */
const enqueueTask = (task: () => Promise<void>): Promise<void> => {
  taskQueue = taskQueue.then(task).catch(console.warn);
  return taskQueue;
};

export const waitForSessionTasks = (): Promise<void> => taskQueue;

const switchRider = async (riderId: string | null): Promise<void> => {
  const previousRiderId = useSessionStore.getState().riderId;
  if (riderId === previousRiderId) return;
  // Unmounts the previous rider's screens and listeners before their stores are reset.
  if (previousRiderId) setRiderId(null);
  // If storage is full or broken, the session continues without persisted state.
  await switchStoreOwner(riderId).catch(console.warn);
  if (previousRiderId) await getServices().deleteSharedFiles().catch(console.warn);
  setRiderId(riderId);
};

const finishSignOut = async (): Promise<void> => {
  setSignOutPending(false);
  await AsyncStorage.removeItem(PENDING_SIGN_OUT_KEY);
};

const startSignOut = async (): Promise<void> => {
  setSignOutPending(true);
  await AsyncStorage.setItem(PENDING_SIGN_OUT_KEY, 'true').catch(console.warn);
  await switchRider(null);
  // Not awaited: Auth queues it behind its initialisation, which waits for the network.
  endAuthSession().then(() => enqueueTask(finishSignOut), console.warn);
};

/** Resolves once the rider's screens and stored data are gone. It never waits for the network. */
export const signOut = (): Promise<void> => enqueueTask(startSignOut);

const restoreSession = async (): Promise<void> => {
  const [pendingSignOut, riderId] = await Promise.all([
    AsyncStorage.getItem(PENDING_SIGN_OUT_KEY),
    readStoredOwnerId(),
  ]);
  if (pendingSignOut) await startSignOut();
  else if (riderId) await switchRider(riderId);
};

/**
 * Opens as the stored rider at once, because Auth contacts its server before it reports a user,
 * which takes up to a minute on a stalled connection. Auth's user then overrides the stored one.
 */
export const watchSession = (): Unsubscribe => {
  void enqueueTask(restoreSession);
  return subscribeToAuthUser(uid => {
    void enqueueTask(() => switchRider(useSessionStore.getState().isSignOutPending ? null : uid));
  });
};
