import { randomUUID } from 'node:crypto';
import { HOUR_MS, toIso } from '@kitna/core';
import { BUYER_ID } from '../../../dev/ondc/config';
import { signerOf } from '../../../dev/ondc/keys';
import type { Seller } from '../../../dev/ondc/sellers';
import {
  createAuthorization,
  type Signer,
} from '../../../functions/src/partners/ondc/network/signing';
import { openRequest } from '../../../functions/src/partners/ondc/storage/requests';
import { catalogCallback, providerOf } from '../../ondc/fixtures';
import type { HttpRequest } from '../../support/httpClient';

/** An `on_status` callback from `seller`, unless `contextOverrides` sets another `action`. */
export const createCallback = (
  seller: Seller,
  transactionId: string,
  content: object,
  contextOverrides: object = {},
): object => ({
  context: {
    domain: 'ONDC:TRV10',
    action: 'on_status',
    bap_id: BUYER_ID,
    bpp_id: seller.subscriberId,
    transaction_id: transactionId,
    message_id: randomUUID(),
    timestamp: toIso(Date.now()),
    ...contextOverrides,
  },
  ...content,
});

interface CallbackOverrides {
  signer?: Signer;
  signedAt?: number;
  context?: object;
}

/** A serialized callback with its `Authorization` header, which can be posted repeatedly. */
export const createSignedCallback = (
  seller: Seller,
  transactionId: string,
  content: object,
  {
    signer = signerOf(seller.subscriberId),
    signedAt = Date.now(),
    context,
  }: CallbackOverrides = {},
): { body: string; authorization: string } => {
  const body = JSON.stringify(createCallback(seller, transactionId, content, context));
  return { body, authorization: createAuthorization(Buffer.from(body), signer, signedAt) };
};

/** Stores a pending search for `riderId`, and returns the `on_search` callback that answers it. */
export const prepareSearchCallback = async (
  seller: Seller,
  riderId: string,
  offerCount = 1,
): Promise<object> => {
  const ids = { transaction_id: randomUUID(), message_id: randomUUID() };
  await openRequest(riderId, { ...ids, action: 'search' }, Date.now() + HOUR_MS);
  const catalog = catalogCallback(providerOf(Array(offerCount).fill({})));
  return createCallback(seller, ids.transaction_id, catalog, { ...ids, action: 'on_search' });
};

/** Signs `callback` with the key of `seller`, whether or not it is a valid message. */
export const createSignedRequest = (
  seller: Seller,
  action: string,
  callback: unknown,
): HttpRequest => {
  const body = JSON.stringify(callback ?? null);
  const signer = signerOf(seller.subscriberId);
  const authorization = createAuthorization(Buffer.from(body), signer, Date.now());
  const headers = { 'content-type': 'application/json', authorization };
  return { path: `ondc/${action}`, method: 'POST', headers, body };
};
