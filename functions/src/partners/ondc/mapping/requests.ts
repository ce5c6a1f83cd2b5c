import { randomUUID } from 'node:crypto';
import type { Stop, Trip } from '@kitna/core';
import type { CancelCause, Order } from '../../adapter';
import type { OrderIds, SelectedAddOn, TagValues, Vehicle } from '../protocol';
import type { OndcSettings } from '../settings';
import type { Request } from './envelope';
import { getService } from './service';
import { createOrderTerms, createSearchTerms, createTagGroup } from './terms';

export interface OrderDraft {
  ids: OrderIds;
  vehicle: Vehicle;
  addOns?: SelectedAddOn[];
  trip: Trip;
  rider: Order['rider'];
  /** The BPP_TERMS of `on_init`, which `confirm` repeats. */
  sellerTerms?: TagValues;
}

/** Kitna does not ask riders why they cancel, and 005 is the one reason that blames no driver. */
const CANCEL_REASONS: Record<CancelCause, string> = {
  rider: '005',
  no_driver: '000',
  abandoned: '000',
};

const PAYMENT = { collected_by: 'BPP', type: 'ON_FULFILLMENT', status: 'NOT_PAID' };

const createStop = (type: 'START' | 'END', { lat, lng, address }: Stop): object => ({
  type,
  location: { gps: `${lat.toFixed(6)}, ${lng.toFixed(6)}`, address },
});

/** A rental has no END stop, which would ask for a one-way trip. */
const createStops = ({ pickup, drop, scheduledAt, rentalPackage }: Trip): object[] => [
  { ...createStop('START', pickup), ...(scheduledAt && { time: { timestamp: scheduledAt } }) },
  ...(drop && !rentalPackage ? [createStop('END', drop)] : []),
];

const createItem = (itemId: string, addOns?: SelectedAddOn[]): object => ({
  id: itemId,
  add_ons: addOns?.map(({ id, count }) => ({ id, quantity: { selected: { count } } })),
});

export const createSearchRequest = (settings: OndcSettings, trip: Trip): Request => ({
  action: 'search',
  message: {
    intent: {
      category: { descriptor: { code: getService(trip) } },
      fulfillment: { stops: createStops(trip) },
      payment: { collected_by: PAYMENT.collected_by },
      tags: [createSearchTerms(settings)],
    },
  },
});

export const createSelectRequest = ({ ids, vehicle, addOns, trip }: OrderDraft): Request => ({
  action: 'select',
  message: {
    order: {
      provider: { id: ids.providerId },
      items: [createItem(ids.itemId, addOns)],
      fulfillments: [{ id: ids.fulfillmentId, stops: createStops(trip), vehicle }],
    },
  },
});

const createCommonOrderFields = ({ ids, vehicle, addOns, trip, rider }: OrderDraft): object => ({
  provider: { id: ids.providerId },
  items: [{ ...createItem(ids.itemId, addOns), fulfillment_ids: [ids.fulfillmentId] }],
  fulfillments: [
    {
      id: ids.fulfillmentId,
      type: 'DELIVERY',
      stops: createStops(trip),
      vehicle,
      customer: { person: { name: rider.name }, contact: { phone: rider.phone } },
    },
  ],
  billing: { name: rider.name },
});

export const createInitRequest = (settings: OndcSettings, draft: OrderDraft): Request => ({
  action: 'init',
  message: {
    order: {
      ...createCommonOrderFields(draft),
      payments: [PAYMENT],
      tags: [createOrderTerms(settings)],
    },
  },
});

export const createConfirmRequest = (settings: OndcSettings, draft: OrderDraft): Request => {
  // The protocol requires a payment id here, even if the seller gave none.
  const { orderId, paymentId = randomUUID() } = draft.ids;
  const sellerTerms = draft.sellerTerms ? [createTagGroup('BPP_TERMS', draft.sellerTerms)] : [];
  return {
    action: 'confirm',
    message: {
      order: {
        id: orderId,
        ...createCommonOrderFields(draft),
        payments: [{ id: paymentId, ...PAYMENT }],
        tags: [createOrderTerms(settings), ...sellerTerms],
      },
    },
  };
};

/** Sends `orderId` twice, because some sellers read only `ref_id`. */
export const createStatusRequest = (orderId: string): Request => ({
  action: 'status',
  message: { order_id: orderId, ref_id: orderId },
});

/** For an order whose id never arrived. */
export const createTransactionStatusRequest = (transactionId: string): Request => ({
  action: 'status',
  message: { ref_id: transactionId },
});

export const createTrackRequest = (orderId: string): Request => ({
  action: 'track',
  message: { order_id: orderId },
});

/** The 2.1.0 schema has the reason in `cancellation`, and 2.0.x has `cancellation_reason_id`. */
const createCancelReason = (cause: CancelCause): object => ({
  cancellation_reason_id: CANCEL_REASONS[cause],
  cancellation: { reason: { descriptor: { code: CANCEL_REASONS[cause] } } },
});

/** `SOFT_CANCEL` only asks for the fee. */
export const createCancelRequest = (
  orderId: string,
  code: 'SOFT_CANCEL' | 'CONFIRM_CANCEL',
  cause: CancelCause,
): Request => ({
  action: 'cancel',
  message: { order_id: orderId, ...createCancelReason(cause), descriptor: { code } },
});

/** Stops the driver alerts that `select` started. Sellers recognize it by its missing descriptor. */
export const createStopAlertsRequest = (transactionId: string, cause: CancelCause): Request => ({
  action: 'cancel',
  message: { order_id: transactionId, ...createCancelReason(cause) },
});

export const createRatingRequest = (orderId: string, rating: number): Request => ({
  action: 'rating',
  message: {
    order_id: orderId,
    ratings: [{ id: orderId, rating_category: 'ORDER', value: String(rating) }],
  },
});
