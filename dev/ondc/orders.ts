import { encode } from '@googlemaps/polyline-codec';
import type { Offer, Point, RideStatus, RideUpdate } from '@kitna/core';
import { feeOf, type Booking } from '../partners/bookings';
import { driverFor } from '../partners/drivers';
import { reportOn } from '../partners/rideReport';
import { streetsBetween } from '../partners/streets';
import { itemOf, money, PROVIDER_ID, vehicleOf } from './catalog';
import type { Deal } from './deals';
import type { Seller } from './sellers';

export const PAYMENT_ID = 'payment-1';
/** How long after the end a seller that `changesFareAfterEnd` adds its waiting charge. */
export const LATE_FARE_MS = 2000;
const WAITING_CHARGE = 12;
/** Owed for an earlier ride, and listed as CANCELLATION_CHARGES by a seller that `statesFeeInTerms`. */
const EARLIER_DUES = 75;

export const SELLER_TERMS = {
  descriptor: { code: 'BPP_TERMS' },
  list: [{ descriptor: { code: 'STATIC_TERMS' }, value: 'https://seller.example/terms' }],
};

const DUMMY_POLYLINE = encode([
  [48.85, 2.35],
  [48.86, 2.29],
]);

const STATES: Partial<Record<RideStatus, string>> = {
  searching: 'RIDE_CONFIRMED',
  assigned: 'RIDE_ASSIGNED',
  arriving: 'RIDE_ENROUTE_PICKUP',
  on_trip: 'RIDE_STARTED',
  completed: 'RIDE_ENDED',
  cancelled: 'RIDE_CANCELLED',
};

export const gpsOf = ({ lat, lng }: Point): string => `${lat.toFixed(6)},${lng.toFixed(6)}`;

const tagsOf = ({ habits }: Seller, code: string, values: Record<string, unknown>): unknown => {
  const list = Object.entries(values).map(([name, value]) => ({
    descriptor: { code: name },
    value: value?.toString(),
  }));
  const group = { descriptor: { code }, list };
  return habits.has('nestsTags') ? [null, [group]] : [group];
};

const routeTags = ({ seller, stops }: Deal): unknown => {
  const path = streetsBetween(stops.pickup, stops.drop);
  return tagsOf(seller, 'ROUTE_INFO', {
    ENCODED_POLYLINE: seller.habits.has('sendsDummyPolyline') ? DUMMY_POLYLINE : encode(path),
    WAYPOINTS: JSON.stringify(path.map(point => ({ gps: gpsOf(point) }))),
  });
};

const fulfillmentOf = (
  deal: Deal,
  offer: Offer,
  { driver, otp }: RideUpdate,
  state?: string,
): object => ({
  id: deal.fulfillmentId,
  type: 'DELIVERY',
  state: state && { descriptor: { code: state } },
  agent: driver && { person: { name: driver.name }, contact: { phone: driver.phoneMasked } },
  vehicle: {
    ...vehicleOf(deal.seller, offer.vehicleKind),
    model: driver?.vehicle,
    registration: driver?.plate,
  },
  stops: [
    {
      type: 'START',
      location: { gps: gpsOf(deal.stops.pickup) },
      authorization: otp && { type: 'OTP', token: otp },
    },
    { type: 'END', location: { gps: gpsOf(deal.stops.drop) } },
  ],
  tags: routeTags(deal),
});

const quoteOf = ({ quoteTtl }: Seller, total: unknown, lines: Record<string, unknown>): object => ({
  price: { currency: 'INR', value: money(total) },
  breakup: Object.entries(lines).map(([title, rupees]) => ({
    title,
    price: { currency: 'INR', value: money(rupees) },
  })),
  ttl: quoteTtl,
});

