import { CONTACT_IDS, type TrustedContact } from '@kitna/core';

export type ContactFields = Omit<TrustedContact, 'id'>;

export interface ContactProblem {
  field: 'phone' | 'root';
  message: string;
}

export const CONTACTS_FULL = `You can have ${CONTACT_IDS.length} trusted contacts. Delete one to add another.`;

export const hasRoom = (contacts: readonly TrustedContact[]): boolean =>
  contacts.length < CONTACT_IDS.length;

/**
 * The id to save a contact under. The one being edited is known by its number, because another
 * phone may since have given its id to somebody else.
 */
export const slotFor = (
  stored: readonly TrustedContact[],
  { phone }: ContactFields,
  edited?: ContactFields,
): string | ContactProblem => {
  const own = stored.find(contact => contact.phone === edited?.phone);
  const twin = stored.find(contact => contact.phone === phone && contact !== own);
  if (twin) return { field: 'phone', message: `This number is already saved for ${twin.name}.` };
  const free = CONTACT_IDS.find(id => !stored.some(contact => contact.id === id));
  return own?.id ?? free ?? { field: 'root', message: CONTACTS_FULL };
};
