import { describe, expect, it } from 'vitest';
import { parseAnswer } from '../../functions/src/partners/ondc/mapping/callback';
import { catalogCallback, createFeeTerm, DRIVER, orderCallback, providerOf } from './fixtures';
import { findMisreads } from './misreads';

describe('a wrong reading of an order', () => {
  const cancellation = { status: 'CANCELLED', cancellation: { cancelled_by: 'CONSUMER' } };
  const cancelledOrder = orderCallback('RIDE_ASSIGNED', DRIVER, cancellation);

  it.each([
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
