import { idSchema } from '@kitna/core';
import type { ComplaintHost } from '../partners/complaintAdapter';
import { dispatchComplaintEvent, readComplaint } from './complaintStore';
import { parseReply } from './parseReply';

export const complaintHost: ComplaintHost = {
  pushComplaintReply: async ({ partnerId, ...key }, reply) => {
    if (!idSchema.array().safeParse([key.riderId, key.complaintId]).success) return;
    const complaint = await readComplaint(key);
    if (complaint?.partnerId !== partnerId) return;
    await dispatchComplaintEvent(key, { type: 'partner_reported', reply: parseReply(reply) });
  },
};
