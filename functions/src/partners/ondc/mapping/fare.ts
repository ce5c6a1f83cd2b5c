import { isUnfinished, type Fare, type RideUpdate } from '@kitna/core';
import type { Answer } from './callback';
import type { SellerOrder } from './order';

/**
 * Returns the fare that an order states, or undefined if it has no price. A total inside the range
 * that was quoted is that same fare, not a rise of its lower end.
 */
export const getBindingFare = ({ total, range }: SellerOrder, quoted: Fare): Fare | undefined => {
  if (!total) return range?.fareMin ? range : undefined;
  const spansTotal = (fare?: Fare): boolean =>
    fare !== undefined &&
    fare.fareMin < fare.fareMax &&
    fare.fareMin <= total &&
    total <= fare.fareMax;
  const candidates = range && range.fareMax > quoted.fareMax ? [range, quoted] : [quoted, range];
  return candidates.find(spansTotal) ?? { fareMin: total, fareMax: total };
};

/** Returns the answer's update, with the order's current fare while the ride is unfinished. */
export const getPricedUpdate = (
  { order, update }: Answer,
  quoted: Fare | undefined,
): RideUpdate | undefined => {
  const status = update?.status;
  if (!order || order.isSoftCancel || !quoted || (status && !isUnfinished({ status })))
    return update;
  return update && { ...update, fare: getBindingFare(order, quoted) };
};
