import { getFirstName } from '@kitna/core';
import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUser } from '../../modules/profile';
import { SignOutButton } from '../../shared/components/account/SignOutButton';
import { Avatar, Icon, Text, Touchable } from '../../shared/components/ui';
import { useShortScreen } from '../../shared/hooks/useShortScreen';
import type { MenuParams } from '../../shared/navigation/params';
import { space, useTheme } from '../../shared/theme';

const ENTRIES: { name: keyof MenuParams; label: string; icon: string }[] = [
  { name: 'Home', label: 'Book a ride', icon: 'map' },
  { name: 'Commutes', label: 'Commutes', icon: 'route' },
  { name: 'History', label: 'Your rides', icon: 'clock-rotate-left' },
  { name: 'SavedPlaces', label: 'Saved places', icon: 'bookmark' },
  { name: 'Contacts', label: 'Trusted contacts', icon: 'user-shield' },
  { name: 'Settings', label: 'Settings', icon: 'gear' },
];

export const MenuContent = ({ state, navigation }: DrawerContentComponentProps): ReactElement => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const closed = useDrawerStatus() === 'closed';
  const isShortScreen = useShortScreen();
  const user = useUser();
  const firstName = user && getFirstName(user.name);
  const currentEntryStyle = { backgroundColor: colors.primaryTint, borderColor: colors.primary };
  return (
    <ScrollView
      role="navigation"
      aria-hidden={closed}
      contentContainerStyle={[
        styles.menu,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <Touchable
        disabled={closed}
        onPress={() => navigation.navigate('Settings')}
        style={styles.profile}
      >
        {!isShortScreen && <Avatar name={user?.name ?? ''} photoUrl={user?.photoUrl} />}
        <Text variant="title" numberOfLines={1} style={styles.greeting}>
          {firstName ? `Hi, ${firstName}` : 'Hi'}
        </Text>
        <Text variant="smallStrong" color="primary">
          View profile
        </Text>
      </Touchable>
      {ENTRIES.map(({ name, label, icon }) => {
        const current = state.routeNames[state.index] === name;
        return (
          <Touchable
            key={name}
            aria-label={label}
            disabled={closed}
            onPress={() => (current ? navigation.closeDrawer() : navigation.navigate(name))}
            style={[styles.entry, current && currentEntryStyle]}
          >
            <Icon fixedWidth name={icon} size={17} color={current ? 'primary' : 'secondary'} />
            <Text variant="label" color={current ? 'primary' : 'text'} style={styles.label}>
              {label}
            </Text>
          </Touchable>
        );
      })}
      <View style={styles.footer}>
        <SignOutButton disabled={closed} />
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  menu: { flexGrow: 1 },
  profile: { alignItems: 'center', gap: space.xs, padding: space.xl },
  greeting: { marginTop: space.sm },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    minHeight: 54,
    paddingHorizontal: space.xl,
    borderLeftWidth: 4,
    borderColor: 'transparent',
  },
  label: { flex: 1 },
  footer: { marginTop: 'auto', padding: space.lg },
});
