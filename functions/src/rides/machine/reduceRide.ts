import { withoutUndefined } from '@kitna/core';
import { declineBooking, releaseLease } from './bookingStage';
import { applyCancelResult } from './cancelResults';
import { createTransition, type RideEvent, type Transition } from './events';
import { applyPartnerUpdate } from './partnerUpdate';
import { applyPosition } from './position';
import { handleCancelRequest, handleCloseRequest, handleKeepRequest } from './riderRequests';
import type { RideState } from './state';
import {
  handleEnqueueFailure,
  handleMissingBooking,
  handleOverdueTask,
  handlePollAnswer,
  handlePollFailure,
  handleTaskStart,
  isCurrentTask,
} from './tasks';
import { scheduleAfterChange, scheduleAfterPoll } from './taskSchedule';

const applyEvent = (state: RideState, event: RideEvent, now: number): Transition => {
  switch (event.type) {
    case 'task_started':
      return handleTaskStart(state, event, now);
    case 'task_overdue':
      return handleOverdueTask(state, now);
    case 'enqueue_failed':
      return createTransition(handleEnqueueFailure(state, event.task, now));

    case 'booking_confirmed':
      return createTransition(applyPartnerUpdate(state, { ...event, isBookingReply: true }, now));
    case 'booking_declined':
      return createTransition(declineBooking(state, event, now));
    case 'booking_unanswered':
      return createTransition(releaseLease(state, event.leaseId));

    case 'poll_answered':
      return createTransition(handlePollAnswer(state, event, now));
    case 'poll_found_no_booking':
      return createTransition(handleMissingBooking(state, event.task, now));
    case 'poll_failed':
      return createTransition(handlePollFailure(state, event.task, now));
    case 'update_pushed':
      return createTransition(applyPartnerUpdate(state, { ...event, askedAt: now }, now));
    case 'position_pushed':
      return createTransition(applyPosition(state, event.position, now));

    case 'cancel_requested':
      return handleCancelRequest(state, event, now);
    case 'keep_requested':
      return createTransition(handleKeepRequest(state, event, now));
    case 'close_requested':
      return createTransition(handleCloseRequest(state, now));

    case 'cancel_confirmed':
    case 'cancel_prevented_booking':
    case 'cancel_fee_exceeded':
    case 'cancel_refused':
    case 'cancel_unanswered':
      return applyCancelResult(state, event, now);
  }
};

const finishesCurrentTask = (state: RideState, event: RideEvent): boolean =>
  (event.type === 'poll_answered' ||
    event.type === 'poll_found_no_booking' ||
    event.type === 'poll_failed') &&
  isCurrentTask(state, event.task);

/**
 * The one way in which a ride changes. It is pure, because it runs again on the newer state when
 * another writer commits first.
 */
export const reduceRide = (state: RideState, event: RideEvent, now: number): Transition => {
  const applied = applyEvent(state, event, now);
  const schedule = finishesCurrentTask(state, event) ? scheduleAfterPoll : scheduleAfterChange;
  const scheduled = schedule(state, withoutUndefined(applied.state), now);
  return withoutUndefined({
    state: scheduled.state,
    effects: [...applied.effects, ...scheduled.effects],
  });
};
