import type { Ride } from './ride';
import { MINUTE_MS, type IsoTime } from './time';

export const PARTNER_FAILURE_WINDOW_MS = 30 * MINUTE_MS;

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

/** By partner id, the rating of the rider's latest rated ride. */
export const getLastPartnerRatings = (
  rides: readonly Pick<Ride, 'partnerId' | 'rating' | 'createdAt'>[],
): Map<string, number> =>
  new Map(
    [...rides]
      .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt))
      .flatMap(({ partnerId, rating }) => (rating ? [[partnerId, rating] as const] : [])),
  );
