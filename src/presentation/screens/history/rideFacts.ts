import {
  RIDE_TYPE_NAMES,
  formatDuration,
  formatFare,
  formatPackage,
  formatRupees,
  inIst,
  type IsoTime,
  type Ride,
} from '@kitna/core';
import { getListedTime } from '../../../modules/history';
import { getFareLineRows } from '../../../shared/components/quote/fareDetailRows';
import { toDetailRows, type DetailRow } from '../../../shared/components/ui';

const formatRideKind = ({ trip, vehicleClass }: Ride): string =>
  [...new Set([RIDE_TYPE_NAMES[trip.rideType], vehicleClass])].join(' · ');

const formatPayment = ({ paymentMethod, isPaid }: Ride): string =>
  isPaid ? `${paymentMethod} · Paid` : paymentMethod;

const formatFullTime = (at: IsoTime | number): string =>
  inIst(at).format('D MMM YYYY, HH:mm [IST]');

/** Returns what was booked, as the partner stated it at the time. */
export const getBookingRows = (ride: Ride): DetailRow[] =>
  toDetailRows({
    Partner: ride.partnerName,
    Ride: formatRideKind(ride),
    Seats: ride.seats?.toString(),
    'Quoted distance': ride.distanceKm ? `${ride.distanceKm} km` : undefined,
    'Quoted time': ride.durationMin ? formatDuration(ride.durationMin) : undefined,
    [ride.isFixedFare ? 'Fixed fare' : 'Estimate']: formatFare(ride),
    Payment: formatPayment(ride),
    'Note for the driver': ride.note,
    'Booking ID': ride.partnerRideId,
  });

interface TripRecordSection {
  title: string;
  rows: DetailRow[];
}

/** The record is shared with other people, so it has addresses and never a saved place's label. */
export const getTripRecordSections = (ride: Ride): TripRecordSection[] => {
  const { trip, driver, endedAt, fareFinal, fareBreakup = [] } = ride;
  const tripRows = toDetailRows({
    Date: formatFullTime(getListedTime(ride)),
    From: trip.pickup.address,
    To: trip.drop?.address,
    Ended: endedAt && formatFullTime(endedAt),
  });
  const bookingRows = toDetailRows({
    Partner: ride.partnerName,
    'Booking ID': ride.partnerRideId,
    Ride: formatRideKind(ride),
    Package: trip.rentalPackage && formatPackage(trip.rentalPackage),
    Plate: driver?.plate,
    Driver: driver?.name,
  });
  const totalRows = toDetailRows({
    'Final fare': fareFinal === undefined ? 'Not reported' : formatRupees(fareFinal),
    Payment: formatPayment(ride),
  });
  return [
    { title: 'Trip', rows: tripRows },
    { title: 'Booking', rows: bookingRows },
    { title: 'Fare', rows: [...getFareLineRows(fareBreakup), ...totalRows] },
  ];
};

const formatRows = (rows: DetailRow[]): string =>
  rows.map(({ label, value }) => `${label}: ${value}`).join('\n');

export const formatTripRecord = (ride: Ride): string => {
  const sections = getTripRecordSections(ride).map(({ rows }) => formatRows(rows));
  const invoiceLine = ride.invoiceUrl && `Invoice from ${ride.partnerName}: ${ride.invoiceUrl}`;
  return ['Kitna trip record', ...sections, invoiceLine].filter(Boolean).join('\n\n');
};
