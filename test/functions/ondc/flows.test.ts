import { riseNeedsConsent, type Fare } from '@kitna/core';
import { describe, expect, it } from 'vitest';
import { PartnerRefusal } from '../../../functions/src/partners/adapter';
import { book } from '../../../functions/src/partners/ondc/booking';
import { followOrder } from '../../../functions/src/partners/ondc/following';
import { createSellerError } from '../../../functions/src/partners/ondc/protocol';
import type { Session } from '../../../functions/src/partners/ondc/session';
import { CONFIG, DRAFT, DRIVER, orderCallback, quoteOf, tagGroup, TRIP } from '../../ondc/fixtures';
import { anOffer } from '../support/samples';
import { CONFIRMED, stubSession } from './stubSession';

const bookWith = (seller: Session, accepted: Fare = { fareMin: 200, fareMax: 200 }) =>
  book(CONFIG, seller, TRIP, {
    offer: anOffer(accepted),
    paymentMethod: 'Cash',
    rider: DRAFT.rider,
    acceptsFare: fare => !riseNeedsConsent(accepted, fare),
  });

const pricedAt = (total: string) => orderCallback(undefined, {}, { quote: quoteOf(total) });

const createRangeCallback = (minimum: string, total: string, maximum: string) => {
  const items = [{ id: 'sedan', price: { minimum_value: minimum, maximum_value: maximum } }];
  return orderCallback(undefined, {}, { items, quote: quoteOf(total) });
};

describe('booking', () => {
  it('echoes the ids of the latest callback, and keeps an ETA that came only with on_select', async () => {
    const items = [{ id: 'sedan-2', tags: tagGroup('INFO', { ETA_TO_NEAREST_DRIVER_MIN: '7' }) }];
    const seller = stubSession(
      {},
      orderCallback(undefined, { id: 'as-selected' }, { items }),
      orderCallback(
        undefined,
        { id: 'as-initialised' },
        { id: 'order-1', payments: [{ id: 'pay-1' }] },
      ),
      orderCallback('RIDE_CONFIRMED'),
    );
    expect(await bookWith(seller)).toMatchObject({
      outcome: 'booked',
      update: { status: 'searching', etaMin: 7 },
    });
    const customer = { person: { name: 'Asha Rao' }, contact: { phone: '9876543210' } };
    expect(seller.sent.map(({ message }) => message)).toMatchObject([
      { order: { items: [{ id: 'sedan' }], fulfillments: [{ id: 'as-searched' }] } },
      { order: { items: [{ id: 'sedan-2' }], fulfillments: [{ id: 'as-selected', customer }] } },
      {
        order: {
          id: 'order-1',
          fulfillments: [{ id: 'as-initialised', customer }],
          payments: [{ id: 'pay-1' }],
        },
      },
    ]);
    expect(JSON.stringify(seller.sent[0])).toContain('"12.935212, 77.624500"');
  });

  it.each([
    [['221'], 221],
    [['216', '233'], 233],
  ])('stops before confirm when ₹200 becomes %j', async (totals, rupees) => {
    const seller = stubSession({}, ...totals.map(pricedAt));
    expect(await bookWith(seller)).toEqual({
      outcome: 'price_changed',
      fare: { fareMin: rupees, fareMax: rupees },
    });
    expect(seller.sent).toHaveLength(totals.length);
  });

  it.each([
    [
      { fareMin: 200, fareMax: 200 },
      { fareMin: 220, fareMax: 220 },
    ],
    [
      { fareMin: 180, fareMax: 240 },
      { fareMin: 180, fareMax: 240 },
    ],
  ])('books %j at a total of ₹220', async (accepted, fare) => {
    const seller = stubSession(
      {},
      pricedAt('220'),
      pricedAt('220'),
      orderCallback('RIDE_CONFIRMED', {}, { quote: quoteOf('220') }),
    );
    expect(await bookWith(seller, accepted)).toMatchObject({ outcome: 'booked', update: { fare } });
  });

  it('books at the quoted range when on_select narrows it', async () => {
    const fare = { fareMin: 150, fareMax: 200 };
    const narrowedOrder = createRangeCallback('170', '175', '180');
    const session = stubSession({}, narrowedOrder, narrowedOrder, orderCallback('RIDE_CONFIRMED'));

    expect(await bookWith(session, fare)).toMatchObject({ outcome: 'booked', update: { fare } });
  });

  it('stops before confirm when on_select raises only the maximum of the range', async () => {
    const session = stubSession({}, createRangeCallback('150', '175', '300'));

    expect(await bookWith(session, { fareMin: 150, fareMax: 200 })).toEqual({
      outcome: 'price_changed',
      fare: { fareMin: 150, fareMax: 300 },
    });
  });

  it('returns the price from on_confirm', async () => {
    const confirmation = orderCallback('RIDE_CONFIRMED', {}, { quote: quoteOf('300') });
    const session = stubSession({}, pricedAt('200'), pricedAt('200'), confirmation);

    expect(await bookWith(session)).toMatchObject({
      update: { fare: { fareMin: 300, fareMax: 300 } },
    });
  });

  it('ends with no driver on error 90203, as a callback or a NACK', async () => {
    for (const answer of [{ error: { code: '90203' } }, createSellerError('90203')]) {
      expect(await bookWith(stubSession({}, pricedAt('200'), pricedAt('200'), answer))).toEqual({
        outcome: 'no_driver',
      });
    }
  });

  it('is refused when the quote has gone, but only in doubt when told to retry', async () => {
    await expect(bookWith(stubSession({}, createSellerError('40003')))).rejects.toBeInstanceOf(
      PartnerRefusal,
    );
    await expect(bookWith(stubSession({}, createSellerError('31001')))).rejects.not.toBeInstanceOf(
      PartnerRefusal,
    );
  });
});

