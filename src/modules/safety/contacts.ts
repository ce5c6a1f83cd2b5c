import { CONTACT_IDS, type TrustedContact } from '@kitna/core';
import { doc, type CollectionReference, type Transaction } from 'firebase/firestore';
import { writeNow } from '../../infrastructure/writes';
import { createRiderList, riderCollection } from '../auth';
import { slotFor, type ContactFields, type ContactProblem } from './contactSlots';

const list = createRiderList<TrustedContact>('contacts', (a, b) => a.name.localeCompare(b.name));

export const useContacts = list.useItems;
export const useContactsInterrupted = list.useInterrupted;
export const watchContacts = list.watch;

const readContacts = async (
  transaction: Transaction,
  slots: CollectionReference,
): Promise<TrustedContact[]> => {
  const snapshots = await Promise.all(CONTACT_IDS.map(id => transaction.get(doc(slots, id))));
  return snapshots
    .filter(snapshot => snapshot.exists())
    .map(snapshot => ({ ...(snapshot.data() as ContactFields), id: snapshot.id }));
};

interface Change {
  contacts: TrustedContact[];
  problem?: ContactProblem;
}

/** Decides on what the server holds, so that a phone whose list is behind overwrites nobody. */
const changeContacts = async (
  decide: (stored: TrustedContact[]) => Change,
): Promise<ContactProblem | undefined> => {
  const slots = riderCollection('contacts');
  const write = writeNow(async transaction => {
    const stored = await readContacts(transaction, slots);
    const change = decide(stored);
    const gone = stored.filter(({ id }) => !change.contacts.some(contact => contact.id === id));
    const fresh = change.contacts.filter(contact => !stored.includes(contact));
    for (const { id } of gone) transaction.delete(doc(slots, id));
    for (const { id, ...fields } of fresh) transaction.set(doc(slots, id), fields);
    return change;
  });
  const { problem } = await list.showOnceWritten(write, change => change.contacts);
  return problem;
};

export const saveContact = (
  fields: ContactFields,
  edited?: TrustedContact,
): Promise<ContactProblem | undefined> =>
  changeContacts(stored => {
    const slot = slotFor(stored, fields, edited);
    if (typeof slot !== 'string') return { contacts: stored, problem: slot };
    return { contacts: [...stored.filter(({ id }) => id !== slot), { ...fields, id: slot }] };
  });

export const deleteContact = async ({ phone }: TrustedContact): Promise<void> => {
  await changeContacts(stored => ({ contacts: stored.filter(each => each.phone !== phone) }));
};
