/** Whole rupees. */
export interface Fare {
  fareMin: number;
  fareMax: number;
}

export const MAX_RUPEES = 1_000_000;
const MAX_SILENT_RISE_PERCENT = 10;

let amountFormat: Intl.NumberFormat | undefined;

const formatAmount = (rupees: number): string => {
  // Created on first use, because loading the locale would add to every function's cold start.
  amountFormat ??= new Intl.NumberFormat('en-IN', { maximumFractionDigits: 0 });
  return amountFormat.format(rupees);
};

export const formatRupees = (rupees: number): string => `₹${formatAmount(rupees)}`;

/** A rate keeps its paise: "₹12" or "₹12.50". */
export const formatRate = (rupees: number): string =>
  Number.isInteger(rupees)
    ? formatRupees(rupees)
    : `${formatRupees(Math.floor(rupees))}${rupees.toFixed(2).slice(-3)}`;

export const formatFare = ({ fareMin, fareMax }: Fare): string =>
  fareMin === fareMax ? formatRupees(fareMin) : `${formatRupees(fareMin)}–${formatAmount(fareMax)}`;

const ENDS = ['fareMin', 'fareMax'] as const;

/** How much more `fare` is than `baseline` at both ends of the range; 0 if either end is not more. */
export const getFareDifference = (fare: Fare, baseline: Fare): number =>
  Math.max(0, Math.min(...ENDS.map(end => fare[end] - baseline[end])));

/** Compared in integers, because 200 × 1.1 is a hair over 220 in floating point. */
export const riseNeedsConsent = (accepted: Fare, fresh: Fare): boolean =>
  ENDS.some(end => fresh[end] * 100 > accepted[end] * (100 + MAX_SILENT_RISE_PERCENT));

export const risePercent = (accepted: Fare, fresh: Fare): number =>
  Math.round(Math.max(...ENDS.map(end => (fresh[end] / accepted[end] - 1) * 100)));

/** A refresh may lower what the rider has agreed to but never raise it, so rises cannot stack. */
export const baselineAfterRefresh = (accepted: Fare, fresh: Fare): Fare => ({
  fareMin: Math.min(accepted.fareMin, fresh.fareMin),
  fareMax: Math.min(accepted.fareMax, fresh.fareMax),
});
