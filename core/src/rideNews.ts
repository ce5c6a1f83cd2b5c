import { UNFINISHED_STATUSES, isCancellable, type Driver, type Ride } from './ride';
import { driverDeadlineFor } from './rideDeadlines';
import { toIso } from './time';
import type { Recency, RideUpdate } from './rideUpdate';

export interface News {
  update: RideUpdate;
  recency: Recency;
}

const compact = (text: string): string => text.replace(/[\s.-]/g, '').toLowerCase();

const isSameDriver = (a: Driver, b: Driver): boolean =>
  a.plate && b.plate ? compact(a.plate) === compact(b.plate) : compact(a.name) === compact(b.name);

const withDriver = (ride: Ride, { update: { driver, otp, etaMin }, recency }: News): Ride => {
  if (recency === 'older') {
    // Old news fills gaps, unless it may be about a driver who has since gone.
    if (ride.driverChanged) return ride;
    return { ...ride, driver: ride.driver ?? driver, otp: ride.otp ?? otp };
  }
  if (driver && ride.driver && !isSameDriver(driver, ride.driver))
    return { ...ride, driver, otp, etaMin, driverChanged: true };
  return {
    ...ride,
    driver: driver ? { ...ride.driver, ...driver } : ride.driver,
    otp: otp ?? ride.otp,
    etaMin: etaMin ?? ride.etaMin,
  };
};

const withoutDriver = (ride: Ride, now: number): Ride => ({
  ...ride,
  driver: undefined,
  otp: undefined,
  etaMin: undefined,
  driverChanged: true,
  driverDeadline: driverDeadlineFor(ride.trip, now),
});

const stepOf = (status: Ride['status']): number =>
  UNFINISHED_STATUSES.findIndex(step => step === status);

const advancedTo = (status: Ride['status'], ride: Ride, now: number): Ride => {
  const found = { ...ride, driverDeadline: undefined };
  if (stepOf(status) <= stepOf(ride.status)) return found;
  // The ETA so far was to the pickup.
  const boarding = status === 'on_trip' && { startedAt: toIso(now), etaMin: undefined };
  return { ...found, ...boarding, status };
};

export const awaitsNewDriver = (ride: Ride): boolean =>
  ride.status !== 'searching' && ride.driverDeadline !== undefined;

/** The part of `rideAfter` for news that does not end an unfinished ride. */
export const progressed = (ride: Ride, news: News, now: number): Ride => {
  const { update, recency } = news;
  const status = update.status ?? (update.driver && 'assigned');

  if (status && status !== 'searching') {
    const ofFormerDriver = recency === 'older' && ride.driverDeadline && status !== 'on_trip';
    return ofFormerDriver ? ride : withDriver(advancedTo(status, ride, now), news);
  }
  // An OTP can come before a driver does.
  if (ride.status === 'searching') return { ...ride, otp: update.otp ?? ride.otp };
  if (awaitsNewDriver(ride)) return ride;
  if (!status) return withDriver(ride, news);
  return recency === 'newer' && isCancellable(ride) ? withoutDriver(ride, now) : ride;
};
