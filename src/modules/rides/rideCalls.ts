import { call } from '../../infrastructure/callables';

export const rateRide = async (rideId: string, rating: number): Promise<void> => {
  await call('rateRide', { rideId, rating });
};

/** Ends a trip whose partner has gone silent. */
export const closeRide = async (rideId: string): Promise<void> => {
  await call('closeRide', { rideId });
};
