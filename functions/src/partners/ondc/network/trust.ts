import { loadCatalog } from '../../../catalog/loadCatalog';
import { addressSchema, type Address } from '../mapping/envelope';
import { id, parseJson } from '../mapping/fields';
import { ADAPTER_NAME, DOMAIN } from '../protocol';
import { hasAnyClaim } from '../storage/hasAnyClaim';
import type { Network } from './network';
import { Rejection } from './rejection';
import { isCurrent, isSignedBy, readSignature } from './signing';

interface Delivery {
  /** The last part of the path, such as `on_search`. */
  action: string;
  authorization: string;
  body: Buffer;
}

export interface VerifiedCallback {
  address: Address;
  /** `body`, parsed as JSON. */
  payload: unknown;
  body: Buffer;
}

/** A partner that was switched off, or given another `externalId`, keeps its rides and complaints. */
const isKnownSeller = async (sellerId: string, action: string): Promise<boolean> => {
  const { partners } = await loadCatalog();
  const isPartner = partners.some(
    ({ adapter, externalId }) => adapter === ADAPTER_NAME && externalId === sellerId,
  );
  // Every seller on the network answers a search, and those answers must not cost a query.
  if (isPartner || action === 'on_search') return isPartner;
  return id.safeParse(sellerId).success && hasAnyClaim(sellerId);
};

/** Returns the signer's subscriber id. */
const verifySignature = async (
  { registry }: Network,
  { action, authorization, body }: Delivery,
): Promise<string> => {
  const signature = readSignature(authorization);
  if (!signature) throw new Rejection(401, 'The request is not signed');
  if (!isCurrent(signature, Date.now()))
    throw new Rejection(401, 'The signature has expired or is not yet valid');

  const { subscriberId, keyId } = signature;
  // Before the registry lookup, so that an unknown signer causes none.
  if (!(await isKnownSeller(subscriberId, action))) {
    throw new Rejection(403, 'The signer is not one of our partners');
  }
  const key = await registry.findPublicKey(subscriberId, keyId);
  if (!key || !isSignedBy(key, signature, body)) {
    throw new Rejection(401, 'The signature does not match a key in the registry');
  }
  return subscriberId;
};

/** Rejects a callback unless a known seller signed it, as itself, for this endpoint. */
export const verifyCallback = async (
  network: Network,
  delivery: Delivery,
): Promise<VerifiedCallback> => {
  const signer = await verifySignature(network, delivery);
  const payload = parseJson(delivery.body.toString());
  const address = addressSchema.safeParse(payload).data;
  if (!address) throw new Rejection(400, 'The context is missing or incomplete');
  if (address.bpp_id !== signer) throw new Rejection(403, 'The signer is not context.bpp_id');

  const { domain, action, bap_id: buyer } = address;
  if (domain !== DOMAIN || action !== delivery.action || buyer !== network.config.subscriberId) {
    throw new Rejection(400, 'The message is for another domain, action or buyer');
  }
  return { address, payload, body: delivery.body };
};
