import { ConfirmScreen } from '../../../src/presentation/screens/confirm/ConfirmScreen';
import { COMMUTE } from '../../functions/support/samples';
import { backend, renderScreen } from '../support';
import { aQuote, storeMobile } from './support';

export const BOOK = /^Book for/;

/** Shows Confirm for a ₹200 quote, which `bookRide` books. */
export const renderConfirm = async (quoteFields = {}, trip = COMMUTE) => {
  backend.callable('bookRide').mockResolvedValue({ outcome: 'booked', rideId: 'ride1' });
  const { navigated } = await renderScreen(ConfirmScreen, {
    params: { trip, quote: aQuote(200, quoteFields) },
    prepare: storeMobile,
  });
  const hasOpenedRide = () => JSON.stringify(navigated.mock.calls).includes('"name":"Ride"');
  return { hasOpenedRide };
};
