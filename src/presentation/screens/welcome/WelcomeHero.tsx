import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text, VehiclePicture } from '../../../shared/components/ui';
import { brand, fonts, maxFontScale, radius, space } from '../../../shared/theme';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { useShortScreen } from '../../../shared/hooks/useShortScreen';

const TOWER_HEIGHTS = ['46%', '80%', '60%', '100%', '53%', '85%', '64%', '94%'] as const;
const ROAD_HEIGHT = 44;

export const WelcomeHero = (): ReactElement => {
  const insets = useSafeAreaInsets();
  const isLargeText = useLargeText();
  const isCompact = useShortScreen() || isLargeText;
  const logo = isCompact ? 56 : 80;
  const vehicle = isCompact ? 104 : 160;
  return (
    <View style={[styles.hero, { paddingTop: insets.top }]}>
      <View style={styles.name}>
        <Image
          source={require('../../../../assets/logo-pin.png')}
          style={{ width: logo, height: logo }}
          aria-hidden
        />
        <Text variant="hero" color="white" role="heading" allowFontScaling={false}>
          Kitna
        </Text>
        <Text
          variant="heading"
          color="white"
          centred
          maxFontSizeMultiplier={maxFontScale.header}
          style={styles.tagline}
        >
          Every fare, one look.
        </Text>
      </View>
      <View style={[styles.skyline, { height: isCompact ? 64 : 148 }]}>
        {TOWER_HEIGHTS.map(height => (
          <View key={height} style={[styles.tower, { height }]} />
        ))}
      </View>
      <View style={styles.road} />
      <View style={styles.vehicles}>
        <VehiclePicture kind="sedan" width={vehicle} />
        <VehiclePicture kind="auto" width={vehicle} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // The road runs on under the sign-in panel's rounded corners.
  hero: { flexGrow: 1, marginBottom: -radius.sheet, backgroundColor: brand.green },
  name: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.lg,
  },
  tagline: { fontFamily: fonts.regular },
  skyline: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  tower: {
    flex: 1,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
    backgroundColor: brand.skyline,
  },
  road: { height: ROAD_HEIGHT + radius.sheet, backgroundColor: brand.road },
  vehicles: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: ROAD_HEIGHT + radius.sheet - space.md,
    flexDirection: 'row',
    justifyContent: 'space-evenly',
  },
});
