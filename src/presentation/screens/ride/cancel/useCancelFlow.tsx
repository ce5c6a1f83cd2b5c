import { isUnfinished, type Fare, type PricedQuote, type Ride } from '@kitna/core';
import { useState, type ReactNode } from 'react';
import { runWrite } from '../../../../infrastructure/writes';
import {
  clearCancelRequest,
  createKeepRideWrite,
  submitCancellation,
  useCancelStatus,
  type CancelFee,
  type CancelStatus,
} from '../../../../modules/rides';
import { CancelPopup } from './CancelPopup';
import { CancelStatusPopup } from './CancelStatusPopup';

export interface CancelFlow {
  status?: CancelStatus;
  /** The quote that the rider chose to book once this ride is cancelled. */
  switchQuote?: PricedQuote;
  isPopupOpen: boolean;
  /** A `keepRide` call is pending. */
  isKeeping: boolean;
  /** Shows the fee and asks for consent. */
  openPopup: (switchQuote?: PricedQuote) => void;
  /** Cancels without asking, so the caller must have shown `acceptedFee`. */
  cancelForFee: (acceptedFee: CancelFee) => void;
  keepRide: (acceptedFare?: Fare) => void;
  popup: ReactNode;
}

/** The rider's choice between cancelling and keeping a ride, shared by every part of its screen. */
export const useCancelFlow = (ride: Ride): CancelFlow => {
  const status = useCancelStatus(ride);
  const [popupStep, setPopupStep] = useState<'consent' | 'status'>();
  const [switchQuote, setSwitchQuote] = useState<PricedQuote>();
  const [isKeeping, setIsKeeping] = useState(false);

  const openPopup = (quote?: PricedQuote): void => {
    setSwitchQuote(quote);
    setPopupStep('consent');
  };
  const hidePopup = (): void => setPopupStep(undefined);
  const resetFlow = (): void => {
    setSwitchQuote(undefined);
    hidePopup();
  };
  const cancelForFee = (acceptedFee: CancelFee): void =>
    void submitCancellation(ride.id, acceptedFee).then(isAccepted => isAccepted && hidePopup());
  const handleConsent = (acceptedFee: CancelFee): void => {
    cancelForFee(acceptedFee);
    setPopupStep('status');
  };
  const keepRide = (acceptedFare?: Fare): void => {
    resetFlow();
    clearCancelRequest(ride.id);
    // A request that the server never stored leaves nothing to withdraw.
    if (!acceptedFare && !ride.cancellation && ride.noDriverFee === undefined) return;
    setIsKeeping(true);
    void runWrite(createKeepRideWrite(ride.id, acceptedFare)).then(() => setIsKeeping(false));
  };

  const renderPopup = (): ReactNode => {
    if (!popupStep || !isUnfinished(ride)) return undefined;
    if (popupStep === 'consent') {
      return (
        <CancelPopup
          ride={ride}
          switchQuote={switchQuote}
          onConfirm={handleConsent}
          onClose={resetFlow}
        />
      );
    }
    return (
      status && (
        <CancelStatusPopup
          ride={ride}
          status={status}
          onCancel={cancelForFee}
          onKeep={keepRide}
          onHide={hidePopup}
        />
      )
    );
  };

  const popup = renderPopup();
  const isPopupOpen = popup !== undefined;
  return { status, switchQuote, isPopupOpen, isKeeping, openPopup, cancelForFee, keepRide, popup };
};
