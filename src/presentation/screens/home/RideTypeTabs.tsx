import {
  RIDE_TYPES,
  RIDE_TYPE_NAMES,
  type City,
  type RideType,
  type VehicleKind,
} from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { chooseRideType, isOffered } from '../../../modules/trip';
import { Icon, Text, Touchable, VehiclePicture } from '../../../shared/components/ui';
import { useNarrowScreen } from '../../../shared/hooks/useNarrowScreen';
import { radius, space, useTheme } from '../../../shared/theme';

const PICTURES: Record<RideType, { kind: VehicleKind; badgeIcon?: string }> = {
  cab: { kind: 'sedan' },
  auto: { kind: 'auto' },
  rental: { kind: 'mini', badgeIcon: 'clock' },
  outstation: { kind: 'suv', badgeIcon: 'road' },
  bus: { kind: 'bus' },
};

/** The width of the longest label, "Outstation", at a font scale of 1. */
const MIN_TAB_WIDTH = 66;
const MIN_NARROW_TAB_WIDTH = 60;

/** The largest font scale at which three tabs fit a row of the narrowest screen. */
const MAX_FONT_SCALE = 1.6;

interface TabProps {
  rideType: RideType;
  columnCount: number;
  isSelected: boolean;
  isEnabled: boolean;
}

const Tab = ({ rideType, columnCount, isSelected, isEnabled }: TabProps): ReactElement => {
  const { colors } = useTheme();
  const isNarrow = useNarrowScreen();
  const { kind, badgeIcon } = PICTURES[rideType];
  const name = RIDE_TYPE_NAMES[rideType];
  const unselectedColor = isEnabled ? 'text' : 'secondary';
  const highlightColors = { borderColor: colors.primary, backgroundColor: colors.primaryTint };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={isEnabled ? name : `${name}, coming soon`}
      disabled={!isEnabled}
      onPress={() => chooseRideType(rideType)}
      style={[styles.tab, { width: `${99.9 / columnCount}%` }]}
    >
      {isSelected && <View style={[StyleSheet.absoluteFill, styles.highlight, highlightColors]} />}
      <View style={!isEnabled && styles.disabledPicture}>
        <VehiclePicture kind={kind} width={isNarrow ? 42 : 48} />
        {badgeIcon && (
          <View style={styles.badge}>
            <Icon name={badgeIcon} size={11} color="primary" />
          </View>
        )}
      </View>
      <Text
        variant="captionStrong"
        color={isSelected ? 'primary' : unselectedColor}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={isNarrow && styles.narrowName}
      >
        {name}
      </Text>
      {!isEnabled && (
        <Text
          variant="tabCaption"
          color="secondary"
          centred
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={isNarrow && styles.narrowCaption}
        >
          Coming soon
        </Text>
      )}
    </Touchable>
  );
};

/** Five tabs of equal width, which wrap onto a second row when large text needs it. */
export const RideTypeTabs = ({ value, city }: { value: RideType; city?: City }): ReactElement => {
  const { width: screenWidth, fontScale } = useWindowDimensions();
  const labelScale = Math.min(fontScale, MAX_FONT_SCALE);
  const minTabWidth = (useNarrowScreen() ? MIN_NARROW_TAB_WIDTH : MIN_TAB_WIDTH) * labelScale;
  const columnCount = 5 * minTabWidth <= screenWidth - 2 * space.sm ? 5 : 3;
  // The row extends into the screen's side padding only as far as its labels need.
  const marginHorizontal = Math.min(0, (screenWidth - columnCount * minTabWidth) / 2 - space.edge);
  return (
    <View role="radiogroup" aria-label="Ride type" style={[styles.tabs, { marginHorizontal }]}>
      {RIDE_TYPES.map(rideType => (
        <Tab
          key={rideType}
          rideType={rideType}
          columnCount={columnCount}
          isSelected={rideType === value}
          isEnabled={isOffered(rideType, city)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs },
  tab: { alignItems: 'center', minHeight: 66, paddingTop: 10, paddingBottom: 2 },
  highlight: { borderWidth: 1, borderRadius: radius.control },
  badge: { position: 'absolute', bottom: '75%', left: '78%' },
  disabledPicture: { opacity: 0.4, filter: 'grayscale(1)' },
  narrowName: { fontSize: 11, letterSpacing: -0.4 },
  narrowCaption: { letterSpacing: -0.6 },
});
