import type { Trip } from '@kitna/core';

/** The category codes that a search can name. */
export const SERVICES = [
  'ON_DEMAND_TRIP',
  'SCHEDULED_TRIP',
  'ON_DEMAND_RENTAL',
  'SCHEDULED_RENTAL',
] as const;
type Service = (typeof SERVICES)[number];

export type TripTerms = Pick<Trip, 'rentalPackage' | 'scheduledAt'>;

export const getService = ({ rentalPackage, scheduledAt }: TripTerms): Service =>
  `${scheduledAt ? 'SCHEDULED' : 'ON_DEMAND'}_${rentalPackage ? 'RENTAL' : 'TRIP'}`;

/**
 * Matches a category, fulfillment type or item descriptor that contradicts the service.
 * SELF_PICKUP and RIDE_OTP are taxi ranks, where no driver comes to the rider.
 */
const CONFLICTING_LABELS: Record<Service, RegExp> = {
  ON_DEMAND_TRIP: /SELF_PICKUP|RIDE_OTP|INTER[_ -]?CITY|RENTAL|SCHEDULED/i,
  SCHEDULED_TRIP: /SELF_PICKUP|RIDE_OTP|INTER[_ -]?CITY|RENTAL/i,
  ON_DEMAND_RENTAL: /SELF_PICKUP|RIDE_OTP|INTER[_ -]?CITY|SCHEDULED/i,
  SCHEDULED_RENTAL: /SELF_PICKUP|RIDE_OTP|INTER[_ -]?CITY/i,
};

/** Kitna books every service with the type DELIVERY, and so not a seller's own RENTAL type. */
export const isBookableFulfillment = (type = ''): boolean =>
  !CONFLICTING_LABELS.ON_DEMAND_TRIP.test(type);

/**
 * Only ON_DEMAND_TRIP is assumed. A seller that knows no categories ignores a search's time, and
 * would send a driver at once.
 */
const isInCategories = (service: Service, categoryCodes: string[]): boolean => {
  if (service !== 'ON_DEMAND_TRIP') return categoryCodes.includes(service);
  return (
    categoryCodes.length === 0 ||
    categoryCodes.some(code => !CONFLICTING_LABELS[service].test(code))
  );
};

/** Returns the services for which an item can be booked. `itemLabel` is its code and name. */
export const getItemServices = (categoryCodes: string[], itemLabel: string): Service[] =>
  SERVICES.filter(
    service =>
      isInCategories(service, categoryCodes) && !CONFLICTING_LABELS[service].test(itemLabel),
  );
