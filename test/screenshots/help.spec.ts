import {
  DAY_MS,
  HOUR_MS,
  toIso,
  type Complaint,
  type ComplaintEntry,
  type Ride,
} from '@kitna/core';
import type { Page } from '@playwright/test';
import { arriveHome } from '../e2e/support/booking';
import { rideRows } from '../e2e/support/history';
import { createSampleComplaint } from '../functions/support/sampleComplaint';
import { INDIRANAGAR, KORAMANGALA } from '../functions/support/samples';
import { storeRide } from '../functions/support/storeRide';
import { db } from '../support/admin';
import { fillField, openStoredRide, pressButton } from './support/actions';
import { test } from './support/fixtures';
import { LONG_NAMES } from './support/longNames';

const getPastTime = (hourCount: number) => toIso(Date.now() - hourCount * HOUR_MS);

const PARTNER = { partnerId: 'tulsi', partnerName: 'Tulsi Auto' };

const RIDE: Partial<Ride> = {
  ...PARTNER,
  partnerRideId: 'TUL-20931',
  status: 'completed',
  vehicleKind: 'auto',
  vehicleClass: 'Auto',
  trip: {
    rideType: 'auto',
    pickup: { ...INDIRANAGAR, name: 'Indiranagar', address: 'Indiranagar, Bengaluru' },
    drop: { ...KORAMANGALA, name: 'Koramangala', address: 'Koramangala, Bengaluru' },
  },
  fareMin: 276,
  fareMax: 276,
  fareFinal: 341,
  startedAt: getPastTime(28),
  endedAt: getPastTime(27),
};

const SENT: ComplaintEntry = { type: 'sent', at: getPastTime(26) };
const ANSWER: ComplaintEntry = {
  type: 'answer',
  at: getPastTime(2),
  refund: 65,
  message: 'We are sorry. The refund will reach you in 3 days.',
};

const STATES: Record<string, [expectedText: string, Partial<Complaint>]> = {
  sending: ['has not confirmed getting it', { updatedAt: getPastTime(1) }],
  sent: ['Waiting for', { status: 'sent', timeline: [SENT], answerDueAt: getPastTime(-20) }],
  overdue: ['is overdue', { status: 'sent', timeline: [SENT], answerDueAt: getPastTime(2) }],
  resolved: [
    'You accepted',
    { status: 'resolved', timeline: [SENT, ANSWER, { type: 'accept', at: getPastTime(1) }] },
  ],
  answered: ['Not resolved', { status: 'answered', timeline: [SENT, ANSWER] }],
};

const storeComplaint = (userId: string, fields: Partial<Complaint> = {}) =>
  db
    .doc(`users/${userId}/complaints/complaint1`)
    .set(createSampleComplaint({ ...PARTNER, userId, ...fields }));

const openFromMenu = async (page: Page, entry: string): Promise<void> => {
  await pressButton(page, 'Open menu');
  await pressButton(page, entry);
};

test('Help, and each state of a complaint', async ({ page, rider, captureScreen }) => {
  await arriveHome(page, rider);
  await storeRide(rider.uid, RIDE);
  await openFromMenu(page, 'Your rides');
  await rideRows(page).click();
  await pressButton(page, 'Get help');
  await captureScreen('help', 'What went wrong?');

  await pressButton(page, 'I was charged too much');
  await captureScreen('help-form', 'Send complaint');
  await pressButton(page, 'Back');

  for (const [stateName, [expectedText, fields]] of Object.entries(STATES)) {
    await storeComplaint(rider.uid, fields);
    await captureScreen(`help-${stateName}`, expectedText);
  }
  await db.doc(`users/${rider.uid}/complaints/complaint1`).delete();
  await storeRide(rider.uid, { ...RIDE, endedAt: toIso(Date.now() - 31 * DAY_MS) });
  await captureScreen('help-too-late', '30 days after a ride');
});

test('an open complaint in History and Settings', async ({ page, rider, captureScreen }) => {
  await arriveHome(page, rider);
  await Promise.all([storeRide(rider.uid, RIDE), storeComplaint(rider.uid)]);
  await openFromMenu(page, 'Your rides');
  await captureScreen('help-history-tag', 'Complaint open');
  await openFromMenu(page, 'Settings');
  await pressButton(page, 'Delete account');
  await captureScreen('help-deletion-warning', 'an open complaint');
});

test('an answered complaint on Home', async ({ page, rider, captureScreen }) => {
  await arriveHome(page, rider);
  await storeComplaint(rider.uid, { status: 'answered', timeline: [SENT, ANSWER] });
  await captureScreen('home-complaint-answered', 'has answered your complaint');
});

test('Help during a ride with long names', async ({ page, rider, captureScreen }) => {
  await openStoredRide(page, rider, { ...LONG_NAMES, partnerRideId: crypto.randomUUID() });
  await captureScreen('help-live-entry');
  await pressButton(page, 'Get help');
  await captureScreen('help-live', 'What went wrong?');
  await pressButton(page, 'I felt unsafe');
  await fillField(page, 'What happened?', ' ');
  await pressButton(page, 'Send complaint');
  await captureScreen('help-form-invalid', 'Describe what happened.');
});
