import type { Driver, Ride } from '@kitna/core';
import { Layout } from '@ui-kitten/components';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, VehiclePicture } from '../ui';
import { brand, radius, space } from '../../theme';
import { useLargeText } from '../../hooks/useLargeText';
import { useNarrowScreen } from '../../hooks/useNarrowScreen';

/** The largest scale at which a number plate fits one line on a 320-point screen. */
const MAX_PLATE_FONT_SCALE = 1.6;

export const DriverCard = ({ ride, driver }: { ride: Ride; driver: Driver }): ReactElement => {
  const largeText = useLargeText();
  const imageWidth = useNarrowScreen() ? 60 : 84;
  const rating = driver.rating?.toFixed(1);
  return (
    <Layout level="2" style={styles.card}>
      <View style={styles.textColumn}>
        {driver.plate ? (
          <View style={styles.plate}>
            <Text variant="fare" color="ink" maxFontSizeMultiplier={MAX_PLATE_FONT_SCALE}>
              {driver.plate}
            </Text>
          </View>
        ) : null}
        <View style={styles.line}>
          <Text variant="label" numberOfLines={2} style={styles.name}>
            {driver.name}
          </Text>
          {rating ? (
            <View accessible role="group" aria-label={`Rated ${rating}`} style={styles.line}>
              <Icon name="star" size={10} color="secondary" />
              <Text variant="small" color="secondary">
                {rating}
              </Text>
            </View>
          ) : null}
        </View>
        <Text variant="small" color="secondary">
          {driver.vehicle ?? ride.vehicleClass} · {ride.partnerName}
        </Text>
      </View>
      {largeText ? null : <VehiclePicture kind={ride.vehicleKind} width={imageWidth} />}
    </Layout>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.control,
  },
  textColumn: { flex: 1 },
  plate: {
    alignSelf: 'flex-start',
    marginBottom: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
    backgroundColor: brand.yellow,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flexShrink: 1 },
});
