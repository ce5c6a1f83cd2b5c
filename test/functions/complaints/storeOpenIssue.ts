import { DAY_MS } from '@kitna/core';
import { randomUUID } from 'node:crypto';
import type { Seller } from '../../../dev/ondc/sellers';
import { writeComplaintState } from '../../../functions/src/complaints/complaintStore';
import { writeIssueClaim } from '../../../functions/src/partners/ondc/storage/issueClaims';
import { db } from '../../support/admin';
import { createSampleComplaint } from '../support/sampleComplaint';
import { aPartner } from '../support/samples';

/** Stores a complaint as sent to `seller`. No stand-in holds it, so only the test answers it. */
export const storeOpenIssue = async (userId: string, { partnerId, subscriberId }: Seller) => {
  const [issueId, transactionId] = [randomUUID(), randomUUID()];
  await db.runTransaction(async transaction =>
    writeComplaintState(transaction, {
      complaint: createSampleComplaint({ id: issueId, userId, partnerId, status: 'sent' }),
      sync: {
        partner: aPartner(partnerId, { adapter: 'ondc', externalId: subscriberId }),
        rider: { name: 'Asha Rao' },
        rideStateJson: '{}',
        nextSyncAt: Date.now() + DAY_MS,
      },
    }),
  );
  await writeIssueClaim(issueId, { userId, partnerId, sellerId: subscriberId, transactionId });
  return { issueId, transactionId };
};
