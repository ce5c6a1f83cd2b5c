import { formatPackage, type FareLine, type RentalPackage } from '@kitna/core';
import type { SelectedAddOn } from '../protocol';
import { getHighestFee } from './cancellationTerms';
import type { CatalogOffer } from './catalog';
import { selectAddOns } from './rentalPackage';
import { getService, type TripTerms } from './service';

/** A catalog's offer, priced for one trip. */
export interface TripOffer extends Omit<CatalogOffer, 'terms'> {
  addOns?: SelectedAddOn[];
}

const priceRental = (
  { terms: { rental }, ...offer }: CatalogOffer,
  rentalPackage: RentalPackage,
): TripOffer | undefined => {
  const selection = rental && selectAddOns(rental, rentalPackage);
  if (!selection) return undefined;
  const { fareMin, fareMax } = offer;
  // An unreadable price is ₹0, which the add-ons must not turn into a valid fare.
  if (fareMin <= 0) return { ...offer, rideType: 'rental' };

  const addOns = [...selection.hours.addOns, ...selection.km.addOns];
  const addOnLines = [
    { label: `${rentalPackage.hours - rental.hours} h more`, amount: selection.hours.price },
    { label: `${rentalPackage.km - rental.km} km more`, amount: selection.km.price },
  ]
    .map(({ label, amount }) => ({ label, amount: Math.round(amount) }))
    .filter(({ amount }) => amount > 0);
  const addOnPrice = addOnLines.reduce((sum, { amount }) => sum + amount, 0);
  const packageLine: FareLine = {
    label: `${formatPackage(rental)} package`,
    amount: fareMin,
    amountMax: fareMax > fareMin ? fareMax : undefined,
  };
  return {
    ...offer,
    rideType: 'rental',
    fareMin: fareMin + addOnPrice,
    fareMax: fareMax + addOnPrice,
    addOns: addOns.length > 0 ? addOns : undefined,
    details: {
      ...offer.details,
      includedKm: rentalPackage.km,
      breakup: [packageLine, ...addOnLines],
    },
  };
};

const priceOffer = (
  catalogOffer: CatalogOffer,
  { rentalPackage }: TripTerms,
): TripOffer | undefined => {
  const { terms, ...listedOffer } = catalogOffer;
  const offer = rentalPackage ? priceRental(catalogOffer, rentalPackage) : listedOffer;
  if (!offer || !terms.feeLimits) return offer;
  const cancellation = { fee: getHighestFee(terms.feeLimits, offer.fareMax) };
  return { ...offer, details: { ...offer.details, cancellation } };
};

/** Returns those of a catalog's offers that can be booked for `trip`. */
export const getTripOffers = (offers: CatalogOffer[], trip: TripTerms): TripOffer[] =>
  offers
    .filter(({ terms }) => terms.services.includes(getService(trip)))
    .flatMap(offer => priceOffer(offer, trip) ?? []);
