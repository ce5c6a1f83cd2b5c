import { callFunction } from '../../infrastructure/callables';

export const rateRide = async (rideId: string, rating: number): Promise<void> => {
  await callFunction('rateRide', { rideId, rating });
};

/** Ends a trip that is long overdue, or whose partner has stopped responding. */
export const closeRide = async (rideId: string): Promise<void> => {
  await callFunction('closeRide', { rideId });
};
