import { QUOTE_LIFETIME_MS, toIso, type PricedQuote, type Ride } from '@kitna/core';
import { screen } from '@testing-library/react-native';
import { getServerTime } from '../../../src/infrastructure/clock';
import { anOffer, aRide } from '../../functions/support/samples';
import { backend, RIDER_ID } from '../support';
import { advanceTime } from '../support/actions';

export { advanceTime, press } from '../support/actions';

export const MOBILE = '9876543210';

export const aQuote = (fare: number, fields: Partial<PricedQuote> = {}): PricedQuote => ({
  ...anOffer({ fareMin: fare, fareMax: fare }),
  id: 'neem:mini:mini',
  requestId: 'search',
  partnerId: 'neem',
  partnerName: 'Neem Cabs',
  status: 'ok',
  rideType: 'cab',
  paymentMethods: ['Cash', 'UPI'],
  needsLink: false,
  expiresAt: toIso(getServerTime() + QUOTE_LIFETIME_MS),
  ...fields,
});

export const storeRide = (fields: Partial<Ride>): Promise<void> => {
  const ride = aRide(fields);
  return backend.put(`users/${RIDER_ID}/rides/${ride.id}`, ride);
};

export const storeMobile = (): Promise<void> =>
  backend.put(`users/${RIDER_ID}`, { name: 'Asha Rao', phone: MOBILE });

export const button = (name: string | RegExp) => screen.getByRole('button', { name });

/** Time passes as it does in the background: the clock moves, and only then do timers run. */
export const skip = async (ms: number): Promise<void> => {
  jest.setSystemTime(Date.now() + ms);
  await advanceTime(1000);
};
