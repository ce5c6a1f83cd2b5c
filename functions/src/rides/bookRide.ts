import {
  findRideConflict,
  offerId,
  riseNeedsConsent,
  type CheckedRequestOf,
  type Replies,
  type Ride,
  type RideConflict,
  type User,
} from '@kitna/core';
import { GrpcStatus, type DocumentSnapshot } from 'firebase-admin/firestore';
import type { HttpsFunction } from 'firebase-functions/https';
import type { Backend } from '../backend';
import { TokenRefusal, listSecrets, type Adapters } from '../partners/adapter';
import { requireLink } from '../partners/linkStore';
import { callable } from '../platform/callable';
import { deriveId } from '../platform/deriveId';
import { db, requireUser, getRideCollection, type DocumentReader } from '../platform/firestore';
import { ignoreCode } from '../platform/ignoreCode';
import { refusal } from '../platform/refusal';
import { askPartner, type QuotedOffer } from '../quotes/askPartner';
import { planSearch, withSearch, type SearchPlan } from '../quotes/search';
import { packState } from './adapterState';
import { scheduleTask } from './dispatchRideEvent';
import { FIRST_SEQUENCE_NUMBER, createRideState, type RideRequest } from './machine/initialState';
import { createRide, getRideCreationLock, readUnfinishedRides } from './rideStore';

const requireEligibleRider = async (
  reader: DocumentReader,
  { riderId, partner }: RideRequest,
): Promise<User> => {
  const user = await requireUser(reader, riderId);
  if (partner.needsLink) await requireLink(reader, riderId, partner.id);
  return user;
};

const readOtherRides = async ({ riderId, rideId }: RideRequest): Promise<Ride[]> =>
  (await readUnfinishedRides(riderId)).filter(ride => ride.id !== rideId);

const refuseConflict = (conflict: RideConflict | undefined): void => {
  if (conflict) throw refusal(conflict.reason, { rideId: conflict.rideId });
};

const fetchFreshOffer = async (
  { riderId, partner, quote }: RideRequest,
  plan: SearchPlan,
  adapters: Adapters,
): Promise<QuotedOffer> => {
  const { offers, unavailable, error } = await withSearch(plan, search =>
    askPartner(partner, search, { adapters, riderId }),
  );
  if (error instanceof TokenRefusal) throw refusal('link_expired');
  if (unavailable && unavailable !== 'no_vehicles') throw refusal('partner_unavailable');
  const freshOffer = offers.find(offer => offer.quote.id === offerId(partner.id, quote));
  if (!freshOffer) throw refusal('offer_gone');
  return freshOffer;
};

/** Returns false, with nothing written, if another ride was created since `lock` was read. */
const commitRide = async (
  request: RideRequest,
  offer: QuotedOffer,
  lock: DocumentSnapshot,
): Promise<boolean> => {
  const isCommitted = await db()
    .runTransaction(async transaction => {
      const { name } = await requireEligibleRider(transaction, request);
      const details = { quote: offer.quote, adapterState: packState(offer.ref), riderName: name };
      createRide(transaction, createRideState(request, details, Date.now()), lock);
      return true;
    })
    .catch(ignoreCode(GrpcStatus.FAILED_PRECONDITION))
    .catch(ignoreCode(GrpcStatus.ALREADY_EXISTS));
  return isCommitted ?? false;
};

const handleBooking = async (
  input: CheckedRequestOf<'bookRide'>,
  riderId: string,
  adapters: Adapters,
): Promise<Replies['bookRide']> => {
  const rideId = deriveId(riderId, input.bookingKey);
  // `lock` is read before the rider's rides, so that `commitRide` detects any ride created later.
  const [existingRide, lock] = (await db().getAll(
    getRideCollection(riderId).doc(rideId),
    getRideCreationLock(riderId),
  )) as [DocumentSnapshot, DocumentSnapshot];
  // First, since a retry must give the same ride whatever has changed meanwhile.
  if (existingRide.exists) return { outcome: 'booked', rideId };

  const plan = await planSearch(input.trip, input.quote.partnerId);
  const [partner] = plan.partners;
  if (!partner?.paymentMethods.includes(input.paymentMethod)) throw refusal('payment_unsupported');
  const note = (adapters[partner.adapter]?.acceptsNote && input.note) || undefined;
  const request = { ...input, note, riderId, rideId, partner, tripKind: plan.tripKind };
  const [otherRides] = await Promise.all([
    readOtherRides(request),
    requireEligibleRider(db(), request),
  ]);
  const conflict = findRideConflict(input.trip, otherRides, Date.now());
  if (conflict?.reason === 'ride_active') refuseConflict(conflict);

  const offer = await fetchFreshOffer(request, plan, adapters);
  // An overlap depends on the duration, which only the fresh offer states.
  refuseConflict(findRideConflict(input.trip, otherRides, Date.now(), offer.quote.durationMin));
  if (riseNeedsConsent(input.quote, offer.quote))
    return { outcome: 'price_changed', quote: offer.quote };

  // A retry follows only another booking's commit, so the rider's rate limit bounds the recursion.
  if (!(await commitRide(request, offer, lock))) return handleBooking(input, riderId, adapters);
  return { outcome: 'booked', rideId };
};

/** Answers at `searching`; the `followRide` task then books with the partner. */
export const bookRide = (backend: Backend): HttpsFunction =>
  callable('bookRide', { secrets: listSecrets(backend.adapters) }, async (input, { riderId }) => {
    const reply = await handleBooking(input, riderId, backend.adapters);
    // Also for an existing ride, whose first request may have failed between the commit and here.
    if (reply.outcome === 'booked') {
      const task = { riderId, rideId: reply.rideId, sequenceNumber: FIRST_SEQUENCE_NUMBER };
      await scheduleTask(task, 0, backend);
    }
    return reply;
  });
