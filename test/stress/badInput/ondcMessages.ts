// Valid callback contents, each with the fields that the adapter reads, for the fuzzer to mutate.
import {
  catalogCallback,
  createFeeTerm,
  DRIVER,
  orderCallback,
  providerOf,
  quoteOf,
  stopsWith,
  tagGroup,
} from '../../ondc/fixtures';
import { createRentalListing, HOUR_ADD_ON } from '../../ondc/rentalFixtures';

const RATE_CARD = { FREE_WAIT_TIME_PERIOD: 'PT5M', PER_KM_CHARGE: '12' };

export const RENTAL_CATALOG = catalogCallback(
  providerOf([createRentalListing([HOUR_ADD_ON], { hours: 2, km: 20 }, RATE_CARD)]),
);

export const ASSIGNED_ORDER = orderCallback('RIDE_ASSIGNED', {
  ...DRIVER,
  stops: stopsWith('4821'),
  tags: [tagGroup('ROUTE_INFO', { ENCODED_POLYLINE: 'kqdnAoi{xMzdFjgB' })],
});

export const COMPLETED_ORDER = orderCallback(
  'RIDE_ENDED',
  { stops: [] },
  {
    quote: quoteOf('200', { BASE_FARE: '190', CGST: '10' }),
    payments: [{ status: 'PAID' }],
    documents: [{ descriptor: { code: 'INVOICE' }, url: 'https://seller.example/1.pdf' }],
  },
);

export const CANCELLED_ORDER = orderCallback('RIDE_CANCELLED', DRIVER, {
  status: 'CANCELLED',
  cancellation: { cancelled_by: 'CONSUMER' },
  cancellation_terms: [createFeeTerm('RIDE_CANCELLED', { amount: { value: '10' } })],
});

export const TRACKING = {
  message: { tracking: { location: { gps: '12.95, 77.63' }, url: 'https://seller.example/track' } },
};
