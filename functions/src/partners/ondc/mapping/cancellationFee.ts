import type { CancellationTerm } from './cancellationTerms';
import { getCancellingParty, getState, getStatedStatus } from './orderStatus';
import type { RawOrder } from './rawOrder';

/** An amount is undefined where the seller has a field for the fee but no number in it. */
type StatedFees = (number | undefined)[];

/**
 * Namma Yatri sends one term, for the state RIDE_CANCELLED, with the fee for cancelling now. Its
 * CANCELLATION_CHARGES line holds dues from an earlier ride.
 */
const findCurrentFeeTerm = ({
  cancellation_terms: terms,
}: RawOrder): CancellationTerm | undefined =>
  terms.length === 1 ? terms.find(term => term.fulfillment_state === 'RIDE_CANCELLED') : undefined;

const getLineFees = (order: RawOrder): StatedFees => {
  const getAmounts = (title: string): StatedFees =>
    (order.quote?.breakup ?? []).filter(line => line.title === title).map(line => line.price);
  const [tax = 0] = getAmounts('RIDE_CANCELLATION_TAX');
  const rideFees = getAmounts('RIDE_CANCELLATION_CHARGES').map(fee => fee && fee + tax);
  const listsEarlierDues = rideFees.length > 0 || findCurrentFeeTerm(order) !== undefined;
  return listsEarlierDues ? rideFees : getAmounts('CANCELLATION_CHARGES');
};

/** The base of a percentage. The quote's total is not used, since it may already be the fee. */
const getRideFare = ({ quote, items: [item] }: RawOrder): number | undefined => {
  const fareLines = (quote?.breakup ?? []).filter(({ title }) => !/CANCEL|REFUND/.test(title));
  return fareLines.reduce((sum, { price = 0 }) => sum + price, 0) || item?.price?.fareMax;
};

const getTermFees = (order: RawOrder): StatedFees => {
  const term =
    findCurrentFeeTerm(order) ??
    order.cancellation_terms.find(candidate => candidate.fulfillment_state === getState(order));
  if (!term?.cancellation_fee) return [];
  const { amount, percentage } = term.cancellation_fee;
  const rideFare = getRideFare(order);
  return [amount, percentage && rideFare && (rideFare * percentage) / 100];
};

const getStatedFees = (order: RawOrder): StatedFees => {
  const lineFees = getLineFees(order);
  if (getStatedStatus(order) !== 'cancelled') return [...lineFees, ...getTermFees(order)];
  // A line is what was charged. The terms say what a rider's cancellation would cost.
  return lineFees.length > 0 || getCancellingParty(order) === 'partner'
    ? lineFees
    : getTermFees(order);
};

/**
 * Returns the highest fee that the order states, in rupees, or undefined if it is unknown. It is
 * never the quote's total, where some sellers leave the whole fare.
 */
export const getCancelFee = (order: RawOrder): number | undefined => {
  const statedFees = getStatedFees(order);
  if (statedFees.length === 0) return order.quote ? 0 : undefined;
  const amounts = statedFees.filter(fee => fee !== undefined);
  return amounts.length > 0 ? Math.round(Math.max(...amounts)) : undefined;
};
