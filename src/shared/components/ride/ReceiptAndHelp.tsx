import type { Ride } from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import type { RootNavigation } from '../../navigation/params';
import { space } from '../../theme';
import { HelpButton } from '../help/HelpButton';
import { Button } from '../ui';

/** The two secondary actions of a completed ride. */
export const ReceiptAndHelp = ({ ride }: { ride: Ride }): ReactElement => {
  const navigation = useNavigation<RootNavigation>();
  const isStacked = useLargeText();
  const buttonStyle = !isStacked && styles.fill;
  return (
    <View style={[styles.buttons, !isStacked && styles.row]}>
      <Button
        variant="outline"
        icon="receipt"
        label="Receipt"
        onPress={() => navigation.navigate('Receipt', { rideId: ride.id })}
        style={buttonStyle}
      />
      <HelpButton ride={ride} style={buttonStyle} />
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: { gap: space.sm },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
});
