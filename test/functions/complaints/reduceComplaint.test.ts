import {
  COMPLAINT_DECISIONS,
  DAY_MS,
  HOUR_MS,
  isAnswerOverdue,
  isComplaintOpen,
  toIso,
  type ComplaintDecision,
} from '@kitna/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseReply } from '../../../functions/src/complaints/parseReply';
import {
  isSettled,
  reduceComplaint,
  type ComplaintEvent,
  type ComplaintState,
} from '../../../functions/src/complaints/reduceComplaint';
import type {
  ComplaintAction,
  ComplaintReply,
} from '../../../functions/src/partners/complaintAdapter';
import { createSampleComplaint } from '../support/sampleComplaint';
import { aPartner } from '../support/samples';

const SYNC: ComplaintEvent = { type: 'sync_started' };
const deliver = (action: ComplaintAction): ComplaintEvent => ({ type: 'action_delivered', action });
const decide = (decision: ComplaintDecision): ComplaintEvent => ({
  type: 'rider_decided',
  decision,
});
const report = (time: number, fields: Partial<ComplaintReply> = {}): ComplaintEvent => ({
  type: 'partner_reported',
  reply: { type: 'answer', repliedAt: toIso(time), ...fields },
});

const reduceEvents = (state: ComplaintState, events: ComplaintEvent[], now = 0) =>
  events.reduce((current, event) => reduceComplaint(current, event, now), state);

const SENDING: ComplaintState = {
  complaint: createSampleComplaint({ createdAt: toIso(0), updatedAt: toIso(0) }),
  sync: {
    partner: aPartner('neem'),
    rider: { name: 'Asha' },
    rideStateJson: '{}',
    pendingAction: 'open',
    nextSyncAt: 20_000,
  },
};
const SENT = reduceEvents(SENDING, [deliver('open')]);
const ANSWERED = reduceEvents(SENT, [report(5, { refund: 65 })]);
const ESCALATED = reduceEvents(ANSWERED, [decide('escalate'), deliver('escalate')]);

describe('delivery', () => {
  it('counts any report from the partner as receipt', () => {
    expect(reduceEvents(SENDING, [{ type: 'partner_reported' }])).toEqual(SENT);
  });

  it('keeps an answer that arrives before the receipt', () => {
    expect(reduceEvents(SENDING, [report(5, { refund: 65 }), deliver('open')])).toEqual(ANSWERED);
  });

  it('does not count a report as receipt of an escalation', () => {
    const state = reduceEvents(ANSWERED, [decide('escalate'), { type: 'partner_reported' }]);
    expect([state.complaint.status, state.sync.pendingAction]).toEqual(['sending', 'escalate']);
  });

  it.each([
    [20_000, 20_000],
    [HOUR_MS, HOUR_MS / 2],
    [DAY_MS, HOUR_MS],
  ])('after %d ms waits %d ms for the next attempt', (now, delayMs) => {
    expect(reduceComplaint(SENDING, SYNC, now).sync.nextSyncAt).toBe(now + delayMs);
  });

  it('starts no attempt before it is due', () => {
    expect(reduceComplaint(SENDING, SYNC, 19_999)).toBe(SENDING);
  });
});

describe('a reply', () => {
  it('is ignored if it is replayed after an escalation', () => {
    expect(reduceEvents(ESCALATED, [report(5, { refund: 65 })])).toBe(ESCALATED);
  });

  it('adds no entry if only its time has changed', () => {
    expect(reduceEvents(ANSWERED, [report(9, { refund: 65 })]).complaint).toBe(ANSWERED.complaint);
  });

  it('can revise the refund', () => {
    const { timeline } = reduceEvents(ANSWERED, [report(9, { refund: 80 })]).complaint;
    expect(timeline.at(-1)).toMatchObject({ type: 'answer', refund: 80 });
  });

  it('leaves the answer due if it is a question', () => {
    const { complaint } = reduceEvents(SENT, [report(5, { type: 'question' })], HOUR_MS);
    expect(complaint).toMatchObject({ status: 'sent', answerDueAt: toIso(DAY_MS) });
  });

  it.each([
    [{ refund: 64.5 }, { refund: 65 }],
    [{ refund: null }, { refund: null }],
    [{ refund: -1, message: 7 }, {}],
    [{ message: 'a'.repeat(5000) }, { message: `${'a'.repeat(1000)}…` }],
  ])('is cleaned (%#)', (fields, expected) => {
    const reply = { type: 'answer', repliedAt: toIso(5) };
    expect(parseReply({ ...reply, ...fields })).toEqual({ ...reply, ...expected });
  });
});

describe('a decision', () => {
  it.each<[ComplaintDecision, string, ComplaintState]>([
    ['accept', 'without an answer', SENT],
    ['escalate', 'before the answer is overdue', SENT],
    ['escalate', 'a second time', reduceEvents(ESCALATED, [report(9)])],
    ['close', 'while the complaint is being sent', SENDING],
  ])('cannot %s %s', (decision, _name, state) => {
    expect(reduceEvents(state, [decide(decision)])).toBe(state);
  });

  it('can escalate an overdue complaint', () => {
    expect(isAnswerOverdue(SENT.complaint, DAY_MS)).toBe(true);
    expect(reduceEvents(SENT, [decide('escalate')], DAY_MS).sync.pendingAction).toBe('escalate');
  });

  it('settles the complaint only once the partner has the close', () => {
    const accepted = reduceEvents(ANSWERED, [decide('accept')]);
    expect(isSettled(accepted)).toBe(false);
    expect(isSettled(reduceEvents(accepted, [deliver('close')]))).toBe(true);
  });
});

describe('after any sequence of events', () => {
  const eventArbitrary = fc.oneof(
    fc.constant(SYNC),
    fc.constantFrom<ComplaintAction>('open', 'escalate', 'close').map(deliver),
    fc.constantFrom(...COMPLAINT_DECISIONS).map(decide),
    fc
      .tuple(fc.nat(20), fc.constantFrom('answer' as const, 'question' as const))
      .map(([time, type]) => report(time, { type })),
  );
  const stateArbitrary = fc
    .array(eventArbitrary, { maxLength: 30, size: 'max' })
    .map(events =>
      events.reduce(
        (state, event, index) => reduceComplaint(state, event, index * 6 * HOUR_MS),
        SENDING,
      ),
    );

  it('a complaint that reads as sending has an action to retry', () => {
    fc.assert(
      fc.property(stateArbitrary, ({ complaint, sync }) => {
        expect(complaint.status === 'sending' && !sync.pendingAction).toBe(false);
      }),
    );
  });

  it('an ended complaint never changes', () => {
    const endedArbitrary = stateArbitrary.filter(({ complaint }) => !isComplaintOpen(complaint));
    fc.assert(
      fc.property(endedArbitrary, eventArbitrary, (state, event) => {
        expect(reduceComplaint(state, event, 60 * DAY_MS).complaint).toBe(state.complaint);
      }),
    );
  });

  it('30 idle days settle the complaint', () => {
    fc.assert(
      fc.property(stateArbitrary, state => {
        const now = Date.parse(state.complaint.updatedAt) + 30 * DAY_MS;
        expect(isSettled(reduceComplaint(state, SYNC, now))).toBe(true);
      }),
    );
  });
});
