import { formatPaymentInstruction, type Ride } from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../../../shared/components/connection/OfflineBanner';
import { OverchargeOffer } from '../../../../shared/components/help/OverchargeOffer';
import { FareBreakup } from '../../../../shared/components/ride/FareBreakup';
import { FinalFare } from '../../../../shared/components/ride/FinalFare';
import { ReceiptAndHelp } from '../../../../shared/components/ride/ReceiptAndHelp';
import { RideRating } from '../../../../shared/components/ride/RideRating';
import { RideRouteMap } from '../../../../shared/components/ride/RideRouteMap';
import { RideStops } from '../../../../shared/components/ride/RideStops';
import { ArrivalOffer } from '../../../../shared/components/safety/ArrivalOffer';
import { Button, Halo, Screen } from '../../../../shared/components/ui';
import { useLargeText } from '../../../../shared/hooks/useLargeText';
import { useShortScreen } from '../../../../shared/hooks/useShortScreen';
import { space } from '../../../../shared/theme';

const MAP_HEIGHT = 112;

export const Summary = ({ ride, onDone }: { ride: Ride; onDone: () => void }): ReactElement => {
  const isShortScreen = useShortScreen();
  const isLargeText = useLargeText();
  // The compact layout has only Done in its footer, and its other actions above the route.
  const isCompact = isShortScreen || isLargeText;
  const rating = (
    <>
      <RideRating ride={ride} />
      <OfflineBanner consequence="You can rate this ride later, in Your rides." />
    </>
  );
  return (
    <Screen
      scrolls
      footer={
        <>
          {!isCompact && <ReceiptAndHelp ride={ride} />}
          <Button label="Done" onPress={onDone} />
        </>
      }
    >
      <View style={styles.outcome}>
        {!isCompact && (
          <Halo icon={ride.isPaid ? 'check' : 'flag-checkered'} accent="primary" size={52} />
        )}
        <FinalFare ride={ride} caption={formatPaymentInstruction(ride)} />
      </View>
      <ArrivalOffer ride={ride} />
      <OverchargeOffer ride={ride} />
      <View style={styles.cards}>
        <FareBreakup ride={ride} />
        {isCompact && rating}
        {isCompact && <ReceiptAndHelp ride={ride} />}
        <RideRouteMap ride={ride} height={MAP_HEIGHT} />
        <RideStops ride={ride} />
      </View>
      {!isCompact && rating}
    </Screen>
  );
};

const styles = StyleSheet.create({
  outcome: { alignItems: 'center', gap: space.sm },
  cards: { gap: space.sm },
});
