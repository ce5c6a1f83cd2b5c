import type { Ride } from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../ui';
import { floatingShadow, size } from '../../theme';
import type { RootNavigation } from '../../navigation/params';

export const SosButton = ({ ride }: { ride: Ride }): ReactElement => {
  const navigation = useNavigation<RootNavigation>();
  return (
    <Button
      variant="danger"
      icon="shield-halved"
      label="SOS"
      onPress={() => navigation.navigate('Sos', { ride })}
      style={styles.floating}
    />
  );
};

const styles = StyleSheet.create({
  floating: { minHeight: size.touch, boxShadow: floatingShadow },
});
