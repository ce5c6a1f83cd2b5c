import type { TrustedContact } from '@kitna/core';
import { getServices } from '../../infrastructure/services';

export const shareText = (text: string): Promise<void> => getServices().share(text);

/** Opens one text to them all for the rider to send, or the share sheet where there is no SMS. */
export const textContacts = async (
  contacts: readonly TrustedContact[],
  text: string,
): Promise<void> => {
  const { sms } = getServices();
  if (!(await sms.isAvailable().catch(() => false))) return shareText(text);
  // With the country code, a text from a foreign SIM arrives too.
  const numbers = contacts.map(({ phone }) => `+91${phone}`);
  // Android calls SMS available on any phone, even one with no app for it.
  return sms.compose(numbers, text).catch(() => shareText(text));
};
