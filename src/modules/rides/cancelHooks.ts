import { MINUTE_MS, getRideSpan, isUnfinished, type Ride } from '@kitna/core';
import { useCallback, useEffect, useState } from 'react';
import { useServerTime } from '../../infrastructure/clock';
import { getFailureReason, type FailureReason } from '../../infrastructure/failures';
import { getCancelStatus } from './cancelStatus';
import { useKnownRides } from './hooks';
import { cancelRide } from './ridesApi';
import type { CancelFee, CancelStatus } from './types';
import { useRidesStore } from './useRidesStore';

/** How long after its expected end a driver may still come for an ended ride. */
const LATE_DRIVER_WINDOW_MS = 30 * MINUTE_MS;

export const useCancelStatus = (ride: Ride): CancelStatus | undefined => {
  const request = useRidesStore(state => state.cancelRequests[ride.id]);
  return getCancelStatus(ride, request);
};

export interface OpenCancellation {
  ride: Ride;
  status: CancelStatus;
}

/** Returns each cancellation that the partner has not agreed to, while a driver may still come. */
export const useOpenCancellations = (): OpenCancellation[] => {
  const now = useServerTime(MINUTE_MS);
  const requests = useRidesStore(state => state.cancelRequests);
  return useKnownRides().flatMap(ride => {
    const status = getCancelStatus(ride, requests[ride.id]);
    if (!status) return [];
    const isCurrent = isUnfinished(ride) || now < getRideSpan(ride).until + LATE_DRIVER_WINDOW_MS;
    return isCurrent ? { ride, status } : [];
  });
};

/** With neither field, the request is pending. */
interface FeeResult {
  fee?: CancelFee;
  failure?: FailureReason;
}

/** Requests the ride's cancellation fee on mount. The request cancels nothing. */
export const useCancelFee = (rideId: string): FeeResult & { retryRequest: () => void } => {
  const [result, setResult] = useState<FeeResult>({});
  const requestFee = useCallback((): void => {
    cancelRide({ rideId, feeOnly: true }).then(
      reply => reply.outcome === 'fee_due' && setResult({ fee: reply.fee }),
      (error: unknown) => setResult({ failure: getFailureReason(error) }),
    );
  }, [rideId]);
  useEffect(requestFee, [requestFee]);

  const retryRequest = (): void => {
    setResult({});
    requestFee();
  };
  return { ...result, retryRequest };
};
