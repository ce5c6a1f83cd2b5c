import { createDecipheriv, createPrivateKey, createPublicKey, diffieHellman } from 'node:crypto';
import * as z from 'zod';
import { parseJson } from '../mapping/fields';
import { Rejection } from './rejection';
import type { OndcConfig } from '../settings';
import { readSigningKey, signText } from './signing';

/** Shows the registry that whoever asked to join holds both this domain and the signing key. */
export const renderSiteVerification = ({ requestId, signingKey }: OndcConfig): string => {
  const signature = signText(requestId, readSigningKey(signingKey()));
  return `<!doctype html>
<html>
  <head><meta name="ondc-site-verification" content="${signature}" /></head>
  <body>ONDC Site Verification Page</body>
</html>`;
};

const deriveSharedSecret = ({ encryptionKey, registryPublicKey }: OndcConfig): Buffer => {
  const der = { format: 'der', encoding: 'base64' } as const;
  return diffieHellman({
    privateKey: createPrivateKey({ ...der, key: encryptionKey(), type: 'pkcs8' }),
    publicKey: createPublicKey({ ...der, key: registryPublicKey, type: 'spki' }),
  });
};

/** Shows the registry that Kitna holds the encryption key. */
export const answerChallenge = (config: OndcConfig, body: Buffer): { answer: string } => {
  const { data } = z
    .object({ subscriber_id: z.literal(config.subscriberId), challenge: z.string() })
    .safeParse(parseJson(body.toString()));
  if (!data) throw new Rejection(400, 'Expected our subscriber_id and a challenge');
  const decipher = createDecipheriv('aes-256-ecb', deriveSharedSecret(config), null);
  try {
    return { answer: decipher.update(data.challenge, 'base64', 'utf8') + decipher.final('utf8') };
  } catch {
    throw new Rejection(400, 'The challenge was not encrypted for our key');
  }
};
