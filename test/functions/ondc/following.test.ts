import { describe, expect, it, vi } from 'vitest';
import { followOrder } from '../../../functions/src/partners/ondc/flows/following';
import type { Session } from '../../../functions/src/partners/ondc/flows/session';
import { createSellerError } from '../../../functions/src/partners/ondc/protocol';
import { DRAFT, DRIVER, orderCallback, quoteOf } from '../../ondc/fixtures';
import { ACK, CONFIRMED, getSentActions, stubSession } from './stubSession';

const STARTED_ORDER = orderCallback('RIDE_STARTED', DRIVER);
const NO_SUCH_ORDER = createSellerError('30018');

/** A session for a tracked ride on its trip, whose status has just been heard. */
const createLiveSession = (ride: Partial<Session['ride']>, ...script: object[]) => {
  const session = stubSession(CONFIRMED, ...script);
  Object.assign(session.ride, {
    rideStatus: 'on_trip',
    tracking: 'position',
    needsStatus: false,
    statusHeardAt: Date.now(),
    ...ride,
  });
  return session;
};

const followRepeatedly = async (session: Session, count: number) => {
  const updates = [];
  while (updates.length < count) updates.push(await followOrder(session));
  return updates;
};

describe('polling the status', () => {
  it('sends only track to a seller that pushes its status', async () => {
    const session = createLiveSession({}, ACK);

    expect(await followOrder(session)).toEqual({});
    expect(getSentActions(session)).toEqual(['track']);
  });

  it.each([
    ['the last status is 90 s old', { statusHeardAt: Date.now() - 90_000 }, ACK],
    ['Kitna needs the status', { needsStatus: true }, ACK],
    ['track does not reach the seller', {}, new Error('Connection reset')],
  ])('sends status when %s', async (_name, ride, trackResult) => {
    const session = createLiveSession(ride, trackResult, STARTED_ORDER);

    expect(await followOrder(session)).toMatchObject({ status: 'on_trip' });
  });

  it.each([
    [10_000, []],
    [15_000, ['status']],
  ])('while searching, %i ms after the last status, sends %j', async (elapsedMs, expected) => {
    const ride = { rideStatus: 'searching', statusHeardAt: Date.now() - elapsedMs } as const;
    const session = createLiveSession(ride, STARTED_ORDER);

    await followOrder(session);

    expect(getSentActions(session)).toEqual(expected);
  });

  it('sends status each time to a seller that does not push it', async () => {
    const session = createLiveSession({}, ACK, STARTED_ORDER);
    session.isPushingSeller = async () => false;

    expect(await followOrder(session)).toMatchObject({ status: 'on_trip' });
  });

  it('names the order as both order_id and ref_id', async () => {
    const session = stubSession(CONFIRMED, STARTED_ORDER);

    await followOrder(session);

    expect(session.sent[0]?.message).toEqual({ order_id: 'order-1', ref_id: 'order-1' });
  });

  it.each([
    ['searching', 'no_driver', []],
    ['assigned', 'cancelled', [ACK]],
  ] as const)(
    'reads a cancelled order with no driver, for a ride that is %s, as %s',
    async (rideStatus, expectedStatus, trackResults) => {
      const ride = { rideStatus, needsStatus: true };
      const session = createLiveSession(ride, ...trackResults, orderCallback('RIDE_CANCELLED'));

      expect((await followOrder(session))?.status).toBe(expectedStatus);
    },
  );

  it.each([
    ['ACTIVE', { fareMin: 400, fareMax: 400 }],
    ['SOFT_CANCEL', undefined],
  ])('reads the fare of an order that is %s as %j', async (status, expectedFare) => {
    const state = { ...CONFIRMED, quotedFare: { fareMin: 180, fareMax: 220 } };
    const order = orderCallback('RIDE_ASSIGNED', DRIVER, { status, quote: quoteOf('400') });

    expect((await followOrder(stubSession(state, order)))?.fare).toEqual(expectedFare);
  });
});

describe('tracking', () => {
  it.each([
    ['is refused', [createSellerError('30000')]],
    ['times out', []],
  ])('still sends track when status %s', async (_name, statusResults) => {
    const session = createLiveSession({ needsStatus: true }, ACK, ...statusResults);

    await expect(followOrder(session)).rejects.toThrow();
    expect(getSentActions(session)).toEqual(['track', 'status']);
  });

  it('stops sending track to a seller that gives no position', async () => {
    const session = createLiveSession({ tracking: 'page' }, ACK, ACK, ACK);

    await followRepeatedly(session, 10);

    expect(getSentActions(session)).toEqual(['track', 'track', 'track']);
  });

  it('tries again when the status changes', async () => {
    const session = createLiveSession(
      { tracking: 'page', rideStatus: 'arriving' },
      ACK,
      ACK,
      ACK,
      ACK,
    );
    await followRepeatedly(session, 10);

    session.ride.rideStatus = 'on_trip';
    await followOrder(session);

    expect(session.sent).toHaveLength(4);
  });

  it.each([
    ['refuses', createSellerError('90202')],
    ['never answers', ACK],
  ])('reports no tracking when the seller %s three requests', async (_name, result) => {
    const session = createLiveSession({ tracking: undefined }, result, result, result);

    expect(await followRepeatedly(session, 4)).toEqual([{}, {}, {}, { tracking: 'none' }]);
  });
});

describe('after an unanswered confirm', () => {
  const WITH_INIT_ID = { confirmSent: true, ids: { ...DRAFT.ids, orderId: 'order-1' } };

  it('finds the order by its transaction, and neither cancels nor stores anything', async () => {
    const session = stubSession({ confirmSent: true }, orderCallback('RIDE_CONFIRMED'));
    const saveState = vi.spyOn(session, 'saveState');

    expect(await followOrder(session)).toEqual({ status: 'searching', partnerRideId: 'order-1' });
    expect(session.sent).toEqual([{ action: 'status', message: { ref_id: 'txn' } }]);
    expect(saveState).not.toHaveBeenCalled();
  });

  it('finds the order by the id from on_init', async () => {
    const session = stubSession(WITH_INIT_ID, STARTED_ORDER, NO_SUCH_ORDER);

    expect(await followOrder(session)).toMatchObject({ status: 'on_trip' });
  });

  it('reports no booking when both lookups say so', async () => {
    expect(await followOrder(stubSession(WITH_INIT_ID, NO_SUCH_ORDER, NO_SUCH_ORDER))).toBeNull();
  });

  it('fails when one lookup gets no answer', async () => {
    await expect(followOrder(stubSession(WITH_INIT_ID, NO_SUCH_ORDER))).rejects.toThrow(
      'No answer',
    );
  });
});
