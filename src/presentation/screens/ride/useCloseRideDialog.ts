import { isCancelling, type Ride } from '@kitna/core';
import { createCloseRideWrite } from '../../../modules/rides';
import { useConfirmDialog } from '../../../shared/hooks/useConfirmDialog';

export const useCloseRideDialog = (
  ride: Ride,
  onClosed?: () => void,
): ReturnType<typeof useConfirmDialog> => {
  const { partnerName, startedAt, driver } = ride;
  const isAwaitingPickup = !startedAt && (isCancelling(ride) || !driver);
  return useConfirmDialog({
    icon: 'flag-checkered',
    accent: 'warning',
    title: 'Close this ride?',
    message: isAwaitingPickup
      ? `A driver may still come. We’ll keep trying to cancel with ${partnerName}, and you can book another ride.`
      : `Do this only once you are out of the vehicle: tracking and SOS end here. Settle the fare with ${partnerName}.`,
    confirmLabel: 'Close ride',
    cancelLabel: isAwaitingPickup ? 'Keep waiting' : 'I’m still riding',
    write: createCloseRideWrite(ride.id),
    onConfirmed: onClosed,
  });
};
