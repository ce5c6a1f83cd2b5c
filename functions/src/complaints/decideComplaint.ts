import { hasTimelineEntry } from '@kitna/core';
import type { HttpsFunction } from 'firebase-functions/https';
import type { Backend } from '../backend';
import { listSecrets } from '../partners/adapter';
import { callable } from '../platform/callable';
import { refusal } from '../platform/refusal';
import { dispatchComplaintEvent, readComplaint } from './complaintStore';
import { FIRST_ATTEMPT_TIMEOUT_MS, syncComplaint } from './syncComplaint';

/** Repeating a decision that is already recorded succeeds and changes nothing. */
export const decideComplaint = ({ adapters }: Backend): HttpsFunction =>
  callable(
    'decideComplaint',
    { secrets: listSecrets(adapters) },
    async ({ complaintId, decision }, { riderId }) => {
      const key = { riderId, complaintId };
      const state = await dispatchComplaintEvent(key, { type: 'rider_decided', decision });
      if (state) {
        await syncComplaint(state, adapters, FIRST_ATTEMPT_TIMEOUT_MS);
        return {};
      }
      const complaint = await readComplaint(key);
      if (!complaint) throw refusal('complaint_not_found');
      if (!hasTimelineEntry(complaint, decision)) throw refusal('decision_not_allowed');
      return {};
    },
  );
