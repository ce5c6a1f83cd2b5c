import type { Ride } from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getSetAsidePartnerIds } from '../../../../modules/quotes';
import { Button } from '../../../../shared/components/ui';
import type { RootNavigation } from '../../../../shared/navigation/params';
import { useOpenCompare } from '../../../../shared/navigation/useOpenCompare';
import { LateFareOffer } from './LateFareOffer';

/** For an ending that the rider chose. */
export const DoneActions = ({ ride, onDone }: { ride: Ride; onDone: () => void }): ReactElement => {
  const openCompare = useOpenCompare();
  return (
    <>
      <Button label="Done" onPress={onDone} />
      {ride.startedAt ? null : (
        <Button variant="ghost" label="Compare again" onPress={() => openCompare(ride.trip)} />
      )}
    </>
  );
};

/** For an ending after which the rider still needs a ride. */
export const RebookActions = ({ ride }: { ride: Ride }): ReactElement => {
  const { partnerId, partnerName, offeredFare, trip } = ride;
  const navigation = useNavigation<RootNavigation>();
  const openCompare = useOpenCompare();
  const compareOtherPartners = (): void =>
    openCompare(trip, { setAsidePartnerIds: getSetAsidePartnerIds(ride) });
  // Compare goes underneath, so that fresh fares are waiting when the consent page closes.
  const relinkPartner = (): void => {
    openCompare(trip);
    navigation.navigate('LinkPartner', { partnerId, partnerName });
  };
  return (
    <>
      {offeredFare && (
        <LateFareOffer ride={ride} fare={offeredFare} onCompareAgain={compareOtherPartners} />
      )}
      <Button
        variant={offeredFare ? 'ghost' : 'primary'}
        label="Try another partner"
        onPress={compareOtherPartners}
      />
      {ride.endReason === 'link_expired' && (
        <Button variant="ghost" label={`Link ${partnerName} again`} onPress={relinkPartner} />
      )}
    </>
  );
};
