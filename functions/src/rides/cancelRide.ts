import {
  canRequestCancellation,
  reportedFeeSchema,
  type CancelFailure,
  type CheckedRequestOf,
  type RefusalReason,
  type Replies,
  type Ride,
} from '@kitna/core';
import type { HttpsFunction } from 'firebase-functions/https';
import type { Backend } from '../backend';
import { TokenRefusal, listSecrets } from '../partners/adapter';
import { callable } from '../platform/callable';
import { refusal } from '../platform/refusal';
import { callPartner } from './callPartner';
import { dispatchRideEvent } from './dispatchRideEvent';
import { mayPartnerHoldBooking, type RideState } from './machine/state';
import { readRide, type StoredRide } from './rideStore';

const REFUSAL_BY_FAILURE: Record<CancelFailure, RefusalReason> = {
  unanswered: 'partner_unavailable',
  refused: 'ride_not_cancellable',
  trip_started: 'ride_not_cancellable',
  link_expired: 'link_expired',
};

/** Resolves to null if the fee is unknown. */
const fetchFee = async (state: RideState, backend: Backend): Promise<number | null> => {
  const reply = await callPartner(state, backend, (adapter, call) => adapter.cancellationFee(call));
  if (reply.ok) return reportedFeeSchema.parse(reply.answer) ?? null;
  if (reply.error instanceof TokenRefusal) throw refusal('link_expired');
  // A partner that cannot name its fee may still be able to cancel.
  return null;
};

/** Returns the reply for `ride` as it is after the cancellation was requested. */
const createReply = (ride: Ride | undefined): Replies['cancelRide'] => {
  if (!ride) throw refusal('ride_not_found');
  const { cancellation } = ride;
  if (cancellation?.state === 'pending') return { outcome: 'cancelling' };
  if (cancellation?.state === 'fee_due') return { outcome: 'fee_due', fee: cancellation.fee };
  if (cancellation) throw refusal(REFUSAL_BY_FAILURE[cancellation.reason]);
  if (!ride.endedAt || ride.status === 'completed') throw refusal('ride_not_cancellable');
  return { outcome: 'cancelled' };
};

const requestCancellation = async (
  stored: StoredRide,
  { acceptedFee = 0, acceptsUnknownFee, feeOnly }: CheckedRequestOf<'cancelRide'>,
  backend: Backend,
): Promise<Replies['cancelRide']> => {
  const { booking } = stored.state;
  let quotedFee: number | undefined;
  if (booking.stage === 'confirmed') {
    const fee = await fetchFee(stored.state, backend);
    const isAccepted = fee === null ? acceptsUnknownFee : fee <= acceptedFee;
    if (feeOnly || !isAccepted) return { outcome: 'fee_due', fee };
    quotedFee = fee ?? undefined;
  } else if (feeOnly) {
    return { outcome: 'fee_due', fee: mayPartnerHoldBooking(booking) ? null : 0 };
  }

  const event = { type: 'cancel_requested', maxFee: acceptedFee, quotedFee } as const;
  const result = await dispatchRideEvent(stored, event, backend);
  return createReply(result?.state.ride);
};

export const cancelRide = (backend: Backend): HttpsFunction =>
  callable(
    'cancelRide',
    { secrets: listSecrets(backend.adapters) },
    async (request, { riderId }) => {
      const stored = await readRide({ riderId, rideId: request.rideId });
      if (!stored) throw refusal('ride_not_found');
      const { ride } = stored.state;
      if (canRequestCancellation(ride)) return requestCancellation(stored, request, backend);
      if (ride.status !== 'cancelled') throw refusal('ride_not_cancellable');
      return { outcome: 'cancelled' };
    },
  );
