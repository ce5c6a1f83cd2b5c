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

/** The width that five tabs need at a font scale of 1. */
const MIN_ROW_WIDTH = 296;

/** The largest font scale at which three tabs fit a row of the narrowest screen. */
const MAX_FONT_SCALE = 1.4;

interface TabProps {
  rideType: RideType;
  isWrapped: boolean;
  isSelected: boolean;
  isEnabled: boolean;
}

const Tab = ({ rideType, isWrapped, isSelected, isEnabled }: TabProps): ReactElement => {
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
      style={[styles.tab, isWrapped ? styles.wrappedTab : styles.inlineTab]}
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
      >
        {name}
      </Text>
      {!isEnabled && (
        <Text variant="tabCaption" color="secondary" centred maxFontSizeMultiplier={MAX_FONT_SCALE}>
          Coming soon
        </Text>
      )}
    </Touchable>
  );
};

/** Five tabs, which wrap onto a second row when large text needs it. */
export const RideTypeTabs = ({ value, city }: { value: RideType; city?: City }): ReactElement => {
  const { width: screenWidth, fontScale } = useWindowDimensions();
  const rowWidth = MIN_ROW_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  const isWrapped = rowWidth > screenWidth - 2 * space.sm;
  // A single row extends into the screen's side padding only as far as its labels need.
  const marginHorizontal = isWrapped ? 0 : Math.min(0, (screenWidth - rowWidth) / 2 - space.edge);
  return (
    <View
      role="radiogroup"
      aria-label="Ride type"
      style={[styles.tabs, isWrapped && styles.wrappedTabs, { marginHorizontal }]}
    >
      {RIDE_TYPES.map(rideType => (
        <Tab
          key={rideType}
          rideType={rideType}
          isWrapped={isWrapped}
          isSelected={rideType === value}
          isEnabled={isOffered(rideType, city)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row' },
  wrappedTabs: { flexWrap: 'wrap', rowGap: space.xs },
  tab: { alignItems: 'center', minHeight: 66, paddingTop: 10, paddingBottom: 2 },
  inlineTab: { flexGrow: 1, paddingHorizontal: space.xs },
  wrappedTab: { width: '33.3%' },
  highlight: { borderWidth: 1, borderRadius: radius.control },
  badge: { position: 'absolute', bottom: '75%', left: '82%' },
  disabledPicture: { opacity: 0.4, filter: 'grayscale(1)' },
});
