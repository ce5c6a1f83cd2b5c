import { randomUUID } from 'node:crypto';
import type { ReplyRequest } from '../../dev/partners/complaintRoutes';
import type { PartnerComplaint } from '../../dev/partners/complaints';
import { control } from './partners';

export const createComplaintRequest = (rideId: string) => ({
  rideId,
  category: 'overcharged',
  description: 'The estimate was ₹276, and I paid ₹341.',
  complaintKey: randomUUID(),
});

export const listPartnerComplaints = (uid: string): Promise<PartnerComplaint[]> =>
  control('GET', `/complaints/${uid}`);

export const replyToComplaint = (uid: string, reply: ReplyRequest): Promise<PartnerComplaint> =>
  control('POST', `/complaints/${uid}/reply`, reply);
