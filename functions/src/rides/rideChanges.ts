import {
  MINUTE_MS,
  SILENCE_LIMIT_MS,
  awaitsNewDriver,
  headingBetween,
  isCancellable,
  isSameDriver,
  isUnfinished,
  metresBetween,
  readRideUpdate,
  recencyOf,
  rideAfter,
  riseNeedsConsent,
  toIso,
  type Ending,
  type Fare,
  type Ride,
  type RideEvent,
  type RidePosition,
  type RideUpdate,
} from '@kitna/core';
import type { CancelCause } from '../partners/adapter';
import { partnerMayHold, withBooking, type RideChange, type RideRecord } from './booking';

/** How long after the rider's unanswered request a cancellation still counts as theirs. */
const RIDER_CANCEL_MS = 2 * MINUTE_MS;

const causeOf = ({ status, cancelledBy, endReason }: Ride): CancelCause => {
  if (cancelledBy === 'rider') return 'rider';
  return status === 'no_driver' || endReason === 'driver_dropped' ? 'no_driver' : 'abandoned';
};

/** Not once the trip has started: the rider may still be in the car. */
const cancelledAtPartner = (record: RideRecord): RideRecord => {
  const { ride, booking } = record;
  const unridden = !isUnfinished(ride) && ride.status !== 'completed' && !ride.startedAt;
  if (!unridden || !partnerMayHold(booking) || booking.cancellation) return record;
  return withBooking(record, { cancellation: { cause: causeOf(ride), tries: 0 } });
};

/** An ending that does not come from the partner has to be passed on to it. */
const afterOwnEvent = (record: RideRecord, event: RideEvent, now: number): RideRecord =>
  isUnfinished(record.ride)
    ? cancelledAtPartner({ ride: rideAfter(record.ride, event, now), booking: record.booking })
    : record;

export const ending =
  (how: Ending): RideChange =>
  (record, now) =>
    afterOwnEvent(record, { kind: 'end', ending: how }, now);

export const priceChanged = (offeredFare: Fare): Ending => ({
  status: 'failed',
  endReason: 'price_changed',
  offeredFare,
});

export const timePassing: RideChange = (record, now) => {
  const { stage, heardAt } = record.booking;
  // Otherwise a ride that no partner ever confirmed would show as scheduled until its day.
  if (stage !== 'confirmed' && record.ride.trip.scheduledAt && now - heardAt >= SILENCE_LIMIT_MS)
    return ending({ status: 'failed', endReason: 'partner_silent' })(record, now);
  return afterOwnEvent(record, { kind: 'time', heardAt }, now);
};

const getNextPosition = (
  ride: Ride,
  lastPosition: RidePosition | undefined,
  reportedPosition: RideUpdate['position'],
  now: number,
): RidePosition | undefined => {
  if (awaitsNewDriver(ride)) return undefined;
  if (!reportedPosition || !isUnfinished(ride) || ride.status === 'searching') return lastPosition;
  if (lastPosition && metresBetween(lastPosition, reportedPosition) === 0) return lastPosition;
  const derivedHeading = lastPosition ? headingBetween(lastPosition, reportedPosition) : 0;
  const { lat, lng, heading = derivedHeading } = reportedPosition;
  return { rideId: ride.id, lat, lng, heading, at: toIso(now) };
};

const applyUpdate = (
  { ride: before, booking }: RideRecord,
  { update, askedAt }: { update: RideUpdate; askedAt: number },
  now: number,
): RideRecord => {
  const recency = recencyOf({ heardAt: askedAt, reportedAt: update.reportedAt }, booking);
  const riderIsCancelling = now - (booking.riderCancelledAt ?? 0) < RIDER_CANCEL_MS;
  const ride = rideAfter(before, { kind: 'news', update, recency, riderIsCancelling }, now);
  const heard = withBooking({ ride, booking }, { stage: 'confirmed', heardAt: now });
  if (recency === 'older') return heard;

  const isNewDriver = before.driver && ride.driver && !isSameDriver(before.driver, ride.driver);
  const lastPosition = isNewDriver ? undefined : booking.position;
  const record = withBooking(heard, {
    reportedAt: update.reportedAt ?? booking.reportedAt,
    position: getNextPosition(ride, lastPosition, update.position, now),
  });
  const { status } = update;
  if (!status) return record;
  if (isCancellable({ status })) return cancelledAtPartner(record);
  return withBooking(record, { cancellation: undefined });
};

/** Never stores a fare that needs consent. With `canEndRide`, such a fare ends an unstarted ride. */
const applyPricedUpdate = (
  record: RideRecord,
  { update, askedAt, canEndRide }: { update: RideUpdate; askedAt: number; canEndRide: boolean },
  now: number,
): RideRecord => {
  const { fare, ...updateWithoutFare } = update;
  if (!fare || !riseNeedsConsent(record.booking.acceptedFare, fare))
    return applyUpdate(record, { update, askedAt }, now);

  const hasStarted = [record.ride.status, update.status].some(
    status => status === 'on_trip' || status === 'completed',
  );
  const nextRecord = canEndRide && !hasStarted ? ending(priceChanged(fare))(record, now) : record;
  return applyUpdate(nextRecord, { update: updateWithoutFare, askedAt }, now);
};

/** Validates and applies what an adapter returned or pushed. A valid update confirms the booking. */
export const applyPartnerUpdate =
  (rawUpdate: unknown, askedAt: number): RideChange =>
  (record, now) => {
    const update = readRideUpdate(rawUpdate, now);
    if (!update) return record;
    // This cannot end the trip, so it must not refresh `heardAt` and postpone the silence timeouts.
    if (update.status === 'no_driver' && record.ride.status === 'on_trip') return record;

    const canEndRide = record.booking.stage !== 'confirmed';
    return applyPricedUpdate(record, { update, askedAt, canEndRide }, now);
  };

/** Like `applyPartnerUpdate`, for the reply to `book`, which can arrive after a pushed update. */
export const applyBookingReply =
  (rawUpdate: unknown, askedAt: number): RideChange =>
  (record, now) => {
    const reply = readRideUpdate(rawUpdate, now);
    if (!reply) return record;

    // With a timestamp later than a pushed assignment's, `searching` would be read as a drop-out.
    const update = reply.status === 'searching' ? { ...reply, reportedAt: undefined } : reply;
    return applyPricedUpdate(record, { update, askedAt, canEndRide: true }, now);
  };
