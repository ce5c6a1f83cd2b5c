import type { Ride } from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Halo, Screen } from '../../../../shared/components';
import { space } from '../../../../shared/theme';
import { useShortScreen } from '../../../../shared/useShortScreen';
import { FinalFare } from '../../../parts/FinalFare';
import { OfflineBanner } from '../../../parts/OfflineBanner';
import { RideRating } from '../../../parts/RideRating';
import { RideRouteMap } from '../../../parts/RideRouteMap';
import { RideStops } from '../../../parts/RideStops';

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
    </Screen>
  );
};

const styles = StyleSheet.create({
  outcome: { alignItems: 'center', gap: space.md },
  topPadding: { paddingTop: space.lg },
});
