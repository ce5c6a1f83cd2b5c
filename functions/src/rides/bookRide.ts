import {
  clashWith,
  offerId,
  riseNeedsConsent,
  type CheckedRequestOf,
  type Replies,
  type User,
} from '@kitna/core';
import { GrpcStatus, type Transaction } from 'firebase-admin/firestore';
import type { HttpsFunction } from 'firebase-functions/https';
import { createHash } from 'node:crypto';
import type { Backend } from '../backend';
import { TokenRefusal, secretsOf, type Adapters } from '../partners/adapter';
import { requireLink } from '../partners/linkStore';
import { callable } from '../platform/callable';
import { db, requireUser, ridesOf } from '../platform/firestore';
import { ignoreCode } from '../platform/ignoreCode';
import { refusal } from '../platform/refusal';
import { askPartner, type QuotedOffer } from '../quotes/askPartner';
import { planSearch, withSearch, type SearchPlan } from '../quotes/search';
import { FIRST_TURN, newRide, type RideRequest } from './newRide';
import { createRide, getRideCreationLock, readUnfinishedRides } from './rideStore';
import { queueLook } from './turns';

/** Partners use it as their idempotency key, so two riders' equal keys must not meet. */
const rideIdFor = (riderId: string, bookingKey: string): string =>
  createHash('sha256').update(`${riderId}/${bookingKey}`).digest('hex').slice(0, 32);

const requireFreeRider = async (
  transaction: Transaction,
  { riderId, rideId, partner, trip }: RideRequest,
): Promise<User> => {
  const [user, rides] = await Promise.all([
    requireUser(transaction, riderId),
    readUnfinishedRides(riderId),
  ]);
  if (partner.needsLink) await requireLink(transaction, riderId, partner.id);
  const otherRides = rides.filter(ride => ride.id !== rideId);
  const clash = clashWith(trip, otherRides, Date.now());
  if (clash) throw refusal(clash.reason, { rideId: clash.rideId });
  return user;
};

const freshOffer = async (
  { riderId, partner, quote }: RideRequest,
  plan: SearchPlan,
  adapters: Adapters,
): Promise<QuotedOffer> => {
  const { offers, unavailable, error } = await withSearch(plan, search =>
    askPartner(partner, search, { adapters, riderId }),
  );
  if (error instanceof TokenRefusal) throw refusal('link_expired');
  if (unavailable && unavailable !== 'no_vehicles') throw refusal('partner_unavailable');
  const same = offers.find(offer => offer.quote.id === offerId(partner.id, quote));
  if (!same) throw refusal('offer_gone');
  return same;
};

/** Does nothing if the ride exists. Starts over if a concurrent booking commits first. */
const writeRide = async (request: RideRequest, offer: QuotedOffer): Promise<void> => {
  // Read outside the transaction, where two bookings that had both read them would deadlock.
  const [lock, ride] = await Promise.all([
    getRideCreationLock(request.riderId).get(),
    ridesOf(request.riderId).doc(request.rideId).get(),
  ]);
  if (ride.exists) return;

  const isCommitted = await db()
    .runTransaction(async transaction => {
      const { name } = await requireFreeRider(transaction, request);
      createRide(transaction, newRide(request, offer, name), lock);
      return true;
    })
    .catch(ignoreCode(GrpcStatus.FAILED_PRECONDITION))
    .catch(ignoreCode(GrpcStatus.ALREADY_EXISTS));
  if (!isCommitted) await writeRide(request, offer);
};

const book = async (
  asked: CheckedRequestOf<'bookRide'>,
  riderId: string,
  { adapters, scheduler }: Backend,
): Promise<Replies['bookRide']> => {
  const rideId = rideIdFor(riderId, asked.bookingKey);
  // First, since a retry must give the same ride whatever has changed meanwhile.
  if ((await ridesOf(riderId).doc(rideId).get()).exists) return { outcome: 'booked', rideId };

  const plan = await planSearch(asked.trip, asked.quote.partnerId);
  const [partner] = plan.partners;
  if (!partner?.paymentMethods.includes(asked.paymentMethod)) throw refusal('payment_unsupported');
  const request = { ...asked, riderId, rideId, partner, tripKind: plan.tripKind };
  // Checked again when the ride is written; this spares the rider a wait for a price first.
  await db().runTransaction(reader => requireFreeRider(reader, request), { readOnly: true });

  const offer = await freshOffer(request, plan, adapters);
  if (riseNeedsConsent(asked.quote, offer.quote))
    return { outcome: 'price_changed', quote: offer.quote };

  await writeRide(request, offer);
  await queueLook(scheduler, { riderId, rideId, turn: FIRST_TURN }, 0);
  return { outcome: 'booked', rideId };
};

/** Answers at `searching`; the `followRide` task then books with the partner. */
export const bookRide = (backend: Backend): HttpsFunction =>
  callable('bookRide', { secrets: secretsOf(backend.adapters) }, (asked, { riderId }) =>
    book(asked, riderId, backend),
  );
