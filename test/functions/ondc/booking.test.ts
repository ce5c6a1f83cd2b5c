import { riseNeedsConsent, type Fare } from '@kitna/core';
import { describe, expect, it } from 'vitest';
import { PartnerRefusal } from '../../../functions/src/partners/adapter';
import { bookOrder } from '../../../functions/src/partners/ondc/flows/booking';
import { createSellerError } from '../../../functions/src/partners/ondc/protocol';
import type { Session } from '../../../functions/src/partners/ondc/flows/session';
import { CONFIG, DRAFT, orderCallback, quoteOf, tagGroup } from '../../ondc/fixtures';
import { anOffer } from '../support/samples';
import { getSentActions, stubSession } from './stubSession';

const bookWith = (seller: Session, accepted: Fare = { fareMin: 200, fareMax: 200 }) =>
  bookOrder(CONFIG, seller, {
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
    expect(getSentActions(seller).slice(totals.length)).toEqual(['cancel']);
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

  it("echoes the seller's own variant in init", async () => {
    const vehicle = { category: 'CAB', variant: 'SUV_PLUS' } as const;
    const session = stubSession({ vehicle }, pricedAt('200'), pricedAt('200'), pricedAt('200'));

    await bookWith(session);

    expect(session.sent[1]?.message).toMatchObject({ order: { fulfillments: [{ vehicle }] } });
  });

  it("repeats the seller's BPP_TERMS in confirm", async () => {
    const sellerTerms = tagGroup('BPP_TERMS', { SETTLEMENT_WINDOW: 'PT60M' });
    const initAnswer = orderCallback(undefined, {}, { tags: [sellerTerms] });
    const session = stubSession({}, pricedAt('200'), initAnswer, pricedAt('200'));

    await bookWith(session);

    expect(session.sent[2]?.message).toMatchObject({
      order: { tags: [{ descriptor: { code: 'BAP_TERMS' } }, sellerTerms] },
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
});
