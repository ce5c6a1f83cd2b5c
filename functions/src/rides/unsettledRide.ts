import type { Transaction } from 'firebase-admin/firestore';
import { getBookingCollection, getRideCreationLock, readUnfinishedRides } from './rideStore';

/**
 * Returns a refusal reason if `riderId` has an unfinished ride or a pending cancellation with
 * `partnerId`, or with any partner if that is omitted.
 */
export const findUnsettledReason = async (
  riderId: string,
  transaction: Transaction,
  partnerId?: string,
): Promise<'ride_unfinished' | 'cancellation_pending' | undefined> => {
  const matchesPartner = (id: string): boolean => partnerId === undefined || id === partnerId;
  await transaction.get(getRideCreationLock(riderId));
  const rides = await readUnfinishedRides(riderId);
  if (rides.some(ride => matchesPartner(ride.partnerId))) return 'ride_unfinished';
  // Must follow the rides query: one batch both ends a ride and stores its pending cancellation.
  const { docs } = await getBookingCollection(riderId).where('cancellation.tries', '>=', 0).get();
  const isCancelling = docs.some(doc => matchesPartner(doc.data().partner.id));
  return isCancelling ? 'cancellation_pending' : undefined;
};
