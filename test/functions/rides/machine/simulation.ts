import { MINUTE_MS, SECOND_MS, type Trip } from '@kitna/core';
import { RIDE_CALL_TIMEOUT_MS } from '../../../../functions/src/rides/machine/cancellation';
import type {
  PartnerEffect,
  RideEvent,
  Task,
} from '../../../../functions/src/rides/machine/events';
import { reduceRide } from '../../../../functions/src/rides/machine/reduceRide';
import type { RideState } from '../../../../functions/src/rides/machine/state';
import { ModelPartner, type PartnerMove } from './modelPartner';
import { NOW, createNewState } from './states';

/** What happens to one call, task or push. A crash is before or after the call is sent. */
export const FAULTS = [
  'none',
  'lost',
  'replyLost',
  'slow',
  'late',
  'repeated',
  'crashBefore',
  'crashAfter',
] as const;
type Fault = (typeof FAULTS)[number];

const LATENCY_MS = 20;
const SLOW_MS = 7 * SECOND_MS;
/** After every timeout, and within the window in which a booking may still arrive. */
const LATE_MS = 2 * MINUTE_MS;
const SWEEP_DELAY_MS = MINUTE_MS;
const MAX_STEP_COUNT = 50_000;

export interface Observer {
  onTransition: (before: RideState, event: RideEvent) => void;
  onPartnerCall: (effect: PartnerEffect) => void;
}

const createFailureEvent = (effect: PartnerEffect): RideEvent => {
  if (effect.type === 'book') return { type: 'booking_unanswered', leaseId: effect.leaseId };
  if (effect.type === 'poll') return { type: 'poll_failed', task: effect.task };
  return { type: 'cancel_unanswered', attempt: effect.attempt };
};

/** Runs the reducer against a `ModelPartner`, with a simulated clock, network, queue and sweep. */
export class Simulation {
  now = NOW;
  state: RideState;
  readonly partner = new ModelPartner();
  /** One is consumed by each message. After the last, no message has a fault. */
  faults: Fault[] = [];
  isPartnerReachable = true;
  observer?: Observer;
  private readonly agenda: { at: number; run: () => void }[] = [];
  private stepCount = 0;
  private sweptAt = 0;

  constructor(trip: Trip, faults: Fault[]) {
    this.state = createNewState(trip);
    this.faults = [...faults];
    this.enqueue({ sequenceNumber: 0 }, NOW);
  }

  dispatch(event: RideEvent): void {
    const before = this.state;
    const { state, effects } = reduceRide(before, event, this.now);
    this.state = state;
    this.observer?.onTransition(before, event);
    for (const effect of effects) {
      if (effect.type === 'schedule_task') this.enqueue(effect.task, effect.dueAt);
      if (effect.type === 'book' || effect.type === 'poll' || effect.type === 'cancel')
        this.callPartner(effect);
    }
  }

  movePartner(move: PartnerMove): void {
    // Each change gets its own `reportedAt`.
    this.advance(1);
    this.partner.move(move);
    const update = this.partner.createUpdate(this.now);
    if (update) this.deliver(this.now, () => this.dispatch({ type: 'update_pushed', update }));
  }

  /** Runs everything that falls due within `durationMs`, in order. */
  advance(durationMs: number): void {
    const endTime = this.now + durationMs;
    for (;;) {
      if (++this.stepCount > MAX_STEP_COUNT) throw new Error(`Over ${MAX_STEP_COUNT} steps`);
      const { nextCheckAt = Infinity } = this.state.booking;
      const sweepTime = Math.max(nextCheckAt, this.sweptAt) + SWEEP_DELAY_MS;
      const nextTime = Math.min(sweepTime, this.agenda[0]?.at ?? Infinity);
      if (nextTime > endTime) break;

      this.now = Math.max(this.now, nextTime);
      if (nextTime === sweepTime) {
        this.sweptAt = this.now;
        this.dispatch({ type: 'task_overdue' });
      } else {
        this.agenda.shift()?.run();
      }
    }
    this.now = endTime;
  }

  private schedule(at: number, run: () => void): void {
    this.agenda.splice(this.agenda.findLastIndex(entry => entry.at <= at) + 1, 0, { at, run });
  }

  /** Delivers a task or a push, subject to the next fault. */
  private deliver(at: number, run: () => void): void {
    const fault = this.faults.shift() ?? 'none';
    if (fault === 'lost') return;
    const delayMs = { slow: SLOW_MS, late: LATE_MS }[fault as string] ?? LATENCY_MS;
    this.schedule(at + delayMs, run);
    if (fault === 'repeated') this.schedule(at + SLOW_MS, run);
  }

  private enqueue(task: Task, dueAt: number): void {
    this.deliver(dueAt, () =>
      this.dispatch({ type: 'task_started', task, leaseId: `lease${this.stepCount}` }),
    );
  }

  private callPartner(effect: PartnerEffect): void {
    this.observer?.onPartnerCall(effect);
    const fault = this.isPartnerReachable ? (this.faults.shift() ?? 'none') : 'lost';
    if (fault === 'crashBefore') return;

    const askedAt = this.now;
    const timesOut = fault === 'lost' || fault === 'replyLost' || fault === 'late';
    if (timesOut) {
      // A dropped connection fails at once, and anything else at the timeout.
      const timeoutMs = effect.type === 'book' ? effect.timeoutMs : RIDE_CALL_TIMEOUT_MS;
      const failureTime = askedAt + (fault === 'late' ? timeoutMs : 2 * LATENCY_MS);
      this.schedule(failureTime, () => this.dispatch(createFailureEvent(effect)));
    }
    if (fault === 'lost') return;

    const latencyMs = fault === 'slow' ? SLOW_MS : LATENCY_MS;
    this.schedule(askedAt + (fault === 'late' ? LATE_MS : latencyMs), () => {
      const event = this.answerCall(effect, askedAt);
      if (!timesOut && fault !== 'crashAfter')
        this.schedule(this.now + latencyMs, () => this.dispatch(event));
    });
  }

  private answerCall(effect: PartnerEffect, askedAt: number): RideEvent {
    if (effect.type === 'cancel') {
      const { attempt } = effect;
      const result = this.partner.cancel(effect.request.maxFee);
      if (result === 'refused') return { type: 'cancel_refused', attempt, reason: 'refused' };
      return result.outcome === 'fee_above_limit'
        ? { type: 'cancel_fee_exceeded', attempt, fee: result.fee }
        : { type: 'cancel_confirmed', attempt, fee: this.partner.chargedFee };
    }
    if (effect.type === 'book') this.partner.book();
    const update = this.partner.createUpdate(this.now);
    if (effect.type === 'book') return { type: 'booking_confirmed', update, askedAt };
    const { task } = effect;
    return update
      ? { type: 'poll_answered', task, update, askedAt }
      : { type: 'poll_found_no_booking', task };
  }
}
