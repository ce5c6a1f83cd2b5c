import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Offer } from '@kitna/core';
import { advanceBooking, findBooking } from '../partners/bookings';
import { driverFor } from '../partners/drivers';
import { PAYMENT_ID } from './bill';
import {
  catalogFulfillmentId,
  buildCatalog,
  createListings,
  getVariant,
  listDealOffers,
} from './catalog';
import { getBehaviour, getTrip, isRental, tieToRide, type Deal, type Reply } from './deals';
import { createNack, simulateOrThrow } from './failures';
import { bookedOrder, orderOf, SELLER_TERMS } from './orders';
import { addToFare, areValidAddOns, getAddOnPrice } from './rentals';
import { confirmSchema, selectionSchema, variantSchema } from './requests';
import { rideIdOf } from './riders';

/** Bengaluru, Delhi, Chennai, Hyderabad and Kolkata. */
const ADMITTED_CITY_CODES = ['std:080', 'std:011', 'std:044', 'std:040', 'std:033'];
/** Bengaluru and Chennai. */
const SCHEDULING_CITY_CODES = ['std:080', 'std:044'];

const getCurrentOffers = (deal: Deal): Offer[] => {
  simulateOrThrow(deal, 'quote', { trip: getTrip(deal, 'cab') });
  return listDealOffers(deal);
};

export const replyToSearch: Reply = deal => {
  const { seller, context, stops } = deal;
  if (seller.loggedMessage) return { message: seller.loggedMessage };
  if (!stops.drop && !isRental(deal)) throw createNack(seller, 'badRequest');
  const cityCodes = stops.scheduledAt ? SCHEDULING_CITY_CODES : ADMITTED_CITY_CODES;
  const isAdmitted = cityCodes.includes(context.location.city.code);
  if (seller.habits.has('admitsBuyerByCity') && !isAdmitted) throw createNack(seller, 'notServed');
  return { message: { catalog: buildCatalog(deal, getCurrentOffers(deal)) } };
};

/** Checks that the buyer echoes the latest fulfillment id and its earlier choices, and records them. */
const acceptSelection = (deal: Deal, message: unknown): void => {
  const { items: item, fulfillments: fulfillment } = selectionSchema.parse(message).order;
  if (
    fulfillment.id !== (deal.fulfillmentId ?? catalogFulfillmentId(item.id)) ||
    fulfillment.stops.scheduledAt !== deal.stops.scheduledAt ||
    !areValidAddOns(item.add_ons) ||
    !isDeepStrictEqual(item.add_ons, deal.addOnCounts ?? item.add_ons)
  ) {
    throw createNack(deal.seller, 'badRequest');
  }
  deal.addOnCounts = item.add_ons;
  deal.itemId = item.id;
  deal.fulfillmentId = deal.seller.habits.has('changesFulfillmentIds')
    ? randomUUID()
    : fulfillment.id;
};

/** Prices the item again, so a scenario that changes after the search gives a late price. */
const priceSelection = (deal: Deal, message: unknown): Offer => {
  const listings = createListings(deal.seller, getCurrentOffers(deal));
  acceptSelection(deal, message);
  const offer = listings[Number(deal.itemId)]?.offer;
  if (!offer) throw createNack(deal.seller, 'noSuchItem');
  const addOnPrice = getAddOnPrice(offer.vehicleKind, deal.addOnCounts ?? {});
  deal.offer = addToFare(offer, addOnPrice + (getBehaviour(deal).ondc?.selectSurcharge ?? 0));
  return deal.offer;
};

export const replyToSelect: Reply = (deal, message) => {
  const alertsDrivers = deal.seller.habits.has('alertsDriversOnSelect');
  deal.isAlertingDrivers = alertsDrivers && getBehaviour(deal).driver === 'never';
  if (deal.isAlertingDrivers) return undefined;

  const offer = priceSelection(deal, message);
  const { driver } = driverFor(deal.context.transaction_id, offer.vehicleKind, 0);
  return { message: { order: orderOf(deal, offer, alertsDrivers ? { ...offer, driver } : offer) } };
};

export const replyToInit: Reply = (deal, message) => {
  const { seller } = deal;
  const offer = priceSelection(deal, message);
  if (
    seller.habits.has('requiresOwnVariant') &&
    variantSchema.safeParse(message).data !== getVariant(seller, offer.vehicleKind)
  ) {
    throw createNack(seller, 'badRequest');
  }
  if (seller.habits.has('readsRefIdAsOrderId')) deal.orderId = randomUUID();
  return { message: { order: orderOf(deal, offer) } };
};

export const replyToConfirm: Reply = async (deal, message) => {
  const { fulfillments: fulfillment, payments: payment, tags } = confirmSchema.parse(message).order;
  const { seller, offer, context } = deal;
  const isUnbookable =
    seller.habits.has('listsUnbookableItems') &&
    (isRental(deal) || Number(deal.itemId) >= listDealOffers(deal).length);
  const lacksTerms =
    seller.version === '2.1.0' && !tags.some(group => isDeepStrictEqual(group, SELLER_TERMS));
  if (!offer || payment.id !== PAYMENT_ID || isUnbookable || lacksTerms) {
    throw createNack(seller, 'badRequest');
  }
  acceptSelection(deal, message);
  const confirmation = getBehaviour(deal).ondc?.confirm;
  if (confirmation === 'no_driver') return { error: { code: '90203' } };

  const rideId = await rideIdOf(context);
  tieToRide(deal, rideId);
  simulateOrThrow(deal, 'book', {
    trip: getTrip(deal, offer.vehicleKind === 'auto' ? 'auto' : 'cab'),
    offer,
    rider: { ...fulfillment.customer.person, ...fulfillment.customer.contact },
  });
  const booking = findBooking(rideId);
  if (!booking) throw createNack(seller, 'noSuchOrder');
  if (confirmation === 'with_driver') {
    // Suppresses the push, so that only `on_confirm` names the driver.
    deal.isConfirming = true;
    advanceBooking(booking);
    deal.isConfirming = false;
  }
  return { message: { order: bookedOrder(deal, booking) } };
};
