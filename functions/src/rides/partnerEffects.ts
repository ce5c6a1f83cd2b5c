import {
  isCancelling,
  isUnfinished,
  readRideUpdate,
  reportedFareSchema,
  reportedFeeSchema,
  riseNeedsConsent,
} from '@kitna/core';
import {
  PartnerRefusal,
  TokenRefusal,
  type Adapters,
  type BookingResult,
  type CancelResult,
  type Order,
  type RideCall,
} from '../partners/adapter';
import type { Reply } from '../partners/partnerCall';
import { getRideCollection } from '../platform/firestore';
import { callPartner } from './callPartner';
import type { Ending } from './machine/ending';
import type { CancelAttempt, PartnerEffect, RideEvent, Task } from './machine/events';
import type { Booking, RideState } from './machine/state';

class BookingInterruptedError extends Error {}

const createOrder = ({ order, acceptedFare }: Booking): Order => ({
  ...order,
  acceptsFare: statedFare => {
    const fare = reportedFareSchema.parse(statedFare);
    return fare !== undefined && !riseNeedsConsent(acceptedFare, fare);
  },
});

/** An adapter records each step before sending it, which is the moment to stop an unwanted booking. */
const createInterruptibleCall = (call: RideCall): RideCall => ({
  ...call,
  saveState: async fields => {
    await call.saveState(fields);
    const ride = (await getRideCollection(call.riderId).doc(call.rideId).get()).data();
    if (!ride || !isUnfinished(ride) || isCancelling(ride))
      throw new BookingInterruptedError(`Ride ${call.rideId} has ended or is being cancelled`);
  },
});

/** Returns how the ride ends if `reply` is a definite refusal. */
const getDeclinedEnding = (reply: Reply<BookingResult | undefined>): Ending | undefined => {
  const refusedEnding: Ending = { status: 'failed', endReason: 'partner_refused' };
  if (!reply.ok) {
    if (reply.error instanceof TokenRefusal) return { status: 'failed', endReason: 'link_expired' };
    return reply.error instanceof PartnerRefusal ? refusedEnding : undefined;
  }
  if (reply.answer?.outcome === 'no_driver') return { status: 'no_driver' };
  if (reply.answer?.outcome !== 'price_changed') return undefined;
  const offeredFare = reportedFareSchema.parse(reply.answer.fare);
  return offeredFare
    ? { status: 'failed', endReason: 'price_changed', offeredFare }
    : refusedEnding;
};

const parseBookingReply = (reply: Reply<BookingResult | undefined>, leaseId: string): RideEvent => {
  if (reply.ok && reply.answer?.outcome === 'booked') {
    const update = readRideUpdate(reply.answer.update, Date.now());
    if (update) return { type: 'booking_confirmed', update, askedAt: reply.askedAt };
  }
  const ending = getDeclinedEnding(reply);
  return ending
    ? { type: 'booking_declined', leaseId, ending }
    : { type: 'booking_unanswered', leaseId };
};

const parsePollReply = (reply: Reply<unknown>, task: Task | undefined): RideEvent => {
  if (reply.ok && reply.answer === null) return { type: 'poll_found_no_booking', task };
  const update = reply.ok && readRideUpdate(reply.answer, Date.now());
  return update
    ? { type: 'poll_answered', task, update, askedAt: reply.askedAt }
    : { type: 'poll_failed', task };
};

const parseCancelReply = (
  reply: Reply<CancelResult | undefined>,
  attempt: CancelAttempt,
): RideEvent => {
  const unansweredEvent: RideEvent = { type: 'cancel_unanswered', attempt };
  if (!reply.ok) {
    if (!(reply.error instanceof PartnerRefusal)) return unansweredEvent;
    const reason = reply.error instanceof TokenRefusal ? 'link_expired' : 'refused';
    return { type: 'cancel_refused', attempt, reason };
  }
  switch (reply.answer?.outcome) {
    case 'cancelled':
      return { type: 'cancel_confirmed', attempt, fee: reportedFeeSchema.parse(reply.answer.fee) };
    case 'not_booked':
      return { type: 'cancel_prevented_booking', attempt };
    case 'fee_above_limit': {
      const fee = reportedFeeSchema.parse(reply.answer.fee);
      return fee ? { type: 'cancel_fee_exceeded', attempt, fee } : unansweredEvent;
    }
    default:
      return unansweredEvent;
  }
};

/** Calls the partner, validates its reply, and returns the event that the reply stands for. */
export const runPartnerEffect = async (
  state: RideState,
  effect: PartnerEffect,
  adapters: Adapters,
): Promise<RideEvent> => {
  switch (effect.type) {
    case 'book': {
      const { timeoutMs, leaseId } = effect;
      const reply = await callPartner(state, { adapters, timeoutMs }, (adapter, call) =>
        adapter.book(createInterruptibleCall(call), createOrder(state.booking)),
      );
      return parseBookingReply(reply, leaseId);
    }
    case 'poll': {
      const { needsStatus, statusHeardAt, task } = effect;
      const reply = await callPartner(state, { adapters }, (adapter, call) =>
        adapter.follow({ ...call, needsStatus, statusHeardAt }),
      );
      return parsePollReply(reply, task);
    }
    case 'cancel': {
      const reply = await callPartner(state, { adapters }, (adapter, call) =>
        adapter.cancel(call, effect.request),
      );
      return parseCancelReply(reply, effect.attempt);
    }
  }
};
