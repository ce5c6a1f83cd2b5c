import { createDrawerNavigator } from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { useTheme } from '../../shared/theme';
import { CommutesScreen } from '../screens/commutes/CommutesScreen';
import { ContactsScreen } from '../screens/contacts/ContactsScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { SavedPlacesScreen } from '../screens/savedPlaces/SavedPlacesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { MenuContent } from './MenuContent';
import { SHOULD_DETACH_INACTIVE_SCREENS } from './navigatorOptions';
import { ReminderTapHandler } from './ReminderTapHandler';
import type { MenuParams } from '../../shared/navigation/params';

const Drawer = createDrawerNavigator<MenuParams>();

export const MenuDrawer = (): ReactElement => {
  const { colors } = useTheme();
  return (
    <>
      <Drawer.Navigator
        detachInactiveScreens={SHOULD_DETACH_INACTIVE_SCREENS}
        drawerContent={props => <MenuContent {...props} />}
        screenOptions={{
          headerShown: false,
          drawerType: 'front',
          drawerStyle: { width: 288, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
          overlayColor: colors.scrim,
          overlayAccessibilityLabel: 'Close menu',
        }}
      >
        {/* A swipe from the edge would fight the map. */}
        <Drawer.Screen name="Home" component={HomeScreen} options={{ swipeEnabled: false }} />
        <Drawer.Screen name="Commutes" component={CommutesScreen} />
        <Drawer.Screen name="History" component={HistoryScreen} />
        <Drawer.Screen name="SavedPlaces" component={SavedPlacesScreen} />
        <Drawer.Screen name="Contacts" component={ContactsScreen} />
        <Drawer.Screen name="Settings" component={SettingsScreen} />
      </Drawer.Navigator>
      <ReminderTapHandler />
    </>
  );
};