describe('after an unanswered confirm', () => {
  it('never confirms again', async () => {
    const seller = stubSession({}, pricedAt('200'), pricedAt('200'));
    await expect(bookWith(seller)).rejects.toThrow('No answer');
    await expect(bookWith(seller)).rejects.toBeInstanceOf(PartnerRefusal);
    expect(seller.sent.map(({ action }) => action)).toEqual(['select', 'init', 'confirm']);
  });

  it('asks by ref_id and cancels with 000', async () => {
    const held = orderCallback('RIDE_CONFIRMED');
    const seller = stubSession({ confirmSent: true }, held, held, orderCallback('RIDE_CANCELLED'));
    expect(await followOrder(seller)).toEqual({ status: 'failed' });
    expect(seller.sent.map(({ message }) => message)).toEqual([
      { ref_id: 'txn' },
      { order_id: 'order-1', cancellation_reason_id: '000', descriptor: { code: 'SOFT_CANCEL' } },
      {
        order_id: 'order-1',
        cancellation_reason_id: '000',
        descriptor: { code: 'CONFIRM_CANCEL' },
      },
    ]);
  });

  it('follows an order that already has a driver', async () => {
    const seller = stubSession({ confirmSent: true }, orderCallback('RIDE_ASSIGNED', DRIVER));
    expect(await followOrder(seller)).toMatchObject({ status: 'assigned' });
    expect(seller.notes.orderId).toBe('order-1');
  });

  it('falls back to the order id from on_init when the seller rejects ref_id', async () => {
    const notes = { confirmSent: true, ids: { ...DRAFT.ids, orderId: 'order-1' } };
    const session = stubSession(
      notes,
      createSellerError('30000'),
      orderCallback('RIDE_ASSIGNED', DRIVER),
    );

    expect(await followOrder(session)).toMatchObject({ status: 'assigned' });
    expect(session.sent[1]?.message).toEqual({ order_id: 'order-1' });
  });

  it('reports no booking only when the seller says so', async () => {
    expect(
      await followOrder(stubSession({ confirmSent: true }, createSellerError('30018'))),
    ).toBeNull();
    await expect(followOrder(stubSession({ confirmSent: true }))).rejects.toThrow('No answer');
  });
});

describe('following', () => {
  const started = orderCallback('RIDE_STARTED', DRIVER);

  it('adds the position, and keeps the status when the seller cannot track', async () => {
    const tracked = { message: { tracking: { location: { gps: '12.95, 77.63' } } } };
    expect(await followOrder(stubSession(CONFIRMED, started, tracked))).toMatchObject({
      status: 'on_trip',
      position: { lat: 12.95 },
    });
    expect(
      await followOrder(stubSession(CONFIRMED, started, createSellerError('90202'))),
    ).toMatchObject({
      status: 'on_trip',
      position: undefined,
    });
  });

  it.each([
    ['searching', 'no_driver'],
    ['assigned', 'cancelled'],
    ['on_trip', 'cancelled'],
  ] as const)(
    'reads a cancelled order with no driver, for a ride that is %s, as %s',
    async (rideStatus, expectedStatus) => {
      const session = { ...stubSession(CONFIRMED, orderCallback('RIDE_CANCELLED')), rideStatus };
      expect((await followOrder(session))?.status).toBe(expectedStatus);
    },
  );
});
