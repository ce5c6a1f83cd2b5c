import * as z from 'zod';
import { lineSchema } from './text';
import type { IsoTime } from './time';

// Pasted numbers carry unusual dashes (Pd), direction marks (Cf) and variation selectors (M).
const SEPARATORS = /[\s().\p{Pd}\p{Cf}\p{M}]/gu;
// A prefix counts only before ten digits: 9123456789 is a whole number.
const DIALLING_PREFIX = /^(?:(?:\+|00|0)?91)?0?(?=\d{10}$)/;

/** Unicode assigns each script's digits consecutive code points, starting with its zero. */
const toAsciiDigit = (digit: string): string => {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (/\p{Nd}/u.test(String.fromCodePoint(codePoint - offset - 1))) offset++;
  return String(offset % 10);
};

/** An Indian mobile number as people type it, reduced to its ten digits. */
export const mobileSchema = z
  .string()
  .overwrite(typed => {
    const compact = typed.replace(SEPARATORS, '').replace(/\p{Nd}/gu, toAsciiDigit);
    return compact.replace(DIALLING_PREFIX, '');
  })
  .regex(/^\d{10}$/, { error: 'Enter a 10-digit Indian mobile number.', abort: true })
  .regex(/^[6-9]/, 'Indian mobile numbers start with 6, 7, 8 or 9.');

export const formatMobile = (digits: string): string =>
  `+91 ${digits.slice(0, 5)} ${digits.slice(5)}`;

export const MAX_NAME_LENGTH = 60;

export const nameSchema = lineSchema(MAX_NAME_LENGTH, 'a name');

const ABBREVIATION = /^\p{Lu}{1,2}$|\.$/u;

/** Returns the first word of `name` that is not an initial or a title: "Tara" for "K. S. Tara Menon". */
export const getFirstName = (name: string): string =>
  name.match(/[^\s.]+\.?/g)?.find(word => !ABBREVIATION.test(word)) ?? name;

/** `users/{uid}`. The owner may change `name`, `phone` and `homeCityId`. */
export interface User {
  authId: string;
  name: string;
  email?: string;
  photoUrl?: string;
  phone?: string;
  homeCityId?: string;
  /** Set by the server when the rider denies access on a partner's consent page. */
  lastLinkDenial?: { partnerId: string; deniedAt: IsoTime };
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
