import { isCancellable, reportedFeeSchema, type CheckedRequestOf, type Replies } from '@kitna/core';
import type { HttpsFunction } from 'firebase-functions/https';
import type { Backend } from '../backend';
import { PartnerRefusal, TokenRefusal, secretsOf } from '../partners/adapter';
import { callable } from '../platform/callable';
import { refusal } from '../platform/refusal';
import { partnerMayHold, withBooking, type RideChange } from './booking';
import { callPartner } from './callPartner';
import { ending, applyPartnerUpdate } from './rideChanges';
import { changeRide, readRide, type StoredRide } from './rideStore';

type CancelRequest = CheckedRequestOf<'cancelRide'>;

const CANCELLED = { outcome: 'cancelled' } as const;

const cancellingIfUnconfirmed: RideChange = (record, now) => {
  if (record.booking.stage === 'confirmed') return record;
  const cancelFee = partnerMayHold(record.booking) ? undefined : 0;
  return ending({ status: 'cancelled', cancelledBy: 'rider', cancelFee })(record, now);
};

const notingRequest: RideChange = (record, now) => withBooking(record, { riderCancelledAt: now });
const droppingRequest: RideChange = record => withBooking(record, { riderCancelledAt: undefined });

const askFee = async (stored: StoredRide, backend: Backend): Promise<number | null> => {
  const reply = await callPartner(stored, backend, (adapter, call) =>
    adapter.cancellationFee(call),
  );
  if (reply.ok) return reportedFeeSchema.parse(reply.answer) ?? null;
  if (reply.error instanceof TokenRefusal) throw refusal('link_expired');
  // A partner that cannot name its fee may still be able to cancel.
  return null;
};

/** The ride ends only if the partner agrees; otherwise a driver is still on the way. */
const cancelWithPartner = async (
  stored: StoredRide,
  quotedFee: number | null,
  backend: Backend,
): Promise<StoredRide | undefined> => {
  // Stored first: a look or a push may bring news of the cancellation before its answer does.
  const noted = await changeRide(stored, notingRequest, backend.scheduler);
  if (!noted || !isCancellable(noted.ride)) return noted;

  const reply = await callPartner(noted, backend, (adapter, call) =>
    adapter.cancel(call, { cause: 'rider', maxFee: quotedFee ?? 0 }),
  );
  if (reply.ok && reply.answer?.outcome === 'fee_above_limit') throw refusal('partner_unavailable');
  if (reply.ok) {
    const cancelFee =
      reportedFeeSchema.parse(reply.answer?.outcome === 'not_booked' ? 0 : reply.answer?.fee) ??
      quotedFee;
    const news = applyPartnerUpdate({ status: 'cancelled', cancelFee }, Date.now());
    return changeRide(noted, news, backend.scheduler);
  }
  if (!(reply.error instanceof PartnerRefusal)) throw refusal('partner_unavailable');
  await changeRide(noted, droppingRequest, backend.scheduler);
  throw refusal(reply.error instanceof TokenRefusal ? 'link_expired' : 'ride_not_cancellable');
};

const verdictOn = (stored: StoredRide | undefined): Replies['cancelRide'] => {
  if (!stored) throw refusal('ride_not_found');
  if (stored.ride.status !== 'cancelled') throw refusal('ride_not_cancellable');
  return CANCELLED;
};

const cancel = async (
  stored: StoredRide | undefined,
  request: CancelRequest,
  backend: Backend,
): Promise<Replies['cancelRide']> => {
  if (!stored || !isCancellable(stored.ride)) return verdictOn(stored);
  if (stored.booking.stage !== 'confirmed') {
    if (request.feeOnly)
      return { outcome: 'fee_due', fee: partnerMayHold(stored.booking) ? null : 0 };
    // If the partner confirmed at this very moment, its fee applies after all.
    const changed = await changeRide(stored, cancellingIfUnconfirmed, backend.scheduler);
    return cancel(changed, request, backend);
  }

  const fee = await askFee(stored, backend);
  const accepted = fee === null ? request.acceptsUnknownFee : fee <= (request.acceptedFee ?? 0);
  if (request.feeOnly || !accepted) return { outcome: 'fee_due', fee };
  return verdictOn(await cancelWithPartner(stored, fee, backend));
};

export const cancelRide = (backend: Backend): HttpsFunction =>
  callable('cancelRide', { secrets: secretsOf(backend.adapters) }, async (request, { riderId }) =>
    cancel(await readRide({ riderId, rideId: request.rideId }), request, backend),
  );
