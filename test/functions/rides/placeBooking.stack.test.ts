import { startWorld, type World } from './world';
import { MINUTE_MS, toIso } from '@kitna/core';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { PartnerRefusal } from '../../../functions/src/partners/adapter';
import { dispatchRideEvent } from '../../../functions/src/rides/dispatchRideEvent';
import { getBookingCollection, readRide } from '../../../functions/src/rides/rideStore';
import { anOffer } from '../support/samples';
import { waitForAssertion } from './manualTime';
import { RAVI, unanswered } from './scriptedPartner';

let world: World;
beforeEach(async () => {
  world = await startWorld();
});

const blockUntilTestEnds = (): Promise<never> =>
  new Promise((_, reject) => onTestFinished(() => reject(new Error('The test has finished.'))));

describe('a booking call with no answer', () => {
  it('is followed if it went through', async () => {
    world.adapter.book.mockImplementation(call => world.behaves.book(call).then(unanswered));
    const rideId = await world.book();
    await world.pass();
    await world.says(rideId, { status: 'assigned', ...RAVI });
    expect(await world.ride(rideId)).toMatchObject({ status: 'assigned', ...RAVI });
    expect(world.adapter.book).toHaveBeenCalledOnce();
  });

  it('is not sent again when a pushed update confirms it after the retry has read it', async () => {
    const rideId = await world.book();
    const [{ task }] = world.queued;
    await getBookingCollection(world.riderId).doc(rideId).update({ attempts: 1 });
    const staleRecord = await readRide(task);
    await world.push(rideId, { status: 'assigned', ...RAVI });

    await dispatchRideEvent(
      staleRecord,
      { type: 'task_started', task, leaseId: 'lease2' },
      {
        adapters: { scripted: world.adapter },
        scheduler: world,
      },
    );

    expect(world.adapter.book).not.toHaveBeenCalled();
  });

  it('is sent again only once the partner says that it holds nothing', async () => {
    world.adapter.book.mockImplementationOnce(unanswered);
    world.adapter.follow.mockImplementationOnce(unanswered);
    const rideId = await world.book();
    await world.pass(5000);
    expect(world.adapter.book).toHaveBeenCalledOnce();
    await world.pass(5000);
    expect(await world.ride(rideId)).toMatchObject({ status: 'searching', partnerRideId: 'P-0' });
  });

  it('is given up after three tries, and cancelled if it lands later all the same', async () => {
    world.adapter.book.mockImplementation(unanswered);
    const rideId = await world.book();
    await world.pass(MINUTE_MS);
    expect(world.adapter.book).toHaveBeenCalledTimes(3);
    expect((await world.ride(rideId))?.status).toBe('failed');
    expect(await world.unsettled()).toBe('cancellation_pending');

    world.held.set(rideId, { status: 'assigned', ...RAVI });
    await world.pass(6 * MINUTE_MS);
    expect(world.held.get(rideId)?.status).toBe('cancelled');
    expect(await world.unsettled()).toBeUndefined();
  });

  it('is cut off at the 180 s deadline even if the adapter ignores its signal', async () => {
    world.adapter.book
      .mockImplementationOnce(unanswered)
      .mockImplementation(call => world.behaves.book(call).then(blockUntilTestEnds));
    const rideId = await world.book();
    await world.pass();

    await world.jump(179_950);

    expect(world.adapter.book.mock.calls[1]?.[0].signal.aborted).toBe(true);
    await world.pass(5000);
    expect((await world.ride(rideId))?.status).toBe('no_driver');
    expect(world.held.get(rideId)?.status).toBe('cancelled');
  });

  it('is shown as unknown until the partner answers', async () => {
    world.adapter.book.mockImplementation(call => world.behaves.book(call).then(unanswered));
    const rideId = await world.book();
    await world.pass();
    expect(await world.ride(rideId)).toMatchObject({ isOutcomeUnknown: true });

    await world.pass(5000);

    const ride = await world.ride(rideId);
    expect([ride?.isOutcomeUnknown, ride?.confirmedAt]).toEqual([undefined, toIso(Date.now())]);
  });

  it('is found by the next poll if its task died after the partner took it', async () => {
    world.adapter.book.mockImplementation(call =>
      world.behaves.book(call).then(blockUntilTestEnds),
    );
    const rideId = await world.book();
    world.startDueTasks();
    await waitForAssertion(() => expect(world.held.has(rideId)).toBe(true));

    await world.says(rideId, { status: 'assigned', ...RAVI });

    expect((await world.ride(rideId))?.status).toBe('assigned');
    expect(world.adapter.book).toHaveBeenCalledOnce();
  });

  it('is sent again only after the lease of a task that died has expired', async () => {
    world.adapter.book.mockImplementationOnce(blockUntilTestEnds);
    await world.book();
    world.startDueTasks();
    await waitForAssertion(() => expect(world.adapter.book).toHaveBeenCalledOnce());

    await world.pass(100_000);
    expect(world.adapter.book).toHaveBeenCalledOnce();
    await world.pass(5000);
    expect(world.adapter.book).toHaveBeenCalledTimes(2);
  });

  it.each([null, 'ok', { outcome: 'booked' }])('is assumed when the reply is %j', async reply => {
    world.adapter.book.mockResolvedValue(reply as never);
    const rideId = await world.bookUntil({ status: 'assigned' });
    await world.pass(5000);
    expect((await world.ride(rideId))?.status).toBe('assigned');
  });
});

