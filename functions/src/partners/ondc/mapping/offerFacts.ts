import type { FareDetails, OfferFacts } from '@kitna/core';
import { getTagNumber, type Tags } from './fields';
import type { AddOn, RentalTerms } from './rentalPackage';

// Kitna checks each fact's range, and drops empty groups, when the adapter returns an offer.

const ISO_DURATION = /^PT(?:(\d+)H)?(?:(\d+)M)?(?:(\d+)S)?$/;

const scale = (value: number | undefined, factor: number): number | undefined =>
  value && value * factor;

const getFreeWaitingMinutes = (itemTags: Tags): number | undefined => {
  const match = ISO_DURATION.exec(itemTags.get('FREE_WAIT_TIME_PERIOD') ?? '');
  if (!match) return getTagNumber(itemTags, 'FREE_WAITING_TIME_IN_MINUTES');
  const [, hours = 0, minutes = 0, seconds = 0] = match;
  return Number(hours) * 60 + Number(minutes) + Math.floor(Number(seconds) / 60);
};

/** The protocol has no standard tag for either value, so these are sellers' own. */
export const getRouteFacts = (fulfillmentTags: Tags): OfferFacts => ({
  distanceKm:
    getTagNumber(fulfillmentTags, 'ROUTE_DISTANCE') ??
    scale(getTagNumber(fulfillmentTags, 'DISTANCE_INFO_IN_M'), 1 / 1000),
  durationMin:
    getTagNumber(fulfillmentTags, 'ROUTE_TIME') ??
    scale(getTagNumber(fulfillmentTags, 'DURATION_INFO_IN_S'), 1 / 60),
});

/** Returns the highest price of one `unit` among `addOns`. */
const getAddOnRate = (addOns: AddOn[], unit: AddOn['unit']): number | undefined => {
  const rates = addOns.filter(addOn => addOn.unit === unit).map(({ price, size }) => price / size);
  return rates.length > 0 ? Math.max(...rates) : undefined;
};

const getRentalRates = (itemTags: Tags, { addOns }: RentalTerms): FareDetails => ({
  extraKmRate:
    getTagNumber(itemTags, 'UNPLANNED_PER_KM_CHARGE') ??
    getTagNumber(itemTags, 'PER_KM_CHARGE') ??
    getAddOnRate(addOns, 'km'),
  extraHourRate:
    scale(getTagNumber(itemTags, 'PER_MINUTE_CHARGE'), 60) ?? getAddOnRate(addOns, 'hours'),
  driverAllowance:
    getTagNumber(itemTags, 'DRIVER_BATA') ?? getTagNumber(itemTags, 'DRIVER_ALLOWANCE'),
});

/** Reads the rate card in an item's FARE_POLICY tags. */
export const getRateCard = (itemTags: Tags, rental?: RentalTerms): FareDetails => ({
  // The tag is the toll inside this fare. Zero does not say who pays an unforeseen one.
  tolls: getTagNumber(itemTags, 'TOLL_CHARGES') ? 'included' : undefined,
  waiting: {
    freeMin: getFreeWaitingMinutes(itemTags),
    ratePerMin: getTagNumber(itemTags, 'WAITING_CHARGE_PER_MIN'),
  },
  ...(rental && getRentalRates(itemTags, rental)),
});
