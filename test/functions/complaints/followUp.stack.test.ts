import { DAY_MS, MINUTE_MS, toIso } from '@kitna/core';
import { describe, expect, it } from 'vitest';
import { db } from '../../../functions/src/platform/firestore';
import { refusedFor } from '../support/callDirectly';
import { createHarness } from './harness';

const createUndeliveredComplaint = async () => {
  const harness = await createHarness();
  harness.adapter.send.mockRejectedValueOnce(new Error('No answer'));
  await harness.raiseComplaint();
  return harness;
};

const createAnsweredComplaint = async () => {
  const harness = await createHarness();
  const complaintId = await harness.raiseComplaint();
  await harness.pushAnswer(complaintId);
  const decide = (decision: string, callerId?: string) =>
    harness.call('decideComplaint', { complaintId, decision }, callerId);
  return { ...harness, decide };
};

describe('an undelivered complaint', () => {
  it('reads as sending', async () => {
    const { readComplaints } = await createUndeliveredComplaint();
    expect(await readComplaints()).toMatchObject([{ status: 'sending', timeline: [] }]);
  });

  it('is sent by the sweep', async () => {
    const { advanceClock, runSweep, readComplaints } = await createUndeliveredComplaint();
    advanceClock(MINUTE_MS);
    await runSweep();
    expect(await readComplaints()).toMatchObject([{ status: 'sent' }]);
  });

  it('is retried once by two concurrent sweeps', async () => {
    const { advanceClock, runSweep, getSentActions } = await createUndeliveredComplaint();
    advanceClock(MINUTE_MS);
    await Promise.all([runSweep(), runSweep()]);
    expect(getSentActions()).toEqual(['open', 'open']);
  });

  it('expires after 30 days', async () => {
    const { advanceClock, runSweep, readComplaints } = await createUndeliveredComplaint();
    advanceClock(30 * DAY_MS);
    await runSweep();
    expect(await readComplaints()).toMatchObject([
      { status: 'closed', timeline: [{ type: 'expired' }] },
    ]);
  });
});

describe('an answer', () => {
  it('is found by polling', async () => {
    const { adapter, raiseComplaint, advanceClock, runSweep, readComplaints } =
      await createHarness();
    await raiseComplaint();
    adapter.fetchReply.mockResolvedValue({ type: 'answer', repliedAt: toIso(1), refund: 65 });
    advanceClock(MINUTE_MS);
    await runSweep();
    expect(await readComplaints()).toMatchObject([
      { status: 'answered', timeline: [{ type: 'sent' }, { type: 'answer', refund: 65 }] },
    ]);
  });

  it('is ignored if another partner pushes it', async () => {
    const { raiseComplaint, pushAnswer, readComplaints } = await createHarness();
    await pushAnswer(await raiseComplaint(), 'koel');
    expect(await readComplaints()).toMatchObject([{ status: 'sent' }]);
  });
});

describe('decideComplaint', () => {
  it.each([
    ['accept', 'resolved', 'close'],
    ['close', 'closed', 'close'],
    ['escalate', 'sent', 'escalate'],
  ])('%s gives the status %s and sends %s', async (decision, status, action) => {
    const { decide, readComplaints, getSentActions } = await createAnsweredComplaint();
    await decide(decision);
    expect(await readComplaints()).toMatchObject([{ status }]);
    expect(getSentActions()).toEqual(['open', action]);
  });

  it.each(['accept', 'close', 'escalate'])('sends a repeated %s once', async decision => {
    const { decide, getSentActions } = await createAnsweredComplaint();
    await decide(decision);
    await decide(decision);
    expect(getSentActions()).toHaveLength(2);
  });

  it('retries a close that the partner did not receive', async () => {
    const { adapter, decide, advanceClock, runSweep, getSentActions } =
      await createAnsweredComplaint();
    adapter.send.mockRejectedValueOnce(new Error('No answer'));
    await decide('accept');
    advanceClock(MINUTE_MS);
    await runSweep();
    expect(getSentActions()).toEqual(['open', 'close', 'close']);
  });

  it('removes the server-only document once the partner has the close', async () => {
    const { decide, riderId } = await createAnsweredComplaint();
    await decide('accept');
    expect((await db().collection(`users/${riderId}/complaintSyncs`).get()).size).toBe(0);
  });

  it('refuses to escalate a resolved complaint', async () => {
    const { decide } = await createAnsweredComplaint();
    await decide('accept');
    await expect(decide('escalate')).rejects.toMatchObject(refusedFor('decision_not_allowed'));
  });

  it("refuses another rider's complaint", async () => {
    const { decide, readComplaints } = await createAnsweredComplaint();
    await expect(decide('accept', 'stranger')).rejects.toMatchObject(
      refusedFor('complaint_not_found'),
    );
    expect(await readComplaints()).toMatchObject([{ status: 'answered' }]);
  });
});
