import type { Ride } from './ride';
import { MINUTE_MS, type IsoTime } from './time';

const PARTNER_FAILURE_WINDOW_MS = 30 * MINUTE_MS;

export interface PartnerFailure {
  status: 'no_driver' | 'cancelled';
  endedAt: IsoTime;
}

type EndedRide = Pick<Ride, 'partnerId' | 'status' | 'cancelledBy' | 'endedAt'>;

const getPartnerFailure = ({
  status,
  cancelledBy,
  endedAt,
}: EndedRide): PartnerFailure | undefined => {
  if (!endedAt) return undefined;
  if (status === 'no_driver') return { status, endedAt };
  return status === 'cancelled' && cancelledBy === 'partner' ? { status, endedAt } : undefined;
};

/** By partner id, the last time within 30 minutes that it found no driver or cancelled. */
export const getRecentPartnerFailures = (
  rides: readonly EndedRide[],
  now: number,
): Map<string, PartnerFailure> => {
  const failuresByPartnerId = new Map<string, PartnerFailure>();
  for (const ride of rides) {
    const failure = getPartnerFailure(ride);
    if (!failure || now - Date.parse(failure.endedAt) > PARTNER_FAILURE_WINDOW_MS) continue;
    const latestEndedAt = failuresByPartnerId.get(ride.partnerId)?.endedAt ?? '';
    if (failure.endedAt > latestEndedAt) failuresByPartnerId.set(ride.partnerId, failure);
  }
  return failuresByPartnerId;
};

export type RatedRide = Pick<Ride, 'partnerId' | 'rating' | 'createdAt'>;

/** The latest rated ride with each partner. Of two copies of one ride, the later in `rides` wins. */
export const selectLastRatedRides = (rides: readonly RatedRide[]): RatedRide[] => {
  const oldestFirst = rides
    .filter(ride => ride.rating)
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt))
    .map(({ partnerId, rating, createdAt }) => ({ partnerId, rating, createdAt }));
  const latestByPartnerId = new Map(oldestFirst.map(ride => [ride.partnerId, ride]));
  return oldestFirst.filter(ride => latestByPartnerId.get(ride.partnerId) === ride);
};
