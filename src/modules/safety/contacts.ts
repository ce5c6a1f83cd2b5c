import type { TrustedContact } from '@kitna/core';
import { bindToStoreOwner } from '../../infrastructure/stores';
import type { Unsubscribe } from '../../infrastructure/subscriptions';
import type { Write } from '../../infrastructure/writes';
import { applyContactEdit, type ContactEdit } from './contactRules';
import { subscribeToContacts, updateContacts } from './safetyApi';
import { useSafetyStore } from './useSafetyStore';

const { setContacts, setContactsStatus } = useSafetyStore.getState();

export const watchContacts = (): Unsubscribe =>
  subscribeToContacts({
    getCachedData: () => useSafetyStore.getState().contacts,
    onResult: ({ status, data: contacts }) => {
      if (status === 'live') setContacts(contacts);
      setContactsStatus(status);
    },
  });

/** Stores the committed list at once, because the listener can lag by seconds after a reconnect. */
const commitContacts = (update: (stored: TrustedContact[]) => TrustedContact[]): Promise<void> =>
  updateContacts(update).then(bindToStoreOwner(setContacts));

export const createSaveContactWrite = (edit: ContactEdit): Write => ({
  key: `contact/${(edit.original ?? edit.fields).phone}`,
  subject: edit.fields.name,
  verb: 'saved',
  send: () => commitContacts(stored => applyContactEdit(stored, edit)),
});

export const createDeleteContactWrite = ({ name, phone }: TrustedContact): Write => ({
  key: `contact/${phone}`,
  subject: name,
  verb: 'deleted',
  send: () => commitContacts(stored => stored.filter(contact => contact.phone !== phone)),
});
