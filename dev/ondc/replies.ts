import { randomUUID } from 'node:crypto';
import { toIso, type Offer } from '@kitna/core';
import type { Outcome } from '../partners/actions';
import { findBooking, type Booking } from '../partners/bookings';
import { reportOn } from '../partners/rideReport';
import { catalogFulfillmentId, catalogOf, offersIn } from './catalog';
import { simulate, tieToRide, type Deal } from './deals';
import { bookedOrder, gpsOf, orderOf, PAYMENT_ID, softCancelledOrder } from './orders';
import {
  aboutOrderSchema,
  cancelSchema,
  confirmSchema,
  ratingSchema,
  selectionSchema,
  type Context,
} from './requests';
import { rideIdOf } from './riders';
import { sellerUrl } from './sellers';

/** A request that gets no answer: a NACK with this error code, or a failure that the scenario asks for. */
export class Failure extends Error {
  constructor(readonly how: Exclude<Outcome, object> | `${number}`) {
    super(how);
  }
}

const act = (...call: Parameters<typeof simulate>): void => {
  const outcome = simulate(...call);
  if (typeof outcome === 'string') throw new Failure(outcome);
};

const currentOffers = (deal: Deal): Offer[] => {
  act(deal, 'quote', { trip: { ...deal.stops, rideType: 'cab' } });
  return offersIn(deal);
};

/** Checks that the buyer echoes the latest ids, and gives the item that they name. */
const takeSelection = (deal: Deal, message: unknown): string => {
  const { items: item, fulfillments: fulfillment } = selectionSchema.parse(message).order;
  if (fulfillment.id !== (deal.fulfillmentId ?? catalogFulfillmentId(item.id)))
    throw new Failure('30000');
  deal.itemId = item.id;
  deal.fulfillmentId = deal.seller.habits.has('changesFulfillmentIds')
    ? randomUUID()
    : fulfillment.id;
  return item.id;
};

/** Priced afresh, so a scenario that changes after the search gives a late price. */
const draftOrder = (deal: Deal, message: unknown): object => {
  deal.offer = currentOffers(deal)[Number(takeSelection(deal, message))];
  if (!deal.offer) throw new Failure('30004');
  return { order: orderOf(deal, deal.offer) };
};

const bookingNamedIn = ({ rideId = '', context }: Deal, message: unknown): Booking => {
  const { order_id: orderId, ref_id: refId } = aboutOrderSchema.parse(message);
  const booking = findBooking(rideId);
  if (booking && (orderId === booking.partnerRideId || refId === context.transaction_id))
    return booking;
  throw new Failure('30018');
};

const confirm = async (deal: Deal, message: unknown): Promise<object> => {
  const {
    fulfillments: { customer },
    payments: payment,
  } = confirmSchema.parse(message).order;
  const { offer, stops, context } = deal;
  if (!offer || payment.id !== PAYMENT_ID) throw new Failure('30000');
  takeSelection(deal, message);
  tieToRide(deal, await rideIdOf(context));
  act(deal, 'book', {
    trip: { ...stops, rideType: offer.vehicleKind === 'auto' ? 'auto' : 'cab' },
    offer,
    rider: { ...customer.person, ...customer.contact },
  });
  return { order: bookedOrder(deal, bookingNamedIn(deal, { ref_id: context.transaction_id })) };
};

const track = (deal: Deal, message: unknown): object => {
  act(deal, 'follow');
  const { position } = reportOn(bookingNamedIn(deal, message));
  if (deal.seller.habits.has('tracksOnOwnPage'))
    return { tracking: { url: `${sellerUrl(deal.seller)}/where` } };
  if (!position) throw new Failure('90202');
  return { tracking: { location: { gps: gpsOf(position), updated_at: toIso(Date.now()) } } };
};

const cancel = (deal: Deal, message: unknown): object => {
  const { descriptor, cancellation_reason_id: cancelReason } = cancelSchema.parse(message);
  const booking = bookingNamedIn(deal, message);
  if (descriptor.code === 'SOFT_CANCEL') {
    act(deal, 'fee');
    deal.softCancelled = true;
    return { order: softCancelledOrder(deal, booking) };
  }
  if (!deal.softCancelled || booking.status === 'cancelled') throw new Failure('50001');
  act(deal, 'cancel');
  Object.assign(booking, { cancelReason });
  return { order: bookedOrder(deal, booking) };
};

/** The `message` of each request's callback. */
export const replies: Record<
  Context['action'],
  (deal: Deal, message: unknown) => object | Promise<object>
> = {
  search: deal => ({ catalog: catalogOf(deal.seller, currentOffers(deal)) }),
  select: draftOrder,
  init: draftOrder,
  confirm,
  status: (deal, message) => {
    act(deal, 'follow');
    return { order: bookedOrder(deal, bookingNamedIn(deal, message)) };
  },
  track,
  cancel,
  rating: (deal, message) => {
    act(deal, 'rate', { rating: ratingSchema.parse(message).ratings.value });
    return { rating_ack: true };
  },
};
