import type { Ride } from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HelpButton } from '../../../../shared/components/help/HelpButton';
import { Button, Halo, Screen } from '../../../../shared/components/ui';
import { space } from '../../../../shared/theme';
import { useShortScreen } from '../../../../shared/hooks/useShortScreen';
import { FinalFare } from '../../../../shared/components/ride/FinalFare';
import { OfflineBanner } from '../../../../shared/components/connection/OfflineBanner';
import { RideRating } from '../../../../shared/components/ride/RideRating';
import { RideRouteMap } from '../../../../shared/components/ride/RideRouteMap';
import { RideStops } from '../../../../shared/components/ride/RideStops';

export const Summary = ({ ride, onDone }: { ride: Ride; onDone: () => void }): ReactElement => {
  const shortScreen = useShortScreen();
  return (
    <Screen scrolls footer={<Button label="Done" onPress={onDone} />}>
      <View style={[styles.outcome, !shortScreen && styles.topPadding]}>
        {shortScreen ? null : <Halo icon="check" accent="primary" size={64} />}
        <FinalFare ride={ride} />
      </View>
      <RideRouteMap ride={ride} height={shortScreen ? 112 : undefined} />
      <RideStops ride={ride} />
      <RideRating ride={ride} />
      <OfflineBanner consequence="You can rate this ride later, in Your rides." />
      <HelpButton ride={ride} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  outcome: { alignItems: 'center', gap: space.md },
  topPadding: { paddingTop: space.lg },
});
