import { fireEvent, render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { getAppProcess } from './appProcess';

/** The Auth emulator accepts JSON claims in place of a provider's signed token. */
export const createProviderToken = (): { email: string; token: string } => {
  const email = `rider-${randomUUID()}@example.com`;
  return { email, token: JSON.stringify({ sub: email, email, name: 'Asha Rao' }) };
};

/** Gives the phone the session of a new rider, and returns the rider's id. */
export const createSession = async (): Promise<string> => {
  const { auth, functions } = getAppProcess().services;
  // A static import would be another copy of the SDK than the app's.
  const { GoogleAuthProvider, signInWithCredential } = jest.requireActual('firebase/auth');
  const { httpsCallable } = jest.requireActual('firebase/functions');
  const credential = GoogleAuthProvider.credential(createProviderToken().token);
  const { user } = await signInWithCredential(auth, credential);
  await httpsCallable(functions, 'ensureUser')({});
  return user.uid;
};

export const getCurrentUser = () => getAppProcess().services.auth.currentUser;

export const launchApp = (): void => {
  render(getAppProcess().rootElement);
};

export const pressButton = async (name: string | RegExp): Promise<void> => {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
};

/** Finds native views by their component name, including those on covered screens. */
export const getNativeViews = (name: RegExp, root = screen.UNSAFE_root) =>
  root.findAll(({ type }) => typeof type === 'string' && name.test(type));
