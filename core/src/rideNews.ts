import { UNFINISHED_STATUSES, isCancellable, type Driver, type Ride } from './ride';
import { driverDeadlineFor } from './rideDeadlines';
import { awaitsNewDriver } from './rideSelectors';
import { toIso } from './time';
import { FALLBACK_DRIVER_NAME, type Recency, type RideUpdate } from './rideUpdate';

export interface News {
  update: RideUpdate;
  recency: Recency;
}

const compact = (text: string): string => text.replace(/[\s.-]/g, '').toLowerCase();

export const isSameDriver = (a: Driver, b: Driver): boolean =>
  a.plate && b.plate ? compact(a.plate) === compact(b.plate) : compact(a.name) === compact(b.name);

const mergeDriver = (storedDriver: Driver | undefined, reportedDriver: Driver): Driver => {
  if (!storedDriver) return reportedDriver;
  const name =
    reportedDriver.name === FALLBACK_DRIVER_NAME ? storedDriver.name : reportedDriver.name;
  return { ...storedDriver, ...reportedDriver, name };
};

const applyDriverUpdate = (
  ride: Ride,
  { update: { driver, otp, etaMin }, recency }: News,
): Ride => {
  if (recency === 'older') {
    // An older update only fills missing fields, unless it may describe a previous driver.
    if (ride.driverChanged) return ride;
    const pickupEtaMin = isCancellable(ride) ? etaMin : undefined;
    return {
      ...ride,
      driver: ride.driver ?? driver,
      otp: ride.otp ?? otp,
      etaMin: ride.etaMin ?? pickupEtaMin,
    };
  }
  if (driver && ride.driver && !isSameDriver(driver, ride.driver))
    return { ...ride, driver, otp, etaMin, driverChanged: true };
  return {
    ...ride,
    driver: driver ? mergeDriver(ride.driver, driver) : ride.driver,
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

/** The part of `rideAfter` for an update that does not end an unfinished ride. */
export const applyProgress = (ride: Ride, news: News, now: number): Ride => {
  const { update, recency } = news;
  const status = update.status ?? (update.driver && 'assigned');

  if (status && status !== 'searching') {
    const ofFormerDriver = recency === 'older' && ride.driverDeadline && status !== 'on_trip';
    return ofFormerDriver ? ride : applyDriverUpdate(advancedTo(status, ride, now), news);
  }
  // `otp` and `etaMin` can arrive before a driver is assigned, and may not be repeated.
  if (ride.status === 'searching')
    return { ...ride, otp: update.otp ?? ride.otp, etaMin: update.etaMin ?? ride.etaMin };
  if (awaitsNewDriver(ride)) return ride;
  if (!status) return applyDriverUpdate(ride, news);
  return recency === 'newer' && isCancellable(ride) ? withoutDriver(ride, now) : ride;
};
