import type { RideType } from './catalog';
import type { PricedQuote, VehicleKind } from './quote';
import { VEHICLE_KINDS_BY_RIDE_TYPE } from './rideTypes';

/** An absent field does not filter. */
export interface QuoteFilters {
  vehicleKind?: VehicleKind;
  minSeats?: number;
  paymentMethod?: string;
  hidesSurge?: boolean;
}

/** Keeps `vehicleKind` only where it is one of several choices, so that Sedan hides no auto. */
export const getApplicableFilters = (filters: QuoteFilters, rideType: RideType): QuoteFilters => {
  const kinds = VEHICLE_KINDS_BY_RIDE_TYPE[rideType];
  const isChoice = kinds.length > 1 && kinds.some(kind => kind === filters.vehicleKind);
  return isChoice ? filters : { ...filters, vehicleKind: undefined };
};

export const countFilters = (filters: QuoteFilters): number =>
  Object.values(filters).filter(Boolean).length;

/** A quote that states no seats fails `minSeats`, since it may not have them. */
export const matchesFilters = (
  quote: PricedQuote,
  { vehicleKind, minSeats = 0, paymentMethod, hidesSurge }: QuoteFilters,
): boolean =>
  (!vehicleKind || quote.vehicleKind === vehicleKind) &&
  (quote.seats ?? 0) >= minSeats &&
  (!paymentMethod || quote.paymentMethods.includes(paymentMethod)) &&
  !(hidesSurge && quote.surge);
