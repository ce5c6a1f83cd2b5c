import type { AdapterData } from '../partners/adapter';
import { bookingsOf } from '../rides/rideStore';

export interface BookingDetails {
  phone?: string;
  rideState: AdapterData;
}

/** All that complaints read of a ride's server-only half. */
export const readBookingDetails = async (
  riderId: string,
  rideId: string,
): Promise<BookingDetails> => {
  const booking = (await bookingsOf(riderId).doc(rideId).get()).data();
  const stateFields = Object.entries(booking?.state ?? {});
  return {
    phone: booking?.order.rider.phone,
    rideState: Object.fromEntries(stateFields.map(([name, json]) => [name, JSON.parse(json)])),
  };
};
