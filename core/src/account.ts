import * as z from 'zod';
import { lineSchema } from './text';
import type { IsoTime } from './time';

// Numbers pasted from an address book carry invisible direction marks (Cf) and odd dashes (Pd).
const SEPARATORS = /[\s().\p{Pd}\p{Cf}]/gu;
// A prefix counts only before ten digits: 9123456789 is a whole number.
const DIALLING_PREFIX = /^(?:(?:\+|00|0)?91)?0?(?=\d{10}$)/;

/** An Indian mobile number as people type it, reduced to its ten digits. */
export const mobileSchema = z
  .string()
  .overwrite(typed => {
    const compact = typed.replace(SEPARATORS, '');
    return compact.replace(DIALLING_PREFIX, '');
  })
  .regex(/^\d{10}$/, { error: 'Enter a 10-digit Indian mobile number.', abort: true })
  .regex(/^[6-9]/, 'Indian mobile numbers start with 6, 7, 8 or 9.');

export const formatMobile = (digits: string): string =>
  `+91 ${digits.slice(0, 5)} ${digits.slice(5)}`;

export const MAX_NAME_LENGTH = 60;

export const nameSchema = lineSchema(MAX_NAME_LENGTH, 'a name');

/** `users/{uid}`. The owner may change `name`, `phone` and `homeCityId`. */
export interface User {
  authId: string;
  name: string;
  email?: string;
  photoUrl?: string;
  phone?: string;
  homeCityId?: string;
  createdAt: IsoTime;
}

/** The only ids that the security rules accept, which is what limits a rider to five contacts. */
export const CONTACT_IDS = ['1', '2', '3', '4', '5'] as const;

/** `users/{uid}/contacts/{id}` */
export const contactSchema = z.object({ name: nameSchema, phone: mobileSchema });
export type TrustedContact = z.infer<typeof contactSchema> & { id: string };

/** `users/{uid}/partnerLinks/{partnerId}` */
export interface PartnerLink {
  partnerId: string;
  userId: string;
  status: 'linked' | 'expired' | 'revoked';
  linkedAt: IsoTime;
  tokenRef: string;
}
