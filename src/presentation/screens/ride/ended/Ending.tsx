import { getEndingText, type Ride } from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getSetAsidePartnerIds } from '../../../../modules/quotes';
import { formatCharge, wasEndedByRider } from '../../../../modules/rides';
import { HelpButton } from '../../../../shared/components/help/HelpButton';
import { RideStops } from '../../../../shared/components/ride/RideStops';
import { TripTerms } from '../../../../shared/components/trip/TripTerms';
import { Button, IconButton, Notice, Screen, Text } from '../../../../shared/components/ui';
import type { RootNavigation } from '../../../../shared/navigation/params';
import { useOpenCompare } from '../../../../shared/navigation/useOpenCompare';
import { space } from '../../../../shared/theme';
import { LateFareOffer } from './LateFareOffer';

const iconOf = ({ status, endReason }: Ride): string => {
  if (endReason === 'price_changed') return 'arrow-trend-up';
  if (endReason === 'link_expired') return 'link-slash';
  if (endReason === 'closed_by_rider') return 'flag-checkered';
  if (status === 'no_driver' || endReason === 'driver_dropped') return 'user-slash';
  return status === 'cancelled' ? 'xmark' : 'triangle-exclamation';
};

interface EndingProps {
  ride: Ride;
  onDone: () => void;
}

const WaysOn = ({ ride, onDone }: EndingProps): ReactElement => {
  const { partnerId, partnerName, offeredFare } = ride;
  const navigation = useNavigation<RootNavigation>();
  const openCompare = useOpenCompare();
  const compare = (): void => openCompare(ride.trip);
  // Compare goes underneath, so that fresh fares are waiting when the consent page closes.
  const relink = (): void => {
    compare();
    navigation.navigate('LinkPartner', { partnerId, partnerName });
  };

  if (wasEndedByRider(ride)) {
    return (
      <>
        <Button label="Done" onPress={onDone} />
        {ride.startedAt ? null : <Button variant="ghost" label="Compare again" onPress={compare} />}
      </>
    );
  }
  return (
    <>
      {offeredFare && <LateFareOffer ride={ride} fare={offeredFare} />}
      <Button
        variant={offeredFare ? 'ghost' : 'primary'}
        label="Try another partner"
        onPress={() => openCompare(ride.trip, { setAsidePartnerIds: getSetAsidePartnerIds(ride) })}
      />
      {ride.endReason === 'link_expired' && (
        <Button variant="ghost" label={`Link ${partnerName} again`} onPress={relink} />
      )}
    </>
  );
};

/** A ride that ended without being completed: why, what it cost, and the ways on. */
export const Ending = ({ ride, onDone }: EndingProps): ReactElement => {
  const charge = formatCharge(ride);
  return (
    <Screen
      scrolls
      leading={<IconButton icon="xmark" label="Close" onPress={onDone} />}
      footer={<WaysOn ride={ride} onDone={onDone} />}
    >
      <View style={styles.story}>
        <Notice icon={iconOf(ride)} accent="warning" haloSize={88} {...getEndingText(ride)} />
        {charge ? (
          <Text variant="strong" centred aria-live="polite">
            {charge}
          </Text>
        ) : null}
      </View>
      <TripTerms trip={ride.trip} />
      <RideStops ride={ride} />
      <HelpButton ride={ride} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  story: { flexGrow: 1, justifyContent: 'center', gap: space.lg },
});