describe('a `searching` reply timestamped after the pushed assignment', () => {
  const pushAssignment = (rideId: string) =>
    world.push(rideId, { status: 'assigned', ...RAVI, reportedAt: toIso(Date.now() - 500) });
  const createReply = () =>
    ({
      outcome: 'booked',
      update: { status: 'searching', reportedAt: toIso(Date.now()) },
    }) as const;

  it('keeps the driver when the push arrives first', async () => {
    world.adapter.book.mockImplementation(async ({ rideId }) => {
      vi.setSystemTime(Date.now() + 1000);
      await pushAssignment(rideId);
      return createReply();
    });
    const rideId = await world.book();
    await world.pass();
    expect(await world.ride(rideId)).toMatchObject({ status: 'assigned', ...RAVI });
  });

  it('accepts the driver when the reply arrives first', async () => {
    world.adapter.book.mockResolvedValue(createReply());
    const rideId = await world.book();
    await world.pass();
    await pushAssignment(rideId);
    expect(await world.ride(rideId)).toMatchObject({ status: 'assigned', ...RAVI });
  });
});

describe('a definite no', () => {
  it('fails the ride and leaves nothing to do', async () => {
    world.adapter.book.mockRejectedValue(new PartnerRefusal());
    const rideId = await world.book();
    await world.pass(5 * MINUTE_MS);
    expect(await world.ride(rideId)).toMatchObject({ endReason: 'partner_refused' });
    expect(world.adapter.follow).not.toHaveBeenCalled();
    expect(await world.unsettled()).toBeUndefined();
    expect(world.queued).toEqual([]);
  });

  it('can be that there is no driver', async () => {
    world.adapter.book.mockResolvedValue({ outcome: 'no_driver' });
    const rideId = await world.book();
    await world.pass();
    expect((await world.ride(rideId))?.status).toBe('no_driver');
  });

  it('to a second attempt still cancels the unanswered first', async () => {
    world.adapter.book.mockImplementationOnce(unanswered).mockRejectedValue(new PartnerRefusal());
    await world.book();
    await world.pass(5000);
    expect(world.adapter.cancel).toHaveBeenCalledWith(expect.anything(), {
      cause: 'abandoned',
      maxFee: 0,
    });
  });
});

describe('the task queue', () => {
  it('may deliver every task three times: one booking, and one chain after a checkpoint', async () => {
    await world.book();
    for (const ms of [0, 5000, 5000]) {
      world.queued.splice(0, 0, ...world.queued.slice(0, 1), ...world.queued.slice(0, 1));
      await world.pass(ms);
    }
    await world.pass(MINUTE_MS);
    world.adapter.follow.mockClear();
    await world.pass(20_000);
    expect(world.adapter.book).toHaveBeenCalledOnce();
    expect(world.adapter.follow).toHaveBeenCalledTimes(4);
  });

  it('may dispatch tasks early while a booking call is in progress: one booking', async () => {
    world.adapter.book.mockImplementationOnce(blockUntilTestEnds);
    await world.book();
    world.startDueTasks();
    await waitForAssertion(() => expect(world.adapter.book).toHaveBeenCalledOnce());

    for (const queuedTask of world.queued) queuedTask.at = Date.now();
    await world.pass();
    expect(world.adapter.book).toHaveBeenCalledOnce();
  });

  it('may lose the first task: the sweep books the ride', async () => {
    const rideId = await world.book();
    world.queued.length = 0;
    await world.pass(30_000);
    expect(world.held.size).toBe(0);
    await world.sweep();
    await world.pass();
    expect(world.held.has(rideId)).toBe(true);
  });

  it('may be so late that the ride is no longer worth booking', async () => {
    const rideId = await world.book();
    await world.jump(90_000);
    expect(await world.ride(rideId)).toMatchObject({ status: 'failed', endReason: 'not_sent' });
    expect(world.adapter.book).not.toHaveBeenCalled();
  });
});

it("keeps an adapter's notes from the offer onwards, away from the rider", async () => {
  const ref = { item: 'a1', tags: [[1], [null]], spent: true };
  world.offers.splice(0, 1, { ...anOffer(), ref });
  world.adapter.book.mockImplementation(async call => {
    await call.saveState({ 'order.id': 'secret-7', spent: undefined });
    return world.behaves.book(call);
  });
  const rideId = await world.book();
  await world.pass(5000);
  expect(world.adapter.follow.mock.calls[0]?.[0].state).toStrictEqual({
    item: 'a1',
    tags: [[1], [null]],
    'order.id': 'secret-7',
  });
  expect(JSON.stringify(await world.ride(rideId))).not.toContain('secret-7');
});
