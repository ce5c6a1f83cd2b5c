import { TimeoutError } from 'p-timeout';
import { describe, expect, it } from 'vitest';
import { PartnerRefusal } from '../../../functions/src/partners/adapter';
import {
  cancelOrder,
  getCancellationFee,
} from '../../../functions/src/partners/ondc/flows/cancelling';
import { createSellerError } from '../../../functions/src/partners/ondc/protocol';
import { DRIVER, orderCallback, quoteOf } from '../../ondc/fixtures';
import { ACK, CONFIRMED, stubSession } from './stubSession';

const createChargedOrder = (state: string) =>
  orderCallback(state, DRIVER, { quote: quoteOf('200', { CANCELLATION_CHARGES: '30' }) });

const FEE_QUOTE = createChargedOrder('RIDE_ASSIGNED');
const CANCELLED_ORDER = createChargedOrder('RIDE_CANCELLED');
const SOFT_CANCEL = { message: { descriptor: { code: 'SOFT_CANCEL' } } };
const ACCEPTING_30 = { cause: 'rider', maxFee: 30 } as const;
const ACCEPTING_29 = { cause: 'rider', maxFee: 29 } as const;

it('asks the fee by a soft cancel alone', async () => {
  const session = stubSession(CONFIRMED, FEE_QUOTE);

  expect(await getCancellationFee(session)).toBe(30);
  expect(session.sent).toMatchObject([SOFT_CANCEL]);
});

describe('the fee limit', () => {
  it('lets a fee equal to the limit through', async () => {
    const session = stubSession(CONFIRMED, FEE_QUOTE, CANCELLED_ORDER);

    expect(await cancelOrder(session, ACCEPTING_30)).toEqual({ outcome: 'cancelled', fee: 30 });
  });

  it('stops before CONFIRM_CANCEL when the fee is above the limit', async () => {
    const session = stubSession(CONFIRMED, FEE_QUOTE);

    expect(await cancelOrder(session, ACCEPTING_29)).toEqual({
      outcome: 'fee_above_limit',
      fee: 30,
    });
    expect(session.sent).toMatchObject([SOFT_CANCEL]);
  });

  it('uses the fee of the previous soft cancel when the latest gets no callback', async () => {
    const session = stubSession(CONFIRMED, FEE_QUOTE, new TimeoutError());
    await getCancellationFee(session);

    expect(await cancelOrder(session, ACCEPTING_29)).toEqual({
      outcome: 'fee_above_limit',
      fee: 30,
    });
  });

  it('sends no CONFIRM_CANCEL when the soft cancel did not reach the seller', async () => {
    const session = stubSession(CONFIRMED, new Error('Connection reset'), CANCELLED_ORDER);

    await expect(cancelOrder(session, ACCEPTING_29)).rejects.toThrow('Connection reset');
    expect(session.sent).toMatchObject([SOFT_CANCEL]);
  });

  it.each(['no_driver', 'abandoned'] as const)(
    'sends no CONFIRM_CANCEL for cause %s when the soft cancel gets no callback',
    async cause => {
      const session = stubSession(CONFIRMED, new TimeoutError(), CANCELLED_ORDER);

      await expect(cancelOrder(session, { cause, maxFee: 0 })).rejects.toThrow(TimeoutError);
      expect(session.sent).toMatchObject([SOFT_CANCEL]);
    },
  );
});

describe('cancelling an order', () => {
  it("gives reason 000, in both versions' fields, when Kitna's wait for a driver runs out", async () => {
    const session = stubSession(
      CONFIRMED,
      orderCallback('RIDE_CONFIRMED'),
      orderCallback('RIDE_CANCELLED'),
    );

    await cancelOrder(session, { cause: 'no_driver', maxFee: 0 });

    expect(session.sent[1]?.message).toEqual({
      order_id: 'order-1',
      cancellation_reason_id: '000',
      cancellation: { reason: { descriptor: { code: '000' } } },
      descriptor: { code: 'CONFIRM_CANCEL' },
    });
  });

  it.each([
    ['is refused', createSellerError('30000')],
    ['gets no callback', new TimeoutError()],
  ])('goes ahead when the soft cancel %s', async (_name, error) => {
    const session = stubSession(CONFIRMED, error, CANCELLED_ORDER);

    expect(await cancelOrder(session, ACCEPTING_30)).toEqual({ outcome: 'cancelled', fee: 30 });
  });

  it('accepts CANCELLED beside a stale fulfillment state', async () => {
    const staleOrder = orderCallback('RIDE_ARRIVED_PICKUP', DRIVER, { status: 'CANCELLED' });
    const session = stubSession(CONFIRMED, FEE_QUOTE, staleOrder);

    expect(await cancelOrder(session, ACCEPTING_30)).toMatchObject({ outcome: 'cancelled' });
  });

  it.each(['30016', '30022', '31001'])('does not treat error %s as a refusal', async code => {
    const session = stubSession(CONFIRMED, FEE_QUOTE, createSellerError(code), FEE_QUOTE);

    await expect(cancelOrder(session, ACCEPTING_30)).rejects.not.toBeInstanceOf(PartnerRefusal);
  });

  it('succeeds for an order that is already cancelled', async () => {
    const refusal = createSellerError('50001');
    const session = stubSession(CONFIRMED, refusal, refusal, CANCELLED_ORDER);

    expect(await cancelOrder(session, ACCEPTING_30)).toEqual({ outcome: 'cancelled', fee: 30 });
  });

  it('is refused once the trip has started', async () => {
    const session = stubSession(
      CONFIRMED,
      createChargedOrder('RIDE_STARTED'),
      createChargedOrder('RIDE_STARTED'),
    );

    await expect(cancelOrder(session, ACCEPTING_30)).rejects.toBeInstanceOf(PartnerRefusal);
  });

  it('is refused when CONFIRM_CANCEL leaves the order live', async () => {
    const session = stubSession(CONFIRMED, FEE_QUOTE, FEE_QUOTE, FEE_QUOTE);

    await expect(cancelOrder(session, ACCEPTING_30)).rejects.toBeInstanceOf(PartnerRefusal);
  });
});

describe('cancelling before confirm', () => {
  it('sends nothing before select', async () => {
    const session = stubSession({});

    expect(await cancelOrder(session, ACCEPTING_30)).toEqual({ outcome: 'not_booked' });
    expect(session.sent).toEqual([]);
  });

  it('names the transaction and has no descriptor after select', async () => {
    const session = stubSession({ selectSent: true }, ACK);

    await cancelOrder(session, ACCEPTING_30);

    expect(session.sent).toMatchObject([{ action: 'cancel', message: { order_id: 'txn' } }]);
    expect(session.sent[0]?.message).not.toHaveProperty('descriptor');
  });

  it('succeeds when the seller refuses that request', async () => {
    const session = stubSession({ selectSent: true }, createSellerError('30000'));

    expect(await cancelOrder(session, ACCEPTING_30)).toEqual({ outcome: 'not_booked' });
  });
});
