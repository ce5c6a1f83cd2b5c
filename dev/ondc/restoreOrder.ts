import { randomUUID } from 'node:crypto';
import {
  DOMAIN,
  type OrderIds,
  type Transaction,
} from '../../functions/src/partners/ondc/protocol';
import { book, type Booking } from '../partners/bookings';
import { BUYER_ID } from './config';
import { openDeal, tieToRide } from './deals';
import { sellers } from './sellers';

/** An order that a seller accepted before this process started. */
interface ExistingOrder {
  transaction: Transaction;
  ids: OrderIds;
  booking: Booking;
}

/** Makes the seller hold the order. It sends no callback. */
export const restoreOrder = ({ transaction, ids, booking }: ExistingOrder): void => {
  const { partnerId, partnerRideId, riderId, rideId, status, trip, offer } = booking;
  const seller = sellers.get(partnerId);
  if (!seller) throw new Error(`No seller has the partnerId ${partnerId}`);

  const deal = openDeal({
    seller,
    context: {
      domain: DOMAIN,
      action: 'search',
      version: seller.version,
      transaction_id: transaction.transactionId,
      message_id: randomUUID(),
      bap_id: BUYER_ID,
      location: { city: { code: transaction.cityCode } },
    },
    riderId,
    category: 'ON_DEMAND_TRIP',
    stops: { pickup: trip.pickup, drop: trip.drop, scheduledAt: undefined },
    fulfillmentId: ids.fulfillmentId,
    itemId: ids.itemId,
    offer,
  });
  tieToRide(deal, rideId);
  Object.assign(book(booking), { partnerRideId, status });
};
