import type { Replies } from '@kitna/core';
import { useCallback, useEffect, useState } from 'react';
import { getFailureReason, type FailureReason } from '../../infrastructure/failures';
import { useWrite } from '../../infrastructure/useWrite';
import type { Write } from '../../infrastructure/writes';
import { cancelRide } from './ridesApi';
import { getStoredRide } from './useRidesStore';

interface FeeQuote {
  /** Undefined until the partner has been asked. Null if it states no fee. */
  fee?: number | null;
  /** The partner stated this fee after the rider had accepted another. */
  feeChanged?: boolean;
  failure?: FailureReason;
}

export interface Cancellation extends FeeQuote {
  busy: boolean;
  /** Cancels at `fee`, or requests the fee again if there is none yet. */
  proceed: () => void;
}

const createCancelWrite = (
  rideId: string,
  fee: number | null,
  onReply: (reply: Replies['cancelRide']) => void,
): Write => {
  const consent = fee === null ? { acceptsUnknownFee: true } : { acceptedFee: fee };
  return {
    key: `cancel/${rideId}`,
    subject: 'Your ride',
    verb: 'cancelled',
    send: () => cancelRide({ rideId, ...consent }).then(onReply),
    isApplied: () => getStoredRide(rideId)?.status === 'cancelled',
  };
};

/** Requests the fee on mount. After a cancellation, `busy` stays true until the caller unmounts. */
export const useCancellation = (rideId: string): Cancellation => {
  // Undefined while the fee is being requested.
  const [feeQuote, setFeeQuote] = useState<FeeQuote>();
  const [isAccepted, setIsAccepted] = useState(false);
  const { submitWrite, status, failure } = useWrite();

  const requestFee = useCallback((): void => {
    cancelRide({ rideId, feeOnly: true }).then(
      reply => reply.outcome === 'fee_due' && setFeeQuote({ fee: reply.fee }),
      (error: unknown) => setFeeQuote({ failure: getFailureReason(error) }),
    );
  }, [rideId]);
  useEffect(requestFee, [requestFee]);

  const handleReply = (reply: Replies['cancelRide']): void => {
    if (reply.outcome === 'fee_due')
      setFeeQuote({ fee: reply.fee, feeChanged: reply.fee !== null });
    else setIsAccepted(true);
  };
  const proceed = (): void => {
    if (feeQuote?.fee === undefined) {
      setFeeQuote(undefined);
      requestFee();
    } else {
      void submitWrite(createCancelWrite(rideId, feeQuote.fee, handleReply));
    }
  };

  return {
    ...feeQuote,
    failure: failure ? getFailureReason(failure.error) : feeQuote?.failure,
    busy: !feeQuote || status === 'pending' || isAccepted,
    proceed,
  };
};
