import { MINUTE_MS, type RequestOf } from '@kitna/core';
import { useCallback, useEffect, useState } from 'react';
import { callFunction } from '../../infrastructure/callables';
import { getFailureReason, type FailureReason } from '../../infrastructure/failures';

/** The server may wait on the partner twice: for the fee, and then to cancel. */
const CANCEL_TIMEOUT_MS = MINUTE_MS;

interface Progress {
  busy: boolean;
  /** Undefined until the partner has been asked; null when it would not say. */
  fee?: number | null;
  /** The partner named this fee after the rider had agreed to another. */
  feeChanged?: boolean;
  failure?: FailureReason;
}

export interface Cancellation extends Progress {
  /** Cancels at the fee shown or, with none shown yet, asks for it again. */
  proceed: () => void;
}

type Consent = Omit<RequestOf<'cancelRide'>, 'rideId'>;

const consentTo = (fee: Progress['fee']): Consent => {
  if (fee === undefined) return { feeOnly: true };
  return fee === null ? { acceptsUnknownFee: true } : { acceptedFee: fee };
};

/** Asks for the fee at once. After cancelling it stays busy, until the ride itself shows its end. */
export const useCancellation = (rideId: string): Cancellation => {
  const [progress, setProgress] = useState<Progress>({ busy: true });

  const send = useCallback(
    (fee: Progress['fee']): void => {
      callFunction('cancelRide', { rideId, ...consentTo(fee) }, CANCEL_TIMEOUT_MS).then(
        reply => {
          if (reply.outcome !== 'fee_due') return;
          const feeChanged = fee !== undefined && reply.fee !== null;
          setProgress({ busy: false, fee: reply.fee, feeChanged });
        },
        (error: unknown) => setProgress({ busy: false, fee, failure: getFailureReason(error) }),
      );
    },
    [rideId],
  );
  useEffect(() => send(undefined), [send]);

  const proceed = (): void => {
    setProgress({ ...progress, busy: true, failure: undefined });
    send(progress.fee);
  };
  return { ...progress, proceed };
};
