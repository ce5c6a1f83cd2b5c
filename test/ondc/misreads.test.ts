import { describe, expect, it } from 'vitest';
import { parseAnswer } from '../../functions/src/partners/ondc/mapping/callback';
import {
  catalogCallback,
  createFeeTerm,
  DRIVER,
  orderCallback,
  providerOf,
  quoteOf,
} from './fixtures';
import { findMisreads } from './misreads';
import { createRentalListing } from './rentalFixtures';

describe('a wrong reading of an order', () => {
  const cancellation = { status: 'CANCELLED', cancellation: { cancelled_by: 'CONSUMER' } };
  const cancelledOrder = orderCallback('RIDE_ASSIGNED', DRIVER, cancellation);
  const endStop = { type: 'END', authorization: { token: '0412' } };
  const paidOrder = orderCallback('RIDE_ENDED', DRIVER, {
    quote: quoteOf('200', { BASE_FARE: '200' }),
    payments: [{ status: 'PAID' }],
    documents: [{ descriptor: { code: 'INVOICE' }, url: 'https://seller.example/1.pdf' }],
  });

  it.each([
    ['update.endOtp', orderCallback('RIDE_STARTED', { stops: [endStop] }), { endOtp: '412' }],
    ['update.isPaid', orderCallback('RIDE_ENDED'), { isPaid: true }],
    ['update.invoiceUrl', paidOrder, { invoiceUrl: undefined }],
    ['update.fareBreakup', paidOrder, { fareBreakup: [{ label: 'Base fare', amount: 190 }] }],
    [
      'a breakup label is a code',
      paidOrder,
      { fareBreakup: [{ label: 'BASE_FARE', amount: 200 }] },
    ],
    ['update.status', cancelledOrder, { status: 'assigned' }],
    ['update.cancelledBy', cancelledOrder, { cancelledBy: 'partner' }],
    ['the driver is missing', orderCallback('DRIVER_AT_PICKUP', DRIVER), { driver: undefined }],
    ['update.fareFinal', orderCallback('RIDE_ENDED', DRIVER), { fareFinal: undefined }],
  ])('is reported as "%s"', (field, payload, wrongFields) => {
    const answer = parseAnswer(payload);
    const wrongAnswer = { ...answer, update: { ...answer.update, ...wrongFields } };

    expect(findMisreads('on_status', payload, wrongAnswer)).toContainEqual(
      expect.stringContaining(field),
    );
  });

  it('is reported when the fee is below that of the applicable term', () => {
    const payload = orderCallback('RIDE_ASSIGNED', DRIVER, {
      status: 'SOFT_CANCEL',
      cancellation_terms: [createFeeTerm('RIDE_CANCELLED', { amount: { value: '15' } })],
    });
    const answer = parseAnswer(payload);
    const wrongAnswer = { ...answer, order: { ...answer.order, cancelFee: 0 } };

    expect(findMisreads('on_cancel', payload, wrongAnswer)).toEqual([
      expect.stringContaining('order.cancelFee is below 15'),
    ]);
  });
});

describe('a wrong reading of a catalog', () => {
  const listing = { name: 'Big SUV', vehicle: { category: 'CAB', variant: 'SUV_PLUS' } };
  const payload = catalogCallback(providerOf([listing]));
  const [offer] = parseAnswer(payload).offers;

  it.each([
    ['vehicleKind', { vehicleKind: 'mini' }],
    ['fareMin', { fareMin: 20 }],
    ['vehicleClass is a code', { vehicleClass: 'CAB' }],
    ['the variant to echo', { vehicle: { category: 'CAB' } }],
  ])('is reported as "%s"', (field, wrongFields) => {
    expect(findMisreads('on_search', payload, { offers: [{ ...offer, ...wrongFields }] })).toEqual([
      expect.stringContaining(field),
    ]);
  });

  it('is reported when a bookable item is left out', () => {
    expect(findMisreads('on_search', payload, { offers: [] })).toHaveLength(1);
  });

  it('is reported when an intercity item is listed', () => {
    const intercity = catalogCallback(providerOf([{ ...listing, type: 'INTER_CITY' }]));
    expect(findMisreads('on_search', intercity, { offers: [offer] })).toHaveLength(1);
  });
});

describe('a wrong reading of a rental', () => {
  const listing = createRentalListing(undefined, undefined, { WAITING_CHARGE_PER_MIN: '2' });
  const feeTerms = [createFeeTerm('RIDE_ASSIGNED', { percentage: '10' })];
  const item = { ...listing.item, cancellation_terms: feeTerms };
  const categories = [{ id: listing.categoryId, descriptor: { code: 'ON_DEMAND_RENTAL' } }];
  const payload = catalogCallback({ ...providerOf([{ ...listing, item }]), categories });
  const [offer] = parseAnswer(payload).offers;
  const withTerms = (terms: object) => ({ terms: { ...offer.terms, ...terms } });

  it('is not reported for the right reading', () => {
    expect(findMisreads('on_search', payload, { offers: [offer] })).toEqual([]);
  });

  it.each([
    ['for 1 h: fareMin', withTerms({ rental: { hours: 1, km: 10, addOns: [] } })],
    [
      'for 3 h: a bookable item is left out',
      withTerms({ rental: { hours: 2, km: 20, addOns: [] } }),
    ],
    ['the catalog names the category', withTerms({ services: ['SCHEDULED_RENTAL'] })],
    ['cancellation.fee', withTerms({ feeLimits: { amount: 10, percentage: 0 } })],
    ['waiting.ratePerMin', { details: undefined }],
  ])('is reported as "%s"', (field, wrongFields) => {
    const answer = { offers: [{ ...offer, ...wrongFields }] };
    expect(findMisreads('on_search', payload, answer)).toContainEqual(
      expect.stringContaining(field),
    );
  });
});
