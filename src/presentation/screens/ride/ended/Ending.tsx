import {
  SECOND_MS,
  getEndingText,
  getRebookableTrip,
  mayBeInVehicle,
  type PricedQuote,
  type Ride,
} from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServerTime } from '../../../../infrastructure/clock';
import { runWrite } from '../../../../infrastructure/writes';
import { getSetAsidePartnerIds } from '../../../../modules/quotes';
import { createCloseRideWrite, formatCharge, wasEndedByRider } from '../../../../modules/rides';
import { HelpButton } from '../../../../shared/components/help/HelpButton';
import { RideStops } from '../../../../shared/components/ride/RideStops';
import { ArrivalOffer } from '../../../../shared/components/safety/ArrivalOffer';
import { SosButton } from '../../../../shared/components/safety/SosButton';
import { TripTerms } from '../../../../shared/components/trip/TripTerms';
import { IconButton, Notice, Screen, Text } from '../../../../shared/components/ui';
import { useLargeText } from '../../../../shared/hooks/useLargeText';
import { useShortScreen } from '../../../../shared/hooks/useShortScreen';
import { useOpenQuote } from '../../../../shared/navigation/useOpenQuote';
import { space } from '../../../../shared/theme';
import { AlternativeFares } from '../AlternativeFares';
import { CancelStatusCard } from '../cancel/CancelStatusCard';
import type { CancelFlow } from '../cancel/useCancelFlow';
import { RebookActions, DoneActions } from './EndingActions';
import { VehicleSafety } from './VehicleSafety';

const getIcon = ({ status, endReason, startedAt }: Ride): string => {
  if (endReason === 'price_changed') return 'arrow-trend-up';
  if (endReason === 'link_expired') return 'link-slash';
  if (endReason === 'closed_by_rider' || endReason === 'closed_while_cancelling')
    return 'flag-checkered';
  if (status === 'no_driver' || endReason === 'driver_dropped') return 'user-slash';
  return status === 'cancelled' && !startedAt ? 'xmark' : 'triangle-exclamation';
};

interface EndingProps {
  ride: Ride;
  cancelFlow: CancelFlow;
  onDone: () => void;
}

/** A ride that ended without being completed: why, what it cost, and how to book another. */
export const Ending = ({ ride, cancelFlow, onDone }: EndingProps): ReactElement => {
  const { switchQuote } = cancelFlow;
  const navigation = useNavigation();
  const openQuote = useOpenQuote();
  const isShortScreen = useShortScreen();
  const isLargeText = useLargeText();
  const now = useServerTime(15 * SECOND_MS);
  const trip = getRebookableTrip(ride.trip, now);
  const openAlternative = (quote: PricedQuote): void =>
    trip && openQuote(trip, quote, { setAsidePartnerIds: getSetAsidePartnerIds(ride) });

  // Only `cancelled` proves that the partner holds no booking.
  const isCancelledByRider = ride.status === 'cancelled' && ride.cancelledBy === 'rider';
  const continueSwitch = useEffectEvent(() => {
    if (switchQuote && navigation.isFocused()) openAlternative(switchQuote);
  });
  useEffect(() => {
    if (isCancelledByRider) continueSwitch();
  }, [isCancelledByRider]);

  const hasSos = mayBeInVehicle(ride, now);
  const needsNewRide = !wasEndedByRider(ride) || switchQuote !== undefined;
  // The halo is decoration, so it is omitted where it would push the fares out of the viewport.
  const isCrowded =
    isShortScreen || isLargeText || hasSos || Boolean(ride.offeredFare ?? ride.cancellation);
  const hasHalo = !needsNewRide || !isCrowded;
  const charge = formatCharge(ride);
  const closeRide = (): void => {
    if (hasSos) void runWrite(createCloseRideWrite(ride.id));
    onDone();
  };
  return (
    <Screen
      scrolls
      leading={
        // After a trip has started, closing needs the confirmation in `VehicleSafety`.
        hasSos && ride.startedAt ? (
          <IconButton icon="chevron-down" label="Minimise" onPress={onDone} />
        ) : (
          <IconButton icon="xmark" label="Close" onPress={closeRide} />
        )
      }
      trailing={
        <View style={styles.headerButtons}>
          <HelpButton compact variant="ghost" floating={hasSos} ride={ride} />
          {hasSos && <SosButton ride={ride} />}
        </View>
      }
      footer={
        needsNewRide ? <RebookActions ride={ride} /> : <DoneActions ride={ride} onDone={onDone} />
      }
    >
      <View
        style={[styles.outcome, !isShortScreen && styles.spaced, !needsNewRide && styles.centred]}
      >
        <Notice
          icon={hasHalo ? getIcon(ride) : undefined}
          accent="warning"
          haloSize={88}
          {...getEndingText(ride)}
        />
        {charge ? (
          <Text variant={needsNewRide ? 'smallStrong' : 'strong'} centred aria-live="polite">
            {charge}
          </Text>
        ) : null}
      </View>
      {ride.endReason === 'closed_by_rider' && <ArrivalOffer ride={ride} />}
      <CancelStatusCard ride={ride} cancelFlow={cancelFlow} />
      {hasSos && <VehicleSafety ride={ride} onClosed={onDone} />}
      {needsNewRide && trip && (
        <AlternativeFares ride={ride} trip={trip} onSelect={openAlternative} />
      )}
      <TripTerms trip={ride.trip} />
      <RideStops ride={ride} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  headerButtons: { flexDirection: 'row', gap: space.sm, marginRight: space.md },
  outcome: { gap: space.sm },
  spaced: { paddingVertical: space.sm },
  centred: { flexGrow: 1, justifyContent: 'center' },
});
