import { CONTACT_IDS, type TrustedContact } from '@kitna/core';
import { ValidationError } from '../../infrastructure/failures';

export type ContactFields = Omit<TrustedContact, 'id'>;

export interface ContactEdit {
  fields: ContactFields;
  /** The contact that the form opened with. Undefined for a new contact. */
  original?: ContactFields;
  /** The list when the form opened, which distinguishes a duplicate from this form's own write. */
  knownContacts: readonly ContactFields[];
}

export const CONTACT_LIMIT_MESSAGE = `You can have ${CONTACT_IDS.length} trusted contacts. Delete one to add another.`;

export const canAddContact = (contacts: readonly TrustedContact[]): boolean =>
  contacts.length < CONTACT_IDS.length;

/**
 * Returns `stored` with the edit applied, or throws a `ValidationError`. The edited contact is
 * matched by its number, because another phone may have reused its id.
 */
export const applyContactEdit = (
  stored: TrustedContact[],
  { fields, original, knownContacts }: ContactEdit,
): TrustedContact[] => {
  const edited = stored.find(contact => contact.phone === original?.phone);
  const duplicate = stored.find(contact => contact.phone === fields.phone && contact !== edited);
  if (duplicate) {
    const isAlreadySaved =
      !edited &&
      duplicate.name === fields.name &&
      !knownContacts.some(contact => contact.phone === fields.phone);
    if (isAlreadySaved) return stored;
    throw new ValidationError(`This number is already saved for ${duplicate.name}.`, 'phone');
  }

  const id =
    edited?.id ?? CONTACT_IDS.find(freeId => !stored.some(contact => contact.id === freeId));
  if (!id) throw new ValidationError(CONTACT_LIMIT_MESSAGE);
  // An untouched name keeps its stored value, which another phone may have changed.
  const name = edited && fields.name === original?.name ? edited.name : fields.name;
  return [...stored.filter(contact => contact !== edited), { id, name, phone: fields.phone }];
};
