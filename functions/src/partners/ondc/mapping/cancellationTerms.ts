import * as z from 'zod';
import { amount, decimal, listOf, maybe, stateCode } from './fields';

/** A rider cannot cancel in these states, so their fees never apply. */
const STARTED_STATES = ['RIDE_STARTED', 'RIDE_ENDED'];

const termSchema = z.object({
  fulfillment_state: stateCode,
  cancellation_fee: maybe(z.object({ amount: maybe(amount), percentage: maybe(decimal) })),
});
export type CancellationTerm = z.infer<typeof termSchema>;

const termList = listOf(termSchema);

/** Some sellers wrap the list in an object of the same name. */
export const cancellationTerms = z
  .union([
    z
      .object({ cancellation_terms: z.array(z.unknown()) })
      .transform(wrapper => termList.parse(wrapper.cancellation_terms)),
    termList,
  ])
  .default([]);

/** The highest fixed fee in rupees, and the highest fee as a percentage of the fare. */
export const feeLimitsSchema = z.object({ amount: z.number(), percentage: z.number() });
type FeeLimits = z.infer<typeof feeLimitsSchema>;

/** Returns undefined if no fee is stated, or if one is unreadable and so may be the highest. */
export const getFeeLimits = (terms: CancellationTerm[]): FeeLimits | undefined => {
  const fees = terms
    .filter(term => !STARTED_STATES.includes(term.fulfillment_state))
    .flatMap(term => term.cancellation_fee ?? []);
  const isReadable = fees.every(fee => (fee.amount ?? fee.percentage ?? -1) >= 0);
  if (fees.length === 0 || !isReadable) return undefined;
  return {
    amount: Math.max(...fees.map(fee => fee.amount ?? 0)),
    percentage: Math.max(...fees.map(fee => fee.percentage ?? 0)),
  };
};

export const getHighestFee = (limits: FeeLimits, fare: number): number =>
  Math.max(limits.amount, (fare * limits.percentage) / 100);
