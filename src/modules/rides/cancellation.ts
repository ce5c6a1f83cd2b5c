import { getServerTime } from '../../infrastructure/clock';
import { getFailureReason, isOutcomeUnknown } from '../../infrastructure/failures';
import { bindToStoreOwner } from '../../infrastructure/stores';
import {
  combineUnsubscribes,
  createSubscriptionSet,
  type Unsubscribe,
} from '../../infrastructure/subscriptions';
import { isRetryable } from '../../infrastructure/writes';
import { isRequestSuperseded } from './cancelStatus';
import { CANCEL_TIMEOUT_MS, cancelRide, subscribeToRideQuery } from './ridesApi';
import type { CancelFee, CancelProgress, CancelRequest } from './types';
import { getStoredRide, useRidesStore } from './useRidesStore';

const { clearCancelRequest, setCancelRequest, upsertRides } = useRidesStore.getState();

const getCancelRequest = (rideId: string): CancelRequest | undefined =>
  useRidesStore.getState().cancelRequests[rideId];

/**
 * Cancels the ride for at most `acceptedFee`, and stores the progress for `useCancelStatus`.
 * Resolves to true if the server accepted the request, and never rejects.
 */
export const submitCancellation = async (
  rideId: string,
  acceptedFee: CancelFee,
): Promise<boolean> => {
  const wasUnknown = getCancelRequest(rideId)?.progress.state === 'unknown';
  const previousCancellation = getStoredRide(rideId)?.cancellation;
  const request = { acceptedFee, previousCancellation, sentAt: getServerTime() };
  const pendingRequest: CancelRequest = { ...request, progress: { state: 'pending' } };
  const storeResult = bindToStoreOwner((progress: CancelProgress | undefined) => {
    // The listener can be faster than the reply, so the rider may already have retried or kept the ride.
    if (getCancelRequest(rideId) !== pendingRequest) return;
    if (progress) setCancelRequest(rideId, { ...request, progress });
    else clearCancelRequest(rideId);
  });

  setCancelRequest(rideId, pendingRequest);
  let progress: CancelProgress | undefined;
  try {
    const consent = acceptedFee === null ? { acceptsUnknownFee: true } : { acceptedFee };
    const reply = await cancelRide({ rideId, ...consent });
    if (reply.outcome === 'fee_due') progress = { state: 'fee_due', fee: reply.fee };
  } catch (error) {
    // A retry that does not get through proves nothing about the previous request.
    const isUnknown = isOutcomeUnknown(error) || (wasUnknown && isRetryable(error));
    progress = isUnknown
      ? { state: 'unknown' }
      : { state: 'failed', reason: getFailureReason(error) };
  }
  storeResult(progress);
  return progress === undefined;
};

/** Reads the ride once the server can no longer act on its unanswered request. */
const verifyCancellation = (rideId: string): Unsubscribe => {
  const request = getCancelRequest(rideId);
  if (!request) return () => undefined;

  let unsubscribe: Unsubscribe | undefined;
  const readRide = (): void => {
    unsubscribe = subscribeToRideQuery(rideId, {
      onResult: ({ status, data: rides }) => {
        if (status !== 'live') return;
        upsertRides(rides);
        const wasReceived = rides.some(ride => isRequestSuperseded(request, ride));
        if (wasReceived) clearCancelRequest(rideId);
        else
          setCancelRequest(rideId, { ...request, progress: { state: 'failed', reason: 'lost' } });
      },
    });
  };
  const timer = setTimeout(readRide, request.sentAt + CANCEL_TIMEOUT_MS - getServerTime());
  return () => {
    clearTimeout(timer);
    unsubscribe?.();
  };
};

/** Finds the outcome of each cancellation request that got no response. */
export const watchUnknownCancellations = (): Unsubscribe => {
  const setRideIds = createSubscriptionSet(verifyCancellation);
  return combineUnsubscribes([
    useRidesStore.subscribe(({ cancelRequests }) =>
      setRideIds(
        Object.keys(cancelRequests).filter(id => cancelRequests[id]?.progress.state === 'unknown'),
      ),
    ),
    () => setRideIds([]),
  ]);
};
