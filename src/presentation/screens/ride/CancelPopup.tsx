import { formatRupees, isCancellable, type Ride } from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getFailureMessage } from '../../../infrastructure/failures';
import { useCancellation, type Cancellation } from '../../../modules/rides';
import { Banner, Button, Popup } from '../../../shared/components/ui';
import type { RootNavigation } from '../../../shared/navigation/params';

const feeWords = ({ fee, feeChanged, busy }: Cancellation, partner: string): string | undefined => {
  if (fee === undefined) return busy ? `Asking ${partner} whether there is a fee…` : undefined;
  if (fee === null) return `${partner} has not said whether there is a fee. They may charge one.`;
  if (fee === 0) return 'There is no cancellation fee.';
  return `${partner} ${feeChanged ? 'now ' : ''}charges ${formatRupees(fee)} to cancel.`;
};

const proceedLabel = ({ fee, failure }: Cancellation): string => {
  if (failure) return 'Try again';
  return fee ? `Cancel and pay ${formatRupees(fee)}` : 'Cancel ride';
};

export const CancelPopup = ({
  ride,
  onClose,
}: {
  ride: Ride;
  onClose: () => void;
}): ReactElement => {
  const { partnerId, partnerName } = ride;
  const navigation = useNavigation<RootNavigation>();
  const cancellation = useCancellation(ride.id);
  const { busy, fee, feeChanged, proceed } = cancellation;
  const failure = isCancellable(ride) ? cancellation.failure : 'ride_not_cancellable';
  const retriable = failure !== 'ride_not_cancellable' && failure !== 'link_expired';

  const relink = (): void => {
    onClose();
    navigation.navigate('LinkPartner', { partnerId, partnerName });
  };
  const question = feeChanged ? 'The fee has changed' : 'Cancel this ride?';
  // A request that has left cannot be called back, so the way out must not promise that.
  const sent = busy && fee !== undefined;
  return (
    <Popup
      icon="xmark"
      accent="danger"
      title={failure ? 'Your ride is still on' : question}
      message={retriable ? feeWords(cancellation, partnerName) : undefined}
      onDismiss={onClose}
    >
      {failure && (
        <Banner
          icon="circle-exclamation"
          accent="danger"
          message={`We couldn’t cancel it. ${getFailureMessage(failure)}`}
        />
      )}
      {retriable && (
        <Button variant="danger" label={proceedLabel(cancellation)} busy={busy} onPress={proceed} />
      )}
      {failure === 'link_expired' && <Button label="Link account" onPress={relink} />}
      <Button variant="ghost" label={sent ? 'Hide' : 'Keep my ride'} onPress={onClose} />
    </Popup>
  );
};
