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
