type RefusalCode =
  | 'unauthenticated'
  | 'invalid-argument'
  | 'resource-exhausted'
  | 'failed-precondition'
  | 'not-found'
  | 'unavailable';

/** Every `details.reason` that a function refuses with: its error code and the rider's words. */
export const REFUSALS = {
  signed_out: ['unauthenticated', 'Sign in to continue.'],
  invalid_input: ['invalid-argument', 'Something in that request is not right. Try again.'],
  rate_limited: ['resource-exhausted', 'That was a lot of requests. Try again in a minute.'],
  account_missing: ['failed-precondition', 'This account no longer exists. Sign in again.'],

  city_unsupported: ['failed-precondition', 'Kitna does not serve this pickup yet.'],
  bus_disabled: ['failed-precondition', 'Buses are coming soon.'],
  drop_required: ['invalid-argument', 'Choose where you are going.'],
  too_close: ['invalid-argument', 'Pickup and drop are too close.'],
  too_far: ['invalid-argument', 'Cabs and autos go up to 80 km.'],
  package_required: ['invalid-argument', 'Choose one of the rental packages.'],
  package_not_allowed: ['invalid-argument', 'Only rentals take a package.'],
  schedule_required: ['invalid-argument', 'Choose when you leave.'],
  schedule_not_allowed: [
    'invalid-argument',
    'Buses cannot be scheduled, and only outstation trips take a return.',
  ],
  schedule_too_soon: ['invalid-argument', 'Leave at least an hour from now.'],
  schedule_too_late: ['invalid-argument', 'Trips can be booked up to 30 days ahead.'],
  return_before_start: ['invalid-argument', 'The return must be after you leave.'],

  partner_not_found: ['not-found', 'This partner does not offer that here.'],
  partner_unavailable: ['unavailable', 'The partner is not answering. Try again.'],
  offer_gone: ['failed-precondition', 'This ride is no longer on offer.'],
  payment_unsupported: ['invalid-argument', 'This partner does not take that payment method.'],
  link_required: ['failed-precondition', 'Link your account with this partner first.'],
  link_expired: ['failed-precondition', 'Your link with this partner has expired. Link it again.'],

  ride_active: ['failed-precondition', 'You already have a ride under way.'],
  ride_overlaps: ['failed-precondition', 'This trip overlaps another ride that you have booked.'],
  ride_not_found: ['not-found', 'We could not find that ride.'],
  ride_not_cancellable: ['failed-precondition', 'This ride can no longer be cancelled.'],
  ride_not_closable: ['failed-precondition', 'This ride cannot be closed yet.'],
  ride_not_completed: ['failed-precondition', 'Only a completed ride can be rated.'],
  share_expired: ['failed-precondition', 'A ride can be shared until an hour after it ends.'],
  ride_unfinished: ['failed-precondition', 'Finish or cancel your ride first.'],
  cancellation_pending: [
    'failed-precondition',
    'We are still cancelling a ride with its partner. Try again in a few minutes.',
  ],

  ride_not_booked: ['failed-precondition', 'This ride never reached the partner.'],
  complaint_too_late: ['failed-precondition', 'Complaints can be made for 30 days after a ride.'],
  complaint_unsupported: ['failed-precondition', 'This partner takes no complaints through Kitna.'],
  complaint_limit: ['resource-exhausted', 'No more complaints can be made about this ride.'],
  complaint_not_found: ['not-found', 'We could not find that complaint.'],
  decision_not_allowed: ['failed-precondition', 'This complaint has changed. Take another look.'],
} as const satisfies Record<string, readonly [RefusalCode, string]>;

export type RefusalReason = keyof typeof REFUSALS;

export const refusalWords = (reason: RefusalReason): string => REFUSALS[reason][1];
