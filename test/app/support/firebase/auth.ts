import { RIDER_ID, signedIn } from '../backend';

export const onAuthStateChanged = (
  _auth: unknown,
  listener: (user: { uid: string } | null) => void,
): (() => void) => {
  listener(signedIn.getState());
  return signedIn.subscribe(listener);
};

export const signInWithCredential = jest.fn(async () => signedIn.setState({ uid: RIDER_ID }, true));

export const signOut = jest.fn(async () => signedIn.setState(null, true));
