import { formatRupees, isCancellable, risePercent, type Ride } from '@kitna/core';
import type { ReactElement } from 'react';
import { formatCancelLabel } from '../../../modules/rides';
import { FareRise } from '../../../shared/components/booking/FareRise';
import { Button } from '../../../shared/components/ui';
import { CancelStatusCard } from './cancel/CancelStatusCard';
import type { CancelFlow } from './cancel/useCancelFlow';
import { CARD_BUTTON_PROPS, DecisionCard } from './DecisionCard';

interface RideDecisionsProps {
  ride: Ride;
  cancelFlow: CancelFlow;
}

const RaisedFareCard = ({ ride, cancelFlow }: RideDecisionsProps): ReactElement | null => {
  const { offeredFare, partnerName } = ride;
  if (!offeredFare) return null;
  const riseText = `${partnerName} now asks ${risePercent(ride, offeredFare)}% more.`;
  return (
    <DecisionCard
      icon="arrow-trend-up"
      accent="warning"
      title="The fare has gone up"
      message={isCancellable(ride) ? riseText : `${riseText} If you disagree, tell them from Help.`}
      detail={<FareRise from={ride} to={offeredFare} />}
    >
      <Button
        {...CARD_BUTTON_PROPS}
        variant="outline"
        label="Accept fare"
        busy={cancelFlow.isKeeping}
        onPress={() => cancelFlow.keepRide(offeredFare)}
      />
      {isCancellable(ride) && !cancelFlow.status && (
        <Button
          {...CARD_BUTTON_PROPS}
          variant="dangerOutline"
          label="Cancel ride"
          onPress={cancelFlow.openPopup}
        />
      )}
    </DecisionCard>
  );
};

const NoDriverCard = ({ ride, cancelFlow }: RideDecisionsProps): ReactElement | null => {
  const { noDriverFee, partnerName } = ride;
  if (noDriverFee === undefined || cancelFlow.status) return null;
  return (
    <DecisionCard
      icon="user-clock"
      accent="warning"
      title="No driver yet"
      message={`${partnerName} is still looking, and charges ${formatRupees(noDriverFee)} to cancel.`}
    >
      <Button
        {...CARD_BUTTON_PROPS}
        label="Keep waiting"
        busy={cancelFlow.isKeeping}
        onPress={cancelFlow.keepRide}
      />
      <Button
        {...CARD_BUTTON_PROPS}
        variant="dangerOutline"
        label={formatCancelLabel(noDriverFee)}
        onPress={() => cancelFlow.cancelForFee(noDriverFee)}
      />
    </DecisionCard>
  );
};

/** The choices that an unfinished ride is waiting for. */
export const RideDecisions = (props: RideDecisionsProps): ReactElement | null =>
  props.cancelFlow.status?.state === 'pending' ? null : (
    <>
      <CancelStatusCard {...props} />
      <RaisedFareCard {...props} />
      <NoDriverCard {...props} />
    </>
  );
