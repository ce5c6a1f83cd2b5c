import { CONTACT_IDS, SECOND_MS, type TrustedContact } from '@kitna/core';
import { doc } from 'firebase/firestore';
import { callFunction } from '../../infrastructure/callables';
import { subscribeToQuery, type LiveObserver } from '../../infrastructure/liveQuery';
import type { Unsubscribe } from '../../infrastructure/subscriptions';
import { commitChanges } from '../../infrastructure/transactions';
import { getRiderCollection } from '../auth';
import type { ContactFields } from './contactRules';

const SHARE_LINK_TIMEOUT_MS = 8 * SECOND_MS;

export const createShareLink = async (rideId: string): Promise<string> =>
  (await callFunction('createShareLink', { rideId }, SHARE_LINK_TIMEOUT_MS)).url;

export const subscribeToContacts = (observer: LiveObserver<TrustedContact[]>): Unsubscribe =>
  subscribeToQuery(getRiderCollection('contacts'), observer);

const findFields = (contacts: TrustedContact[], id: string): ContactFields | undefined => {
  const contact = contacts.find(candidate => candidate.id === id);
  return contact && { name: contact.name, phone: contact.phone };
};

/** Passes `update` the server's list, so that a phone with an outdated list overwrites nothing. */
export const updateContacts = (
  update: (stored: TrustedContact[]) => TrustedContact[],
): Promise<TrustedContact[]> => {
  const contacts = getRiderCollection('contacts');
  return commitChanges(async readDocument => {
    const readContact = async (id: string): Promise<TrustedContact[]> => {
      const fields = await readDocument<ContactFields>(doc(contacts, id));
      return fields ? [{ ...fields, id }] : [];
    };
    const stored = (await Promise.all(CONTACT_IDS.map(readContact))).flat();
    const updated = update(stored);
    const changes = CONTACT_IDS.map(id => ({
      reference: doc(contacts, id),
      before: findFields(stored, id),
      after: findFields(updated, id),
    }));
    return { changes, result: updated };
  });
};
