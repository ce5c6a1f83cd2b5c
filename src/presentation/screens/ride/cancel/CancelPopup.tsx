import { formatFare, isCancellable, type PricedQuote, type Ride } from '@kitna/core';
import type { ReactElement } from 'react';
import { getFailureMessage } from '../../../../infrastructure/failures';
import {
  formatCancelFee,
  formatCancelLabel,
  useCancelFee,
  type CancelFee,
} from '../../../../modules/rides';
import { Banner, Button, Popup } from '../../../../shared/components/ui';
import { RelinkButton } from './RelinkButton';

interface CancelPopupProps {
  ride: Ride;
  /** The quote that the rider will book instead. */
  switchQuote?: PricedQuote;
  onConfirm: (acceptedFee: CancelFee) => void;
  onClose: () => void;
}

/** Shows the partner's fee and asks for the rider's consent. Nothing is cancelled before `onConfirm`. */
export const CancelPopup = ({
  ride,
  switchQuote,
  onConfirm,
  onClose,
}: CancelPopupProps): ReactElement => {
  const { partnerName } = ride;
  const { fee, failure: feeFailure, retryRequest } = useCancelFee(ride.id);
  const failure = isCancellable(ride) ? feeFailure : 'ride_not_cancellable';
  const keepButton = <Button variant="ghost" label="Keep my ride" onPress={onClose} />;

  if (failure) {
    const isRetryable = failure !== 'ride_not_cancellable' && failure !== 'link_expired';
    return (
      <Popup
        icon="circle-exclamation"
        accent="danger"
        title="Your ride is still on"
        message={`We couldn’t cancel it. ${getFailureMessage(failure)}`}
        onDismiss={onClose}
      >
        {isRetryable && <Button variant="danger" label="Try again" onPress={retryRequest} />}
        {failure === 'link_expired' && <RelinkButton ride={ride} onNavigate={onClose} />}
        {keepButton}
      </Popup>
    );
  }

  const feeText =
    fee === undefined
      ? `Asking ${partnerName} whether there is a fee…`
      : formatCancelFee(fee, partnerName);
  const question = switchQuote
    ? ({
        icon: 'right-left',
        accent: 'primary',
        title: `Switch to ${switchQuote.partnerName}?`,
        message: `We’ll cancel with ${partnerName} first. Then you can book for ${formatFare(switchQuote)}. ${feeText}`,
      } as const)
    : ({ icon: 'xmark', accent: 'danger', title: 'Cancel this ride?', message: feeText } as const);
  const isSwitchWithoutFee = switchQuote !== undefined && !fee;
  return (
    <Popup {...question} onDismiss={onClose}>
      {switchQuote && ride.driver && (
        <Banner icon="user-check" message={`${partnerName} has just found you a driver.`} />
      )}
      <Button
        variant={isSwitchWithoutFee ? 'primary' : 'danger'}
        label={isSwitchWithoutFee ? 'Cancel and switch' : formatCancelLabel(fee)}
        busy={fee === undefined}
        onPress={() => fee !== undefined && onConfirm(fee)}
      />
      {keepButton}
    </Popup>
  );
};
