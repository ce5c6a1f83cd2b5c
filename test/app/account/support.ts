import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, press } from '../plan/support';
import { backend, renderApp, RIDER_ID } from '../support';

export const NINE_IST = Date.parse('2027-01-08T03:30:00Z');

export const contactPath = (id: number): string => `users/${RIDER_ID}/contacts/${id}`;

/** Their ids count from 1, and their numbers from 9000000001. */
export const storeContacts = async (...names: string[]): Promise<void> => {
  for (const [index, name] of names.entries())
    await backend.put(contactPath(index + 1), { name, phone: `900000000${index + 1}` });
};

/** Presses, and lets the screens finish moving. */
export const go = async (name: string | RegExp): Promise<void> => {
  await press(name);
  await advanceTime(1000);
};

export const openFromMenu = async (entry: string): Promise<void> => {
  await press('Open menu');
  // The drawer is unhidden by an animated prop, which the test renderer never gets.
  fireEvent.press(screen.getByLabelText(entry, { includeHiddenElements: true }));
  await advanceTime(1000);
};

export const startAt = async (entry: string): Promise<void> => {
  await renderApp();
  await openFromMenu(entry);
};

/** Closes the app and opens it again, with only what it stored on the phone. */
export const restartWithoutBackend = async (): ReturnType<typeof renderApp> => {
  screen.unmount();
  await backend.setReachable(false);
  return renderApp();
};

export const expectShown = (...texts: (string | RegExp)[]): void =>
  texts.forEach(text => expect(screen.getByText(text)).toBeOnTheScreen());
