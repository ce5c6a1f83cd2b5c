import { toIso } from '@kitna/core';
import { findBooking, type Booking } from '../partners/bookings';
import { reportOn } from '../partners/rideReport';
import { replyToConfirm, replyToInit, replyToSearch, replyToSelect } from './bookingReplies';
import { getBehaviour, type Deal, type Reply } from './deals';
import { createNack, simulateOrThrow } from './failures';
import { formatGps } from './fields';
import { replyToIssue, replyToIssueStatus } from './issueReplies';
import { bookedOrder, getOrderId, softCancelledOrder } from './orders';
import { aboutOrderSchema, cancelSchema, ratingSchema, type Context } from './requests';

const requireBooking = (deal: Deal, orderId?: string, transactionId?: string): Booking => {
  const booking = findBooking(deal.rideId ?? '');
  if (booking && orderId === getOrderId(deal, booking)) return booking;
  if (booking && transactionId === deal.context.transaction_id) return booking;
  throw createNack(deal.seller, 'noSuchOrder');
};

const replyToStatus: Reply = (deal, message) => {
  simulateOrThrow(deal, 'follow');
  const { order_id: orderId, ref_id: refId } = aboutOrderSchema.parse(message);
  const readsRefIdAsOrderId = deal.seller.habits.has('readsRefIdAsOrderId');
  const fault = getBehaviour(deal).ondc?.status;
  if (fault === 'unanswered') return undefined;
  if (fault === 'refused' || (readsRefIdAsOrderId && !refId)) {
    throw createNack(deal.seller, 'badRequest');
  }
  const booking = readsRefIdAsOrderId
    ? requireBooking(deal, refId)
    : requireBooking(deal, orderId, refId);
  return { message: { order: bookedOrder(deal, booking) } };
};

const replyToTrack: Reply = (deal, message) => {
  simulateOrThrow(deal, 'follow');
  const { seller } = deal;
  const { position } = reportOn(requireBooking(deal, aboutOrderSchema.parse(message).order_id));
  const fault = getBehaviour(deal).ondc?.track;
  if (fault === 'unanswered') return undefined;
  if (fault === 'refused') throw createNack(seller, 'noTracking');
  if (seller.habits.has('tracksOnOwnPage')) {
    return { message: { tracking: { url: `https://${seller.partnerId}.example/track` } } };
  }
  if (!position) throw createNack(seller, 'noTracking');
  const location = { gps: formatGps(position), updated_at: toIso(Date.now()) };
  return { message: { tracking: { location } } };
};

/** A `cancel` with no descriptor names the transaction, and gets no callback. */
const stopDriverAlerts = (deal: Deal, orderId?: string): undefined => {
  const { seller, context } = deal;
  if (!seller.habits.has('alertsDriversOnSelect') || orderId !== context.transaction_id) {
    throw createNack(seller, 'badRequest');
  }
  deal.isAlertingDrivers = false;
};

const replyToCancel: Reply = (deal, message) => {
  const { descriptor, cancellation_reason_id: cancelReason } = cancelSchema.parse(message);
  const { order_id: orderId } = aboutOrderSchema.parse(message);
  if (!descriptor) return stopDriverAlerts(deal, orderId);

  const booking = requireBooking(deal, orderId);
  if (booking.status === 'cancelled') throw createNack(deal.seller, 'cannotCancel');
  if (descriptor.code === 'SOFT_CANCEL') {
    simulateOrThrow(deal, 'fee');
    deal.softCancelled = true;
    return { message: { order: softCancelledOrder(deal, booking) } };
  }
  if (!deal.softCancelled) throw createNack(deal.seller, 'cannotCancel');
  // The protocol has no fee limit, so a seller charges whatever applies.
  simulateOrThrow(deal, 'cancel', { maxFee: Infinity });
  Object.assign(booking, { cancelReason });
  return { message: { order: bookedOrder(deal, booking) } };
};

const replyToRating: Reply = (deal, message) => {
  requireBooking(deal, aboutOrderSchema.parse(message).order_id);
  simulateOrThrow(deal, 'rate', { rating: ratingSchema.parse(message).ratings.value });
  return { message: { rating_ack: true } };
};

export const replies: Record<Context['action'], Reply> = {
  search: replyToSearch,
  select: replyToSelect,
  init: replyToInit,
  confirm: replyToConfirm,
  status: replyToStatus,
  track: replyToTrack,
  cancel: replyToCancel,
  rating: replyToRating,
  issue: replyToIssue,
  issue_status: replyToIssueStatus,
};
