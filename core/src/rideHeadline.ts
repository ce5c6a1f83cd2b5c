import { isUnfinished, type EndReason, type Ride } from './ride';
import { getRidePhase, getStaleSince, type RidePhase } from './rideSelectors';
import { formatDuration } from './routeEstimate';

/** `rider` is shown in the app, and `viewer` on the shared trip page. */
const HEADLINES: Record<RidePhase, { rider: string; viewer?: string }> = {
  scheduled: { rider: 'Scheduled', viewer: 'Ride scheduled' },
  outcome_unknown: { rider: 'Checking your booking', viewer: 'Checking the booking' },
  searching: { rider: 'Finding your driver', viewer: 'Finding a driver' },
  replacing_driver: { rider: 'Finding another driver', viewer: 'Finding a new driver' },
  assigned: { rider: 'Driver assigned', viewer: 'Driver on the way' },
  arriving: { rider: 'Your driver is arriving', viewer: 'Driver arriving' },
  on_trip: { rider: 'On your way', viewer: 'On the trip' },
  cancelling: { rider: 'Cancelling…' },
  completed: { rider: 'Trip completed' },
  ended_early: { rider: 'The trip ended early' },
  tracking_stopped: { rider: 'Tracking has stopped' },
  cancelled: { rider: 'Ride cancelled' },
  no_driver: { rider: 'No driver found' },
  failed: { rider: 'This ride fell through', viewer: 'Ride did not go ahead' },
};

type EndCause = EndReason | 'ended_early' | 'no_driver' | 'failed' | 'rider' | 'partner';

interface EndingText {
  title: string;
  message: string;
}

const getEndCause = (ride: Ride): EndCause => {
  const { endReason, status, cancelledBy, startedAt } = ride;
  if (endReason) return endReason;
  if (startedAt) return 'ended_early';
  if (status === 'cancelled') return cancelledBy ?? 'partner';
  return status === 'no_driver' ? status : 'failed';
};

const getEndingTexts = (partner: string): Record<EndCause, [title: string, message: string]> => ({
  rider: [HEADLINES.cancelled.rider, `You cancelled your ride with ${partner}.`],
  partner: [`${partner} cancelled`, 'Sorry, your ride is off. Other partners may have a driver.'],
  ended_early: [HEADLINES.ended_early.rider, `${partner} ended this trip without completing it.`],
  no_driver: [HEADLINES.no_driver.rider, `${partner} has no driver free for this trip right now.`],
  driver_dropped: ['Your driver dropped out', `${partner} could not find you another one.`],
  failed: [HEADLINES.failed.rider, `${partner} could not carry out your booking.`],
  partner_refused: ['Not booked', `${partner} could not take this booking.`],
  price_changed: ['The fare has gone up', `${partner} asked for more, so nothing was booked.`],
  link_expired: ['Not booked', `Your link with ${partner} has expired.`],
  not_sent: ['Not booked', `Kitna could not send your booking to ${partner}. Please try again.`],
  partner_silent: [
    `No news from ${partner}`,
    'They stopped answering, so we have ended this ride in Kitna.',
  ],
  closed_by_rider: ['Ride closed', `You closed this ride because ${partner} had not ended it.`],
  closed_while_cancelling: [
    'Ride closed',
    `You closed this ride before ${partner} had confirmed your cancellation.`,
  ],
});

/** Returns the rider's explanation of a ride that ended without being completed. */
export const getEndingText = (ride: Ride): EndingText => {
  const [title, message] = getEndingTexts(ride.partnerName)[getEndCause(ride)];
  return { title, message };
};

/** A no-break space keeps each number on the same line as its unit. */
const formatEta = (etaMin: number): string => formatDuration(etaMin).replace(/(\d) /g, '$1\u00a0');

/** Returns `etaMin` if a driver is on the way or on the trip, and the ride is not stale. */
export const getCurrentEta = (ride: Ride, now: number): number | undefined => {
  const isMoving = ['assigned', 'arriving', 'on_trip'].includes(getRidePhase(ride, now));
  return isMoving && !getStaleSince(ride, now) ? ride.etaMin : undefined;
};

/** Returns the rider's headline. With `isDisconnected`, it omits the ETA, which may be outdated. */
export const getRideHeadline = (ride: Ride, now: number, isDisconnected = false): string => {
  if (!isUnfinished(ride) && ride.status !== 'completed') return getEndingText(ride).title;
  const etaMin = isDisconnected ? undefined : getCurrentEta(ride, now);
  if (!etaMin) return HEADLINES[getRidePhase(ride, now)].rider;
  const eta = formatEta(etaMin);
  return ride.status === 'on_trip' ? `${eta} to go` : `Arriving in ${eta}`;
};

/** Returns the headline of the shared trip page. */
export const getViewerHeadline = (ride: Ride, now: number): string => {
  const { rider, viewer = rider } = HEADLINES[getRidePhase(ride, now)];
  return viewer;
};

/** Returns why the map shows no vehicle, if the partner gives no positions for this ride. */
export const getTrackingNotice = (ride: Ride): string | undefined => {
  if (!isUnfinished(ride) || !ride.driver) return undefined;
  if (ride.tracking === 'page')
    return `${ride.partnerName} shows the vehicle’s position only on its own page.`;
  return ride.tracking === 'none'
    ? `${ride.partnerName} does not share the vehicle’s position.`
    : undefined;
};
