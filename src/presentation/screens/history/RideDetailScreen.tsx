import { formatDayAndClock, getEndingText, MINUTE_MS, type Ride, type Trip } from '@kitna/core';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServerTime } from '../../../infrastructure/clock';
import { useOnline } from '../../../infrastructure/connectivity';
import { getListedTime, getReturnTrip } from '../../../modules/history';
import { formatCharge, markRideSeen, useRide } from '../../../modules/rides';
import { OfflineBanner } from '../../../shared/components/connection/OfflineBanner';
import { HelpButton } from '../../../shared/components/help/HelpButton';
import { OverchargeOffer } from '../../../shared/components/help/OverchargeOffer';
import { FareDetailsCard } from '../../../shared/components/quote/FareDetailsCard';
import { FareBreakup } from '../../../shared/components/ride/FareBreakup';
import { FinalFare } from '../../../shared/components/ride/FinalFare';
import { ReceiptAndHelp } from '../../../shared/components/ride/ReceiptAndHelp';
import { RideRating } from '../../../shared/components/ride/RideRating';
import { RideRouteMap } from '../../../shared/components/ride/RideRouteMap';
import { RideStops } from '../../../shared/components/ride/RideStops';
import { TripTerms } from '../../../shared/components/trip/TripTerms';
import { Button, DetailsCard, Notice, Screen, Text } from '../../../shared/components/ui';
import { BackButton } from '../../../shared/navigation/HeaderButtons';
import type { RootScreenProps } from '../../../shared/navigation/params';
import { useOpenCompare } from '../../../shared/navigation/useOpenCompare';
import { space } from '../../../shared/theme';
import { DriverCard } from '../../../shared/components/ride/DriverCard';
import { RideNotLoaded } from '../../../shared/components/ride/RideNotLoaded';
import { getBookingRows } from './rideFacts';

const CompletedFare = ({ ride }: { ride: Ride }): ReactElement => (
  <>
    <FinalFare ride={ride} />
    <OverchargeOffer ride={ride} />
    <FareBreakup ride={ride} />
  </>
);

const EndingNotice = ({ ride }: { ride: Ride }): ReactElement => {
  const charge = formatCharge(ride);
  return (
    <Notice {...getEndingText(ride)}>
      {charge && (
        <Text variant="strong" centred>
          {charge}
        </Text>
      )}
    </Notice>
  );
};

const RebookButtons = ({ trip }: { trip: Trip }): ReactElement => {
  const openCompare = useOpenCompare();
  const returnTrip = getReturnTrip(trip);
  const shared = { disabled: !useOnline(), style: styles.action };
  return (
    <View style={styles.actions}>
      {returnTrip && (
        <Button
          {...shared}
          variant="outline"
          label="Return trip"
          onPress={() => openCompare(returnTrip)}
        />
      )}
      <Button {...shared} label="Book again" onPress={() => openCompare(trip)} />
    </View>
  );
};

export const RideDetailScreen = ({
  navigation,
  route,
}: RootScreenProps<'RideDetail'>): ReactElement => {
  const { rideId } = route.params;
  const { ride, failure } = useRide(rideId);
  useEffect(() => markRideSeen(rideId), [rideId]);
  const now = useServerTime(MINUTE_MS);
  if (!ride) return <RideNotLoaded failure={failure} onBack={navigation.goBack} />;

  const when = formatDayAndClock(getListedTime(ride), now);
  const completed = ride.status === 'completed';
  return (
    <Screen
      scrolls
      title={when}
      leading={<BackButton />}
      footer={<RebookButtons trip={ride.trip} />}
    >
      <OfflineBanner
        consequence={`${completed ? 'Rating and booking are' : 'Booking is'} off until you reconnect.`}
      />
      {completed ? <CompletedFare ride={ride} /> : <EndingNotice ride={ride} />}
      {completed ? <ReceiptAndHelp ride={ride} /> : <HelpButton ride={ride} />}
      <RideRouteMap ride={ride} />
      <TripTerms trip={ride.trip} />
      <RideStops ride={ride} />
      {completed && <RideRating ride={ride} />}
      {ride.driver && <DriverCard ride={ride} driver={ride.driver} />}
      <DetailsCard title="What you booked" rows={getBookingRows(ride)} />
      {ride.details && (
        <FareDetailsCard
          offer={ride}
          title="Fare details when booked"
          isInitiallyExpanded={false}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
