import { deleteRiders } from './privateProject';
import {
  DAY_MS,
  HOUR_MS,
  POLL_INTERVAL_MS,
  SECOND_MS,
  toIso,
  type CallableName,
  type Replies,
  type Ride,
  type Trip,
} from '@kitna/core';
import express, { raw, type RequestHandler } from 'express';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { beforeAll, expect, onTestFinished, vi } from 'vitest';
import { standInAdapter } from '../../../dev/functions/standInAdapter';
import { standInOndcConfig } from '../../../dev/ondc/config';
import { advanceBooking, listBookings, type Booking } from '../../../dev/partners/bookings';
import { STAND_IN_ADAPTER } from '../../../dev/partners/roster';
import { setScenario, type Behaviour } from '../../../dev/partners/scenarios';
import { seedPartners } from '../../../dev/seed/seedCatalog';
import { createFunctions } from '../../../functions/src/createFunctions';
import type { PartnerAdapter } from '../../../functions/src/partners/adapter';
import { ondcAdapter } from '../../../functions/src/partners/ondc/ondcAdapter';
import * as cityFile from '../../../functions/src/places/cityFile';
import { db, getRideCollection, userDoc } from '../../../functions/src/platform/firestore';
import { renderTripView } from '../../../functions/src/sharing/tripView';
import { callDirectly } from '../support/callDirectly';
import { COMMUTE, aCity } from '../support/samples';
import { createManualTime, waitForAssertion } from './manualTime';

/** For `describe.each`. The ONDC seller is the strict one. */
export const PARTNERS = [
  ['a direct partner', 'neem'],
  ['an ONDC seller', 'gharial'],
] as const;

let functions: Record<string, unknown> = {};
let callbackCount = 0;
let startTime = Date.parse('2027-03-10T03:30:00Z');

const callbackApp = express()
  .use(
    raw({
      type: '*/*',
      verify: (request, _response, rawBody) => Object.assign(request, { rawBody }),
    }),
  )
  .use((...args) => {
    callbackCount += 1;
    return (functions.ondc as RequestHandler)(...args);
  });

beforeAll(async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  vi.stubEnv('KITNA_PARTNERS_URL', origin).stubEnv('KITNA_FUNCTIONS_URL', `${origin}/functions`);
  // That file is beside the adapter only in the bundle.
  vi.spyOn(cityFile, 'readStdAreaFile').mockReturnValue([]);
  // The stand-in sellers read both URLs as they load.
  const { handleRequest } = await import('../../../dev/partners/server');
  server.on('request', (request, response) =>
    (request.url?.startsWith('/functions/') ? callbackApp : handleRequest)(request, response),
  );

  const enabledPartnerIds: string[] = PARTNERS.map(([, partnerId]) => partnerId);
  await db()
    .doc('cities/bengaluru')
    .set(aCity({ enabledPartnerIds, stdCode: '080' }));
  for (const partner of seedPartners().filter(({ id }) => enabledPartnerIds.includes(id)))
    await db().doc(`partners/${partner.id}`).set(partner);
  return () => once(server.close(), 'close');
});

/** Lets `signal` abort a booking call whose reply the stand-in is withholding. */
const addBookingSignal = (adapter: PartnerAdapter, signal: AbortSignal): PartnerAdapter => ({
  ...adapter,
  book: (call, order) =>
    adapter.book({ ...call, signal: AbortSignal.any([call.signal, signal]) }, order),
});

/** The real functions, adapters and stand-ins in this process, on a clock that the test moves. */
export const startStandInWorld = async (partnerId: string, behaviour: Behaviour = {}) => {
  // Caches that outlive a test must not see the clock go back.
  startTime += 3 * DAY_MS;
  callbackCount = 0;
  const time = createManualTime(startTime, task => callDirectly(functions.followRide, task));
  const testEnd = new AbortController();
  onTestFinished(() => testEnd.abort());
  const adapters = {
    [STAND_IN_ADAPTER]: addBookingSignal(
      standInAdapter(process.env.KITNA_PARTNERS_URL),
      testEnd.signal,
    ),
    ondc: addBookingSignal(ondcAdapter(standInOndcConfig(process.env)), testEnd.signal),
  };
  functions = createFunctions({ adapters, scheduler: time });

  const riderId = randomUUID();
  await deleteRiders();
  await userDoc(riderId).set({ authId: riderId, name: 'Asha Rao', createdAt: toIso(startTime) });
  const setBehaviour = (fields: Behaviour) =>
    setScenario(riderId, { all: { driver: 'manual', delayMs: 0, ...fields } });
  setBehaviour(behaviour);

  let rideId = '';
  const call = <Name extends CallableName>(name: Name, data: object = {}) =>
    callDirectly<Replies[Name]>(functions[name], { rideId, ...data }, { riderId });
  const readRide = async () => (await getRideCollection(riderId).doc(rideId).get()).data() as Ride;
  const getPartnerBooking = () => listBookings(riderId).find(booking => booking.rideId === rideId);
  /** An ONDC seller's push arrives in its own time. */
  const waitForRide = (expected: object) =>
    waitForAssertion(async () => expect(await readRide()).toMatchObject(expected));

  /** Calls `bookRide` for the partner's first offer, and runs no task. */
  const requestRide = async (trip: Trip = COMMUTE, bookedPartnerId = partnerId) => {
    const { quotes } = await call('getQuotes', { ...trip, partnerId: bookedPartnerId });
    const order = { paymentMethod: 'Cash', phone: '9876543210', bookingKey: randomUUID() };
    const reply = await call('bookRide', { ...order, trip, quote: quotes[0] });
    rideId = reply.outcome === 'booked' ? reply.rideId : expect.unreachable('The price changed');
  };
  const bookRide = async (trip?: Trip) => {
    await requestRide(trip);
    await time.pass();
  };
  /** Resolves once the partner holds the booking. Its reply does not come during the test. */
  const bookWithoutReply = async () => {
    setBehaviour({ ...behaviour, bookDelayMs: HOUR_MS });
    await requestRide();
    time.startDueTasks();
    await waitForAssertion(() => expect(getPartnerBooking()).toBeDefined());
  };
  /** Changes the partner's booking at a later timestamp, and then runs one poll. */
  const moveBooking = async (move: (booking: Booking) => void) => {
    await time.pass(SECOND_MS);
    move(getPartnerBooking());
    await time.pass(POLL_INTERVAL_MS - SECOND_MS);
  };
  const advanceTo = async (status: Ride['status']) => {
    while (getPartnerBooking().status !== status) {
      await moveBooking(advanceBooking);
      await waitForRide({ status: getPartnerBooking().status });
    }
  };
  const renderSharedPage = async () =>
    String(renderTripView({ ride: await readRide(), riderName: 'Asha Rao' }, Date.now()).body);
  const sweep = () => callDirectly(functions.sweepRides, {});

  return {
    ...time,
    getCallbackCount: () => callbackCount,
    call,
    setBehaviour,
    requestRide,
    bookRide,
    bookWithoutReply,
    readRide,
    waitForRide,
    getPartnerBooking,
    moveBooking,
    advanceTo,
    renderSharedPage,
    sweep,
  };
};
