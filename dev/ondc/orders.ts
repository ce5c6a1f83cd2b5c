import { encode } from '@googlemaps/polyline-codec';
import type { Offer, RideStatus, RideUpdate } from '@kitna/core';
import { feeOf, type Booking } from '../partners/bookings';
import { driverFor } from '../partners/drivers';
import { reportOn } from '../partners/rideReport';
import { streetsBetween } from '../partners/streets';
import { createBill, createPayments } from './bill';
import { itemOf, PROVIDER_ID, buildVehicle } from './catalog';
import { isRental, type Deal } from './deals';
import { createQuote, createTags, formatGps, formatMoney } from './fields';
import { addToFare, createOrderAddOns, getAddOnPrice } from './rentals';
import type { Seller } from './sellers';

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

const buildRouteTags = ({ seller, stops: { pickup, drop } }: Deal): unknown => {
  if (!drop) return undefined;
  const path = streetsBetween(pickup, drop);
  return createTags(seller, {
    ROUTE_INFO: {
      ENCODED_POLYLINE: seller.habits.has('sendsDummyPolyline') ? DUMMY_POLYLINE : encode(path),
      WAYPOINTS: JSON.stringify(path.map(point => ({ gps: formatGps(point) }))),
    },
  });
};

const fulfillmentOf = (
  deal: Deal,
  offer: Offer,
  { driver, otp, endOtp }: RideUpdate,
  state?: string,
): object => ({
  id: deal.fulfillmentId,
  type: 'DELIVERY',
  state: state && { descriptor: { code: state } },
  agent: driver && { person: { name: driver.name }, contact: { phone: driver.phoneMasked } },
  vehicle: {
    ...buildVehicle(deal.seller, offer.vehicleKind),
    model: driver?.vehicle,
    registration: driver?.plate,
  },
  stops: [
    {
      type: 'START',
      location: { gps: formatGps(deal.stops.pickup) },
      time: deal.stops.scheduledAt && { timestamp: deal.stops.scheduledAt },
      authorization: otp && { type: 'OTP', token: otp },
    },
    {
      type: 'END',
      location: deal.stops.drop && { gps: formatGps(deal.stops.drop) },
      authorization: endOtp && { type: 'OTP', token: endOtp },
    },
  ],
  tags: buildRouteTags(deal),
});

/** The order before it is confirmed, or with what `report` knows of the ride since. */
export const orderOf = (
  deal: Deal,
  offer: Offer,
  report: RideUpdate = offer,
  state?: string,
): object => {
  const { seller, itemId = '', fulfillmentId = '', addOnCounts = {} } = deal;
  const total = Math.round((offer.fareMin + offer.fareMax) / 2);
  const addOnPrice = getAddOnPrice(offer.vehicleKind, addOnCounts);
  // After `on_search`, ONDC's own test seller states a rental's package as 0.
  const packageTags = isRental(deal) && { TOTAL_HOURS: 0, TOTAL_DISTANCE: 0 };
  const item = {
    ...itemOf(itemId, fulfillmentId, addToFare(offer, -addOnPrice)),
    add_ons: isRental(deal) ? createOrderAddOns(offer.vehicleKind, addOnCounts) : undefined,
    tags: createTags(seller, {
      INFO: { ETA_TO_NEAREST_DRIVER_MIN: report.etaMin, ...packageTags },
    }),
  };
  return {
    id: deal.orderId,
    tags: seller.version === '2.1.0' ? [SELLER_TERMS] : undefined,
    provider: { id: PROVIDER_ID },
    items: [item],
    fulfillments: [fulfillmentOf(deal, offer, report, state)],
    payments: createPayments('NOT-PAID'),
    quote: createQuote(seller, total, { BASE_FARE: total }),
  };
};

const reportBy = ({ habits }: Seller, booking: Booking): RideUpdate => {
  const report = reportOn(booking);
  const { status, rideId, offer, driversDropped } = booking;
  if (status === 'searching') {
    if (habits.has('assignsBeforeDriver')) report.status = 'assigned';
    if (habits.has('sendsOtpBeforeDriver'))
      report.otp = driverFor(rideId, offer.vehicleKind, driversDropped).otp;
  } else if (habits.has('sendsOtpBeforeDriver') && driversDropped > 0) {
    // A replacement's OTP is not repeated once the driver is assigned.
    report.otp = undefined;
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
    return { quote: createQuote(seller, total, { CANCELLATION_CHARGES: fee }) };
  }
  const term = {
    fulfillment_state: { descriptor: { code: 'RIDE_CANCELLED' } },
    cancellation_fee: { amount: { currency: 'INR', value: formatMoney(fee) } },
  };
  const lines = {
    CANCELLATION_CHARGES: EARLIER_DUES,
    ...(status === 'cancelled' && { RIDE_CANCELLATION_CHARGES: fee }),
  };
  return { cancellation_terms: [term], quote: createQuote(seller, total, lines) };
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
    ...(booking.status === 'completed' && createBill(deal, booking)),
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
