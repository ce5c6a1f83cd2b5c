import { isUnfinished } from '@kitna/core';
import { book, cancelBooking, feeOf, findBooking } from './bookings';
import { findComplaint, receiveComplaintAction } from './complaints';
import { isRevoked, redeemCode, revokeToken } from './consent';
import { vehiclesNear } from './nearby';
import type { Action, BodyOf, STATUS } from './protocol';
import { reportOn } from './rideReport';
import { profileOf } from './roster';
import type { Behaviour } from './scenarios';
import { buildOffers } from './tariffs';

/** An answer, an error status, a page that is not JSON, or a line that drops with no answer. */
export type Outcome = { json: unknown } | keyof typeof STATUS | 'rubbish' | 'hangUp';

type PartnerRequest<Name extends Action> = BodyOf<Name> & { partnerId: string };

type Handlers = {
  [Name in Action]: (request: PartnerRequest<Name>, behaviour: Behaviour) => Outcome;
};

const handlers: Handlers = {
  quote: ({ partnerId, trip, rideTypes, token }, behaviour) =>
    token && behaviour.refuseToken === true
      ? 'tokenRefused'
      : { json: buildOffers(partnerId, trip, behaviour, rideTypes) },

  nearby: ({ partnerId, point }) => ({ json: vehiclesNear(partnerId, point) }),

  token: ({ partnerId, code }) => {
    const token = redeemCode(partnerId, code);
    return token ? { json: token } : 'refused';
  },

  revoke: ({ token }) => {
    revokeToken(token);
    return { json: null };
  },

  book: ({ token, ...request }, behaviour) => {
    const { needsLink } = profileOf(request.partnerId);
    if (token ? behaviour.refuseToken : needsLink) return 'tokenRefused';
    if (behaviour.booking === 'refused') return 'refused';
    const booking = book(request);
    return behaviour.booking === 'lost_reply' ? 'hangUp' : { json: reportOn(booking) };
  },

  follow: ({ rideId }) => {
    const booking = findBooking(rideId);
    return { json: booking ? reportOn(booking) : null };
  },

  fee: ({ rideId }) => {
    const booking = findBooking(rideId);
    return { json: booking ? feeOf(booking) : 0 };
  },

  cancel: ({ rideId, maxFee }, { failCancel }) => {
    if (failCancel) return failCancel === 'refuse' ? 'refused' : 'broken';
    const booking = findBooking(rideId);
    if (booking?.status === 'on_trip' || booking?.status === 'completed') return 'refused';
    const fee = booking && isUnfinished(booking) ? feeOf(booking) : null;
    if (fee !== null && fee > maxFee) return { json: { outcome: 'fee_above_limit', fee } };
    if (booking) cancelBooking(booking, 'rider');
    return { json: { outcome: 'cancelled', fee: booking?.cancelFee } };
  },

  rate: ({ rideId, rating }) => {
    const booking = findBooking(rideId);
    if (!booking) return 'refused';
    booking.rating = rating;
    return { json: null };
  },

  // The booking is not required, because a restart of this server forgets all bookings.
  complaint: ({ action, ...request }) =>
    receiveComplaintAction(request, action) ? { json: null } : 'refused',

  complaintReply: ({ complaintId, partnerId }) => {
    const complaint = findComplaint(complaintId, partnerId);
    return complaint ? { json: complaint.replies.at(-1) ?? null } : 'refused';
  },
};

const ABOUT_A_BOOKED_RIDE: Action[] = [
  'follow',
  'fee',
  'cancel',
  'rate',
  'complaint',
  'complaintReply',
];

export const perform = <Name extends Action>(
  action: Name,
  request: PartnerRequest<Name>,
  behaviour: Behaviour,
): Outcome => {
  if (behaviour.fail === 'refuse') return 'refused';
  if (behaviour.fail === 'rubbish') return 'rubbish';
  if (behaviour.fail) return 'broken';
  if (request.token && isRevoked(request.token)) return 'tokenRefused';
  if (behaviour.silent && ABOUT_A_BOOKED_RIDE.includes(action)) return 'hangUp';
  return handlers[action](request, behaviour);
};

export const replyDelayMs = (action: Action, partnerId: string, behaviour: Behaviour): number => {
  const delays: Partial<Record<Action, number>> = {
    quote: behaviour.delayMs ?? profileOf(partnerId).delayMs,
    nearby: behaviour.delayMs,
    book: behaviour.bookDelayMs,
  };
  return delays[action] ?? 0;
};
