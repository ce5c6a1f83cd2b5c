import { randomUUID } from 'node:crypto';
import { MINUTE_MS, toIso } from '@kitna/core';
import { Agent, request } from 'undici';
import {
  createAuthorization,
  type Signer,
} from '../../functions/src/partners/ondc/network/signing';
import { replyDelayMs } from '../partners/actions';
import type { Booking } from '../partners/bookings';
import { preciseNow, type LoggedCall } from '../partners/callLog';
import { behaviourOf } from '../partners/scenarios';
import { LATE_FARE_MS } from './bill';
import { standInOndcConfig } from './config';
import { dealOfRide, type Deal } from './deals';
import { signerOf } from './keys';
import { bookedOrder } from './orders';
import type { Context } from './requests';
import { sellerUrl, type Seller } from './sellers';

// Not a request's own `bap_uri`, so that the sellers can never be made to post anywhere else.
const buyerUrl = standInOndcConfig(process.env).subscriberUrl;

interface Client {
  agent: Agent;
  signer: Signer;
}

const clientsBySeller = new Map<Seller, Client>();

const getClient = (seller: Seller): Client => {
  const client = clientsBySeller.get(seller) ?? {
    agent: new Agent({ connections: seller.connectionCount ?? 1, keepAliveTimeout: MINUTE_MS }),
    signer: signerOf(seller.subscriberId),
  };
  clientsBySeller.set(seller, client);
  return client;
};

export const postCallback = (
  seller: Seller,
  action: string,
  about: Context,
  content: object,
): void => {
  const { subscriberId, version } = seller;
  const { agent, signer } = getClient(seller);
  const context = {
    ...about,
    action,
    version,
    bpp_id: subscriberId,
    bpp_uri: sellerUrl(seller),
    timestamp: toIso(Date.now()),
  };
  // Indented, so that only a check over the raw bytes accepts it.
  const body = Buffer.from(JSON.stringify({ context, ...content }, null, 1));
  const headers = {
    'content-type': 'application/json',
    authorization: createAuthorization(body, signer, Date.now()),
  };
  request(`${buyerUrl}/${action}`, { method: 'POST', headers, body, dispatcher: agent })
    .then(response => response.body.dump())
    .catch((error: Error) =>
      console.warn(`${seller.partnerId} could not deliver ${action}: ${error.message}`),
    );
};

/** Sends a request's callback, after the delay that the scenario gives its kind of call. */
export const callBack = (
  { seller, riderId }: Deal,
  context: Context,
  content: object,
  call?: LoggedCall,
): void => {
  const delayMs =
    call && replyDelayMs(call.action, seller.partnerId, behaviourOf(riderId, seller.partnerId));
  setTimeout(() => {
    if (call) call.answeredAt = preciseNow();
    postCallback(seller, `on_${context.action}`, context, content);
  }, delayMs);
};

/** Tells the buyer of a change that it did not ask for. */
export const pushChange = (booking: Booking): void => {
  const deal = dealOfRide(booking.rideId);
  const { silent, fail } = behaviourOf(booking.riderId, booking.partnerId);
  if (!deal || deal.isConfirming || silent || fail || booking.cancelledBy === 'rider') return;
  const { seller, context } = deal;
  const push = (action: string): void =>
    postCallback(
      seller,
      action,
      { ...context, message_id: randomUUID() },
      { message: { order: bookedOrder(deal, booking) } },
    );

  if (booking.status === 'cancelled') return push('on_cancel');
  push(seller.habits.has('pushesByUpdate') ? 'on_update' : 'on_status');
  if (booking.status === 'completed' && seller.habits.has('changesFareAfterEnd')) {
    setTimeout(() => push('on_update'), LATE_FARE_MS);
  }
};
