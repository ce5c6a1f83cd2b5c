import {
  awaitsNewDriver,
  getRecency,
  isCancellable,
  isUnfinished,
  withoutUndefined,
  type Recency,
  type RideUpdate,
} from '@kitna/core';
import { confirmBooking } from './bookingStage';
import { cancelEndedRide, getCancelledEnding, stopCancellation } from './cancellation';
import { failCancellation } from './cancelResults';
import { applyConfirmedFare, applyFare, getCharges } from './charges';
import { applyDriverProgress } from './driverProgress';
import {
  endRide,
  endRideKeepingSafety,
  getNoDriverEnding,
  keepSafety,
  type Ending,
} from './ending';
import { applyPosition } from './position';
import { updateBooking, updateRide, type RideState } from './state';

interface ReceivedUpdate {
  update: RideUpdate;
  /** When the partner was asked, or when its push arrived. */
  askedAt: number;
  isBookingReply?: boolean;
}

/** `no_driver` cannot end a trip, so it must not postpone the silence timeouts either. */
export const isUsableUpdate = ({ ride }: RideState, { status }: RideUpdate): boolean =>
  status !== 'no_driver' || ride.status !== 'on_trip';

/** Some partners report any cancellation before a driver is assigned as `no_driver`. */
const getReportedEnding = ({ ride, booking }: RideState, update: RideUpdate): Ending => {
  const statedCause = update.cancelledBy && (booking.sentCancelCause ?? 'rider');
  const cause = booking.cancellation?.cause ?? statedCause;
  if (cause && update.cancelledBy !== 'partner') return getCancelledEnding(ride, cause);
  return update.status === 'no_driver' || awaitsNewDriver(ride)
    ? getNoDriverEnding(ride)
    : { status: 'cancelled', cancelledBy: 'partner' };
};

/** Fails a cancellation that an update of a live booking proves not to have taken effect. */
const verifyCancellation = (state: RideState, { update, askedAt }: ReceivedUpdate): RideState => {
  const { ride, booking } = state;
  if (!isCancellable(ride)) {
    const isUndecided = booking.cancellation ?? ride.cancellation?.state === 'fee_due';
    return isUndecided ? failCancellation(state, 'trip_started') : state;
  }
  const { cancellation } = booking;
  const hasFailed =
    cancellation?.stage === 'unknown' && update.status && askedAt >= cancellation.dueAt;
  return hasFailed ? failCancellation(state, 'unanswered') : state;
};

const applyToUnfinishedRide = (
  state: RideState,
  received: ReceivedUpdate,
  recency: Recency,
  now: number,
): RideState => {
  const { update } = received;
  const { status } = update;
  if (status === 'no_driver' && recency === 'older') return state;
  switch (status) {
    case 'completed':
      return endRide(
        updateRide(state, { driver: state.ride.driver ?? update.driver }),
        { status },
        now,
      );
    case 'failed':
      return endRideKeepingSafety(state, { status }, now);
    case 'cancelled':
    case 'no_driver':
      return endRideKeepingSafety(state, getReportedEnding(state, update), now);
    default:
      return verifyCancellation(applyDriverProgress(state, update, recency, now), received);
  }
};

/** An ended ride stays ended, but a booking that outlives it must be cancelled. */
const applyToEndedRide = (
  state: RideState,
  { status, driver }: RideUpdate,
  isCurrent: boolean,
  now: number,
): RideState => {
  if (!status) return state;
  if (isCancellable({ status }))
    return isCurrent && !state.booking.cancellation ? cancelEndedRide(state, 0, now) : state;

  const hasBoardedAnyway = status === 'on_trip' && state.ride.cancellation;
  return hasBoardedAnyway
    ? keepSafety(updateRide(stopCancellation(state), { driver: driver ?? state.ride.driver }), now)
    : stopCancellation(state);
};

/** Stores the fields that no transition depends on. An older update only fills missing ones. */
const applyDetails = (state: RideState, update: RideUpdate, recency: Recency): RideState => {
  const { ride } = state;
  const { partnerRideId, isPaid, invoiceUrl, route, endOtp, trackingUrl } = update;
  const tracking = ride.tracking === 'position' ? undefined : update.tracking;
  const liveDetails = isUnfinished(ride)
    ? { route, endOtp, tracking, trackingUrl }
    : { route: ride.route ?? route };
  const details = {
    ...withoutUndefined({ partnerRideId, isPaid, invoiceUrl, ...liveDetails }),
    ...getCharges(ride, update),
  };
  return updateRide(
    state,
    recency === 'older' ? { ...details, ...withoutUndefined(ride) } : details,
  );
};

const getUpdateRecency = (
  { booking }: RideState,
  { update, askedAt, isBookingReply }: ReceivedUpdate,
): Recency => {
  // Whatever its timestamp, this reply must not be read as a driver dropping out.
  if (isBookingReply && update.status === 'searching') return 'older';
  return getRecency({ heardAt: askedAt, reportedAt: update.reportedAt }, booking);
};

/** Returns false if the update may have been overtaken by the one that ended the ride. */
const postdatesEnding = (
  { ride, booking }: RideState,
  { askedAt, isBookingReply }: ReceivedUpdate,
  recency: Recency,
): boolean => {
  if (booking.stage !== 'confirmed') return true;
  return (
    recency !== 'older' && !isBookingReply && askedAt >= Date.parse(ride.endedAt ?? ride.updatedAt)
  );
};

/** Applies what a partner says of a ride. Any usable update confirms the booking. */
export const applyPartnerUpdate = (
  state: RideState,
  received: ReceivedUpdate,
  now: number,
): RideState => {
  const { ride, booking } = state;
  const { update, isBookingReply } = received;
  if (!isUsableUpdate(state, update)) return state;

  const isFirstUpdate = booking.stage !== 'confirmed';
  const recency = getUpdateRecency(state, received);
  const confirmedState = confirmBooking(state, now);
  let nextState = isUnfinished(ride)
    ? applyToUnfinishedRide(confirmedState, received, recency, now)
    : applyToEndedRide(confirmedState, update, postdatesEnding(state, received, recency), now);
  nextState = updateRide(applyDetails(nextState, update, recency), { silentSince: undefined });
  nextState = updateBooking(nextState, {
    heardAt: now,
    statusHeardAt: update.status ? now : booking.statusHeardAt,
  });

  // The binding fare is named once, in a reply that a push may have overtaken.
  if (isFirstUpdate || isBookingReply) nextState = applyConfirmedFare(nextState, update.fare, now);
  else if (recency !== 'older') nextState = applyFare(nextState, update.fare);

  if (recency === 'older') return nextState;
  return updateBooking(applyPosition(nextState, update.position, now), {
    reportedAt: update.reportedAt ?? booking.reportedAt,
  });
};
