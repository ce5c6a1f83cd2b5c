import { create } from 'zustand';
import type { TextFile } from '../../../src/infrastructure/services';

export interface OutboxEntry {
  kind: 'dial' | 'sms' | 'share' | 'file';
  numbers?: string[];
  text?: string;
  file?: TextFile;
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
