import { MAX_CANCEL_TRIES, reportedFeeSchema, rideAfter } from '@kitna/core';
import * as logger from 'firebase-functions/logger';
import type { Backend } from '../backend';
import { PartnerRefusal, TokenRefusal, type CancelCause } from '../partners/adapter';
import { BOOKING_DOUBT_MS, type Booking, type RideChange, type RideRecord } from './booking';
import { callPartner, type Reply } from './callPartner';

const mayStillLand = ({ stage, lease }: Booking, now: number): boolean =>
  stage !== 'confirmed' && lease !== undefined && now < lease.takenAt + BOOKING_DOUBT_MS;

/** After a refusal the ride is still watched, and cancelled again if a driver is still coming. */
const isAnswered = (reply: Reply<unknown>): boolean =>
  reply.ok || (reply.error instanceof PartnerRefusal && !(reply.error instanceof TokenRefusal));

const stillPending = (booking: Booking, reply: Reply<unknown>): Booking['cancellation'] => {
  if (!booking.cancellation) return undefined;
  if (isAnswered(reply) && !mayStillLand(booking, reply.askedAt)) return undefined;
  const tries = booking.cancellation.tries + 1;
  return tries < MAX_CANCEL_TRIES ? { ...booking.cancellation, tries } : undefined;
};

/** One try at telling the partner of a ride that Kitna has already ended. */
export const sendCancellation = async (
  record: RideRecord,
  cause: CancelCause,
  backend: Backend,
): Promise<RideChange> => {
  const reply = await callPartner(record, backend, (adapter, call) =>
    adapter.cancel(call, { cause, maxFee: 0 }),
  );
  if (!reply.ok && !stillPending(record.booking, reply)) {
    const { id: rideId, partnerId, partnerRideId } = record.ride;
    logger.error('Gave up cancelling a booking', { rideId, partnerId, partnerRideId });
  }

  const cancelFee =
    reply.ok && reply.answer?.outcome !== 'not_booked'
      ? reportedFeeSchema.parse(reply.answer?.fee)
      : undefined;
  return ({ ride, booking }, now) => ({
    // As old news, since a repeated cancellation may cost nothing where the first had a fee.
    ride: rideAfter(ride, { kind: 'news', update: { cancelFee }, recency: 'older' }, now),
    booking: { ...booking, cancellation: stillPending(booking, reply) },
  });
};
