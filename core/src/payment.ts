import { getFirstName } from './account';
import type { Driver, Ride } from './ride';
import { FALLBACK_DRIVER_NAME } from './rideUpdate';

const OVERCHARGE_THRESHOLD_PERCENT = 10;

/** The methods that a driver collects, by lower-case label. The partner collects any other. */
const DIRECT_METHOD_PHRASES = new Map([
  ['cash', 'in cash'],
  ['upi', 'by UPI'],
]);

const formatDriverName = ({ name }: Driver): string =>
  name === FALLBACK_DRIVER_NAME ? 'your driver' : getFirstName(name);

/** Says whom to pay and how: "Pay Ravi in cash". It says "Paid" only if `ride.isPaid` is true. */
export const formatPaymentInstruction = (ride: Ride): string => {
  const { paymentMethod, driver, partnerName } = ride;
  const directPhrase = DIRECT_METHOD_PHRASES.get(paymentMethod.toLowerCase());
  const methodPhrase = directPhrase ?? `with ${paymentMethod}`;
  if (ride.isPaid) return `Paid ${methodPhrase}`;
  const payee = directPhrase && driver ? formatDriverName(driver) : partnerName;
  return `Pay ${payee} ${methodPhrase}`;
};

/** Returns true if `fareFinal` is more than 10% above the top of the booked estimate. */
export const isOvercharged = ({ fareFinal = 0, fareMax }: Ride): boolean =>
  fareFinal * 100 > fareMax * (100 + OVERCHARGE_THRESHOLD_PERCENT);
