import {
  createHash,
  createPrivateKey,
  createPublicKey,
  sign,
  verify,
  type KeyObject,
} from 'node:crypto';
import { SECOND_MS } from '@kitna/core';
import * as z from 'zod';

const LIFETIME_SECONDS = 300;
const CLOCK_SKEW_SECONDS = 60;
const PKCS8_ED25519_PREFIX = Buffer.from('302e020100300506032b657004220420', 'hex');

export interface Signer {
  subscriberId: string;
  keyId: string;
  privateKey: KeyObject;
}

/** An `Authorization` header. Times are Unix seconds. */
interface Signature {
  subscriberId: string;
  keyId: string;
  created: number;
  expires: number;
  value: string;
}

/** ONDC writes a private key as its 32-byte seed followed by the public key. */
export const readSigningKey = (base64: string): KeyObject => {
  const bytes = Buffer.from(base64, 'base64');
  if (bytes.length !== 64) throw new Error('An ONDC signing key is 64 bytes in base64.');
  const key = Buffer.concat([PKCS8_ED25519_PREFIX, bytes.subarray(0, 32)]);
  return createPrivateKey({ key, format: 'der', type: 'pkcs8' });
};

export const readPublicKey = (base64: string): KeyObject => {
  const x = Buffer.from(base64, 'base64').toString('base64url');
  return createPublicKey({ key: { kty: 'OKP', crv: 'Ed25519', x }, format: 'jwk' });
};

export const computeDigest = (body: Buffer): string =>
  createHash('blake2b512').update(body).digest('base64');

export const buildSigningString = (body: Buffer, created: number, expires: number): string =>
  `(created): ${created}\n(expires): ${expires}\ndigest: BLAKE-512=${computeDigest(body)}`;

export const signText = (text: string, privateKey: KeyObject): string =>
  sign(null, Buffer.from(text), privateKey).toString('base64');

export const createAuthorization = (body: Buffer, signer: Signer, now: number): string => {
  const created = Math.floor(now / SECOND_MS);
  const expires = created + LIFETIME_SECONDS;
  const fields = Object.entries({
    keyId: `${signer.subscriberId}|${signer.keyId}|ed25519`,
    algorithm: 'ed25519',
    created,
    expires,
    headers: '(created) (expires) digest',
    signature: signText(buildSigningString(body, created, expires), signer.privateKey),
  });
  return `Signature ${fields.map(([name, value]) => `${name}="${value}"`).join(',')}`;
};

const HEADER_FIELD = /\b(\w+)=(?:"([^"]*)"|(\d+))/g;

const headerSchema = z.object({
  keyId: z
    .string()
    .transform(keyId => keyId.split('|'))
    .pipe(z.tuple([z.string(), z.string(), z.literal('ed25519')])),
  created: z.coerce.number().int(),
  expires: z.coerce.number().int(),
  signature: z.string(),
});

export const readSignature = (header: string): Signature | undefined => {
  const fields = [...header.matchAll(HEADER_FIELD)].map(([, name, quoted, bare]) => [
    name,
    quoted ?? bare,
  ]);
  const { data } = headerSchema.safeParse(Object.fromEntries(fields));
  if (!data) return undefined;
  const { created, expires, signature: value } = data;
  return { subscriberId: data.keyId[0], keyId: data.keyId[1], created, expires, value };
};

export const isCurrent = ({ created, expires }: Signature, now: number): boolean =>
  (created - CLOCK_SKEW_SECONDS) * SECOND_MS <= now && now <= expires * SECOND_MS;

export const isSignedBy = (publicKey: KeyObject, signature: Signature, body: Buffer): boolean => {
  const signed = Buffer.from(buildSigningString(body, signature.created, signature.expires));
  return verify(null, signed, publicKey, Buffer.from(signature.value, 'base64'));
};
