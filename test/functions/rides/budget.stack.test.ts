import { startStandInWorld } from './standInWorld';
import { DAY_MS, POLL_INTERVAL_MS } from '@kitna/core';
import { expect, it } from 'vitest';
import { playBookings } from '../../../dev/partners/bookings';
import { countFirestoreOperations } from '../../support/countFirestoreOperations';
import { waitForAssertion } from './manualTime';

/** Plays a ride from its quote to the last poll after its end, and returns what it cost. */
const measureRide = async (partnerId: string) => {
  const world = await startStandInWorld(partnerId, { driver: 'auto', rideMinutes: 20 });
  const operations = countFirestoreOperations();
  const getWrites = (collection: string) =>
    operations.writes.filter(({ update }) => update?.name.includes(`/${collection}/`));
  const isStatusWritten = (status: string) =>
    getWrites('rides').some(({ update }) => update.fields.status?.stringValue === status);

  await world.bookRide();
  const booking = world.getPartnerBooking();
  while (booking.status !== 'completed') {
    const [previousStatus, positionCount] = [booking.status, getWrites('ridePositions').length];
    playBookings();
    await world.pass(POLL_INTERVAL_MS);
    // An ONDC seller's callbacks arrive in real time, so the clock waits for them.
    if (booking.status !== previousStatus)
      await waitForAssertion(() => expect(isStatusWritten(booking.status)).toBe(true));
    else if (booking.status !== 'searching')
      await waitForAssertion(() =>
        expect(getWrites('ridePositions').length).toBeGreaterThan(positionCount),
      );
  }
  await world.pass(DAY_MS);

  return {
    // One is `bookRide`.
    functionCalls: 1 + world.enqueue.mock.calls.length + world.getCallbackCount(),
    reads: operations.readCount,
    writes: operations.writes.length,
    positions: getWrites('ridePositions').length,
  };
};

it.for([
  { kind: 'direct', partnerId: 'neem', operationLimit: 300, callLimit: 300 },
  { kind: 'ONDC', partnerId: 'gharial', operationLimit: 500, callLimit: 520 },
])(
  'keeps a 20-minute $kind ride within $operationLimit reads and writes',
  { timeout: 240_000 },
  async ({ partnerId, operationLimit, callLimit }, { annotate }) => {
    const cost = await measureRide(partnerId);

    await annotate(JSON.stringify(cost));
    expect(cost.positions).toBeGreaterThan(220);
    expect(cost.reads).toBeLessThanOrEqual(operationLimit);
    expect(cost.writes).toBeLessThanOrEqual(operationLimit);
    expect(cost.functionCalls).toBeLessThanOrEqual(callLimit);
  },
);
