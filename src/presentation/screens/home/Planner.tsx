import { isScheduleOptional, type City, type RideType, type Stop } from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { chooseDeparture, useDeparture, usePickup, type StopEnd } from '../../../modules/trip';
import { DepartureButton } from '../../../shared/components/trip/DepartureButton';
import { STOP_END_TEXT, StopButton } from '../../../shared/components/trip/StopButton';
import { Button, StopLine, StopsCard, Text } from '../../../shared/components/ui';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import type { RootNavigation } from '../../../shared/navigation/params';
import { useIsScreenVisible } from '../../../shared/navigation/useIsScreenVisible';
import { useOpenCompare } from '../../../shared/navigation/useOpenCompare';
import { space } from '../../../shared/theme';
import { LikelyTripRow } from './LikelyTripRow';
import { PlaceShortcuts } from './PlaceShortcuts';
import { RideTypeTabs } from './RideTypeTabs';

export const Planner = ({ rideType, city }: { rideType: RideType; city?: City }): ReactElement => {
  const navigation = useNavigation<RootNavigation>();
  const openCompare = useOpenCompare();
  const pickup = usePickup();
  const departure = useDeparture(useIsScreenVisible());
  const canSchedule = isScheduleOptional(rideType);
  const scheduledAt = canSchedule ? departure : undefined;
  const terms = { rideType, scheduledAt };
  const isStacked = useLargeText();
  const isRental = rideType === 'rental';

  const openSearch = (end: StopEnd, drop?: Stop): void =>
    navigation.navigate('Search', { end, trip: { ...terms, drop } });
  const compareTripTo = (drop: Stop): void =>
    pickup.stop ? openCompare({ ...terms, pickup: pickup.stop, drop }) : openSearch('pickup', drop);
  const openPackages = (): void =>
    navigation.navigate('RentalPackage', { trip: { ...terms, pickup: pickup.stop } });

  const dropRow = (
    <View style={isStacked ? styles.stackedDropRow : styles.dropRow}>
      <View style={isStacked ? styles.stackedDropLine : styles.dropLine}>
        <StopLine end="drop" onPress={() => openSearch('drop')}>
          <Text variant="heading">{STOP_END_TEXT.drop.prompt}</Text>
          {isRental && (
            <Text variant="caption" color="secondary">
              Optional
            </Text>
          )}
        </StopLine>
      </View>
      {canSchedule && <DepartureButton scheduledAt={scheduledAt} onChange={chooseDeparture} />}
    </View>
  );
  return (
    <>
      <RideTypeTabs value={rideType} city={city} />
      <StopsCard
        pickup={<StopButton end="pickup" {...pickup} onPress={() => openSearch('pickup')} />}
        drop={dropRow}
      />
      {isRental ? (
        <Button label="Compare rentals" onPress={openPackages} />
      ) : (
        <View>
          <PlaceShortcuts onChoose={compareTripTo} />
          <LikelyTripRow scheduledAt={scheduledAt} />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  dropRow: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingRight: space.md },
  dropLine: { flex: 1 },
  stackedDropRow: { alignItems: 'flex-end', paddingRight: space.md, paddingBottom: space.xs },
  stackedDropLine: { alignSelf: 'stretch' },
});