/** The order before it is confirmed, or with what `report` knows of the ride since. */
export const orderOf = (
  deal: Deal,
  offer: Offer,
  report: RideUpdate = offer,
  state?: string,
): object => {
  const { seller, itemId = '', fulfillmentId = '' } = deal;
  const total = report.fareFinal ?? Math.round((offer.fareMin + offer.fareMax) / 2);
  const tags = tagsOf(seller, 'INFO', { ETA_TO_NEAREST_DRIVER_MIN: report.etaMin });
  return {
    id: deal.orderId,
    tags: seller.version === '2.1.0' ? [SELLER_TERMS] : undefined,
    provider: { id: PROVIDER_ID },
    items: [{ ...itemOf(itemId, fulfillmentId, offer), tags }],
    fulfillments: [fulfillmentOf(deal, offer, report, state)],
    payments: [{ id: PAYMENT_ID, collected_by: 'BPP', type: 'ON-FULFILLMENT' }],
    quote: quoteOf(seller, total, { BASE_FARE: total }),
  };
};

const reportBy = ({ habits }: Seller, booking: Booking): RideUpdate => {
  const report = reportOn(booking);
  const { status, rideId, offer, driversDropped, since } = booking;
  if (status === 'searching') {
    if (habits.has('assignsBeforeDriver')) report.status = 'assigned';
    if (habits.has('sendsOtpBeforeDriver'))
      report.otp = driverFor(rideId, offer.vehicleKind, driversDropped).otp;
  } else if (habits.has('sendsOtpBeforeDriver') && driversDropped > 0) {
    // A replacement's OTP is not repeated once the driver is assigned.
    report.otp = undefined;
  }
  if (
    report.fareFinal &&
    habits.has('changesFareAfterEnd') &&
    Date.now() - since < LATE_FARE_MS / 2
  ) {
    report.fareFinal -= WAITING_CHARGE;
  }
  return report;
};

const orderStatusOf = (
  { seller: { habits }, softCancelled }: Deal,
  { status }: Booking,
): string | undefined => {
  if (habits.has('omitsOrderStatus')) return undefined;
  if (status === 'cancelled' || status === 'completed') return status.toUpperCase();
  return softCancelled && habits.has('staysSoftCancelled') ? 'SOFT_CANCEL' : 'ACTIVE';
};

/** Returns the order's fields that state `fee`, in the seller's own format. */
const createFeeFields = (seller: Seller, { offer, status }: Booking, fee: unknown): object => {
  const total = seller.habits.has('leavesFareInCancelledQuote') ? offer.fareMin : fee;
  if (!seller.habits.has('statesFeeInTerms')) {
    return { quote: quoteOf(seller, total, { CANCELLATION_CHARGES: fee }) };
  }
  const term = {
    fulfillment_state: { descriptor: { code: 'RIDE_CANCELLED' } },
    cancellation_fee: { amount: { currency: 'INR', value: money(fee) } },
  };
  const lines = {
    CANCELLATION_CHARGES: EARLIER_DUES,
    ...(status === 'cancelled' && { RIDE_CANCELLATION_CHARGES: fee }),
  };
  return { cancellation_terms: [term], quote: quoteOf(seller, total, lines) };
};

export const getOrderId = (deal: Deal, booking: Booking): string =>
  deal.orderId ?? booking.partnerRideId;

export const bookedOrder = (deal: Deal, booking: Booking): object => {
  const { seller } = deal;
  const report = reportBy(seller, booking);
  const keepsLastState = booking.status === 'cancelled' && seller.habits.has('leavesStateOnCancel');
  if (!keepsLastState) deal.lastState = report.status && STATES[report.status];
  return {
    ...orderOf(deal, booking.offer, report, deal.lastState),
    id: getOrderId(deal, booking),
    status: orderStatusOf(deal, booking),
    ...(booking.cancelledBy && {
      cancellation: { cancelled_by: booking.cancelledBy === 'rider' ? 'CONSUMER' : 'PROVIDER' },
      ...createFeeFields(seller, booking, booking.cancelFee),
    }),
  };
};

export const softCancelledOrder = (deal: Deal, booking: Booking): object => ({
  ...bookedOrder(deal, booking),
  status: 'SOFT_CANCEL',
  ...createFeeFields(deal.seller, booking, feeOf(booking)),
});
