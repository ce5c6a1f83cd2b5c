import {
  hasReachedPartner,
  isInComplaintWindow,
  toIso,
  type CheckedRequestOf,
  type Complaint,
  type Ride,
} from '@kitna/core';
import type { HttpsFunction } from 'firebase-functions/https';
import type { Backend } from '../backend';
import { findPartner } from '../catalog/loadCatalog';
import { listSecrets, takesComplaints, type Adapters } from '../partners/adapter';
import { callable } from '../platform/callable';
import { deriveId } from '../platform/deriveId';
import { db, readDocument, requireUser, getRideCollection } from '../platform/firestore';
import { refusal } from '../platform/refusal';
import { unpackState } from '../rides/adapterState';
import { readRide } from '../rides/rideStore';
import { getComplaintCollection, readComplaint, writeComplaintState } from './complaintStore';
import { MIN_SYNC_DELAY_MS, type ComplaintState } from './reduceComplaint';
import { FIRST_ATTEMPT_TIMEOUT_MS, syncComplaint } from './syncComplaint';

export const MAX_COMPLAINTS_PER_RIDE = 12;

const requireEligibleRide = async (riderId: string, rideId: string): Promise<Ride> => {
  const ride = (await getRideCollection(riderId).doc(rideId).get()).data();
  if (!ride) throw refusal('ride_not_found');
  if (!hasReachedPartner(ride)) throw refusal('ride_not_booked');
  if (!isInComplaintWindow(ride, Date.now())) throw refusal('complaint_too_late');

  const rideComplaints = getComplaintCollection(riderId).where('rideId', '==', rideId);
  const { count } = (await rideComplaints.count().get()).data();
  if (count >= MAX_COMPLAINTS_PER_RIDE) throw refusal('complaint_limit');
  return ride;
};

const createComplaint = (
  id: string,
  ride: Ride,
  { category, description }: CheckedRequestOf<'raiseComplaint'>,
): Complaint => {
  const createdAt = toIso(Date.now());
  return {
    id,
    userId: ride.userId,
    rideId: ride.id,
    partnerId: ride.partnerId,
    partnerName: ride.partnerName,
    category,
    description,
    status: 'sending',
    timeline: [],
    createdAt,
    updatedAt: createdAt,
  };
};

/** Undefined, with nothing written, if a concurrent request has stored the same complaint. */
const storeComplaint = async (
  complaint: Complaint,
  adapters: Adapters,
): Promise<ComplaintState | undefined> => {
  const { id, userId, rideId, partnerId } = complaint;
  const booking = (await readRide({ riderId: userId, rideId }))?.state.booking;
  const partner = booking?.partner ?? (await findPartner(partnerId));
  if (!partner || !takesComplaints(partner, adapters)) throw refusal('complaint_unsupported');

  return db().runTransaction(async transaction => {
    const { name, phone = booking?.order.rider.phone } = await requireUser(transaction, userId);
    if (await readDocument(transaction, getComplaintCollection(userId).doc(id))) return undefined;
    const state: ComplaintState = {
      complaint,
      sync: {
        partner,
        rider: { name, phone },
        rideStateJson: JSON.stringify(unpackState(booking?.state ?? {})),
        pendingAction: 'open',
        nextSyncAt: Date.now() + MIN_SYNC_DELAY_MS,
      },
    };
    writeComplaintState(transaction, state);
    return state;
  });
};

export const raiseComplaint = ({ adapters }: Backend): HttpsFunction =>
  callable('raiseComplaint', { secrets: listSecrets(adapters) }, async (request, { riderId }) => {
    const complaintId = deriveId(riderId, `complaints/${request.complaintKey}`);
    // First, because a retry must give the same complaint even after the 30 days have ended.
    if (await readComplaint({ riderId, complaintId })) return { complaintId };

    const ride = await requireEligibleRide(riderId, request.rideId);
    const state = await storeComplaint(createComplaint(complaintId, ride, request), adapters);
    if (state) await syncComplaint(state, adapters, FIRST_ATTEMPT_TIMEOUT_MS);
    return { complaintId };
  });
