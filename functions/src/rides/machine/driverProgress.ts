import {
  DRIVER_SEARCH_MS,
  FALLBACK_DRIVER_NAME,
  UNFINISHED_STATUSES,
  awaitsNewDriver,
  isCancellable,
  toIso,
  type Driver,
  type IsoTime,
  type Recency,
  type RideStatus,
  type RideUpdate,
  type Trip,
} from '@kitna/core';
import { updateBooking, updateRide, type RideState } from './state';

export const getDriverDeadline = ({ scheduledAt }: Trip, now: number): IsoTime =>
  toIso(Math.max(now, scheduledAt ? Date.parse(scheduledAt) : now) + DRIVER_SEARCH_MS);

const normalizeText = (text: string): string => text.replace(/[\s.-]/g, '').toLowerCase();

const isSameDriver = (a: Driver, b: Driver): boolean =>
  a.plate && b.plate
    ? normalizeText(a.plate) === normalizeText(b.plate)
    : normalizeText(a.name) === normalizeText(b.name);

const mergeDriver = (storedDriver: Driver | undefined, reportedDriver: Driver): Driver => {
  if (!storedDriver) return reportedDriver;
  const name =
    reportedDriver.name === FALLBACK_DRIVER_NAME ? storedDriver.name : reportedDriver.name;
  return { ...storedDriver, ...reportedDriver, name };
};

/** Removes the driver and their details. An OTP that may be the next driver's is kept. */
const removeDriver = (state: RideState): RideState =>
  updateRide(updateBooking(state, { position: undefined, isOtpUnpaired: undefined }), {
    driver: undefined,
    otp: state.booking.isOtpUnpaired ? state.ride.otp : undefined,
    etaMin: undefined,
    driverChanged: true,
  });

/** An older update only fills missing fields, unless it may describe a previous driver. */
const fillDriverDetails = (state: RideState, { driver, otp, etaMin }: RideUpdate): RideState => {
  const { ride } = state;
  const isCurrentDriver = driver && ride.driver && isSameDriver(driver, ride.driver);
  if (!isCurrentDriver && (ride.driverChanged || (driver && ride.driver))) return state;
  return updateRide(state, {
    driver: ride.driver ?? driver,
    otp: ride.otp ?? otp,
    etaMin: ride.etaMin ?? (isCancellable(ride) ? etaMin : undefined),
  });
};

const applyDriverDetails = (state: RideState, update: RideUpdate, recency: Recency): RideState => {
  if (recency === 'older') return fillDriverDetails(state, update);

  const { driver, otp, etaMin } = update;
  const isNewDriver = driver && state.ride.driver && !isSameDriver(driver, state.ride.driver);
  const { ride, booking } = isNewDriver ? removeDriver(state) : state;
  const detailedState = updateRide(
    { ride, booking },
    {
      driver: driver ? mergeDriver(ride.driver, driver) : ride.driver,
      otp: otp ?? ride.otp,
      etaMin: etaMin ?? ride.etaMin,
    },
  );
  if (otp && driver) return updateBooking(detailedState, { isOtpUnpaired: undefined });
  const isOtpChanged = otp && ride.otp && otp !== ride.otp;
  return isOtpChanged ? updateBooking(detailedState, { isOtpUnpaired: true }) : detailedState;
};

const getStatusIndex = (status: RideStatus): number =>
  UNFINISHED_STATUSES.findIndex(unfinishedStatus => unfinishedStatus === status);

const advanceStatus = (state: RideState, status: RideStatus, now: number): RideState => {
  const assignedState = updateRide(state, {
    driverDeadline: undefined,
    isReplacingDriver: undefined,
    noDriverFee: undefined,
  });
  if (getStatusIndex(status) <= getStatusIndex(state.ride.status)) return assignedState;
  // The ETA so far was to the pickup.
  const tripStart = status === 'on_trip' && { startedAt: toIso(now), etaMin: undefined };
  return updateRide(assignedState, { ...tripStart, status });
};

const startDriverReplacement = (state: RideState, { otp }: RideUpdate, now: number): RideState => {
  const newOtp = otp !== undefined && otp !== state.ride.otp && { otp };
  return updateRide(removeDriver(state), {
    ...newOtp,
    isReplacingDriver: true,
    driverDeadline: getDriverDeadline(state.ride.trip, now),
  });
};

/** Applies the status and the driver of an update that does not end an unfinished ride. */
export const applyDriverProgress = (
  state: RideState,
  update: RideUpdate,
  recency: Recency,
  now: number,
): RideState => {
  const { ride } = state;
  const status = update.status ?? (update.driver && 'assigned');

  if (status && status !== 'searching') {
    const isFormerDriver = recency === 'older' && ride.driverDeadline && status !== 'on_trip';
    if (isFormerDriver) return state;
    return applyDriverDetails(advanceStatus(state, status, now), update, recency);
  }
  // `otp` and `etaMin` can arrive before a driver is assigned, and may not be repeated.
  if (ride.status === 'searching' || awaitsNewDriver(ride)) {
    if (recency === 'older' && ride.driverChanged) return state;
    return updateRide(state, { otp: update.otp ?? ride.otp, etaMin: update.etaMin ?? ride.etaMin });
  }
  if (!status) return applyDriverDetails(state, update, recency);
  return recency === 'newer' && isCancellable(ride)
    ? startDriverReplacement(state, update, now)
    : fillDriverDetails(state, update);
};
