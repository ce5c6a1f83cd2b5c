import { isUnfinished, type Ride } from '@kitna/core';
import type { ReactElement } from 'react';
import { getCancelText } from '../../../../modules/rides';
import { Button } from '../../../../shared/components/ui';
import { CARD_BUTTON_PROPS, DecisionCard } from '../DecisionCard';
import { CANCEL_ICONS } from './CancelStatusPopup';
import { RetryCancelButton } from './RetryCancelButton';
import type { CancelFlow } from './useCancelFlow';

/** A cancellation that the partner has not agreed to, with the rider's choices. */
export const CancelStatusCard = ({
  ride,
  cancelFlow: { status, isPopupOpen, isKeeping, cancelForFee, keepRide },
}: {
  ride: Ride;
  cancelFlow: CancelFlow;
}): ReactElement | null => {
  if (!status || isPopupOpen) return null;
  const cardProps = { ...CANCEL_ICONS[status.state], ...getCancelText(ride, status) };
  if (status.state === 'pending') return <DecisionCard {...cardProps} />;
  return (
    <DecisionCard {...cardProps}>
      {isUnfinished(ride) && status.state !== 'unknown' && (
        <Button
          {...CARD_BUTTON_PROPS}
          variant="outline"
          label="Keep my ride"
          busy={isKeeping}
          onPress={keepRide}
        />
      )}
      <RetryCancelButton
        {...CARD_BUTTON_PROPS}
        ride={ride}
        status={status}
        onCancel={cancelForFee}
      />
    </DecisionCard>
  );
};
