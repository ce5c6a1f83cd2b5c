import type { Transaction } from 'firebase-admin/firestore';
import { bookingsOf, readUnfinishedRides } from './rideStore';

/** The refusal to give while a rider still has business with any partner, or with the one named. */
export const unsettledRideOf = async (
  riderId: string,
  transaction: Transaction,
  partnerId?: string,
): Promise<'ride_unfinished' | 'cancellation_pending' | undefined> => {
  const counts = (id: string): boolean => partnerId === undefined || id === partnerId;
  const rides = await readUnfinishedRides(transaction, riderId);
  if (rides.some(ride => counts(ride.partnerId))) return 'ride_unfinished';
  const { docs } = await transaction.get(bookingsOf(riderId).where('cancellation.tries', '>=', 0));
  return docs.some(doc => counts(doc.data().partner.id)) ? 'cancellation_pending' : undefined;
};
