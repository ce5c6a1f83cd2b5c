import { canRequestCancellation, isUnfinished, mayDriverStillCome, type Ride } from '@kitna/core';
import isEqual from 'fast-deep-equal';
import type { CancelRequest, CancelStatus } from './types';

/** Returns true if the server has changed the ride's cancellation since `request` was sent. */
export const isRequestSuperseded = (request: CancelRequest, { cancellation }: Ride): boolean =>
  cancellation !== undefined && !isEqual(cancellation, request.previousCancellation);

/** Combines the server's `ride.cancellation` with this phone's latest `request`. */
export const getCancelStatus = (ride: Ride, request?: CancelRequest): CancelStatus | undefined => {
  if (!isUnfinished(ride) && !mayDriverStillCome(ride)) return undefined;
  const progress =
    request && !isRequestSuperseded(request, ride) ? request.progress : ride.cancellation;
  if (!progress) return undefined;

  const acceptedFee = request ? request.acceptedFee : 0;
  const isTooLate = progress.state !== 'pending' && !canRequestCancellation(ride);
  return isTooLate
    ? { state: 'failed', reason: 'trip_started', acceptedFee }
    : { ...progress, acceptedFee };
};
