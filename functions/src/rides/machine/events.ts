import type { Fare, RidePosition, RideUpdate } from '@kitna/core';
import type { CancelRequest } from '../../partners/adapter';
import type { Ending } from './ending';
import type { PollProgress, RideState } from './state';

export type ReportedPosition = NonNullable<RideUpdate['position']>;

export interface Task {
  sequenceNumber: number;
  progress?: PollProgress;
}

export interface CancelAttempt {
  id: number;
  /** False if a booking call could still take effect after this call reached the partner. */
  isConclusive: boolean;
}

/** `askedAt` is when the call began. A poll without a `task` verifies a cancellation. */
export type RideEvent =
  | { type: 'task_started'; task: Task; leaseId: string }
  | { type: 'task_overdue' }
  | { type: 'enqueue_failed'; task: Task }
  | { type: 'booking_confirmed'; update: RideUpdate; askedAt: number }
  | { type: 'booking_declined'; leaseId: string; ending: Ending }
  | { type: 'booking_unanswered'; leaseId: string }
  | { type: 'poll_answered'; task?: Task; update: RideUpdate; askedAt: number }
  | { type: 'poll_found_no_booking'; task?: Task }
  | { type: 'poll_failed'; task?: Task }
  | { type: 'update_pushed'; update: RideUpdate }
  | { type: 'position_pushed'; position: ReportedPosition }
  | { type: 'cancel_requested'; maxFee: number; quotedFee?: number }
  | { type: 'cancel_confirmed'; attempt: CancelAttempt; fee?: number }
  | { type: 'cancel_prevented_booking'; attempt: CancelAttempt }
  | { type: 'cancel_fee_exceeded'; attempt: CancelAttempt; fee: number }
  | { type: 'cancel_refused'; attempt: CancelAttempt; reason: 'refused' | 'link_expired' }
  | { type: 'cancel_unanswered'; attempt: CancelAttempt }
  | { type: 'keep_requested'; acceptedFare?: Fare }
  | { type: 'close_requested' };

export type RideEventOf<Type extends RideEvent['type']> = Extract<RideEvent, { type: Type }>;

/** A call to the partner. Its result is the next event. */
export type PartnerEffect =
  | { type: 'book'; leaseId: string; timeoutMs: number }
  | { type: 'poll'; task?: Task; needsStatus: boolean; statusHeardAt?: number }
  | { type: 'cancel'; attempt: CancelAttempt; request: CancelRequest };

export type RideEffect =
  | PartnerEffect
  | { type: 'schedule_task'; task: Task; dueAt: number }
  | { type: 'write_position'; position: RidePosition }
  | { type: 'report_abandoned_cancellation' };

/** The effects may run only after `state` has been stored. */
export interface Transition {
  state: RideState;
  effects: RideEffect[];
}

export const createTransition = (state: RideState, ...effects: RideEffect[]): Transition => ({
  state,
  effects,
});
