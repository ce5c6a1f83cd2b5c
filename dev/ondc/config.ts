import { ADAPTER_NAME } from '../../functions/src/partners/ondc/protocol';
import type { OndcConfig } from '../../functions/src/partners/ondc/settings';
import { encryptionKeysOf, KEY_ID, signingKeyOf } from './keys';

export const BUYER_ID = 'kitna.example';
export const REGISTRY_ID = 'registry.example';

/** Points the real adapter at the stand-in network. */
export const standInOndcConfig = (environment: Record<string, string | undefined>): OndcConfig => ({
  subscriberId: BUYER_ID,
  subscriberUrl: environment.KITNA_ONDC_URL ?? `${environment.KITNA_FUNCTIONS_URL}/${ADAPTER_NAME}`,
  keyId: KEY_ID,
  gatewayUrl: `${environment.KITNA_PARTNERS_URL}/ondc/gateway/search`,
  registryUrl: `${environment.KITNA_PARTNERS_URL}/ondc/registry/lookup`,
  registryPublicKey: encryptionKeysOf(REGISTRY_ID).publicKey,
  requestId: 'kitna-joins',
  termsUrl: `https://${BUYER_ID}/terms`,
  courtJurisdiction: 'Bengaluru',
  signingKey: () => signingKeyOf(BUYER_ID),
  encryptionKey: () => encryptionKeysOf(BUYER_ID).privateKey,
});
