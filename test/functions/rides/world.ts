import { deleteRiders } from './privateProject';
import { toIso, type CallableName, type Replies, type RideUpdate } from '@kitna/core';
import { randomUUID } from 'node:crypto';
import { beforeAll } from 'vitest';
import { createFunctions } from '../../../functions/src/createFunctions';
import {
  db,
  getPositionCollection,
  getRideCollection,
  userDoc,
} from '../../../functions/src/platform/firestore';
import { findUnsettledReason } from '../../../functions/src/rides/unsettledRide';
import { callDirectly } from '../support/callDirectly';
import { COMMUTE, aCity, aPartner, anOffer } from '../support/samples';
import { createManualTime } from './manualTime';
import { scriptedPartner } from './scriptedPartner';

/** 09:00 IST. */
export const MORNING = Date.parse('2027-03-10T03:30:00Z');

export const quoteAt = (fare: number, partnerId = 'neem') => ({
  ...anOffer({ fareMin: fare, fareMax: fare }),
  partnerId,
});

beforeAll(async () => {
  const rideTypes = ['cab', 'auto', 'rental', 'outstation', 'bus'] as const;
  const enabledPartnerIds = ['neem', 'koel'];
  await db().doc('cities/bengaluru').set(aCity({ enabledPartnerIds }));
  for (const id of enabledPartnerIds) {
    const fields = { adapter: 'scripted', rideTypes: [...rideTypes], needsLink: id === 'koel' };
    await db().doc(`partners/${id}`).set(aPartner(id, fields));
  }
});

/** The real functions on the real Firestore emulator, with one rider and a scripted partner. */
export const startWorld = async () => {
  const partner = scriptedPartner();
  const time = createManualTime(MORNING, task => callDirectly(functions.followRide, task));
  const functions = createFunctions({ adapters: { scripted: partner.adapter }, scheduler: time });
  await deleteRiders();

  const addRider = async (riderId: string = randomUUID()) => {
    await userDoc(riderId).set({ authId: riderId, name: 'Asha Rao', createdAt: toIso(MORNING) });
    const call = <Name extends CallableName>(name: Name, data: object) =>
      callDirectly<Replies[Name]>(functions[name], data, { riderId });
    const request = (fields: object = {}) =>
      call('bookRide', {
        trip: COMMUTE,
        quote: quoteAt(200),
        paymentMethod: 'Cash',
        phone: '+91 98765 43210',
        bookingKey: randomUUID(),
        ...fields,
      });
    /** Stops at `searching`, before the task has run. */
    const book = async (fields?: object) => {
      const reply = await request(fields);
      if (reply.outcome !== 'booked') throw new Error('The price changed');
      return reply.rideId;
    };
    const push = (rideId: string, update: object, partnerId = 'neem') =>
      partner.push({ riderId, rideId, partnerId }, update);
    /** A confirmed ride that the partner has moved on to `update`. */
    const bookUntil = async (update: RideUpdate, fields?: object) => {
      const rideId = await book(fields);
      partner.held.set(rideId, update);
      await time.pass();
      return rideId;
    };
    const ride = async (rideId: string) =>
      (await getRideCollection(riderId).doc(rideId).get()).data();
    const rides = async () => (await getRideCollection(riderId).get()).docs.map(doc => doc.data());
    const position = async (id: string) =>
      (await getPositionCollection(riderId).doc(id).get()).data();
    const unsettled = () => db().runTransaction(reader => findUnsettledReason(riderId, reader));
    return { riderId, call, request, book, bookUntil, push, ride, rides, position, unsettled };
  };

  /** The partner says this from now on, and the next live look hears it. */
  const says = (rideId: string, update: object) => {
    partner.held.set(rideId, update);
    return time.pass(5000);
  };
  const sweep = () => callDirectly(functions.sweepRides, {});
  return { ...partner, ...time, ...(await addRider()), addRider, functions, says, sweep };
};

export type World = Awaited<ReturnType<typeof startWorld>>;
