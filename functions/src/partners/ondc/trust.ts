import type { Partner } from '@kitna/core';
import type { Network } from './network';
import { ADAPTER_NAME, DOMAIN } from './protocol';
import { addressSchema, type Address } from './readers/callback';
import { parseJson } from './readers/fields';
import { Rejection } from './rejection';
import { isCurrent, isSignedBy, readSignature } from './signing';

export interface Delivery {
  /** The last part of the path, such as `on_search`. */
  action: string;
  authorization: string;
  body: Buffer;
}

const signerOf = async (
  { registry }: Network,
  partners: readonly Partner[],
  { authorization, body }: Delivery,
): Promise<string> => {
  const signature = readSignature(authorization);
  if (!signature) throw new Rejection(401, 'The request is not signed');
  if (!isCurrent(signature, Date.now()))
    throw new Rejection(401, 'The signature has expired or is not yet valid');

  const { subscriberId, keyId } = signature;
  // Before the lookup, so that strangers cause none. A partner that is switched off still has its
  // last rides to finish.
  if (
    !partners.some(
      ({ adapter, externalId }) => adapter === ADAPTER_NAME && externalId === subscriberId,
    )
  ) {
    throw new Rejection(403, 'The signer is not one of our partners');
  }
  const key = await registry.keyOf(subscriberId, keyId);
  if (!key || !isSignedBy(key, signature, body)) {
    throw new Rejection(401, 'The signature does not match a key in the registry');
  }
  return subscriberId;
};

/** Rejects a callback unless one of Kitna's partners signed it, as itself, for this endpoint. */
export const verifyCallback = async (
  network: Network,
  partners: readonly Partner[],
  delivery: Delivery,
): Promise<{ address: Address; callback: unknown }> => {
  const signer = await signerOf(network, partners, delivery);
  const callback = parseJson(delivery.body.toString());
  const address = addressSchema.safeParse(callback).data;
  if (!address) throw new Rejection(400, 'The context is missing or incomplete');
  if (address.bpp_id !== signer) throw new Rejection(403, 'The signer is not context.bpp_id');

  const { domain, action, bap_id: buyer } = address;
  if (domain !== DOMAIN || action !== delivery.action || buyer !== network.config.subscriberId) {
    throw new Rejection(400, 'The message is for another domain, action or buyer');
  }
  return { address, callback };
};
