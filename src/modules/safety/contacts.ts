import { CONTACT_IDS, type TrustedContact } from '@kitna/core';
import { doc, type CollectionReference, type Transaction } from 'firebase/firestore';
import { watchQuery } from '../../infrastructure/listeners';
import { createRiderCopy, createRiderStore } from '../../infrastructure/riderStores';
import { writeNow } from '../../infrastructure/writes';
import { riderCollection, useSession } from '../auth';
import { slotFor, type ContactFields, type ContactProblem } from './contactSlots';

const useContactsCopy = createRiderCopy<{ contacts?: TrustedContact[] }>('contacts', {});
const useLine = createRiderStore({ interrupted: false });

/** By name. Undefined until this phone has had them once. */
export const useContacts = (): TrustedContact[] | undefined =>
  useContactsCopy(copy => copy.contacts);

export const useContactsInterrupted = (): boolean => useLine(line => line.interrupted);

const keep = (contacts: TrustedContact[]): void =>
  useContactsCopy.setState({ contacts: contacts.sort((a, b) => a.name.localeCompare(b.name)) });

export const watchContacts = (): (() => void) =>
  watchQuery<TrustedContact>(riderCollection('contacts'), {
    onValue: contacts => {
      useLine.setState({ interrupted: false });
      keep(contacts);
    },
    onInterrupted: () => useLine.setState({ interrupted: true }),
  });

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
  const { riderId } = useSession.getState();
  const slots = riderCollection('contacts');
  const { contacts, problem } = await writeNow(async transaction => {
    const stored = await readContacts(transaction, slots);
    const change = decide(stored);
    const gone = stored.filter(({ id }) => !change.contacts.some(contact => contact.id === id));
    const fresh = change.contacts.filter(contact => !stored.includes(contact));
    for (const { id } of gone) transaction.delete(doc(slots, id));
    for (const { id, ...fields } of fresh) transaction.set(doc(slots, id), fields);
    return change;
  });
  // SOS must have a new contact at once, however far behind the listener is.
  if (riderId === useSession.getState().riderId) keep(contacts);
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
