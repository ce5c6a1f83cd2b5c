import { encode } from '@googlemaps/polyline-codec';
import { toIso } from '@kitna/core';
import type { RideUpdate } from '../../functions/src/partners/adapter';
import { stageProgress, waitsForItsTime, type Booking } from './bookings';
import { chance, wholeBetween } from './chance';
import { getKmPerHour, getRoadKm } from './pricing';
import { driverFor } from './drivers';
import { createFinalBill } from './finalBill';
import { behaviourOf } from './scenarios';
import { pointAway, positionOn, streetsBetween, type Path } from './streets';

const APPROACH_METRES = 1200;
const RENTAL_OUTING_METRES = 4000;
const USUAL_APPROACH_MINUTES = 5;
/** The part of the approach that is driven while the status is still `assigned`. */
const EARLY_APPROACH = 0.45;

const approachPath = ({ trip, rideId, driversDropped }: Booking): Path => {
  const heading = chance(`${rideId}:${driversDropped}`) * 360;
  return streetsBetween(pointAway(trip.pickup, APPROACH_METRES, heading), trip.pickup);
};

const tripPath = ({ trip: { pickup, drop }, rideId }: Booking): Path =>
  streetsBetween(pickup, drop ?? pointAway(pickup, RENTAL_OUTING_METRES, chance(rideId) * 360));

const getTripMinutes = ({ trip }: Booking): number =>
  (trip.rentalPackage?.hours ?? getRoadKm(trip) / getKmPerHour(trip)) * 60;

const underWay = (path: Path, minutes: number, share: number): RideUpdate => ({
  position: positionOn(path, share),
  etaMin: Math.ceil(minutes * (1 - share)),
});

const stageNews = (booking: Booking): RideUpdate => {
  const { status, offer, rideId, trip } = booking;
  const progress = stageProgress(booking);
  if (status === 'on_trip') {
    const endOtp = trip.rentalPackage && String(wholeBetween(1000, 9999, `endOtp${rideId}`));
    return { ...underWay(tripPath(booking), getTripMinutes(booking), progress), endOtp };
  }
  if (status === 'completed')
    return { position: positionOn(tripPath(booking), 1), ...createFinalBill(booking) };
  if (waitsForItsTime(booking)) return {};
  const [from, to] = status === 'assigned' ? [0, EARLY_APPROACH] : [EARLY_APPROACH, 1];
  const minutes = offer.etaMin ?? USUAL_APPROACH_MINUTES;
  return underWay(approachPath(booking), minutes, from + (to - from) * progress);
};

/** What the partner says of a booking at this moment. */
export const reportOn = (booking: Booking): RideUpdate => {
  const { status, partnerRideId, cancelFee, cancelledBy, trip, rideId, offer, driversDropped } =
    booking;
  const route = trip.drop && encode(tripPath(booking));
  const fare = { fareMin: offer.fareMin, fareMax: offer.fareMax };
  const report = {
    status,
    partnerRideId,
    fare,
    cancelFee,
    cancelledBy,
    route,
    reportedAt: toIso(Date.now()),
  };
  if (status === 'cancelled') return report;

  const { driver, otp } = driverFor(rideId, offer.vehicleKind, driversDropped);
  const { otpBeforeDriver } = behaviourOf(booking.riderId, booking.partnerId);
  if (status === 'searching') return otpBeforeDriver ? { ...report, otp } : report;
  return { ...report, driver, otp: otpBeforeDriver ? undefined : otp, ...stageNews(booking) };
};
