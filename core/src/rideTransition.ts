import { withoutUndefined } from './json';
import {
  isCancellable,
  isScheduled,
  isUnfinished,
  type Ride,
  type UNRIDDEN_STATUSES,
} from './ride';
import { SILENCE_NOTICE_MS, silenceDeadlineOf } from './rideDeadlines';
import { applyProgress, type News } from './rideNews';
import { awaitsNewDriver } from './rideSelectors';
import type { RideUpdate } from './rideUpdate';
import { toIso } from './time';

export interface Ending extends Pick<
  Ride,
  'cancelledBy' | 'cancelFee' | 'endReason' | 'offeredFare'
> {
  status: (typeof UNRIDDEN_STATUSES)[number];
}

interface NewsEvent extends News {
  kind: 'news';
  /** The rider has just asked the partner to cancel, so a cancellation is theirs. */
  riderIsCancelling?: boolean;
}

export type RideEvent =
  | NewsEvent
  /** Kitna or the rider ends the ride. Only a partner's news completes one. */
  | { kind: 'end'; ending: Ending }
  | { kind: 'time'; heardAt: number };

const ended = (ride: Ride, ending: Ending | { status: 'completed' }, now: number): Ride => ({
  ...ride,
  ...ending,
  endedAt: toIso(now),
  driverDeadline: undefined,
  silentSince: undefined,
  otp: undefined,
  etaMin: undefined,
});

const noDriverFor = (ride: Ride): Ending =>
  ride.status === 'searching'
    ? { status: 'no_driver' }
    : { status: 'cancelled', cancelledBy: 'partner', endReason: 'driver_dropped' };

const applyStatus = (ride: Ride, news: NewsEvent, now: number): Ride => {
  const { status, driver } = news.update;
  switch (status) {
    case 'completed':
      return ended({ ...ride, driver: ride.driver ?? driver }, { status }, now);
    case 'failed':
      return ended(ride, { status }, now);
    case 'cancelled':
      if (news.riderIsCancelling) return ended(ride, { status, cancelledBy: 'rider' }, now);
      if (awaitsNewDriver(ride)) return ended(ride, noDriverFor(ride), now);
      return ended(ride, { status, cancelledBy: 'partner' }, now);
    case 'no_driver':
      if (ride.status === 'on_trip' || news.recency === 'older') return ride;
      // Some partners report any cancellation before a driver is assigned as `no_driver`.
      if (news.riderIsCancelling)
        return ended(ride, { status: 'cancelled', cancelledBy: 'rider' }, now);
      return ended(ride, noDriverFor(ride), now);
    default:
      return applyProgress(ride, news, now);
  }
};

/** What a ride has cost counts only once it has ended, so that no estimate passes for it. */
const chargesIn = (update: RideUpdate, ride: Ride): Pick<Ride, 'fareFinal' | 'cancelFee'> => {
  if (isUnfinished(ride)) return {};
  const status = update.status ?? ride.status;
  if (status === 'completed') return { fareFinal: update.fareFinal };
  return isUnfinished({ status }) || ride.status === 'completed'
    ? {}
    : { cancelFee: update.cancelFee };
};

const afterNews = (before: Ride, news: NewsEvent, now: number): Ride => {
  const { update, recency } = news;
  // The binding fare is named once, in a reply that a push may have overtaken.
  const priced = isCancellable(before) ? { ...before, ...update.fare } : before;
  const ride = isUnfinished(before) ? applyStatus(priced, news, now) : before;
  const facts = withoutUndefined({
    partnerRideId: update.partnerRideId,
    ...(isUnfinished(before) && { route: update.route }),
    ...chargesIn(update, ride),
  });
  return recency === 'older' ? { ...facts, ...ride } : { ...ride, ...facts };
};

const afterTime = (ride: Ride, heardAt: number, now: number): Ride => {
  if (ride.driverDeadline && now >= Date.parse(ride.driverDeadline))
    return ended(ride, noDriverFor(ride), now);
  if (now >= silenceDeadlineOf(ride, heardAt))
    return ended(ride, { status: 'failed', endReason: 'partner_silent' }, now);
  const silent = now - heardAt >= SILENCE_NOTICE_MS && !isScheduled(ride, now);
  return { ...ride, silentSince: silent ? toIso(heardAt) : undefined };
};

/** The one way in which a ride changes. Statuses may be skipped but never undone. */
export const rideAfter = (ride: Ride, event: RideEvent, now: number): Ride => {
  if (event.kind === 'news') return withoutUndefined(afterNews(ride, event, now));
  if (!isUnfinished(ride)) return ride;
  return withoutUndefined(
    event.kind === 'end' ? ended(ride, event.ending, now) : afterTime(ride, event.heardAt, now),
  );
};
