import { createHash, createPrivateKey, createPublicKey, type KeyObject } from 'node:crypto';
import { readSigningKey, type Signer } from '../../functions/src/partners/ondc/network/signing';

// Every key is derived from its owner's name, so that all processes agree and none is stored.

const PKCS8_X25519_PREFIX = Buffer.from('302e020100300506032b656e04220420', 'hex');

export const KEY_ID = 'key-1';

export const signingKeyOf = (owner: string): string =>
  createHash('sha512').update(owner).digest('base64');

export const signerOf = (subscriberId: string): Signer => ({
  subscriberId,
  keyId: KEY_ID,
  privateKey: readSigningKey(signingKeyOf(subscriberId)),
});

export const publicKeyOf = (owner: string): KeyObject =>
  createPublicKey(signerOf(owner).privateKey);

/** In the form in which ONDC exchanges them. */
export const encryptionKeysOf = (owner: string): { privateKey: string; publicKey: string } => {
  const key = Buffer.concat([PKCS8_X25519_PREFIX, createHash('sha256').update(owner).digest()]);
  const publicKey = createPublicKey(createPrivateKey({ key, format: 'der', type: 'pkcs8' }));
  return {
    privateKey: key.toString('base64'),
    publicKey: publicKey.export({ format: 'der', type: 'spki' }).toString('base64'),
  };
};
