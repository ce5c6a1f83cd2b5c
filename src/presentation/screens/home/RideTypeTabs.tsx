import { RIDE_TYPES, RIDE_TYPE_NAMES, type City, type RideType } from '@kitna/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { chooseRideType, isOffered } from '../../../modules/trip';
import { Icon, Text, Touchable, VehiclePicture } from '../../../shared/components/ui';
import { radius, space, useTheme, type ColorName } from '../../../shared/theme';

const PICTURE_WIDTH = 42;
const ICONS = { rental: 'clock', outstation: 'road', bus: 'bus' };

const TabPicture = ({ rideType, color }: { rideType: RideType; color: ColorName }): ReactElement =>
  rideType === 'cab' || rideType === 'auto' ? (
    <VehiclePicture kind={rideType === 'cab' ? 'sedan' : 'auto'} width={PICTURE_WIDTH} />
  ) : (
    <Icon name={ICONS[rideType]} size={20} color={color} />
  );

interface TabProps {
  rideType: RideType;
  selected: boolean;
  offered: boolean;
}

const Tab = ({ rideType, selected, offered }: TabProps): ReactElement => {
  const { colors } = useTheme();
  const name = RIDE_TYPE_NAMES[rideType];
  const [textColor, iconColor]: [ColorName, ColorName] = offered
    ? ['text', 'secondary']
    : ['secondary', 'disabled'];
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={offered ? name : `${name}, coming soon`}
      disabled={!offered}
      onPress={() => chooseRideType(rideType)}
      style={[
        styles.tab,
        selected && { borderColor: colors.primary, backgroundColor: colors.primaryTint },
      ]}
    >
      <View style={styles.picture}>
        <TabPicture rideType={rideType} color={selected ? 'primary' : iconColor} />
      </View>
      <Text variant="captionStrong" color={selected ? 'primary' : textColor} style={styles.name}>
        {name}
      </Text>
      {!offered && (
        <Text variant="tabCaption" color="secondary">
          Coming soon
        </Text>
      )}
    </Touchable>
  );
};

export const RideTypeTabs = ({ value, city }: { value: RideType; city?: City }): ReactElement => (
  <View role="radiogroup" aria-label="Ride type" style={styles.tabs}>
    {RIDE_TYPES.map(rideType => (
      <Tab
        key={rideType}
        rideType={rideType}
        selected={rideType === value}
        offered={isOffered(rideType, city)}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  // At large font scales the tabs wrap onto a second row.
  tabs: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.sm },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    // The largest share at which five tabs, including the two with long labels, fit 320 points.
    minWidth: '17%',
    minHeight: 70,
    paddingTop: 10,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  picture: { height: 28, justifyContent: 'center' },
  name: { paddingHorizontal: space.xs },
});
