import { offerId, VEHICLE_KINDS } from '@kitna/core';
import fc from 'fast-check';

export const priced = (partnerId, fareMin, fields = {}) => {
  const offer = { vehicleClass: 'Mini', vehicleKind: 'mini', fareMin, fareMax: fareMin, ...fields };
  return {
    rideType: offer.vehicleKind === 'auto' ? 'auto' : 'cab',
    paymentMethods: ['Cash'],
    ...offer,
    id: offerId(partnerId, offer),
    status: 'ok',
    partnerId,
    partnerName: partnerId,
  };
};

export const unavailable = partnerId => ({
  id: partnerId,
  status: 'unavailable',
  reason: 'timeout',
  rideType: 'cab',
  partnerId,
  partnerName: partnerId,
});

// Narrow ranges, so that ties are common.
const pricedQuote = fc
  .record({
    partnerId: fc.constantFrom('neem', 'koel', 'banyan', 'mynah'),
    fareMin: fc.constantFrom(1, 100, 101, 150, 200, 1_000_000),
    spread: fc.constantFrom(0, 20),
    etaMin: fc.constantFrom(undefined, 0, 1, 2, 7),
    vehicleKind: fc.constantFrom(...VEHICLE_KINDS),
    vehicleClass: fc.constantFrom('Eco', 'Plus'),
    seats: fc.constantFrom(undefined, 3, 4, 6),
    surge: fc.boolean(),
    paymentMethods: fc.constantFrom(['Cash'], ['UPI'], ['Cash', 'UPI']),
  })
  .map(({ partnerId, fareMin, spread, ...rest }) =>
    priced(partnerId, fareMin, { ...rest, fareMax: fareMin + spread }),
  );

export const quoteLists = fc.uniqueArray(
  fc.oneof({ arbitrary: pricedQuote, weight: 5 }, fc.constantFrom('x', 'y', 'z').map(unavailable)),
  { selector: quote => quote.id, maxLength: 25 },
);

export const rankingOptions = fc.record({
  rideType: fc.constantFrom('cab', 'auto'),
  filters: fc.record({
    vehicleKind: fc.constantFrom(undefined, undefined, 'mini', 'suv'),
    minSeats: fc.constantFrom(undefined, undefined, 5),
    paymentMethod: fc.constantFrom(undefined, 'UPI'),
    hidesSurge: fc.boolean(),
  }),
  setAsidePartnerIds: fc.subarray(['neem', 'koel']),
});
