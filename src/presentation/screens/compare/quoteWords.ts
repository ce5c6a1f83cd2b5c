import type { PricedQuote, UnavailableReason, VehicleKind } from '@kitna/core';

export const KIND_NAMES: Record<VehicleKind, string> = {
  auto: 'Auto',
  mini: 'Mini',
  sedan: 'Sedan',
  suv: 'SUV',
  bus: 'Bus',
};

export const UNAVAILABLE_WORDS: Record<UnavailableReason, string> = {
  timeout: 'Did not answer in time',
  refused: 'Is not taking this trip',
  error: 'Could not be reached',
  no_vehicles: 'No vehicles right now',
  invalid: 'Sent no usable fare',
};

export const classAndEta = ({ vehicleClass, etaMin }: PricedQuote): string => {
  if (etaMin === undefined) return vehicleClass;
  return `${vehicleClass} · ${etaMin === 0 ? 'under a minute' : `${etaMin} min`} away`;
};

/** Returns the accessibility label of the row for `quote`, as one sentence. */
export const formatQuoteLabel = (
  quote: PricedQuote,
  { isCheapest, isUnlinked }: { isCheapest: boolean; isUnlinked: boolean },
): string => {
  const { partnerName, vehicleClass, fareMin, fareMax, etaMin } = quote;
  const parts = [
    `${partnerName} ${vehicleClass}`,
    fareMin === fareMax ? `${fareMin} rupees` : `${fareMin} to ${fareMax} rupees`,
    isCheapest && 'the cheapest',
    quote.surge && 'surge pricing',
    etaMin !== undefined && `${etaMin} ${etaMin === 1 ? 'minute' : 'minutes'} away`,
    `pay with ${quote.paymentMethods.join(' or ')}`,
    isUnlinked && 'needs a linked account',
  ];
  return `${parts.filter(Boolean).join(', ')}.`;
};
