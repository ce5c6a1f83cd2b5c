import { verify } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as z from 'zod';
import {
  computeDigest,
  isCurrent,
  isSignedBy,
  readPublicKey,
  readSignature,
  buildSigningString,
} from '../../functions/src/partners/ondc/network/signing';

const vectorSchema = z.object({
  body: z.string().transform(text => Buffer.from(text)),
  digest: z.string(),
  signingString: z.string(),
  signingStringThatMustFail: z.string(),
  publicKey: z.string().transform(readPublicKey),
  authorizationHeader: z.string(),
});

/** ONDC's worked example of a signature, against the adapter's own signing code. */
export const checkSigningVector = (file: string): string[] => {
  const { body, publicKey, ...vector } = vectorSchema.parse(JSON.parse(readFileSync(file, 'utf8')));
  const signature = readSignature(vector.authorizationHeader);
  if (!signature) return ['Signing vector: its header cannot be read'];
  const { created, expires, value } = signature;

  const claims = {
    'the digest matches': computeDigest(body) === vector.digest,
    'the signing string matches':
      buildSigningString(body, created, expires) === vector.signingString,
    'the signature verifies': isSignedBy(publicKey, signature, body),
    'a changed body fails': !isSignedBy(publicKey, signature, Buffer.from(`${body} `)),
    'the misprinted string fails': !verify(
      null,
      Buffer.from(vector.signingStringThatMustFail),
      publicKey,
      Buffer.from(value, 'base64'),
    ),
    'it is current when created': isCurrent(signature, created * 1000),
    'it expires': !isCurrent(signature, (expires + 1) * 1000),
  };
  return Object.entries(claims).flatMap(([claim, holds]) =>
    holds ? [] : `Signing vector: expected that ${claim}`,
  );
};
