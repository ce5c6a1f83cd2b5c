import type { RideType } from './catalog';
import type { PricedQuote, VehicleKind } from './quote';
import { fitsRideType } from './rideTypes';

/** An absent field does not filter. */
export interface QuoteFilters {
  vehicleKind?: VehicleKind;
  minSeats?: number;
  paymentMethod?: string;
  hidesSurge?: boolean;
}

/** Leaves out a vehicle that `rideType` never has, so that choosing Sedan hides no auto. */
export const getApplicableFilters = (filters: QuoteFilters, rideType: RideType): QuoteFilters =>
  filters.vehicleKind && !fitsRideType(filters.vehicleKind, rideType)
    ? { ...filters, vehicleKind: undefined }
    : filters;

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
