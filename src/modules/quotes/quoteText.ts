import {
  MINUTE_MS,
  formatFare,
  formatRate,
  getFareDifference,
  type Fare,
  type FareDetails,
  type PartnerFailure,
  type PricedQuote,
  type Ranking,
  type SortOrder,
  type UnavailableReason,
  type VehicleKind,
} from '@kitna/core';

export const VEHICLE_KIND_NAMES: Record<VehicleKind, string> = {
  auto: 'Auto',
  mini: 'Mini',
  sedan: 'Sedan',
  suv: 'SUV',
  bus: 'Bus',
};

export const UNAVAILABLE_MESSAGES: Record<UnavailableReason, string> = {
  timeout: 'Did not answer in time',
  refused: 'Is not taking this trip',
  error: 'Could not be reached',
  no_vehicles: 'No vehicles right now',
  invalid: 'Sent no usable fare',
};

export const formatEta = (etaMin: number): string =>
  `${etaMin === 0 ? 'under a minute' : `${etaMin} min`} away`;

export const formatPartnerFailure = ({ status, endedAt }: PartnerFailure, now: number): string => {
  const minutes = Math.floor((now - Date.parse(endedAt)) / MINUTE_MS);
  const age = minutes < 1 ? 'just now' : `${minutes} min ago`;
  return status === 'no_driver' ? `Found you no driver ${age}` : `Cancelled your ride ${age}`;
};

/** "₹24 more", or undefined unless both ends of `fare` are above those of `baseline`. */
export const formatFareDifference = (fare: Fare, baseline: Fare): string | undefined => {
  const difference = getFareDifference(fare, baseline);
  if (difference === 0) return undefined;
  // Against ₹403–452, "₹8 more" would make ₹460 look cheaper than ₹443–496, which is "₹40 more".
  const maxDifference =
    fare.fareMin === fare.fareMax ? fare.fareMin - baseline.fareMin : difference;
  return `${formatFare({ fareMin: difference, fareMax: maxDifference })} more`;
};

/** "40 km included · extra ₹16/km, ₹210/h", with only the parts that are stated. */
export const formatHireTerms = ({
  includedKm,
  extraKmRate,
  extraHourRate,
}: FareDetails): string | undefined => {
  const rates = [
    extraKmRate !== undefined && `${formatRate(extraKmRate)}/km`,
    extraHourRate !== undefined && `${formatRate(extraHourRate)}/h`,
  ]
    .filter(Boolean)
    .join(', ');
  if (includedKm === undefined) return rates ? `Extra ${rates}` : undefined;
  const includedText = `${includedKm.toLocaleString('en-IN')} km included`;
  return rates ? `${includedText} · extra ${rates}` : includedText;
};

const explainBestValue = (first: PricedQuote, { priced, cheapest = first }: Ranking): string => {
  const { etaMin } = first;
  if (first === cheapest) {
    const isSoonest =
      etaMin !== undefined && priced.every(quote => (quote.etaMin ?? Infinity) >= etaMin);
    return isSoonest ? 'Lowest fare and soonest pickup' : 'Lowest fare';
  }
  const savedMinutes = etaMin === undefined ? 0 : (cheapest.etaMin ?? 0) - etaMin;
  if (savedMinutes <= 0) return 'Best balance of fare and pickup time';
  const difference = formatFareDifference(first, cheapest);
  return difference
    ? `${savedMinutes} min sooner for ${difference}`
    : `${savedMinutes} min sooner than the lowest fare`;
};

/** Why the first row of `ranking` is first. Under Cheapest, the badge already says so. */
export const explainFirstRow = (ranking: Ranking, order: SortOrder): string | undefined => {
  const [first] = ranking.priced;
  if (!first || order === 'cheapest') return undefined;
  if (ranking.priced.every(quote => quote.etaMin === undefined))
    return 'Lowest fare, as none states a pickup time';
  return order === 'fastest' ? 'Soonest pickup' : explainBestValue(first, ranking);
};
