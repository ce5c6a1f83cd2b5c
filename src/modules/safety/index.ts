export { deleteContact, useContacts, useContactsInterrupted, watchContacts } from './contacts';
export { CONTACTS_FULL, hasRoom } from './contactSlots';
export { shareText, textContacts } from './sendText';
export { obtainShareLink, useShareLink, watchShareLinks } from './shareLinks';
export { namesOf, tripText, type Sighting } from './texts';
export { useContactForm } from './useContactForm';
export { EMERGENCY_NUMBER, useSos, type Sos } from './useSos';
