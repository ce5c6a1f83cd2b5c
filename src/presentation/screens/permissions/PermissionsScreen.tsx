import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { askForLocation, closeLocationQuestion } from '../../../modules/permissions';
import { Button, ListRow, Notice, Screen } from '../../../shared/components/ui';
import { space } from '../../../shared/theme';

const HALO_SHARE_OF_HEIGHT = 1 / 7;

const REASONS = [
  { icon: 'map-pin', title: 'Your pickup, filled in' },
  { icon: 'taxi', title: 'Cabs and autos near you' },
  { icon: 'lock', title: 'Only while Kitna is open' },
];

export const PermissionsScreen = (): ReactElement => {
  const { height } = useSafeAreaFrame();
  const [asking, setAsking] = useState(false);
  const ask = (): void => {
    setAsking(true);
    void askForLocation();
  };
  return (
    <Screen
      scrolls
      footer={
        <>
          <Button label="Allow location" busy={asking} onPress={ask} />
          <Button variant="ghost" label="Not now" onPress={closeLocationQuestion} />
        </>
      }
    >
      <View style={styles.page}>
        <Notice
          icon="location-dot"
          haloSize={Math.round(height * HALO_SHARE_OF_HEIGHT)}
          title="Find rides near you"
          message="Kitna uses your location to set your pickup. You can always type it instead."
        />
        <View>
          {REASONS.map(reason => (
            <ListRow key={reason.icon} {...reason} />
          ))}
        </View>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.xl,
    maxWidth: 300,
  },
});
