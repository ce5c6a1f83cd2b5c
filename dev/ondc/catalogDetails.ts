import type { Offer } from '@kitna/core';
import { LATE_CANCEL_FEE } from '../partners/pricing';
import { isRental, type Deal } from './deals';
import { createTags, formatMoney } from './fields';
import { BASE_PACKAGE, createCatalogAddOns } from './rentals';
import type { Seller } from './sellers';

const MIN_TOLLED_KM = 25;
const TOLL = 60;
const DRIVER_ALLOWANCE = 150;

const CANCELLATION_TERMS = Object.entries({
  RIDE_ASSIGNED: { percentage: '0' },
  RIDE_ENROUTE_PICKUP: { amount: { currency: 'INR', value: formatMoney(LATE_CANCEL_FEE) } },
  RIDE_STARTED: { percentage: '100' },
}).map(([code, fee]) => ({ fulfillment_state: { descriptor: { code } }, cancellation_fee: fee }));

const createRateCard = (deal: Deal, { distanceKm = 0 }: Offer): Record<string, unknown> => {
  const { habits } = deal.seller;
  if (habits.has('sendsInvalidDetails')) return { WAITING_CHARGE_PER_MIN: 'N/A' };
  if (habits.has('sendsOwnRateCard')) {
    return {
      WAITING_CHARGE_PER_MIN: 0.75,
      FREE_WAITING_TIME_IN_MINUTES: 3,
      ...(distanceKm >= MIN_TOLLED_KM && { TOLL_CHARGES: TOLL }),
    };
  }
  if (!habits.has('statesStandardTerms')) return {};
  return {
    WAITING_CHARGE_PER_MIN: 2,
    FREE_WAIT_TIME_PERIOD: 'PT10M',
    ...(isRental(deal) && { DRIVER_BATA: DRIVER_ALLOWANCE }),
  };
};

/** Returns a catalog item's fields that say what its fare buys. */
export const createItemDetails = (deal: Deal, offer: Offer): object => ({
  add_ons: isRental(deal) ? createCatalogAddOns(offer.vehicleKind) : undefined,
  cancellation_terms: deal.seller.habits.has('statesStandardTerms')
    ? CANCELLATION_TERMS
    : undefined,
  tags: createTags(deal.seller, {
    FARE_POLICY: createRateCard(deal, offer),
    ...(isRental(deal) && {
      INFO: { TOTAL_HOURS: BASE_PACKAGE.hours, TOTAL_DISTANCE: BASE_PACKAGE.km },
    }),
  }),
});

export const getCapacity = ({ habits }: Seller, { seats }: Offer): unknown => {
  if (habits.has('sendsInvalidDetails')) return '4+1';
  return habits.has('sendsOwnRateCard') ? seats : undefined;
};

export const createRouteEstimate = (seller: Seller, { distanceKm, durationMin }: Offer): unknown =>
  seller.habits.has('estimatesRoute') && distanceKm
    ? createTags(seller, { ROUTE_INFO: { ROUTE_DISTANCE: distanceKm, ROUTE_TIME: durationMin } })
    : undefined;
