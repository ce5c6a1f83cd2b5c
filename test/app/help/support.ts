import { HOUR_MS, toIso, type Complaint, type PartnerSupport, type Ride } from '@kitna/core';
import { createSampleComplaint } from '../../functions/support/sampleComplaint';
import { aPartner } from '../../functions/support/samples';
import { NINE_IST } from '../account/support';
import { storeRide } from '../booking/support';
import { openBengaluru } from '../plan/support';
import { backend, RIDER_ID } from '../support';

export const SENT_AT = toIso(NINE_IST - HOUR_MS);

export const storeCompletedRide = (fields: Partial<Ride> = {}) =>
  storeRide({
    status: 'completed',
    partnerRideId: 'NEE-20&31',
    fareFinal: 235,
    rating: 2,
    endedAt: toIso(NINE_IST - 2 * HOUR_MS),
    ...fields,
  });

export const storeComplaint = (fields: Partial<Complaint> = {}) =>
  backend.put(`users/${RIDER_ID}/complaints/complaint1`, createSampleComplaint(fields));

export const storeSupport = (support?: PartnerSupport) =>
  backend.put('partners/neem', aPartner('neem', { name: 'Neem Cabs', support }));

/** One completed ride with a partner that takes complaints and has every support contact. */
export const prepareHelp = async (): Promise<void> => {
  await openBengaluru();
  jest.setSystemTime(NINE_IST);
  backend.callable('getHelpOptions').mockResolvedValue({ takesComplaints: true });
  backend.callable('decideComplaint').mockResolvedValue({});
  await storeCompletedRide();
  await storeSupport({
    phone: '08040001234',
    email: 'help@neem.example',
    url: 'https://neem.example/help',
  });
};
