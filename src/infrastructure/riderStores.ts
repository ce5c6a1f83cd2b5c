import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

const OWNER_KEY = 'kitna/rider';
const COPIES_PREFIX = 'kitna/copies/';
const COPY_FORMAT_VERSION = 1;

type Store<State> = UseBoundStore<StoreApi<State>>;

const resets: (() => void)[] = [];
const loads: (() => unknown)[] = [];
let owner: string | null = null;

const keyOf = (name: string): string => `${COPIES_PREFIX}${owner}/${name}`;

const ownersStorage: StateStorage = {
  getItem: name => (owner ? AsyncStorage.getItem(keyOf(name)) : null),
  setItem: (name, value) => owner && AsyncStorage.setItem(keyOf(name), value),
  removeItem: name => AsyncStorage.removeItem(keyOf(name)),
};

/** State that belongs to whoever is signed in, and is wiped when they sign out. */
export const createRiderStore = <State extends object>(initial: State): Store<State> => {
  const store = create<State>(() => initial);
  resets.push(() => store.setState(initial, true));
  return store;
};

/** A rider's store that is also copied to the phone, and loaded before their first screen. */
export const createRiderCopy = <State extends object>(
  name: string,
  initial: State,
): Store<State> => {
  const store = create(
    persist<State>(() => initial, {
      name,
      version: COPY_FORMAT_VERSION,
      storage: createJSONStorage(() => ownersStorage),
    }),
  );
  resets.push(() => void store.setState(initial, true));
  loads.push(store.persist.rehydrate);
  return store;
};

/** Whose copies are on the phone. */
export const storedRiderId = (): Promise<string | null> => AsyncStorage.getItem(OWNER_KEY);

/** Empties every store, deletes everybody else's copies and loads this rider's. */
export const handStoresTo = async (riderId: string | null): Promise<void> => {
  owner = null;
  for (const reset of resets) reset();
  const foreign = (await AsyncStorage.getAllKeys()).filter(
    key => key.startsWith(COPIES_PREFIX) && !key.startsWith(`${COPIES_PREFIX}${riderId}/`),
  );
  await AsyncStorage.multiRemove([OWNER_KEY, ...foreign]);
  if (!riderId) return;
  owner = riderId;
  await Promise.all([AsyncStorage.setItem(OWNER_KEY, riderId), ...loads.map(load => load())]);
};
