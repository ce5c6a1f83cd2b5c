import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Halo, Screen, Text } from '../../../shared/components/ui';
import { space } from '../../../shared/theme';
import { BackButton } from '../../../shared/navigation/HeaderButtons';

const USES = [
  {
    icon: 'user',
    title: 'Your account',
    words:
      'Google or Facebook gives us your name, photo and email. We never see your password and post nothing.',
  },
  {
    icon: 'location-dot',
    title: 'Your location',
    words:
      'It is read only while Kitna is open, to fill in your pickup, ask partners what is nearby and say where you are in an SOS text. Google draws the map, so it learns which area you look at.',
  },
  {
    icon: 'scale-balanced',
    title: 'When you compare',
    words:
      'Partners get your pickup and drop so that they can quote, but not your name or number. A partner whose account you have linked can tell that it is you.',
  },
  {
    icon: 'route',
    title: 'Your commutes',
    words:
      'When one is due and Kitna is open, we compare its fares for you. Partners never get your weekly schedule. Reminders are set on your own phone, and may show your places’ names on its lock screen.',
  },
  {
    icon: 'taxi',
    title: 'When you book',
    words:
      'That partner alone also gets your name, your mobile number, your note for the driver and any complaint that you make. You pay them directly, so Kitna holds no card or wallet details.',
  },
  {
    icon: 'user-shield',
    title: 'When you share a trip',
    words:
      'Anyone with the link sees your first name, the route, the driver, the vehicle and its position until an hour after the ride. Texts to your trusted contacts go from your own phone.',
  },
  {
    icon: 'trash-can',
    title: 'When you leave',
    words:
      'We keep your rides, complaints, saved places, commutes and contacts until you delete your account in Settings, which removes them all. Partners keep their own records of your rides.',
  },
];

export const DataUseScreen = (): ReactElement => (
  <Screen title="How Kitna uses your data" leading={<BackButton />} scrolls>
    {USES.map(({ icon, title, words }) => (
      <View key={title} style={styles.use}>
        <Halo icon={icon} accent="primary" />
        <View style={styles.words}>
          <Text variant="strong" role="heading">
            {title}
          </Text>
          <Text color="secondary">{words}</Text>
        </View>
      </View>
    ))}
  </Screen>
);

const styles = StyleSheet.create({
  use: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: space.xs },
});
