import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useRiderId } from '../../modules/auth';
import { useLocationQuestionAnswered } from '../../modules/permissions';
import { markRideSeen } from '../../modules/rides';
import { endEmergency } from '../../modules/safety';
import { BackButton } from '../../shared/navigation/HeaderButtons';
import type { RootParams } from '../../shared/navigation/params';
import { CommuteScreen } from '../screens/commutes/CommuteScreen';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { ConfirmScreen } from '../screens/confirm/ConfirmScreen';
import { ContactScreen } from '../screens/contacts/ContactScreen';
import { ComplaintScreen } from '../screens/help/ComplaintScreen';
import { HelpScreen } from '../screens/help/HelpScreen';
import { ReceiptScreen } from '../screens/history/ReceiptScreen';
import { RideDetailScreen } from '../screens/history/RideDetailScreen';
import { LinkPartnerScreen } from '../screens/link/LinkPartnerScreen';
import { PermissionsScreen } from '../screens/permissions/PermissionsScreen';
import { RideScreen } from '../screens/ride/RideScreen';
import { SosScreen } from '../screens/safety/SosScreen';
import { SavedPlaceScreen } from '../screens/savedPlaces/SavedPlaceScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { CreditsScreen } from '../screens/settings/CreditsScreen';
import { ProfileScreen } from '../screens/settings/ProfileScreen';
import { RentalPackageScreen } from '../screens/tripTerms/RentalPackageScreen';
import { ScheduleScreen } from '../screens/tripTerms/ScheduleScreen';
import { DataUseScreen } from '../screens/welcome/DataUseScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { MenuDrawer } from './MenuDrawer';
import { REDUCED_MOTION_ANIMATION, SHOULD_DETACH_INACTIVE_SCREENS } from './navigatorOptions';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

const Stack = createStackNavigator<RootParams>();

export const RootStack = (): ReactElement => {
  const riderId = useRiderId();
  const locationAnswered = useLocationQuestionAnswered();
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      detachInactiveScreens={SHOULD_DETACH_INACTIVE_SCREENS}
      screenOptions={{
        headerShown: false,
        cardStyle: { flex: 1 },
        animation: isMotionReduced ? REDUCED_MOTION_ANIMATION : undefined,
      }}
      screenLayout={({ navigation, children }) => (
        <ScreenErrorBoundary backButton={navigation.canGoBack() && <BackButton />}>
          {children}
        </ScreenErrorBoundary>
      )}
    >
      {riderId ? (
        <Stack.Group>
          {!locationAnswered && <Stack.Screen name="Permissions" component={PermissionsScreen} />}
          <Stack.Screen name="Menu" component={MenuDrawer} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="SavedPlace" component={SavedPlaceScreen} />
          <Stack.Screen name="Commute" component={CommuteScreen} />
          <Stack.Screen name="Compare" component={CompareScreen} />
          <Stack.Screen name="RentalPackage" component={RentalPackageScreen} />
          <Stack.Screen name="Schedule" component={ScheduleScreen} />
          <Stack.Screen name="LinkPartner" component={LinkPartnerScreen} />
          <Stack.Screen name="Confirm" component={ConfirmScreen} />
          <Stack.Screen
            name="Ride"
            component={RideScreen}
            // Outside the screen, so that Home does not keep reopening a ride that fails to render.
            listeners={({ route }) => ({ beforeRemove: () => markRideSeen(route.params.rideId) })}
          />
          <Stack.Screen
            name="Sos"
            component={SosScreen}
            listeners={{ beforeRemove: endEmergency }}
            options={{ presentation: 'transparentModal', animation: 'none', gestureEnabled: false }}
          />
          <Stack.Screen name="RideDetail" component={RideDetailScreen} />
          <Stack.Screen name="Receipt" component={ReceiptScreen} />
          <Stack.Screen name="Help" component={HelpScreen} />
          <Stack.Screen name="Complaint" component={ComplaintScreen} />
          {/* Opened from SOS, it would otherwise become a modal too. */}
          <Stack.Screen
            name="Contact"
            component={ContactScreen}
            options={{ presentation: 'card' }}
          />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="Credits" component={CreditsScreen} />
        </Stack.Group>
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
      <Stack.Screen name="DataUse" component={DataUseScreen} navigationKey={riderId ?? 'guest'} />
    </Stack.Navigator>
  );
};
