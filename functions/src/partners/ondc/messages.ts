import { randomUUID } from 'node:crypto';
import { toIso, type Stop, type Trip } from '@kitna/core';
import type { CancelCause, Order } from '../adapter';
import {
  DOMAIN,
  VERSION,
  type Action,
  type OrderIds,
  type Transaction,
  type Vehicle,
} from './protocol';
import type { OndcSettings } from './settings';
import { orderTerms, searchTerms } from './terms';

export interface Request {
  action: Action;
  message: object;
}

export interface Envelope {
  context: { action: Action; transaction_id: string; message_id: string; bpp_id?: string };
  message: object;
}

export interface OrderDraft {
  ids: OrderIds;
  vehicle: Vehicle;
  trip: Trip;
  rider: Order['rider'];
}

/** Kitna does not ask riders why they cancel, and 005 is the one reason that blames no driver. */
const CANCEL_REASONS: Record<CancelCause, string> = {
  rider: '005',
  no_driver: '000',
  abandoned: '000',
};

/** A request as it is posted. Only a search has no seller. */
export const envelopeFor = (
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
    message_id: randomUUID(),
    timestamp: toIso(Date.now()),
    ttl: 'PT30S',
  };
  return { context, message };
};

const stopOf = (type: 'START' | 'END', { lat, lng, address }: Stop): object => ({
  type,
  location: { gps: `${lat.toFixed(6)}, ${lng.toFixed(6)}`, address },
});

const stopsOf = ({ pickup, drop }: Trip): object[] => [
  stopOf('START', pickup),
  ...(drop ? [stopOf('END', drop)] : []),
];

export const searchRequest = (settings: OndcSettings, trip: Trip): Request => ({
  action: 'search',
  message: {
    intent: {
      fulfillment: { stops: stopsOf(trip) },
      payment: { collected_by: 'BPP', tags: searchTerms(settings) },
    },
  },
});

export const selectRequest = ({ ids, vehicle, trip }: OrderDraft): Request => ({
  action: 'select',
  message: {
    order: {
      provider: { id: ids.providerId },
      items: [{ id: ids.itemId }],
      fulfillments: [{ id: ids.fulfillmentId, stops: stopsOf(trip), vehicle }],
    },
  },
});

const fullOrder = (
  settings: OndcSettings,
  { ids, vehicle, trip, rider }: OrderDraft,
  paymentId?: string,
): object => ({
  provider: { id: ids.providerId },
  items: [{ id: ids.itemId, fulfillment_ids: [ids.fulfillmentId] }],
  fulfillments: [
    {
      id: ids.fulfillmentId,
      stops: stopsOf(trip),
      vehicle,
      customer: { person: { name: rider.name }, contact: { phone: rider.phone } },
    },
  ],
  billing: { name: rider.name },
  payments: [
    {
      id: paymentId,
      collected_by: 'BPP',
      type: 'ON-FULFILLMENT',
      status: 'NOT-PAID',
      tags: orderTerms(settings),
    },
  ],
});

export const initRequest = (settings: OndcSettings, draft: OrderDraft): Request => ({
  action: 'init',
  message: { order: fullOrder(settings, draft) },
});

export const confirmRequest = (settings: OndcSettings, draft: OrderDraft): Request => {
  // The protocol demands a payment id here, even of a seller that gave none.
  const { orderId, paymentId = randomUUID() } = draft.ids;
  return {
    action: 'confirm',
    message: { order: { id: orderId, ...fullOrder(settings, draft, paymentId) } },
  };
};

/** An order whose id never arrived is asked for by its transaction. */
export const statusRequest = (transactionId: string, orderId?: string): Request => ({
  action: 'status',
  message: orderId ? { order_id: orderId } : { ref_id: transactionId },
});

export const trackRequest = (orderId: string): Request => ({
  action: 'track',
  message: { order_id: orderId },
});

/** A soft cancel only asks for the fee. */
export const cancelRequest = (
  orderId: string,
  code: 'SOFT_CANCEL' | 'CONFIRM_CANCEL',
  cause: CancelCause,
): Request => ({
  action: 'cancel',
  message: {
    order_id: orderId,
    cancellation_reason_id: CANCEL_REASONS[cause],
    descriptor: { code },
  },
});

export const ratingRequest = (orderId: string, rating: number): Request => ({
  action: 'rating',
  message: { ratings: [{ id: orderId, rating_category: 'ORDER', value: String(rating) }] },
});
