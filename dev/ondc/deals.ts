import type { Offer, Trip } from '@kitna/core';
import { perform, type Outcome } from '../partners/actions';
import { logCall, type LoggedCall } from '../partners/callLog';
import type { Action } from '../partners/protocol';
import { behaviourOf, type Behaviour } from '../partners/scenarios';
import { getExtendedPackage } from './rentals';
import type { AddOnCounts, Category, Context, Stops } from './requests';
import type { Seller } from './sellers';

/** What one seller remembers of one transaction. */
export interface Deal {
  seller: Seller;
  /** Of the search. */
  context: Context;
  riderId: string;
  category: Category;
  stops: Stops;
  addOnCounts?: AddOnCounts;
  /** The id that the buyer's next request has to echo. */
  fulfillmentId?: string;
  itemId?: string;
  offer?: Offer;
  rideId?: string;
  softCancelled?: boolean;
  /** The order's id, for a seller that assigns it in `on_init`. */
  orderId?: string;
  /** The last fulfillment state that was sent. */
  lastState?: string;
  isAlertingDrivers?: boolean;
  isConfirming?: boolean;
}

type CallbackContent = { message: unknown } | { error: { code: string } } | undefined;

/** Returns the content of a request's callback, or undefined if the seller sends none. */
export type Reply = (deal: Deal, message: unknown) => CallbackContent | Promise<CallbackContent>;

/** Most searches lead to nothing, so the oldest of those are forgotten. */
const SEARCHES_KEPT = 5000;

const searched = new Map<string, Deal>();
const bookedByRide = new Map<string, Deal>();

const keyOf = (seller: Seller, context: Context): string =>
  `${seller.partnerId}/${context.transaction_id}`;

export const openDeal = (deal: Deal): Deal => {
  searched.set(keyOf(deal.seller, deal.context), deal);
  for (const [key, { rideId }] of searched) {
    if (searched.size - bookedByRide.size <= SEARCHES_KEPT) break;
    if (!rideId) searched.delete(key);
  }
  return deal;
};

export const findDeal = (seller: Seller, context: Context): Deal | undefined =>
  searched.get(keyOf(seller, context));

export const isAlertingDriversFor = (riderId: string): boolean =>
  [...searched.values()].some(deal => deal.riderId === riderId && deal.isAlertingDrivers);

export const tieToRide = (deal: Deal, rideId: string): void => {
  bookedByRide.set(rideId, Object.assign(deal, { rideId }));
};

export const dealOfRide = (rideId: string): Deal | undefined => bookedByRide.get(rideId);

export const isRental = ({ category }: Deal): boolean => category.endsWith('RENTAL');

/** `rideType` applies unless the deal is a rental. */
export const getTrip = (deal: Deal, rideType: 'cab' | 'auto'): Trip =>
  isRental(deal)
    ? {
        ...deal.stops,
        rideType: 'rental',
        rentalPackage: getExtendedPackage(deal.addOnCounts ?? {}),
      }
    : { ...deal.stops, rideType };

export const getBehaviour = ({ riderId, seller }: Deal): Behaviour =>
  behaviourOf(riderId, seller.partnerId);

export const logFor = ({ riderId, seller }: Deal, action: Action): LoggedCall =>
  logCall(riderId, seller.partnerId, action);

/** Has the simulation that all stand-in partners share act for this seller, under the rider's scenario. */
export const simulate = (
  { riderId, rideId, seller: { partnerId } }: Deal,
  action: Action,
  details: object = {},
): Outcome => {
  const request = { riderId, rideId, partnerId, ...details } as Parameters<typeof perform>[1];
  return perform(action, request, behaviourOf(riderId, partnerId));
};
