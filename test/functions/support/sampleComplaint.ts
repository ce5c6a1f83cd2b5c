import { toIso, type Complaint } from '@kitna/core';

export const createSampleComplaint = (fields: Partial<Complaint> = {}): Complaint => ({
  id: 'complaint1',
  userId: 'asha',
  rideId: 'ride1',
  partnerId: 'neem',
  partnerName: 'Neem Cabs',
  category: 'overcharged',
  description: 'The estimate was ₹276, and I paid ₹341.',
  status: 'sending',
  timeline: [],
  createdAt: toIso(Date.now()),
  updatedAt: toIso(Date.now()),
  ...fields,
});
