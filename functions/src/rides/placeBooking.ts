import { isUnfinished, reportedFareSchema, riseNeedsConsent, type Ending } from '@kitna/core';
import { randomUUID } from 'node:crypto';
import type { Backend } from '../backend';
import {
  PartnerRefusal,
  TokenRefusal,
  type BookingResult,
  type Order,
  type RideCall,
} from '../partners/adapter';
import { ridesOf } from '../platform/firestore';
import { BOOKING_TIMEOUT_MS, withBooking, type Booking, type RideChange } from './booking';
import { callPartner, type Reply } from './callPartner';
import { ending, applyBookingReply, priceChanged, timePassing } from './rideChanges';
import { changeRide, type StoredRide } from './rideStore';
import type { RideTask } from './scheduler';
import { endingTurn } from './turns';

class RideEnded extends Error {}

const acquireLease =
  (id: string): RideChange =>
  (record, now) => {
    // A pushed update can confirm the booking between the task's read and this write.
    if (record.booking.stage !== 'due') return record;
    if (!isUnfinished(timePassing(record, now).ride)) return record;
    const attempts = record.booking.attempts + 1;
    return withBooking(record, { stage: 'sending', attempts, lease: { id, takenAt: now } });
  };

const releasingLease =
  (id: string, outcome: RideChange): RideChange =>
  (record, now) => {
    const held = record.booking.stage === 'sending' && record.booking.lease?.id === id;
    const released = withBooking(record, { stage: 'unknown', nextCheckAt: undefined });
    return outcome(held ? released : record, now);
  };

const declined =
  (how: Ending): RideChange =>
  (record, now) => {
    const stage = record.booking.stage === 'confirmed' ? 'confirmed' : 'declined';
    return ending(how)(withBooking(record, { stage }), now);
  };

const leftUnknown: RideChange = record => record;

const outcomeOf = (reply: Reply<BookingResult | undefined>): RideChange => {
  if (!reply.ok) {
    if (!(reply.error instanceof PartnerRefusal)) return leftUnknown;
    const endReason = reply.error instanceof TokenRefusal ? 'link_expired' : 'partner_refused';
    return declined({ status: 'failed', endReason });
  }
  switch (reply.answer?.outcome) {
    case 'booked':
      return applyBookingReply(reply.answer.update, reply.askedAt);
    case 'no_driver':
      return declined({ status: 'no_driver' });
    case 'price_changed': {
      const fare = reportedFareSchema.parse(reply.answer.fare);
      return declined(
        fare ? priceChanged(fare) : { status: 'failed', endReason: 'partner_refused' },
      );
    }
    default:
      return leftUnknown;
  }
};

const orderOf = ({ order, acceptedFare }: Booking): Order => ({
  ...order,
  acceptsFare: named => {
    const fare = reportedFareSchema.parse(named);
    return fare !== undefined && !riseNeedsConsent(acceptedFare, fare);
  },
});

/** An adapter records each step before sending it, which is the moment to stop for a cancel. */
const stoppingOnceEnded = (call: RideCall): RideCall => ({
  ...call,
  saveState: async fields => {
    await call.saveState(fields);
    const ride = (await ridesOf(call.riderId).doc(call.rideId).get()).data();
    if (!ride || !isUnfinished(ride)) throw new RideEnded();
  },
});

/** The attempt is stored before it is sent, so a crash leaves a doubt and never a second booking. */
export const placeBooking = async (
  stored: StoredRide,
  task: RideTask,
  { adapters, scheduler }: Backend,
): Promise<void> => {
  const leaseId = randomUUID();
  const leased = await changeRide(stored, endingTurn(task, acquireLease(leaseId)), scheduler);
  if (leased?.booking.lease?.id !== leaseId) return;

  const { driverDeadline } = leased.ride;
  const untilDeadline = driverDeadline ? Date.parse(driverDeadline) - Date.now() : Infinity;
  const timeoutMs = Math.min(BOOKING_TIMEOUT_MS, untilDeadline);
  const reply = await callPartner(leased, { adapters, timeoutMs }, (adapter, call) =>
    adapter.book(stoppingOnceEnded(call), orderOf(leased.booking)),
  );
  await changeRide(leased, releasingLease(leaseId, outcomeOf(reply)), scheduler);
};
