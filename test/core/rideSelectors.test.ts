import {
  HOUR_MS,
  MINUTE_MS,
  getCloseReason,
  getEndingText,
  getRideHeadline,
  getStaleSince,
  getViewerHeadline,
  mayBeInVehicle,
  toIso,
  type Ride,
} from '@kitna/core';
import { expect, it } from 'vitest';
import { COMMUTE, aRide } from '../functions/support/samples';

const NOW = Date.parse('2027-03-10T03:30:00Z');
const getTimeAgo = (ms: number) => toIso(NOW - ms);
const createRide = (fields: Partial<Ride>) =>
  aRide({ status: 'assigned', createdAt: getTimeAgo(HOUR_MS), updatedAt: toIso(NOW), ...fields });

const scheduleIn = (ms: number) => ({ trip: { ...COMMUTE, scheduledAt: toIso(NOW + ms) } });
const cancelSince = (ms: number) =>
  ({ cancellation: { state: 'pending', requestedAt: getTimeAgo(ms) } }) as const;

it.each<[string, Partial<Ride>, string | undefined]>([
  ['a recent checkpoint', { updatedAt: getTimeAgo(89_000) }, undefined],
  ['a missed checkpoint', { updatedAt: getTimeAgo(90_000) }, getTimeAgo(90_000)],
  ['a silent partner', { silentSince: getTimeAgo(30_000) }, getTimeAgo(30_000)],
  ['a start tomorrow', { ...scheduleIn(24 * HOUR_MS), updatedAt: getTimeAgo(HOUR_MS) }, undefined],
  [
    'an activation a minute ago',
    { ...scheduleIn(29 * MINUTE_MS), updatedAt: getTimeAgo(HOUR_MS) },
    undefined,
  ],
  ['an ending', { status: 'completed', updatedAt: getTimeAgo(HOUR_MS) }, undefined],
])('gives the stale time of a ride with %s', (_description, fields, expected) => {
  expect(getStaleSince(createRide(fields), NOW)).toBe(expected);
});

it.each<[string, Partial<Ride>, string | undefined]>([
  ['a cancellation pending for under 2 minutes', cancelSince(2 * MINUTE_MS - 1), undefined],
  ['a cancellation pending for 2 minutes', cancelSince(2 * MINUTE_MS), 'cancel_unconfirmed'],
  ['14 minutes of silence', { silentSince: getTimeAgo(14 * MINUTE_MS) }, undefined],
  ['15 minutes of silence', { silentSince: getTimeAgo(15 * MINUTE_MS) }, 'stale'],
  ['15 minutes without a poll', { updatedAt: getTimeAgo(15 * MINUTE_MS) }, 'stale'],
  [
    'silence on a trip that started ahead of its schedule',
    {
      ...scheduleIn(5 * HOUR_MS),
      status: 'on_trip',
      startedAt: getTimeAgo(HOUR_MS),
      silentSince: getTimeAgo(HOUR_MS),
    },
    'stale',
  ],
  ['12 hours past its span', { createdAt: getTimeAgo(13 * HOUR_MS) }, 'overrun'],
  ['SOS after its end', { status: 'cancelled', safetyUntil: toIso(NOW + 1) }, 'ended'],
])('gives the reason to close a ride with %s', (_description, fields, expected) => {
  expect(getCloseReason(createRide(fields), NOW)).toBe(expected);
});

it.each<[Partial<Ride>, boolean]>([
  [{ status: 'searching' }, false],
  [{ status: 'assigned' }, true],
  [cancelSince(0), true],
  [{ ...scheduleIn(HOUR_MS), status: 'assigned' }, false],
  [{ ...scheduleIn(HOUR_MS), status: 'arriving' }, true],
  [{ status: 'cancelled', safetyUntil: toIso(NOW + 1) }, true],
  [{ status: 'cancelled', safetyUntil: toIso(NOW) }, false],
  [{ status: 'completed' }, false],
])('says whether the rider of %j may be in the vehicle', (fields, expected) => {
  expect(mayBeInVehicle(createRide(fields), NOW)).toBe(expected);
});

it.each<[string, string, Partial<Ride>]>([
  ['Arriving in 4\u00a0min', 'Driver on the way', { etaMin: 4 }],
  ['Driver assigned', 'Driver on the way', { etaMin: 4, updatedAt: getTimeAgo(5 * MINUTE_MS) }],
  ['1\u00a0h 5\u00a0min to go', 'On the trip', { status: 'on_trip', etaMin: 65 }],
  ['Cancelling…', 'Cancelling…', { ...cancelSince(0), ...scheduleIn(HOUR_MS), etaMin: 4 }],
  [
    'Checking your booking',
    'Checking the booking',
    { status: 'searching', isOutcomeUnknown: true },
  ],
  ['Finding another driver', 'Finding a new driver', { isReplacingDriver: true, etaMin: 4 }],
  ['Neem Cabs cancelled', 'Ride cancelled', { status: 'cancelled', cancelledBy: 'partner' }],
  ['The trip ended early', 'The trip ended early', { status: 'failed', startedAt: toIso(NOW) }],
  ['Ride closed', 'Tracking has stopped', { status: 'failed', endReason: 'closed_by_rider' }],
])('tells the rider "%s" and a viewer "%s"', (riderHeadline, viewerHeadline, fields) => {
  const ride = createRide(fields);

  expect([getRideHeadline(ride, NOW), getViewerHeadline(ride, NOW)]).toEqual([
    riderHeadline,
    viewerHeadline,
  ]);
});

it('omits the ETA from the headline while the phone is disconnected', () => {
  expect(getRideHeadline(createRide({ etaMin: 4 }), NOW, true)).toBe('Driver assigned');
});

it('does not call a ride that was closed while cancelling cancelled', () => {
  const ride = createRide({ status: 'failed', endReason: 'closed_while_cancelling' });

  expect(getEndingText(ride)).toEqual({
    title: 'Ride closed',
    message: 'You closed this ride before Neem Cabs had confirmed your cancellation.',
  });
});
