import { hash, randomUUID } from 'node:crypto';
import { toIso } from '@kitna/core';
import * as z from 'zod';
import { DOMAIN, VERSION, type Action, type Transaction } from '../protocol';
import type { OndcSettings } from '../settings';
import { id } from './fields';

export interface Request {
  action: Action;
  message: object;
}

export interface Envelope {
  context: { action: Action; transaction_id: string; message_id: string; bpp_id?: string };
  message: object;
}

/** The first group of a UUID. */
const MESSAGE_ID_PREFIX_LENGTH = 8;

const getMessageIdPrefix = (action: string): string =>
  hash('sha256', action).slice(0, MESSAGE_ID_PREFIX_LENGTH);

/** Returns a UUID whose first group encodes `action`. See `isReply`. */
export const createMessageId = (action: Action): string =>
  getMessageIdPrefix(action) + randomUUID().slice(MESSAGE_ID_PREFIX_LENGTH);

/** Returns a request as it is posted. Only a search has no `seller`. */
export const createEnvelope = (
  settings: OndcSettings,
  { transactionId, cityCode }: Transaction,
  { action, message }: Request,
  seller?: { id: string; url: string },
): Envelope => {
  const context = {
    domain: DOMAIN,
    version: VERSION,
    action,
    bap_id: settings.subscriberId,
    bap_uri: settings.subscriberUrl,
    ...(seller && { bpp_id: seller.id, bpp_uri: seller.url }),
    location: { country: { code: 'IND' }, city: { code: cityCode } },
    transaction_id: transactionId,
    message_id: createMessageId(action),
    timestamp: toIso(Date.now()),
    ttl: 'PT30S',
  };
  return { context, message };
};

/** Older sellers start the action with a slash. */
export const callbackActionSchema = id.transform(action => action.replace(/^\//, ''));

/** A callback's sender and recipient, and the request that it answers. */
export const addressSchema = z
  .object({
    context: z.object({
      domain: id,
      action: callbackActionSchema,
      bap_id: id,
      bpp_id: id,
      transaction_id: z.guid(),
      message_id: id,
    }),
  })
  .transform(({ context }) => context);
export type Address = z.infer<typeof addressSchema>;

export const getRequestAction = ({ action }: Address): string => action.replace(/^on_/, '');

/** Tells a reply to a request, however late, from a push, without a database read. */
export const isReply = (address: Address): boolean =>
  address.message_id.startsWith(getMessageIdPrefix(getRequestAction(address)));
