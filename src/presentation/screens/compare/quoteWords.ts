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

/** What a screen reader says for a whole row. */
export const quoteSentence = (
  quote: PricedQuote,
  marks: { cheapest: boolean; unlinked: boolean },
): string => {
  const { partnerName, vehicleClass, fareMin, fareMax, etaMin } = quote;
  const parts = [
    `${partnerName} ${vehicleClass}`,
    fareMin === fareMax ? `${fareMin} rupees` : `${fareMin} to ${fareMax} rupees`,
    marks.cheapest && 'the cheapest',
    quote.surge && 'surge pricing',
    etaMin !== undefined && `${etaMin} ${etaMin === 1 ? 'minute' : 'minutes'} away`,
    `pay with ${quote.paymentMethods.join(' or ')}`,
    marks.unlinked && 'needs a linked account',
  ];
  return `${parts.filter(Boolean).join(', ')}.`;
};
