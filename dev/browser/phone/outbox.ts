import { create } from 'zustand';

export interface OutboxEntry {
  kind: 'dial' | 'sms' | 'share';
  numbers?: string[];
  text?: string;
}

/** What the app dialled, texted or shared since the page loaded, oldest first. */
export const useOutbox = create<{ entries: OutboxEntry[] }>(() => ({ entries: [] }));

export const record = (entry: OutboxEntry): void =>
  useOutbox.setState(({ entries }) => ({ entries: [...entries, entry] }));

// For browser tests.
Object.defineProperty(window, 'kitnaOutbox', {
  configurable: true,
  get: () => useOutbox.getState().entries,
});
